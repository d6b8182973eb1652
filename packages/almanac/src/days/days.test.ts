import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyDay, anyTime } from '../testing/arbitraries';
import { AWKWARD_ZONES, inZone } from '../testing/inZone';
import { addDays, daysBetween, isDay, localDayOf, weekdayOf } from './day';
import { monthGrid, stepMonth, weekOf } from './ranges';
import { addMinutes, instantOf, minutesBetween, wallClockAt } from './wallClock';

describe('days', () => {
  it('counts back the days that were added', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: -40_000, max: 40_000 }), (day, count) => {
        expect(daysBetween(day, addDays(day, count))).toBe(count);
      }),
    );
  });

  it('knows the weekday before and after 1970', () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        expect(weekdayOf(day)).toBe(new Date(day).getUTCDay());
      }),
    );
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-7', '0027-01-07', ''])('refuses "%s"', (text) => {
    expect(isDay(text)).toBe(false);
  });

  it.each(AWKWARD_ZONES)('keeps noon on its own day in %s', (zone) => {
    inZone(zone, () => {
      expect(localDayOf(instantOf('2027-03-14T12:00'))).toBe('2027-03-14');
    });
  });
});

describe('ranges', () => {
  it('starts a week on the chosen weekday', () => {
    expect(weekOf('2027-01-03', 1)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  });

  it('needs four rows for a February that starts the week', () => {
    expect(monthGrid('2027-02-10', 1)).toHaveLength(4);
  });

  it('steps back from January into December', () => {
    expect(stepMonth('2027-01-31', -1)).toBe('2026-12-01');
  });
});

describe('wall-clock times', () => {
  it('counts back the minutes that were added', () => {
    fc.assert(
      fc.property(
        anyDay,
        anyTime,
        fc.integer({ min: -99_999, max: 99_999 }),
        (day, time, count) => {
          const moment = wallClockAt(day, time);
          expect(minutesBetween(moment, addMinutes(moment, count))).toBe(count);
        },
      ),
    );
  });
});
