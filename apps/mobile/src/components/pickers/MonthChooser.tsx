import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { monthName, shortMonthName } from '../../locales/dateWords';
import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import { GroupTitle } from '../rows/Group';
import { CellRow, numberRows, PickerCell } from './PickerCell';
import { YearList } from './YearList';

const MONTH_ROWS = numberRows(1, 12, 6);

interface Props {
  around: Day;
  onChoose: (year: number, month: number) => void;
}

/** Reaches a far month, such as a grandparent's birth month, in two taps. */
export function MonthChooser({ around, onChoose }: Props): ReactElement {
  const [year, setYear] = useState(partsOf(around).year);
  return (
    <View style={styles.chooser}>
      <GroupTitle title={en.common.pickers.chooseYear} />
      <YearList value={year} onChange={setYear} />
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
});
