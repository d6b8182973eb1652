import { expect, it } from 'vitest';

import { after, forEveryDeal } from '../testing/playing';
import { solveSky } from '../testing/solvers';
import { moonMerge } from './moonMerge';

const { play, endingOf } = moonMerge;

/** From the night in each cell, with 0 for none. */
function skyOf(...nights) {
  const moons = nights.flatMap((night, cell) => (night ? { id: cell + 1, cell, night } : []));
  return { seed: 'mist', score: 0, moons, risenCount: 16 };
}

/** The night in each cell after a slide, without the moon that then rises. */
function slid(sky, direction) {
  const older = play(sky, direction).moons.filter(({ id }) => id <= sky.risenCount);
  return Object.fromEntries(older.map(({ cell, night }) => [cell, night]));
}

it('is won by a player who looks three slides ahead', () => {
  const checkWon = (sky) => expect(endingOf(after(moonMerge, sky, solveSky(sky)))).toBe('won');
  forEveryDeal(moonMerge, checkWon, 10);
});

it.each([
  ['left', 4],
  ['right', 7],
  ['up', 1],
  ['down', 13],
])('slides a moon %s to the edge', (direction, cell) => {
  expect(slid(skyOf(0, 0, 0, 0, 0, 7), direction)).toEqual({ [cell]: 7 });
});

it('waxes two alike into one', () => {
  expect(slid(skyOf(5, 0, 0, 5), 'left')).toEqual({ 0: 7 });
});

it('merges the two of three that are nearest the edge', () => {
  expect(slid(skyOf(1, 1, 1, 0), 'right')).toEqual({ 2: 1, 3: 3 });
});

it('merges a moon only once in a slide', () => {
  expect(slid(skyOf(1, 1, 3, 0), 'left')).toEqual({ 0: 3, 1: 3 });
});

it('scores the night of each merged moon', () => {
  expect(play(skyOf(1, 1, 5, 5), 'left').score).toBe(3 + 7);
});

it('raises a moon in a free cell after a slide', () => {
  const crowded = skyOf(0, 5, 7, 5, 5, 7, 5, 7, 7, 5, 7, 5, 5, 7, 5, 7);
  expect(play(crowded, 'left').moons.at(-1)).toMatchObject({ id: 17, cell: 3 });
});

it('ignores a slide that moves nothing', () => {
  const sky = skyOf(1, 3);
  expect(play(sky, 'left')).toBe(sky);
});

it('is won by the fifteenth night', () => {
  expect(endingOf(play(skyOf(13, 13), 'left'))).toBe('won');
});

it('is lost when no moon can move', () => {
  expect(endingOf(skyOf(7, 5, 7, 5, 5, 7, 5, 7, 7, 5, 7, 5, 5, 7, 5, 7))).toBe('lost');
});

it('goes on in a full sky that has a merge left', () => {
  expect(endingOf(skyOf(9, 9, 7, 5, 5, 7, 5, 7, 7, 5, 7, 5, 5, 7, 5, 7))).toBeNull();
});
