import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Icon } from '../marks/Icon';
import type { FieldProps } from './fieldProps';
import { Tappable } from './Tappable';

export function Checkbox({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value ? <Icon shape={Check} tone="onAccent" size={14} bold /> : null}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    width: SIZE.touch,
    minHeight: SIZE.denseTouch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: palette.softInk,
  },
  ticked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
