import { expect, it } from 'vitest';

import { through } from '../ink/path';
import { around, meanIn } from '../testing/measures';
import { painted } from '../testing/painted';

const { ink, solid } = painted({
  kind: 'piercedStone',
  name: 'stone',
  distance: 0.1,
  outline: through('50,50 450,50 450,650 50,650'),
  holes: [through('190,120 310,120 310,240 190,240')],
  lips: [through('130,450 370,450')],
});

it('lets the paper show through a hole', () => {
  expect(meanIn(solid, around(250, 180))).toBe(0);
  expect(meanIn(ink, around(250, 180))).toBe(0);
});

it('shades the hollow under a lip', () => {
  expect(meanIn(ink, around(230, 475))).toBeGreaterThan(2 * meanIn(ink, around(230, 385)));
});
