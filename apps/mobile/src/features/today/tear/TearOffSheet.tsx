import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '../../../components/layout/useMeasuredSize';
import { screenReaderButton } from '../../../components/screenReader/screenReaderButton';
import { en } from '../../../locales/en';
import { Curl } from './Curl';
import { useTear } from './useTear';

/** Large, because Android's Back gesture owns the edge of the screen. */
const HANDLE_SIZE = 120;

interface Props {
  sheet: Size;
  front: ReactNode;
  back: ReactNode;
  onGone: () => void;
}

export function TearOffSheet({ sheet, front, back, onGone }: Props): ReactElement {
  const { corner, opacity, gesture, tearOff } = useTear(sheet, onGone);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Curl sheet={sheet} corner={corner} front={front} back={back} />
      <GestureDetector gesture={gesture}>
        <View
          testID="page-corner"
          {...screenReaderButton(en.today.tearOff, { label: en.today.tearOff, onPress: tearOff })}
          style={styles.handle}
        />
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', right: 0, bottom: 0, width: HANDLE_SIZE, height: HANDLE_SIZE },
});
