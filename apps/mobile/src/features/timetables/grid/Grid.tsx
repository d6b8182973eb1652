import { weekdayOf } from '@mistleaf/almanac/days/day';
import { slotInCell, type Cell } from '@mistleaf/almanac/timetables/classes';
import { periodsByTime } from '@mistleaf/almanac/timetables/periods';
import type { ClassSlot, Timetable } from '@mistleaf/almanac/timetables/timetable';
import {
  TIMETABLE_WEEKDAYS,
  weekLetter,
  type WeekLetter,
} from '@mistleaf/almanac/timetables/weekLetter';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useToday } from '../../../state/useStores';
import { SIZE, SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { ClassCell } from './ClassCell';
import { DayHead, PeriodHead } from './GridHeads';
import { GRID } from './measures';

interface Props {
  timetable: Timetable;
  slots: ClassSlot[];
  week: WeekLetter;
  onOpen: (cell: Cell) => void;
}

/** Days by periods. It scrolls both ways, while the weekdays and the times stay in sight. */
export function Grid({ timetable, slots, week, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isThisWeek = !timetable.twoWeek || week === weekLetter(today, timetable.anchorA);
  const periods = periodsByTime(timetable.periods);
  const daysWidth = Math.min(useWindowDimensions().width, SIZE.column) - GRID.timesWidth - SPACE.xs;
  const dayWidth = Math.max(GRID.leastDayWidth, daysWidth / TIMETABLE_WEEKDAYS.length);

  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrolled.set(Math.max(0, contentOffset.y));
  });
  const pinned = useAnimatedStyle(() => ({ transform: [{ translateY: scrolled.get() }] }));

  return (
    <Animated.ScrollView
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={styles.body}
    >
      <View style={styles.times}>
        {periods.map((period, at) => (
          <PeriodHead key={period.index} period={period} number={at + 1} />
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.days}>
        {TIMETABLE_WEEKDAYS.map((weekday) => (
          <View key={weekday} style={{ width: dayWidth }}>
            <Animated.View aria-hidden style={[styles.head, pinned]}>
              <DayHead weekday={weekday} isToday={isThisWeek && weekday === weekdayOf(today)} />
            </Animated.View>
            {periods.map(({ index }, at) => {
              const cell = { week, weekday, periodIndex: index };
              return (
                <ClassCell
                  key={index}
                  weekday={weekday}
                  periodNumber={at + 1}
                  slot={slotInCell(timetable, slots, cell)}
                  width={dayWidth}
                  onPress={() => onOpen(cell)}
                />
              );
            })}
          </View>
        ))}
      </ScrollView>
    </Animated.ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { flexDirection: 'row', paddingBottom: SPACE.xl },
  times: { paddingTop: GRID.headHeight },
  days: { paddingRight: SPACE.xs },
  head: { height: GRID.headHeight, zIndex: 1, backgroundColor: palette.background },
}));
