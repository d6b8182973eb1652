import type { Point } from './geometry';
import { HEIGHT, indexAt } from './plate';
import type { Sheet } from './sheet';

/** Things whose distances differ by less than this share their ground. */
const DISTANCE_TOLERANCE = 0.12;

/** The nearness below which things are only a backdrop to the element being painted. */
export function backdropNearness({ distance }: Sheet): number {
  return 1 - distance - DISTANCE_TOLERANCE;
}

/** The first land at or below a point that is about as near as the element being painted. */
export function findGround(sheet: Sheet, { x, y: top }: Point): Point | undefined {
  const furthest = Math.max(0, backdropNearness(sheet));
  for (let y = top; y < HEIGHT; y++) {
    if (sheet.ground[indexAt(x, y)] > furthest) return { x, y };
  }
  return undefined;
}

/** Drops a point onto the ground. With none below, as in mist or on water, it stays where it is. */
export function settle(sheet: Sheet, point: Point): Point {
  return findGround(sheet, point) ?? point;
}

/** On level ground, what is higher on the page is further off, and so is painted first. */
export function farToNear<Item>(items: readonly Item[], yOf: (item: Item) => number): Item[] {
  return items.toSorted((one, other) => yOf(one) - yOf(other));
}
