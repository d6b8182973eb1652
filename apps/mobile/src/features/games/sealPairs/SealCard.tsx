import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { StampMark } from '../../../components/marks/StampMark';
import { GAME_COLORS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';

export type Face = 'faceDown' | 'faceUp' | 'paired';

/** Four arcs that bow inwards from a circle of radius 10, as on an old coin. */
const COIN = 'M0 -10 A10 10 0 0 0 10 0 A10 10 0 0 0 0 10 A10 10 0 0 0 -10 0 A10 10 0 0 0 0 -10';

interface Props {
  face: Face;
  stampId: number;
  markSize: number;
}

/** Fills its cell. Once paired, the card is gone and its seal is left printed on the page. */
export function SealCard({ face, stampId, markSize }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[face]]}>
      {face === 'faceDown' ? (
        <View style={[styles.card, styles.innerRule]}>
          <Svg width={markSize} height={markSize} viewBox="-18 -18 36 36">
            <Circle r={10} fill="none" stroke={GAME_COLORS.cardPattern} strokeWidth={0.8} />
            <Path d={COIN} fill="none" stroke={GAME_COLORS.cardPattern} strokeWidth={0.8} />
          </Svg>
        </View>
      ) : (
        <StampMark stampId={stampId} size={markSize} color={MATERIALS.sealRed} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    position: 'absolute',
    inset: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
  faceDown: { backgroundColor: GAME_COLORS.cardBack, borderColor: GAME_COLORS.cardBack },
  faceUp: { backgroundColor: MATERIALS.sealPaper, borderColor: MATERIALS.sealRed },
  paired: { borderColor: palette.line },
  innerRule: { borderColor: GAME_COLORS.cardPattern, borderRadius: 1 },
}));
