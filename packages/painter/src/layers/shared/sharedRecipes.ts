import { MOON_IMAGE_COUNT, moonImageOf } from '@mistleaf/almanac/paintings/moonImage';

import { times } from '../../ink/numbers';
import { fibers, pulp, tooth } from '../../ink/paper';
import { plateOf } from '../../ink/plate';
import { sealPicture } from '../../inscription/seal';
import type { Encoding, Recipes } from '../encoding';
import { cornerOf, type Picture, stencilOf } from '../picture';
import { cloudPicture, mistPicture } from './drifting';
import { FALLS, rainPicture, snowfallPicture, squallPicture } from './falling';
import { haloPicture, moonPicture } from './moon';
import { twilightPicture, TWILIGHTS } from './twilight';

const WHOLE: Encoding = { scale: 1, quality: 95 };
const HALF: Encoding = { scale: 1 / 2, quality: 90 };
const THIRD: Encoding = { scale: 1 / 3, quality: 90 };

const GRAIN_BOX = cornerOf({ width: 900, height: 1500 });
const GRAIN_COLOR = '#54452c';

/** The paper's fibres, which WebP smooths out of the paintings themselves. */
function grainPicture(): Picture {
  const cover = plateOf(
    GRAIN_BOX,
    (index) => 0.02 + 0.03 * fibers[index] + 0.014 * tooth[index] + 0.008 * pulp[index],
  );
  return stencilOf(cover, GRAIN_BOX, GRAIN_COLOR);
}

const moons = times(MOON_IMAGE_COUNT, (night) => {
  const phase = (360 * night) / MOON_IMAGE_COUNT;
  return [moonImageOf(phase), { paint: () => moonPicture(phase), encoding: WHOLE }];
});

/** The images that all the paintings use. */
export const SHARED_RECIPES: Recipes = {
  grain: { paint: grainPicture, encoding: { ...WHOLE, alphaStep: 3 } },
  seal: { paint: sealPicture, encoding: { ...HALF, alphaStep: 5 } },
  mist: { paint: mistPicture, encoding: THIRD },
  cloud: { paint: cloudPicture, encoding: HALF },
  squall: { paint: squallPicture, encoding: WHOLE },
  rainFar: { paint: () => rainPicture(FALLS.rainFar), encoding: { ...HALF, alphaStep: 4 } },
  rainNear: { paint: () => rainPicture(FALLS.rainNear), encoding: { ...HALF, alphaStep: 4 } },
  rainSmall: { paint: () => rainPicture(FALLS.rainSmall), encoding: { ...THIRD, alphaStep: 4 } },
  snowFar: { paint: () => snowfallPicture(FALLS.snowFar), encoding: HALF },
  snowNear: { paint: () => snowfallPicture(FALLS.snowNear), encoding: HALF },
  snowSmall: { paint: () => snowfallPicture(FALLS.snowSmall), encoding: THIRD },
  dawn: { paint: () => twilightPicture(TWILIGHTS.dawn), encoding: WHOLE },
  dusk: { paint: () => twilightPicture(TWILIGHTS.dusk), encoding: WHOLE },
  halo: { paint: haloPicture, encoding: WHOLE },
  ...Object.fromEntries(moons),
};
