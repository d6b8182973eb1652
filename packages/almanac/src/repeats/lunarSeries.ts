// A lunar series is stored in solar days, but the three calendars can put its date up to a month
// apart, and nothing records which one was in use. So any stored day from the earliest of the three
// to the latest stands for that year's occurrence.
import { addDays, laterOf, partsOf, type Day } from '../days/day';
import { isWithin } from '../days/ranges';
import { LUNAR_CALENDARS, type LunarAnniversary, type LunarCalendar } from '../lunar/lunarCalendar';
import { anniversaryDayIn } from '../lunar/lunarDate';
import type { Series } from './series';

/** Lunar month N never begins before solar month N, so an earlier solar month is in the next year. */
function lunarYearNear(day: Day, anniversary: LunarAnniversary): number {
  const { year, month } = partsOf(day);
  return month < anniversary.month ? year - 1 : year;
}

/** In order. */
function daysInEveryCalendar(lunarYear: number, anniversary: LunarAnniversary): Day[] {
  return LUNAR_CALENDARS.flatMap(
    (each) => anniversaryDayIn(lunarYear, anniversary, each) ?? [],
  ).sort();
}

/** This calendar's day for the occurrence that a stored day stands for. Any other day is kept. */
function dayIn(day: Day, anniversary: LunarAnniversary, calendar: LunarCalendar): Day {
  const year = lunarYearNear(day, anniversary);
  const own = anniversaryDayIn(year, anniversary, calendar);
  if (!own || own === day) return day;
  const days = daysInEveryCalendar(year, anniversary);
  return isWithin(day, { from: days[0], to: days[days.length - 1] }) ? own : day;
}

/** The series with its first day, deleted days and end as this calendar has them. */
export function seriesIn(series: Series, calendar: LunarCalendar): Series {
  const { firstDay, repeat, lunar } = series;
  if (!lunar) return series;
  const ownDay = (day: Day): Day => dayIn(day, lunar, calendar);
  return {
    firstDay: ownDay(firstDay),
    lunar,
    repeat: repeat && {
      ...repeat,
      until: repeat.until && laterOf(repeat.until, ownDay(repeat.until)),
      exceptions: repeat.exceptions.map(ownDay),
    },
  };
}

/** An end date to store. If it just leaves a year out here, it is made to do so in every calendar. */
export function firmEnd(until: Day, anniversary: LunarAnniversary, calendar: LunarCalendar): Day {
  if (dayIn(until, anniversary, calendar) <= until) return until;
  const [earliest] = daysInEveryCalendar(lunarYearNear(until, anniversary), anniversary);
  return addDays(earliest, -1);
}
