import { randomStream } from '@mistleaf/almanac/chance/random';
import { shuffled } from '@mistleaf/almanac/chance/shuffled';

import { indices, spotOf, stepsBetween } from '../board/grid';
import type { GameState, Rules } from '../frame/rules';

export const SIDE = 3;
export const TILE_COUNT = SIDE * SIDE - 1;
/** The gap belongs in the last cell. */
export const GAP = TILE_COUNT;

/** No deal is nearer to whole than this many moves, so a best is never mere luck. */
const LEAST_MOVES = 14;

interface Tray extends GameState {
  /** What lies in each cell. A tile is known by the cell where it belongs. */
  tiles: number[];
}

/** With an odd side, a slide never changes whether the count of pairs out of order is even. */
function isSolvable(tiles: number[]): boolean {
  const order = tiles.filter((tile) => tile !== GAP);
  const outOfOrder = order.flatMap((tile, at) => order.slice(at).filter((later) => later < tile));
  return outOfOrder.length % 2 === 0;
}

function stepsFromWhole(tiles: number[]): number {
  const steps = indices(TILE_COUNT).map((tile) => stepsBetween(tile, tiles.indexOf(tile), SIDE));
  return steps.reduce((sum, each) => sum + each);
}

function deal(seed: string): Tray {
  const random = randomStream(seed);
  let tiles = indices(SIDE * SIDE);
  while (!isSolvable(tiles) || stepsFromWhole(tiles) < LEAST_MOVES) tiles = shuffled(tiles, random);
  return { seed, score: 0, tiles };
}

/** A tile in line with the gap pushes any tile between them. Each one counts as a move. */
function slide(tray: Tray, cell: number): Tray {
  const gap = tray.tiles.indexOf(GAP);
  const sameRow = spotOf(cell, SIDE).row === spotOf(gap, SIDE).row;
  const sameColumn = spotOf(cell, SIDE).column === spotOf(gap, SIDE).column;
  if (cell === gap || !(sameRow || sameColumn)) return tray;

  const nearest = gap + Math.sign(cell - gap) * (sameRow ? 1 : SIDE);
  const tiles = [...tray.tiles];
  tiles[gap] = tiles[nearest];
  tiles[nearest] = GAP;
  return slide({ ...tray, score: tray.score + 1, tiles }, cell);
}

export function countInPlace({ tiles }: Tray): number {
  return tiles.filter((tile, cell) => tile !== GAP && tile === cell).length;
}

export const slidingLandscape: Rules<Tray, number> = {
  id: 'slidingLandscape',
  better: 'lower',
  deal,
  play: slide,
  endingOf: (tray) => (countInPlace(tray) === TILE_COUNT ? 'won' : null),
};
