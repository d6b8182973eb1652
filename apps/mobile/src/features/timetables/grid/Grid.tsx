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
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useToday } from '../../../state/useStores';
import { SPACE } from '../../../theme/tokens';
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
  const today = useToday();
  const isThisWeek = !timetable.twoWeek || week === weekLetter(today, timetable.anchorA);
  const periods = periodsByTime(timetable.periods);

  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    const hidden = layoutMeasurement.width === 0;
    if (!hidden) scrolled.set(contentOffset.x);
  });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -scrolled.get() }] }));

  return (
    <>
      <View aria-hidden style={styles.heads}>
        <Animated.View style={[styles.days, following]}>
          {TIMETABLE_WEEKDAYS.map((weekday) => (
            <DayHead
              key={weekday}
              weekday={weekday}
              isToday={isThisWeek && weekday === weekdayOf(today)}
            />
          ))}
        </Animated.View>
      </View>
      <ScrollView contentContainerStyle={styles.body}>
        <View>
          {periods.map((period, at) => (
            <PeriodHead key={period.index} period={period} number={at + 1} />
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          onScroll={onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={styles.days}
        >
          {TIMETABLE_WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.day}>
              {periods.map(({ index }, at) => {
                const cell = { week, weekday, periodIndex: index };
                return (
                  <ClassCell
                    key={index}
                    weekday={weekday}
                    periodNumber={at + 1}
                    slot={slotInCell(timetable, slots, cell)}
                    onPress={() => onOpen(cell)}
                  />
                );
              })}
            </View>
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', marginLeft: GRID.timesWidth, overflow: 'hidden' },
  body: { flexDirection: 'row', paddingBottom: SPACE.xl },
  days: {
    flexDirection: 'row',
    width: TIMETABLE_WEEKDAYS.length * GRID.leastDayWidth + SPACE.xs,
    minWidth: '100%',
    paddingRight: SPACE.xs,
  },
  day: { flex: 1 },
});
