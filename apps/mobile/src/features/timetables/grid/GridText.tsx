import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE } from '../../../theme/tokens';

interface Props {
  text: string;
  strong?: boolean;
  lines?: number;
}

export function GridText({ text, strong, lines = 1 }: Props): ReactElement | null {
  if (!text) return null;
  return (
    <Text
      variant={strong ? 'label' : 'small'}
      tone={strong ? 'ink' : 'softInk'}
      centered
      numberOfLines={lines}
      android_hyphenationFrequency="full"
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 } });
