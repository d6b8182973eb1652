import { expect, it } from 'vitest';

import { after, forEveryDeal } from '../testing/playing';
import { solveYear } from '../testing/solvers';
import { handOf, turnOfYear } from './turnOfYear';

const RAIN_WATER = 330;
const SPRING_EQUINOX = 0;
const MAJOR_COLD = 300;

const hands = [
  [MAJOR_COLD, 90, SPRING_EQUINOX, 270, RAIN_WATER, 180],
  [45, 30, 15, 60, 75, 105],
];
const tapping = (...terms) => after(turnOfYear, { ...turnOfYear.deal(''), hands }, terms);

it('can always be won without a slip', () => {
  forEveryDeal(turnOfYear, (year) => {
    const end = after(turnOfYear, year, solveYear(year));
    expect([turnOfYear.endingOf(end), end.score]).toEqual(['won', 0]);
  });
});

it('never deals a hand that is already in order', () => {
  function checkHands(year) {
    for (const hand of year.hands) expect(hand).not.toEqual(solveYear({ hands: [hand] }));
  }
  forEveryDeal(turnOfYear, checkHands, 2000);
});

it('starts the year in spring, not in January or at the equinox', () => {
  expect(tapping(MAJOR_COLD, SPRING_EQUINOX, RAIN_WATER).placed).toEqual([RAIN_WATER]);
});

it('counts one slip for a term tapped too soon, however often', () => {
  expect(tapping(MAJOR_COLD, MAJOR_COLD).score).toBe(1);
});

it('ignores a term that is already placed', () => {
  expect(tapping(RAIN_WATER, RAIN_WATER)).toEqual(tapping(RAIN_WATER));
});

it('brings the next hand once six are placed', () => {
  expect(handOf(tapping(RAIN_WATER, SPRING_EQUINOX, 90, 180, 270, MAJOR_COLD))).toEqual(hands[1]);
});
