import { partsOf, weekdayOf, type Day } from '@mistleaf/almanac/days/day';
import type { DayRange } from '@mistleaf/almanac/days/ranges';

import { dates } from '../en/dates';

/** January is 1. */
export function monthName(month: number): string {
  return dates.months[month - 1];
}

export function shortMonthName(month: number): string {
  return monthName(month).slice(0, 3);
}

/** Sunday is 0. */
export function weekdayName(weekday: number): string {
  return dates.weekdays[weekday];
}

export function shortWeekdayName(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

/** As in "January 2027". */
export function monthAndYear(day: Day): string {
  const { year, month } = partsOf(day);
  return `${monthName(month)} ${year}`;
}

/** As in "Jan 7". */
export function shortDate(day: Day): string {
  const { month, dayOfMonth } = partsOf(day);
  return `${shortMonthName(month)} ${dayOfMonth}`;
}

/** As in "Thu, Jan 7". */
export function weekdayAndDate(day: Day): string {
  return `${shortWeekdayName(weekdayOf(day))}, ${shortDate(day)}`;
}

/** As in "Thu, Jan 7, 2027". */
export function mediumDate(day: Day): string {
  return `${weekdayAndDate(day)}, ${partsOf(day).year}`;
}

/** As in "Thursday, January 7, 2027". */
export function longDate(day: Day): string {
  const { year, month, dayOfMonth } = partsOf(day);
  return `${weekdayName(weekdayOf(day))}, ${monthName(month)} ${dayOfMonth}, ${year}`;
}

/** As in "Dec 30 – Jan 2". */
export function dateSpan({ from, to }: DayRange): string {
  return from === to ? shortDate(from) : `${shortDate(from)} – ${shortDate(to)}`;
}
