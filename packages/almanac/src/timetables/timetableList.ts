import { addDays, type Day } from '../days/day';
import { compareText } from '../records/compareText';
import { nextPeriod } from './periods';
import type { Period, Timetable } from './timetable';
import { anchorFor } from './weekLetter';

const FIRST_TERM_WEEKS = 20;
const FIRST_PERIOD_COUNT = 6;

export function inListOrder(timetables: readonly Timetable[]): Timetable[] {
  return [...timetables].sort(
    (one, other) => one.order - other.order || compareText(one.id, other.id),
  );
}

/** Every timetable, renumbered with one of them at a new place in the list. */
export function movedInList(
  timetables: readonly Timetable[],
  moved: Timetable,
  place: number,
): Timetable[] {
  const list = inListOrder(timetables).filter(({ id }) => id !== moved.id);
  list.splice(place, 0, moved);
  return list.map((timetable, order) => ({ ...timetable, order }));
}

/** A timetable that starts this week, at the end of the list. It still needs a name. */
export function draftTimetable(id: string, today: Day, others: readonly Timetable[]): Timetable {
  const monday = anchorFor(today);
  const periods: Period[] = [];
  while (periods.length < FIRST_PERIOD_COUNT) periods.push(nextPeriod(periods));
  return {
    id,
    name: '',
    order: Math.max(-1, ...others.map(({ order }) => order)) + 1,
    termStart: monday,
    termEnd: addDays(monday, FIRST_TERM_WEEKS * 7 - 1),
    twoWeek: false,
    anchorA: monday,
    showOnCalendar: true,
    periods,
  };
}
