import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-switch';

import { blend } from '../../theme/color';
import { usePalette } from '../../theme/usePalette';
import type { FieldProps } from '../controls/fieldProps';
import { Tappable } from '../controls/Tappable';
import { Row, type RowProps } from './Row';

/** The whole row is the switch. The knob only shows its state. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & FieldProps<boolean>): ReactElement {
  const palette = usePalette();
  return (
    <Tappable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row {...row}>
        <View aria-hidden style={styles.knob}>
          <Switch
            value={value}
            circleSize={24}
            barHeight={28}
            circleBorderWidth={0}
            switchLeftPx={2.4}
            switchRightPx={2.4}
            renderActiveText={false}
            renderInActiveText={false}
            backgroundActive={palette.accent}
            backgroundInactive={blend(palette.line, palette.softInk, 0.5)}
            circleActiveColor={palette.surface}
            circleInActiveColor={palette.surface}
          />
        </View>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ knob: { pointerEvents: 'none' } });
