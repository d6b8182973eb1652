import { earlierOf, laterOf, type Day } from '../days/day';
import { isWithin, type DayRange } from '../days/ranges';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { seriesIn } from './lunarSeries';
import { patternDays } from './patternDays';
import { isRepeating } from './repeatRule';
import type { Series } from './series';

/** The days in the range on which the series starts, in order. */
export function repeatDays(stored: Series, range: DayRange, lunarCalendar: LunarCalendar): Day[] {
  const series = seriesIn(stored, lunarCalendar);
  const { firstDay, repeat } = series;
  if (!isRepeating(repeat)) return isWithin(firstDay, range) ? [firstDay] : [];

  const from = laterOf(range.from, firstDay);
  const to = earlierOf(range.to, repeat.until ?? range.to);
  if (from > to) return [];

  const days = patternDays(series, { from, to }, lunarCalendar);
  if (repeat.exceptions.length === 0) return days;
  const exceptions = new Set(repeat.exceptions);
  return days.filter((day) => !exceptions.has(day));
}
