import { addDays, daysBetween, earlierOf, LAST_DAY, laterOf, type Day } from '../days/day';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { seriesIn } from './lunarSeries';
import { repeatDays } from './repeatDays';
import { isRepeating } from './repeatRule';
import type { Series } from './series';

// Occurrences lie a day or decades apart, so a search looks a week away and then widens.
const FIRST_REACH_DAYS = 7;
const REACH_GROWTH = 8;

/** The next `count` start days on or after `day`, or fewer if the series ends. */
export function nextDays(series: Series, day: Day, count: number, calendar: LunarCalendar): Day[] {
  const { firstDay, repeat } = seriesIn(series, calendar);
  if (!isRepeating(repeat)) return firstDay >= day ? [firstDay] : [];

  const from = laterOf(day, firstDay);
  const daysLeft = daysBetween(from, repeat.until ?? LAST_DAY);
  for (let reach = FIRST_REACH_DAYS; ; reach *= REACH_GROWTH) {
    const to = addDays(from, Math.min(reach, daysLeft));
    const days = repeatDays(series, { from, to }, calendar);
    if (days.length >= count || reach >= daysLeft) return days.slice(0, count);
  }
}

/** Undefined if the series ends before it begins, or every date of it is deleted. */
export function firstOccurrence(series: Series, calendar: LunarCalendar): Day | undefined {
  return nextDays(series, series.firstDay, 1, calendar).at(0);
}

/** The last start day on or before `day`. */
export function latestDay(series: Series, day: Day, calendar: LunarCalendar): Day | null {
  const { firstDay, repeat } = seriesIn(series, calendar);
  if (!isRepeating(repeat)) return firstDay <= day ? firstDay : null;

  const to = earlierOf(day, repeat.until ?? day);
  const daysGone = daysBetween(firstDay, to);
  for (let reach = FIRST_REACH_DAYS; ; reach *= REACH_GROWTH) {
    const from = addDays(to, -Math.min(reach, daysGone));
    const days = repeatDays(series, { from, to }, calendar);
    if (days.length > 0 || reach >= daysGone) return days.at(-1) ?? null;
  }
}

/** The one day that stands for a series in a list: its next, or its last if it is over. */
export function nextOrLastDay(series: Series, today: Day, calendar: LunarCalendar): Day {
  const next = nextDays(series, today, 1, calendar).at(0);
  return next ?? latestDay(series, today, calendar) ?? series.firstDay;
}
