import { SUNDAY } from '@mistleaf/almanac/days/day';
import { weekdaysFrom } from '@mistleaf/almanac/days/ranges';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../locales/useFormats';
import { shortWeekdayName } from '../../locales/words/dateWords';
import { SPACE, TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { Text } from '../text/Text';

/** The weekday names over a month's seven columns. */
export function WeekdayHeads(): ReactElement {
  const { weekStart } = useFormats();
  return (
    <View style={styles.row}>
      {weekdaysFrom(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="small"
          tone={weekday === SUNDAY ? 'red' : 'softInk'}
          centered
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.head}
        >
          {shortWeekdayName(weekday)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACE.xs },
  head: { flex: 1 },
});
