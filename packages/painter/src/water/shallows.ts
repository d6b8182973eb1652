import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { into, together } from '../ink/deposit';
import { inkOn } from '../ink/marks';
import { mix } from '../ink/numbers';
import { curve } from '../ink/path';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';

/** A band of water from one x to another, `depth` pixels down from `y`. */
interface Shallows {
  from: number;
  to: number;
  y: number;
  depth: number;
  ink: number;
}

/** Long level strokes of thin ink: the shadow that seats a bank or a stone in the water. */
export function layShallows(sheet: Sheet, random: Random, shallows: Shallows): void {
  const { from, to, depth, ink } = shallows;
  const wash = together(inkOn(sheet), into(sheet.indigo, 0.25));
  soak(wash, { radius: 3, dampness: 0.4 }, (wet) => {
    for (let count = 3 + depth / 8; count > 0; count--) {
      const y = shallows.y + random.between(0, 1) ** 1.6 * depth;
      const shares = [random.between(0, 0.4), 0.5, random.between(0.6, 1)];
      const path = shares.map((share) => ({ x: mix(from, to, share), y: y + random.spread(1.5) }));
      stroke(random, wet, curve(path), {
        width: random.between(4, 8 + depth / 5),
        ink: ink * random.between(0.4, 1),
        wet: 1,
        side: 0.6,
        dry: 0.15,
        runOut: 0.5,
        pulse: 0.5,
      });
    }
  });
}
