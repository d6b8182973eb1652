import { addDays, MONDAY, SUNDAY, THURSDAY, weekdayOf, type Day } from '../../src/days/day';
import { daysOff, isWeekend, lunarDay, withSubstitutes, type DayOff } from './dayOff';

/** The law gives five workdays. By custom they are counted from two days before the New Year. */
function tet(year: number): DayOff[] {
  const newYear = lunarDay('vietnamese', year, 1, 1);
  const isFeastDay = (day: Day): boolean =>
    day >= addDays(newYear, -1) && day <= addDays(newYear, 3);
  const week = daysOff('Lunar New Year (Tết)', addDays(newYear, -2), 7);
  return week.filter(({ date }) => isFeastDay(date) || !isWeekend(date));
}

/** September 2 and one day beside it, by custom the one that makes the longer break. */
function nationalDay(year: number): DayOff[] {
  const day = `${year}-09-02`;
  const takesDayAfter = [SUNDAY, MONDAY, THURSDAY].includes(weekdayOf(day));
  return daysOff('National Day', takesDayAfter ? day : addDays(day, -1), 2);
}

export function vietnam(years: number[]): DayOff[] {
  const holidays = years.flatMap((year) =>
    [
      daysOff('New Year’s Day', `${year}-01-01`),
      daysOff('Hung Kings’ Day', lunarDay('vietnamese', year, 3, 10)),
      daysOff('Reunification Day', `${year}-04-30`),
      daysOff('Labour Day', `${year}-05-01`),
      year >= 2021 ? nationalDay(year) : daysOff('National Day', `${year}-09-02`),
      year >= 2026 ? daysOff('Culture Day', `${year}-11-24`) : [],
    ].flat(),
  );
  return [
    ...years.flatMap(tet),
    ...withSubstitutes(holidays, { isLost: ({ date }) => isWeekend(date) }),
  ];
}
