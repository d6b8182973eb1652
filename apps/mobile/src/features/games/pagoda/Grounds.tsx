import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { GAME_COLORS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';
import { YARD } from './measures';

const HILLS = [
  'M0 118 Q14 104 24 78 Q34 56 46 74 Q54 92 66 88 Q78 40 94 52 Q104 62 112 96 Q122 122 140 118 Q160 92 176 112 Q200 146 240 140 Q274 120 300 134 V230 H0 Z',
  'M0 176 Q20 150 38 162 Q70 190 110 178 Q150 186 176 156 Q192 128 206 146 Q222 180 256 176 Q282 160 300 170 V264 H0 Z',
];

/** Hills in mist, behind a strip of level ground. */
export function Grounds({ size }: { size: number }): ReactElement {
  const mist = useId();
  const { side, groundTop } = YARD;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Defs>
        <LinearGradient id={mist} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={GAME_COLORS.roofTile} stopOpacity={0.2} />
          <Stop offset={0.8} stopColor={GAME_COLORS.roofTile} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={side} height={side} fill={MATERIALS.paintingPaper} />
      {HILLS.map((hill) => (
        <Path key={hill} d={hill} fill={`url(#${mist})`} />
      ))}
      <Rect
        y={groundTop}
        width={side}
        height={side - groundTop}
        fill={GAME_COLORS.plinth}
        opacity={0.35}
      />
    </Svg>
  );
}
