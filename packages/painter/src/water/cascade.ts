import { stroke } from '../ink/brush';
import { near, UP } from '../ink/geometry';
import { inkOn, mistOn } from '../ink/marks';
import { smooth, times } from '../ink/numbers';
import { curve, lengthOf, pointAlong } from '../ink/path';
import { boxAround, eachPixel, growBox, WIDTH } from '../ink/plate';
import { taper } from '../ink/pressure';
import type { Random } from '../ink/random';
import type { Sheet } from '../ink/sheet';
import { paintFold } from '../land/hills/fold';
import { humpRidge } from '../land/hills/lobe';
import { type Touch, touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { type Fall, fallingWater } from './falls';
import { paintFoam } from './foam';

/** A spring close at hand, spilling between two stones. List several, upstream first. */
export interface Cascade extends ElementBase<'cascade'>, Fall {}

/** Darkens the bed, and then reserves the water, through which it shows in threads. */
function spill(
  sheet: Sheet,
  random: Random,
  { course, lipWidth, footWidth }: Fall,
  ink: number,
): void {
  const box = boxAround(course, footWidth);
  const foot = pointAlong(course, 1).y;
  const pen = inkOn(sheet);
  const bed = {
    width: lipWidth * 0.9,
    ink: 0.9 * ink,
    pressure: taper(footWidth / lipWidth),
    pulse: 0,
    squareHead: true,
  };
  stroke(
    random,
    (index, amount) =>
      pen(index, amount * smooth(foot, foot - lengthOf(course) * 0.4, index / WIDTH)),
    curve(course),
    bed,
  );
  const [white, water] = [mistOn(sheet), fallingWater(random, [{ course, lipWidth, footWidth }])];
  eachPixel(growBox(box, footWidth * 1.5), (index) => white(index, water[index]));
}

function flankWithStones(
  sheet: Sheet,
  random: Random,
  { course, lipWidth }: Fall,
  touch: Touch,
): void {
  const [lip, foot] = [course[0], pointAlong(course, 1)];
  for (const side of [-1, 1]) {
    const rise = (foot.y - lip.y) * random.between(0.25, 0.55);
    const height = rise + (foot.y - lip.y) * random.between(0.75, 1.05);
    const width = height * random.between(1.1, 1.7);
    const summit = { x: lip.x + side * (lipWidth / 2 + width * 0.33), y: lip.y - rise };
    const style = { ...touch, grain: 'stony', moss: 1.8, grounded: true } as const;
    paintFold(sheet, random, humpRidge(random, { summit, width, height, blunt: 0.9 }), style);
  }
}

export function paintCascade(sheet: Sheet, cascade: Cascade, random: Random): void {
  const { course, footWidth } = cascade;
  const touch = touchAt(cascade);
  const foot = pointAlong(course, 1);
  spill(sheet, random, cascade, touch.ink);
  flankWithStones(sheet, random, cascade, touch);
  const claws = times(9, () => {
    const offset = random.between(-0.65, 0.65);
    const root = near(random, { x: foot.x + offset * footWidth, y: foot.y + 6 }, 5);
    return {
      root,
      angle: UP + offset * 1.6,
      length: random.between(14, 26) + footWidth * 0.1,
      curl: Math.sign(offset),
    };
  });
  paintFoam(sheet, random, claws, touch.ink * 0.7);
}
