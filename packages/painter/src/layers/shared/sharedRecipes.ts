import { MOON_IMAGE_COUNT, moonImageOf } from '@mistleaf/almanac/paintings/moonImage';

import { times } from '../../ink/numbers';
import { fibers, pulp, tooth } from '../../ink/paper';
import { plateOf } from '../../ink/plate';
import { sealPicture } from '../../inscription/seal';
import { type Encoding, recipeOf, type Recipes } from '../encoding';
import { cornerOf, type Picture, stencilOf } from '../picture';
import { cloudPicture, mistPicture } from './drifting';
import { rainPicture, SHOWERS, snowfallPicture, squallPicture } from './falling';
import { haloPicture, moonPicture } from './moon';
import { skyStrokesPicture } from './skyStrokes';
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
  return [moonImageOf(phase), recipeOf(() => moonPicture(phase), WHOLE)];
});

/** The images that all the paintings use. */
export const SHARED_RECIPES: Recipes = {
  grain: recipeOf(grainPicture, { ...WHOLE, alphaStep: 3 }),
  seal: recipeOf(sealPicture, { ...HALF, alphaStep: 5 }),
  mist: recipeOf(mistPicture, THIRD),
  cloud: recipeOf(cloudPicture, HALF),
  skyStrokes: recipeOf(skyStrokesPicture, { ...HALF, alphaStep: 2 }),
  squall: recipeOf(squallPicture, WHOLE),
  rainFar: recipeOf(() => rainPicture(SHOWERS.rainFar), { ...HALF, alphaStep: 4 }),
  rainNear: recipeOf(() => rainPicture(SHOWERS.rainNear), { ...HALF, alphaStep: 4 }),
  rainfallSmall: recipeOf(() => rainPicture(SHOWERS.rainSmall), { ...THIRD, alphaStep: 4 }),
  snowFar: recipeOf(() => snowfallPicture(SHOWERS.snowFar), HALF),
  snowNear: recipeOf(() => snowfallPicture(SHOWERS.snowNear), HALF),
  snowfallSmall: recipeOf(() => snowfallPicture(SHOWERS.snowSmall), THIRD),
  dawn: recipeOf(() => twilightPicture(TWILIGHTS.dawn), WHOLE),
  dusk: recipeOf(() => twilightPicture(TWILIGHTS.dusk), WHOLE),
  dawnSmall: recipeOf(() => twilightPicture(TWILIGHTS.dawnSmall), HALF),
  duskSmall: recipeOf(() => twilightPicture(TWILIGHTS.duskSmall), HALF),
  halo: recipeOf(haloPicture, WHOLE),
  ...Object.fromEntries(moons),
};
