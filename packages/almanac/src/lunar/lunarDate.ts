import { addDays, dayFromNumber, dayNumber, daysBetween, type Day } from '../days/day';
import { isWithin, yearOf, type DayRange } from '../days/ranges';
import { FIRST_TABLE_YEAR, LUNAR_TABLES } from './generated/lunarTables';
import {
  COVERED_YEARS,
  type LunarAnniversary,
  type LunarCalendar,
  type LunarDate,
} from './lunarCalendar';

interface LunarMonth {
  month: number;
  leap: boolean;
  firstDay: Day;
  /** 29 or 30 days. */
  length: number;
}

const COVERED_DAYS: DayRange = {
  from: yearOf(COVERED_YEARS.first).from,
  to: yearOf(COVERED_YEARS.last).to,
};

const monthsByYear: Record<LunarCalendar, Map<number, LunarMonth[]>> = {
  chinese: new Map(),
  korean: new Map(),
  vietnamese: new Map(),
};

function readRow(row: string): LunarMonth[] {
  const [newYear, sizes, leapMonth] = row.split(' ');
  const leapIndex = leapMonth === '0' ? Infinity : Number(leapMonth);
  let start = dayNumber(newYear);

  return Array.from(sizes, (size, index) => {
    const firstDay = dayFromNumber(start);
    const length = size === 'L' ? 30 : 29;
    const month = index < leapIndex ? index + 1 : index;
    start += length;
    return { month, leap: index === leapIndex, firstDay, length };
  });
}

/** In order. Only months that start in solar 1900–2100, so the year 1899 has just its last. */
export function lunarMonthsOf(lunarYear: number, calendar: LunarCalendar): LunarMonth[] {
  const known = monthsByYear[calendar].get(lunarYear);
  if (known) return known;

  const row = LUNAR_TABLES[calendar][lunarYear - FIRST_TABLE_YEAR];
  if (!row) return [];
  const months = readRow(row).filter(({ firstDay }) => isWithin(firstDay, COVERED_DAYS));
  monthsByYear[calendar].set(lunarYear, months);
  return months;
}

/** Null outside solar 1900–2100. */
export function lunarDateOf(day: Day, calendar: LunarCalendar): LunarDate | null {
  if (!isWithin(day, COVERED_DAYS)) return null;

  const solarYear = Number(day.slice(0, 4));
  const year = day < lunarMonthsOf(solarYear, calendar)[0].firstDay ? solarYear - 1 : solarYear;
  const months = lunarMonthsOf(year, calendar);
  let index = months.length - 1;
  while (months[index].firstDay > day) index -= 1;

  const { month, leap, firstDay } = months[index];
  return { year, month, day: daysBetween(firstDay, day) + 1, leap };
}

function findMonth(months: LunarMonth[], month: number, leap: boolean): LunarMonth | undefined {
  return months.find((candidate) => candidate.month === month && candidate.leap === leap);
}

/** Null when there is no such date, or it lies outside solar 1900–2100. */
export function solarDayOf(date: LunarDate, calendar: LunarCalendar): Day | null {
  const month = findMonth(lunarMonthsOf(date.year, calendar), date.month, date.leap);
  if (!month || !Number.isInteger(date.day) || date.day < 1 || date.day > month.length) return null;

  const day = addDays(month.firstDay, date.day - 1);
  return isWithin(day, COVERED_DAYS) ? day : null;
}

/**
 * A leap-month anniversary falls in the ordinary month in a year without that leap month.
 * Once the month is chosen, day 30 becomes day 29 if the month is short.
 */
export function anniversaryDayIn(
  lunarYear: number,
  anniversary: LunarAnniversary,
  calendar: LunarCalendar,
): Day | null {
  const months = lunarMonthsOf(lunarYear, calendar);
  const chosen =
    findMonth(months, anniversary.month, anniversary.leap) ??
    findMonth(months, anniversary.month, false);
  if (!chosen) return null;

  const day = Math.min(anniversary.day, chosen.length);
  return solarDayOf({ year: lunarYear, month: chosen.month, leap: chosen.leap, day }, calendar);
}
