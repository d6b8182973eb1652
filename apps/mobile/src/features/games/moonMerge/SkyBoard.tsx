import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { en } from '../../../locales/en';
import { GAME_COLORS } from '../../../theme/gameColors';
import { RADIUS } from '../../../theme/tokens';
import { Gliding } from '../board/Gliding';
import { rowsOf, spotOf } from '../board/grid';
import { moonIn, SIDE, type Direction, type Moon, type Sky } from './moonMerge';
import { MoonTile } from './MoonTile';

const GUTTER = 6;
/** In points, counted from where the drag was recognised. Any less shows no clear direction. */
const SHORTEST_SWIPE = 4;

interface Props {
  sky: Sky;
  size: number;
  onSwipe: (direction: Direction) => void;
}

function directionOf(across: number, down: number): Direction {
  'worklet';
  if (Math.abs(across) > Math.abs(down)) return across < 0 ? 'left' : 'right';
  return down < 0 ? 'up' : 'down';
}

export function SkyBoard({ sky, size, onSwipe }: Props): ReactElement {
  const pitch = (size - GUTTER) / SIDE;
  // In one steady order, so that no view is moved among its siblings while it glides.
  const moons = [...sky.moons].sort((one, other) => one.id - other.id);

  const swipe = Gesture.Pan()
    .withTestId('sky')
    .onEnd(({ translationX, translationY }, finished) => {
      'worklet';
      if (!finished || Math.hypot(translationX, translationY) < SHORTEST_SWIPE) return;
      scheduleOnRN(onSwipe, directionOf(translationX, translationY));
    });

  function drawRow(cells: number[], row: number): ReactElement {
    const nights = cells.map((cell) => moonIn(sky, cell)?.night);
    return (
      <View
        key={row}
        accessible
        aria-label={en.games.moonMerge.row(row, nights)}
        style={styles.row}
      >
        {cells.map((cell) => (
          <View key={cell} style={styles.hollow} />
        ))}
      </View>
    );
  }

  function drawMoon({ id, cell, night }: Moon): ReactElement {
    const { row, column } = spotOf(cell, SIDE);
    return (
      <Gliding key={id} x={column * pitch} y={row * pitch}>
        <Animated.View entering={FadeIn}>
          <MoonTile night={night} size={pitch - GUTTER} />
        </Animated.View>
      </Gliding>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View style={[styles.sky, { width: size, height: size }]}>
        {rowsOf(SIDE).map(drawRow)}
        <View aria-hidden style={styles.moons}>
          {moons.map(drawMoon)}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sky: {
    padding: GUTTER,
    gap: GUTTER,
    borderRadius: RADIUS.large,
    backgroundColor: GAME_COLORS.night,
  },
  row: { flex: 1, flexDirection: 'row', gap: GUTTER },
  hollow: { flex: 1, borderRadius: RADIUS.small, backgroundColor: GAME_COLORS.nightHollow },
  moons: { position: 'absolute', inset: GUTTER, pointerEvents: 'none' },
});
