import type { Random } from '@mistleaf/almanac/chance/random';

import { distanceBetween, DOWN, headingOf, type Point, pointBetween, toward } from './geometry';
import { clamp } from './numbers';

export type Path = readonly Point[];

/** A path written as in SVG: `through('0,900 240,610 480,880')`. */
export function through(pairs: string): Point[] {
  return pairs
    .trim()
    .split(/\s+/)
    .map((pair) => {
      if (!/^-?[\d.]+,-?[\d.]+$/.test(pair)) throw new Error(`"${pair}" is not an x,y pair`);
      const [x, y] = pair.split(',').map(Number);
      return { x, y };
    });
}

export function lengthOf(path: Path): number {
  let length = 0;
  for (let step = 1; step < path.length; step++) {
    length += distanceBetween(path[step - 1], path[step]);
  }
  return length;
}

export function topOf(path: Path): number {
  return Math.min(...path.map(({ y }) => y));
}

export function bottomOf(path: Path): number {
  return Math.max(...path.map(({ y }) => y));
}

export function shift(path: Path, x: number, y: number): Point[] {
  return path.map((point) => ({ x: point.x + x, y: point.y + y }));
}

/** The point at `share` (0 to 1) of the path's points. Resample first for a share of its length. */
export function pointAlong(path: Path, share: number): Point {
  const place = clamp(share) * (path.length - 1);
  const step = Math.min(path.length - 2, Math.floor(place));
  return pointBetween(path[step], path[step + 1], place - step);
}

export function endsOf(path: Path): [first: Point, last: Point] {
  return [path[0], pointAlong(path, 1)];
}

/** The way that the path runs at `share`, judged over `reach` of it to each side. */
export function headingAlong(path: Path, share: number, reach = 0.03): number {
  return headingOf(pointAlong(path, share - reach), pointAlong(path, share + reach));
}

/** -1 if the path runs leftward at `share`, and otherwise 1. */
export function sideAlong(path: Path, share: number): number {
  return Math.cos(headingAlong(path, share)) < 0 ? -1 : 1;
}

/** From 0 where the path is upright to 1 where it is level. */
export function levelnessAlong(path: Path, share: number): number {
  return Math.abs(Math.cos(headingAlong(path, share)));
}

/** The same line as evenly spaced points, about `spacing` pixels apart and at least three. */
export function resample(path: Path, spacing: number): Point[] {
  const length = lengthOf(path);
  const count = Math.max(2, Math.round(length / spacing));
  const points: Point[] = [];
  let step = 0;
  let passed = 0;
  let span = distanceBetween(path[0], path[1]);
  for (let turn = 0; turn <= count; turn++) {
    const due = (length * turn) / count;
    while (step < path.length - 2 && passed + span < due) {
      passed += span;
      step++;
      span = distanceBetween(path[step], path[step + 1]);
    }
    points.push(pointBetween(path[step], path[step + 1], (due - passed) / (span || 1)));
  }
  return points;
}

/** Rounds corners by cutting them. A `cut` of 0.1 keeps elbows, and 0.25 flows. */
export function curve(path: Path, cut = 0.25, passes = 2): Point[] {
  if (passes === 0 || path.length < 3) return [...path];
  const inner = path
    .slice(1, -1)
    .flatMap((corner, before) => [
      pointBetween(corner, path[before], cut),
      pointBetween(corner, path[before + 2], cut),
    ]);
  return curve([path[0], ...inner, path[path.length - 1]], cut, passes - 1);
}

interface Roughness {
  /** How far a break strays, as a share of the run that it breaks. */
  amount: number;
  /** The longest run left straight, in pixels. */
  grain: number;
}

/** Breaks each run of the path at uneven places. */
export function roughen(random: Random, path: Path, { amount, grain }: Roughness): Point[] {
  function split(from: Point, to: Point): Point[] {
    const span = distanceBetween(from, to);
    if (span < grain) return [to];
    const onLine = pointBetween(from, to, random.between(0.3, 0.7));
    const stray = random.between(-amount, amount) * Math.min(span, grain * 4);
    const elbow = toward(onLine, headingOf(from, to) + DOWN, stray);
    return [...split(from, elbow), ...split(elbow, to)];
  }
  return [path[0], ...path.slice(1).flatMap((to, before) => split(path[before], to))];
}
