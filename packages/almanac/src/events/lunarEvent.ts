import type { LunarCalendar } from '../lunar/lunarCalendar';
import { firmEnd, seriesIn } from '../repeats/lunarSeries';
import type { CalendarEvent } from './event';
import { occurrenceOn, seriesOf } from './occurrences';

/** A stored event on this calendar's days. It may have been saved under another. */
export function eventIn(stored: CalendarEvent, calendar: LunarCalendar): CalendarEvent {
  if (stored.dateMode === 'solar') return stored;
  const { firstDay, repeat = null } = seriesIn(seriesOf(stored), calendar);
  return { ...occurrenceOn(stored, firstDay), repeat };
}

/** The event to store, so that it ends with the same year under every calendar. */
export function withFirmEnd(event: CalendarEvent, calendar: LunarCalendar): CalendarEvent {
  const { repeat, lunar } = seriesOf(event);
  if (!lunar || !repeat?.until) return event;
  return { ...event, repeat: { ...repeat, until: firmEnd(repeat.until, lunar, calendar) } };
}
