import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TightText } from '../../../components/text/TightText';

export function GridText({ text }: { text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <TightText variant="small" tone="softInk" centered style={styles.text}>
      {text}
    </TightText>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 } });
