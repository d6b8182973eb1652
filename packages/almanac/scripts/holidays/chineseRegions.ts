import { addDays, THURSDAY, weekdayOf, type Day } from '../../src/days/day';
import { startOfTerm, termNearest } from '../../src/solarTerms/termInstants';
import { dayAtOffset } from '../skyDays';
import {
  daysOff,
  isSaturday,
  isSunday,
  isWeekend,
  lunarDay,
  withSubstitutes,
  type DayOff,
} from './dayOff';
import { goodFriday } from './libraryHolidays';

/** The day of the solar term near April 5, in China's time zone. */
function qingming(year: number): Day {
  return dayAtOffset(startOfTerm(termNearest(Date.parse(`${year}-04-05`))), 8);
}

export function china(years: number[]): DayOff[] {
  const holidays = years.flatMap((year) => {
    const newYear = lunarDay('chinese', year, 1, 1);
    return [
      daysOff('New Year’s Day', `${year}-01-01`),
      year >= 2025 ? daysOff('Spring Festival', addDays(newYear, -1)) : [],
      daysOff('Spring Festival', newYear, 3),
      daysOff('Qingming Festival', qingming(year)),
      daysOff('Labour Day', `${year}-05-01`, year >= 2025 ? 2 : 1),
      daysOff('Dragon Boat Festival', lunarDay('chinese', year, 5, 5)),
      daysOff('National Day', `${year}-10-01`, 3),
      daysOff('Mid-Autumn Festival', lunarDay('chinese', year, 8, 15)),
    ].flat();
  });
  return withSubstitutes(holidays, { isLost: ({ date }) => isWeekend(date) });
}

/** Saturday is a workday, and a holiday that falls on a Sunday is listed only where it moves to. */
export function hongKong(years: number[]): DayOff[] {
  const holidays = years.flatMap((year) =>
    [
      daysOff('New Year’s Day', `${year}-01-01`),
      daysOff('Lunar New Year', lunarDay('chinese', year, 1, 1), 3),
      daysOff('Good Friday', goodFriday(year)),
      daysOff('Day after Good Friday', addDays(goodFriday(year), 1)),
      daysOff('Easter Monday', addDays(goodFriday(year), 3)),
      daysOff('Ching Ming Festival', qingming(year)),
      daysOff('Labour Day', `${year}-05-01`),
      daysOff('Buddha’s Birthday', lunarDay('chinese', year, 4, 8)),
      daysOff('Tuen Ng Festival', lunarDay('chinese', year, 5, 5)),
      daysOff('HKSAR Establishment Day', `${year}-07-01`),
      daysOff('Day after Mid-Autumn Festival', lunarDay('chinese', year, 8, 16)),
      daysOff('National Day', `${year}-10-01`),
      daysOff('Chung Yeung Festival', lunarDay('chinese', year, 9, 9)),
      daysOff('Christmas Day', `${year}-12-25`),
      daysOff('Boxing Day', `${year}-12-26`),
    ].flat(),
  );
  return withSubstitutes(holidays, {
    isLost: ({ date }) => isSunday(date),
    isRestDay: isSunday,
  }).filter(({ date }) => !isSunday(date));
}

/** It gives way to Tomb-Sweeping Day: to the day before, or from a Thursday to the Friday. */
function taiwanChildrensDay(year: number): Day {
  const day = `${year}-04-04`;
  if (day !== qingming(year)) return day;
  return addDays(day, weekdayOf(day) === THURSDAY ? 1 : -1);
}

export function taiwan(years: number[]): DayOff[] {
  const holidays = years.flatMap((year) => {
    const newYear = lunarDay('chinese', year, 1, 1);
    return [
      daysOff('Founding Day', `${year}-01-01`),
      year >= 2026 ? daysOff('Lunar New Year', addDays(newYear, -2)) : [],
      daysOff('Lunar New Year', addDays(newYear, -1), 4),
      daysOff('Peace Memorial Day', `${year}-02-28`),
      daysOff('Children’s Day', taiwanChildrensDay(year)),
      daysOff('Tomb-Sweeping Day', qingming(year)),
      year >= 2026 ? daysOff('Labour Day', `${year}-05-01`) : [],
      daysOff('Dragon Boat Festival', lunarDay('chinese', year, 5, 5)),
      daysOff('Mid-Autumn Festival', lunarDay('chinese', year, 8, 15)),
      year >= 2025 ? daysOff('Teachers’ Day', `${year}-09-28`) : [],
      daysOff('National Day', `${year}-10-10`),
      year >= 2025 ? daysOff('Retrocession Day', `${year}-10-25`) : [],
      year >= 2025 ? daysOff('Constitution Day', `${year}-12-25`) : [],
    ].flat();
  });
  return withSubstitutes(holidays, {
    isLost: ({ date }) => isWeekend(date),
    looksBack: ({ date, name }) => isSaturday(date) && name !== 'Lunar New Year',
  });
}
