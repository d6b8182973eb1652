import type { Random } from '@mistleaf/almanac/chance/random';

import type { Point } from '../ink/geometry';
import { fractal, kinked, noise, noiseSeed } from '../ink/noise';
import { clamp, mix, smooth } from '../ink/numbers';
import { bottomOf, topOf } from '../ink/path';
import {
  type Box,
  boxAround,
  eachPixel,
  indexAt,
  type Plate,
  plateOf,
  softPlateOf,
} from '../ink/plate';
import { GROUND_SQUASH, type Ribbon, stationsOf } from '../land/ribbon';

/** Where a river's water and its banks lie. */
export interface Channel {
  box: Box;
  /** How far into the water each pixel lies, in pixels of ground; negative on land. */
  insets: Plate;
  /** How much of the banks shows, 0 to 1. */
  banks: Plate;
  /** The size of things at a height on the page, where 1 is the near end. */
  sizeAt: (y: number) => number;
}

/** Of things at the far end, as a share of their size at the near end. */
const FURTHEST_SIZE = 0.35;
/** About how many pixels of the water's edge there are for each point taken on it. */
const SHORE_POINT_SPACING = 55;

export function digChannel(random: Random, river: Ribbon, bankWidth: number): Channel {
  const { course, nearWidth } = river;
  const [top, bottom] = [topOf(course), bottomOf(course)];
  const sizeAt = (y: number): number => mix(FURTHEST_SIZE, 1, clamp((y - top) / (bottom - top)));
  const box = { ...boxAround(course, nearWidth + bankWidth), top: Math.floor(top) };
  const stations = stationsOf(river, 14);
  const seed = noiseSeed(random);
  const insets = softPlateOf(box, (x, y) => {
    let inset = -Infinity;
    for (const station of stations) {
      const away = Math.sqrt((x - station.x) ** 2 + ((y - station.y) / GROUND_SQUASH) ** 2);
      inset = Math.max(inset, station.width / 2 - away);
    }
    const spits = kinked(x / 300 + seed, y / 26) + 0.2 * noise(x / 60, y / 14 + seed);
    return inset + spits * sizeAt(y) ** 2 * Math.min(60, nearWidth * 0.16);
  });
  const banks = plateOf(box, (index, x, y) => {
    const inland = -insets[index] / (bankWidth * sizeAt(y));
    return (
      smooth(1, -2, insets[index]) *
      smooth(1, 0.15, inland + 0.5 * fractal(x / 330, y / 70)) *
      smooth(0, 90, y - top)
    );
  });
  return { box, insets, banks, sizeAt };
}

/** Points on the water's edge, from far to near. */
export function shorePoints(random: Random, { box, insets }: Channel): Point[] {
  const points: Point[] = [];
  eachPixel({ ...box, top: box.top + 40 }, (index, x, y) => {
    const crosses = insets[index] * insets[indexAt(x + 1, y + 1)] < 0;
    if (crosses && random.chance(1 / SHORE_POINT_SPACING)) points.push({ x, y });
  });
  return points;
}
