import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FONT, RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { Icon, type IconShape } from '../marks/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

export interface Action {
  label: string;
  onPress: () => void;
}

const TONES = { filled: 'onAccent', outlined: 'accent', plain: 'accent', danger: 'red' } as const;

interface Props extends Action {
  look?: keyof typeof TONES;
  icon?: IconShape;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  disabled,
  busy,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[look];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[look]]}
    >
      {busy ? <ActivityIndicator color={palette[tone]} /> : null}
      {icon && !busy ? <Icon shape={icon} tone={tone} size={18} bold /> : null}
      <Text tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => {
  const outline = { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.surface };
  return {
    button: {
      minHeight: SIZE.touch,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.xs,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.s,
      borderRadius: RADIUS.large,
    },
    filled: { backgroundColor: palette.accent },
    outlined: outline,
    danger: outline,
    plain: {},
    label: { fontFamily: FONT.strong, flexShrink: 1 },
  };
});
