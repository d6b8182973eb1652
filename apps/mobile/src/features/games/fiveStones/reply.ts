import type { Random } from '@mistleaf/almanac/chance/random';

import { indices } from '../board/grid';
import { openLines, type Stones } from './lines';

// What a line is worth to white, by how many stones are in it. Making five outweighs any number
// of blocks, and blocking four outweighs any number of lesser lines. Blocking two is worth little,
// which leaves the player room to attack.
const WORTH_BUILDING = [7, 35, 200, 6_000, 100_000_000];
const WORTH_BLOCKING = [0, 15, 40, 5_000, 1_000_000];

/** Chance raises a point's worth by up to this share, so one winning line won't win every match. */
const WHIM = 0.3;

/**
 * White's move: the empty point whose open lines are worth most. It looks no further ahead, so it
 * answers at once, and can be beaten by two threats made with one stone.
 */
export function replyTo(stones: Stones, random: Random): number {
  const worth = stones.map(() => 0);
  for (const { points, black, white } of openLines(stones)) {
    const lineWorth = black > 0 ? WORTH_BLOCKING[black] : WORTH_BUILDING[white];
    for (const point of points) worth[point] += lineWorth;
  }
  const empty = indices(stones.length).filter((point) => stones[point] === null);
  const appeal = empty.map((point) => worth[point] * random.between(1, 1 + WHIM));
  return empty[appeal.indexOf(Math.max(...appeal))];
}
