import { layersFor } from '@mistleaf/almanac/paintings/layersFor';
import type { Look } from '@mistleaf/almanac/paintings/look';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { paintingLabel } from '../../locales/words/skyWords';
import { MATERIALS } from '../../theme/materials';
import type { Size } from '../layout/useMeasuredSize';
import { canvasBox } from './canvasBox';
import { InscriptionMark } from './InscriptionMark';
import { LayerStack } from './LayerStack';

const CROSS_FADE = { duration: 900, reduceMotion: ReduceMotion.Never };

export interface Subject {
  paintingId: number;
  look: Look;
}

interface Props extends Subject {
  size: Size;
  /** Whether rain and snow fall, and mist drifts. */
  moving?: boolean;
  untitled?: boolean;
  /** Called each time a look has loaded and is fully on show. */
  onShown?: () => void;
}

/** Two looks that differ too little to show, such as the moon a minute later, have one key. */
function keyOf({ paintingId, look }: Subject): string {
  return JSON.stringify([paintingId, layersFor(paintingId, look)]);
}

/** A painting that fills `size`. A new look loads unseen, then fades in over the last. */
export function Painting({ paintingId, look, onShown, ...view }: Props): ReactElement {
  const wanted = { paintingId, look };
  const [shown, setShown] = useState<Subject>(wanted);
  const subjects = keyOf(shown) === keyOf(wanted) ? [wanted] : [shown, wanted];

  function finish(): void {
    setShown(wanted);
    onShown?.();
  }

  return (
    <View
      testID="painting"
      accessible
      role="img"
      aria-label={paintingLabel(paintingId, look)}
      style={[styles.view, view.size]}
    >
      {subjects.map((subject, at) => (
        <Coat
          key={keyOf(subject)}
          {...subject}
          {...view}
          fadesIn={at > 0}
          onShown={subject === wanted ? finish : undefined}
        />
      ))}
    </View>
  );
}

function Coat({
  paintingId,
  look,
  size,
  moving,
  untitled,
  fadesIn,
  onShown,
}: Props & { fadesIn: boolean }): ReactElement {
  const opacity = useSharedValue(fadesIn ? 0 : 1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function appear(): void {
    opacity.set(
      withTiming(1, CROSS_FADE, (finished) => {
        if (finished && onShown) scheduleOnRN(onShown);
      }),
    );
  }

  return (
    <Animated.View needsOffscreenAlphaCompositing={fadesIn} style={[StyleSheet.absoluteFill, fade]}>
      <LayerStack
        paintingId={paintingId}
        layers={layersFor(paintingId, look)}
        box={canvasBox(size)}
        moving={moving}
        onReady={appear}
      />
      {untitled ? null : (
        <InscriptionMark paintingId={paintingId} look={look} viewWidth={size.width} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', backgroundColor: MATERIALS.paintingPaper },
});
