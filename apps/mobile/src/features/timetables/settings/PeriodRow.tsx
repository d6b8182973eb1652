import type { Time } from '@mistleaf/almanac/days/wallClock';
import { startingAt } from '@mistleaf/almanac/timetables/periods';
import type { Period } from '@mistleaf/almanac/timetables/timetable';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { FieldProps } from '../../../components/choice';
import { IconButton } from '../../../components/IconButton';
import { TimeDialog } from '../../../components/pickers/TimeDialog';
import { FieldError } from '../../../components/rows/FieldError';
import { Hairline } from '../../../components/rows/Group';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { en } from '../../../locales/en';
import { useFormats } from '../../../locales/useFormats';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';

const words = en.timetables.settings;

interface Props {
  period: Period;
  number: number;
  error: string | undefined;
  onChange: (period: Period) => void;
  onRemove: () => void;
}

export function PeriodRow({ period, number, error, onChange, onRemove }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Hairline />
      <View style={styles.line}>
        <Text aria-hidden variant="heading" style={styles.number}>
          {number}
        </Text>
        <TimeButton
          label={words.periodStart(number)}
          value={period.start}
          onChange={(start) => onChange(startingAt(period, start))}
        />
        <Text aria-hidden tone="softInk">
          –
        </Text>
        <TimeButton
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

function TimeButton(field: FieldProps<Time>): ReactElement {
  const styles = useStyles();
  const time = useFormats().time(field.value);
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Tappable aria-label={`${field.label} ${time}`} onPress={open} style={styles.time}>
        <Text centered>{time}</Text>
      </Tappable>
      {isOpen ? <TimeDialog {...field} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingLeft: SPACE.l, paddingVertical: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  number: { minWidth: SPACE.xl },
  time: {
    flex: 1,
    minHeight: SIZE.touch - 4,
    justifyContent: 'center',
    borderRadius: RADIUS.large,
    backgroundColor: palette.background,
  },
}));
