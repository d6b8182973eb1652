import { SUNDAY } from '@mistleaf/almanac/days/day';
import type { Period } from '@mistleaf/almanac/timetables/timetable';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { useFormats } from '../../../locales/useFormats';
import { shortWeekdayName } from '../../../locales/words/dateWords';
import { bareTime } from '../../../locales/words/timetableWords';
import { RADIUS, SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { GridText } from './GridText';
import { GRID } from './measures';

export function DayHead({ weekday, isToday }: { weekday: number; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const usualTone = weekday === SUNDAY ? 'red' : 'ink';
  return (
    <View style={[styles.day, isToday && styles.today]}>
      <Text
        variant="heading"
        tone={isToday ? 'onAccent' : usualTone}
        centered
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.serif}
      >
        {shortWeekdayName(weekday)}
      </Text>
    </View>
  );
}

export function PeriodHead({ period, number }: { period: Period; number: number }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const label = `${en.timetables.period(number)}, ${formats.timeSpan(period.start, period.end)}`;
  return (
    <View accessible aria-label={label} style={styles.period}>
      <Text
        variant="heading"
        centered
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.serif}
      >
        {number}
      </Text>
      <GridText text={bareTime(period.start, formats)} />
      <GridText text={bareTime(period.end, formats)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    flex: 1,
    marginHorizontal: 1,
    marginVertical: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  today: { backgroundColor: palette.accent },
  period: { width: GRID.timesWidth, height: GRID.rowHeight, justifyContent: 'center' },
  serif: { fontSize: 15, lineHeight: 22 },
}));
