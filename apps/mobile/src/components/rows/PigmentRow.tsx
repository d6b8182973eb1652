import { PIGMENTS, type Pigment } from '@mistleaf/almanac/records/pigment';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { en } from '../../locales/en';
import { SIZE, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { ValueProps } from '../controls/fieldProps';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../marks/Icon';
import { Text } from '../text/Text';
import { Hairline } from './Hairline';

/** Narrower than this, eight swatches in a line are too small for a thumb. */
const ONE_LINE_WIDTH = 360;

export function PigmentRow({ value, onChange }: ValueProps<Pigment>): ReactElement {
  const { pigments } = usePalette();
  const width = useWindowDimensions().width < ONE_LINE_WIDTH ? '25%' : '12.5%';
  return (
    <View>
      <Hairline />
      <Text aria-hidden variant="small" tone="softInk" style={styles.label}>
        {en.common.pickers.colour}
      </Text>
      <View role="radiogroup" aria-label={en.common.pickers.colour} style={styles.swatches}>
        {PIGMENTS.map((pigment) => (
          <Tappable
            key={pigment}
            role="radio"
            aria-label={en.common.pigments[pigment]}
            aria-checked={pigment === value}
            onPress={() => onChange(pigment)}
            style={[styles.target, { width }]}
          >
            <View style={[styles.swatch, { backgroundColor: pigments[pigment] }]}>
              {pigment === value ? (
                <Icon shape={Check} tone="onAccent" size={SIZE.smallIcon} bold />
              ) : null}
            </View>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  target: { height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
