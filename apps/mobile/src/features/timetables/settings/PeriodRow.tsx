import { startingAt } from '@mistleaf/almanac/timetables/periods';
import type { Period } from '@mistleaf/almanac/timetables/timetable';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { TimeChip } from '../../../components/pickers/TimeChip';
import { FieldError } from '../../../components/rows/FieldError';
import { Hairline } from '../../../components/rows/Hairline';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { SPACE } from '../../../theme/tokens';

const words = en.timetables.settings;

interface Props {
  period: Period;
  number: number;
  error: string | undefined;
  onChange: (period: Period) => void;
  onRemove: () => void;
}

export function PeriodRow({ period, number, error, onChange, onRemove }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Hairline />
      <View style={styles.line}>
        <Text style={styles.name}>{en.timetables.period(number)}</Text>
        <TimeChip
          label={words.periodStart(number)}
          value={period.start}
          onChange={(start) => onChange(startingAt(period, start))}
        />
        <Text aria-hidden tone="softInk">
          –
        </Text>
        <TimeChip
          label={words.periodEnd(number)}
          value={period.end}
          onChange={(end) => onChange({ ...period, end })}
        />
        <IconButton
          icon={Trash}
          tone="softInk"
          label={words.removePeriod(number)}
          onPress={onRemove}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.l, paddingVertical: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 3,
  },
  name: { flexGrow: 1 },
});
