import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE } from '../../../theme/tokens';

export function GridText({ text }: { text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Text
      variant="small"
      tone="softInk"
      centered
      numberOfLines={1}
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 } });
