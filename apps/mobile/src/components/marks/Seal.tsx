import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MATERIALS } from '../../theme/materials';
import { VerticalText } from '../text/VerticalText';

interface Props {
  text: string;
  glyphSize: number;
}

/** Chinese characters, cut white from a red seal. */
export function Seal({ text, glyphSize }: Props): ReactElement {
  const margin = glyphSize / 5;
  return (
    <View style={{ backgroundColor: MATERIALS.sealRed, padding: margin, borderRadius: margin }}>
      <VerticalText text={text} glyphSize={glyphSize} color={MATERIALS.sealPaper} />
    </View>
  );
}
