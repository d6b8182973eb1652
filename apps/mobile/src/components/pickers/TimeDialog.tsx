import { twoDigits } from '@mistleaf/almanac/days/day';
import { MINUTES_PER_DAY } from '@mistleaf/almanac/days/durations';
import { makeTime, timeParts, type Time } from '@mistleaf/almanac/days/wallClock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { hourOnDial } from '../../locales/formats';
import { useFormats } from '../../locales/useFormats';
import { SPACE } from '../../theme/tokens';
import type { FieldProps } from '../controls/fieldProps';
import { IconButton } from '../controls/IconButton';
import { Segmented } from '../controls/Segmented';
import { Dialog } from '../dialogs/Dialog';
import { numberRows } from '../layout/numberRows';
import { Hairline } from '../rows/Hairline';
import { Text } from '../text/Text';
import { CellRow } from './CellRow';
import { PickerCell } from './PickerCell';

const MINUTE_ROWS = numberRows(0, 12, 6).map((row) => row.map((step) => step * 5));

const HALVES = [
  { value: 0, label: en.dates.am },
  { value: 12, label: en.dates.pm },
];

interface Props extends FieldProps<Time> {
  onClose: () => void;
}

export function TimeDialog({ label, value, onChange, onClose }: Props): ReactElement {
  const formats = useFormats();
  const [hour, setHour] = useState(timeParts(value).hour);
  const [minute, setMinute] = useState(timeParts(value).minute);
  const words = en.common.pickers;
  const half = hour - (hour % 12);
  const hourRows = numberRows(formats.clock === 12 ? half : 0, formats.clock, 6);

  function step(minutes: number): void {
    const total = (hour * 60 + minute + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    setHour(Math.floor(total / 60));
    setMinute(total % 60);
  }

  function finish(): void {
    onClose();
    onChange(makeTime(hour, minute));
  }

  return (
    <Dialog title={label} onClose={onClose} confirm={{ label: en.common.done, onPress: finish }}>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.reading}>
          <IconButton icon={Minus} label={words.minuteEarlier} onPress={() => step(-1)} />
          <Text variant="display" accessibilityLiveRegion="polite">
            {formats.time(makeTime(hour, minute))}
          </Text>
          <IconButton icon={Plus} label={words.minuteLater} onPress={() => step(1)} />
        </View>
        {formats.clock === 12 ? (
          <Segmented
            label={words.halfOfDay}
            options={HALVES}
            value={half}
            onChange={(chosen) => setHour(chosen + (hour % 12))}
          />
        ) : null}
        <View>
          {hourRows.map((row) => (
            <CellRow key={row[0]}>
              {row.map((each) => {
                const text = `${formats.clock === 12 ? hourOnDial(each) : each}`;
                return (
                  <PickerCell
                    key={each}
                    text={text}
                    label={`${words.hour} ${text}`}
                    chosen={each === hour}
                    onPress={() => setHour(each)}
                  />
                );
              })}
            </CellRow>
          ))}
        </View>
        <View style={styles.minutes}>
          <Hairline />
          {MINUTE_ROWS.map((row) => (
            <CellRow key={row[0]}>
              {row.map((each) => (
                <PickerCell
                  key={each}
                  text={`:${twoDigits(each)}`}
                  label={`${words.minute} ${each}`}
                  chosen={each === minute}
                  onPress={() => setMinute(each)}
                />
              ))}
            </CellRow>
          ))}
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.s, gap: SPACE.s },
  reading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  minutes: { paddingTop: SPACE.s },
});
