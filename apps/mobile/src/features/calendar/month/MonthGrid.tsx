import type { Day } from '@mistleaf/almanac/days/day';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WeekdayHeads } from '../../../components/days/WeekdayHeads';
import { numberRows } from '../../../components/layout/numberRows';
import { useMeasuredSize } from '../../../components/layout/useMeasuredSize';
import { useSettings } from '../../../state/useStores';
import { TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { cellLayoutFor, LEAST_CELL_HEIGHT } from './cellLayout';
import { DayCell, type GridDay } from './DayCell';

interface Props {
  days: GridDay[];
  onHold: (day: Day) => void;
}

export const MonthGrid = memo(function MonthGrid({ days, onHold }: Props): ReactElement {
  const styles = useStyles();
  const { showEventTitles } = useSettings();
  const textScale = Math.min(useWindowDimensions().fontScale, TIGHT_TEXT_SCALE);
  const [size, measure] = useMeasuredSize();
  // The empty grid is measured first, so that its cells are drawn once, at their true size.
  const hasCells = useDeferredValue(true, false);
  const weeks = numberRows(0, days.length, 7);
  const layout = cellLayoutFor(size.width / 7, size.height / weeks.length, textScale);
  const leastWeekHeight = LEAST_CELL_HEIGHT * Math.max(1, textScale) + StyleSheet.hairlineWidth;
  return (
    <View style={styles.sheet}>
      <WeekdayHeads />
      <View onLayout={measure} style={[styles.weeks, { height: weeks.length * leastWeekHeight }]}>
        {weeks.map((places) => (
          <View key={places[0]} style={styles.week}>
            {(hasCells ? places : []).map((place) => (
              <DayCell
                key={place}
                {...days[place]}
                layout={layout}
                showTitles={showEventTitles}
                onHold={onHold}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  sheet: {
    flexGrow: 1,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  weeks: { flexGrow: 1 },
  week: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
