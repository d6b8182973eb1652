import strokes from '../../generated/strokes.json';

interface GlyphStrokes {
  /** An SVG path for each stroke, in writing order. */
  outlines: string[];
  /** The `[x, y]` points along the middle of each stroke, from its start. */
  medians: number[][][];
}

export const GLYPH_STROKES: Record<string, GlyphStrokes> = strokes;

export const GLYPH_BOX = 1024;

/** Stroke data counts y upwards, from a baseline this far below the top of the box. */
export const GLYPH_BASELINE = 900;
