import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoonDisc } from '../../../components/marks/MoonDisc';
import { Text } from '../../../components/text/Text';
import { blend } from '../../../theme/color';
import { GAME_COLORS, MOON_GROUNDS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';
import { RADIUS } from '../../../theme/tokens';
import { FULL_NIGHT } from './moonMerge';

/** How much of its tile a moon takes. */
const DISC_SHARE = 0.68;

/** In degrees: the phase at which this share of the disc is lit. */
function phaseLitBy(share: number): number {
  return (Math.acos(1 - 2 * share) * 180) / Math.PI;
}

export function MoonTile({ night, size }: { night: number; size: number }): ReactElement {
  // Each merge lights another eighth. The true moon's last nights look too much alike.
  const fullness = (night + 1) / (FULL_NIGHT + 1);
  const backgroundColor = MOON_GROUNDS[night];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <MoonDisc
        phase={phaseLitBy(fullness)}
        size={size * DISC_SHARE}
        shade={blend(backgroundColor, GAME_COLORS.night, 0.5)}
      />
      <Text variant="heading" allowFontScaling={false} style={styles.night}>
        {night}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.small },
  night: {
    position: 'absolute',
    left: 4,
    top: 1,
    fontSize: 13,
    lineHeight: 16,
    color: MATERIALS.sealPaper,
  },
});
