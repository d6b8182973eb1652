import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, headingOf, type Point, toward, UP } from '../../ink/geometry';
import { bodyOn } from '../../ink/marks';
import { clamp, mix, sideInTurn, smooth, times } from '../../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, pointAlong } from '../../ink/path';
import { pointOf } from '../../ink/plate';
import type { Pressure } from '../../ink/pressure';
import { bowed } from '../bowed';
import type { Hand } from '../hand';

export const JOINTS_IN_A_CULM = 13;
/** The share of a culm that is bare of twigs. */
const BARE_CULM = 0.4;

/** Joints are close at the foot and the tip, and far apart between. */
export function jointsOf(random: Random): number[] {
  const offset = random.between(0, 0.6);
  const inner = times(JOINTS_IN_A_CULM - 1, (joint) => (joint + 1 - offset) / JOINTS_IN_A_CULM);
  return [0, ...inner, 1].map((share) => mix(share, smooth(0, 1, share), 0.4));
}

/** Stops a mark square at a point, as the brush stops at a joint. */
function stoppedAt(deposit: Deposit, stop: Point, heading: number): Deposit {
  const [aheadX, aheadY] = [Math.cos(heading), Math.sin(heading)];
  return (index, amount) => {
    const { x, y } = pointOf(index);
    const beyond = (x - stop.x) * aheadX + (y - stop.y) * aheadY;
    deposit(index, amount * clamp(-beyond));
  };
}

/** Pressed at both ends, where a length of bamboo swells to its joints. */
const KNUCKLED: Pressure = (along) => 0.82 + 0.26 * Math.abs(2 * along - 1) ** 6;

export function drawCulm(
  { sheet, random, line, misted, tone }: Hand,
  culm: Path,
  joints: number[],
): void {
  const girth = 1 + lengthOf(culm) * 0.0125;
  joints.slice(1).forEach((along, below) => {
    const width = girth * mix(1, 0.14, along ** 1.5);
    const [from, to] = [pointAlong(culm, joints[below]), pointAlong(culm, along)];
    const heading = headingOf(from, to);
    const stop = toward(to, heading, -1 - width * 0.14);
    const [body, ink] = [misted(bodyOn(sheet)), line].map((deposit) =>
      stoppedAt(deposit, stop, heading),
    );
    const brush = { width, pressure: KNUCKLED, side: 0.3, pulse: 0.06, squareHead: true };
    stroke(random, body, [from, to], { ...brush, width: width * 0.85, ink: 1 });
    stroke(random, ink, [from, to], { ...brush, ink: 0.06 + tone * 0.3 });
    stroke(random, ink, [from, to], {
      ...brush,
      ink: tone * mix(0.6, 1.4, along),
      dry: mix(0.62, 0.2, along),
    });
    const [left, right] = [UP, DOWN].map((side) => toward(to, heading + side, width * 0.68));
    const knuckle = curve([left, toward(to, heading, -width * 0.26), right]);
    stroke(random, line, knuckle, { width: 1 + width * 0.18, ink: tone * 2.2, pulse: 0.6 });
  });
}

/** A twig leaves each upper joint, to left and right in turn. */
export function growCulmTwigs(random: Random, culm: Path, joints: number[], wind: number): Path[] {
  const oddSide = random.sign();
  const lowest = BARE_CULM + random.spread(0.07);
  return joints
    .filter((along) => along > lowest)
    .map((along, turn) => {
      const side = sideInTurn(turn, oddSide);
      return bowed(pointAlong(culm, along), {
        heading: headingAlong(culm, along) + side * random.between(0.45, 0.85) + wind * 0.7,
        bend: side * random.between(0.2, 0.8) + wind * 1.6,
        length: lengthOf(culm) * mix(0.24, 0.05, along) * random.between(0.6, 1.25),
      });
    });
}
