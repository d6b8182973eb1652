import fc from 'fast-check';
import KoreanLunarCalendar from 'korean-lunar-calendar';
import { LunarYear } from 'tyme4ts';
import { describe, expect, it } from 'vitest';

import { addDays, makeDay } from '../days/day';
import { anyDay } from '../testing/arbitraries';
import { LUNAR_CALENDARS } from './lunarCalendar';
import { anniversaryDayIn, lunarDateOf, lunarMonthsOf, solarDayOf } from './lunarDate';

const anyCalendar = fc.constantFrom(...LUNAR_CALENDARS);
const years = (first, last) => [...Array(last - first + 1).keys()].map((index) => first + index);
const newYearOf = (year, calendar) => solarDayOf({ year, month: 1, day: 1, leap: false }, calendar);

describe('the tables', () => {
  it('agree with tyme4ts on every Chinese month but one that the observatory dates otherwise', () => {
    const differing = years(1900, 2100).flatMap((year) => {
      const theirs = LunarYear.fromYear(year).getMonths();
      return lunarMonthsOf(year, 'chinese').filter(({ month, leap, firstDay }, index) => {
        const start = theirs[index].getFirstJulianDay().getSolarDay();
        return (
          firstDay !== makeDay(start.getYear(), start.getMonth(), start.getDay()) ||
          theirs[index].getMonthWithLeap() !== (leap ? -month : month)
        );
      });
    });
    expect(differing.map(({ firstDay }) => firstDay)).toEqual(['2057-09-28']);
  });

  it('agree with korean-lunar-calendar on every Korean month', () => {
    const reference = new KoreanLunarCalendar();
    for (const lunarYear of years(1899, 2049)) {
      for (const ours of lunarMonthsOf(lunarYear, 'korean')) {
        reference.setLunarDate(lunarYear, ours.month, 1, ours.leap);
        const { year, month, day } = reference.getSolarCalendar();
        expect(ours.firstDay).toBe(makeDay(year, month, day));
      }
    }
  });

  it('put the New Year of 2027 a day later in Korea than in China', () => {
    expect(newYearOf(2027, 'chinese')).toBe('2027-02-06');
    expect(newYearOf(2027, 'korean')).toBe('2027-02-07');
  });

  it('part the Vietnamese New Year from the Chinese in the known years', () => {
    const apart = years(1900, 2100).filter(
      (year) => newYearOf(year, 'vietnamese') !== newYearOf(year, 'chinese'),
    );
    expect(apart).toEqual([1968, 1969, 1985, 2007, 2030, 2053]);
  });

  it.each(LUNAR_CALENDARS)('start each %s month the day after the last one ends', (calendar) => {
    const months = years(1899, 2100).flatMap((year) => lunarMonthsOf(year, calendar));
    const daysAfter = months.map(({ firstDay, length }) => addDays(firstDay, length));
    expect(months.slice(1).map(({ firstDay }) => firstDay)).toEqual(daysAfter.slice(0, -1));
  });

  it.each([1898, 2101, 2027.5, NaN])('have no months for the year %s', (year) => {
    expect(lunarMonthsOf(year, 'chinese')).toEqual([]);
  });
});

describe('converting', () => {
  it('leads from any day to its lunar date and back', () => {
    const edges = LUNAR_CALENDARS.flatMap((calendar) => [
      ['1900-01-01', calendar],
      ['2100-12-31', calendar],
    ]);
    fc.assert(
      fc.property(anyDay, anyCalendar, (day, calendar) => {
        expect(solarDayOf(lunarDateOf(day, calendar), calendar)).toBe(day);
      }),
      { numRuns: 1000, examples: edges },
    );
  });

  it('knows the leap eleventh month of 2033', () => {
    expect(lunarDateOf('2033-12-22', 'chinese')).toEqual({
      year: 2033,
      month: 11,
      day: 1,
      leap: true,
    });
  });

  it.each(['1899-12-31', '2101-01-01'])('gives no lunar date for %s', (day) => {
    expect(lunarDateOf(day, 'chinese')).toBeNull();
  });

  it.each([
    ['a leap month that the year lacks', { year: 2027, month: 5, day: 1, leap: true }],
    ['day 30 of a short month', { year: 2026, month: 12, day: 30, leap: false }],
    ['day 0', { year: 2027, month: 1, day: 0, leap: false }],
    ['half a day', { year: 2027, month: 1, day: 1.5, leap: false }],
    ['month 13', { year: 2028, month: 13, day: 1, leap: false }],
    ['a date that falls in 2101', { year: 2100, month: 12, day: 2, leap: false }],
  ])('gives no solar day for %s', (_, date) => {
    expect(solarDayOf(date, 'chinese')).toBeNull();
  });
});

describe('an anniversary', () => {
  const daysIn = (lunarYears, anniversary) =>
    lunarYears.map((year) => anniversaryDayIn(year, anniversary, 'chinese'));

  it('from a leap month falls in the ordinary month when the year lacks it', () => {
    const days = daysIn([2027, 2028, 2029], { month: 5, day: 10, leap: true });
    expect(days).toEqual(['2027-06-14', '2028-07-02', '2029-06-21']);
  });

  it('from an ordinary month stays out of the leap month', () => {
    expect(daysIn([2028], { month: 5, day: 10, leap: false })).toEqual(['2028-06-02']);
  });

  it('in the last month can fall twice in one solar year and never in the next', () => {
    const days = daysIn([2026, 2027, 2028], { month: 12, day: 1, leap: false });
    expect(days).toEqual(['2027-01-08', '2027-12-28', '2029-01-15']);
  });

  it('on day 30 stays in a short leap month, though the ordinary month is long', () => {
    expect(daysIn([2028], { month: 5, day: 30, leap: true })).toEqual(['2028-07-21']);
  });

  it('on day 30 always falls on the last day of its month', () => {
    const anyYear = fc.integer({ min: 1900, max: 2099 });
    const anyMonth = fc.record({ month: fc.integer({ min: 1, max: 12 }), leap: fc.boolean() });
    fc.assert(
      fc.property(anyYear, anyMonth, anyCalendar, (year, month, calendar) => {
        const day = anniversaryDayIn(year, { ...month, day: 30 }, calendar);
        expect(lunarDateOf(day, calendar).month).toBe(month.month);
        expect(lunarDateOf(addDays(day, 1), calendar).day).toBe(1);
      }),
    );
  });

  it('has no day beyond the tables', () => {
    expect(daysIn([2101], { month: 1, day: 1, leap: false })).toEqual([null]);
  });
});
