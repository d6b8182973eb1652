import { weekdayOf } from '@mistleaf/almanac/days/day';
import { daysIn } from '@mistleaf/almanac/days/ranges';
import type { LongWeekend } from '@mistleaf/almanac/longWeekends/longWeekends';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Hairline } from '../../components/rows/Hairline';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { dateSpan, weekdayAndDate, weekdayName } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { useAppNavigation } from '../../routes/routes';
import { RADIUS, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

/** A run of days off. A tap opens the day to book off, or else its first day. */
export function RunRow({ run }: { run: LongWeekend }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { from, dayCount, bridgeDay, holidayNames } = run;
  return (
    <Tappable
      onPress={() => navigation.navigate('DayList', { day: bridgeDay ?? from })}
      style={styles.row}
    >
      <Hairline />
      <View style={styles.count}>
        <Text variant="display" tone="red">
          {dayCount}
        </Text>
        <Text variant="small" tone="softInk">
          {en.spans.dayUnit(dayCount)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text>{dateSpan(run)}</Text>
        {holidayNames.length > 0 ? (
          <Text variant="caption" tone="softInk">
            {dotted(...holidayNames)}
          </Text>
        ) : null}
        {bridgeDay ? (
          <Text variant="label">{en.longWeekends.takeOff(weekdayAndDate(bridgeDay))}</Text>
        ) : null}
        <RunDays run={run} />
      </View>
    </Tappable>
  );
}

/** The run's weekdays as a row of initials, with the bridge day picked out. */
function RunDays({ run }: { run: LongWeekend }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.days}>
      {daysIn(run).map((day) => (
        <View key={day} style={[styles.day, day === run.bridgeDay && styles.bridge]}>
          <Text variant="small" tone={day === run.bridgeDay ? 'onAccent' : 'red'}>
            {weekdayName(weekdayOf(day))[0]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    backgroundColor: palette.surface,
  },
  count: { minWidth: SPACE.xxl, alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginTop: SPACE.xs },
  day: {
    minWidth: 22,
    padding: 3,
    alignItems: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: palette.accentWash,
  },
  bridge: { backgroundColor: palette.ink },
}));
