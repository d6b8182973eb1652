import { addDays, SATURDAY, SUNDAY, weekdayOf, type Day } from '../../src/days/day';
import type { LunarCalendar } from '../../src/lunar/lunarCalendar';
import { solarDayOf } from '../../src/lunar/lunarDate';

export interface DayOff {
  date: Day;
  name: string;
}

interface SubstituteRule {
  /** Whether a holiday falls on a day of rest that the law gives back. */
  isLost: (holiday: DayOff) => boolean;
  /** Whether its substitute comes before it rather than after. */
  looksBack?: (holiday: DayOff) => boolean;
  /** Days that cannot be a substitute. */
  isRestDay?: (day: Day) => boolean;
}

export const isSaturday = (day: Day): boolean => weekdayOf(day) === SATURDAY;
export const isSunday = (day: Day): boolean => weekdayOf(day) === SUNDAY;
export const isWeekend = (day: Day): boolean => isSaturday(day) || isSunday(day);

export function daysOff(name: string, firstDay: Day, length = 1): DayOff[] {
  return Array.from({ length }, (_, offset) => ({ date: addDays(firstDay, offset), name }));
}

export function lunarDay(calendar: LunarCalendar, year: number, month: number, day: number): Day {
  const solarDay = solarDayOf({ year, month, day, leap: false }, calendar);
  if (!solarDay) throw new Error(`The ${calendar} year ${year} has no ${month}/${day}.`);
  return solarDay;
}

/** Adds the nearest free workday for each holiday lost to a day of rest or to another holiday. */
export function withSubstitutes(
  holidays: DayOff[],
  { isLost, looksBack, isRestDay = isWeekend }: SubstituteRule,
): DayOff[] {
  const inOrder = holidays.toSorted((one, other) => one.date.localeCompare(other.date));
  const taken = new Set(inOrder.map(({ date }) => date));
  const substitutes = inOrder
    .filter((holiday, index) => isLost(holiday) || holiday.date === inOrder[index - 1]?.date)
    .map((holiday) => {
      let { date } = holiday;
      while (taken.has(date) || isRestDay(date))
        date = addDays(date, looksBack?.(holiday) ? -1 : 1);
      taken.add(date);
      return { date, name: `${holiday.name} (substitute day)` };
    });
  return [...inOrder, ...substitutes];
}
