import { expect, it } from 'vitest';

import { after, forEveryDeal } from '../testing/playing';
import { solveTray } from '../testing/solvers';
import { GAP, slidingLandscape } from './slidingLandscape';

const { play, endingOf } = slidingLandscape;
const tray = { seed: '', score: 0, tiles: [0, 1, 2, GAP, 3, 4, 5, 6, 7] };

it('can always be solved', () => {
  forEveryDeal(slidingLandscape, (dealt) => {
    expect(endingOf(after(slidingLandscape, dealt, solveTray(dealt)))).toBe('won');
  });
});

it('slides a tile into the gap next to it', () => {
  expect(play(tray, 0).tiles).toEqual([GAP, 1, 2, 0, 3, 4, 5, 6, 7]);
});

it('pushes two tiles along, as two moves', () => {
  expect(play(tray, 5)).toMatchObject({ tiles: [0, 1, 2, 3, 4, GAP, 5, 6, 7], score: 2 });
});

it('does not slide a tile round the end of a row', () => {
  expect(play(tray, 2)).toBe(tray);
});
