import fc from 'fast-check';
import { SolarTerm } from 'tyme4ts';
import { describe, expect, it } from 'vitest';

import { addDays } from '../days/day';
import { daysIn, isWithin, yearOf } from '../days/ranges';
import { anyDay } from '../testing/arbitraries';
import { AWKWARD_ZONES, inZone } from '../testing/inZone';
import { solarTermsOf, TERM_LONGITUDES, termOn, termStartingOn } from './solarTerms';

const TWO_MINUTES = 120_000;
const JULIAN_DAY_OF_1970_IN_BEIJING = 2440587.5 + 8 / 24;

describe('the terms of a year', () => {
  it('start within two minutes of those of tyme4ts', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1900, max: 2050 }), fc.nat(23), (year, index) => {
        const julianDay = SolarTerm.fromIndex(year, index + 1)
          .getJulianDay()
          .getDay();
        const expected = (julianDay - JULIAN_DAY_OF_1970_IN_BEIJING) * 86_400_000;
        expect(Math.abs(solarTermsOf(year)[index].startsAt - expected)).toBeLessThan(TWO_MINUTES);
      }),
      { numRuns: 500 },
    );
  });

  it('stay within two minutes of the US Naval Observatory late in the century', () => {
    const solstice = solarTermsOf(2097).at(-1).startsAt;
    expect(Math.abs(solstice - new Date('2097-12-21T02:39Z'))).toBeLessThan(TWO_MINUTES);
  });

  it('run from Minor Cold to the Winter Solstice', () => {
    const longitudes = solarTermsOf(2027).map(({ longitude }) => longitude);
    expect(longitudes).toEqual([285, 300, ...TERM_LONGITUDES.slice(0, 22)]);
  });

  it.each(AWKWARD_ZONES)('each start on exactly one day in %s', (zone) => {
    const starts = inZone(zone, () => daysIn(yearOf(2027)).map(termStartingOn));
    expect(starts.filter((longitude) => longitude !== null)).toEqual(
      solarTermsOf(2027).map(({ longitude }) => longitude),
    );
  });
});

describe('the term of a day', () => {
  it('follows the phone from Seoul to Los Angeles', () => {
    const startOfSpringIn = (zone) => inZone(zone, () => termOn('2027-02-10').from);
    expect(startOfSpringIn('Asia/Seoul')).toBe('2027-02-04');
    expect(startOfSpringIn('America/Los_Angeles')).toBe('2027-02-03');
  });

  it('reaches back over New Year', () => {
    const term = inZone('Asia/Seoul', () => termOn('2027-01-01'));
    expect(term).toEqual({ longitude: 270, from: '2026-12-22', to: '2027-01-04' });
  });

  it.each(AWKWARD_ZONES)('holds from its first day until the next term in %s', (zone) => {
    const property = fc.property(anyDay, (day) => {
      const term = termOn(day);
      expect(isWithin(day, term)).toBe(true);
      expect(termStartingOn(term.from)).toBe(term.longitude);
      expect(termStartingOn(addDays(term.to, 1))).toBe((term.longitude + 15) % 360);
    });
    inZone(zone, () => fc.assert(property));
  });

  it.each(['1000-06-28', '9998-06-25'])('is still found on %s', (day) => {
    expect(termOn(day).longitude).toBe(90);
  });
});
