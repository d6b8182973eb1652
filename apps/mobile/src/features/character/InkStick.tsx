import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { blend } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';

const { slate, soot, brass } = MATERIALS;

export const STICK = { width: 34, height: 104 };

export function InkStick(): ReactElement {
  return (
    <Svg {...STICK}>
      <Rect
        x={0.5}
        y={0.5}
        width={33}
        height={103}
        rx={3}
        fill={blend(soot, slate, 0.25)}
        stroke={slate}
      />
      <Rect
        x={6}
        y={7}
        width={22}
        height={66}
        rx={1}
        fill="none"
        stroke={brass}
        strokeWidth={0.8}
      />
      <Circle cx={21} cy={20} r={3} fill={brass} />
      <Path
        d="M9 50L15 33L19 43L21 39L25 50M10 57H22M14 62H25"
        fill="none"
        stroke={brass}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
