import type { Random } from '@mistleaf/almanac/chance/random';

import { type Deposit, into, together } from '../ink/deposit';
import type { Point } from '../ink/geometry';
import { inkOn, waterOn } from '../ink/marks';
import { fractal } from '../ink/noise';
import { smooth, times } from '../ink/numbers';
import { curve, type Path } from '../ink/path';
import { bandBetween, eachPixel, HEIGHT } from '../ink/plate';
import type { Sheet } from '../ink/sheet';

/** A y far enough down that a shore there does not show. */
export const BELOW_PAGE = HEIGHT + 100;

/** The path of a level stroke, drawn either way by a hand that is not quite steady. */
export function levelThrough(random: Random, { x, y }: Point, length: number): Path {
  const run = length * random.sign();
  return curve(times(5, (step) => ({ x: x + run * (step / 4 - 0.5), y: y + random.spread(1.6) })));
}

/** Marks a band of the page as water, except where land already stands in it. */
export function markWater(sheet: Sheet, top: number, bottom = BELOW_PAGE): void {
  const water = waterOn(sheet);
  eachPixel(bandBetween(top, bottom, 40), (index, x, y) => {
    const level = y + 24 * fractal(x / 420, y / 40);
    const within = smooth(top - 20, top + 50, level) * smooth(bottom + 20, bottom - 50, level);
    water(index, within * (1 - Math.min(1, sheet.solid[index])));
  });
}

/** Ink with a little indigo in it. */
export function seaInkOn(sheet: Sheet): Deposit {
  return together(inkOn(sheet, 0.8), into(sheet.indigo, 0.6));
}
