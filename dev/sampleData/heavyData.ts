import { addDays, type Day } from '@mistleaf/almanac/days/day';
import { addMinutes, makeTime, wallClockAt } from '@mistleaf/almanac/days/wallClock';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import { PIGMENTS } from '@mistleaf/almanac/records/pigment';
import type { RepeatType } from '@mistleaf/almanac/repeats/repeatRule';
import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import type { Tables } from '@mistleaf/mobile/src/state/tables';

import { sampleData, sampleSightings } from './sampleData';

const DOINGS = ['Lunch', 'Call', 'Review', 'Tennis', 'Concert', 'Lesson', 'Walk'];
const PEOPLE = [
  'Ana',
  'Bao',
  'Chloé',
  'Dae',
  'Emeka',
  'Farid',
  'Grace',
  'Hana',
  'Ivan',
  'Jun',
  '美玲',
];
const REPEATS: RepeatType[] = [
  'weekly',
  'yearly',
  'monthly',
  'yearly',
  'weekdays',
  'monthly',
  'lastDayOfMonth',
];
const DAYS_BACK = 3650;
const DAYS_AHEAD = 365;
/** A prime stride scatters the events evenly, and the same way every time. */
const STRIDE = 7919;

/** Events over ten past years and one to come. A fifth repeat, and a third have an alert. */
export function manyEvents(today: Day, count: number): CalendarEvent[] {
  return Array.from({ length: count }, (_, at) => {
    const day = addDays(today, ((at * STRIDE) % (DAYS_BACK + DAYS_AHEAD + 1)) - DAYS_BACK);
    const start = wallClockAt(day, makeTime(7 + (at % 13), (at % 4) * 15));
    const type = REPEATS[at % REPEATS.length];
    const weekdays = type === 'weekdays' ? [1, 3, 5] : [];
    return anEvent({
      id: `heavy-${at}`,
      title: `${DOINGS[at % DOINGS.length]} with ${PEOPLE[at % PEOPLE.length]} ${at}`,
      start,
      end: addMinutes(start, 60),
      repeat: at % 5 === 0 ? aRepeat({ type, weekdays }) : null,
      alert1: { on: at % 3 === 0, minutesBefore: 10 },
      note: at % 4 === 0 ? `Meet at gate ${at % 40}, and bring the notes from last time.` : '',
      color: PIGMENTS[at % PIGMENTS.length],
    });
  });
}

export function heavyData(today: Day, eventCount = 10_000): Partial<Tables> {
  return {
    ...sampleData(today),
    events: manyEvents(today, eventCount),
    sightings: sampleSightings(today, 120),
  };
}
