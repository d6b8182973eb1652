import { addDays } from '../../src/days/day';
import type { DayOff } from './dayOff';
import { libraryHolidays } from './libraryHolidays';

/** A day between two holidays is a holiday too. date-holidays has that for only some years. */
export function japan(years: number[]): DayOff[] {
  const holidays = libraryHolidays('JP', years);
  const dates = new Set(holidays.map(({ date }) => date));
  const between = [...dates]
    .map((date) => addDays(date, 1))
    .filter((date) => !dates.has(date) && dates.has(addDays(date, 1)));
  return [...holidays, ...between.map((date) => ({ date, name: 'Citizens’ Holiday' }))];
}
