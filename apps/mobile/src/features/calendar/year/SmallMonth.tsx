import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import { isWithin, monthGrid, monthOf, weekdaysFrom } from '@mistleaf/almanac/days/ranges';
import { isRedDay } from '@mistleaf/almanac/holidays/daysOff';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Text } from '../../../components/text/Text';
import { TightText } from '../../../components/text/TightText';
import { useFormats } from '../../../locales/useFormats';
import { monthName, weekdayName } from '../../../locales/words/dateWords';
import { FONT } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { MonthMarks } from './MonthMarks';
import { monthLabel, type YearMarks } from './yearMarks';

// Each as a share of a day's width.
const FIGURE_SHARE = 0.6;
const LINE_SHARE = 0.95;

const LARGEST_FIGURE = 13;

interface Props {
  firstDay: Day;
  marks: YearMarks;
  width: number;
  onOpen: (firstDay: Day) => void;
}

/** Each weekday's column is one text, and all the marks one drawing, to keep a year's views few. */
export function SmallMonth({ firstDay, marks, width, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const { weekStart } = useFormats();
  const month = monthOf(firstDay);
  const weeks = monthGrid(firstDay, weekStart).map((week) =>
    week.map((day) => (isWithin(day, month) ? day : null)),
  );
  const cell = { width: width / 7, height: Math.round((width / 7) * LINE_SHARE) };
  const type = {
    fontSize: Math.min(cell.width * FIGURE_SHARE, LARGEST_FIGURE),
    lineHeight: cell.height,
  };

  function lineFor(day: Day | null): ReactNode {
    if (!day) return '\n';
    const line = `\n${partsOf(day).dayOfMonth}`;
    if (day !== marks.today && !isRedDay(day, marks.holidays)) return line;
    return (
      <Span key={day} style={{ color: day === marks.today ? palette.onAccent : palette.red }}>
        {line}
      </Span>
    );
  }

  return (
    <Tappable
      aria-label={monthLabel(firstDay, marks)}
      onPress={() => onOpen(firstDay)}
      style={{ width }}
    >
      <TightText
        variant="label"
        tone={isWithin(marks.today, month) ? 'accent' : 'ink'}
        style={styles.name}
      >
        {monthName(partsOf(firstDay).month)}
      </TightText>
      <View style={styles.columns}>
        <MonthMarks weeks={weeks} marks={marks} cell={cell} />
        {weekdaysFrom(weekStart).map((weekday, column) => (
          <Text
            key={weekday}
            variant="heading"
            centered
            allowFontScaling={false}
            style={[styles.column, type]}
          >
            <Span style={[styles.initial, { color: palette.softInk }]}>
              {weekdayName(weekday)[0]}
            </Span>
            {weeks.map((week) => lineFor(week[column]))}
          </Text>
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: FONT.serif, paddingLeft: 3 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  initial: { fontFamily: FONT.regular },
});
