import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { centred } from '../../../components/layout/centred';
import type { Size } from '../../../components/layout/useMeasuredSize';
import { withOpacity } from '../../../theme/color';
import { MATERIALS } from '../../../theme/materials';
import { usePalette } from '../../../theme/usePalette';
import { foldOf, type Fold, type Shift } from './fold';

const shade = (opacity: number): string => withOpacity(MATERIALS.shadow, opacity);
const shine = (opacity: number): string => withOpacity(MATERIALS.highlight, opacity);

/** Colours across a strip, from the fold outwards. */
interface Shading {
  colors: readonly [string, string, ...string[]];
  locations: readonly [number, number, ...number[]];
}

const CAST_SHADOW: Shading = {
  colors: [shade(0.55), shade(0.24), shade(0.07), shade(0)],
  locations: [0, 0.22, 0.6, 1],
};

/** The paper turns away into shade at the fold, and catches the light on the crest of its curl. */
function curlLight(gloss: number): Shading {
  return {
    colors: [shade(0.3), shade(0.12), shade(0), shine(0), shine(gloss), shine(0)],
    locations: [0, 0.1, 0.3, 0.3, 0.52, 1],
  };
}

const STRIP_WIDTH = 100;

/** In points. Without it, a bright hairline shows between the fold and its shading. */
const FOLD_OVERLAP = 1;

/** An even number, so that the sheet lands on whole pixels and no sliver of painting shows beside it. */
function diagonalOf(sheet: Size): number {
  return 2 * Math.ceil(Math.hypot(sheet.width, sheet.height) / 2);
}

interface Props {
  sheet: Size;
  corner: SharedValue<Shift>;
  front: ReactNode;
  back: ReactNode;
}

/**
 * A sheet folded back at its corner, from transforms alone. A square clip is turned until one edge
 * lies on the fold. In it, the front is turned back upright, and the back is its mirror image.
 */
export function Curl({ sheet, corner, front, back }: Props): ReactElement {
  const { dark } = usePalette();
  const diagonal = diagonalOf(sheet);
  // Android clips a turned view properly only when it is square.
  const square = { width: diagonal, height: diagonal };
  const fold = useDerivedValue(() => foldOf(corner.get(), sheet));

  const clipTurn = useAnimatedStyle(() => {
    const { angle, distance } = fold.get();
    return { transform: [{ rotate: `${angle}rad` }, { translateX: distance - diagonal / 2 }] };
  });
  const frontTurn = useAnimatedStyle(() => {
    const { angle, distance } = fold.get();
    return { transform: [{ translateX: diagonal / 2 - distance }, { rotate: `${-angle}rad` }] };
  });
  const backTurn = useAnimatedStyle(() => {
    const { angle, distance } = fold.get();
    return {
      transform: [
        { translateX: diagonal / 2 + distance },
        { scaleX: -1 },
        { rotate: `${-angle}rad` },
      ],
    };
  });

  return (
    <>
      <Strip sheet={sheet} fold={fold} shading={CAST_SHADOW} />
      <Animated.View style={[centred(square, sheet), styles.clip, clipTurn]}>
        <Animated.View style={[centred(sheet, square), frontTurn]}>{front}</Animated.View>
        <Animated.View aria-hidden style={[centred(sheet, square), styles.untouchable, backTurn]}>
          {back}
          <Strip sheet={sheet} fold={fold} shading={curlLight(dark ? 0.14 : 0.75)} />
        </Animated.View>
      </Animated.View>
    </>
  );
}

interface StripProps {
  sheet: Size;
  fold: DerivedValue<Fold>;
  shading: Shading;
}

/** A band of shading along the fold, which widens as the curl grows. */
function Strip({ sheet, fold, shading }: StripProps): ReactElement {
  const strip = { width: STRIP_WIDTH, height: diagonalOf(sheet) };
  const alongFold = useAnimatedStyle(() => {
    const { angle, distance, pull } = fold.get();
    const width = Math.min(110, 0.32 * pull);
    return {
      transform: [
        { rotate: `${angle}rad` },
        { translateX: distance + width / 2 - FOLD_OVERLAP },
        { scaleX: width / STRIP_WIDTH },
      ],
    };
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, styles.untouchable]}>
      <Animated.View style={[centred(strip, sheet), alongFold]}>
        <LinearGradient {...shading} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
});
