import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharedImages } from '../../../generated/paintingImages';
import { themedStyles } from '../../../theme/usePalette';

/** From the edge of the sheet to its printed frame. */
const MARGIN = 14;

export function Grain(): ReactElement {
  return <Image aria-hidden source={sharedImages.grain} style={useStyles().grain} />;
}

/** The double rule that is printed round the sheet. */
export function PrintedFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.outerRule}>
      <View style={styles.innerRule}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grain: {
    position: 'absolute',
    inset: 0,
    opacity: palette.dark ? 0.3 : 1,
    pointerEvents: 'none',
  },
  outerRule: {
    flex: 1,
    margin: MARGIN,
    marginTop: MARGIN + 4,
    padding: 3,
    borderWidth: 1.5,
    borderColor: palette.softInk,
  },
  innerRule: { flex: 1, borderWidth: StyleSheet.hairlineWidth, borderColor: palette.softInk },
}));
