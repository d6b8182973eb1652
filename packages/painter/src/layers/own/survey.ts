import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from '../../ink/blur';
import { stroke } from '../../ink/brush';
import { into } from '../../ink/deposit';
import { toward } from '../../ink/geometry';
import { fractal, fractalSeed } from '../../ink/noise';
import { clamp, smooth, times } from '../../ink/numbers';
import { eachPixel, HEIGHT, newPlate, type Plate, WIDTH } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { bleed, puddles } from '../../ink/wash';
import { shrink, SOFT, SOFT_SCALE, softAt, softOf } from '../soft';

/** The lie of a finished painting, as soft plates, from which its air and washes are made. */
export interface Survey {
  ink: Plate;
  ochre: Plate;
  indigo: Plate;
  turf: Plate;
  solid: Plate;
  water: Plate;
  nearness: Plate;
  /** Where the air is luminous, 0 to 1. */
  mist: Plate;
  /** Broad wet sweeps of the brush, about 0 to 1, which every wash of the sky follows. */
  sweeps: Plate;
  /** The y about which the far land lies. */
  horizon: number;
}

/** Mist under a mountain thins to a third over this many pixels. */
const VALLEY_DEPTH = 260;
const SWEEP_COUNT = 54;

/** Mist gathers under far land, wherever its foot is left as bare paper. */
function valleyMist(solid: Plate, nearness: Plate): Plate {
  const fallen = newPlate();
  const kept = Math.exp(-SOFT_SCALE / VALLEY_DEPTH);
  eachPixel({ ...SOFT, top: 1 }, (index) => {
    const source = clamp(solid[index]) * smooth(0.9, 0.65, nearness[index]);
    fallen[index] = Math.max(source, fallen[index - WIDTH] * kept);
  });
  const inOpenAir = softOf((index) => fallen[index] * (1 - clamp(solid[index])));
  return blur(inOpenAir, SOFT, 13);
}

function luminousAir(random: Random, valleys: Plate, clouds: Plate, water: Plate): Plate {
  const seed = fractalSeed(random);
  const openWater = blur(water, SOFT, 8);
  const drifted = softOf((index, x, y) => {
    const billow = fractal(x / 520 + seed, y / 150);
    const gathered = softAt(valleys, x + 190 * billow, y + 70 * fractal(x / 330, y / 200 + seed));
    return smooth(0.03, 0.8, gathered * (1 + 0.5 * billow)) * (1 - 0.55 * clamp(openWater[index]));
  });
  const valley = blur(drifted, SOFT, 1);
  return softOf((index) => 1 - (1 - 0.9 * valley[index]) * (1 - 0.8 * clamp(clouds[index])));
}

function skySweeps(random: Random): Plate {
  const seed = fractalSeed(random);
  const tone = softOf((_, x, y) => 0.36 + 0.5 * fractal(x / 900 + seed, (y + x * 0.12) / 280));
  const wash = puddles(random, tone, SOFT, { levels: [0.12, 0.28, 0.45, 0.62], unrest: 0.4 });
  times(SWEEP_COUNT, () => {
    const from = { x: random.between(-120, SOFT.right), y: random.between(0, SOFT.bottom) };
    const to = toward(from, random.between(-0.14, -0.03), random.between(130, 280));
    stroke(random, into(wash), [from, to], {
      width: random.between(12, 36),
      ink: random.between(0.07, 0.18),
      wet: 1.5,
      side: -0.8,
      pulse: 0.6,
    });
  });
  bleed(random, wash, SOFT, { radius: 4, dampness: 0.7 });
  return blur(wash, SOFT, 1);
}

function horizonOf(solid: Plate, nearness: Plate): number {
  let weight = 1;
  let sum = HEIGHT / 2;
  eachPixel(SOFT, (index, _, y) => {
    const farLand = solid[index] * (1 - nearness[index]) ** 3;
    weight += farLand;
    sum += farLand * y * SOFT_SCALE;
  });
  return sum / weight;
}

export function surveyOf(sheet: Sheet, random: Random): Survey {
  const solid = shrink(sheet.solid);
  const water = shrink(sheet.water);
  const nearness = shrink(sheet.nearness);
  return {
    ink: shrink(sheet.ink),
    ochre: shrink(sheet.ochre),
    indigo: shrink(sheet.indigo),
    turf: shrink(sheet.turf),
    solid,
    water,
    nearness,
    mist: luminousAir(random.fork('mist'), valleyMist(solid, nearness), shrink(sheet.mist), water),
    sweeps: skySweeps(random.fork('sweeps')),
    horizon: horizonOf(solid, nearness),
  };
}
