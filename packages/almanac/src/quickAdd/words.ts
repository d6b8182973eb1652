import { WORD_START } from './phrases';

const MONTHS = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:tember|t)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];

const WEEKDAYS = [
  'sun(?:day)?',
  'mon(?:day)?',
  'tue(?:sday|s)?',
  'wed(?:nesday|s)?',
  'thu(?:rsday|rs|r)?',
  'fri(?:day)?',
  'sat(?:urday)?',
];

const COUNTS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];

export const YEAR = '(?:19|20|21)\\d\\d';
export const MONTH = `(?:${MONTHS.join('|')})`;
export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
export const COUNT = `(?:\\d{1,3}|an?|${COUNTS.join('|')})`;

/** The small word before a date, which goes with it. */
export const LEAD_IN = '(?:(?:on|from|for|by|before) )?';

/** "night" belongs to the date in "film tomorrow night", but to the title in "tomorrow night shift". */
export const PART_OF_DAY = '(?: (?:morning|afternoon|evening|night)(?! [a-z]))?';

/** What stands between the two ends of a range. */
export const UP_TO = '(?: ?--? ?| (?:to|till?|until|through|thru) )';

/** Guards a number against being a room, a page or a price. */
export const NO_LABEL_BEFORE = `(?<!${WORD_START}(?:room|gate|table|flat|bus|pages?|chapters?) |[#$£€])`;

/** Also guards a bare number against being the tail of a longer one. */
export const NOT_A_LABEL = `${NO_LABEL_BEFORE}(?<!\\d[-.:/])`;

/** January is 1. */
export function monthNamed(name: string): number {
  return MONTHS.findIndex((month) => month.startsWith(name.slice(0, 3))) + 1;
}

/** Sunday is 0. */
export function weekdayNamed(name: string): number {
  return WEEKDAYS.findIndex((weekday) => weekday.startsWith(name.slice(0, 3)));
}

export function countNamed(name: string): number {
  if (name === 'a' || name === 'an') return 1;
  return COUNTS.includes(name) ? COUNTS.indexOf(name) + 1 : Number(name);
}
