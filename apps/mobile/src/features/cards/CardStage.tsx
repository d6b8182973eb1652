import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { withOpacity } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';
import { SPACE } from '../../theme/tokens';
import { CARD_SIZE } from './CardFace';

/** Of the window's height, which leaves room for the controls below. */
const STAGE_SHARE = 0.45;

interface Props {
  /** The card at its full size, for capturing. */
  cardRef: Ref<View>;
  children: ReactNode;
}

/** Shrinks a card to fit the screen, without changing its layout. */
export function CardStage({ cardRef, children }: Props): ReactElement {
  const height = useWindowDimensions().height * STAGE_SHARE;
  const [cardHeight, setCardHeight] = useState(CARD_SIZE.height);
  return (
    <View style={[styles.stage, { height: height + 2 * SPACE.m }]}>
      <View style={[styles.shrunk, { transform: [{ scale: height / cardHeight }] }]}>
        <View
          ref={cardRef}
          collapsable={false}
          onLayout={({ nativeEvent }) =>
            setCardHeight(Math.max(CARD_SIZE.height, nativeEvent.layout.height))
          }
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  shrunk: {
    position: 'absolute',
    boxShadow: `0 6px 14px ${withOpacity(MATERIALS.shadow, 0.3)}`,
  },
});
