import { expect, it } from 'vitest';

import { through } from '../../ink/path';
import { around, meanIn } from '../../testing/measures';
import { painted } from '../../testing/painted';

const hillside = painted({
  kind: 'terraces',
  name: 'hillside',
  distance: 0.3,
  highest: through('0,120 200,150 0,200'),
  lowest: through('0,320 800,380 0,480'),
  count: 12,
  step: 10,
});

it('widens from the highest paddy to the lowest', () => {
  const { solid } = hillside;
  expect(meanIn(solid, around(380, 130))).toBe(0);
  expect(meanIn(solid, around(380, 370))).toBeGreaterThan(0.8);
});

it('floods some of the paddies, but not all', () => {
  const { water, solid } = hillside;
  const hill = around(300, 300, 280);
  expect(meanIn(water, hill)).toBeGreaterThan(0);
  expect(meanIn(water, hill)).toBeLessThan(meanIn(solid, hill) * 0.8);
});
