import fc from 'fast-check';
import { RRule } from 'rrule';
import { describe, expect, it } from 'vitest';

import { addDays } from '../days/day';
import { dayBetween } from '../testing/arbitraries';
import { AWKWARD_ZONES, inZone } from '../testing/inZone';
import { aRepeat } from '../testing/records';
import { anySolarSeries } from '../testing/solarSeries';
import { latestDay, nextDays } from './nearestDays';
import { repeatDays } from './repeatDays';

function daysOf(firstDay, rule, to, lunar) {
  return repeatDays(
    { firstDay, repeat: aRepeat(rule), lunar },
    { from: '2027-01-01', to },
    'chinese',
  );
}

describe('solar repeats', () => {
  it.each([null, undefined, aRepeat({ type: 'none' })])('falls once with no rule', (repeat) => {
    const range = { from: '2027-01-01', to: '2027-12-31' };
    expect(repeatDays({ firstDay: '2027-03-01', repeat }, range, 'chinese')).toEqual([
      '2027-03-01',
    ]);
  });

  it('includes the end date', () => {
    expect(daysOf('2027-03-01', { until: '2027-03-08' }, '2027-12-31')).toEqual([
      '2027-03-01',
      '2027-03-08',
    ]);
  });

  it('counts a Sunday into the week of the Monday before it', () => {
    const rule = { type: 'weekdays', interval: 2, weekdays: [0, 1] };
    expect(daysOf('2027-03-07', rule, '2027-03-22')).toEqual([
      '2027-03-07',
      '2027-03-15',
      '2027-03-21',
    ]);
  });

  it('skips a month that lacks the date', () => {
    expect(daysOf('2027-01-30', { type: 'monthly' }, '2027-03-31')).toEqual([
      '2027-01-30',
      '2027-03-30',
    ]);
  });

  it('keeps its step across a skipped month', () => {
    const rule = { type: 'monthly', interval: 3 };
    expect(daysOf('2027-01-31', rule, '2027-12-31')).toEqual([
      '2027-01-31',
      '2027-07-31',
      '2027-10-31',
    ]);
  });

  it('lands on the last day of February', () => {
    expect(daysOf('2027-01-31', { type: 'lastDayOfMonth' }, '2027-03-01')).toContain('2027-02-28');
  });

  it('moves February 29 to the 28th in common years only', () => {
    expect(daysOf('2024-02-29', { type: 'yearly' }, '2028-12-31')).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });
});

describe('lunar repeats', () => {
  const lunarDays = (lunar, to) => daysOf('2000-01-01', { type: 'lunarYearly' }, to, lunar);

  it('follows the lunar date from year to year', () => {
    expect(lunarDays({ month: 8, day: 15, leap: false }, '2028-12-31')).toEqual([
      '2027-09-15',
      '2028-10-03',
    ]);
  });

  it('uses the leap month only in years that have it', () => {
    expect(lunarDays({ month: 5, day: 10, leap: true }, '2029-12-31')).toEqual([
      '2027-06-14',
      '2028-07-02',
      '2029-06-21',
    ]);
  });

  it('does not repeat an ordinary date in the leap month', () => {
    expect(lunarDays({ month: 5, day: 10, leap: false }, '2028-12-31')).toEqual([
      '2027-06-14',
      '2028-06-02',
    ]);
  });

  it('can fall twice in one solar year and never in the next', () => {
    expect(lunarDays({ month: 12, day: 1, leap: false }, '2029-12-31')).toEqual([
      '2027-01-08',
      '2027-12-28',
      '2029-01-15',
    ]);
  });

  it('turns day 30 into day 29 in a short month', () => {
    expect(lunarDays({ month: 12, day: 30, leap: false }, '2027-12-31')).toEqual(['2027-02-05']);
  });

  it('counts an interval in lunar years', () => {
    const rule = { type: 'lunarYearly', interval: 2 };
    expect(daysOf('2027-01-08', rule, '2029-12-31')).toEqual(['2027-01-08', '2029-01-15']);
  });

  it('follows the chosen calendar', () => {
    const newYear = { firstDay: '2026-02-17', repeat: aRepeat({ type: 'lunarYearly' }) };
    expect(nextDays(newYear, '2027-01-01', 1, 'korean')).toEqual(['2027-02-07']);
  });
});

describe('against rrule', () => {
  const WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

  function frequencyOf({ firstDay, repeat }) {
    if (repeat.type === 'monthly') return { freq: RRule.MONTHLY };
    if (repeat.type === 'lastDayOfMonth') return { freq: RRule.MONTHLY, bymonthday: -1 };
    if (repeat.type !== 'yearly') {
      const chosen = repeat.weekdays.map((weekday) => WEEKDAYS[weekday]);
      return { freq: RRule.WEEKLY, byweekday: chosen.length > 0 ? chosen : null };
    }
    return {
      freq: RRule.YEARLY,
      ...(firstDay.endsWith('02-29') && { bymonth: 2, bymonthday: -1 }),
    };
  }

  function rruleDays(series, { from, to }) {
    const { interval, until, exceptions } = series.repeat;
    const bounds = { dtstart: new Date(series.firstDay), until: until && new Date(until) };
    return new RRule({ ...frequencyOf(series), ...bounds, interval, wkst: RRule.MO })
      .between(new Date(from), new Date(to), true)
      .map((date) => date.toISOString().slice(0, 10))
      .filter((day) => !exceptions.includes(day));
  }

  it.each(AWKWARD_ZONES)('gives the same days in %s', (zone) => {
    const anyStart = dayBetween('2023-01-01', '2029-12-31');
    const agrees = fc.property(anySolarSeries, anyStart, fc.nat(900), (series, from, length) => {
      const range = { from, to: addDays(from, length) };
      expect(repeatDays(series, range, 'chinese')).toEqual(rruleDays(series, range));
    });
    inZone(zone, () => fc.assert(agrees));
  });
});

describe('the nearest days of a series', () => {
  const anyToday = dayBetween('2023-01-01', '2030-12-31');

  it('finds the next three however far off they are', () => {
    fc.assert(
      fc.property(anySolarSeries, anyToday, (series, today) => {
        const coming = repeatDays(series, { from: today, to: '2200-01-01' }, 'chinese');
        expect(nextDays(series, today, 3, 'chinese')).toEqual(coming.slice(0, 3));
      }),
    );
  });

  it('finds the latest however long ago it was', () => {
    fc.assert(
      fc.property(anySolarSeries, anyToday, (series, today) => {
        const past = repeatDays(series, { from: '2000-01-01', to: today }, 'chinese');
        expect(latestDay(series, today, 'chinese')).toBe(past.at(-1) ?? null);
      }),
    );
  });
});
