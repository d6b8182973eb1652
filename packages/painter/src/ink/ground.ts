import type { Point } from './geometry';
import { HEIGHT, indexAt } from './plate';
import type { Sheet } from './sheet';

/** Land further off than a thing by more than this is its backdrop, not its footing. */
const DISTANCE_TOLERANCE = 0.12;

/** The first land at or below a point that is about as near as the element being painted. */
export function findGround(sheet: Sheet, { x, y: top }: Point): Point | undefined {
  const furthest = Math.max(0, 1 - sheet.distance - DISTANCE_TOLERANCE);
  for (let y = top; y < HEIGHT; y++) {
    if (sheet.ground[indexAt(x, y)] > furthest) return { x, y };
  }
  return undefined;
}

/** Drops a point onto the ground. With none below, as in mist or on water, it stays where it is. */
export function settle(sheet: Sheet, point: Point): Point {
  return findGround(sheet, point) ?? point;
}
