import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import type { FieldProps } from '../controls/fieldProps';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { Row } from './Row';

interface Props extends FieldProps<number> {
  least: number;
  most: number;
  /** The value in words, as in "2 weeks". */
  text: string;
  /** What its buttons change, where the label is no name for it. */
  name?: string;
}

export function StepperRow(props: Props): ReactElement {
  const { label, value, onChange, least, most, text, name = label } = props;
  return (
    <Row label={label}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          tone="accent"
          label={en.common.less(name)}
          disabled={value <= least}
          onPress={() => onChange(value - 1)}
        />
        <Text accessibilityLiveRegion="polite" centered style={styles.value}>
          {text}
        </Text>
        <IconButton
          icon={Plus}
          tone="accent"
          label={en.common.more(name)}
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
