import { type Box, boxAround } from './plate';

/** A soft oval, in pixels: a cloud, a pool of ink, a place for emphasis. */
export interface Blot {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  /** Its value at the centre; 1 unless given. */
  strength?: number;
  /** Pixels that it drops for each pixel to the right. */
  slope?: number;
}

/** The blots' summed strength at a point. */
export function blotsAt(blots: readonly Blot[], x: number, y: number): number {
  let sum = 0;
  for (const blot of blots) {
    const across = (x - blot.x) / blot.radiusX;
    const down = (y - blot.y - (x - blot.x) * (blot.slope ?? 0)) / blot.radiusY;
    sum += (blot.strength ?? 1) * Math.exp(-across * across - down * down);
  }
  return sum;
}

/** A blot has faded to nothing this many radii from its centre. */
const BLOT_REACH = 2.4;

export function boxAroundBlots(blots: readonly Blot[], margin = 0): Box {
  const corners = blots.flatMap(({ x, y, radiusX, radiusY, slope = 0 }) =>
    [-BLOT_REACH, BLOT_REACH].map((reach) => ({
      x: x + reach * radiusX,
      y: y + reach * (radiusY + radiusX * Math.abs(slope)),
    })),
  );
  return boxAround(corners, margin);
}
