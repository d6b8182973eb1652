import {
  addDays,
  dayFromNumber,
  dayNumber,
  daysBetween,
  daysInMonth,
  makeDay,
  partsOf,
  weekdayOf,
  type Day,
} from './day';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export function daysIn({ from, to }: DayRange): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) =>
    dayFromNumber(first + offset),
  );
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}

export function weekOf(day: Day, weekStart: number): DayRange {
  const from = addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(day: Day): DayRange {
  const { year, month } = partsOf(day);
  return { from: makeDay(year, month, 1), to: makeDay(year, month, daysInMonth(year, month)) };
}

export function yearOf(year: number): DayRange {
  return { from: makeDay(year, 1, 1), to: makeDay(year, 12, 31) };
}

/** The first day of the month that lies `count` months from the month of `day`. */
export function stepMonth(day: Day, count: number): Day {
  const { year, month } = partsOf(day);
  const months = year * 12 + month - 1 + count;
  return makeDay(Math.floor(months / 12), (months % 12) + 1, 1);
}

/** The whole weeks that cover the month of `day`. */
export function monthGridRange(day: Day, weekStart: number): DayRange {
  const month = monthOf(day);
  return { from: weekOf(month.from, weekStart).from, to: weekOf(month.to, weekStart).to };
}

/** The month of `day` as rows of seven days. */
export function monthGrid(day: Day, weekStart: number): Day[][] {
  const days = daysIn(monthGridRange(day, weekStart));
  return Array.from({ length: days.length / 7 }, (_, row) => days.slice(row * 7, row * 7 + 7));
}

/** The seven weekday numbers in the order that a week shows them. */
export function weekdaysFrom(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (weekStart + offset) % 7);
}
