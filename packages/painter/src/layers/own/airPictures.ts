import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { clamp, mix, smooth } from '../../ink/numbers';
import { HEIGHT } from '../../ink/plate';
import { type Picture, stencilOf } from '../picture';
import { SOFT, softOf } from '../soft';
import type { Survey } from './survey';

/** How much of the paper's light the night takes. */
const DARKNESS = { zenith: 0.8, horizon: 0.48, foot: 0.66, mist: 0.14, land: 0.42 };

/** A wet grey sky. It runs softly over the summits, since a cut edge would leave a fringe. */
export function overcastPicture({ solid, sweeps, mist }: Survey): Picture {
  const land = blur(solid, SOFT, 14);
  const cover = softOf((index, _, y) => {
    const weight = mix(0.54, 0.16, smooth(250, 1300, y)) * (0.4 + 0.85 * sweeps[index]);
    return weight * (1 - 0.6 * clamp(land[index])) * (1 - 0.85 * mist[index]);
  });
  return stencilOf(cover, SOFT, PALETTE.overcast);
}

/** The light that lies behind the hills, in the mist and on the water. Each look tints it. */
export function glowPicture({ solid, ink, water, sweeps, mist, horizon }: Survey): Picture {
  const cover = softOf((index, _, y) => {
    const sky =
      y < horizon ? smooth(-250, horizon - 150, y) : mix(1, 0.3, smooth(0, 600, y - horizon));
    const light = Math.max(sky, 0.5 * clamp(water[index])) * clamp(1.35 - 1.1 * sweeps[index]);
    const open = (1 - 0.85 * clamp(solid[index])) * Math.exp(-2 * ink[index]);
    return 0.8 * light * open * (1 - 0.5 * mist[index]);
  });
  return stencilOf(cover, SOFT, PALETTE.afterglow);
}

/** Indigo brushed over the sky, water and land, and kept off the mist so that it shines. */
export function nightPicture({ solid, nearness, sweeps, mist, horizon }: Survey): Picture {
  const inland = blur(solid, SOFT, 1);
  const cover = softOf((index, _, y) => {
    const sky = mix(DARKNESS.zenith, DARKNESS.horizon, smooth(0, horizon + 200, y));
    const air = mix(sky, DARKNESS.foot, smooth(horizon + 200, HEIGHT + 200, y));
    const brushed = 1 - (1 - air) * (1.22 - 0.5 * sweeps[index]);
    // Moonlight stops short of the land's edge, or it would spill into the sky as a pale fringe.
    const moonlit = smooth(0.7, 1, inland[index]) * smooth(0.15, 0.45, nearness[index]);
    const darkness = mix(brushed, DARKNESS.land, 0.75 * moonlit);
    return mix(darkness, DARKNESS.mist, mist[index] * (1 - 0.4 * clamp(solid[index])));
  });
  return stencilOf(cover, SOFT, PALETTE.night);
}
