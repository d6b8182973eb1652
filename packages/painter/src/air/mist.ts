import type { Random } from '@mistleaf/almanac/chance/random';

import { type Blot, blotsAt, boxAroundBlots } from '../ink/blots';
import { mistOn } from '../ink/marks';
import { fractal, fractalSeed } from '../ink/noise';
import { smooth } from '../ink/numbers';
import { thirst } from '../ink/paper';
import { eachPixel, softPlateOf } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';

/** Level drifts of bare paper, across whatever is already painted. */
export interface MistBand extends ElementBase<'mist'> {
  blots: Blot[];
}

export function paintMist(sheet: Sheet, { blots }: MistBand, random: Random): void {
  const box = boxAroundBlots(blots, 100);
  const seed = fractalSeed(random);
  const thickness = softPlateOf(box, (x, y) => {
    const strayX = 130 * fractal(x / 300 + seed, y / 60);
    return blotsAt(blots, x + strayX, y + 44 * fractal(x / 240, y / 110 + seed));
  });
  const mist = mistOn(sheet);
  eachPixel(box, (index) => {
    if (thickness[index] > 0.03) {
      mist(index, smooth(0.03, 0.95, thickness[index] * (1 + 0.05 * thirst[index])));
    }
  });
}
