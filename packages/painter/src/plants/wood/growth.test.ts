import { randomStream } from '@mistleaf/almanac/chance/random';
import { expect, it } from 'vitest';

import { distanceBetween } from '../../ink/geometry';
import { headingAlong, through } from '../../ink/path';
import { growBranches, type Habit, HABITS } from './growth';
import { limbThrough } from './limb';

const TWIG = 20;
const trunk = limbThrough(through('600,1000 620,750 600,500'), { girth: 30, tipGirth: 2 });

function grow(habit: Habit) {
  return growBranches(randomStream('tree'), { trunk, habit, twig: TWIG });
}

function shareOfTwigsPointingUp(habit: Habit) {
  const twigs = grow(habit).filter((limb) => limb.length < TWIG);
  return twigs.filter(({ spine }) => headingAlong(spine, 1) < 0).length / twigs.length;
}

it('springs every branch from older wood that is at least as thick', () => {
  const branches = grow(HABITS.spreading);
  const loose = branches.filter(
    (branch, place) =>
      ![trunk, ...branches.slice(0, place)].some(
        ({ girth, spine }) =>
          girth >= branch.girth &&
          spine.some((point) => distanceBetween(point, branch.spine[0]) < 2),
      ),
  );
  expect(branches.length).toBeGreaterThan(50);
  expect(loose).toEqual([]);
});

it('curls stag-horn twigs upward', () => {
  expect(shareOfTwigsPointingUp(HABITS.upright)).toBeGreaterThan(0.7);
});

it('curls crab-claw twigs downward', () => {
  expect(shareOfTwigsPointingUp(HABITS.crabClaw)).toBeLessThan(0.2);
});
