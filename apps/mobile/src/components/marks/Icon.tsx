import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { Tone } from '../text/Text';

/** Import each from `lucide-react-native/icons/…`. The package's root would bundle them all. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  tone?: Tone;
  size?: number;
  bold?: boolean;
}

export function Icon({ shape: Shape, tone = 'ink', size = SIZE.icon, bold }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape size={size} color={palette[tone]} strokeWidth={bold ? 2 : 1.5} absoluteStrokeWidth />
    </View>
  );
}
