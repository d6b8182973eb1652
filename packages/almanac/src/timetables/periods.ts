import { MINUTES_PER_DAY } from '../days/durations';
import { minutesIntoDay, timeAtMinute, type Time } from '../days/wallClock';
import { compareText } from '../records/compareText';
import type { Period } from './timetable';

const FIRST_PERIOD = { start: '09:00', end: '09:50' };
const BREAK_MINUTES = 10;

export function periodsByTime(periods: readonly Period[]): Period[] {
  return [...periods].sort((one, other) => compareText(one.start, other.start));
}

/** Another period that shares time with this one. One may start the minute that another ends. */
export function periodOverlapping(period: Period, periods: readonly Period[]): Period | undefined {
  return periods.find(
    (other) => other.index !== period.index && other.start < period.end && period.start < other.end,
  );
}

/** What people call the period: its place in the day, from 1. Its `index` is only an id. */
export function periodNumber(periodIndex: number, periods: readonly Period[]): number {
  return periodsByTime(periods).findIndex(({ index }) => index === periodIndex) + 1;
}

/** Stops at 23:59, since no period runs past midnight. */
function minutesAfter(time: Time, count: number): Time {
  const minutes = Math.min(minutesIntoDay(time) + count, MINUTES_PER_DAY - 1);
  return timeAtMinute(minutes);
}

/** Moves a period, and keeps its length if it has one. */
export function startingAt(period: Period, start: Time): Period {
  const length = minutesIntoDay(period.end) - minutesIntoDay(period.start);
  return { ...period, start, end: length > 0 ? minutesAfter(start, length) : period.end };
}

/**
 * A period as long as the day's last, a short break after it. It takes no index from `former`,
 * so it cannot inherit the classes of a period that has just been removed.
 */
export function nextPeriod(periods: readonly Period[], former: readonly Period[] = []): Period {
  const index = Math.max(-1, ...[...periods, ...former].map((period) => period.index)) + 1;
  const last = periodsByTime(periods).at(-1);
  if (!last) return { ...FIRST_PERIOD, index };
  return startingAt({ ...last, index }, minutesAfter(last.end, BREAK_MINUTES));
}
