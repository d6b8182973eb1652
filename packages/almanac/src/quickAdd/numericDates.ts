// Some countries write the month first and some the day, so figures are read only if one order fits.
import type { Day } from '../days/day';
import { nextDayNamed, type NamedDate, type NamedDates } from './namedDate';
import { findPhrases, phrase, type Groups } from './phrases';
import { LEAD_IN, NO_LABEL_BEFORE, YEAR } from './words';

/** Figures such as "3/4", with the two days that they could mean. */
export interface UnclearDate {
  words: string;
  monthFirst: Day;
  dayFirst: Day;
}

// With points or dashes it needs a full year, or "15.1" and "10-12" would be dates.
export const NUMERIC_DATE = phrase(
  LEAD_IN,
  `${NO_LABEL_BEFORE}(?<!\\d[.:/])(?=\\d+/|\\d+[-.]\\d+[-.]${YEAR})`,
  `(?<words>(?<one>\\d\\d?)[-./](?<other>\\d\\d?)(?:[-./](?<year>${YEAR}|(?<=/)\\d\\d))?)`,
  '(?![./]\\d)',
);

function dateOf(month = '', day = '', year = ''): NamedDate {
  return {
    kind: 'calendar',
    year: year ? Number(year.padStart(4, '20')) : undefined,
    month: Number(month),
    dayOfMonth: Number(day),
  };
}

export function readNumericDate({ one, other, year }: Groups): NamedDates | null {
  if (Number(one) > 12) return { first: dateOf(other, one, year) };
  const isMonthFirst = Number(other) > 12 || Number(one) === Number(other);
  return isMonthFirst ? { first: dateOf(one, other, year) } : null;
}

export function findUnclearDate(text: string, today: Day): UnclearDate | undefined {
  function read({ words = '', one, other, year }: Groups): UnclearDate | null {
    const monthFirst = nextDayNamed(dateOf(one, other, year), today);
    const dayFirst = nextDayNamed(dateOf(other, one, year), today);
    return monthFirst && dayFirst && monthFirst !== dayFirst
      ? { words, monthFirst, dayFirst }
      : null;
  }
  return findPhrases(text, [{ pattern: NUMERIC_DATE, read }]).at(0);
}
