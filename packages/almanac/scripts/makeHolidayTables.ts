import { partsOf, type Day } from '../src/days/day';
import { daysIn } from '../src/days/ranges';
import type { Holiday } from '../src/holidays/holiday';
import { REGIONS } from '../src/holidays/regions';
import { ANNOUNCEMENTS } from './holidays/announcements';
import { canada } from './holidays/canada';
import { china, hongKong, taiwan } from './holidays/chineseRegions';
import type { DayOff } from './holidays/dayOff';
import { japan } from './holidays/japan';
import { korea } from './holidays/korea';
import { libraryHolidays } from './holidays/libraryHolidays';
import { singapore } from './holidays/singapore';
import { vietnam } from './holidays/vietnam';
import { writeGenerated } from './writeGenerated';
import { yearsFrom } from './yearsFrom';

const FIRST_YEAR = 2020;
const LAST_YEAR = 2040;

/** Regions where date-holidays misplaces lunar dates, or lacks recent law or substitute days. */
const OWN_RULES: Partial<Record<string, (years: number[]) => DayOff[]>> = {
  CA: canada,
  CN: china,
  HK: hongKong,
  JP: japan,
  KR: korea,
  SG: singapore,
  TW: taiwan,
  VN: vietnam,
};

function holidaysOf(region: string): Holiday[] {
  // The substitute for a New Year's Day can fall in the year before.
  const years = yearsFrom(FIRST_YEAR, LAST_YEAR + 1);
  const byRule = OWN_RULES[region]?.(years) ?? libraryHolidays(region, years);
  const { breaks = [], workdays = [] } = ANNOUNCEMENTS[region] ?? {};
  const byDate = new Map<Day, Holiday>();

  for (const { date } of byRule) {
    const names = new Set(byRule.filter((other) => other.date === date).map(({ name }) => name));
    byDate.set(date, { date, name: [...names].join(' / '), region, isDayOff: true });
  }
  for (const { name, from, to = from } of breaks) {
    for (const date of daysIn({ from, to })) {
      byDate.set(date, { date, name, region, isDayOff: true });
    }
  }
  for (const date of workdays) {
    byDate.set(date, { date, name: 'Make-up workday', region, isDayOff: false });
  }
  return [...byDate.values()].sort((one, other) => one.date.localeCompare(other.date));
}

const holidays = REGIONS.flatMap(({ code }) => holidaysOf(code));
const allNames = [...new Set(holidays.map(({ name }) => name))].sort();

function entryOf({ date, name, isDayOff }: Holiday): string {
  return `${date.slice('YYYY-'.length)}:${allNames.indexOf(name)}${isDayOff ? '' : ':work'}`;
}

function tableOf(code: string, year: number): string {
  return holidays
    .filter(({ region, date }) => region === code && partsOf(date).year === year)
    .map(entryOf)
    .join(' ');
}

writeGenerated('holidays/generated/holidayTables.ts', [
  '// Made by scripts/makeHolidayTables.ts. Do not edit.',
  '// Adapted from the data of date-holidays, and like it under CC BY-SA 4.0.',
  '',
  `export const HOLIDAY_NAMES = ${JSON.stringify(allNames, null, 2)};`,
  '',
  '/** By region and year. An entry is a date, the index of its name, and "work" if it is worked. */',
  'export const HOLIDAY_TABLES: Partial<Record<string, string>> = {',
  ...REGIONS.flatMap(({ code }) =>
    yearsFrom(FIRST_YEAR, LAST_YEAR).map(
      (year) => `  '${code} ${year}': '${tableOf(code, year)}',`,
    ),
  ),
  '};',
]);
