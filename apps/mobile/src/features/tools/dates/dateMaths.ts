import {
  addDays,
  daysBetween,
  FIRST_DAY,
  LAST_DAY,
  localDayOf,
  type Day,
} from '@mistleaf/almanac/days/day';
import { instantOf, wallClockAt } from '@mistleaf/almanac/days/wallClock';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

export interface CalendarSpan {
  years: number;
  months: number;
  days: number;
}

/** No clock change skips noon. */
function noonOf(day: Day): Date {
  return instantOf(wallClockAt(day, '12:00'));
}

function monthsAfter(day: Day, months: number): Day {
  return localDayOf(addMonths(noonOf(day), months));
}

/** `to` is not before `from`. A month from January 31 is up on the last day of February. */
export function calendarSpan(from: Day, to: Day): CalendarSpan {
  const turned = differenceInCalendarMonths(noonOf(to), noonOf(from));
  const months = monthsAfter(from, turned) > to ? turned - 1 : turned;
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: daysBetween(monthsAfter(from, months), to),
  };
}

/** Null when it falls outside the years that have four digits. */
export function countFrom(day: Day, count: number): Day | null {
  const fits = daysBetween(day, FIRST_DAY) <= count && count <= daysBetween(day, LAST_DAY);
  return fits ? addDays(day, count) : null;
}
