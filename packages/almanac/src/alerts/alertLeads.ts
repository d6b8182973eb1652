import type { CalendarEvent } from '../events/event';

/** The `minutesBefore` of each alert that is on. Two alerts for the same moment count once. */
export function alertLeadsOf({ alert1, alert2 }: CalendarEvent): number[] {
  const leads = alert1.on ? [alert1.minutesBefore] : [];
  if (alert2.on && !leads.includes(alert2.minutesBefore)) leads.push(alert2.minutesBefore);
  return leads;
}
