import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import { weekdayOf, type Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DayForecast } from '../../../components/days/DayForecast';
import { StampMark } from '../../../components/marks/StampMark';
import { Text } from '../../../components/text/Text';
import { weekdayName } from '../../../locales/words/dateWords';
import { holidayLabel } from '../../../locales/words/dayNoteWords';
import { dotted } from '../../../locales/words/dotted';
import { lunarLabel } from '../../../locales/words/lunarWords';
import { TERM_NAMES } from '../../../locales/words/termNames';
import { useWeatherOn } from '../../../state/useWeather';
import { FONT, SIZE, SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { DayButton } from '../DayButton';
import { dayLabel } from '../dayLabel';
import { DayNumeral } from '../DayNumeral';
import { previewOf } from '../planPreview';
import { WeekItems } from './WeekItems';

interface Props extends Pick<ViewProps, 'onLayout'> {
  notes: DayNotes;
  items: AgendaItem[];
  isToday: boolean;
  onHold: (day: Day) => void;
}

export function WeekDay({ notes, items, isToday, onHold, onLayout }: Props): ReactElement {
  const styles = useStyles();
  const { day, lunar, newTerm, stampId } = notes;
  const weather = useWeatherOn(day);
  const holiday = holidayLabel(notes);
  return (
    <View onLayout={onLayout} style={styles.day}>
      <DayButton
        day={day}
        aria-label={dayLabel(notes, previewOf(items), isToday)}
        onHold={onHold}
        style={styles.head}
      >
        <View style={styles.numeral}>
          <DayNumeral notes={notes} isToday={isToday} style={styles.figures} />
        </View>
        <View style={styles.words}>
          <Text tone={notes.red ? 'red' : 'ink'} style={styles.weekday}>
            {weekdayName(weekdayOf(day))}
          </Text>
          <Text variant="small" tone="softInk">
            {dotted(lunar && lunarLabel(lunar), newTerm !== null && TERM_NAMES[newTerm].english)}
          </Text>
          {holiday ? (
            <Text variant="small" tone={notes.red ? 'red' : 'ink'}>
              {holiday}
            </Text>
          ) : null}
        </View>
        {stampId ? <StampMark stampId={stampId} size={SIZE.icon} /> : null}
        {weather ? <DayForecast weather={weather} /> : null}
      </DayButton>
      {items.length > 0 ? <WeekItems day={day} items={items} /> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    flexGrow: 1,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  head: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.s,
    paddingRight: SPACE.l,
  },
  // Centred over the marks of the rows below, with the weekday in line with their titles.
  numeral: { width: SIZE.touch, marginRight: -SPACE.s, alignItems: 'center' },
  figures: { minWidth: 28, fontSize: 22, lineHeight: 32 },
  words: { flex: 1 },
  weekday: { fontFamily: FONT.serif, lineHeight: 23 },
}));
