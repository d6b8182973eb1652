import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { type Facing, near, signOf, UP } from '../ink/geometry';
import { mistOn } from '../ink/marks';
import { mix } from '../ink/numbers';
import { curve, type Path, resample } from '../ink/path';
import type { Sheet } from '../ink/sheet';
import { type Inked, touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { paintFoam } from './foam';

/** White water leaping along the foot of a rock. List it after the rock. */
export interface Surf extends ElementBase<'surf'>, Inked {
  along: Path;
  /** How high it leaps, in pixels. */
  height: number;
  /** The way that it is thrown. */
  facing: Facing;
}

/** Surf is thrown in tiers, the tallest first. Each is a share of its height. */
const SURF_TIERS = [1, 0.6, 0.28];

export function paintSurf(sheet: Sheet, surf: Surf, random: Random): void {
  const curl = signOf(surf.facing);
  const line = curve(surf.along);
  for (const tier of SURF_TIERS) {
    const height = surf.height * tier;
    const claws = resample(line, 2 * Math.sqrt(height)).map((point, step, all) => ({
      root: near(random, point, height * 0.1),
      angle: UP + curl * random.between(-0.3, 0.5 + (1 - tier)),
      length:
        height * random.between(0.5, 1.2) * (0.4 + 0.6 * Math.sin((Math.PI * step) / all.length)),
      curl,
    }));
    paintFoam(sheet, random, claws, touchAt(surf).ink * mix(0.7, 1, tier));
  }
  const width = 5 * Math.sqrt(surf.height);
  stroke(random, mistOn(sheet), line, { width, ink: 0.9, wet: width * 0.1, dry: 0.5, pulse: 0.3 });
}
