import { localDayOf, type Day } from '../days/day';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../days/durations';
import type { DayRange } from '../days/ranges';
import { addMinutes, instantOf, timePart, wallClockAt } from '../days/wallClock';
import type { CalendarEvent } from '../events/event';
import { seriesOf } from '../events/occurrences';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { compareText } from '../records/compareText';
import { repeatDays } from '../repeats/repeatDays';
import { alertId } from './alertId';
import { alertLeadsOf } from './alertLeads';

export interface PlannedAlert {
  id: string;
  fireAt: Date;
  event: CalendarEvent;
  /** The day on which the occurrence starts, which a tap on the alert opens. */
  day: Day;
}

interface AlertOptions {
  now: Date;
  lunarCalendar: LunarCalendar;
  /** How many notifications the platform keeps pending. */
  limit: number;
}

const WINDOW_DAYS = 60;
/** A busy calendar reaches the limit within days, so these nearer windows are tried first. */
const NEARER_WINDOWS_DAYS = [1, 8];
const LARGEST_CLOCK_CHANGE_MINUTES = 120;

/** The alerts that fire in the next 60 days, soonest first, up to the limit. */
export function planAlerts(
  events: readonly CalendarEvent[],
  options: AlertOptions,
): PlannedAlert[] {
  const eventsByLead = groupByLead(events);
  for (const days of NEARER_WINDOWS_DAYS) {
    const alerts = alertsWithin(days, eventsByLead, options);
    if (alerts.length === options.limit) return alerts;
  }
  return alertsWithin(WINDOW_DAYS, eventsByLead, options);
}

function groupByLead(events: readonly CalendarEvent[]): Map<number, CalendarEvent[]> {
  const groups = new Map<number, CalendarEvent[]>();
  for (const event of events) {
    for (const minutesBefore of alertLeadsOf(event)) {
      const group = groups.get(minutesBefore) ?? [];
      group.push(event);
      groups.set(minutesBefore, group);
    }
  }
  return groups;
}

function alertsWithin(
  days: number,
  eventsByLead: Map<number, CalendarEvent[]>,
  { now, lunarCalendar, limit }: AlertOptions,
): PlannedAlert[] {
  const end = minutesAfter(now, days * MINUTES_PER_DAY);
  const alerts: PlannedAlert[] = [];
  for (const [minutesBefore, events] of eventsByLead) {
    const range = startDaysFiringBetween(now, end, minutesBefore);
    for (const event of events) {
      for (const day of repeatDays(seriesOf(event), range, lunarCalendar)) {
        const id = alertId(event.id, day, minutesBefore);
        alerts.push({ id, fireAt: fireTime(event, day, minutesBefore), event, day });
      }
    }
  }
  return alerts
    .filter(({ fireAt }) => now.getTime() < fireAt.getTime() && fireAt.getTime() <= end.getTime())
    .sort(soonestFirst)
    .slice(0, limit);
}

function soonestFirst(one: PlannedAlert, other: PlannedAlert): number {
  return one.fireAt.getTime() - other.fireAt.getTime() || compareText(one.id, other.id);
}

function minutesAfter(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MS_PER_MINUTE);
}

function startDaysFiringBetween(first: Date, last: Date, minutesBefore: number): DayRange {
  return {
    from: localDayOf(minutesAfter(first, minutesBefore - LARGEST_CLOCK_CHANGE_MINUTES)),
    to: localDayOf(minutesAfter(last, minutesBefore + LARGEST_CLOCK_CHANGE_MINUTES)),
  };
}

/** Over a clock change, "9:00 on the day" and "a day before" follow the clock; "an hour" is an hour. */
function fireTime(event: CalendarEvent, day: Day, minutesBefore: number): Date {
  const start = wallClockAt(day, event.allDay ? '00:00' : timePart(event.start));
  if (event.allDay || minutesBefore % MINUTES_PER_DAY === 0) {
    return instantOf(addMinutes(start, -minutesBefore));
  }
  return minutesAfter(instantOf(start), -minutesBefore);
}
