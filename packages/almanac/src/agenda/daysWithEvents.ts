import { daysBetween, type Day } from '../days/day';
import type { DayRange } from '../days/ranges';
import type { CalendarEvent } from '../events/event';
import { seriesOf, withoutPastEvents } from '../events/occurrences';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { daySlices } from './daySlices';

/** The days on which `agendaFor` would list an event, without building or sorting the items. */
export function daysWithEvents(
  events: readonly CalendarEvent[],
  range: DayRange,
  lunarCalendar: LunarCalendar,
): Set<Day> {
  const dayCount = daysBetween(range.from, range.to) + 1;
  const days = new Set<Day>();
  for (const event of withoutPastEvents(events, range.from)) {
    for (const { day } of daySlices(event, seriesOf(event), range, lunarCalendar)) days.add(day);
    if (days.size === dayCount) break;
  }
  return days;
}
