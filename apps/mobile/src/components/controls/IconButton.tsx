import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '../../theme/tokens';
import { Icon, type IconShape } from '../marks/Icon';
import type { Tone } from '../text/Text';
import type { Action } from './Button';
import { Tappable } from './Tappable';

interface Props extends Action {
  icon: IconShape;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ label, onPress, icon, tone, disabled }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon shape={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
});
