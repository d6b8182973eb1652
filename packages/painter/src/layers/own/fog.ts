import type { Random } from '@mistleaf/almanac/chance/random';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { rgbOf } from '../../ink/color';
import { fractal, fractalSeed } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import { PAGE, type Plate, plateOf } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { ALPHA, blendInto, type Picture, pictureOf } from '../picture';
import { shrink, SOFT, softOf } from '../soft';

/** How much fog hides in its gaps and in its banks, at each distance. */
const NEAR = { gap: 0, bank: 0.12 };
const MIDDLE = { gap: 0.3, bank: 0.94 };
const FAR = { gap: 0.58, bank: 0.96 };

/** The gaps are washed darker, in the paper's exact hue, so that the banks read as white. */
const GAP_COLOR = '#d5d0c3';

/** How much of each soft pixel is nearer than a nearness that lies between `from` and `to`. */
function shareNearer({ nearness }: Sheet, from: number, to: number): Plate {
  return blur(shrink(plateOf(PAGE, (index) => smooth(from, to, nearness[index]))), SOFT, 2);
}

/** 1 in a bank and 0 in a gap. Banks part around houses and boats, which are often the subject. */
function fogBanks({ lamps }: Sheet, random: Random): Plate {
  const seed = fractalSeed(random);
  const dwellings = blur(shrink(lamps), SOFT, 26);
  return softOf((index, x, y) => {
    const drift = smooth(-0.4, 0.3, fractal(x / 900 + seed, (y + x * 0.1) / 300 + seed));
    return drift * mix(0.25, 1, Math.exp(-500 * dwellings[index]));
  });
}

/** Banks of the paper's own colour, which take the distance and spare what is near. */
export function fogPicture(sheet: Sheet, random: Random): Picture {
  const banks = fogBanks(sheet, random);
  const middle = shareNearer(sheet, 0.25, 0.55);
  const near = shareNearer(sheet, 0.6, 0.76);
  const aroundNear = blur(near, SOFT, 12);
  const [paper, gray] = [rgbOf(PALETTE.paper), rgbOf(GAP_COLOR)];
  const hiddenAt = (index: number, { gap, bank }: typeof NEAR): number =>
    mix(gap, bank, banks[index]);

  return pictureOf(SOFT, (pixel, index) => {
    const clearing = smooth(0, 0.5, aroundNear[index]);
    const spared = Math.max(smooth(0.05, 0.6, near[index]), 0.7 * clearing);
    const beyond = mix(hiddenAt(index, FAR), hiddenAt(index, MIDDLE), middle[index]);
    const grayness = (1 - banks[index]) * (1 - clearing);
    blendInto(pixel, paper, gray, grayness);
    pixel[ALPHA] = 255 * mix(beyond, hiddenAt(index, NEAR), spared);
  });
}
