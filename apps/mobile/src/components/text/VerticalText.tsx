import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Color } from '../../theme/color';
import { Text } from './Text';

interface Props {
  text: string;
  glyphSize: number;
  color: Color;
  gap?: number;
}

/** Chinese characters from top to bottom. They are ornament: the same is always said in English. */
export function VerticalText({ text, glyphSize, color, gap }: Props): ReactElement {
  const style = { fontSize: glyphSize, lineHeight: glyphSize * 1.15, color };
  return (
    <View aria-hidden style={{ gap }}>
      {Array.from(text, (glyph, at) => (
        <Text key={at} variant="heading" allowFontScaling={false} style={style}>
          {glyph}
        </Text>
      ))}
    </View>
  );
}
