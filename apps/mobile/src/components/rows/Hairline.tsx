import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

/** Each row draws one along its top. */
export function Hairline(): ReactElement {
  return <View style={useStyles().hairline} />;
}

const useStyles = themedStyles((palette) => ({
  hairline: {
    position: 'absolute',
    top: 0,
    left: SPACE.l,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.line,
  },
}));
