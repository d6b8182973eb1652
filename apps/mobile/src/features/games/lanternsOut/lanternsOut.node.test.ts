import { expect, it } from 'vitest';

import { indices } from '../board/grid';
import { after, forEveryDeal } from '../testing/playing';
import { solveStreet } from '../testing/solvers';
import { lanternsOut } from './lanternsOut';

function litBy(...taps) {
  const dark = { seed: '', score: 0, lit: Array(25).fill(false) };
  const { lit } = after(lanternsOut, dark, taps);
  return indices(25).filter((cell) => lit[cell]);
}

it('can always be solved, in six taps at the fewest', () => {
  forEveryDeal(lanternsOut, (street) => {
    const end = after(lanternsOut, street, solveStreet(street));
    expect([lanternsOut.endingOf(end), end.score]).toEqual(['won', 6]);
  });
});

it('switches a lantern and the four next to it', () => {
  expect(litBy(12)).toEqual([7, 11, 12, 13, 17]);
});

it('does not reach round the edge of the street', () => {
  expect(litBy(4)).toEqual([3, 4, 9]);
});

it('undoes a tap with a second tap', () => {
  expect(litBy(8, 8)).toEqual([]);
});
