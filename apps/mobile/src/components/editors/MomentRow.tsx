import type { Day } from '@mistleaf/almanac/days/day';
import { dayPart, timePart, type Time, type WallClock } from '@mistleaf/almanac/days/wallClock';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../locales/useFormats';
import { dateIn } from '../../locales/words/lunarWords';
import { SPACE } from '../../theme/tokens';
import { DayDialog } from '../pickers/DayDialog';
import { PickerChip } from '../pickers/PickerChip';
import { TimeChip } from '../pickers/TimeChip';
import { FieldError } from '../rows/FieldError';
import { Hairline } from '../rows/Hairline';
import { Text } from '../text/Text';

interface Props {
  labels: { row: string; day: string; time: string };
  value: Day | WallClock;
  /** Null for the solar calendar. */
  calendar: LunarCalendar | null;
  error?: string;
  onChangeDay: (day: Day) => void;
  onChangeTime: (time: Time) => void;
}

/** Each holds its longest value, so that the chips of one row line up with those of the next. */
const DAY_WIDTH = 142;
const TIME_WIDTHS = { 12: 82, 24: 57 };

/** A day, and beside it a time if the value has one. */
export function MomentRow(props: Props): ReactElement {
  const { labels, value, calendar, error, onChangeDay, onChangeTime } = props;
  const formats = useFormats();
  const day = dayPart(value);
  const time = timePart(value);
  return (
    <View style={styles.row}>
      <Hairline />
      <View style={styles.line}>
        <Text style={styles.label}>{labels.row}</Text>
        <PickerChip
          label={labels.day}
          value={dateIn(calendar, day)}
          leastWidth={DAY_WIDTH}
          renderDialog={(close) => (
            <DayDialog
              label={labels.day}
              value={day}
              calendar={calendar}
              onChange={onChangeDay}
              onClose={close}
            />
          )}
        />
        {time ? (
          <TimeChip
            label={labels.time}
            value={time}
            leastWidth={TIME_WIDTHS[formats.clock]}
            onChange={onChangeTime}
          />
        ) : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  label: { flexGrow: 1 },
});
