import type { Deposit } from '../../ink/deposit';
import { inkOn } from '../../ink/marks';
import { fractal } from '../../ink/noise';
import { tooth } from '../../ink/paper';
import { WIDTH } from '../../ink/plate';
import type { Random } from '../../ink/random';
import type { Sheet } from '../../ink/sheet';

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
  const seed = random.between(0, 8);
  const pen = inkOn(sheet, 0.3);
  return (index, amount) => {
    const load =
      amount *
      Math.max(
        0,
        0.8 + 1.4 * fractal((index % WIDTH) / 260 + seed, index / WIDTH / 30) + 0.2 * tooth[index],
      );
    pen(index, load * plot.ink);
    sheet.indigo[index] += load * plot.indigo;
    sheet.ochre[index] += load * plot.ochre;
    sheet.turf[index] += load * plot.turf;
  };
}
