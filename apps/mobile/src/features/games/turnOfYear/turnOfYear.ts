import { randomStream } from '@mistleaf/almanac/chance/random';
import { shuffled } from '@mistleaf/almanac/chance/shuffled';
import { TERM_LONGITUDES } from '@mistleaf/almanac/solarTerms/solarTerms';

import { indices } from '../board/grid';
import type { GameState, Rules } from '../frame/rules';

const HAND_SIZE = 6;
const HAND_COUNT = TERM_LONGITUDES.length / HAND_SIZE;

/** A term is known by its longitude. */
export interface Year extends GameState {
  /** All the terms, in hands that are played one after another. */
  hands: number[][];
  placed: number[];
  /** The terms tapped too soon since the last was placed. Each is one slip. */
  tooSoon: number[];
}

function inYearOrder(terms: number[]): number[] {
  return TERM_LONGITUDES.filter((term) => terms.includes(term));
}

function outOfOrder(hand: number[]): number[] {
  const isInOrder = inYearOrder(hand).every((term, at) => term === hand[at]);
  return isInOrder ? [...hand].reverse() : hand;
}

function deal(seed: string): Year {
  const pack = shuffled(TERM_LONGITUDES, randomStream(seed));
  const hands = indices(HAND_COUNT).map((at) => pack.slice(at * HAND_SIZE, (at + 1) * HAND_SIZE));
  return { seed, score: 0, hands: hands.map(outOfOrder), placed: [], tooSoon: [] };
}

/** The last hand stays on the table when the game is over. */
export function handOf({ hands, placed }: Year): number[] {
  return hands[Math.min(Math.floor(placed.length / HAND_SIZE), HAND_COUNT - 1)];
}

function tapTerm(year: Year, term: number): Year {
  const { placed, tooSoon, score } = year;
  const [earliest, ...later] = inYearOrder(handOf(year)).filter((each) => !placed.includes(each));
  if (term === earliest) return { ...year, placed: [...placed, term], tooSoon: [] };
  if (!later.includes(term) || tooSoon.includes(term)) return year;
  return { ...year, score: score + 1, tooSoon: [...tooSoon, term] };
}

export const turnOfYear: Rules<Year, number> = {
  id: 'turnOfYear',
  better: 'lower',
  deal,
  play: tapTerm,
  endingOf: ({ placed }) => (placed.length === TERM_LONGITUDES.length ? 'won' : null),
};
