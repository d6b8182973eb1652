import type { Day } from '../days/day';
import type { Time } from '../days/wallClock';
import { compareText } from '../records/compareText';
import { classesOn, type Lesson } from './classes';
import type { ClassSlot, Timetable } from './timetable';
import { inListOrder } from './timetableList';

export interface ClassAhead extends Lesson {
  timetable: Timetable;
  when: 'now' | 'next' | 'later';
}

/** The day's classes that have not ended, from every timetable, by clock time. */
export function classesAhead(
  timetables: readonly Timetable[],
  slots: readonly ClassSlot[],
  day: Day,
  time: Time,
): ClassAhead[] {
  const lessons = inListOrder(timetables)
    .flatMap((timetable) =>
      classesOn(timetable, slots, day).map((lesson) => ({ ...lesson, timetable })),
    )
    .filter(({ period }) => period.end > time)
    .sort((one, other) => compareText(one.period.start, other.period.start));
  const nextStart = lessons.find(({ period }) => period.start > time)?.period.start;

  function whenIs({ period }: Lesson): ClassAhead['when'] {
    if (period.start <= time) return 'now';
    return period.start === nextStart ? 'next' : 'later';
  }

  return lessons.map((lesson) => ({ ...lesson, when: whenIs(lesson) }));
}
