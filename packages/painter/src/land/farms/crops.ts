import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { near, type Point } from '../../ink/geometry';
import { inkOn } from '../../ink/marks';
import { fractal, fractalSeed } from '../../ink/noise';
import { tooth } from '../../ink/paper';
import { pointOf } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import type { Touch } from '../touch';

/** Densities of ink and pigment, and the share of the season's colour. */
const PLOTS = {
  flooded: { ink: 0.01, indigo: 0.05, ochre: 0, turf: 0 },
  sprouting: { ink: 0.02, indigo: 0, ochre: 0.03, turf: 0.25 },
  lush: { ink: 0.1, indigo: 0.02, ochre: 0, turf: 0.55 },
  ripe: { ink: 0.02, indigo: 0, ochre: 0.2, turf: 0.4 },
};

/** Washes one plot in the state of its crop, unevenly, as a level brush leaves it. */
export function cropOn(sheet: Sheet, random: Random): Deposit {
  const plot = random.pick(Object.values(PLOTS));
  const seed = fractalSeed(random);
  const pen = inkOn(sheet, 0.3);
  return (index, amount) => {
    const { x, y } = pointOf(index);
    const load =
      amount * Math.max(0, 0.8 + 1.4 * fractal(x / 260 + seed, y / 30) + 0.2 * tooth[index]);
    pen(index, load * plot.ink);
    sheet.indigo[index] += load * plot.indigo;
    sheet.ochre[index] += load * plot.ochre;
    sheet.turf[index] += load * plot.turf;
  };
}

/** Two flicks of the tip. */
export function drawSeedling(
  random: Random,
  pen: Deposit,
  foot: Point,
  { ink, scale }: Touch,
): void {
  for (const splay of [-2.5, 2.5]) {
    const tip = near(random, { x: foot.x + splay * scale, y: foot.y - 10 * scale }, 1.2);
    stroke(random, pen, [foot, tip], {
      width: 2.2 * scale,
      ink: ink * random.between(0.3, 0.9),
      pressure: PRESSURE.nail,
    });
  }
}
