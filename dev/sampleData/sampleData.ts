import { paintingIdOf } from '@mistleaf/almanac/dailyPage/dailyPage';
import { lookAt } from '@mistleaf/almanac/dailyPage/lookAt';
import { addDays, type Day } from '@mistleaf/almanac/days/day';
import { monthOf } from '@mistleaf/almanac/days/ranges';
import { instantOf, wallClockAt } from '@mistleaf/almanac/days/wallClock';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import { anEvent, aRepeat, aTodo } from '@mistleaf/almanac/testing/records';
import type { Todo } from '@mistleaf/almanac/todos/todo';
import { CONDITIONS } from '@mistleaf/almanac/weather/weatherDay';
import type { Tables } from '@mistleaf/mobile/src/state/tables';

import { sampleTimetables } from './sampleTimetables';

function sampleEvents(today: Day): CalendarEvent[] {
  const hours = (ahead: number, start: string, end: string): { start: string; end: string } => ({
    start: wallClockAt(addDays(today, ahead), start),
    end: wallClockAt(addDays(today, ahead), end),
  });
  const lunarYearly = { dateMode: 'lunar', repeat: aRepeat({ type: 'lunarYearly' }) } as const;
  const events: Partial<CalendarEvent>[] = [
    { title: 'Dentist', ...hours(0, '09:30', '10:15'), alert1: { on: true, minutesBefore: 30 } },
    {
      title: 'Dinner with Grandmother',
      ...hours(0, '18:30', '20:30'),
      color: 'ochre',
      note: 'Bring the persimmons.',
    },
    { title: 'Tai chi', ...hours(-27, '07:00', '08:00'), color: 'pine', repeat: aRepeat() },
    {
      title: 'Calligraphy',
      ...hours(-30, '19:00', '20:30'),
      color: 'plum',
      repeat: aRepeat({ interval: 2 }),
    },
    { title: 'Parents’ evening', ...hours(1, '17:00', '18:00'), color: 'teal' },
    { title: 'Book club', ...hours(1, '19:30', '21:00'), color: 'rose' },
    { title: 'Lunch with Ana', ...hours(1, '12:30', '13:30'), color: 'ochre' },
    { title: 'Mountain trip', start: addDays(today, 9), end: addDays(today, 11), color: 'teal' },
    {
      title: 'Rent',
      start: monthOf(addDays(today, -90)).to,
      color: 'slate',
      repeat: aRepeat({ type: 'lastDayOfMonth' }),
    },
    {
      title: 'Grandmother’s birthday',
      start: '1948-09-17',
      kind: 'birthday',
      color: 'vermilion',
      lunarMonth: 8,
      lunarDay: 15,
      ...lunarYearly,
    },
    {
      title: 'Grandfather’s memorial',
      start: '2019-01-20',
      kind: 'memorial',
      color: 'slate',
      lunarMonth: 12,
      lunarDay: 15,
      ...lunarYearly,
    },
    {
      title: 'Mina’s birthday',
      start: '2016-02-29',
      kind: 'birthday',
      color: 'rose',
      repeat: aRepeat({ type: 'yearly' }),
    },
  ];
  return events.map((event, at) => anEvent({ ...event, id: `sample-event-${at}` }));
}

function sampleTodos(today: Day): Todo[] {
  const todos: Partial<Todo>[] = [
    { title: 'Return library books', due: today },
    { title: 'Renew passport', due: addDays(today, -2), priority: 'high' },
    { title: 'Water the orchids', due: addDays(today, 3), priority: 'low', repeat: aRepeat() },
  ];
  return todos.map((todo, at) => aTodo({ ...todo, id: `sample-todo-${at}` }));
}

/** The album of someone who has torn off each of the last `count` days. */
export function sampleSightings(today: Day, count: number): Tables['sightings'] {
  return Array.from({ length: count }, (_, at) => {
    const date = addDays(today, -1 - at);
    const seenAt = instantOf(wallClockAt(date, at % 4 === 3 ? '21:00' : '08:00'));
    const condition = at % 2 === 0 ? 'clear' : CONDITIONS[at % CONDITIONS.length];
    return { paintingId: paintingIdOf(date), date, look: lookAt(seenAt, null, condition) };
  });
}

/** One family's plans, around today. */
export function sampleData(today: Day): Partial<Tables> {
  return {
    events: sampleEvents(today),
    todos: sampleTodos(today),
    stamps: [-5, -1, 6, 9].map((ahead, at) => ({
      date: addDays(today, ahead),
      stampId: 1 + at * 5,
    })),
    sightings: sampleSightings(today, 20),
    ...sampleTimetables(today),
  };
}
