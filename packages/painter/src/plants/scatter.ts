import type { Point } from '../ink/geometry';
import { settle } from '../ink/ground';
import { clamp, times } from '../ink/numbers';
import { type Path, pointAlong, resample } from '../ink/path';
import type { Sheet } from '../ink/sheet';
import type { Hand } from './hand';

/** Keeps the points that are `gap` pixels clear of earlier ones. Height counts `flatness` times. */
export function spaced(points: readonly Point[], gap: number, flatness = 1): Point[] {
  const kept: Point[] = [];
  for (const point of points) {
    const isClear = (other: Point): boolean =>
      (point.x - other.x) ** 2 + ((point.y - other.y) * flatness) ** 2 >= gap * gap;
    if (kept.every(isClear)) kept.push(point);
  }
  return kept;
}

/** Many plants of one kind. */
export interface Stand {
  /** The line of their feet, on the ground or a little above it. */
  along: Path;
  /** Of the tallest, in pixels. */
  height: number;
  count: number;
}

const PLANTS_IN_A_KNOT = 3.5;
/** Ground more pixels than this below a point belongs to something else. */
const LONGEST_DROP = 70;

/** The ground close below a point, or else the point itself. */
export function groundNear(sheet: Sheet, point: Point): Point {
  const ground = settle(sheet, point);
  return ground.y - point.y < LONGEST_DROP ? ground : point;
}

/** A stand's feet, in knots with gaps between, each dropped to any ground close below. */
export function feetOf({ sheet, random }: Hand, { along, count }: Stand): Point[] {
  const line = resample(along, 4);
  const knotCount = Math.ceil(count / PLANTS_IN_A_KNOT);
  const knots = times(knotCount, (knot) => (knot + random.between(0.25, 0.75)) / knotCount);
  return times(count, (turn) => {
    const share = knots[turn % knotCount] + random.between(-0.42, 0.42) / knotCount;
    const foot = groundNear(sheet, pointAlong(line, clamp(share)));
    return { x: foot.x, y: foot.y + random.between(1, 7) };
  });
}
