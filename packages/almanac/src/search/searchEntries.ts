import type { AgendaOptions, Plans } from '../agenda/agendaItem';
import { addDays, earlierOf, laterOf, type Day } from '../days/day';
import { daysIn } from '../days/ranges';
import { timePart, type Time } from '../days/wallClock';
import type { CalendarEvent } from '../events/event';
import { seriesOf } from '../events/occurrences';
import { nextOrLastDay } from '../repeats/nearestDays';
import { classesOn } from '../timetables/classes';
import type { ClassSlot, Timetable } from '../timetables/timetable';
import type { Todo } from '../todos/todo';
import { foldText } from './foldText';

interface Found {
  key: string;
  title: string;
  /** When it starts, if it has a time. */
  time: Time | null;
}

export type SearchResult = Found &
  (
    | { kind: 'event'; day: Day; event: CalendarEvent }
    | { kind: 'todo'; day: Day | null; todo: Todo }
    | { kind: 'class'; day: Day; slot: ClassSlot; timetable: Timetable }
  );

export interface SearchEntry {
  result: SearchResult;
  /** Folded. */
  text: string;
}

/** Every class meets within any two weeks of its term. */
const CYCLE_DAYS = 14;

export function searchEntries(plans: Partial<Plans>, options: AgendaOptions): SearchEntry[] {
  const { events = [], todos = [], timetables = [], slots = [] } = plans;
  return [
    ...events.map((event) => eventEntry(event, options)),
    ...timetables.flatMap((timetable) => classEntries(timetable, slots, options.today)),
    ...todos.map((todo) => todoEntry(todo, options)),
  ];
}

function eventEntry(event: CalendarEvent, options: AgendaOptions): SearchEntry {
  const { id, title, note } = event;
  const day = nextOrLastDay(seriesOf(event), options.today, options.lunarCalendar);
  const time = event.allDay ? null : timePart(event.start);
  return {
    result: { kind: 'event', key: `event:${id}`, title, day, time, event },
    text: foldText(`${title}\n${note}`),
  };
}

function todoEntry(todo: Todo, options: AgendaOptions): SearchEntry {
  const { id, title, due, repeat } = todo;
  const day = due && nextOrLastDay({ firstDay: due, repeat }, options.today, options.lunarCalendar);
  return {
    result: { kind: 'todo', key: `todo:${id}`, title, day, time: null, todo },
    text: foldText(title),
  };
}

function classEntries(
  timetable: Timetable,
  slots: readonly ClassSlot[],
  today: Day,
): SearchEntry[] {
  const nearest = laterOf(timetable.termStart, earlierOf(today, timetable.termEnd));
  const around = { from: addDays(nearest, -CYCLE_DAYS), to: addDays(nearest, CYCLE_DAYS) };
  const meetings = new Map<ClassSlot, { day: Day; time: Time }>();
  for (const day of daysIn(around)) {
    for (const { slot, period } of classesOn(timetable, slots, day)) {
      const known = meetings.get(slot);
      if (!known || known.day < today) meetings.set(slot, { day, time: period.start });
    }
  }
  return [...meetings].map(([slot, when]) => {
    const { id, subject, room, teacher } = slot;
    return {
      result: {
        kind: 'class',
        key: `class:${id}`,
        title: subject,
        ...when,
        slot,
        timetable,
      },
      text: foldText(`${subject}\n${room}\n${teacher}\n${timetable.name}`),
    };
  });
}
