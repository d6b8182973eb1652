import { expect, it } from 'vitest';

import { after, forEveryDeal } from '../testing/playing';
import { solvePairs } from '../testing/solvers';
import { sealPairs } from './sealPairs';

const stampIds = [1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7, 7, 8, 8];
const turning = (...cells) => after(sealPairs, { ...sealPairs.deal(''), stampIds }, cells);

it('can always be won in eight turns', () => {
  forEveryDeal(sealPairs, (spread) => {
    const end = after(sealPairs, spread, solvePairs(spread));
    expect([sealPairs.endingOf(end), end.score]).toEqual(['won', 8]);
  });
});

it('pairs two cards with the same seal', () => {
  expect(turning(2, 3).found).toEqual([2]);
});

it('leaves two different cards face up', () => {
  expect(turning(0, 2)).toMatchObject({ turned: [0, 2], found: [], score: 1 });
});

it('turns them back as the next turn begins', () => {
  expect(turning(0, 2, 5).turned).toEqual([5]);
});

it('does not pair a card with itself', () => {
  expect(turning(0, 0)).toEqual(turning(0));
});

it('ignores a card that is already paired', () => {
  expect(turning(0, 1, 4, 0)).toEqual(turning(0, 1, 4));
});
