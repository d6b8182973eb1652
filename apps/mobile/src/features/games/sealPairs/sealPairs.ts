import { randomStream } from '@mistleaf/almanac/chance/random';
import { shuffled } from '@mistleaf/almanac/chance/shuffled';
import { STAMP_COUNT } from '@mistleaf/almanac/stamps/stamp';

import { indices } from '../board/grid';
import type { GameState, Rules } from '../frame/rules';

export const SIDE = 4;
export const PAIR_COUNT = (SIDE * SIDE) / 2;

interface Spread extends GameState {
  /** The stamp on the card in each cell. */
  stampIds: number[];
  /** The cells of this turn. Two that differ stay face up until the next turn begins. */
  turned: number[];
  /** The stamps whose pairs are found. */
  found: number[];
}

function deal(seed: string): Spread {
  const random = randomStream(seed);
  const everyStamp = indices(STAMP_COUNT).map((index) => index + 1);
  const chosen = shuffled(everyStamp, random).slice(0, PAIR_COUNT);
  const stampIds = shuffled([...chosen, ...chosen], random);
  return { seed, score: 0, stampIds, turned: [], found: [] };
}

function turnOver(spread: Spread, cell: number): Spread {
  const { stampIds, turned, found, score } = spread;
  if (found.includes(stampIds[cell])) return spread;
  if (turned.length !== 1) return { ...spread, turned: [cell] };

  const [first] = turned;
  if (cell === first) return spread;
  const isPair = stampIds[cell] === stampIds[first];
  return {
    ...spread,
    score: score + 1,
    turned: [first, cell],
    found: isPair ? [...found, stampIds[cell]] : found,
  };
}

export const sealPairs: Rules<Spread, number> = {
  id: 'sealPairs',
  better: 'lower',
  deal,
  play: turnOver,
  endingOf: ({ found }) => (found.length === PAIR_COUNT ? 'won' : null),
};
