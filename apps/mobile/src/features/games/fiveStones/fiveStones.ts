import { randomStream } from '@mistleaf/almanac/chance/random';

import { indices } from '../board/grid';
import type { Ending, GameState, Rules } from '../frame/rules';
import { fiveOf, openLines, SIDE, type Stone, type Stones } from './lines';
import { replyTo } from './reply';

/** The player has black and goes first. The phone has white. */
interface Match extends GameState {
  stones: Stones;
  aimed: number | null;
  lastReply: number | null;
}

function deal(seed: string): Match {
  const stones = indices(SIDE * SIDE).map(() => null);
  return { seed, score: 0, stones, aimed: null, lastReply: null };
}

function endingOf({ stones }: Match): Ending | null {
  if (fiveOf(stones, 'black')) return 'won';
  if (fiveOf(stones, 'white')) return 'lost';
  return openLines(stones).length === 0 ? 'drawn' : null;
}

function withStone(stones: Stones, point: number, stone: Stone): Stones {
  return stones.map((there, each) => (each === point ? stone : there));
}

function withReply(match: Match): Match {
  const reply = replyTo(match.stones, randomStream(match.seed).fork(match.score));
  return { ...match, stones: withStone(match.stones, reply, 'white'), lastReply: reply };
}

/** Points are narrower than a thumb, so the first tap only aims, and a second sets the stone. */
function tapPoint(match: Match, point: number): Match {
  if (match.stones[point] !== null) return match;
  if (match.aimed !== point) return { ...match, aimed: point, lastReply: null };
  const stones = withStone(match.stones, point, 'black');
  const played = { ...match, score: match.score + 1, stones, aimed: null };
  return endingOf(played) ? played : withReply(played);
}

export const fiveStones: Rules<Match, number> = {
  id: 'fiveStones',
  better: 'lower',
  deal,
  play: tapPoint,
  endingOf,
};
