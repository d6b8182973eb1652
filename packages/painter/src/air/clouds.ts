import type { Random } from '@mistleaf/almanac/chance/random';

import { type Blot, blotsAt, boxAroundBlots } from '../ink/blots';
import { mistOn } from '../ink/marks';
import { fractal, fractalSeed, noise } from '../ink/noise';
import { mix, smooth, times } from '../ink/numbers';
import { pulp, thirst } from '../ink/paper';
import { eachPixel, FAINTEST_MARK, newPlate, type Plate, softPlateOf, WIDTH } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import { pourTone } from './haze';

interface Shaded {
  /** The grey washed behind the billows, so that they show against bare paper. 1 is usual. */
  shade?: number;
}

/** A bank of cloud in front of what is painted: billowing on top, dissolving underneath. */
export interface Cloud extends ElementBase<'cloud'>, Shaded {
  blots: Blot[];
}

/** Rank upon rank of billows, right across the page between two heights. */
export interface CloudSea extends ElementBase<'cloudSea'>, Shaded {
  top: number;
  bottom: number;
  /** The height of a billow in the furthest rank and in the nearest, in pixels. */
  farBillow: number;
  nearBillow: number;
}

/** A blot of strength 1 has a thickness of 1 at its heart. */
const THICKNESS_AT_EDGE = 0.47;

function thicknessOf(blots: Blot[], seed: number): (x: number, y: number) => number {
  const size = blots[0].radiusY;
  return (x, y) => {
    const heads = Math.abs(noise(x / (size * 2.4) + seed, y / (size * 3.5)));
    const curls = Math.abs(noise(x / (size * 0.85), y / (size * 1.1) + seed));
    const lift =
      size * (0.95 * heads + 0.42 * curls - 0.35 + 0.3 * fractal(x / 170, y / 110 + seed));
    return blotsAt(blots, x + 70 * fractal(x / 200 + seed, y / 90), y + lift);
  };
}

/** Reserves one rank of cloud, and adds the shadow behind its crown to `shadows`. */
function billow(sheet: Sheet, random: Random, blots: Blot[], shadows: Plate): void {
  const box = boxAroundBlots(blots, blots[0].radiusY);
  const seed = fractalSeed(random);
  const thickness = softPlateOf(box, thicknessOf(blots, seed), 3);
  const crowns = softPlateOf(
    box,
    (x, y) => {
      const [above, below] = [blotsAt(blots, x, y - 8), blotsAt(blots, x, y + 8)];
      const upward = smooth(0, 0.1, (below - above) / (below + above + 1e-6));
      return upward * smooth(-0.55, 0.3, noise(x / 230 + seed, y / 170));
    },
    8,
  );
  const white = mistOn(sheet);
  eachPixel(box, (index, x, y) => {
    if (thickness[index] < FAINTEST_MARK) return;
    const softness = mix(0.45, 0.09, crowns[index] * (1 - 0.7 * sheet.solid[index]));
    const cover = smooth(
      THICKNESS_AT_EDGE - softness,
      THICKNESS_AT_EDGE + softness,
      thickness[index] * (1 + 0.1 * thirst[index]),
    );
    const shadow = crowns[index] * smooth(0.25, 0.85, thickness[index] ** 0.25);
    const load = 1 + 0.7 * fractal(x / 150 + seed, y / 55) + 0.1 * pulp[index];
    shadows[index] = Math.max(shadows[index], shadow * load) * (1 - cover);
    white(index, cover);
  });
}

function paintRanks(sheet: Sheet, random: Random, ranks: Blot[][], shade: number): void {
  const shadows = newPlate();
  for (const blots of ranks) billow(sheet, random, blots, shadows);
  pourTone(sheet, random, shadows, boxAroundBlots(ranks.flat(), 100), {
    ink: 0.15 * shade,
    indigo: 0.08 * shade,
  });
}

export function paintCloud(sheet: Sheet, { blots, shade = 0.6 }: Cloud, random: Random): void {
  paintRanks(
    sheet,
    random,
    blots.map((blot) => [{ strength: 1.3, ...blot }]),
    shade,
  );
}

export function paintCloudSea(sheet: Sheet, sea: CloudSea, random: Random): void {
  const { top, bottom, farBillow, nearBillow, shade = 1 } = sea;
  const ranks: Blot[][] = [];
  for (let y = top + farBillow; y < bottom;) {
    const size = mix(farBillow, nearBillow, (y - top) / (bottom - top));
    const count = Math.ceil(WIDTH / (size * 9));
    const rank = times(count, (place) => ({
      x: (WIDTH * (place + random.between(0.1, 0.9))) / count,
      y: y + random.spread(size * 0.35),
      radiusX: size * random.between(3.2, 5.5),
      radiusY: size,
      strength: 1.3,
      slope: random.spread(0.05),
    }));
    ranks.push(rank);
    y += size * 1.5;
  }
  paintRanks(sheet, random, ranks, shade);
}
