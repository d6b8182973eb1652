import { addDays, earlierOf, type Day } from '../days/day';
import { weekdaysFrom, type DayRange } from '../days/ranges';
import { NO_REPEAT, type RepeatRule } from '../repeats/repeatRule';
import { mondayOf, nextWeekday } from './namedDate';
import { findPhrases, phrase, type Groups, type Span } from './phrases';
import { PART_OF_DAY, UP_TO, WEEKDAY, weekdayNamed } from './words';

interface Weekdays {
  weekdays: number[];
  /** In weeks. Null for a plain list, whose days each come once. */
  interval: number | null;
  earliest?: Day;
}

export type WeekdaysPhrase = Weekdays & Span;

const EVERY = '(?:every|each) (?<other>other )?';
const AND = '(?:,? and | ?[&/+] ?)';
const GAP = `(?:${AND}|, ?| )`;

const EVERY_DAY = phrase('(?:every|each) day');
const EVERY_WORKDAY = phrase('(?:every|each) weekday');
const EVERY_RUN = phrase(EVERY, `(?<names>${WEEKDAY}${UP_TO}${WEEKDAY})`);
const EVERY_LIST = phrase(EVERY, `(?<names>${WEEKDAY}(?:${GAP}${WEEKDAY})*)`, PART_OF_DAY);
const PLURAL = `${WEEKDAY}(?<=day)s`;
const PLURAL_LIST = phrase(`(?:on )?(?<names>${PLURAL}(?:${GAP}${PLURAL})*)`);
// Two names side by side are no list: "Fri SAT revision".
const PLAIN_LIST = phrase(
  '(?:on |this |(?<way>next|last) )?',
  `(?<names>${WEEKDAY}(?:(?:${GAP}${WEEKDAY}){2,}|${AND}${WEEKDAY}))`,
);
const WEEKDAY_NAME = new RegExp(WEEKDAY, 'g');

function readList({ names = '', other }: Groups): Weekdays {
  return { weekdays: (names.match(WEEKDAY_NAME) ?? []).map(weekdayNamed), interval: other ? 2 : 1 };
}

function readRun(groups: Groups): Weekdays {
  const ends = readList(groups);
  const [first, last] = ends.weekdays;
  const week = weekdaysFrom(first);
  return { ...ends, weekdays: week.slice(0, week.indexOf(last) + 1) };
}

function readPlainList(groups: Groups, today: Day): Weekdays {
  const earliest = groups.way ? mondayOf(groups.way, today) : undefined;
  return { ...readList(groups), interval: null, earliest };
}

/** Weekdays that make a series, as in "every Tuesday" or "Mon Wed Fri". */
export function findWeekdays(text: string, today: Day): WeekdaysPhrase | undefined {
  return findPhrases(text, [
    { pattern: EVERY_DAY, read: () => readRun({ names: 'mon-sun' }) },
    { pattern: EVERY_WORKDAY, read: () => readRun({ names: 'mon-fri' }) },
    { pattern: EVERY_RUN, read: readRun },
    { pattern: EVERY_LIST, read: readList },
    { pattern: PLURAL_LIST, read: readList },
    { pattern: PLAIN_LIST, read: (groups) => readPlainList(groups, today) },
  ]).at(0);
}

/** It starts on the soonest of its weekdays. A range of several days also gives it an end. */
export function seriesOver(
  days: DayRange,
  { weekdays, interval, earliest = days.from }: Weekdays,
): { firstDay: Day; repeat: RepeatRule } {
  const firstDay = weekdays.map((weekday) => nextWeekday(weekday, earliest)).reduce(earlierOf);
  const ownEnd = interval ? null : addDays(firstDay, 6);
  const repeat: RepeatRule = {
    ...NO_REPEAT,
    type: 'weekdays',
    weekdays: [...new Set(weekdays)].sort(),
    interval: interval ?? 1,
    until: days.to > days.from ? days.to : ownEnd,
  };
  return { firstDay, repeat };
}
