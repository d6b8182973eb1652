import { addDays, daysBetween, type Day } from '@mistleaf/almanac/days/day';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';

type Term = Pick<Timetable, 'termStart' | 'termEnd'>;

/** A start that passes the end takes the end along. */
export function withTermStart(day: Day, { termStart, termEnd }: Term): Term {
  if (day <= termEnd) return { termStart: day, termEnd };
  return { termStart: day, termEnd: addDays(termEnd, daysBetween(termStart, day)) };
}
