import { isWeekend, withSubstitutes, type DayOff } from './dayOff';
import { libraryHolidays } from './libraryHolidays';

export function canada(years: number[]): DayOff[] {
  return withSubstitutes(libraryHolidays('CA', years), { isLost: ({ date }) => isWeekend(date) });
}
