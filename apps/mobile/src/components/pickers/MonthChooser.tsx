import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { monthName, shortMonthName } from '../../locales/dateWords';
import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import { GroupTitle } from '../rows/Group';
import { CELL_HEIGHT, CellRow, numberRows, PickerCell } from './PickerCell';

/** 1900 to 2100, the years that have lunar dates. */
const YEAR_ROWS = numberRows(1900, 201, 3);
const MONTH_ROWS = numberRows(1, 12, 6);
const VISIBLE_YEAR_ROWS = 4.5;

interface Props {
  around: Day;
  onChoose: (year: number, month: number) => void;
}

/** Reaches a far month, such as a grandparent's birth month, in two taps. */
export function MonthChooser({ around, onChoose }: Props): ReactElement {
  const [year, setYear] = useState(partsOf(around).year);
  const firstRow = YEAR_ROWS.findIndex((row) => row.includes(partsOf(around).year)) - 2;
  return (
    <View style={styles.chooser}>
      <GroupTitle title={en.common.pickers.chooseYear} />
      <FlatList
        data={YEAR_ROWS}
        style={styles.years}
        initialScrollIndex={Math.max(0, firstRow)}
        getItemLayout={(_, index) => ({ index, length: CELL_HEIGHT, offset: index * CELL_HEIGHT })}
        renderItem={({ item: row }) => (
          <CellRow>
            {row.map((each) => (
              <PickerCell
                key={each}
                text={`${each}`}
                chosen={each === year}
                onPress={() => setYear(each)}
              />
            ))}
          </CellRow>
        )}
      />
      <GroupTitle title={en.common.pickers.chooseMonth} />
      {MONTH_ROWS.map((row) => (
        <CellRow key={row[0]}>
          {row.map((month) => (
            <PickerCell
              key={month}
              text={shortMonthName(month)}
              label={monthName(month)}
              chosen={false}
              onPress={() => onChoose(year, month)}
            />
          ))}
        </CellRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexShrink: 1, paddingHorizontal: SPACE.xs },
  years: { height: VISIBLE_YEAR_ROWS * CELL_HEIGHT },
});
