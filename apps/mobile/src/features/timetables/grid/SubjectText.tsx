import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/text/Text';
import { fitWords } from './fitWords';

/** A subject's name on up to two lines, in type small enough that no word is broken. */
export function SubjectText({ text, width }: { text: string; width: number }): ReactElement {
  const { fontSize, mostScale, mayWrap } = fitWords(text, width);
  return (
    <Text
      variant="label"
      centered
      numberOfLines={mayWrap ? 2 : 1}
      maxFontSizeMultiplier={mostScale}
      style={[styles.text, { fontSize }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: 14, letterSpacing: -0.3 } });
