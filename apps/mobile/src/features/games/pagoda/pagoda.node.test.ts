import fc from 'fast-check';
import { expect, it } from 'vitest';

import { after, forEveryDeal } from '../testing/playing';
import { solveYard } from '../testing/solvers';
import { pagoda } from './pagoda';

const yard = { ...pagoda.deal(''), stacks: [[2, 3, 4, 5], [1], []] };
const tapping = (...posts) => after(pagoda, yard, posts);

it('can always be solved, in 31 moves at the fewest', () => {
  forEveryDeal(pagoda, (dealt) => {
    const end = after(pagoda, dealt, solveYard(dealt));
    expect([pagoda.endingOf(end), end.score]).toEqual(['won', 31]);
  });
});

it('never has a roof on a smaller one, whatever is tapped', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.array(fc.nat(2), { size: 'medium' }), (seed, taps) => {
      const { stacks } = after(pagoda, pagoda.deal(seed), taps);
      expect(stacks).toEqual(stacks.map((stack) => [...stack].sort()));
    }),
  );
});

it('moves the top roof to the post tapped next', () => {
  expect(tapping(0, 2)).toMatchObject({ stacks: [[3, 4, 5], [1], [2]], score: 1 });
});

it('keeps a refused roof in the air', () => {
  expect(tapping(0, 1)).toEqual({ ...yard, lifted: 0, refused: true });
});

it('counts no move for a roof put back', () => {
  expect(tapping(0, 0)).toEqual(yard);
});

it('lifts nothing from a bare post', () => {
  expect(tapping(2)).toBe(yard);
});

it('is not won by a whole pagoda on another post', () => {
  expect(pagoda.endingOf(tapping(1, 0))).toBeNull();
});
