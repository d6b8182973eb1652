import { SearchMoonPhase, SearchSunLongitude, Seasons } from 'astronomy-engine';

import { daysBetween, type Day } from '../src/days/day';
import { MS_PER_HOUR } from '../src/days/durations';
import { LUNAR_CALENDARS, type LunarCalendar } from '../src/lunar/lunarCalendar';
import { dayAtOffset, found } from './skyDays';
import { writeGenerated } from './writeGenerated';
import { yearsFrom } from './yearsFrom';

/** January 1900 belongs to the lunar year 1899. */
const FIRST_YEAR = 1899;
const LAST_YEAR = 2100;

/** In hours from UTC: the meridian of 116°25′ east. */
const BEIJING_MEAN_TIME = (116 + 25 / 60) / 15;

/**
 * Month starts where the Hong Kong Observatory's table is a day from the computed one. Each of
 * these new moons falls within minutes of midnight.
 */
const PUBLISHED_STARTS: Record<LunarCalendar, Day[]> = {
  chinese: ['1906-04-24', '2057-09-28', '2097-08-07'],
  korean: [],
  vietnamese: ['1906-04-24'],
};

interface Month {
  year: number;
  month: number;
  leap: boolean;
  firstDay: Day;
  length: number;
}

function hoursFromUtc(instant: Date, calendar: LunarCalendar): number {
  const year = instant.getUTCFullYear();
  switch (calendar) {
    case 'chinese':
      return year < 1929 ? BEIJING_MEAN_TIME : 8;
    case 'korean':
      if (year < 1912) return 8;
      return instant >= new Date('1954-03-21') && instant < new Date('1961-08-10') ? 8.5 : 9;
    case 'vietnamese':
      return year < 1968 ? hoursFromUtc(instant, 'chinese') : 7;
  }
}

function dayOf(instant: Date, calendar: LunarCalendar): Day {
  return dayAtOffset(instant, hoursFromUtc(instant, calendar));
}

/** The days of sixteen new moons: enough to pass the winter solstices of this year and the next. */
function newMoonDaysFromNovember(year: number, calendar: LunarCalendar): Day[] {
  const days: Day[] = [];
  let after = new Date(`${year}-11-01`);
  while (days.length < 16) {
    const newMoon = found(SearchMoonPhase(0, after, 31));
    const day = dayOf(newMoon, calendar);
    const isBeside = (start: Day): boolean => Math.abs(daysBetween(start, day)) === 1;
    days.push(PUBLISHED_STARTS[calendar].find(isBeside) ?? day);
    after = new Date(newMoon.getTime() + MS_PER_HOUR);
  }
  return days;
}

/** The thirteen days on which the sun reaches a multiple of 30°, from solstice to solstice. */
function principalTermDays(year: number, calendar: LunarCalendar): Day[] {
  const solstice = Seasons(year).dec_solstice;
  return Array.from({ length: 13 }, (_, step) => {
    const longitude = (270 + step * 30) % 360;
    const shortlyBefore = solstice.AddDays(step * 30.4 - 10);
    return dayOf(found(SearchSunLongitude(longitude, shortlyBefore, 20)), calendar);
  });
}

/**
 * The months from one eleventh month, which holds the winter solstice, up to the next. When there
 * are thirteen, the first that holds no principal term repeats the number of the month before it.
 */
function monthsFromSolstice(year: number, calendar: LunarCalendar): Month[] {
  const terms = principalTermDays(year, calendar);
  const newMoons = newMoonDaysFromNovember(year, calendar);
  const indexOfMonthWith = (day: Day): number => newMoons.findLastIndex((start) => start <= day);
  const starts = newMoons.slice(indexOfMonthWith(terms[0]), indexOfMonthWith(terms[12]) + 1);
  const spans = starts
    .slice(0, -1)
    .map((firstDay, index) => ({ firstDay, end: starts[index + 1] }));
  const firstWithoutTerm = spans.findIndex(
    ({ firstDay, end }) => !terms.some((term) => firstDay <= term && term < end),
  );
  const leapIndex = spans.length === 13 ? firstWithoutTerm : Infinity;

  return spans.map(({ firstDay, end }, index) => {
    const count = 11 + (index < leapIndex ? index : index - 1);
    return {
      year: count > 12 ? year + 1 : year,
      month: count > 12 ? count - 12 : count,
      leap: index === leapIndex,
      firstDay,
      length: daysBetween(firstDay, end),
    };
  });
}

function rowOf(year: number, calendar: LunarCalendar): string {
  const months = [year - 1, year]
    .flatMap((solsticeYear) => monthsFromSolstice(solsticeYear, calendar))
    .filter((month) => month.year === year);
  const leapMonth = months.find(({ leap }) => leap)?.month ?? 0;
  const sizes = months.map(({ length }) => (length === 30 ? 'L' : 's')).join('');
  return `${months[0].firstDay} ${sizes} ${leapMonth}`;
}

writeGenerated('lunar/generated/lunarTables.ts', [
  '// Made by scripts/makeLunarTables.ts. Do not edit.',
  '',
  `export const FIRST_TABLE_YEAR = ${FIRST_YEAR};`,
  '',
  '/** A row a year: its first day, its months (L has 30 days, s has 29), and its leap month or 0. */',
  'export const LUNAR_TABLES = {',
  ...LUNAR_CALENDARS.flatMap((calendar) => [
    `  ${calendar}: [`,
    ...yearsFrom(FIRST_YEAR, LAST_YEAR).map((year) => `    '${rowOf(year, calendar)}',`),
    '  ],',
  ]),
  '};',
]);
