import { addDays, type Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf, solarDayOf } from '@mistleaf/almanac/lunar/lunarDate';

export interface ShownMonth {
  year: number;
  month: number;
  leap: boolean;
  /** The solar day of each of its days, in order. */
  days: Day[];
}

const LONGEST_MONTH = 30;

/** The lunar month that holds a day, or null outside the years that have lunar dates. */
export function lunarMonthAround(day: Day, calendar: LunarCalendar): ShownMonth | null {
  const date = lunarDateOf(day, calendar);
  if (!date) return null;
  const days = Array.from({ length: LONGEST_MONTH }, (_, index) =>
    solarDayOf({ ...date, day: index + 1 }, calendar),
  ).filter((each) => each !== null);
  return { year: date.year, month: date.month, leap: date.leap, days };
}

export function monthsBeside(
  { days }: ShownMonth,
  calendar: LunarCalendar,
): Record<'previous' | 'next', ShownMonth | null> {
  return {
    previous: lunarMonthAround(addDays(days[0], -1), calendar),
    next: lunarMonthAround(addDays(days[0], days.length), calendar),
  };
}
