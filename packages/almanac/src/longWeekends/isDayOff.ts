import { SATURDAY, SUNDAY, weekdayOf, type Day } from '../days/day';
import type { Holiday } from '../holidays/holiday';

/** A holiday, or a Saturday or Sunday that is not a make-up workday. */
export function isDayOff(day: Day, holidays: readonly Holiday[]): boolean {
  const rows = holidays.filter((holiday) => holiday.date === day);
  if (rows.length > 0) return rows.some((holiday) => holiday.isDayOff);
  return [SATURDAY, SUNDAY].includes(weekdayOf(day));
}
