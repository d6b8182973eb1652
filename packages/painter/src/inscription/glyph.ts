import { createRequire } from 'node:module';

import { type Point, pointBetween } from '../ink/geometry';
import { times } from '../ink/numbers';
import type { Path } from '../ink/path';

/** One stroke of a character, in a square from -0.5 to 0.5 with y downward. */
export interface GlyphStroke {
  outline: Path;
  /** The line that the brush follows. */
  median: Path;
}

/** A file of hanzi-writer-data. Its square is 1024 wide, with y upward from -124 to 900. */
interface GlyphData {
  strokes: string[];
  medians: number[][][];
}

const CURVE_STEPS = 6;
const require = createRequire(import.meta.url);

function toUnitSquare([x, y]: number[]): Point {
  return { x: x / 1024 - 0.5, y: (900 - y) / 1024 - 0.5 };
}

function onBezier(controls: Path, share: number): Point {
  if (controls.length === 1) return controls[0];
  const inner = controls.slice(1).map((to, before) => pointBetween(controls[before], to, share));
  return onBezier(inner, share);
}

/** The data uses only absolute moves, lines and curves, each of which is a Bézier curve. */
function outlineOf(svgPath: string): Path {
  const outline: Point[] = [];
  for (const [, list] of svgPath.matchAll(/[MLQC]([^A-Z]+)/g)) {
    const numbers = list.trim().split(/\s+/).map(Number);
    const points = times(numbers.length / 2, (pair) => toUnitSquare(numbers.slice(pair * 2)));
    const controls = [...outline.slice(-1), ...points];
    outline.push(...times(CURVE_STEPS, (step) => onBezier(controls, (step + 1) / CURVE_STEPS)));
  }
  return outline;
}

/** A character's strokes, in the order in which they are written. */
export function strokesOf(character: string): GlyphStroke[] {
  const { strokes, medians }: GlyphData = require(`hanzi-writer-data/${character}.json`);
  return strokes.map((svgPath, order) => ({
    outline: outlineOf(svgPath),
    median: medians[order].map(toUnitSquare),
  }));
}
