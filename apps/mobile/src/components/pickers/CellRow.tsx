import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Cells of equal width, side by side. */
export function CellRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingHorizontal: 1 } });
