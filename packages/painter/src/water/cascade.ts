import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import type { Deposit } from '../ink/deposit';
import { type Facing, near, type Point, signOf, UP } from '../ink/geometry';
import { inkOn, mistOn } from '../ink/marks';
import { times } from '../ink/numbers';
import { curve, type Path, pointAlong, resample, through } from '../ink/path';
import { PRESSURE } from '../ink/pressure';
import { fillShape, outlineBetween } from '../ink/shape';
import type { Sheet } from '../ink/sheet';
import { type FoldStyle, paintFold } from '../land/hills/fold';
import { humpRidge } from '../land/hills/lobe';
import { paintStone } from '../land/stones';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { type Claw, paintFoam } from './foam';

/** A spring close at hand, spilling over a sill between stones. List several, upstream first. */
export interface Cascade extends ElementBase<'cascade'> {
  /** The middle of the sill. */
  lip: Point;
  /** Both in pixels. */
  width: number;
  drop: number;
  /** The side towards which it leaps. */
  facing: Facing;
}

/** The water's path about the lip, in drops: a glide, and then the leap. */
const LEAP = through('-0.5,-0.2 -0.2,-0.14 0.04,-0.02 0.2,0.35 0.3,1');

/** A thread of water, from -0.5 of the width at the left to 0.5 at the right. */
function threadOf({ lip, width, drop, facing }: Cascade, offset: number): Path {
  const leap = LEAP.map(({ x, y }) => ({
    x: lip.x + signOf(facing) * x * drop + offset * width * (1 + 0.2 * y),
    y: lip.y + y * drop + width * 0.035 * Math.sin(offset * 9 + lip.x),
  }));
  return resample(curve(leap), 4);
}

/** Dark gaps, where the wet sill shows between the ribbons of water. */
function darkenGaps(random: Random, pen: Deposit, cascade: Cascade, ink: number): void {
  for (let offset = -0.5; offset < 0.5; offset += random.between(14, 44) / cascade.width) {
    const thread = threadOf(cascade, offset);
    const gap = thread.slice(
      thread.length * random.between(0.36, 0.48),
      thread.length * random.between(0.7, 1),
    );
    stroke(random, pen, gap, {
      width: random.between(14, 28),
      ink: 0.13 * ink,
      wet: 2,
      dry: 0.3,
      runOut: 0.6,
    });
    stroke(random, pen, gap, {
      width: random.between(3, 12),
      ink: ink * random.between(0.4, 1.4),
      pressure: PRESSURE.leaf,
      dry: 0.2,
      runOut: 0.7,
    });
  }
}

function drawThreads(random: Random, pen: Deposit, cascade: Cascade, ink: number): void {
  for (let count = cascade.width / 7; count > 0; count--) {
    const thread = threadOf(cascade, random.between(-0.5, 0.5));
    const drawn = thread.slice(
      thread.length * random.between(0, 0.3),
      thread.length * random.between(0.5, 0.95),
    );
    stroke(random, pen, drawn, {
      width: random.between(1.3, 2.6),
      ink: ink * random.between(0.15, 0.5),
      dry: 0.3,
    });
  }
}

/** A large stone on one side and a lesser on the other, each with a small one at its foot. */
function flankWithStones(sheet: Sheet, random: Random, cascade: Cascade): void {
  const { lip, drop } = cascade;
  const style: FoldStyle = { ...touchAt(cascade), grain: 'stony', moss: 1.8, grounded: true };
  const host = random.sign();
  for (const side of [-1, 1]) {
    const height = drop * (side === host ? random.between(1.3, 1.6) : random.between(0.95, 1.1));
    const width = height * random.between(1.4, 1.9);
    const x = pointAlong(threadOf(cascade, side / 2), 0.4).x + side * width * 0.2;
    const hump = {
      summit: { x, y: lip.y + drop * 0.85 - height },
      width,
      height,
      blunt: 0.8,
      skew: side * 0.45,
    };
    paintFold(sheet, random, humpRidge(random, hump), style);
    const foot = { x: x + side * width * random.between(0, 0.6), y: lip.y + drop * 1.1 };
    paintStone(sheet, random, { foot, width: drop * random.between(0.7, 1.3), ink: style.ink });
  }
}

/** The foam that springs up where the water lands. */
function splashOf(random: Random, cascade: Cascade): Claw[] {
  return times(4 + cascade.width / 18, () => {
    const offset = random.between(-0.5, 0.5);
    const root = near(random, pointAlong(threadOf(cascade, offset), 1), 6);
    return {
      root,
      angle: UP + offset * 1.8,
      length: random.between(16, 28) + cascade.drop * 0.06,
      curl: Math.sign(offset),
    };
  });
}

export function paintCascade(sheet: Sheet, cascade: Cascade, random: Random): void {
  const { ink } = touchAt(cascade);
  fillShape(mistOn(sheet), outlineBetween(threadOf(cascade, -0.5), threadOf(cascade, 0.5)));
  darkenGaps(random, inkOn(sheet), cascade, ink);
  drawThreads(random, inkOn(sheet), cascade, ink);
  flankWithStones(sheet, random, cascade);
  paintFoam(sheet, random, splashOf(random, cascade), ink * 0.6);
}
