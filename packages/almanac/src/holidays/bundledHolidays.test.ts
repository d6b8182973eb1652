import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { weekdayOf } from '../days/day';
import { bundledHolidays } from './bundledHolidays';
import { HolidaySchema } from './holiday';
import { REGIONS } from './regions';

const YEARS = Array.from({ length: 21 }, (_, index) => 2020 + index);
const tables = REGIONS.flatMap(({ code }) => YEARS.map((year) => bundledHolidays(code, year)));

function daysOffIn(region, month) {
  return bundledHolidays(region, Number(month.slice(0, 4)))
    .filter(({ date, isDayOff }) => isDayOff && date.startsWith(month))
    .map(({ date }) => Number(date.slice(8)));
}

describe('the tables', () => {
  it('cover every region in every year from 2020 to 2040', () => {
    expect(tables.filter((table) => table.length < 7)).toEqual([]);
  });

  it('hold only real dates with names', () => {
    expect(tables.flat().filter((holiday) => !v.is(HolidaySchema, holiday))).toEqual([]);
  });

  it('list each date once, in order', () => {
    for (const table of tables) {
      const dates = table.map(({ date }) => date);
      expect(dates).toEqual([...new Set(dates)].sort());
    }
  });

  it('put make-up workdays only on weekends', () => {
    const workdays = tables.flat().filter(({ isDayOff }) => !isDayOff);
    expect(new Set(workdays.map(({ date }) => weekdayOf(date)))).toEqual(new Set([0, 6]));
  });

  it.each([
    ['XX', 2027],
    ['constructor', 2027],
    ['US', 2019],
    ['US', 2041],
  ])('have nothing for %s in %i', (region, year) => {
    expect(bundledHolidays(region, year)).toEqual([]);
  });
});

it('makes the Sunday after China’s Spring Festival a workday', () => {
  expect(bundledHolidays('CN', 2027)).toContainEqual({
    date: '2027-02-14',
    name: 'Make-up workday',
    region: 'CN',
    isDayOff: false,
  });
});

it('names both holidays when two share a date', () => {
  const shared = bundledHolidays('KR', 2025).find(({ date }) => date === '2025-05-05');
  expect(shared.name).toBe('Children’s Day / Buddha’s Birthday');
});

it.each([
  ['marks each day of China’s Spring Festival', 'CN', '2027-02', [5, 6, 7, 8, 9, 10, 11, 12, 13]],
  ['dates Korea’s New Year by the Korean calendar', 'KR', '2027-02', [6, 7, 8, 9]],
  ['keeps Chuseok in September before a leap eleventh month', 'KR', '2033-09', [7, 8, 9]],
  ['gives Korea a day back when two holidays meet', 'KR', '2028-10', [2, 3, 4, 5, 9]],
  ['dates Tết by the Vietnamese calendar', 'VN', '2030-01', [1, 31]],
  ['moves a Saturday holiday in Taiwan to the Friday', 'TW', '2027-12', [24, 25, 31]],
  ['moves a Sunday holiday in Hong Kong past Easter Monday', 'HK', '2026-04', [3, 4, 6, 7]],
  ['dates Hari Raya by the crescent over Singapore', 'SG', '2027-03', [10, 26]],
  ['gives Singapore the Monday after a Sunday Deepavali', 'SG', '2026-11', [8, 9]],
  ['gives Japan the day between two holidays', 'JP', '2032-09', [20, 21, 22]],
  ['keeps a Saturday Veterans Day on the Friday', 'US', '2028-11', [10, 11, 23]],
  ['gives Canada two days for a weekend Christmas', 'CA', '2027-12', [25, 26, 27, 28]],
  ['ends the English summer late in August', 'GB', '2027-08', [30]],
  ['ends the Scottish summer early in August', 'GB-SCT', '2027-08', [2]],
])('%s', (_, region, month, days) => {
  expect(daysOffIn(region, month)).toEqual(days);
});
