import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { Color } from '../../theme/color';
import { FONT } from '../../theme/tokens';

interface Props {
  text: string;
  color: Color;
  size: number;
}

interface LabelProps extends Props {
  strong?: boolean;
  lines?: number;
  /** Follows the phone's text size. Only for text whose box can grow. */
  scales?: boolean;
  style?: TextWidgetStyle;
}

/** The height that Android gives a line of Inter, as a share of its size. */
export const LABEL_LINE = 1.45;

export function Label({
  text,
  color,
  size,
  strong,
  lines = 1,
  scales = false,
  style,
}: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={scales}
      style={{ color, fontSize: size, fontFamily: strong ? FONT.strong : FONT.regular, ...style }}
    />
  );
}

/** Android pads a line out to the font's tallest glyph, which in the serif is nearly this high. */
const PADDED_SERIF_LINE = 3;

/** One line of serif, centred in a box of `line` times its size, which crops Android's padding. */
export function Serif({ text, color, size, line = 1.4 }: Props & { line?: number }): ReactElement {
  return (
    <FlexWidget style={{ height: size * line, justifyContent: 'center' }}>
      <Label
        text={text}
        color={color}
        size={size}
        style={{ fontFamily: FONT.serif, height: size * PADDED_SERIF_LINE, textAlign: 'center' }}
      />
    </FlexWidget>
  );
}

/** Chinese characters from top to bottom. */
export function SerifColumn({ text, ...type }: Props): ReactElement {
  return (
    <FlexWidget>
      {Array.from(text, (glyph, at) => (
        <Serif key={at} text={glyph} line={1.2} {...type} />
      ))}
    </FlexWidget>
  );
}
