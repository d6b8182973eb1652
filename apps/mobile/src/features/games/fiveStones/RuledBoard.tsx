import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { GAME_COLORS } from '../../../theme/gameColors';
import { RADIUS } from '../../../theme/tokens';
import { indices } from '../board/grid';
import { SIDE } from './lines';

const LAST = SIDE - 1;

const RULING = indices(SIDE)
  .map((line) => `M0 ${line} H${LAST} M${line} 0 V${LAST}`)
  .join(' ');

const STAR_POINTS = [
  { cx: 2, cy: 2 },
  { cx: 6, cy: 2 },
  { cx: 4, cy: 4 },
  { cx: 2, cy: 6 },
  { cx: 6, cy: 6 },
];

interface Props {
  size: number;
  children: ReactNode;
}

/** Its lines cross in the middle of each cell of a grid laid over it. */
export function RuledBoard({ size, children }: Props): ReactElement {
  const ink = GAME_COLORS.woodLine;
  return (
    <View style={styles.wood}>
      <Svg width={size} height={size} viewBox={`-0.5 -0.5 ${SIDE} ${SIDE}`}>
        <Path d={RULING} stroke={ink} strokeWidth={0.022} />
        <Rect width={LAST} height={LAST} fill="none" stroke={ink} strokeWidth={0.05} />
        {STAR_POINTS.map((point, at) => (
          <Circle key={at} {...point} r={0.08} fill={ink} />
        ))}
      </Svg>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wood: { borderRadius: RADIUS.small, backgroundColor: GAME_COLORS.wood },
});
