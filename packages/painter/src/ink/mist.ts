import type { Random } from '@mistleaf/almanac/chance/random';

import { type Blot, blotsAt } from './blots';
import { fractal, fractalSeed } from './noise';
import { smooth } from './numbers';
import { type Box, type Plate, softPlateOf } from './plate';

export interface Mist {
  /** The y at which mist begins, and the y by which it has swallowed everything. */
  fade?: { from: number; to: number };
  /** Cloud lying across the form. */
  clouds?: readonly Blot[];
}

/** How much of a form the air lets through, 0 to 1. Mist is only paper that the brush skips. */
export function mistVeil(random: Random, box: Box, { fade, clouds = [] }: Mist): Plate {
  const seed = fractalSeed(random);
  return softPlateOf(box, (x, y) => {
    const billow = fractal(x / 300 + seed, y / 170 + seed);
    const sunk = fade ? (y - fade.from) / (fade.to - fade.from) + 0.4 * billow : 0;
    const clouded = blotsAt(clouds, x + 70 * fractal(x / 150, y / 80 + seed), y + 70 * billow);
    return smooth(1, 0, sunk) * smooth(0.95, 0, clouded);
  });
}
