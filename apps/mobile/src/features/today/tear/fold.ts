// The geometry of a sheet whose bottom-right corner is pulled. All of it runs on the UI thread.
import type { Size } from '../../../components/layout/useMeasuredSize';

/** How far something has moved, in points. Left and up are negative. */
export type Shift = {
  x: number;
  y: number;
};

export interface Fold {
  /** The direction from the pulled corner back to its place, in radians. The fold crosses it. */
  angle: number;
  /** From the sheet's centre to the fold, along that direction. */
  distance: number;
  pull: number;
}

export const CORNER_AT_REST: Shift = { x: -50, y: -56 };

const TEAR_SHARE_OF_WIDTH = 0.4;

/** A sheet leaves between these angles, in radians, so that the rip runs along the binding. */
const LEAVING_ANGLE = { least: 0.3, most: 1.25 };

/** In seconds: the hand's speed decides where the corner would be this much later. */
const FOLLOW_THROUGH = 0.15;

const LEAVING_MS = { least: 380, most: 820 };

function clamp(value: number, { least, most }: { least: number; most: number }): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** The sheet's extent in a direction. */
function spanAlong(angle: number, sheet: Size): number {
  'worklet';
  return sheet.width * Math.cos(angle) + sheet.height * Math.sin(angle);
}

/** The fold lies on the perpendicular bisector of the corner's move. */
export function foldOf(corner: Shift, sheet: Size): Fold {
  'worklet';
  const angle = Math.atan2(-corner.y, -corner.x);
  const pull = Math.hypot(corner.x, corner.y);
  return { angle, pull, distance: (spanAlong(angle, sheet) - pull) / 2 };
}

/** The corner follows the finger, but the binding holds it within the sheet's height of the top right. */
export function cornerUnder(finger: Shift, sheet: Size): Shift {
  'worklet';
  const x = Math.min(-1, CORNER_AT_REST.x + finger.x);
  const belowBinding = Math.max(0, sheet.height + Math.min(-1, CORNER_AT_REST.y + finger.y));
  const slack = Math.min(1, sheet.height / Math.hypot(x, belowBinding));
  return { x: x * slack, y: belowBinding * slack - sheet.height };
}

/** Only movement into the page counts. */
export function pullsFarEnough(finger: Shift, sheet: Size): boolean {
  'worklet';
  const pull = Math.hypot(Math.min(0, finger.x), Math.min(0, finger.y));
  return pull > TEAR_SHARE_OF_WIDTH * sheet.width;
}

/** Where the corner is once the whole sheet has peeled away, and how long the hand takes it there. */
export function flightOf(
  corner: Shift,
  velocity: Shift,
  sheet: Size,
): { end: Shift; duration: number } {
  'worklet';
  const heading = Math.atan2(
    Math.max(0, -corner.y - velocity.y * FOLLOW_THROUGH),
    Math.max(0, -corner.x - velocity.x * FOLLOW_THROUGH),
  );
  const angle = clamp(heading, LEAVING_ANGLE);
  // At twice the span the fold reaches the far corner. A little more takes its shadow off too.
  const pull = 2.3 * spanAlong(angle, sheet);
  const speed = Math.hypot(velocity.x, velocity.y);
  return {
    end: { x: -pull * Math.cos(angle), y: -pull * Math.sin(angle) },
    duration: clamp((1000 * spanAlong(angle, sheet)) / speed, LEAVING_MS),
  };
}
