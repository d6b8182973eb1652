import Holidays from 'date-holidays';

import type { Day } from '../../src/days/day';
import { dayPart } from '../../src/days/wallClock';
import type { DayOff } from './dayOff';

/** Federal holidays that date-holidays lacks, in its own grammar. */
const MISSING_RULES: Record<string, Record<string, string>> = {
  CA: {
    'monday before 05-25': 'Victoria Day',
    '09-30 since 2021': 'National Day for Truth and Reconciliation',
    '2nd monday in October': 'Thanksgiving',
    '11-11': 'Remembrance Day',
    '12-26': 'Boxing Day',
  },
  US: {
    '11-10 on friday': 'Veterans Day (substitute day)',
    '11-12 on monday': 'Veterans Day (substitute day)',
  },
};

/** For names that it leaves untranslated, or that are not the ones in use. */
const BETTER_NAMES: Record<string, Record<string, string>> = {
  DE: { 'National Holiday': 'German Unity Day' },
  ES: {
    'Fiesta Nacional de España': 'National Day',
    'Día de la Constitución Española': 'Constitution Day',
  },
  IE: {
    'First Monday in May': 'May bank holiday',
    'First Monday in June': 'June bank holiday',
    'First Monday in August': 'August bank holiday',
    'Last Monday in October': 'October bank holiday',
  },
  IT: { 'Liberation from Nazi-Fascism (1945)': 'Liberation Day', 'Boxing Day': 'St Stephen’s Day' },
  US: { 'Labour Day': 'Labor Day' },
};

/** A region's public holidays as date-holidays knows them. */
export function libraryHolidays(region: string, years: number[]): DayOff[] {
  const [country, state] = (region === 'GB' ? 'GB-ENG' : region).split('-');
  const library = new Holidays({ country, state });
  for (const [rule, name] of Object.entries(MISSING_RULES[region] ?? {})) {
    library.setHoliday(rule, { name: { en: name }, type: 'public' });
  }
  return years
    .flatMap((year) => library.getHolidays(year, 'en'))
    .filter(({ type }) => type === 'public')
    .map(({ date, name }) => ({ date: dayPart(date), name: BETTER_NAMES[region]?.[name] ?? name }));
}

export function goodFriday(year: number): Day {
  return libraryHolidays('GB', [year]).filter(({ name }) => name === 'Good Friday')[0].date;
}
