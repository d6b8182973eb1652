import { describe, expect, it } from 'vitest';

import { indices } from '../board/grid';
import { after, forEveryDeal, movesToTheEnd } from '../testing/playing';
import { mirrorThePhone } from '../testing/solvers';
import { fiveStones } from './fiveStones';

const { deal, play, endingOf } = fiveStones;

/** Points count from 0 in rows of nine, so 40 is the middle. */
function matchWith({ black = [], white = [] }) {
  const match = deal('mist');
  for (const point of black) match.stones[point] = 'black';
  for (const point of white) match.stones[point] = 'white';
  return match;
}

const setStone = (match, point) => after(fiveStones, match, [point, point]);

it('sets no stone while the aim moves', () => {
  const match = after(fiveStones, deal('mist'), [40, 41]);
  expect(match).toEqual({ ...deal('mist'), aimed: 41 });
});

it('answers a black stone with one white', () => {
  const { stones } = setStone(deal('mist'), 40);
  expect(stones.filter(Boolean).sort()).toEqual(['black', 'white']);
});

it('ignores a point that is taken', () => {
  const match = matchWith({ white: [40] });
  expect(play(match, 40)).toBe(match);
});

it.each([
  ['across', [76, 77, 78, 79], 80],
  ['down', [0, 9, 18, 27], 36],
  ['down to the right', [40, 50, 70, 80], 60],
  ['down to the left', [16, 24, 32, 40], 8],
])('is won by five %s', (_, black, fifth) => {
  expect(endingOf(setStone(matchWith({ black }), fifth))).toBe('won');
});

it('is not won by five that run round the edge', () => {
  expect(endingOf(setStone(matchWith({ black: [6, 7, 8, 9] }), 10))).toBeNull();
});

describe('the phone', () => {
  it('blocks four in a row', () => {
    expect(setStone(matchWith({ black: [37, 38, 39], white: [36] }), 40).lastReply).toBe(41);
  });

  it('blocks the gap in a broken four', () => {
    expect(setStone(matchWith({ black: [0, 1, 3], white: [39, 40, 41] }), 4).lastReply).toBe(2);
  });

  it('blocks an open three', () => {
    expect([38, 42]).toContain(
      setStone(matchWith({ black: [39, 40], white: [21, 22] }), 41).lastReply,
    );
  });

  it('wins rather than blocks', () => {
    const match = matchWith({ black: [38, 39, 40], white: [0, 1, 2, 3] });
    expect(endingOf(setStone(match, 41))).toBe('lost');
  });

  it('does not answer a winning stone', () => {
    const { stones } = setStone(matchWith({ black: [0, 1, 2, 3] }), 4);
    expect(stones).not.toContain('white');
  });

  it('always beats a player who takes the first free point', () => {
    const firstFree = ({ stones }) => [stones.indexOf(null), stones.indexOf(null)];
    forEveryDeal(fiveStones, (match) => {
      const moves = movesToTheEnd(fiveStones, match, firstFree);
      expect(endingOf(after(fiveStones, match, moves))).toBe('lost');
    });
  });

  it('wins, loses and draws against its equal', () => {
    const matches = indices(40).map((seed) => deal(`${seed}`));
    const endings = matches.map((match) =>
      endingOf(after(fiveStones, match, mirrorThePhone(match))),
    );
    expect(new Set(endings)).toEqual(new Set(['won', 'lost', 'drawn']));
  });
});
