import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { into, together } from '../ink/deposit';
import { mix } from '../ink/numbers';
import { WIDTH } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import { BELOW_PAGE, levelThrough, markWater } from './surface';

/** A lake or a broad river, right across the page. List it before the land that stands in it. */
export interface StillWater extends ElementBase<'stillWater'> {
  /** The y of its far shore, and of its near one unless it runs off the page. */
  top: number;
  bottom?: number;
  /** How much pale ink is dragged across it: 0 leaves bare paper, and 1 is usual. */
  wash?: number;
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
