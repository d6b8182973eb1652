import type { Point } from '../ink/geometry';
import { mix } from '../ink/numbers';
import { curve, headingAlong, type Path, resample } from '../ink/path';

/** Something that winds over the ground: a path, a causeway, a river. */
export interface Ribbon {
  /** From its far end to its near one. */
  course: Path;
  /** Both in pixels. */
  farWidth: number;
  nearWidth: number;
}

/** A point on a ribbon's middle line, with the ribbon's width there. */
export interface Station extends Point {
  width: number;
}

/** Level ground shows this share of its depth on the page. */
export const GROUND_SQUASH = 0.32;

/** Stations about `spacing` pixels apart, from the far end to the near one. */
export function stationsOf({ course, farWidth, nearWidth }: Ribbon, spacing: number): Station[] {
  return resample(curve(course, 0.25, 3), spacing).map(({ x, y }, step, all) => ({
    x,
    y,
    width: mix(farWidth, nearWidth, (step / (all.length - 1)) ** 1.4),
  }));
}

/** A line along the ribbon, from -0.5 of its width at one edge to 0.5 at the other. */
export function laneOf(stations: readonly Station[], offset: number): Point[] {
  return stations.map(({ x, y, width }, step) => {
    const heading = headingAlong(stations, step / (stations.length - 1));
    const onGround = Math.atan2(Math.sin(heading) / GROUND_SQUASH, Math.cos(heading));
    return {
      x: x + offset * width * Math.sin(onGround),
      y: y - offset * width * Math.cos(onGround) * GROUND_SQUASH,
    };
  });
}
