import type { Day } from '@mistleaf/almanac/days/day';
import { daysIn, isWithin, monthOf, type DayRange } from '@mistleaf/almanac/days/ranges';
import type { Holiday } from '@mistleaf/almanac/holidays/holiday';

import { en } from '../../../locales/en';
import { dateSpan, monthAndYear } from '../../../locales/words/dateWords';

/** What the year view marks. A kind of mark that is switched off is empty. */
export interface YearMarks {
  today: Day;
  holidays: Holiday[];
  eventDays: Set<Day>;
  longWeekends: DayRange[];
}

/** What a screen reader says of a month and its marks. */
export function monthLabel(
  firstDay: Day,
  { holidays, eventDays, longWeekends }: YearMarks,
): string {
  const month = monthOf(firstDay);
  const daysOff = holidays.filter(({ date, isDayOff }) => isDayOff && isWithin(date, month));
  const runs = longWeekends.filter(({ from, to }) => isWithin(from, month) || isWithin(to, month));
  const busyCount = daysIn(month).filter((day) => eventDays.has(day)).length;
  return [
    monthAndYear(firstDay),
    ...new Set(daysOff.map(({ name }) => name)),
    ...runs.map((run) => en.calendar.longWeekend(dateSpan(run))),
    ...(busyCount > 0 ? [en.calendar.daysWithEvents(busyCount)] : []),
  ].join(', ');
}
