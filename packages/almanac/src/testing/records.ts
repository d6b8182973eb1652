import { MONDAY } from '../days/day';
import type { CalendarEvent } from '../events/event';
import type { RepeatRule } from '../repeats/repeatRule';
import type { PhoneHabits } from '../settings/settings';
import type { ClassSlot, Timetable } from '../timetables/timetable';
import type { Todo } from '../todos/todo';

/** Unless told otherwise, it ends when it starts, and is all-day if `start` has no time. */
export function anEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  const start = overrides.start ?? '2027-03-01';
  return {
    id: 'event-1',
    title: 'Dentist',
    allDay: !start.includes('T'),
    start,
    end: start,
    dateMode: 'solar',
    lunarMonth: null,
    lunarDay: null,
    lunarLeap: false,
    repeat: null,
    alert1: { on: false, minutesBefore: 10 },
    alert2: { on: false, minutesBefore: 60 },
    note: '',
    color: 'indigo',
    kind: 'normal',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function aRepeat(overrides: Partial<RepeatRule> = {}): RepeatRule {
  return { type: 'weekly', interval: 1, weekdays: [], until: null, exceptions: [], ...overrides };
}

export function aTodo(overrides: Partial<Todo> = {}): Todo {
  return {
    id: 'todo-1',
    title: 'Water the plants',
    due: null,
    repeat: null,
    priority: 'none',
    doneDates: [],
    done: false,
    ...overrides,
  };
}

export function aTimetable(overrides: Partial<Timetable> = {}): Timetable {
  return {
    id: 'timetable-1',
    name: 'School',
    order: 0,
    termStart: '2027-01-04',
    termEnd: '2027-06-25',
    twoWeek: false,
    anchorA: '2027-01-04',
    showOnCalendar: true,
    periods: [
      { index: 0, start: '09:00', end: '09:45' },
      { index: 1, start: '10:00', end: '10:45' },
    ],
    ...overrides,
  };
}

/** Monday's first period in the timetable that `aTimetable` makes. */
export function aSlot(overrides: Partial<ClassSlot> = {}): ClassSlot {
  return {
    id: 'slot-1',
    timetableId: 'timetable-1',
    week: 'both',
    weekday: 1,
    periodIndex: 0,
    subject: 'Maths',
    room: '',
    teacher: '',
    color: 'pine',
    ...overrides,
  };
}

/** A phone on the 24-hour clock and Celsius, whose weeks start on Monday. */
export function habitsIn(country: string): PhoneHabits {
  return { country, clock: 24, weekStart: MONDAY, temperatureUnit: 'celsius' };
}
