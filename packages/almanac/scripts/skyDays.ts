import type { AstroTime } from 'astronomy-engine';

import { dayFromNumber, type Day } from '../src/days/day';
import { MS_PER_HOUR } from '../src/days/durations';

/** The date of an instant on a clock that is so many hours ahead of UTC. */
export function dayAtOffset(instant: Date, hoursFromUtc: number): Day {
  return dayFromNumber(Math.floor((instant.getTime() / MS_PER_HOUR + hoursFromUtc) / 24));
}

export function found(time: AstroTime | null): Date {
  if (!time) throw new Error('An astronomical search found nothing.');
  return time.date;
}
