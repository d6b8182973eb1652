import { weekdayOf, type Day } from '../days/day';
import type { Holiday } from '../holidays/holiday';

/** Sundays and holidays are printed in red. A Sunday that is a make-up workday is not. */
export function isRedDay(day: Day, holidays: readonly Holiday[]): boolean {
  const listed = holidays.filter(({ date }) => date === day);
  return listed.length > 0 ? listed.some(({ isDayOff }) => isDayOff) : weekdayOf(day) === 0;
}
