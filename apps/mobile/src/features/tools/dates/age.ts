import { daysBetween, type Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { nextDays } from '@mistleaf/almanac/repeats/nearestDays';
import { NO_REPEAT } from '@mistleaf/almanac/repeats/repeatRule';

import { calendarSpan, type CalendarSpan } from './dateMaths';

/** The lunar parts are missing outside the years that have lunar dates. */
interface Age {
  span: CalendarSpan;
  days: number;
  nextBirthday?: Day;
  nextLunarBirthday?: Day;
  lunarBirthYear?: number;
  /** 1 at birth, and 1 more at each Lunar New Year. */
  countingAge?: number;
}

/** `day` is not before `born`. Birthdays fall where the calendar's own repeats would put them. */
export function ageOn(day: Day, born: Day, calendar: LunarCalendar): Age {
  const lunarBirthYear = lunarDateOf(born, calendar)?.year;
  const lunarYear = lunarDateOf(day, calendar)?.year;

  function next(type: 'yearly' | 'lunarYearly'): Day | undefined {
    const repeat = { ...NO_REPEAT, type, exceptions: [born] };
    return nextDays({ firstDay: born, repeat }, day, 1, calendar).at(0);
  }

  return {
    span: calendarSpan(born, day),
    days: daysBetween(born, day),
    nextBirthday: next('yearly'),
    nextLunarBirthday: next('lunarYearly'),
    lunarBirthYear,
    countingAge: lunarYear && lunarBirthYear && lunarYear - lunarBirthYear + 1,
  };
}
