import { dayFromNumber, dayNumber, localDayOf, partsOf, twoDigits, type Day } from './day';
import { MINUTES_PER_DAY } from './durations';

/** A time of day on the 24-hour clock, as `HH:mm`. */
export type Time = string;

/** What the clock on the wall shows, wherever the phone is, as `YYYY-MM-DDTHH:mm`. */
export type WallClock = string;

export function makeTime(hour: number, minute: number): Time {
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

export function timeParts(time: Time): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function minutesIntoDay(time: Time): number {
  const { hour, minute } = timeParts(time);
  return hour * 60 + minute;
}

/** The reverse of `minutesIntoDay`. */
export function timeAtMinute(minutes: number): Time {
  return makeTime(Math.floor(minutes / 60), minutes % 60);
}

export function wallClockAt(day: Day, time: Time): WallClock {
  return `${day}T${time}`;
}

export function dayPart(moment: Day | WallClock): Day {
  return moment.slice(0, 10);
}

export function timePart(moment: WallClock): Time {
  return moment.slice(11, 16);
}

function minuteNumber(moment: WallClock): number {
  return dayNumber(dayPart(moment)) * MINUTES_PER_DAY + minutesIntoDay(timePart(moment));
}

/** Moves the clock's hands. Clock changes play no part. */
export function addMinutes(moment: WallClock, count: number): WallClock {
  const total = minuteNumber(moment) + count;
  const days = Math.floor(total / MINUTES_PER_DAY);
  const minutes = total - days * MINUTES_PER_DAY;
  return wallClockAt(dayFromNumber(days), timeAtMinute(minutes));
}

export function minutesBetween(from: WallClock, to: WallClock): number {
  return minuteNumber(to) - minuteNumber(from);
}

/** The instant at which the device's clock shows this moment. */
export function instantOf(moment: WallClock): Date {
  const { year, month, dayOfMonth } = partsOf(moment);
  const { hour, minute } = timeParts(timePart(moment));
  return new Date(year, month - 1, dayOfMonth, hour, minute);
}

export function localTimeOf(instant: Date): Time {
  return makeTime(instant.getHours(), instant.getMinutes());
}

export function wallClockOf(instant: Date): WallClock {
  return wallClockAt(localDayOf(instant), localTimeOf(instant));
}
