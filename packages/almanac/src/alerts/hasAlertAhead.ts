import type { Day } from '../days/day';
import type { CalendarEvent } from '../events/event';
import { nextDatesOf } from '../events/occurrences';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { alertLeadsOf } from './alertLeads';

/** Whether the event has an alert on and a date still to come, however far away. */
export function hasAlertAhead(event: CalendarEvent, today: Day, calendar: LunarCalendar): boolean {
  return alertLeadsOf(event).length > 0 && nextDatesOf(event, today, 1, calendar).length > 0;
}
