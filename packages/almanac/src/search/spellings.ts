import Fuse from 'fuse.js';

const WORD_BREAKS = /[\s.,;:!?()[\]"“”/\-\u2010-\u2015、。]+/;

/** A shorter word is one slip away from too many others. */
const SHORTEST_WITH_ONE_SLIP = 5;
const SHORTEST_WITH_TWO_SLIPS = 7;
/** Fuse cuts a longer pattern into pieces and accepts a match on any one of them. */
const LONGEST_PATTERN = 32;

export function distinctWords(text: string): string[] {
  return [...new Set(text.split(WORD_BREAKS))].filter((word) => word !== '');
}

/** The known words that `word` may be a slip for. Numbers and first letters must be right. */
export function nearSpellings(word: string, knownWords: readonly string[]): string[] {
  const { length } = word;
  if (length < SHORTEST_WITH_ONE_SLIP || length > LONGEST_PATTERN || /\d/.test(word)) return [];

  const slips = length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const candidates = knownWords.filter((known) => known[0] === word[0]);
  const fuse = new Fuse(candidates, { threshold: slips / length, ignoreLocation: true });
  return fuse.search(word).map(({ item }) => item);
}
