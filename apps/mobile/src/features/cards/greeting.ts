import { characterCount, fitsIn, TITLE_LIMIT } from '@mistleaf/almanac/records/fields';
import * as v from 'valibot';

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

export const GreetingSchema = v.pipe(
  v.string(),
  v.transform(tidyGreeting),
  v.nonEmpty(en.cards.noGreeting),
  v.check((text) => fitsIn(TITLE_LIMIT, text), en.cards.tooLong(TITLE_LIMIT)),
  v.check((text) => text.split('\n').length <= MOST_LINES, en.cards.tooManyLines(MOST_LINES)),
);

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
