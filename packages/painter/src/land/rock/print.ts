import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from '../../ink/blur';
import { inkOn, landOn, mistOn } from '../../ink/marks';
import { fractal, fractalSeed } from '../../ink/noise';
import { clamp, smooth } from '../../ink/numbers';
import { tooth } from '../../ink/paper';
import { eachPixel, growBox, indexAt, type Plate, plateOf, softPlateOf } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { puddles } from '../../ink/wash';
import { PART } from './block';
import type { Plan } from './plan';

/** Each kind of brushwork on a plate of its own, since snow spares each differently. */
interface RockPlates {
  wash: Plate;
  splashes: Plate;
  textures: Plate;
  contours: Plate;
  moss: Plate;
}

/** Washes saturate at this density, which keeps burnt black for the lines and dots. */
const DEEPEST_WASH = 1.7;

/** 1 on dry stone, and 0 where falling water hides it. */
function dryAt({ relief, water }: Plan, index: number): number {
  return relief.crag[index] >= relief.firstBank ? 1 : 1 - water[index];
}

/** Hides what stands behind the rock, and veils what stands near it. */
export function clearGround(sheet: Sheet, plan: Plan, aura: Plate): void {
  const { rock, relief, seen } = plan;
  const { halo = 0, waterline = Infinity } = rock;
  const [land, mist] = [landOn(sheet), mistOn(sheet)];
  const edge = blur(relief.cover, relief.box, 1);
  eachPixel(relief.box, (index, x, y) => {
    if (aura[index] < 0.002 || seen[index] === 0) return;
    const glow = smooth(0, 0.5, aura[index] * (1 + 0.7 * fractal(x / 160, y / 160)));
    // Only ink is veiled: a halo in open sky would glow at night.
    const veil = halo * glow * smooth(0, 0.3, seen[index]) * sheet.solid[index];
    mist(index, veil * smooth(0, 60, waterline - y));
    land(index, edge[index] * smooth(0, 0.5, seen[index]));
    sheet.mist[index] = Math.max(sheet.mist[index], (1 - dryAt(plan, index)) * seen[index]);
  });
}

/** Snow lies on upward faces, and on the brow of every crag. */
function snowAt({ rock, relief, spray }: Plan, index: number, x: number, y: number): number {
  const { crag, depth, up, gully } = relief;
  if (crag[index] === PART.air) return 0.6;
  const drift = fractal(x / 45, y / 45);
  const above = indexAt(x, y - rock.cragSize * (0.3 + 0.3 * drift));
  const brow = crag[above] !== crag[index] && depth[index] > depth[above] + 8 ? 0.6 : 0;
  const shelter = 0.4 * gully[index] + 6 * spray[index];
  return smooth(0.1, 0.34, up[index] + brow + 0.4 * drift - shelter + 0.1 * tooth[index]);
}

export function printInk(sheet: Sheet, plan: Plan, work: RockPlates): void {
  const { rock, seen } = plan;
  const pen = inkOn(sheet, 0);
  eachPixel(plan.relief.box, (index, x, y) => {
    if (seen[index] === 0) return;
    const strength = rock.ink * dryAt(plan, index);
    const shown = strength * smooth(0.04, 0.9, seen[index] * (1 + 0.12 * tooth[index]));
    const wash = DEEPEST_WASH * Math.tanh((work.wash[index] * rock.wash) / DEEPEST_WASH);
    const wet =
      strength * (wash + work.splashes[index] * seen[index]) * smooth(0, 0.12, seen[index]);
    const surface = wet + shown * (work.textures[index] + work.moss[index]);
    const line = shown * work.contours[index];
    if (surface + line < 0.001) return;
    const snow = snowAt(plan, index, x, y);
    pen(index, surface + line);
    sheet.snowInk[index] += 0.68 * surface * (1 - snow) + line * (1 - 0.65 * snow);
  });
}

/** Ochre warms the bare stone, indigo cools the shade, and the season lies on the brows. */
export function printColor(sheet: Sheet, plan: Plan, work: RockPlates, random: Random): void {
  const { rock, seen, quiet } = plan;
  const { box, cover, gully, descent, up } = plan.relief;
  const seed = fractalSeed(random);
  const verdure = blur(work.moss, box, 14);
  const patches = softPlateOf(box, (x, y) => fractal(x / 200 - seed, y / 260));
  const sunned = plateOf(
    box,
    (index) =>
      cover[index] *
      seen[index] *
      smooth(-0.55, 0.5, patches[index] - gully[index] * 0.3 - verdure[index]),
  );
  const warmth = puddles(random, sunned, box, { levels: [0.3, 0.8] });
  eachPixel(box, (index) => {
    const shown = cover[index] * seen[index] * dryAt(plan, index);
    if (shown === 0) return;
    const shade = Math.min(work.wash[index], 1.3) * Math.max(0, 1.2 - warmth[index]);
    const growth = Math.min(verdure[index], 0.6) + Math.min(1, work.splashes[index] * 2);
    const brow = 0.55 * (1 - descent[index]) ** 2 + 0.25 * Math.max(0, up[index]);
    sheet.ochre[index] += rock.ochre * warmth[index] * (0.7 + work.wash[index]) * shown;
    sheet.indigo[index] += rock.indigo * shown * (shade + growth);
    const turf = clamp(
      0.55 * growth + brow * (1 - 0.55 * quiet[index]) + 0.3 * shade - 0.35 * warmth[index],
    );
    sheet.turf[index] += 0.62 * rock.turf * shown * turf * smooth(-0.2, 0.9, rock.ink);
  });
}

/** A last pale wash runs on below the drawing and spreads sideways, so the mass does not float. */
export function printSkirt(
  sheet: Sheet,
  { rock, relief, water }: Plan,
  aura: Plate,
  random: Random,
): void {
  if (!rock.fade) return;
  const { from, to } = rock.fade;
  const seed = fractalSeed(random);
  const band = growBox({ ...relief.box, top: Math.max(relief.box.top, from - 100) }, 0);
  const tone = softPlateOf(band, (x, y) => {
    const below = (y - to + 100 * fractal(x / 330 + seed, y / 110)) / (to - from);
    return (
      smooth(-0.7, -0.3, below) * smooth(0.15, -0.3, below) * smooth(0.03, 0.8, aura[indexAt(x, y)])
    );
  });
  const skirt = puddles(random, tone, band, { levels: [0.2, 0.5, 0.85] });
  eachPixel(band, (index) => {
    if (skirt[index] > 0) sheet.ink[index] += 0.07 * rock.ink * skirt[index] * (1 - water[index]);
  });
}
