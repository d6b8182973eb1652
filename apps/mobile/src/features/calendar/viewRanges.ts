import { addDays, partsOf, type Day } from '@mistleaf/almanac/days/day';
import { monthOf, stepMonth, weekOf, yearOf, type DayRange } from '@mistleaf/almanac/days/ranges';

import { monthName, shortMonthName } from '../../locales/words/dateWords';
import type { CalendarView } from '../../routes/routes';

export type Direction = -1 | 1;

/** The month, week or year that holds the day. */
export function viewRangeOf(view: CalendarView, day: Day, weekStart: number): DayRange {
  if (view === 'week') return weekOf(day, weekStart);
  return view === 'month' ? monthOf(day) : yearOf(partsOf(day).year);
}

/** A day in the range before or after. */
export function stepView(view: CalendarView, day: Day, direction: Direction): Day {
  if (view === 'week') return addDays(day, 7 * direction);
  return stepMonth(day, view === 'month' ? direction : 12 * direction);
}

/** As in "January", or "Dec – Jan" for a week that lies in two months. */
export function monthsLabel({ from, to }: DayRange): string {
  const first = partsOf(from).month;
  const last = partsOf(to).month;
  return first === last ? monthName(first) : `${shortMonthName(first)} – ${shortMonthName(last)}`;
}
