import { randomStream } from '@mistleaf/almanac/chance/random';

import { columnsOf, indices, rowsOf } from '../board/grid';
import type { Ending, GameState, Rules } from '../frame/rules';

export const SIDE = 4;
export const FULL_NIGHT = 15;
const FIRST_NIGHT = 1;
const NIGHTS_A_MERGE = 2;
const ODDS_OF_OLDER_MOON = 0.1;

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export interface Moon {
  /** Its turn in the order of rising, from 1. */
  id: number;
  cell: number;
  /** The night of the lunar month that it shows: 1, 3, 5 and so on to 15. */
  night: number;
}

export interface Sky extends GameState {
  moons: Moon[];
  risenCount: number;
}

/** Each line of cells starts at the edge that the moons slide to. */
const LINES: Record<Direction, number[][]> = {
  left: rowsOf(SIDE),
  right: rowsOf(SIDE).map((row) => row.reverse()),
  up: columnsOf(SIDE),
  down: columnsOf(SIDE).map((column) => column.reverse()),
};

export function moonIn({ moons }: Sky, cell: number): Moon | undefined {
  return moons.find((moon) => moon.cell === cell);
}

export function fullestNight({ moons }: Sky): number {
  return Math.max(...moons.map(({ night }) => night));
}

function withRisenMoon(sky: Sky): Sky {
  const id = sky.risenCount + 1;
  const random = randomStream(sky.seed).fork(id);
  const cell = random.pick(indices(SIDE * SIDE).filter((each) => !moonIn(sky, each)));
  const night = random.chance(ODDS_OF_OLDER_MOON) ? FIRST_NIGHT + NIGHTS_A_MERGE : FIRST_NIGHT;
  return { ...sky, moons: [...sky.moons, { id, cell, night }], risenCount: id };
}

/** A moon merges at most once in a slide, and scores the night that it becomes. */
function slideLine(sky: Sky, line: number[]): { moons: Moon[]; points: number } {
  const waiting = line.flatMap((cell) => moonIn(sky, cell) ?? []);
  const moons: Moon[] = [];
  let points = 0;
  while (waiting.length > 0) {
    const [front, behind] = waiting;
    const cell = line[moons.length];
    if (front.night === behind?.night) {
      const night = front.night + NIGHTS_A_MERGE;
      moons.push({ id: behind.id, cell, night });
      points += night;
      waiting.splice(0, 2);
    } else {
      moons.push({ ...front, cell });
      waiting.shift();
    }
  }
  return { moons, points };
}

function slide(sky: Sky, direction: Direction): Sky {
  const lines = LINES[direction].map((line) => slideLine(sky, line));
  const moons = lines.flatMap((line) => line.moons);
  if (moons.every(({ id, cell }) => moonIn(sky, cell)?.id === id)) return sky;
  const score = lines.reduce((sum, { points }) => sum + points, sky.score);
  return withRisenMoon({ ...sky, moons, score });
}

function deal(seed: string): Sky {
  return withRisenMoon(withRisenMoon({ seed, score: 0, moons: [], risenCount: 0 }));
}

function endingOf(sky: Sky): Ending | null {
  if (fullestNight(sky) === FULL_NIGHT) return 'won';
  return DIRECTIONS.every((direction) => slide(sky, direction) === sky) ? 'lost' : null;
}

export const moonMerge: Rules<Sky, Direction> = {
  id: 'moonMerge',
  better: 'higher',
  deal,
  play: slide,
  endingOf,
};
