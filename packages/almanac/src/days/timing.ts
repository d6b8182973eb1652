import { addDays, daysBetween, type Day } from './day';
import { dayPart, timePart, type WallClock } from './wallClock';

/** `start` and `end` are days, end included, when all-day. Otherwise they are wall-clock times. */
export interface Timing {
  allDay: boolean;
  start: Day | WallClock;
  end: Day | WallClock;
}

/** How many days it touches after its first. Ending at midnight does not touch the new day. */
export function extraDaysOf({ start, end }: Timing): number {
  const firstDay = dayPart(start);
  if (end.startsWith(firstDay)) return 0;
  const days = daysBetween(firstDay, dayPart(end));
  return timePart(end) === '00:00' ? days - 1 : days;
}

/** The same thing starting on another day, at the same time and for as long. */
export function movedTo<Timed extends Timing>(timed: Timed, startDay: Day): Timed {
  const days = daysBetween(dayPart(timed.start), startDay);
  const move = (moment: string): string => addDays(dayPart(moment), days) + moment.slice(10);
  return { ...timed, start: move(timed.start), end: move(timed.end) };
}
