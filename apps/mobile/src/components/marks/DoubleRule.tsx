import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../theme/usePalette';

/** The two lines under a heading in a printed almanac. */
export function DoubleRule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((palette) => ({
  rule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.softInk },
}));
