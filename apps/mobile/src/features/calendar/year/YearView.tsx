import { makeDay, partsOf, type Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { numberRows } from '../../../components/layout/numberRows';
import { SIZE, SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { useOpenAt } from '../useOpenAt';
import { SmallMonth } from './SmallMonth';
import { useYearMarks } from './useYearMarks';

/** With less width than this, or larger text, two months to a row keep the figures readable. */
const THREE_COLUMNS_FROM_WIDTH = 340;
/** The share of the page's width that is not margin. */
const PRINTED_SHARE = 0.87;

interface Props {
  year: number;
  onOpen: (firstDay: Day) => void;
}

export function YearView({ year, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const marks = useYearMarks(year);
  const window = useWindowDimensions();
  const pageWidth = Math.min(window.width, SIZE.column);
  const columns = pageWidth / window.fontScale >= THREE_COLUMNS_FROM_WIDTH ? 3 : 2;
  const width = (pageWidth * PRINTED_SHARE) / columns;
  const [page, openAt] = useOpenAt();
  const today = partsOf(marks.today);
  // In three columns, the whole year is in sight already.
  const firstSeen = columns === 2 && today.year === year ? today.month : 1;
  return (
    <ScrollView ref={page} style={styles.sheet} contentContainerStyle={styles.page}>
      {numberRows(1, 12, columns).map((months) => (
        <View
          key={months[0]}
          onLayout={months.includes(firstSeen) ? openAt : undefined}
          style={styles.row}
        >
          {months.map((month) => (
            <SmallMonth
              key={month}
              firstDay={makeDay(year, month, 1)}
              marks={marks}
              width={width}
              onOpen={onOpen}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { backgroundColor: palette.surface },
  page: { flexGrow: 1, justifyContent: 'space-around', gap: SPACE.xs, paddingVertical: SPACE.s },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
}));
