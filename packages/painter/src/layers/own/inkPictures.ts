import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { type Coat, rgbOf } from '../../ink/color';
import { noise } from '../../ink/noise';
import { clamp, mix, smooth } from '../../ink/numbers';
import { fibers, pulp, thirst } from '../../ink/paper';
import { PAGE, type Plate, plateOf, softPlateOf } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { ALPHA, type Picture, pictureOf } from '../picture';
import { softAt, softOf } from '../soft';
import type { Survey } from './survey';

/** Light absorbed by each unit of ink. */
export const INK_STRENGTH = 1.08;
const SNOW_PAPER = '#f6f5f0';
/** Densities of the wash that makes bare paper read as snow. */
const LEADEN = { zenith: 0.42, horizon: 0.24, water: 0.08 };
/** Added to red, green and blue in the greys of a snow scene. */
const COLD_CAST = [-4, 0, 5];

/** The last hour of drying: heavy ink grows a faint halo, and all of it takes the paper's grain. */
function dried(ink: Plate): Plate {
  const wet = blur(
    plateOf(PAGE, (index) => Math.min(ink[index], 1.6)),
    PAGE,
    3,
  );
  return plateOf(PAGE, (index, x, y) => {
    const crept = smooth(0.16, 0.3, wet[index] * (1 + 0.6 * thirst[index]));
    const halo = crept > 0 ? 0.11 * crept * smooth(-0.2, 0.5, noise(x / 60, y / 60)) : 0;
    return Math.max(ink[index], halo) * (1 + 0.06 * pulp[index] - 0.07 * fibers[index]);
  });
}

/** Pale washes keep the paper's exact hue, since a drifting hue bands pink and green in WebP. */
function onPaper(ink: Plate, accents: Coat, paperColor: string, cast = [0, 0, 0]): Picture {
  const paper = rgbOf(paperColor);
  const [, brightness] = paper;
  return pictureOf(PAGE, (pixel, index) => {
    const gray = brightness * Math.exp(-INK_STRENGTH * ink[index]);
    const paperShare = smooth(1.3, 0.2, ink[index]);
    const castShare = smooth(0, 0.2, ink[index]);
    for (let channel = 0; channel < 3; channel++) {
      const hue = (paper[channel] - brightness) * paperShare + cast[channel] * castShare;
      pixel[channel] = mix(gray + hue, accents.colors[index * 3 + channel], accents.cover[index]);
    }
    pixel[ALPHA] = 255;
  });
}

/** The painting in ink alone, with its trees bare. */
export function inkPicture(sheet: Sheet): Picture {
  return onPaper(dried(sheet.ink), sheet.accents, PALETTE.paper);
}

/** Snow is never painted: the sky and water are washed around it. */
export function snowPicture(sheet: Sheet, { mist, sweeps, water }: Survey): Picture {
  const leaden = softOf((index, _, y) => {
    const sky = mix(LEADEN.zenith, LEADEN.horizon, smooth(300, 1400, y));
    const density = sky + LEADEN.water * clamp(water[index]);
    return density * (0.68 + 0.62 * sweeps[index]) * (1 - 0.62 * mist[index]);
  });
  const wash = softPlateOf(PAGE, (x, y) => softAt(leaden, x, y));
  const ink = dried(sheet.snowInk);
  const washed = plateOf(PAGE, (index) => {
    const open = 1 - clamp(sheet.solid[index] + sheet.snow[index]);
    return ink[index] + wash[index] * open * (1 + 0.05 * pulp[index]);
  });
  return onPaper(washed, sheet.accents, SNOW_PAPER, COLD_CAST);
}
