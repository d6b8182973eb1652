import { characterCount, fitsIn, TITLE_LIMIT } from '@mistleaf/almanac/records/fields';

import type { Fault } from '../../components/editors/faults';
import { en } from '../../locales/en';

const MOST_LINES = 6;

/** Letters past Latin Extended-A, leaving out punctuation, symbols and emoji. */
const BEYOND_LATIN = /[\u0180-\u1fff\u2e80-\ud7ff]/;

/** Chinese characters, kana and Hangul. */
const DOUBLE_WIDTH = /[\u2e80-\ud7ff]/g;

/** The greeting as the card prints it, with no blank lines and no spaces round a line. */
export function tidyGreeting(typed: string): string {
  const lines = typed.normalize('NFC').split('\n');
  return lines
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}

export function greetingFault(typed: string): Fault {
  const greeting = tidyGreeting(typed);
  if (greeting === '') return en.cards.noGreeting;
  if (!fitsIn(TITLE_LIMIT, greeting)) return en.cards.tooLong(TITLE_LIMIT);
  return greeting.split('\n').length > MOST_LINES ? en.cards.tooManyLines(MOST_LINES) : undefined;
}

/** In the card's own points. A longer greeting is set smaller. */
export function greetingSize(greeting: string): number {
  const width = characterCount(greeting) + (greeting.match(DOUBLE_WIDTH)?.length ?? 0);
  if (width <= 14) return 31;
  return width <= 60 ? 23 : 17;
}

/** The bundled serif has only a few Chinese characters, so other scripts would come out patchy. */
export function isLatin(greeting: string): boolean {
  return !BEYOND_LATIN.test(greeting);
}
