import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/rows/Row';
import { Text } from '../../components/text/Text';

interface Props {
  label: string;
  detail?: string;
  value: string;
}

/** One of a tool's lesser results. */
export function FactRow({ value, ...row }: Props): ReactElement {
  return (
    <View accessible aria-label={[row.label, value, row.detail].filter(Boolean).join(', ')}>
      <Row {...row}>
        <Text selectable style={styles.value}>
          {value}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%', textAlign: 'right' } });
