import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import { partsOf, weekdayOf, type Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { DayForecast } from '../../components/days/DayForecast';
import { DoubleRule } from '../../components/marks/DoubleRule';
import { StampMark } from '../../components/marks/StampMark';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { longDate, weekdayName } from '../../locales/words/dateWords';
import { holidayLabel, stampName } from '../../locales/words/dayNoteWords';
import { lunarLabel } from '../../locales/words/lunarWords';
import { termNameOn } from '../../locales/words/termNames';
import { useAppNavigation } from '../../routes/routes';
import { useNotesOn } from '../../state/useDayNotes';
import { useWeatherOn } from '../../state/useWeather';
import { SIZE, SPACE } from '../../theme/tokens';

function solarTermLabel({ day, newTerm }: DayNotes): string {
  const { english } = termNameOn(day);
  return newTerm === null ? english : en.calendar.termBegins(english);
}

export function DayHeading({ day }: { day: Day }): ReactElement {
  const notes = useNotesOn(day);
  const weather = useWeatherOn(day);
  const holiday = holidayLabel(notes);
  const tone = notes.red ? 'red' : 'ink';
  return (
    <View>
      <View style={styles.heading}>
        <Text
          role="heading"
          aria-label={longDate(day)}
          variant="display"
          tone={tone}
          centered
          allowFontScaling={false}
          style={styles.numeral}
        >
          {partsOf(day).dayOfMonth}
        </Text>
        <View style={styles.notes}>
          <Text variant="heading" tone={tone}>
            {weekdayName(weekdayOf(day))}
          </Text>
          {holiday ? (
            <Text variant="label" tone={tone}>
              {holiday}
            </Text>
          ) : null}
          {notes.lunar ? (
            <Text variant="caption" tone="softInk">
              {lunarLabel(notes.lunar)}
            </Text>
          ) : null}
          <Text variant="caption" tone="softInk">
            {solarTermLabel(notes)}
          </Text>
          {weather ? <DayForecast weather={weather} /> : null}
        </View>
        {notes.stampId ? <DayStamp day={day} stampId={notes.stampId} /> : null}
      </View>
      <DoubleRule />
    </View>
  );
}

function DayStamp({ day, stampId }: { day: Day; stampId: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tappable
      aria-label={en.stamps.named(stampName(stampId))}
      onPress={() => navigation.navigate('StampPicker', { day })}
      style={styles.stamp}
    >
      <StampMark stampId={stampId} size={SIZE.denseTouch} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
  },
  numeral: { minWidth: 68, fontSize: 60, lineHeight: 72 },
  notes: { flex: 1, gap: 2 },
  // A seal is never pressed quite straight.
  stamp: { transform: [{ rotate: '-4deg' }] },
});
