import { MINUTES_PER_DAY } from '../days/wallClock';
import { namesHalfOfDay, readRange, readTime, type Times } from './clockReading';
import { findPhrases, phrase, WORD_END, WORD_START, type Form, type Span } from './phrases';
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
const AT_WITH_COLON = phrase(AT, `(?<start>${WITH_COLON})`);
const TWENTY_FOUR_HOUR = phrase(LEAD_IN, `(?<start>${WITH_COLON})`);
const AT_BARE_HOUR = phrase(AT, `(?<start>${DIGITS})`, ENDS_THE_THOUGHT);

const LATE_IN_THE_DAY = phrase(`tonight|evening|afternoon|dinner|(?:tomorrow|${WEEKDAY}) night`);
const EARLY_IN_THE_DAY = phrase('morning|breakfast');
const TONIGHT = phrase('tonight');

const NOON_HOUR = 12;
/** "At 6" is taken for the evening, "at 7" for the morning, and "tonight 1am" for tomorrow. */
const WAKING_HOUR = 7;

function timeForms(text: string): Form<Times>[] {
  const written = text.search(LATE_IN_THE_DAY) >= 0 ? NOON_HOUR : 0;
  const spoken = text.search(EARLY_IN_THE_DAY) >= 0 ? written : Math.max(written, WAKING_HOUR);
  return [
    { pattern: BETWEEN, read: (groups) => readRange(groups, written) },
    { pattern: RANGE, read: (groups) => readRange(groups, written) },
    { pattern: RANGE_TO_BARE_HOUR, read: (groups) => readRange(groups, written) },
    { pattern: TWELVE_HOUR, read: (groups) => readTime(groups, written) },
    { pattern: SPOKEN, read: (groups) => readTime(groups, spoken) },
    { pattern: AT_WITH_COLON, read: (groups) => readTime(groups, spoken) },
    { pattern: TWENTY_FOUR_HOUR, read: (groups) => readTime(groups, written) },
    { pattern: AT_BARE_HOUR, read: (groups) => readTime(groups, spoken) },
  ];
}

/** Every time and range of times in the text. */
export function findTimes(text: string): TimePhrase[] {
  const isTonight = text.search(TONIGHT) >= 0;
  return findPhrases(text, timeForms(text)).map((time) => ({
    ...time,
    start: isTonight && time.start < WAKING_HOUR * 60 ? time.start + MINUTES_PER_DAY : time.start,
    namesHalfOfDay: namesHalfOfDay(text.slice(time.from, time.to)),
  }));
}
