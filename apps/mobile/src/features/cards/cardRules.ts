import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { compareText } from '@mistleaf/almanac/records/compareText';

import type { Tables } from '../../state/tables';

/** Lucky subjects, offered from the first day: peaks, plum, cranes, pine, bamboo and an island. */
const NEW_YEAR_PAINTINGS = [1, 22, 29, 41, 10, 24];

/** The New Year paintings, then the album's, latest first. The rest stay a surprise. */
export function paintingsOnOffer(sightings: Tables['sightings']): number[] {
  const latestFirst = [...sightings].sort((one, other) => compareText(other.date, one.date));
  return [...new Set([...NEW_YEAR_PAINTINGS, ...latestFirst.map(({ paintingId }) => paintingId)])];
}

/** The coming lunar year. Greetings go on through a year's first month, so then it is that year. */
export function greetedYear(today: Day, calendar: LunarCalendar): number {
  const lunar = lunarDateOf(today, calendar);
  if (!lunar) return partsOf(today).year;
  return lunar.month === 1 ? lunar.year : lunar.year + 1;
}
