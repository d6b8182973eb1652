import { expect, it } from 'vitest';

import { pulp } from '../ink/paper';
import { bytesOf, encodeWithin, recipeOf } from './encoding';
import { cornerOf, stencilOf } from './picture';

const speckles = () => stencilOf(pulp, cornerOf({ width: 160, height: 160 }), '#000000');
const FINE = { scale: 1, quality: 80 };
const LEAN = { scale: 0.5, quality: 40 };
const RECIPES = { leaves: recipeOf(speckles, { ...FINE, lean: LEAN }) };

it('gives up enough fineness to come within 5% of an allowance', async () => {
  const allowance = bytesOf(await encodeWithin(RECIPES)) * 0.7;
  const bytes = bytesOf(await encodeWithin(RECIPES, allowance));
  expect(Math.abs(bytes / allowance - 1)).toBeLessThan(0.05);
});

it('goes over an allowance sooner than below its leanest', async () => {
  expect(await encodeWithin(RECIPES, 1)).toEqual(
    await encodeWithin({ leaves: recipeOf(speckles, LEAN) }),
  );
});
