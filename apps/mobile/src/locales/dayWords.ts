import type { Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';

import { mediumDate } from './dateWords';
import { editors } from './en/editors';
import { lunarLabel } from './lunarWords';

/** As in "Lunar 8/15, 2027". With no lunar calendar or no lunar date, "Wed, Sep 15, 2027". */
export function dateIn(calendar: LunarCalendar | null, day: Day): string {
  const date = calendar && lunarDateOf(day, calendar);
  return date ? editors.lunar.inYear(lunarLabel(date), date.year) : mediumDate(day);
}
