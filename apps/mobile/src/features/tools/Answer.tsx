import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/rows/Row';
import { Text } from '../../components/Text';
import { SPACE } from '../../theme/tokens';

interface AnswerProps {
  /** In the serif, which has the Chinese characters. */
  overline?: string;
  text: string;
  note?: string;
}

/** A tool's main result, at the head of a group. */
export function Answer({ overline, text, note }: AnswerProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.answer}>
      {overline ? (
        <Text variant="heading" tone="accent" centered>
          {overline}
        </Text>
      ) : null}
      <Text variant="display" centered selectable>
        {text}
      </Text>
      {note ? (
        <Text variant="caption" tone="softInk" centered>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface FactProps {
  label: string;
  detail?: string;
  value: string;
}

/** A lesser result. */
export function FactRow({ value, ...row }: FactProps): ReactElement {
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

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xl, gap: SPACE.xs },
  value: { maxWidth: '60%', textAlign: 'right' },
});
