import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '../../theme/usePalette';

interface Props {
  index: number;
  count: number;
  children: ReactNode;
}

/** Gives the first and last rows of a long list the full-width edges that a Group has. */
export function ListedRow({ index, count, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {children}
      {index === 0 ? <View style={[styles.edge, styles.top]} /> : null}
      {index === count - 1 ? <View style={styles.edge} /> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  edge: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
  top: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
