import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text/Text';
import { SPACE } from '../../theme/tokens';

interface Props {
  /** In the serif, which has the Chinese characters. */
  overline?: string;
  text: string;
  note?: string;
}

/** A tool's main result, at the head of a group. */
export function Answer({ overline, text, note }: Props): ReactElement {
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

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xl, gap: SPACE.xs },
});
