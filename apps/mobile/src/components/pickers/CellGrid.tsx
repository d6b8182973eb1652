import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  columns: number;
  children: ReactElement[];
}

/** Picker cells in columns of equal width. The last row may be short. */
export function CellGrid({ columns, children }: Props): ReactElement {
  // Rounded down, or a sum just over 100% would wrap the last column.
  const percent = Math.floor(1000 / columns) / 10;
  return (
    <View style={styles.grid}>
      {children.map((cell) => (
        <View key={cell.key} style={[styles.cell, { width: `${percent}%` }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexDirection: 'row' },
});
