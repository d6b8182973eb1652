import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { type Blot, blotsAt } from '../../ink/blots';
import { fractal } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import { thirst } from '../../ink/paper';
import { HEIGHT, plateOf, softPlateOf, WIDTH } from '../../ink/plate';
import { cornerOf, type Picture, type Size, stencilOf } from '../picture';

const BAND = cornerOf({ width: WIDTH, height: HEIGHT / 2 });

const WISPS: Blot[] = [
  { x: 260, y: 250, radiusX: 330, radiusY: 55, strength: 0.7, slope: -0.05 },
  { x: 930, y: 480, radiusX: 400, radiusY: 75, slope: -0.04 },
  { x: 330, y: 740, radiusX: 380, radiusY: 70, strength: 0.9, slope: 0.03 },
  { x: 1050, y: 860, radiusX: 240, radiusY: 40, strength: 0.5 },
];

const CLOUDS: Blot[] = [
  { x: 500, y: 60, radiusX: 560, radiusY: 120 },
  { x: 1080, y: 330, radiusX: 340, radiusY: 90, strength: 1.1, slope: -0.06 },
  { x: 380, y: 480, radiusX: 300, radiusY: 70, strength: 0.85, slope: -0.04 },
  { x: 900, y: 690, radiusX: 300, radiusY: 48, strength: 0.6, slope: -0.03 },
  { x: 200, y: 820, radiusX: 260, radiusY: 36, strength: 0.42 },
];

/** The thickness of cloud at which each further wash of it begins. */
const CLOUD_WASHES = [0.12, 0.3, 0.52, 0.78];
/** The opacity that each wash adds. */
const CLOUD_WASH_COVER = 0.075;

/** The blots, and their copies a page to each side. */
function repeated(blots: Blot[]): Blot[] {
  return [-WIDTH, 0, WIDTH].flatMap((offset) =>
    blots.map((blot) => ({ ...blot, x: blot.x + offset })),
  );
}

/** Noise with features of about this size, which is the same at the page's left and right edges. */
function endlessNoise({ width, height }: Size, seed: number): (x: number, y: number) => number {
  return (x, y) => {
    const row = y / height + seed;
    const turn = (smooth(0, WIDTH, x) * Math.PI) / 2;
    return (
      fractal(x / width, row) * Math.cos(turn) + fractal((x - WIDTH) / width, row) * Math.sin(turn)
    );
  };
}

export function mistPicture(): Picture {
  const wisps = repeated(WISPS);
  const streaks = endlessNoise({ width: 420, height: 70 }, 1);
  const billows = endlessNoise({ width: 260, height: 170 }, 4);
  const cover = softPlateOf(BAND, (x, y) => {
    const thickness = blotsAt(wisps, x + 200 * streaks(x, y), y + 70 * billows(x, y));
    return 0.8 * Math.tanh(thickness) * smooth(0, 90, Math.min(y, BAND.bottom - y));
  });
  return stencilOf(cover, BAND, PALETTE.paper);
}

/** Cloud in thin ink, wash over wash, with edges that are found here and lost there. */
export function cloudPicture(): Picture {
  const clouds = repeated(CLOUDS);
  const streaks = endlessNoise({ width: 300, height: 75 }, 2);
  const billows = endlessNoise({ width: 170, height: 130 }, 5);
  const damp = endlessNoise({ width: 340, height: 200 }, 7);
  const shape = softPlateOf(BAND, (x, y) =>
    blotsAt(clouds, x + 170 * streaks(x, y), y + 85 * billows(x, y)),
  );
  const melts = softPlateOf(BAND, (x, y) => mix(0.02, 0.12, smooth(-0.3, 0.2, damp(x, y))));
  const cover = plateOf(BAND, (index, _, y) => {
    const thickness = shape[index] * (1 + 0.05 * thirst[index]);
    const melt = melts[index];
    let washes = thickness * 1.4;
    for (const level of CLOUD_WASHES) washes += smooth(level - melt, level + melt, thickness);
    return CLOUD_WASH_COVER * washes * smooth(0, 120, BAND.bottom - y);
  });
  return stencilOf(cover, BAND, PALETTE.overcast);
}
