import { daysBetween, type Day } from '@mistleaf/almanac/days/day';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import { seriesOf } from '@mistleaf/almanac/events/occurrences';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { compareText } from '@mistleaf/almanac/records/compareText';
import { nextOrLastDay } from '@mistleaf/almanac/repeats/nearestDays';

export interface Anniversary {
  event: CalendarEvent;
  /** Its next date, or its last if it is over. */
  day: Day;
  /** Negative if it is over. */
  daysToGo: number;
}

/** Birthdays and memorials, soonest first. Those that are over come last. */
export function anniversariesOf(
  events: readonly CalendarEvent[],
  today: Day,
  calendar: LunarCalendar,
): Anniversary[] {
  const byDate = events
    .filter(({ kind }) => kind !== 'normal')
    .map((event) => {
      const day = nextOrLastDay(seriesOf(event), today, calendar);
      return { event, day, daysToGo: daysBetween(today, day) };
    })
    .sort(
      (one, other) =>
        one.daysToGo - other.daysToGo || compareText(one.event.title, other.event.title),
    );
  return [...byDate.filter(({ day }) => day >= today), ...byDate.filter(({ day }) => day < today)];
}
