import { blur } from '../ink/blur';
import { stroke } from '../ink/brush';
import { into } from '../ink/deposit';
import { fractal, noise } from '../ink/noise';
import { mix, smooth } from '../ink/numbers';
import {
  type Box,
  eachPixel,
  growBox,
  indexAt,
  PAGE,
  type Plate,
  plateOf,
  WIDTH,
} from '../ink/plate';
import type { Random } from '../ink/random';
import type { Sheet } from '../ink/sheet';
import { puddles } from '../ink/wash';
import type { ElementBase } from '../scenes/element';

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

/** A plate turned over about the shore, without its detail, wavering and fading downward. */
function mirror(plate: Plate, box: Box, { shore, depth, squash = 0.65 }: Reflection): Plate {
  const masses = blur(
    plate,
    growBox({ ...PAGE, top: shore - depth / squash, bottom: shore }, 4),
    5,
  );
  return plateOf(box, (_, x, y) => {
    const below = y - shore;
    const sway = (3 + below * 0.028) * noise(x / 170, y / 9);
    const fade = smooth(depth, depth * 0.6, below) * smooth(0, 14, below);
    return Math.min(1, masses[indexAt(x + sway, shore - below / squash)]) * fade;
  });
}

/** Level strokes over the wash, each as dark as the place where it lands. */
function brushAcross(random: Random, wash: Plate, tone: Plate, box: Box): void {
  for (let count = (box.bottom - box.top) * 1.3; count > 0; count--) {
    const [x, y] = [random.between(0, WIDTH), random.between(box.top, box.bottom)];
    const ink = tone[indexAt(x, y)] * random.between(0.12, 0.36);
    const reach = random.between(14, 52);
    if (ink < 0.025) continue;
    stroke(
      random,
      into(wash),
      [
        { x: x - reach, y },
        { x: x + reach, y },
      ],
      { width: random.between(4, 14), ink, wet: 1.4, dry: 0.2 },
    );
  }
}

export function paintReflection(sheet: Sheet, reflection: Reflection, random: Random): void {
  const { shore, depth, strength = 0.36 } = reflection;
  const box = growBox({ ...PAGE, top: shore, bottom: shore + depth }, 0);
  const seed = random.between(0, 8);
  // A peak is mirrored as a whole shape, however bare its faces.
  const shapes = plateOf(
    { ...PAGE, bottom: shore },
    (index) =>
      0.45 * Math.min(1, sheet.ink[index]) + 0.8 * sheet.solid[index] * sheet.nearness[index],
  );
  const tone = mirror(shapes, box, reflection);
  const color = mirror(sheet.turf, box, reflection);
  const wash = puddles(random, tone, box, { levels: [0.08, 0.22, 0.42, 0.7], unrest: 0.6 });
  eachPixel(box, (index) => {
    wash[index] = mix(tone[index], wash[index], 0.5);
  });
  brushAcross(random, wash, tone, box);
  eachPixel(box, (index, x, y) => {
    // A breeze rules streaks of bare paper across it.
    const still = strength * smooth(0.55, 0.25, fractal(x / 1100 + seed, y / 46));
    sheet.ink[index] += wash[index] * still;
    sheet.snowInk[index] += wash[index] * still * 0.3;
    sheet.indigo[index] += wash[index] * still * 0.3;
    sheet.turf[index] += color[index] * still;
  });
}
