import { expect, it } from 'vitest';

import { pulp } from '../ink/paper';
import { bytesOf, encodeWithin, recipeOf } from './encoding';
import { cornerOf, stencilOf } from './picture';

const speckles = () => stencilOf(pulp, cornerOf({ width: 160, height: 160 }), '#000000');
const FINE = { scale: 1, quality: 80 };
const LEAN = { scale: 0.5, quality: 40 };
const RECIPES = { leaves: recipeOf(speckles, { ...FINE, lean: LEAN }) };

it('gives up just enough fineness to meet an allowance', async () => {
  const allowance = bytesOf(await encodeWithin(RECIPES)) * 0.7;
  const bytes = bytesOf(await encodeWithin(RECIPES, allowance));
  expect(bytes).toBeLessThanOrEqual(allowance);
  expect(bytes).toBeGreaterThan(allowance * 0.85);
});

it('goes over an allowance sooner than below its leanest', async () => {
  expect(await encodeWithin(RECIPES, 1)).toEqual(
    await encodeWithin({ leaves: recipeOf(speckles, LEAN) }),
  );
});
