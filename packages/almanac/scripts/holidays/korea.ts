import { addDays } from '../../src/days/day';
import { daysOff, isSunday, isWeekend, lunarDay, withSubstitutes, type DayOff } from './dayOff';

function isLost({ date, name }: DayOff): boolean {
  switch (name) {
    case 'New Year’s Day':
    case 'Memorial Day':
      return false;
    case 'Korean New Year':
    case 'Chuseok':
      return isSunday(date);
    case 'Buddha’s Birthday':
    case 'Christmas Day':
      return isWeekend(date) && date >= '2023-01-01';
    default:
      return isWeekend(date) && date >= '2021-01-01';
  }
}

export function korea(years: number[]): DayOff[] {
  const holidays = years.flatMap((year) =>
    [
      daysOff('New Year’s Day', `${year}-01-01`),
      daysOff('Korean New Year', addDays(lunarDay('korean', year, 1, 1), -1), 3),
      daysOff('Independence Movement Day', `${year}-03-01`),
      year >= 2026 ? daysOff('Labour Day', `${year}-05-01`) : [],
      daysOff('Children’s Day', `${year}-05-05`),
      daysOff('Buddha’s Birthday', lunarDay('korean', year, 4, 8)),
      daysOff('Memorial Day', `${year}-06-06`),
      year >= 2026 ? daysOff('Constitution Day', `${year}-07-17`) : [],
      daysOff('Liberation Day', `${year}-08-15`),
      daysOff('National Foundation Day', `${year}-10-03`),
      daysOff('Chuseok', lunarDay('korean', year, 8, 14), 3),
      daysOff('Hangul Day', `${year}-10-09`),
      daysOff('Christmas Day', `${year}-12-25`),
    ].flat(),
  );
  return withSubstitutes(holidays, { isLost });
}
