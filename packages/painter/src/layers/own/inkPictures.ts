import type { Random } from '@mistleaf/almanac/chance/random';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { type Coat, rgbOf } from '../../ink/color';
import { fractal, noise } from '../../ink/noise';
import { clamp, mix, smooth } from '../../ink/numbers';
import { fibers, pulp, thirst } from '../../ink/paper';
import { PAGE, type Plate, plateOf, softPlateOf } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { puddles } from '../../ink/wash';
import { ALPHA, type Picture, pictureOf } from '../picture';
import { shrink, SOFT, softAt, softOf } from '../soft';
import type { Survey } from './survey';

/** Light absorbed by each unit of ink. */
export const INK_STRENGTH = 1.08;
const SNOW_PAPER = '#faf9f4';
/** Densities of the wash that makes paper read as snow: everywhere, and what each part adds. */
const LEADEN = { open: 0.06, zenith: 0.27, aroundLand: 0.2 };
/** The densities at which that wash leaves a tide line. */
const LEADEN_PUDDLES = [0.05, 0.11, 0.17, 0.24, 0.32];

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
function onPaper(ink: Plate, accents: Coat, paperColor: string): Picture {
  const paper = rgbOf(paperColor);
  const [, brightness] = paper;
  return pictureOf(PAGE, (pixel, index) => {
    const gray = brightness * Math.exp(-INK_STRENGTH * ink[index]);
    const paperShare = smooth(1.3, 0.2, ink[index]);
    for (let channel = 0; channel < 3; channel++) {
      const hue = (paper[channel] - brightness) * paperShare;
      pixel[channel] = mix(gray + hue, accents.colors[index * 3 + channel], accents.cover[index]);
    }
    pixel[ALPHA] = 255;
  });
}

/** The painting in ink alone, with its trees bare. */
export function inkPicture(sheet: Sheet): Picture {
  return onPaper(dried(sheet.ink), sheet.accents, PALETTE.paper);
}

/** The wash for a snowy sky: deepest overhead and close around the land, and kept off mist. */
function leadenTone(sheet: Sheet, { mist, sweeps, solid }: Survey): Plate {
  const heaped = shrink(sheet.snow);
  const aura = blur(
    softOf((index) => clamp(solid[index] + 2 * heaped[index])),
    SOFT,
    22,
  );
  const leaden = softOf((index, x, y) => {
    const closeness = softAt(aura, x + 200 * fractal(x / 600, y / 110), y);
    const aroundLand = LEADEN.aroundLand * smooth(0, 0.5, closeness + aura[index]);
    const density = LEADEN.open + Math.hypot(LEADEN.zenith * smooth(1150, 50, y), aroundLand);
    return density * (0.6 + 0.75 * sweeps[index]) * (1 - 0.75 * mist[index]);
  });
  return softPlateOf(PAGE, (x, y) => softAt(leaden, x, y));
}

/** Snow is never painted: the sky and water are washed around it. */
export function snowPicture(sheet: Sheet, survey: Survey, random: Random): Picture {
  const tone = leadenTone(sheet, survey);
  const pooled = puddles(random, tone, PAGE, { levels: LEADEN_PUDDLES, unrest: 0.5 });
  const ink = dried(sheet.snowInk);
  const washed = plateOf(PAGE, (index) => {
    const open = 1 - clamp(sheet.solid[index] + sheet.snow[index]);
    return ink[index] + mix(tone[index], pooled[index], 0.4) * open * (1 + 0.05 * pulp[index]);
  });
  return onPaper(washed, sheet.accents, SNOW_PAPER);
}
