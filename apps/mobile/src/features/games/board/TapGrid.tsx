import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { rowsOf } from './grid';

interface Props {
  side: number;
  labelOf: (cell: number) => string;
  onTap: (cell: number) => void;
  children: (cell: number) => ReactNode;
}

/** Fills its parent with `side` rows of `side` buttons. */
export function TapGrid({ side, labelOf, onTap, children }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {rowsOf(side).map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells.map((cell) => (
            <Tappable
              key={cell}
              aria-label={labelOf(cell)}
              onPress={() => onTap(cell)}
              style={styles.cell}
            >
              {children(cell)}
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
