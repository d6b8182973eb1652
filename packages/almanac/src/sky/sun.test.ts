import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { localDayOf } from '../days/day';
import { daysIn } from '../days/ranges';
import { instantOf, localTimeOf } from '../days/wallClock';
import { anyDay } from '../testing/arbitraries';
import { AWKWARD_ZONES, inZone } from '../testing/inZone';
import { lightAt, sunTimesOn } from './sun';

const SEOUL = { lat: 37.57, lon: 126.98 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const MINUTE = 60_000;

const anyPlace = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});

describe('sun times', () => {
  it('agree with a search for the rising of the sun’s rim', () => {
    const { sunrise } = inZone('Asia/Seoul', () => sunTimesOn('2027-01-07', SEOUL));
    const observer = new Observer(SEOUL.lat, SEOUL.lon, 0);
    const expected = SearchRiseSet(Body.Sun, observer, 1, new Date('2027-01-07T00:00+09:00'), 1);
    expect(Math.abs(sunrise - expected.date)).toBeLessThan(MINUTE);
  });

  it('follow a clock change', () => {
    const hours = inZone('America/Los_Angeles', () =>
      ['2027-03-13', '2027-03-14'].map((day) =>
        sunTimesOn(day, { lat: 34.05, lon: -118.24 }).sunrise.getHours(),
      ),
    );
    expect(hours).toEqual([6, 7]);
  });

  it('stay on their day where the date line bends', () => {
    inZone('Pacific/Kiritimati', () => {
      const { sunrise, sunset } = sunTimesOn('2027-01-07', { lat: 1.87, lon: -157.43 });
      expect([sunrise, sunset].map(localDayOf)).toEqual(['2027-01-07', '2027-01-07']);
    });
  });

  it('keep a sunset after midnight with the day that it ends', () => {
    inZone('Atlantic/Reykjavik', () => {
      const { sunset } = sunTimesOn('2027-06-21', { lat: 64.14, lon: -21.9 });
      expect(localDayOf(sunset)).toBe('2027-06-22');
      expect(localTimeOf(sunset)).toMatch(/^00:0/);
    });
  });

  it.each(AWKWARD_ZONES)('give Seoul its own length of day on a phone in %s', (zone) => {
    const { sunrise, sunset } = inZone(zone, () => sunTimesOn('2027-01-07', SEOUL));
    expect((sunset - sunrise) / MINUTE / 60).toBeCloseTo(9.7, 1);
  });

  it.each([
    ['2027-06-21', 'upAllDay'],
    ['2027-12-21', 'downAllDay'],
  ])('in Tromsø on %s are %s', (day, kind) => {
    expect(sunTimesOn(day, TROMSO)).toEqual({ kind });
  });

  it('have a sunrise but no sunset as the midnight sun begins', () => {
    const may = daysIn({ from: '2027-05-10', to: '2027-05-25' }).map((day) =>
      sunTimesOn(day, TROMSO),
    );
    expect(may.findLast(({ kind }) => kind === 'risesAndSets')).toMatchObject({
      sunrise: expect.any(Date),
      sunset: null,
    });
  });
});

describe('the light', () => {
  it.each([
    ['07:10', 'night'],
    ['07:30', 'dawn'],
    ['07:50', 'day'],
    ['17:25', 'day'],
    ['17:45', 'dusk'],
    ['18:05', 'night'],
  ])('at %s on a January day in Seoul is %s', (time, light) => {
    expect(lightAt(new Date(`2027-01-07T${time}+09:00`), SEOUL)).toBe(light);
  });

  it('is day under the midnight sun', () => {
    expect(lightAt(new Date('2027-06-21T00:45+02:00'), TROMSO)).toBe('day');
  });

  it('is twilight at noon in the polar night', () => {
    expect(lightAt(new Date('2027-12-21T12:00+01:00'), TROMSO)).toBe('dusk');
  });

  it.each([
    ['05:59', 'night'],
    ['06:00', 'day'],
    ['17:59', 'day'],
    ['18:00', 'night'],
  ])('at %s with no place is %s', (time, light) => {
    expect(lightAt(instantOf(`2027-06-21T${time}`), null)).toBe(light);
  });

  it('changes at the very sunrise and sunset that are shown, anywhere', () => {
    fc.assert(
      fc.property(anyDay, anyPlace, (day, place) => {
        const { sunrise, sunset } = sunTimesOn(day, place);
        fc.pre(Boolean(sunrise && sunset));
        const moments = [sunrise - 2000, +sunrise + 2000, sunset - 2000, +sunset + 2000];
        const areDay = moments.map((moment) => lightAt(new Date(moment), place) === 'day');
        expect(areDay).toEqual([false, true, true, false]);
      }),
      { numRuns: 300 },
    );
  });
});
