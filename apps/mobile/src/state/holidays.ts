import { partsOf } from '@mistleaf/almanac/days/day';
import { isWithin, type DayRange } from '@mistleaf/almanac/days/ranges';
import { HolidaySchema, type Holiday } from '@mistleaf/almanac/holidays/holiday';
import * as v from 'valibot';

import type { Services } from '../services/services';
import type { Records } from './records';
import type { Tables } from './tables';

export function cachedHolidays(
  cache: Tables['holidayYears'],
  region: string,
  range: DayRange,
): Holiday[] {
  return cache
    .filter((row) => row.region === region)
    .sort((one, other) => one.year - other.year)
    .flatMap(({ holidays }) => holidays.filter(({ date }) => isWithin(date, range)));
}

/** Makes a function that brings a range's holidays into the cache. On failure the cache stands. */
export function holidayRefresher(
  services: Services,
  records: Records,
): (range: DayRange) => Promise<void> {
  async function refreshYear(region: string, year: number): Promise<void> {
    const holidays = v.parse(
      v.array(HolidaySchema),
      await services.holidays.holidays(region, year),
    );
    const cached = records
      .rows('holidayYears')
      .find((row) => row.region === region && row.year === year);
    if (JSON.stringify(holidays) === JSON.stringify(cached?.holidays ?? [])) return;
    const fetchedAt = services.clock.now().toISOString();
    records.put('holidayYears', { region, year, holidays, fetchedAt });
  }

  return async ({ from, to }) => {
    const { region } = records.settings();
    const first = partsOf(from).year;
    const years = Array.from({ length: partsOf(to).year - first + 1 }, (_, at) => first + at);
    await Promise.allSettled(years.map((year) => refreshYear(region, year)));
  };
}
