import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Color } from '../../theme/color';
import { GLYPH_BASELINE, GLYPH_BOX, GLYPH_STROKES } from './glyphStrokes';

interface Props {
  glyph: string;
  size: number;
  color: Color;
  /** Draws only this many strokes, from the first. */
  strokeCount?: number;
}

/** One of the sixty characters, drawn from its stroke outlines. */
export function Glyph({ glyph, size, color, strokeCount }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_BOX} ${GLYPH_BOX}`}>
      <G transform={`translate(0 ${GLYPH_BASELINE}) scale(1 -1)`} fill={color}>
        {GLYPH_STROKES[glyph].outlines.slice(0, strokeCount).map((outline) => (
          <Path key={outline} d={outline} />
        ))}
      </G>
    </Svg>
  );
}
