import type { Random } from '@mistleaf/almanac/chance/random';

import { type Blot, blotsAt, boxAroundBlots } from '../ink/blots';
import { fractal, fractalSeed } from '../ink/noise';
import { clamp } from '../ink/numbers';
import { thirst } from '../ink/paper';
import { type Box, eachPixel, FAINTEST_MARK, type Plate, softPlateOf } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { puddles } from '../ink/wash';
import type { ElementBase } from '../scenes/element';

/** Thin ink poured on wet paper: the grey beside which bare paper reads as cloud. */
export interface Haze extends ElementBase<'haze'> {
  blots: Blot[];
  /** Densities at the heart of a blot. */
  ink?: number;
  indigo?: number;
}

/** Lays a smooth tone of 0 to 1 as a wet wash in the air. Snow on the land keeps clear of it. */
export function pourTone(
  sheet: Sheet,
  random: Random,
  tone: Plate,
  box: Box,
  { ink, indigo }: { ink: number; indigo: number },
): void {
  const wash = puddles(random, tone, box, { levels: [0.12, 0.3, 0.55, 0.9], unrest: 0.6 });
  eachPixel(box, (index) => {
    if (tone[index] < FAINTEST_MARK) return;
    const amount = (wash[index] * 0.5 + tone[index] * 0.5) * (1 + 0.08 * thirst[index]);
    sheet.ink[index] += amount * ink;
    sheet.indigo[index] += amount * indigo;
    sheet.snowInk[index] += amount * ink * (1 - 0.8 * clamp(sheet.solid[index]));
  });
}

export function paintHaze(sheet: Sheet, haze: Haze, random: Random): void {
  const { blots, ink = 0.13, indigo = 0.05 } = haze;
  const box = boxAroundBlots(blots, 100);
  const seed = fractalSeed(random);
  const tone = softPlateOf(box, (x, y) => {
    const strayX = 110 * fractal(x / 260 + seed, y / 150);
    return blotsAt(blots, x + strayX, y + 70 * fractal(x / 210, y / 170 + seed));
  });
  pourTone(sheet, random, tone, box, { ink, indigo });
}
