import type { Random } from '@mistleaf/almanac/chance/random';

import { distanceBetween, DOWN, type Point, turnBetween, UP } from '../../ink/geometry';
import { clamp, mix, sideInTurn, times } from '../../ink/numbers';
import { headingAlong, pointAlong } from '../../ink/path';
import { elbows, girthAt, type Limb, limbThrough } from './limb';

/** How a kind of tree branches. Angles are in radians. */
export interface Habit {
  /** The share of the trunk below its first bough. */
  clearTrunk: number;
  /** How many boughs leave the trunk. */
  boughs: number;
  /** The lowest bough's length, as a share of the trunk's. */
  reach: number;
  fork: number;
  kink: number;
  /** Twigs curl towards this heading: up like stag horns, or down like crab claws. */
  twigsSeek: number;
  /** The share of the way that they get there. */
  curl: number;
}

export const HABITS = {
  spreading: {
    clearTrunk: 0.3,
    boughs: 6,
    reach: 0.7,
    fork: 1,
    kink: 0.46,
    twigsSeek: UP,
    curl: 0.5,
  },
  upright: {
    clearTrunk: 0.4,
    boughs: 8,
    reach: 0.42,
    fork: 0.85,
    kink: 0.38,
    twigsSeek: UP,
    curl: 0.6,
  },
  sparse: {
    clearTrunk: 0.42,
    boughs: 9,
    reach: 0.23,
    fork: 0.95,
    kink: 0.36,
    twigsSeek: UP,
    curl: 0.65,
  },
  slender: {
    clearTrunk: 0.4,
    boughs: 10,
    reach: 0.3,
    fork: 0.6,
    kink: 0.3,
    twigsSeek: UP,
    curl: 0.5,
  },
  crabClaw: {
    clearTrunk: 0.36,
    boughs: 6,
    reach: 0.55,
    fork: 1.05,
    kink: 0.58,
    twigsSeek: DOWN,
    curl: 0.8,
  },
} satisfies Record<string, Habit>;

export type HabitName = keyof typeof HABITS;

interface Growth {
  random: Random;
  habit: Habit;
  /** The length of the last twigs, in pixels. */
  twig: number;
  /** The cells of a grid that wood already crosses. */
  taken: Set<number>;
}

const TRIES_FOR_ROOM = 4;
/** A branch is left out if more than this share of it would lie over other wood. */
const MOST_CROWDING = 0.34;
/** In pixels. */
const FINEST = { girth: 1.8, tipGirth: 0.8 };
/** More than could ever cross the page, so that no two cells share a number. */
const CELLS_IN_A_ROW = 4096;

function cellOf({ twig }: Growth, { x, y }: Point): number {
  const cell = twig * 0.3;
  return Math.round(y / cell) * CELLS_IN_A_ROW + Math.round(x / cell);
}

function takeRoom(growth: Growth, limb: Limb): void {
  for (const point of limb.spine) growth.taken.add(cellOf(growth, point));
}

function crowdingOf(growth: Growth, { spine }: Limb): number {
  const outer = spine.filter((point) => distanceBetween(point, spine[0]) > growth.twig * 0.35);
  return outer.filter((point) => growth.taken.has(cellOf(growth, point))).length / spine.length;
}

interface Bud {
  along: number;
  /** -1 to its parent's left, 1 to its right. */
  side: number;
  length: number;
}

function sprout({ random, habit, twig }: Growth, parent: Limb, bud: Bud): Limb {
  const { along, side, length } = bud;
  const heading = headingAlong(parent.spine, along) + side * habit.fork * random.between(0.6, 1.25);
  const isTwig = length < twig * 2;
  const turn = isTwig
    ? turnBetween(heading, habit.twigsSeek) * habit.curl
    : turnBetween(heading, UP) * random.between(-0.45, 0.4);
  const joints = elbows(random, pointAlong(parent.spine, along), {
    heading,
    turn,
    length,
    runs: clamp(Math.round(2 + length / twig / 1.3), 3, 8),
    kink: isTwig ? 0.24 : habit.kink,
  });
  const girth = Math.max(
    FINEST.girth,
    Math.min(girthAt(parent, along) * 0.72, 0.8 + length * 0.055),
  );
  return limbThrough(joints, { girth, tipGirth: FINEST.tipGirth });
}

type Branching = Pick<Habit, 'clearTrunk' | 'boughs' | 'reach'>;

function branchOut(growth: Growth, parent: Limb, { clearTrunk, boughs, reach }: Branching): Limb[] {
  const { random, twig } = growth;
  const oddSide = random.sign();
  return times(boughs, (turn): Limb[] => {
    const height = (turn + random.between(0, 0.7)) / boughs;
    const length = parent.length * reach * mix(1, 0.3, height) * random.between(0.5, 1.25);
    const bud = {
      along: mix(clearTrunk, 0.95, height),
      side: sideInTurn(turn, oddSide),
      length: Math.max(length, twig * random.between(0.55, 1)),
    };
    const [roomiest] = times(TRIES_FOR_ROOM, () => sprout(growth, parent, bud)).sort(
      (first, second) => crowdingOf(growth, first) - crowdingOf(growth, second),
    );
    if (crowdingOf(growth, roomiest) > MOST_CROWDING) return [];
    takeRoom(growth, roomiest);
    return [roomiest];
  }).flat();
}

/** What a trunk grows above the boughs that its scene draws. */
const UPPER_BOUGHS: Branching = { clearTrunk: 0.7, boughs: 6, reach: 0.22 };
/** Without these last forks a tree ends in a spike. */
const SUMMIT: Branching = { clearTrunk: 0.9, boughs: 3, reach: 0.1 };

interface Framework {
  trunk: Limb;
  /** Boughs that are already placed. Without them the trunk grows its own. */
  boughs?: Limb[];
  habit: Habit;
  twig: number;
}

/** All of a tree's wood above its trunk. Boughs take their room first, and twigs what is left. */
export function growBranches(random: Random, { trunk, boughs, habit, twig }: Framework): Limb[] {
  const growth = { random, habit, twig, taken: new Set<number>() };
  for (const limb of [trunk, ...(boughs ?? [])]) takeRoom(growth, limb);

  const branches = [
    ...(boughs ?? []),
    ...branchOut(growth, trunk, boughs ? UPPER_BOUGHS : habit),
    ...branchOut(growth, trunk, SUMMIT),
  ];
  for (let next = 0; next < branches.length; next++) {
    const size = branches[next].length / twig;
    if (size < 1.15) continue;
    const forks = { clearTrunk: 0.3, boughs: Math.round(clamp(size * 1.1, 1, 7)), reach: 0.52 };
    branches.push(...branchOut(growth, branches[next], forks));
  }
  return branches;
}
