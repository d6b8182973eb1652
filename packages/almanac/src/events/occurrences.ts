import type { Day } from '../days/day';
import { movedTo } from '../days/timing';
import { dayPart } from '../days/wallClock';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { nextDays } from '../repeats/nearestDays';
import { isRepeating } from '../repeats/repeatRule';
import type { Series } from '../repeats/series';
import type { CalendarEvent } from './event';

export function seriesOf(event: CalendarEvent): Series {
  const { lunarMonth: month, lunarDay: day, lunarLeap: leap } = event;
  return {
    firstDay: dayPart(event.start),
    repeat: event.repeat,
    lunar: month !== null && day !== null ? { month, day, leap } : null,
  };
}

/**
 * Leaves out the single events that were over before the day, which in time is most of them.
 * A lunar one stays, since another calendar may put it later than it was saved.
 */
export function withoutPastEvents(events: readonly CalendarEvent[], day: Day): CalendarEvent[] {
  return events.filter(
    ({ end, repeat, dateMode }) => end >= day || isRepeating(repeat) || dateMode === 'lunar',
  );
}

/** The event as it stands on the occurrence that starts on `startDay`. */
export function occurrenceOn(event: CalendarEvent, startDay: Day): CalendarEvent {
  return movedTo(event, startDay);
}

/** The next `count` days on which the event starts, counting `from` itself. */
export function nextDatesOf(
  event: CalendarEvent,
  from: Day,
  count: number,
  lunarCalendar: LunarCalendar,
): Day[] {
  return nextDays(seriesOf(event), from, count, lunarCalendar);
}
