import {
  dayFromNumber,
  dayNumber,
  daysInMonth,
  earlierOf,
  laterOf,
  makeDay,
  partsOf,
  weekdayOfNumber,
  type Day,
} from '../days/day';
import { isWithin, type DayRange } from '../days/ranges';
import type { LunarAnniversary, LunarCalendar } from '../lunar/lunarCalendar';
import { anniversaryDayIn, lunarDateOf } from '../lunar/lunarDate';
import { isRepeating, type RepeatingRule, type RepeatRule } from './repeatRule';

export interface Series {
  /** The rule counts from here. It is an occurrence itself only if it fits the rule. */
  firstDay: Day;
  repeat?: RepeatRule | null;
  /** For `lunarYearly`. Without it, the first day's own lunar date repeats. */
  lunar?: LunarAnniversary | null;
}

/** The days in the range on which the series starts, in order. */
export function repeatDays(series: Series, range: DayRange, lunarCalendar: LunarCalendar): Day[] {
  const { firstDay, repeat } = series;
  if (!isRepeating(repeat)) return isWithin(firstDay, range) ? [firstDay] : [];

  const from = laterOf(range.from, firstDay);
  const to = earlierOf(range.to, repeat.until ?? range.to);
  if (from > to) return [];

  const days = daysByRule(series, repeat, { from, to }, lunarCalendar);
  if (repeat.exceptions.length === 0) return days;
  const exceptions = new Set(repeat.exceptions);
  return days.filter((day) => !exceptions.has(day));
}

function daysByRule(
  series: Series,
  repeat: RepeatingRule,
  range: DayRange,
  lunarCalendar: LunarCalendar,
): Day[] {
  switch (repeat.type) {
    case 'weekdays':
    case 'weekly':
      return weeklyDays(series.firstDay, repeat, range);
    case 'monthly':
    case 'lastDayOfMonth':
    case 'yearly':
      return monthlyDays(series.firstDay, repeat, range);
    case 'lunarYearly':
      return lunarYearlyDays(series, repeat, range, lunarCalendar);
  }
}

/** Jumps to the first of `origin`, `origin + step`, … that is at least `least`. */
function firstStepFrom(origin: number, step: number, least: number): number {
  return origin + Math.max(0, Math.ceil((least - origin) / step)) * step;
}

function weeklyDays(firstDay: Day, repeat: RepeatRule, range: DayRange): Day[] {
  const first = dayNumber(firstDay);
  const firstWeekday = weekdayOfNumber(first);
  const weekdays = repeat.weekdays.length > 0 ? repeat.weekdays : [firstWeekday];
  // Weeks count from Monday whatever the week-start setting, so that a rule's dates never change.
  const firstMonday = first - ((firstWeekday + 6) % 7);
  const step = 7 * repeat.interval;
  const from = dayNumber(range.from);
  const to = dayNumber(range.to);

  const days: Day[] = [];
  for (let monday = firstStepFrom(firstMonday, step, from - 6); monday <= to; monday += step) {
    const last = Math.min(monday + 6, to);
    for (let number = Math.max(monday, from); number <= last; number++) {
      if (weekdays.includes(weekdayOfNumber(number))) days.push(dayFromNumber(number));
    }
  }
  return days;
}

function monthNumber(day: Day): number {
  const { year, month } = partsOf(day);
  return year * 12 + month - 1;
}

/** A monthly repeat skips a month that is too short, while a yearly February 29 takes the 28th. */
function dateInMonth(repeat: RepeatRule, wanted: number, monthLength: number): number | null {
  if (repeat.type === 'lastDayOfMonth') return monthLength;
  if (wanted <= monthLength) return wanted;
  return repeat.type === 'yearly' ? monthLength : null;
}

function monthlyDays(firstDay: Day, repeat: RepeatRule, range: DayRange): Day[] {
  const wanted = partsOf(firstDay).dayOfMonth;
  const step = repeat.type === 'yearly' ? 12 * repeat.interval : repeat.interval;
  const first = firstStepFrom(monthNumber(firstDay), step, monthNumber(range.from));
  const last = monthNumber(range.to);

  const days: Day[] = [];
  for (let number = first; number <= last; number += step) {
    const year = Math.floor(number / 12);
    const month = (number % 12) + 1;
    const date = dateInMonth(repeat, wanted, daysInMonth(year, month));
    if (date !== null) days.push(makeDay(year, month, date));
  }
  return days.filter((day) => isWithin(day, range));
}

function lunarYearlyDays(
  { firstDay, lunar }: Series,
  { interval }: RepeatRule,
  range: DayRange,
  calendar: LunarCalendar,
): Day[] {
  const firstDate = lunarDateOf(firstDay, calendar);
  const anniversary = lunar ?? firstDate;
  if (!anniversary) return [];
  const firstYear = firstDate?.year ?? partsOf(firstDay).year;
  // The late months of a lunar year fall in the next solar year.
  const first = firstStepFrom(firstYear, interval, partsOf(range.from).year - 1);
  const last = partsOf(range.to).year;

  const days: Day[] = [];
  for (let year = first; year <= last; year += interval) {
    const day = anniversaryDayIn(year, anniversary, calendar);
    if (day && isWithin(day, range)) days.push(day);
  }
  return days;
}
