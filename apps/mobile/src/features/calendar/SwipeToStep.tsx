import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Direction } from './viewRanges';

/** How far a finger moves before it is taken to be swiping or scrolling. */
const SLOP = 16;
const STEP_DISTANCE = 64;
/** A flick counts for the distance that it would cover in this long. */
const FLICK_SECONDS = 0.1;
const FADE_DISTANCE = 200;
const SETTLE = { duration: 240 };

interface Props {
  /** Names what is on show. */
  page: string;
  onStep: (direction: Direction) => void;
  children: ReactNode;
}

/** Its content fades as it is pulled aside, and the next comes in from the other side. */
export function SwipeToStep({ page, onStep, children }: Props): ReactElement {
  const offset = useSharedValue(0);

  // The new page comes in only once it has been drawn.
  useEffect(() => offset.set(withTiming(0, SETTLE)), [page, offset]);

  const swipe = Gesture.Pan()
    .withTestId('calendar')
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, finished) => {
      'worklet';
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (finished && Math.abs(reach) >= STEP_DISTANCE) {
        const direction = reach < 0 ? 1 : -1;
        offset.set(direction * FADE_DISTANCE);
        scheduleOnRN(onStep, direction);
      } else {
        offset.set(withTiming(0, SETTLE));
      }
    });

  const pulled = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() / 2 }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.content, pulled]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
