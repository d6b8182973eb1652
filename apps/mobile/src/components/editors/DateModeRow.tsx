import { DATE_MODES, type DateMode } from '@mistleaf/almanac/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import { optionsOf, type ValueProps } from '../controls/fieldProps';
import { Segmented } from '../controls/Segmented';
import { Row } from '../rows/Row';

interface Props extends ValueProps<DateMode> {
  error?: string;
}

export function DateModeRow({ error, ...field }: Props): ReactElement {
  const { label, names } = en.editors.dateMode;
  return (
    <Row label={label} error={error}>
      <View style={styles.control}>
        <Segmented label={label} options={optionsOf(DATE_MODES, names)} {...field} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ control: { width: 152, marginVertical: -SPACE.xs } });
