import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import { partsOf } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';

import { TightText } from '../../components/text/TightText';
import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

interface Props {
  notes: DayNotes;
  isToday: boolean;
  style?: StyleProp<TextStyle>;
}

/** The day of the month, red on a day off. Today's is cut white from a block of its colour. */
export function DayNumeral({ notes, isToday, style }: Props): ReactElement {
  const styles = useStyles();
  const tone = notes.red ? 'red' : 'ink';
  const numeral = (
    <TightText variant="heading" tone={isToday ? 'onAccent' : tone} centered style={style}>
      {partsOf(notes.day).dayOfMonth}
    </TightText>
  );
  return isToday ? <View style={[styles.block, styles[tone]]}>{numeral}</View> : numeral;
}

const useStyles = themedStyles((palette) => ({
  block: { minWidth: 20, paddingHorizontal: 1.5, borderRadius: RADIUS.small },
  ink: { backgroundColor: palette.ink },
  red: { backgroundColor: palette.red },
}));
