import type { Random } from '@mistleaf/almanac/chance/random';

import { kinked, noiseSeed } from '../../ink/noise';
import { clamp } from '../../ink/numbers';
import {
  type Box,
  eachPixel,
  HEIGHT,
  indexAt,
  newPlate,
  type Plate,
  softPlateOf,
  WIDTH,
} from '../../ink/plate';
import { insideBy } from '../../ink/shape';
import { type Mass, OUTLINE_SLACK, swellOf } from './crags';

/** What `Block.crag` holds. Each carved crag has a number of its own, from `firstCrag` up. */
export const PART = { air: 0, core: 1, terrace: 2, terraceWall: 3, innerWall: 4, firstCrag: 5 };

/** Stone being carved, as seen from the front. */
export interface Block {
  box: Box;
  /** How far the surface stands towards us, in pixels. */
  depth: Plate;
  /** The depth of the smooth core, before any crag. */
  core: Plate;
  crag: Uint16Array;
  /** Which face of its crag each pixel lies on. */
  facet: Uint8Array;
  /** How far the surface faces right, and up, each -1 to 1. */
  right: Plate;
  up: Plate;
  /** From 0 at the head of each crag to 1 at its foot. */
  descent: Plate;
  /** How far the strata are pushed out of true, in pixels. */
  foldX: Plate;
  foldY: Plate;
}

/** Made of flat triangles, so that contours get elbows and not wobbles. */
function foldOf(random: Random, box: Box, size: number): Plate {
  const seed = noiseSeed(random);
  function foldAt(x: number, y: number): number {
    const across = (x + y * 0.3) / size + seed;
    const down = (y - x * 0.35) / size;
    const broad = 0.13 * kinked(across * 0.6, down * 0.8);
    return (
      size * (broad + 0.06 * kinked(across * 1.9, down * 2.3) + 0.02 * kinked(across * 5, down * 6))
    );
  }
  return softPlateOf(box, foldAt, 3);
}

/** The smooth core of a mass, ready to carve crags on. */
export function roughOut(random: Random, mass: Mass, box: Box): Block {
  const foldX = foldOf(random, box, mass.cragSize);
  const foldY = foldOf(random, box, mass.cragSize);
  const insets = softPlateOf(box, (x, y) => {
    const index = indexAt(x, y);
    return insideBy(mass.outline, x + foldX[index], y + foldY[index]);
  });
  const [depth, core, right, up, descent] = Array.from({ length: 5 }, newPlate);
  const crag = new Uint16Array(WIDTH * HEIGHT);
  const swellAt = (x: number, y: number): number => swellOf(insets[indexAt(x, y)], y);

  eachPixel(box, (index, x, y) => {
    core[index] = swellOf(insets[index], y);
    if (insets[index] <= mass.cragSize * OUTLINE_SLACK) return;
    const slopeX = (swellAt(x - 4, y) - swellAt(x + 4, y)) / 8;
    const slopeY = (swellAt(x, y + 4) - swellAt(x, y - 4)) / 8;
    const length = Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    crag[index] = PART.core;
    depth[index] = core[index];
    descent[index] = clamp(insets[index] / mass.cragSize, 0.3, 0.7);
    right[index] = (0.7 * slopeX) / length;
    up[index] = slopeY / length;
  });
  const facet = new Uint8Array(WIDTH * HEIGHT);
  return { box, depth, core, crag, facet, right, up, descent, foldX, foldY };
}
