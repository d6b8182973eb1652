import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import type { IconShape } from '../../components/marks/Icon';
import { withOpacity } from '../../theme/color';
import { SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** An icon button on a disc of paper, so that it reads over any painting. */
export function FloatingButton(button: Action & { icon: IconShape }): ReactElement {
  const { surface } = usePalette();
  return (
    <View style={{ borderRadius: SIZE.touch / 2, backgroundColor: withOpacity(surface, 0.8) }}>
      <IconButton {...button} />
    </View>
  );
}
