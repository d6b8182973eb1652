import { dayOfYear, partsOf, weekdayOf } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text/Text';
import { VerticalText } from '../../../components/text/VerticalText';
import { en } from '../../../locales/en';
import { longDate, monthName, weekdayName } from '../../../locales/words/dateWords';
import { dateInChinese, yearInChinese } from '../../../locales/words/lunarWords';
import { SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import type { DayFacts } from '../useDayFacts';

/** The numeral's line, and the parts of it that digits leave empty, as shares of its size. */
const NUMERAL = { line: 1.44, emptyAbove: 0.33, emptyBelow: 0.23 };

interface Props {
  facts: DayFacts;
  numeralSize: number;
}

/** The month, the great numeral between the lunar year and date, and the weekday. */
export function DateBlock({ facts: { day, lunar, red }, numeralSize }: Props): ReactElement {
  const { ink } = usePalette();
  const { year, month, dayOfMonth } = partsOf(day);
  const glyphSize = Math.min(22, 9 + numeralSize / 20);
  const column = { glyphSize, gap: numeralSize / 40, color: ink };
  const numeral = {
    fontSize: numeralSize,
    lineHeight: numeralSize * NUMERAL.line,
    marginTop: -numeralSize * NUMERAL.emptyAbove,
    marginBottom: -numeralSize * NUMERAL.emptyBelow,
  };
  return (
    <View accessible role="heading" aria-label={longDate(day)} style={styles.block}>
      <View style={styles.head}>
        <Text variant="caption" tone="softInk" allowFontScaling={false} style={styles.corner}>
          {year}
        </Text>
        <Text variant="display" allowFontScaling={false} style={styles.name}>
          {monthName(month)}
        </Text>
        <Text
          variant="caption"
          tone="softInk"
          allowFontScaling={false}
          style={[styles.corner, styles.right]}
        >
          {en.today.dayOfYear(dayOfYear(day))}
        </Text>
      </View>
      <View style={styles.middle}>
        <VerticalText text={lunar ? yearInChinese(lunar.year) : ''} {...column} />
        <Text variant="display" tone={red ? 'red' : 'ink'} allowFontScaling={false} style={numeral}>
          {dayOfMonth}
        </Text>
        <VerticalText text={lunar ? dateInChinese(lunar) : ''} {...column} />
      </View>
      <Text
        variant="display"
        tone={red ? 'red' : 'ink'}
        centered
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.name}
      >
        {weekdayName(weekdayOf(day))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACE.m, paddingTop: SPACE.m },
  head: { flexDirection: 'row', alignItems: 'baseline' },
  corner: { flex: 1 },
  right: { textAlign: 'right' },
  name: { fontSize: 24, lineHeight: 34 },
  middle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xs,
  },
});
