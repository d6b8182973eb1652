import type { Look } from '@mistleaf/almanac/paintings/look';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { centred } from '../../components/layout/centred';
import type { Size } from '../../components/layout/useMeasuredSize';
import { canvasBox } from '../../components/painting/canvasBox';
import { Painting } from '../../components/painting/Painting';
import { useOnShow } from '../../state/useStores';
import { cameraAt, CLOSEST } from './camera';

interface Props {
  paintingId: number;
  look: Look;
  view: Size;
  progress: SharedValue<number>;
}

export function PannedPainting({ paintingId, look, view, progress }: Props): ReactElement {
  const onShow = useOnShow();
  const reducedMotion = useReducedMotion();
  // Images are decoded at the size they are laid out in, so lay out the closest view and scale down.
  const { width, height } = canvasBox({
    width: view.width * CLOSEST,
    height: view.height * CLOSEST,
  });
  const canvas = { width, height };

  const pan = useAnimatedStyle(() => {
    const { x, y, scale } = cameraAt(reducedMotion ? 0 : progress.get(), canvas, view);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[centred(canvas, view), pan]}>
      <Painting paintingId={paintingId} look={look} size={canvas} moving={onShow} untitled />
    </Animated.View>
  );
}
