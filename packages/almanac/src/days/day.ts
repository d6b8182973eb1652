/** A calendar date with no time and no zone, as `YYYY-MM-DD`. Days sort as strings. */
export type Day = string;

interface DayParts {
  year: number;
  /** January is 1. */
  month: number;
  dayOfMonth: number;
}

export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const SATURDAY = 6;

/** A day's year has four digits. */
export const FIRST_DAY: Day = '1000-01-01';
export const LAST_DAY: Day = '9999-12-31';

const MS_PER_DAY = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = THURSDAY;

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** The parts must name a real date in the years 1000–9999. */
export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
}

export function partsOf(day: Day): DayParts {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

/** Days since 1970-01-01. Counted in UTC, where no clock change makes a day longer or shorter. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

/** Repeats ask for the same few days thousands of times, and spelling one out is most of their cost. */
const daysByNumber = new Map<number, Day>();

export function dayFromNumber(number: number): Day {
  const known = daysByNumber.get(number);
  if (known) return known;
  const date = new Date(number * MS_PER_DAY);
  const day = makeDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
  daysByNumber.set(number, day);
  return day;
}

/** The date that the device's own calendar shows at an instant. */
export function localDayOf(instant: Date): Day {
  return makeDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Sunday is 0. */
export function weekdayOfNumber(number: number): number {
  return (((number + WEEKDAY_OF_DAY_ZERO) % 7) + 7) % 7;
}

/** Sunday is 0. */
export function weekdayOf(day: Day): number {
  return weekdayOfNumber(dayNumber(day));
}

/** January 1 is day 1. */
export function dayOfYear(day: Day): number {
  return daysBetween(makeDay(partsOf(day).year, 1, 1), day) + 1;
}

export function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isDay(text: string): boolean {
  return /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && dayFromNumber(dayNumber(text)) === text;
}

export function earlierOf(one: Day, other: Day): Day {
  return one < other ? one : other;
}

export function laterOf(one: Day, other: Day): Day {
  return one > other ? one : other;
}
