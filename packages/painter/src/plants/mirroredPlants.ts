import type { Random } from '@mistleaf/almanac/chance/random';

import type { Coat } from '../ink/color';
import { backdropNearness } from '../ink/ground';
import { fractal, fractalSeed, noise } from '../ink/noise';
import { clamp, mix, smooth } from '../ink/numbers';
import { bandBetween, eachPixel, indexAt } from '../ink/plate';
import { coatsOf, type Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';

/** Plants at its own distance, and what is among them, mirrored leaf for leaf in still water. */
export interface MirroredPlants extends ElementBase<'mirroredPlants'> {
  /** The y of their waterline, and how far below it their image reaches, in pixels. */
  shore: number;
  depth: number;
  /** The share of their ink and colour that is repeated. */
  strength?: number;
}

/** Pixels up and down over which the water smears an image. */
const SMEAR = [-3, -2, -1, 0, 1, 2, 3];

function copyColor({ cover, colors }: Coat, from: number, to: number, share: number): void {
  const added = cover[from] * share * (1 - cover[to]);
  if (added < 0.002) return;
  cover[to] += added;
  for (let channel = 0; channel < 3; channel++) {
    const [source, target] = [from * 3 + channel, to * 3 + channel];
    colors[target] = mix(colors[target], colors[source], added / cover[to]);
  }
}

function copyInk(sheet: Sheet, from: number, to: number, share: number): void {
  sheet.ink[to] += Math.min(1.3, sheet.ink[from]) * share;
  sheet.snowInk[to] += Math.min(1, sheet.snowInk[from]) * share;
  sheet.turf[to] += sheet.turf[from] * share;
}

export function paintMirroredPlants(sheet: Sheet, mirror: MirroredPlants, random: Random): void {
  const { shore, depth, strength = 0.45 } = mirror;
  const coats = coatsOf(sheet);
  const furthest = backdropNearness(sheet);
  const seed = fractalSeed(random);
  eachPixel(bandBetween(shore, shore + depth), (index, x, y) => {
    const below = y - shore;
    const sway = (2 + below * 0.016) * noise(x / 120 + seed, y / 10);
    const unruffled = smooth(0.6, 0.2, fractal(x / 700 + seed, y / 30));
    const open = 1 - clamp(sheet.solid[index]);
    const share = (strength * open * unruffled * smooth(depth, depth * 0.4, below)) / SMEAR.length;
    for (const smear of SMEAR) {
      const from = indexAt(x + sway, shore - below + smear);
      const own = share * smooth(furthest * 0.6, furthest, sheet.nearness[from]);
      if (own === 0) continue;
      copyInk(sheet, from, index, own);
      for (const coat of coats) copyColor(coat, from, index, own);
    }
  });
}
