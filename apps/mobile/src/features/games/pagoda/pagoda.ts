import { randomStream } from '@mistleaf/almanac/chance/random';
import { shuffled } from '@mistleaf/almanac/chance/shuffled';

import { indices } from '../board/grid';
import type { GameState, Rules } from '../frame/rules';

export const ROOF_COUNT = 5;
const POSTS = indices(3);
export const GOAL_POST = 2;

export interface Yard extends GameState {
  /** The roofs on each post, from the top down. A roof is known by its size, from 1. */
  stacks: number[][];
  /** The post whose top roof is in the air. */
  lifted: number | null;
  /** Whether the last tap tried to set that roof on a smaller one. */
  refused: boolean;
}

/**
 * Scatters the roofs, largest first, so that each lies off the post where it is first needed.
 * Every deal then takes as many moves as shifting a whole pagoda, and so bests can be compared.
 */
function deal(seed: string): Yard {
  const random = randomStream(seed);
  const stacks = POSTS.map((): number[] => []);
  let neededOn = GOAL_POST;
  for (let roof = ROOF_COUNT; roof >= 1; roof--) {
    const others = POSTS.filter((post) => post !== neededOn);
    const [post, spare] = shuffled(others, random);
    stacks[post].unshift(roof);
    neededOn = spare;
  }
  return { seed, score: 0, stacks, lifted: null, refused: false };
}

function setDown(yard: Yard, from: number, to: number): Yard {
  if (from === to) return { ...yard, lifted: null, refused: false };
  const [roof, ...beneath] = yard.stacks[from];
  if (yard.stacks[to].some((other) => other < roof)) return { ...yard, refused: true };
  const stacks = [...yard.stacks];
  stacks[from] = beneath;
  stacks[to] = [roof, ...stacks[to]];
  return { ...yard, score: yard.score + 1, stacks, lifted: null, refused: false };
}

function tapPost(yard: Yard, post: number): Yard {
  if (yard.lifted !== null) return setDown(yard, yard.lifted, post);
  return yard.stacks[post].length > 0 ? { ...yard, lifted: post } : yard;
}

export const pagoda: Rules<Yard, number> = {
  id: 'pagoda',
  better: 'lower',
  deal,
  play: tapPost,
  endingOf: ({ stacks }) => (stacks[GOAL_POST].length === ROOF_COUNT ? 'won' : null),
};
