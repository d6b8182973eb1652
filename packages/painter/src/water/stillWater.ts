import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { into, together } from '../ink/deposit';
import { anyAngle, near, type Point } from '../ink/geometry';
import { inkOn, waterOn } from '../ink/marks';
import type { Blot } from '../ink/mist';
import { fractal } from '../ink/noise';
import { mix, smooth, times } from '../ink/numbers';
import { curve, type Path } from '../ink/path';
import { bandBetween, eachPixel, HEIGHT, WIDTH } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';

/** A lake or a broad river, right across the page. List it before the land that stands in it. */
export interface StillWater extends ElementBase<'stillWater'> {
  /** The y of its far shore, and of its near one unless it runs off the page. */
  top: number;
  bottom?: number;
  /** How much pale ink is dragged across it: 0 leaves bare paper, and 1 is usual. */
  wash?: number;
}

/** A patch of fine wavering lines. */
export interface Ripples extends ElementBase<'ripples'> {
  area: Blot;
  count: number;
  /** The height of a ripple, in pixels. */
  swell?: number;
}

const BELOW_PAGE = HEIGHT + 100;

/** The path of a level stroke, drawn either way by a hand that is not quite steady. */
export function levelThrough(random: Random, { x, y }: Point, length: number): Path {
  const run = length * random.sign();
  return curve(times(5, (step) => ({ x: x + run * (step / 4 - 0.5), y: y + random.spread(1.6) })));
}

/** Marks a band of the page as water, except where land already stands in it. */
export function markWater(sheet: Sheet, top: number, bottom = BELOW_PAGE): void {
  const water = waterOn(sheet);
  eachPixel(bandBetween(top, bottom, 40), (index, x, y) => {
    const level = y + 24 * fractal(x / 420, y / 40);
    const within = smooth(top - 20, top + 50, level) * smooth(bottom + 20, bottom - 50, level);
    water(index, within * (1 - Math.min(1, sheet.solid[index])));
  });
}

export function paintStillWater(sheet: Sheet, water: StillWater, random: Random): void {
  const { top, bottom = BELOW_PAGE, wash = 1 } = water;
  markWater(sheet, top, bottom);
  const pale = together(into(sheet.ink), into(sheet.snowInk), into(sheet.indigo, 0.5));
  for (let count = (wash * (bottom - top)) / 36; count > 0; count--) {
    const nearness = random.between(0, 1) ** 1.5;
    const y = mix(top + 16, bottom - 30, nearness);
    const x = random.between(0, WIDTH);
    stroke(random, pale, levelThrough(random, { x, y }, random.between(280, 800)), {
      width: random.between(10, 26) * (1 + 1.5 * nearness),
      ink: random.between(0.015, 0.038),
      wet: 4,
      dry: 0.42,
      side: random.spread(0.3),
      pulse: 0.15,
    });
  }
}

export function paintRipples(sheet: Sheet, ripples: Ripples, random: Random): void {
  const { area, count, swell = 2 } = ripples;
  const { ink, scale } = touchAt(ripples);
  const pen = inkOn(sheet);
  for (let ripple = 0; ripple < count; ripple++) {
    const { x, y } = near(random, area, area.radiusX / 2, area.radiusY / 2);
    const length = random.between(50, 170) * scale;
    const phase = anyAngle(random);
    const path = times(13, (step) => ({
      x: x + length * (step / 12 - 0.5),
      y: y + swell * Math.sin(phase + (step * length) / (140 * scale)),
    }));
    stroke(random, pen, curve(path), {
      width: random.between(1.6, 3) * scale,
      ink: ink * random.between(0.22, 0.65),
      dry: 0.3,
      pulse: 0.7,
    });
  }
}
