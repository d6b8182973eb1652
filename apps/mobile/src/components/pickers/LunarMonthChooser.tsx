import type { Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarMonthsOf } from '@mistleaf/almanac/lunar/lunarDate';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import { GroupTitle } from '../rows/Group';
import { CellGrid } from './CellGrid';
import { PickerCell } from './PickerCell';
import { YearList } from './YearList';

interface Props {
  firstYear: number;
  calendar: LunarCalendar;
  onChoose: (firstDay: Day) => void;
}

/** A lunar year, then one of its twelve or thirteen months. */
export function LunarMonthChooser({ firstYear, calendar, onChoose }: Props): ReactElement {
  const [year, setYear] = useState(firstYear);
  return (
    <View style={styles.chooser}>
      <GroupTitle title={en.common.pickers.chooseYear} />
      <YearList value={year} onChange={setYear} />
      <GroupTitle title={en.common.pickers.chooseMonth} />
      <CellGrid columns={4}>
        {lunarMonthsOf(year, calendar).map(({ month, leap, firstDay }) => (
          <PickerCell
            key={firstDay}
            text={en.editors.lunar.shortMonth(month, leap)}
            label={en.editors.lunar.month(month, leap)}
            chosen={false}
            onPress={() => onChoose(firstDay)}
          />
        ))}
      </CellGrid>
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { flexShrink: 1, paddingHorizontal: SPACE.xs } });
