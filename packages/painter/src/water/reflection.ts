import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from '../ink/blur';
import { stroke } from '../ink/brush';
import type { Coat } from '../ink/color';
import { type Deposit, into, together, veiled } from '../ink/deposit';
import { inkOn } from '../ink/marks';
import { fractal, noise } from '../ink/noise';
import { clamp, mix, smooth } from '../ink/numbers';
import {
  anyPointIn,
  bandBetween,
  type Box,
  eachPixel,
  indexAt,
  newPlate,
  PAGE,
  type Plate,
  plateOf,
} from '../ink/plate';
import { PRESSURE } from '../ink/pressure';
import type { Sheet } from '../ink/sheet';
import { bleed, puddles } from '../ink/wash';
import type { ElementBase } from '../scenes/element';
import { levelThrough } from './surface';

/** What is painted so far above a shore, brushed again below it in thin, wet ink. */
export interface Reflection extends ElementBase<'reflection'> {
  /** The y of the shore. */
  shore: number;
  /** How far down it reaches, in pixels. */
  depth: number;
  /** Its height over that of what it mirrors. */
  squash?: number;
  /** The share of the ink that is repeated: 0.3 is a hint, and 0.7 is a mirror. */
  strength?: number;
}

/** Pixels of depth for each mark of its kind. */
const DEPTH_PER = { sweep: 5, ripple: 1.6, breeze: 170 };

/** The index of what is seen in the water at a point. */
function sourceOf({ shore, squash = 0.65 }: Reflection, x: number, y: number): number {
  const below = y - shore;
  const sway = (4 + below * 0.02) * fractal(x / 260, y / 55);
  return indexAt(x + sway, shore - below / squash);
}

/** A plate turned over about the shore, without its detail, and fading downward. */
function mirror(plate: Plate, box: Box, reflection: Reflection): Plate {
  const { shore, depth } = reflection;
  const masses = blur(plate, { ...PAGE, bottom: shore }, 3);
  return plateOf(box, (_, x, y) => {
    const reach = depth * (0.9 + 0.14 * fractal(x / 240, y / 300));
    const fade = smooth(reach, reach * 0.6, y - shore) * smooth(0, 10, y - shore);
    return masses[sourceOf(reflection, x, y)] * fade;
  });
}

function mirrorLeaves(
  { cover, colors }: Coat,
  still: Plate,
  box: Box,
  reflection: Reflection,
): void {
  eachPixel(box, (index, x, y) => {
    const source = sourceOf(reflection, x + 9 * noise(x / 60, y / 4), y);
    const seen = cover[source] * still[index] * smooth(260, 40, y - reflection.shore);
    if (seen <= cover[index]) return;
    cover[index] = seen;
    colors.copyWithin(index * 3, source * 3, source * 3 + 3);
  });
}

/** A loaded brush pulled straight down, as light is on water. */
function sweepDown(random: Random, wet: Deposit, box: Box): void {
  for (let count = (box.bottom - box.top) / DEPTH_PER.sweep; count > 0; count--) {
    const { x, y } = anyPointIn(random, box);
    const reach = random.between(70, 220);
    stroke(
      random,
      wet,
      [
        { x, y: y - reach },
        { x: x + random.spread(6), y: y + reach },
      ],
      {
        width: random.between(24, 80),
        ink: random.between(0.12, 0.4),
        pressure: PRESSURE.nail,
        side: random.spread(0.7),
        wet: 3,
        runOut: 0.5,
      },
    );
  }
}

/** Level touches where the tone changes, so a shape's edge trembles and its heart lies still. */
function rippleEdges(random: Random, deposit: Deposit, tone: Plate, box: Box): void {
  for (let count = (box.bottom - box.top) / DEPTH_PER.ripple; count > 0; count--) {
    const { x, y } = anyPointIn(random, box);
    const contrast = Math.abs(tone[indexAt(x - 24, y - 10)] - tone[indexAt(x + 24, y + 10)]);
    if (contrast < 0.1) continue;
    const size = mix(0.6, 1.5, (y - box.top) / (box.bottom - box.top));
    stroke(random, deposit, levelThrough(random, { x, y }, size * random.between(50, 150)), {
      width: size * random.between(4, 13),
      ink: contrast * random.between(0.2, 0.6),
      wet: 2,
      dry: 0.3,
      runOut: 0.4,
      pulse: 0.6,
    });
  }
}

/** How much of the reflection shows: a breeze drags dry streaks of bare paper through it. */
function stillness(random: Random, box: Box, strength: number): Plate {
  const breeze = newPlate();
  for (let count = (box.bottom - box.top) / DEPTH_PER.breeze; count > 0; count--) {
    const path = levelThrough(random, anyPointIn(random, box), random.between(300, 800));
    stroke(random, into(breeze), path, {
      width: random.between(5, 24),
      ink: 0.75,
      dry: 0.55,
      wet: 1.5,
      pulse: 0.6,
    });
  }
  return plateOf(box, (index) => strength * (1 - clamp(breeze[index])));
}

export function paintReflection(sheet: Sheet, reflection: Reflection, random: Random): void {
  const { shore, depth, strength = 0.36 } = reflection;
  const box = bandBetween(shore, shore + depth);
  // A peak is mirrored as a whole shape, however bare its faces.
  const shapes = plateOf(
    { ...PAGE, bottom: shore },
    (index) =>
      0.85 * Math.min(1.6, sheet.ink[index]) + 0.3 * sheet.solid[index] * sheet.nearness[index],
  );
  const tone = mirror(shapes, box, reflection);
  const color = mirror(sheet.turf, box, reflection);
  const still = stillness(random, box, strength);

  const wash = puddles(
    random,
    plateOf(box, (index) => 0.6 * tone[index]),
    box,
    { levels: [0.04, 0.13, 0.28, 0.5, 0.8] },
  );
  sweepDown(random, veiled(into(wash), tone), box);
  bleed(random, wash, box, { radius: 10, dampness: 0.75 });
  rippleEdges(random, into(wash), tone, box);

  const water = together(inkOn(sheet, 0.45), into(sheet.indigo, 0.35));
  eachPixel(box, (index) => {
    water(index, wash[index] * still[index]);
    sheet.turf[index] += color[index] * still[index];
  });
  for (const leaves of Object.values(sheet.foliage)) mirrorLeaves(leaves, still, box, reflection);
}
