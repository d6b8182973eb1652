import { MOON_IMAGE_SIZE } from '@mistleaf/almanac/paintings/moonImage';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { radiansOf } from '../../ink/geometry';
import { fractal, noise } from '../../ink/noise';
import { smooth } from '../../ink/numbers';
import { pulp, thirst } from '../../ink/paper';
import { type Plate, plateOf } from '../../ink/plate';
import { cornerOf, type Picture, stencilOf } from '../picture';

/** In the painting's pixels. */
export const MOON_RADIUS = 62;

const SQUARE = cornerOf({ width: MOON_IMAGE_SIZE, height: MOON_IMAGE_SIZE });
const CENTER = MOON_IMAGE_SIZE / 2;
/** How plainly the unlit part shows. */
const EARTHSHINE = 0.06;
const HALO_COLOR = '#c9d6e8';

function fromCenter(x: number, y: number): number {
  return Math.hypot(x - CENTER, y - CENTER);
}

/** The sunlit part of the disc. Its inner edge is left wet, so it feathers into the paper. */
function litPart(disc: Plate, phase: number): Plate {
  const sunward = phase < 180 ? 1 : -1;
  const shadowEdge = Math.cos(radiansOf(phase));
  return plateOf(SQUARE, (index, x, y) => {
    const halfChord = Math.sqrt(Math.max(0, MOON_RADIUS ** 2 - (y - CENTER) ** 2));
    const inLight = sunward * (x - CENTER) - shadowEdge * halfChord;
    const feather = 1.5 + 5 * (1 - Math.abs(shadowEdge));
    const fullness = 12 * smooth(-0.9, -1, shadowEdge);
    const stray = feather * (0.3 * thirst[index] + 0.6 * fractal(x / 30, y / 30));
    return (
      disc[index] *
      smooth(-feather, feather, inLight + stray + fullness) *
      smooth(1, 0.98, shadowEdge)
    );
  });
}

/** The moon at a phase in degrees, in thin white with the night showing through its seas. */
export function moonPicture(phase: number): Picture {
  const disc = plateOf(SQUARE, (index, x, y) => {
    const stray = 0.7 * thirst[index] + 0.9 * noise(x / 34, y / 34);
    return smooth(MOON_RADIUS + 1.2, MOON_RADIUS - 1.2, fromCenter(x, y) + stray);
  });
  const lit = litPart(disc, phase);
  const spread = blur(blur(lit, SQUARE, 20), SQUARE, 12);
  const cover = plateOf(SQUARE, (index, x, y) => {
    const seas = smooth(-0.2, 0.3, fractal(x / 74 + 2.3, y / 56 + 1.1) + 0.08 * pulp[index]);
    const inland = smooth(MOON_RADIUS, MOON_RADIUS - 14, fromCenter(x, y));
    const body = Math.max(lit[index] * (0.97 - 0.22 * seas * inland), EARTHSHINE * disc[index]);
    const glow = 0.36 * spread[index] * smooth(CENTER, CENTER * 0.7, fromCenter(x, y));
    return 1 - (1 - body) * (1 - glow);
  });
  return stencilOf(cover, SQUARE, PALETTE.moonlight);
}

/** The wide glow of moonlit haze, streaked with thin cloud. */
export function haloPicture(): Picture {
  const cover = plateOf(SQUARE, (_, x, y) => {
    const wisps = fractal(x / 110, (y + x * 0.08) / 24);
    return 0.36 * smooth(CENTER, 0, fromCenter(x, y)) ** 1.8 * (1 + 0.7 * wisps);
  });
  return stencilOf(cover, SQUARE, HALO_COLOR);
}
