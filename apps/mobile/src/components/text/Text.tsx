import type { ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native';

import { TYPE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export type Tone = 'ink' | 'softInk' | 'accent' | 'onAccent' | 'red';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

const LARGEST_TEXT_SCALE = 2;

/** How much the phone's text size enlarges our text. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[TYPE[variant], { color: palette[tone] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
