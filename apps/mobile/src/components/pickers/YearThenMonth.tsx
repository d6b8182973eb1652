import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import { GroupTitle } from '../rows/Group';
import { YearList } from './YearList';

interface Props {
  firstYear: number;
  /** Draws the months of the chosen year. */
  children: (year: number) => ReactNode;
}

export function YearThenMonth({ firstYear, children }: Props): ReactElement {
  const [year, setYear] = useState(firstYear);
  return (
    <View style={styles.chooser}>
      <GroupTitle title={en.common.pickers.chooseYear} />
      <YearList value={year} onChange={setYear} />
      <GroupTitle title={en.common.pickers.chooseMonth} />
      {children(year)}
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { flexShrink: 1, paddingHorizontal: SPACE.xs } });
