import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const GLIDE = { duration: 140 };

interface Props {
  /** In points, from the board's top left corner. */
  x: number;
  y: number;
  children: ReactNode;
}

/** A piece that glides to each new place that it is given. */
export function Gliding({ x, y, children }: Props): ReactElement {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, GLIDE) }, { translateY: withTiming(y, GLIDE) }],
  }));
  return <Animated.View style={[styles.piece, place]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ piece: { position: 'absolute', left: 0, top: 0 } });
