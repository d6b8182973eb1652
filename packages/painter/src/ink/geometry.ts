import type { Random } from '@mistleaf/almanac/chance/random';

import { mix } from './numbers';

/** In pixels from the painting's top left. */
export interface Point {
  x: number;
  y: number;
}

/** Angles are in radians, clockwise from pointing right. */
export const UP = -Math.PI / 2;
export const DOWN = Math.PI / 2;

export type Facing = 'left' | 'right';

export function signOf(facing: Facing): number {
  return facing === 'right' ? 1 : -1;
}

export function radiansOf(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function distanceBetween(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function headingOf(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The shorter turn from one heading to another. */
export function turnBetween(from: number, to: number): number {
  return Math.atan2(Math.sin(to - from), Math.cos(to - from));
}

export function pointBetween(from: Point, to: Point, share: number): Point {
  return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) };
}

export function toward(from: Point, angle: number, length: number): Point {
  return { x: from.x + Math.cos(angle) * length, y: from.y + Math.sin(angle) * length };
}

/** A point scattered about `center`, by deviations in pixels. */
export function near(random: Random, center: Point, spreadX: number, spreadY = spreadX): Point {
  return { x: center.x + random.spread(spreadX), y: center.y + random.spread(spreadY) };
}

export function anyAngle(random: Random): number {
  return random.between(0, 2 * Math.PI);
}
