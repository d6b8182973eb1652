import { expect, it } from 'vitest';

import { PAGE } from '../ink/plate';
import { around, meanIn } from '../testing/measures';
import { painted } from '../testing/painted';
import type { Haze } from './haze';

const base = { name: 'air', distance: 0.5 };
const GLOOM: Haze = {
  ...base,
  kind: 'haze',
  name: 'gloom',
  ink: 1,
  blots: [{ x: 300, y: 300, radiusX: 200, radiusY: 150 }],
};
const blots = [{ x: 300, y: 300, radiusX: 250, radiusY: 70, strength: 1.6 }];

it.each(['mist', 'cloud'] as const)('takes what lies behind %s back to bare paper', (kind) => {
  expect(meanIn(painted(GLOOM, { ...base, kind, blots }).ink, around(300, 300))).toBeLessThan(0.02);
});

it('adds no ink of its own for mist', () => {
  expect(meanIn(painted({ ...base, kind: 'mist', blots }).ink, PAGE)).toBe(0);
});

it('shades the sky above a cloud, and lets its underside dissolve', () => {
  const { ink } = painted({ ...base, kind: 'cloud', blots });
  expect(meanIn(ink, around(300, 200, 100))).toBeGreaterThan(
    5 * meanIn(ink, around(300, 400, 100)),
  );
});

it('fills its band of the page with a sea of cloud', () => {
  const { mist } = painted({
    ...base,
    kind: 'cloudSea',
    top: 200,
    bottom: 400,
    farBillow: 20,
    nearBillow: 40,
  });
  expect(meanIn(mist, { ...PAGE, top: 220, bottom: 380 })).toBeGreaterThan(0.6);
});
