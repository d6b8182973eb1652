import { addDays, type Day } from '@mistleaf/almanac/days/day';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';

import { blend } from '../../../theme/color';
import { MATERIALS } from '../../../theme/materials';
import { usePalette } from '../../../theme/usePalette';
import { raggedEdge, RIP_DEPTH } from './raggedEdge';

const SHADOW_DROPS = [0.8, 1.6, 2.8];

interface Props {
  day: Day;
  width: number;
}

/** What today's sheet leaves in the binding, over what yesterday's left. */
export const Stub = memo(function Stub({ day, width }: Props): ReactElement {
  const { surface } = usePalette();
  const stubs = [
    { edge: raggedEdge(addDays(day, -1), width), paper: blend(surface, MATERIALS.shadow, 0.09) },
    { edge: raggedEdge(day, width), paper: surface },
  ];
  return (
    <View style={styles.stub}>
      <Svg width={width} height={RIP_DEPTH + 4}>
        {stubs.map(({ edge, paper }) => {
          const points = `0,-4 ${edge} ${width},-4`;
          return (
            <G key={edge}>
              {SHADOW_DROPS.map((drop) => (
                <Polygon
                  key={drop}
                  points={points}
                  transform={`translate(0 ${drop})`}
                  fill={MATERIALS.shadow}
                  opacity={0.1}
                />
              ))}
              <Polygon points={points} fill={paper} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  stub: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
