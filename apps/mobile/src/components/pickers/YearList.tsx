import { COVERED_YEARS } from '@mistleaf/almanac/lunar/lunarCalendar';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ValueProps } from '../controls/fieldProps';
import { numberRows } from '../layout/numberRows';
import { CellRow } from './CellRow';
import { CELL_HEIGHT, PickerCell } from './PickerCell';

const YEAR_COUNT = COVERED_YEARS.last - COVERED_YEARS.first + 1;
const YEAR_ROWS = numberRows(COVERED_YEARS.first, YEAR_COUNT, 3);
const VISIBLE_ROWS = 4.5;

export function YearList({ value, onChange }: ValueProps<number>): ReactElement {
  const [firstRow] = useState(YEAR_ROWS.findIndex((row) => row.includes(value)) - 2);
  return (
    <FlatList
      data={YEAR_ROWS}
      style={styles.years}
      initialScrollIndex={Math.max(0, firstRow)}
      getItemLayout={(_, index) => ({ index, length: CELL_HEIGHT, offset: index * CELL_HEIGHT })}
      renderItem={({ item: row }) => (
        <CellRow>
          {row.map((year) => (
            <PickerCell
              key={year}
              text={`${year}`}
              chosen={year === value}
              onPress={() => onChange(year)}
            />
          ))}
        </CellRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ years: { height: VISIBLE_ROWS * CELL_HEIGHT } });
