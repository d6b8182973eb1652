import type { Day } from '../days/day';
import type { Time } from '../days/wallClock';
import type { CalendarEvent } from '../events/event';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import type { Pigment } from '../records/pigment';
import type { ClassSlot, Timetable } from '../timetables/timetable';
import type { Todo } from '../todos/todo';
import type { PhoneItem } from './phoneItem';

export interface Plans {
  events: readonly CalendarEvent[];
  todos: readonly Todo[];
  timetables: readonly Timetable[];
  slots: readonly ClassSlot[];
  phoneItems: readonly PhoneItem[];
}

export interface AgendaOptions {
  lunarCalendar: LunarCalendar;
  today: Day;
}

interface ItemOnDay {
  /** Unique across all days, and the same from one query to the next. */
  key: string;
  day: Day;
  title: string;
  /** Null when it has no time, or began on an earlier day. */
  startTime: Time | null;
  /** Null when it has no time, or goes on into a later day. */
  endTime: Time | null;
  color: Pigment;
}

export interface EventItem extends ItemOnDay {
  kind: 'event';
  event: CalendarEvent;
  /** The first day of this occurrence. */
  startDay: Day;
}

export interface TodoItem extends ItemOnDay {
  kind: 'todo';
  todo: Todo;
  /** Earlier than `day` when it was carried on to today, and null when undated. */
  dueDay: Day | null;
  done: boolean;
  overdue: boolean;
}

export interface ClassItem extends ItemOnDay {
  kind: 'class';
  slot: ClassSlot;
  timetable: Timetable;
}

export interface PhoneAgendaItem extends ItemOnDay {
  kind: 'phone';
}

export type AgendaItem = EventItem | TodoItem | ClassItem | PhoneAgendaItem;
