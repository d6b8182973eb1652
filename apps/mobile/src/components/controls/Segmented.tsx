import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { TightText } from '../text/TightText';
import type { ChoiceProps } from './fieldProps';
import { Tappable } from './Tappable';

/** A choice of one among a few short options, side by side. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {chosen ? <View style={styles.marker} /> : null}
            <TightText variant="label" tone={chosen ? 'onAccent' : 'softInk'}>
              {option.label}
            </TightText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.denseTouch,
    paddingHorizontal: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.small + 1,
    backgroundColor: palette.accent,
  },
}));
