import { addDays, isDay, makeDay, MONDAY, partsOf, weekdayOf, type Day } from '../days/day';
import { stepMonth, weekOf, type DayRange } from '../days/ranges';

interface CalendarDate {
  kind: 'calendar';
  year?: number;
  month?: number;
  dayOfMonth: number;
}

/** A date as it was typed, which may leave out its year, its month or its week. */
export type NamedDate =
  CalendarDate | { kind: 'relative'; day: Day } | { kind: 'weekday'; weekday: number };

export interface NamedDates {
  first: NamedDate;
  last?: NamedDate;
}

/** February 29 can be eight years away. */
const MONTHS_TO_SEARCH = 8 * 12;

/** The nearest real day that fits the date, looking forwards (1) or backwards (−1) from `origin`. */
function nearestFit(date: CalendarDate, origin: Day, direction: 1 | -1): Day | null {
  if (date.year && date.month) {
    const day = makeDay(date.year, date.month, date.dayOfMonth);
    return isDay(day) ? day : null;
  }
  for (let count = 0; count <= MONTHS_TO_SEARCH; count++) {
    const { year, month } = partsOf(stepMonth(origin, count * direction));
    const day = makeDay(year, month, date.dayOfMonth);
    const isPassed = direction === 1 ? day < origin : day > origin;
    if (month === (date.month ?? month) && !isPassed && isDay(day)) return day;
  }
  return null;
}

export function nextWeekday(weekday: number, from: Day): Day {
  return addDays(from, (weekday - weekdayOf(from) + 7) % 7);
}

/** Of last week if `way` is "last", and otherwise of next week. */
export function mondayOf(way: string | undefined, today: Day): Day {
  return addDays(weekOf(today, MONDAY).from, way === 'last' ? -7 : 7);
}

/** The date's next occurrence, counting `from` itself, or null if there is no such date. */
export function nextDayNamed(date: NamedDate, from: Day): Day | null {
  if (date.kind === 'relative') return date.day;
  return date.kind === 'weekday' ? nextWeekday(date.weekday, from) : nearestFit(date, from, 1);
}

export function nextRangeNamed({ first, last }: NamedDates, earliest: Day): DayRange | null {
  const from = last ? startOfRange(first, last, earliest) : nextDayNamed(first, earliest);
  if (!from) return null;
  if (!last) return { from, to: from };
  const to = nextDayNamed(last, last.kind === 'weekday' ? addDays(from, 1) : from);
  return to && from <= to ? { from, to } : null;
}

export function startsOnWeekday(dates: NamedDates, weekday: number, today: Day): boolean {
  const range = nextRangeNamed(dates, today);
  return range !== null && weekdayOf(range.from) === weekday;
}

/** In "30-2 Jan" and "Dec 30 to Jan 2 2029", the start's month or year follows from the end. */
function startOfRange(first: NamedDate, last: NamedDate, earliest: Day): Day | null {
  const leansOnEnd =
    first.kind === 'calendar' && last.kind === 'calendar' && (!first.month || last.year);
  if (!leansOnEnd) return nextDayNamed(first, earliest);

  const end = nearestFit(last, earliest, 1);
  const start = end && nearestFit(first, end, -1);
  const hasBegun = end && start && start < earliest && !last.year;
  if (!hasBegun) return start;
  const nextEnd = nearestFit(last, addDays(end, 1), 1);
  return nextEnd && nearestFit(first, nextEnd, -1);
}
