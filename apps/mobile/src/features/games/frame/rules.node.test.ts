import { describe, expect, it } from 'vitest';

import { indices } from '../board/grid';
import { lanternsOut } from '../lanternsOut/lanternsOut';
import { moonMerge } from '../moonMerge/moonMerge';
import { pagoda } from '../pagoda/pagoda';
import { sealPairs } from '../sealPairs/sealPairs';
import { slidingLandscape } from '../slidingLandscape/slidingLandscape';
import { forEveryDeal } from '../testing/playing';
import { turnOfYear } from '../turnOfYear/turnOfYear';
import { beatsBest } from './rules';

describe.each([sealPairs, slidingLandscape, lanternsOut, moonMerge, pagoda, turnOfYear])(
  '$id',
  (rules) => {
    it('is never dealt already over', () => {
      forEveryDeal(rules, (state) => expect(rules.endingOf(state)).toBeNull(), 1000);
    });

    it('deals the same game from the same seed', () => {
      expect(rules.deal('mist')).toEqual(rules.deal('mist'));
    });

    it('deals other games from other seeds', () => {
      const boards = indices(20).map((seed) =>
        JSON.stringify({ ...rules.deal(`${seed}`), seed: '' }),
      );
      expect(new Set(boards).size).toBeGreaterThan(10);
    });
  },
);

function beats(better, { ending, score, best }) {
  return beatsBest({ better, endingOf: () => ending }, { score }, best);
}

describe('where lower is better', () => {
  it('takes a first win as the best', () => {
    expect(beats('lower', { ending: 'won', score: 90 })).toBe(true);
  });

  it('keeps a best of nought', () => {
    expect(beats('lower', { ending: 'won', score: 3, best: 0 })).toBe(false);
  });

  it('does not count a tie', () => {
    expect(beats('lower', { ending: 'won', score: 8, best: 8 })).toBe(false);
  });

  it('does not count a quick loss', () => {
    expect(beats('lower', { ending: 'lost', score: 5, best: 8 })).toBe(false);
  });
});

describe('where higher is better', () => {
  it('counts a lost game', () => {
    expect(beats('higher', { ending: 'lost', score: 300, best: 200 })).toBe(true);
  });

  it('waits for the game to end', () => {
    expect(beats('higher', { ending: null, score: 300, best: 200 })).toBe(false);
  });
});
