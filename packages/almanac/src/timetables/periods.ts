import { compareText } from '../records/compareText';
import type { Period } from './timetable';

export function periodsByTime(periods: readonly Period[]): Period[] {
  return [...periods].sort((one, other) => compareText(one.start, other.start));
}

/** Another period that shares time with this one. One may start the minute that another ends. */
export function periodOverlapping(period: Period, periods: readonly Period[]): Period | undefined {
  return periods.find(
    (other) => other.index !== period.index && other.start < period.end && period.start < other.end,
  );
}
