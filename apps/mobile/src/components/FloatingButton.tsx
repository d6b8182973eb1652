import type { ReactElement } from 'react';
import { View } from 'react-native';

import { withOpacity } from '../theme/color';
import { SIZE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { Action } from './Button';
import type { IconShape } from './Icon';
import { IconButton } from './IconButton';

/** An icon button on a disc of paper, so that it reads over any painting. */
export function FloatingButton(button: Action & { icon: IconShape }): ReactElement {
  const { surface } = usePalette();
  return (
    <View style={{ borderRadius: SIZE.touch / 2, backgroundColor: withOpacity(surface, 0.8) }}>
      <IconButton {...button} />
    </View>
  );
}
