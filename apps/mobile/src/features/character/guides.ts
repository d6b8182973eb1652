import { GLYPH_BASELINE, GLYPH_BOX, GLYPH_STROKES } from '../../components/marks/glyphStrokes';
import type { Point } from './strokeMatch';

/** The path that a finger should follow for each stroke, in writing order. */
export function guidesOf(glyph: string): Point[][] {
  return GLYPH_STROKES[glyph].medians.map((median) =>
    median.map(([x, y]) => ({ x: x / GLYPH_BOX, y: (GLYPH_BASELINE - y) / GLYPH_BOX })),
  );
}

/** The SVG path through points, in a box of `size`. */
export function pathThrough(points: Point[], size: number): string {
  'worklet';
  return points.map(({ x, y }, at) => `${at === 0 ? 'M' : 'L'}${x * size} ${y * size}`).join('');
}
