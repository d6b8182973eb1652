import { SATURDAY, SUNDAY, weekdayOf, type Day } from '../days/day';
import type { Holiday } from './holiday';

/** True on a holiday, false on a make-up workday, and null on a day that is not listed. */
function isListedOff(day: Day, holidays: readonly Holiday[]): boolean | null {
  const listed = holidays.filter(({ date }) => date === day);
  return listed.length > 0 ? listed.some((holiday) => holiday.isDayOff) : null;
}

/** A holiday, or a Saturday or Sunday that is not a make-up workday. */
export function isDayOff(day: Day, holidays: readonly Holiday[]): boolean {
  return isListedOff(day, holidays) ?? [SATURDAY, SUNDAY].includes(weekdayOf(day));
}

/** Sundays and holidays are printed in red. A Sunday that is a make-up workday is not. */
export function isRedDay(day: Day, holidays: readonly Holiday[]): boolean {
  return isListedOff(day, holidays) ?? weekdayOf(day) === SUNDAY;
}

export function isMakeUpWorkday(day: Day, holidays: readonly Holiday[]): boolean {
  return isListedOff(day, holidays) === false;
}
