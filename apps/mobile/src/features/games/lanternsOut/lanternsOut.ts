import { randomStream } from '@mistleaf/almanac/chance/random';
import { shuffled } from '@mistleaf/almanac/chance/shuffled';

import { indices, stepsBetween } from '../board/grid';
import type { GameState, Rules } from '../frame/rules';

export const SIDE = 5;

/** It takes twelve different taps to cancel out on this board, so no fewer can undo these six. */
const DEALING_TAPS = 6;

interface Street extends GameState {
  lit: boolean[];
}

function switchedAround(lit: boolean[], tapped: number): boolean[] {
  return lit.map((isLit, cell) => (stepsBetween(cell, tapped, SIDE) <= 1 ? !isLit : isLit));
}

/** Lights a dark street by tapping it, so the same taps put it out again. */
function deal(seed: string): Street {
  const cells = indices(SIDE * SIDE);
  const taps = shuffled(cells, randomStream(seed)).slice(0, DEALING_TAPS);
  const dark = cells.map(() => false);
  return { seed, score: 0, lit: taps.reduce(switchedAround, dark) };
}

function tapLantern(street: Street, cell: number): Street {
  return { ...street, score: street.score + 1, lit: switchedAround(street.lit, cell) };
}

export const lanternsOut: Rules<Street, number> = {
  id: 'lanternsOut',
  better: 'lower',
  deal,
  play: tapLantern,
  endingOf: ({ lit }) => (lit.includes(true) ? null : 'won'),
};
