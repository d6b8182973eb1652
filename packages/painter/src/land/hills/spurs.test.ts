import { expect, it } from 'vitest';

import { through } from '../../ink/path';
import { newPlate, PAGE } from '../../ink/plate';
import { around, meanIn } from '../../testing/measures';
import { painted } from '../../testing/painted';
import type { FarRange } from './farRange';
import { shadeGullies } from './spurs';

const RANGE: FarRange = {
  kind: 'farRange',
  name: 'range',
  distance: 0.4,
  ink: 0.5,
  ridge: through('20,260 110,110 220,70 320,120 420,260'),
};

it("leaves a spur's back paler than the gully beyond it", () => {
  const tone = newPlate().fill(1);
  const spurs = [{ path: through('200,100 200,300'), side: 1 }];
  shadeGullies(tone, { crest: [], spurs, spacing: 100 });
  expect(meanIn(tone, around(185, 200))).toBeLessThan(meanIn(tone, around(215, 200)) / 2);
});

it('grows woods that colour in autumn only on a range with spurs', () => {
  const leavesOf = (range) => meanIn(painted(range).foliage.autumn.cover, PAGE);
  expect(leavesOf(RANGE)).toBe(0);
  expect(leavesOf({ ...RANGE, spurs: 70 })).toBeGreaterThan(0);
});
