import { HOLIDAY_NAMES, HOLIDAY_TABLES } from './generated/holidayTables';
import type { Holiday } from './holiday';

/** In date order, one row a date. Empty for an unknown region, or a year outside 2020–2040. */
export function bundledHolidays(region: string, year: number): Holiday[] {
  const table = HOLIDAY_TABLES[`${region} ${year}`];
  if (!table) return [];

  return table.split(' ').map((entry) => {
    const [monthAndDay, nameIndex, mark] = entry.split(':');
    return {
      date: `${year}-${monthAndDay}`,
      name: HOLIDAY_NAMES[Number(nameIndex)],
      region,
      isDayOff: mark !== 'work',
    };
  });
}
