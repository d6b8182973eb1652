import type { PlannedAlert } from '@mistleaf/almanac/alerts/planAlerts';
import { MINUTES_PER_DAY } from '@mistleaf/almanac/days/durations';
import { extraDaysOf } from '@mistleaf/almanac/days/timing';
import { timeAtMinute, timePart } from '@mistleaf/almanac/days/wallClock';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';

import { agenda } from '../en/agenda';
import { alerts } from '../en/alerts';
import { spans } from '../en/spans';
import type { Formats } from '../formats';
import { weekdayAndDate } from './dateWords';
import { dotted } from './dotted';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** In the largest unit that fits exactly. */
function spanOf(minutes: number): string {
  if (minutes % MINUTES_PER_WEEK === 0) return spans.weeks(minutes / MINUTES_PER_WEEK);
  if (minutes % MINUTES_PER_DAY === 0) return spans.days(minutes / MINUTES_PER_DAY);
  if (minutes % 60 === 0) return spans.hours(minutes / 60);
  return spans.minutes(minutes);
}

/** As in "10 minutes before". */
export function timedLeadLabel(minutesBefore: number): string {
  return minutesBefore === 0 ? alerts.atStart : alerts.before(spanOf(minutesBefore));
}

/** As in "9:00 on the day" or "18:00 the day before". */
export function allDayLeadLabel(minutesBefore: number, formats: Formats): string {
  const days = Math.ceil(minutesBefore / MINUTES_PER_DAY);
  const minutes = days * MINUTES_PER_DAY - minutesBefore;
  const time = formats.time(timeAtMinute(minutes));
  if (days <= 0) return alerts.onTheDay(time);
  if (days === 1) return alerts.theDayBefore(time);
  return alerts.daysBefore(time, spanOf(days * MINUTES_PER_DAY));
}

function hoursOf(event: CalendarEvent, formats: Formats): string {
  if (event.allDay) return agenda.allDay;
  if (extraDaysOf(event) > 0) return agenda.from(formats.time(timePart(event.start)));
  return formats.timeSpan(timePart(event.start), timePart(event.end));
}

/** As in "Fri, Jan 8 · 15:00 – 16:00". Never "today", since an alert may be read a day late. */
export function alertBody({ event, day }: PlannedAlert, formats: Formats): string {
  return dotted(weekdayAndDate(day), hoursOf(event, formats));
}
