import { phrase, WORD_START } from './phrases';
import { WEEKDAY } from './words';

const FULL_WIDTH_OFFSET = 0xfee0;

const GAPS = new RegExp(
  [
    '[\\s\\u200b]+',
    '(?<=-\\d\\d)T(?=\\d\\d:)',
    `(?<=${WORD_START}${WEEKDAY})(?=\\d\\d?(?::\\d\\d|[ap]m))`,
  ].join('|'),
  'gi',
);

const LOOKALIKES = phrase(
  [
    '(?:https?://|www\\.)\\S+',
    '[\\w.+-]+@[\\w-]+\\.[a-z]{2,}',
    '24/7(?!/)',
    `(?:first|second|third|fourth|last|1st|2nd|3rd|4th) ${WEEKDAY} of`,
    `(?:the|my|his|her|our) last ${WEEKDAY}`,
    'the (?:sun|sat)',
    'sun[ -](?:cream|screen|block|lotion|hats?|glasses|dried|salutations?)',
    'sat[ -](?:prep|nav)',
    '(?:good|black) friday|(?:easter|palm) sunday|(?:easter|cyber) monday|ash wednesday',
  ].join('|'),
);

/** One plain space between words, and before the time in "2027-01-08T15:00" and "Fri3pm". */
export function evenlySpaced(text: string): string {
  return text.replace(GAPS, ' ').trim();
}

/** Lower case, with plain digits, dashes and apostrophes. Each character keeps its position. */
export function plainCopy(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replace(/[\u2010-\u2015\u2212\u301c\ufe58\ufe63~]/g, '-')
    .replace(/\u2019/g, "'");
}

/** Covers addresses and set phrases whose words would otherwise be read as dates. */
export function withoutLookalikes(text: string): string {
  return text.replace(LOOKALIKES, (words) => 'x'.repeat(words.length));
}
