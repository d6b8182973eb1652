import type { Random } from '@mistleaf/almanac/chance/random';

import type { Blot } from '../ink/blots';
import { stroke } from '../ink/brush';
import { anyAngle, near } from '../ink/geometry';
import { inkOn } from '../ink/marks';
import { times } from '../ink/numbers';
import { curve } from '../ink/path';
import type { Sheet } from '../ink/sheet';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';

/** A patch of fine wavering lines. */
export interface Ripples extends ElementBase<'ripples'> {
  area: Blot;
  count: number;
  /** The height of a ripple, in pixels. */
  swell?: number;
}

export function paintRipples(sheet: Sheet, ripples: Ripples, random: Random): void {
  const { area, count, swell = 2 } = ripples;
  const { ink, scale } = touchAt(ripples);
  const pen = inkOn(sheet);
  for (let ripple = 0; ripple < count; ripple++) {
    const { x, y } = near(random, area, area.radiusX / 2, area.radiusY / 2);
    const length = random.between(50, 170) * scale;
    const phase = anyAngle(random);
    const path = times(13, (step) => ({
      x: x + length * (step / 12 - 0.5),
      y: y + swell * Math.sin(phase + (step * length) / (140 * scale)),
    }));
    stroke(random, pen, curve(path), {
      width: random.between(1.6, 3) * scale,
      ink: ink * random.between(0.22, 0.65),
      dry: 0.3,
      pulse: 0.7,
    });
  }
}
