import { earlierOf, laterOf, type Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { nextOrLastDay } from '@mistleaf/almanac/repeats/nearestDays';
import type { Series } from '@mistleaf/almanac/repeats/series';

import type { Navigation, Routes } from './routes';

interface Save {
  series: Series;
  /** The day that the editor was opened on. */
  openedOn: Day;
  /** The day that it showed when Save was tapped. */
  setTo: Day;
  today: Day;
  lunarCalendar: LunarCalendar;
}

/** These list a plan whatever its day. */
const UNDATED_LISTS: (keyof Routes)[] = ['Search', 'Anniversaries'];

/** Opens the day of a plan that was saved on to another, which would otherwise seem lost. */
export function showSaved(navigation: Navigation, save: Save): void {
  const { series, openedOn, setTo, today, lunarCalendar } = save;
  if (navigation.getState().routes.some(({ name }) => UNDATED_LISTS.includes(name))) return;
  if (nextOrLastDay(series, openedOn, lunarCalendar) === openedOn) return;

  // A birthday set to a year long ago is shown where it next falls.
  const from = laterOf(setTo, earlierOf(openedOn, today));
  navigation.navigate('DayList', { day: nextOrLastDay(series, from, lunarCalendar) });
}
