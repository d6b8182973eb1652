import {
  dayFromNumber,
  dayNumber,
  daysInMonth,
  makeDay,
  partsOf,
  weekdayOfNumber,
  type Day,
} from '../days/day';
import { isWithin, type DayRange } from '../days/ranges';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { anniversaryDayIn, lunarDateOf } from '../lunar/lunarDate';
import { isRepeating, type RepeatRule } from './repeatRule';
import type { Series } from './series';

/** The days that fit the series' rule, as if it had no beginning, no end and no exceptions. */
export function patternDays(series: Series, range: DayRange, lunarCalendar: LunarCalendar): Day[] {
  const { repeat } = series;
  if (!isRepeating(repeat)) return [];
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

/** Jumps to the first number from `least` up that is a whole number of steps from `origin`. */
function firstStepFrom(origin: number, step: number, least: number): number {
  return origin + Math.ceil((least - origin) / step) * step;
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
