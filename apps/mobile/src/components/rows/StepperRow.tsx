import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import type { FieldProps } from '../choice';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Row } from './Row';

interface Props extends FieldProps<number> {
  least: number;
  most: number;
  /** The value in words, as in "2 weeks". */
  text: string;
}

export function StepperRow({ label, value, onChange, least, most, text }: Props): ReactElement {
  return (
    <Row label={label}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          tone="accent"
          label={en.common.less(label)}
          disabled={value <= least}
          onPress={() => onChange(value - 1)}
        />
        <Text accessibilityLiveRegion="polite" centered style={styles.value}>
          {text}
        </Text>
        <IconButton
          icon={Plus}
          tone="accent"
          label={en.common.more(label)}
          disabled={value >= most}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACE.xs,
    marginRight: -SPACE.m,
  },
  value: { minWidth: 80 },
});
