import type { ComponentProps, ReactElement } from 'react';

import { TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { Text } from './Text';

/** One line of text, in a box that cannot grow much with the phone's text size. */
export function TightText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} {...props} />;
}
