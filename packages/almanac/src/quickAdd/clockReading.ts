import { MINUTES_PER_DAY } from '../days/durations';
import type { Groups } from './phrases';

/** Minutes after the midnight that begins the day. */
export interface Times {
  start: number;
  end?: number;
}

interface Clock {
  minutes: number;
  /** True when it could as well be twelve hours later: "3" and "3:30", but not "03:30". */
  isOpen: boolean;
}

const HALF_DAY = MINUTES_PER_DAY / 2;
const HOUR_MINUTE_HALF = /^(\d\d??)[:.]?(\d\d)?(?!\d) ?([ap])?/;

export function namesHalfOfDay(text = ''): boolean {
  return /\d ?[ap]\.? ?m|noon|mid/.test(text);
}

function readClock(text = ''): Clock | null {
  if (text.endsWith('midnight')) return { minutes: MINUTES_PER_DAY, isOpen: false };
  if (/noon|midday/.test(text)) return { minutes: HALF_DAY, isOpen: false };

  const [, hourText, minuteText = '0', half] = HOUR_MINUTE_HALF.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59) return null;
  if (half) {
    const minutes = (hour % 12) * 60 + minute + (half === 'p' ? HALF_DAY : 0);
    return hour <= 12 ? { minutes, isOpen: false } : null;
  }
  const minutes = hour * 60 + minute;
  const isOpen = hour <= 12 && !text.startsWith('0');
  return minutes <= MINUTES_PER_DAY ? { minutes, isOpen } : null;
}

/** How far the hands move from one time to the next, on a twelve-hour face. */
function minutesRoundTheFace(start: Clock, end: Clock): number {
  return (end.minutes - start.minutes + MINUTES_PER_DAY) % HALF_DAY || HALF_DAY;
}

function noEarlierThan(earliestHour: number, { minutes, isOpen }: Clock): number {
  return isOpen && minutes < earliestHour * 60 ? minutes + HALF_DAY : minutes;
}

/** A time with no am or pm that comes before `earliestHour` is taken to be after noon. */
export function readTime(groups: Groups, earliestHour: number): Times | null {
  const clock = readClock(groups.start);
  return clock && { start: noEarlierThan(earliestHour, clock) };
}

/** An end with no am or pm is read to make the range shortest: 11-1pm starts at 11am. */
export function readRange(groups: Groups, earliestHour: number): Times | null {
  const start = readClock(groups.start);
  const end = readClock(groups.end);
  if (!start || !end) return null;
  const startsWithPlainNumber = !start.isOpen && /^\d+$/.test(groups.start ?? '');
  if (startsWithPlainNumber && namesHalfOfDay(groups.end)) return null;

  const length = minutesRoundTheFace(start, end);
  if (start.isOpen && namesHalfOfDay(groups.end)) {
    return { start: (end.minutes - length + MINUTES_PER_DAY) % MINUTES_PER_DAY, end: end.minutes };
  }
  // With an end such as 14:00, the start is on the 24-hour clock too.
  const minutes = end.isOpen ? noEarlierThan(earliestHour, start) : start.minutes;
  const isTwelveHour = end.isOpen && (start.isOpen || namesHalfOfDay(groups.start));
  return { start: minutes, end: isTwelveHour ? minutes + length : end.minutes };
}
