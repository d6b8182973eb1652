import type { Random } from '@mistleaf/almanac/chance/random';
import { PAINTING_SIZE } from '@mistleaf/almanac/paintings/layer';

import type { Point } from './geometry';
import { clamp, mix } from './numbers';
import type { Path } from './path';

export const WIDTH = PAINTING_SIZE.width;
export const HEIGHT = PAINTING_SIZE.height;

/** One number for each pixel of the page, at index `y * WIDTH + x`. */
export type Plate = Float32Array;

/** Whole pixels within the page. `right` and `bottom` are just outside it. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const PAGE: Box = { left: 0, top: 0, right: WIDTH, bottom: HEIGHT };

export function newPlate(): Plate {
  return new Float32Array(WIDTH * HEIGHT);
}

/** The index of the nearest pixel on the page. */
export function indexAt(x: number, y: number): number {
  return clamp((y + 0.5) | 0, 0, HEIGHT - 1) * WIDTH + clamp((x + 0.5) | 0, 0, WIDTH - 1);
}

/** Where an index lies on the page. Its y is not rounded down, so it is up to a pixel low. */
export function pointOf(index: number): Point {
  return { x: index % WIDTH, y: index / WIDTH };
}

/** The column and row of an index. */
export function wholePointOf(index: number): Point {
  return { x: index % WIDTH, y: Math.floor(index / WIDTH) };
}

export function areaOf({ left, top, right, bottom }: Box): number {
  return (right - left) * (bottom - top);
}

export function anyPointIn(random: Random, { left, top, right, bottom }: Box): Point {
  return { x: random.between(left, right), y: random.between(top, bottom) };
}

/** The box with a margin in pixels, kept on the page. */
export function growBox(box: Box, margin: number): Box {
  return {
    left: clamp(Math.floor(box.left - margin), 0, WIDTH) | 0,
    top: clamp(Math.floor(box.top - margin), 0, HEIGHT) | 0,
    right: clamp(Math.ceil(box.right + margin), 0, WIDTH) | 0,
    bottom: clamp(Math.ceil(box.bottom + margin), 0, HEIGHT) | 0,
  };
}

/** The page's whole width between two heights. */
export function bandBetween(top: number, bottom: number, margin = 0): Box {
  return growBox({ ...PAGE, top, bottom }, margin);
}

export function boxAround(points: Path, margin = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + 1);
    bottom = Math.max(bottom, y + 1);
  }
  return growBox({ left, top, right, bottom }, margin);
}

export function eachPixel(box: Box, visit: (index: number, x: number, y: number) => void): void {
  const { left, top, right, bottom } = box;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) visit(y * WIDTH + x, x, y);
  }
}

/** A new plate with a value for each pixel of the box, and 0 elsewhere. */
export function plateOf(box: Box, valueAt: (index: number, x: number, y: number) => number): Plate {
  const plate = newPlate();
  const { left, top, right, bottom } = box;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) plate[y * WIDTH + x] = valueAt(y * WIDTH + x, x, y);
  }
  return plate;
}

/** Like `plateOf` for something that varies slowly: it is sampled only every `spacing` pixels. */
export function softPlateOf(
  box: Box,
  valueAt: (x: number, y: number) => number,
  spacing = 4,
): Plate {
  const plate = newPlate();
  let upper = softRow(box, (x) => valueAt(x, box.top), spacing);
  for (let top = box.top; top < box.bottom; top += spacing) {
    const lower = softRow(box, (x) => valueAt(x, top + spacing), spacing);
    for (let y = top; y < Math.min(top + spacing, box.bottom); y++) {
      const down = (y - top) / spacing;
      for (let x = box.left; x < box.right; x++) {
        plate[y * WIDTH + x] = mix(upper[x], lower[x], down);
      }
    }
    upper = lower;
  }
  return plate;
}

function softRow(box: Box, valueAt: (x: number) => number, spacing: number): Float32Array {
  const row = new Float32Array(WIDTH + spacing);
  let before = valueAt(box.left);
  for (let x = box.left; x < box.right; x += spacing) {
    const after = valueAt(x + spacing);
    for (let step = 0; step < spacing; step++) {
      row[x + step] = before + ((after - before) * step) / spacing;
    }
    before = after;
  }
  return row;
}

/** Anything fainter cannot be seen. */
export const FAINTEST_MARK = 0.004;

/** The box around everything on a plate, unless it is blank. */
export function boxOfMarks(plate: Plate): Box | undefined {
  const box = emptyBox();
  for (let index = 0; index < plate.length; index++) {
    if (plate[index] > FAINTEST_MARK) stretchBox(box, index);
  }
  return box.right > 0 ? box : undefined;
}

/** A box that holds nothing until it is stretched. */
export function emptyBox(): Box {
  return { left: WIDTH, top: HEIGHT, right: 0, bottom: 0 };
}

/** Widens a box, in place, to hold one more pixel. */
export function stretchBox(box: Box, index: number): void {
  const y = (index / WIDTH) | 0;
  const x = index - y * WIDTH;
  if (x < box.left) box.left = x;
  if (x >= box.right) box.right = x + 1;
  if (y < box.top) box.top = y;
  if (y >= box.bottom) box.bottom = y + 1;
}
