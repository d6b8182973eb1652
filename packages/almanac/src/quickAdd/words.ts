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

export const MONTH = `(?:${MONTHS.join('|')})`;
export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
export const COUNT = `(?:\\d{1,3}|a|${COUNTS.join('|')})`;

/** What stands between the two ends of a range. */
export const UP_TO = '(?: ?--? ?| (?:to|till?|until|through|thru) )';

/** Guards a bare number against being a room, a page, a price or the tail of a longer number. */
export const NOT_A_LABEL = `(?<!${WORD_START}(?:room|gate|table|flat|bus|pages?|chapters?) |[#$£€]|\\d[-.:/])`;

/** January is 1. */
export function monthNamed(name: string): number {
  return MONTHS.findIndex((month) => month.startsWith(name.slice(0, 3))) + 1;
}

/** Sunday is 0. */
export function weekdayNamed(name: string): number {
  return WEEKDAYS.findIndex((weekday) => weekday.startsWith(name.slice(0, 3)));
}

export function countNamed(name: string): number {
  if (name === 'a') return 1;
  return COUNTS.includes(name) ? COUNTS.indexOf(name) + 1 : Number(name);
}
