import { MINUTES_PER_DAY } from '../days/durations';
import type { Settings } from '../settings/settings';
import { namesHalfOfDay, readRange, readTime, type Times } from './clockReading';
import {
  findPhrases,
  phrase,
  WORD_END,
  WORD_START,
  type Form,
  type Groups,
  type Span,
} from './phrases';
import { MONTH, NOT_A_LABEL, UP_TO, WEEKDAY } from './words';

export type TimePhrase = Times & Span & { namesHalfOfDay: boolean };

const HALF = '[ap](?:\\. ?m\\.?|m)';
const DIGITS = '\\d{1,2}(?:[:.]\\d\\d)?';
const NAMED = '(?:12 ?)?(?:noon|midday|midnight)';
const WITH_HALF = `(?:\\d{1,2}(?:[:.]?\\d\\d)? ?${HALF}|${NAMED})`;
const WITH_COLON = '\\d{1,2}:\\d\\d(?::00)?';
const CLOCK = `(?:${WITH_HALF}|${WITH_COLON})`;
const AT = '(?:at |@ ?)';
const LEAD_IN = '(?:(?:at|from|by|for|around) )?(?<!\\d[:.])';

// In "dec 5 - 7pm" the 5 is the date. In "20 dec 5 - 7pm" and "call May 5-7pm" it is a time.
const MONTH_WITHOUT_DAY = `(?<!\\d(?:st|nd|rd|th)?(?: of)? )${WORD_START}${MONTH}\\.? `;
const NOT_A_DATE = `(?!(?<=${MONTH_WITHOUT_DAY})\\d+ - )`;
// "at 10" is a time, but "at 10 Downing Street" is not.
const NEXT_PHRASE = `on|in|with|for|this|next|today|tonight|tomorrow|${WEEKDAY}|${MONTH} \\d+(?!:)`;
const ENDS_THE_THOUGHT = `(?=$|[,;!?)]|\\.(?!\\d)| (?:${NEXT_PHRASE})${WORD_END})`;
// Straight after a date, plain numbers are hours: "Tue 9-5".
const DATE_ENDING = `${WEEKDAY}|today|tonight|tomorrow|${MONTH} \\d\\d?|\\d\\d?(?:st|nd|rd|th|/\\d+)`;
const AFTER_A_DATE = `(?<=${WORD_START}(?:${DATE_ENDING})[.,]? )`;
// Unless they number something else: "Fri 10-12 people", "Mon 20-22 dec", "Fri at 10 High Street".
const UNIT = 'people|guests|kids|children|years?|days?|hours?|km|miles|kg|euros?|dollars?';
const STREET = '(?:\\S+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|square)';
const NOTHING_NUMBERED = `(?![-/.:]\\d| ?[%€]| (?:${UNIT}|${STREET}|(?:of )?${MONTH})${WORD_END})`;

const BETWEEN = phrase(`between (?<start>${CLOCK}|${DIGITS}) and (?<end>${CLOCK})`);
const RANGE = phrase(
  LEAD_IN,
  `(?<start>${CLOCK}|${NOT_A_LABEL}${NOT_A_DATE}${DIGITS})${UP_TO}(?<end>${CLOCK})`,
);
const RANGE_TO_BARE_HOUR = phrase(
  LEAD_IN,
  `(?<start>${CLOCK})${UP_TO}(?<end>${DIGITS})`,
  ENDS_THE_THOUGHT,
);
const TWELVE_HOUR = phrase(LEAD_IN, `(?<start>${WITH_HALF})`);
const SPOKEN = phrase(
  LEAD_IN,
  `(?<start>${DIGITS})(?: ?o'?clock| in the (?:morning|afternoon|evening)){1,2}`,
);
const COLON_TIME = phrase(`(?:@ ?|${LEAD_IN})`, `(?<start>${WITH_COLON})`);
const AT_BARE_HOUR = phrase(AT, `(?<start>${DIGITS})`, ENDS_THE_THOUGHT);
const AT_BEFORE_TITLE = phrase(
  `(?:^|${AFTER_A_DATE}|(?<=\\d ${MONTH} ))`,
  `${AT}(?<start>${DIGITS})${NOTHING_NUMBERED}`,
);
// Away from a date, only a quarter hour that is plainly on the 24-hour clock: "15.30", not "3.30".
const BEFORE_A_QUARTER = `${LEAD_IN}${NOT_A_LABEL}(?=(?:0\\d|1[3-9]|2[0-3])\\.(?:00|15|30|45))`;
const BARE_RANGE = phrase(
  `(?:${AFTER_A_DATE}|${BEFORE_A_QUARTER}|(?<!${MONTH_WITHOUT_DAY})from )`,
  `(?<start>${DIGITS})${UP_TO}(?<end>${DIGITS})${NOTHING_NUMBERED}`,
);
const POINT_TIME = phrase(
  `(?:${AFTER_A_DATE}|${BEFORE_A_QUARTER})`,
  `(?<start>\\d\\d?\\.\\d[05])${NOTHING_NUMBERED}`,
);

const LATE_IN_THE_DAY = phrase(`tonight|evening|afternoon|dinner|(?:tomorrow|${WEEKDAY}) night`);
const EARLY_IN_THE_DAY = phrase('morning|breakfast|sunrise|wake|get up');
const AN_EVENING_OUT = phrase('supper|drinks|party|concert|gig|pub|cinema|movie');
const ABOUT_MONEY = phrase('pay|paid|owes?|costs?|price|refund');
const TONIGHT = phrase('tonight');
const WITH_MINUTES = /\d[:.]\d\d/;

const NOON_HOUR = 12;
/** "At 6" is taken for the evening, "at 7" for the morning, and "tonight 1am" for tomorrow. */
const WAKING_HOUR = 7;
/** A party at 9 is in the evening, but one at 10 may well be a child's. */
const GOING_OUT_HOUR = 10;

/** A time with no am or pm that comes before this hour is after noon. */
function earliestHourIn(text: string, clock: Settings['clock']): number {
  if (text.search(LATE_IN_THE_DAY) >= 0) return NOON_HOUR;
  if (text.search(EARLY_IN_THE_DAY) >= 0) return 0;
  if (text.search(AN_EVENING_OUT) >= 0) return GOING_OUT_HOUR;
  // On the 24-hour clock, the app itself prints a morning time as "5:45".
  return clock === 24 && WITH_MINUTES.test(text) ? 0 : WAKING_HOUR;
}

function timeForms(text: string, clock: Settings['clock']): Form<Times>[] {
  const earliestHour = earliestHourIn(text, clock);
  const range = (groups: Groups): Times | null => readRange(groups, earliestHour);
  const time = (groups: Groups): Times | null => readTime(groups, earliestHour);
  const isAboutMoney = text.search(ABOUT_MONEY) >= 0;
  return [
    { pattern: BETWEEN, read: range },
    { pattern: RANGE, read: range },
    { pattern: RANGE_TO_BARE_HOUR, read: range },
    { pattern: TWELVE_HOUR, read: time },
    { pattern: SPOKEN, read: time },
    { pattern: COLON_TIME, read: time },
    { pattern: BARE_RANGE, read: range },
    { pattern: AT_BARE_HOUR, read: time },
    { pattern: AT_BEFORE_TITLE, read: time },
    { pattern: POINT_TIME, read: (groups) => (isAboutMoney ? null : time(groups)) },
  ];
}

/** Every time and range of times in the text. */
export function findTimes(text: string, clock: Settings['clock']): TimePhrase[] {
  const isTonight = text.search(TONIGHT) >= 0;
  return findPhrases(text, timeForms(text, clock)).map((time) => ({
    ...time,
    start: isTonight && time.start < WAKING_HOUR * 60 ? time.start + MINUTES_PER_DAY : time.start,
    namesHalfOfDay: namesHalfOfDay(text.slice(time.from, time.to)),
  }));
}
