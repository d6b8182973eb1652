import type { LunarCalendar, LunarDate } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarMonthsOf } from '@mistleaf/almanac/lunar/lunarDate';

import { en } from '../../../locales/en';

const words = en.tools.converter;

/** Says why a lunar date has no solar day. */
export function whyMissing({ year, month, day, leap }: LunarDate, calendar: LunarCalendar): string {
  const months = lunarMonthsOf(year, calendar);
  const named = months.find((each) => each.month === month && each.leap === leap);
  const leapMonth = months.find((each) => each.leap);

  if (named && day > named.length)
    return words.shortMonth(en.editors.lunar.month(month, leap), year);
  if (named || !leap || months.length < 12) return en.editors.errors.noLunarDate;
  return leapMonth ? words.otherLeapMonth(year, month, leapMonth.month) : words.noLeapMonth(year);
}
