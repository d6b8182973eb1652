import type { Random } from '@mistleaf/almanac/chance/random';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { stroke } from '../../ink/brush';
import { type Coat, newCoat, ontoCoat } from '../../ink/color';
import type { Deposit } from '../../ink/deposit';
import type { Point } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { clamp, mix, smooth, times } from '../../ink/numbers';
import {
  type Box,
  boxOfMarks,
  eachPixel,
  growBox,
  HEIGHT,
  indexAt,
  newPlate,
} from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';

/** From the widest glow to the closest. `gain` lets a small lantern glow nearly like a window. */
const LAMP_GLOWS = [
  { color: '#f09a48', radius: 44, gain: 70, ink: 0.17 },
  { color: '#ffb04e', radius: 11, gain: 7, ink: 0.42 },
];
const FLAME = { color: '#ffdc8e', ink: 1.7 };
/** A lamp's reflection starts `drop` pixels below it, and fades to a third over `length`. */
const REFLECTION = { color: '#ffc468', drop: 60, length: 60, ink: 0.8 };
const GLINT_COUNT = 300;

function onOpenWater(deposit: Deposit, { water, ink }: Sheet): Deposit {
  return (index, amount) =>
    deposit(index, amount * clamp(water[index]) * Math.exp(-2 * ink[index]));
}

function spreadGlow(coat: Coat, sheet: Sheet, box: Box): void {
  for (const { color, radius, gain, ink } of LAMP_GLOWS) {
    const spread = blur(sheet.lamps, box, radius);
    const rounded = blur(spread, box, radius / 2);
    const glow = ontoCoat(coat, color);
    eachPixel(box, (index) => glow(index, ink * (1 - Math.exp(-gain * rounded[index]))));
  }
}

function streakWater(coat: Coat, sheet: Sheet, box: Box): void {
  const source = blur(sheet.lamps, box, 7);
  const fallen = newPlate();
  const streak = onOpenWater(ontoCoat(coat, REFLECTION.color), sheet);
  eachPixel(box, (index, x, y) => {
    const above = fallen[indexAt(x, y - 1)] * (1 - 1 / REFLECTION.length);
    fallen[index] = Math.max(clamp(source[indexAt(x, y - REFLECTION.drop)] * 2), above);
    const rippled = fallen[indexAt(x + 22 * noise(x / 90, y / 5.3), y - 1)] - 0.03;
    if (rippled > 0) {
      streak(index, REFLECTION.ink * rippled * smooth(-0.2, 0.4, noise(x / 60, y / 4.3)));
    }
  });
}

/** Lit windows and lanterns, with their glow in the air and their streaks on the water. */
export function lamplight(sheet: Sheet): Coat {
  const coat = newCoat();
  const lit = boxOfMarks(sheet.lamps);
  if (!lit) return coat;
  const box = growBox(lit, REFLECTION.drop + REFLECTION.length * 3.5);
  spreadGlow(coat, sheet, box);
  streakWater(coat, sheet, box);
  const flame = ontoCoat(coat, FLAME.color);
  eachPixel(box, (index) => flame(index, FLAME.ink * sheet.lamps[index]));
  return coat;
}

/** The moon's path on the water: level glints, wider and further apart as they come nearer. */
export function moonlight(sheet: Sheet, moon: Point, random: Random): Coat {
  const coat = newCoat();
  const glint = onOpenWater(ontoCoat(coat, PALETTE.moonlight), sheet);
  times(GLINT_COUNT, () => {
    const closeness = random.between(0, 1) ** 1.3;
    const y = mix(moon.y + 200, HEIGHT, closeness);
    const stray = random.spread(1);
    const x = moon.x + stray * mix(22, 70, closeness);
    const reach = random.between(12, 46) * mix(0.7, 1.4, closeness);
    const path = [
      { x: x - reach, y },
      { x: x + reach, y: y + random.spread(1) },
    ];
    stroke(random, glint, path, {
      width: random.between(2, 5) * mix(0.8, 1.4, closeness),
      ink: random.between(0.15, 0.7) * Math.exp(-0.4 * stray * stray) * mix(1, 0.55, closeness),
      dry: 0.3,
      pulse: 0.6,
    });
  });
  return coat;
}
