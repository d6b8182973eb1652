import type { Motion } from '@mistleaf/almanac/paintings/layer';
import { useEffect, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from '../layout/useMeasuredSize';

interface Props {
  motion: Motion;
  size: Size;
  moving: boolean;
  children: ReactElement;
}

/** Slides two copies of a sheet of rain, snow or mist end to end, on the UI thread. */
export function Drifting({ motion, size, moving, children }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  const laps = useSharedValue(0);
  const falls = motion.direction === 'down';
  // Whole points, so that no hairline opens between the copies.
  const length = Math.ceil(falls ? size.height : size.width);

  useEffect(() => {
    if (!moving || reducedMotion) return;
    const lap = withTiming(laps.get() + 1, {
      duration: motion.seconds * 1000,
      easing: Easing.linear,
    });
    laps.set(withRepeat(lap, -1));
    return () => cancelAnimation(laps);
  }, [laps, moving, reducedMotion, motion.seconds]);

  const slide = useAnimatedStyle(() => {
    const offset = ((laps.get() % 1) - 1) * length;
    return { transform: [falls ? { translateY: offset } : { translateX: offset }] };
  });

  const track = falls
    ? { width: size.width, height: 2 * length }
    : { width: 2 * length, height: size.height, flexDirection: 'row' as const };
  return (
    <Animated.View style={[track, slide]}>
      {children}
      {children}
    </Animated.View>
  );
}
