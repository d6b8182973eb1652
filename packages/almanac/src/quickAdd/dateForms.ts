import { addDays, earlierOf, partsOf, type Day } from '../days/day';
import { monthOf, stepMonth } from '../days/ranges';
import {
  mondayOf,
  nextWeekday,
  startsOnWeekday,
  type NamedDate,
  type NamedDates,
} from './namedDate';
import { NUMERIC_DATE, readNumericDate } from './numericDates';
import { CLAIMED, phrase, WORD_END, WORD_START, type Form, type Groups } from './phrases';
import {
  COUNT,
  countNamed,
  LEAD_IN,
  MONTH,
  monthNamed,
  NOT_A_LABEL,
  PART_OF_DAY,
  UP_TO,
  WEEKDAY,
  weekdayNamed,
  YEAR,
} from './words';

const SUFFIX = '(?:st|nd|rd|th)';
const DAY = `\\d{1,2}${SUFFIX}?`;
const ORDINAL = `\\d{1,2}${SUFFIX}`;
const OPTIONAL_YEAR = `(?:(?:, ?|[ -])(?<year>${YEAR}))?`;
// "room 12 dec 20" is December 20, but in "on 20 dec 10 guests" the month already has its day.
const NO_DAY_BEFORE = `(?<!(?:^|${WORD_START}(?:on|${WEEKDAY}) )${DAY} |\\d${SUFFIX} of )`;
// So it has in "party 20 dec 10 guests", where the second number counts something.
const COUNTED = `(?!${WEEKDAY}${WORD_END})(?:[a-z]+[^\\Wsu]s|people|children|km|birthday|anniversary)`;
const NO_COUNT_AFTER = `(?!(?<=${WORD_START}${NOT_A_LABEL}${DAY} )${MONTH}\\.? ${DAY} ${COUNTED}${WORD_END})`;

// The dash in "dec 20 - 3rd birthday" only sets the title apart.
const NOT_A_TITLE = `(?!(?<=\\d) - ${ORDINAL} [a-z])`;

/** As in "3 days". */
export const STRETCH = `(?<count>${COUNT}) ?(?<unit>day|week|month)s?`;

const ISO_DATE = phrase(LEAD_IN, `(?<year>${YEAR})[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)`);
const MONTH_FIRST = phrase(
  LEAD_IN,
  `${NO_DAY_BEFORE}${NO_COUNT_AFTER}(?<month>${MONTH})\\.? ?(?:the )?(?<day>${DAY})`,
  `(?:${NOT_A_TITLE}${UP_TO}(?:the )?(?<lastDay>${DAY})(?! (?:of )?${MONTH}${WORD_END}))?`,
  OPTIONAL_YEAR,
);
const DAY_FIRST = phrase(
  LEAD_IN,
  `(?:the )?${NOT_A_LABEL}(?:(?<firstDay>${DAY})${UP_TO}(?:the )?)?`,
  `(?<day>${DAY})(?: of |\\.? ?|-)(?<month>${MONTH})`,
  OPTIONAL_YEAR,
);
const MONTH_DASH_DAY = phrase(LEAD_IN, `(?<month>${MONTH})[-/](?<day>${DAY})`, OPTIONAL_YEAR);
const WEEKDAY_AND_ORDINAL = phrase(LEAD_IN, `(?<weekday>${WEEKDAY}),? (?:the )?(?<day>${ORDINAL})`);
// "the 3rd" is a date, but "the 3rd floor" is not.
const ORDINAL_ALONE = phrase(
  LEAD_IN,
  `(?:the|on) (?<day>${ORDINAL})`,
  `(?=$|[,.;:!?)]|${UP_TO}| (?:${CLAIMED}|(?:at|with|for|in) ))`,
);
const DAY_AFTER_TOMORROW = phrase(LEAD_IN, '(?:the |a )?day after tomorrow');
const TOMORROW = phrase(LEAD_IN, '(?:tomm?orr?ow|tmrw?)', PART_OF_DAY);
const TODAY = phrase(LEAD_IN, '(?:today|tonight|this (?:morning|afternoon|evening))');
const FROM_NOW = phrase(`(?:in )?${STRETCH} from now`);
const IN_A_WHILE = phrase(`in ${STRETCH}`);
const WEEKDAY_THEN_WEEK = phrase(LEAD_IN, `(?<weekday>${WEEKDAY}),? (?<way>next|last) week`);
const WEEK_THEN_WEEKDAY = phrase(
  LEAD_IN,
  `(?<way>next|last(?= week)) (?:week,? (?:on )?)?(?<weekday>${WEEKDAY})`,
  PART_OF_DAY,
);
const LAST_WEEKDAY = phrase(LEAD_IN, `last (?<weekday>${WEEKDAY})`, PART_OF_DAY);
const PLAIN_WEEKDAY = phrase(LEAD_IN, `(?:this )?(?:coming )?(?<weekday>${WEEKDAY})`, PART_OF_DAY);

function calendarDate({ year, month, day = '' }: Groups): NamedDate {
  return {
    kind: 'calendar',
    year: year ? Number(year) : undefined,
    month: month ? monthNamed(month) : undefined,
    dayOfMonth: parseInt(day, 10),
  };
}

function readIsoDate({ year, month, day }: Groups): NamedDates | null {
  if (Number(month) === 0) return null;
  return {
    first: { kind: 'calendar', year: Number(year), month: Number(month), dayOfMonth: Number(day) },
  };
}

function readMonthFirst(groups: Groups): NamedDates {
  const { day = '', lastDay } = groups;
  if (!lastDay) return { first: calendarDate(groups) };
  const endsNextMonth = parseInt(lastDay, 10) < parseInt(day, 10);
  if (endsNextMonth) return { first: calendarDate(groups), last: calendarDate({ day: lastDay }) };
  return readDayFirst({ ...groups, firstDay: day, day: lastDay });
}

function readDayFirst(groups: Groups): NamedDates {
  const date = calendarDate(groups);
  if (!groups.firstDay) return { first: date };
  return { first: calendarDate({ day: groups.firstDay }), last: date };
}

/** "Fri 15th" is a date if the next 15th is a Friday. "Fri 21st birthday" need not be. */
function readWeekdayAndOrdinal(groups: Groups, today: Day): NamedDates | null {
  const date = readDayFirst(groups);
  return startsOnWeekday(date, weekdayNamed(groups.weekday ?? ''), today) ? date : null;
}

export function dayCountedFrom(origin: Day, { count = '1', unit, way }: Groups): Day {
  const amount = way === 'before' ? -countNamed(count) : countNamed(count);
  if (unit !== 'month') return addDays(origin, unit === 'week' ? amount * 7 : amount);
  const month = monthOf(stepMonth(origin, amount));
  return earlierOf(addDays(month.from, partsOf(origin).dayOfMonth - 1), month.to);
}

function dayOfOtherWeek({ weekday = '', way }: Groups, today: Day): Day {
  return nextWeekday(weekdayNamed(weekday), mondayOf(way, today));
}

function lastWeekday({ weekday = '' }: Groups, today: Day): Day {
  return nextWeekday(weekdayNamed(weekday), addDays(today, -7));
}

function relative(day: Day): NamedDates {
  return { first: { kind: 'relative', day } };
}

function readWeekday({ weekday = '' }: Groups): NamedDates {
  return { first: { kind: 'weekday', weekday: weekdayNamed(weekday) } };
}

/** The ways to write a date, the most exact first. */
export function dateForms(today: Day): Form<NamedDates>[] {
  return [
    { pattern: ISO_DATE, read: readIsoDate },
    { pattern: MONTH_FIRST, read: readMonthFirst },
    { pattern: DAY_FIRST, read: readDayFirst },
    { pattern: MONTH_DASH_DAY, read: readMonthFirst },
    { pattern: NUMERIC_DATE, read: readNumericDate },
    { pattern: WEEKDAY_AND_ORDINAL, read: (groups) => readWeekdayAndOrdinal(groups, today) },
    { pattern: ORDINAL_ALONE, read: readDayFirst },
    { pattern: DAY_AFTER_TOMORROW, read: () => relative(addDays(today, 2)) },
    { pattern: TOMORROW, read: () => relative(addDays(today, 1)) },
    { pattern: TODAY, read: () => relative(today) },
    { pattern: FROM_NOW, read: (groups) => relative(dayCountedFrom(today, groups)) },
    { pattern: IN_A_WHILE, read: (groups) => relative(dayCountedFrom(today, groups)) },
    { pattern: WEEKDAY_THEN_WEEK, read: (groups) => relative(dayOfOtherWeek(groups, today)) },
    { pattern: WEEK_THEN_WEEKDAY, read: (groups) => relative(dayOfOtherWeek(groups, today)) },
    { pattern: LAST_WEEKDAY, read: (groups) => relative(lastWeekday(groups, today)) },
    { pattern: PLAIN_WEEKDAY, read: readWeekday },
  ];
}
