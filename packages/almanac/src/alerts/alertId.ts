import type { Day } from '../days/day';

/** The same in every plan, for one alert of the occurrence that starts on `day`. */
export function alertId(eventId: string, day: Day, minutesBefore: number): string {
  return `${eventId}:${day}:${minutesBefore}`;
}

export function dayOfAlert(id: string): Day {
  const [, day] = id.split(':');
  return day;
}
