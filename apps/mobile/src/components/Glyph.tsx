import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import strokes from '../generated/strokes.json';
import type { Color } from '../theme/color';

export interface GlyphStrokes {
  /** An SVG path for each stroke, in writing order. */
  outlines: string[];
  /** The `[x, y]` points along the middle of each stroke, from its start. */
  medians: number[][][];
}

export const GLYPH_STROKES: Record<string, GlyphStrokes> = strokes;

export const GLYPH_BOX = 1024;

/** Stroke data counts y upwards, from a baseline this far below the top of the box. */
export const GLYPH_BASELINE = 900;

export const GLYPH_UPRIGHT = `translate(0 ${GLYPH_BASELINE}) scale(1 -1)`;

interface Props {
  glyph: string;
  size: number;
  color: Color;
}

/** One of the sixty characters, drawn from its stroke outlines. */
export function Glyph({ glyph, size, color }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_BOX} ${GLYPH_BOX}`}>
      <G transform={GLYPH_UPRIGHT} fill={color}>
        {GLYPH_STROKES[glyph].outlines.map((outline) => (
          <Path key={outline} d={outline} />
        ))}
      </G>
    </Svg>
  );
}
