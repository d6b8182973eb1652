import type { ClassSlot } from '@mistleaf/almanac/timetables/timetable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { en } from '../../../locales/en';
import { weekdayName } from '../../../locales/words/dateWords';
import { pigmentWash } from '../../../theme/pigmentWash';
import { RADIUS } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/usePalette';
import { GridText } from './GridText';
import { GRID } from './measures';
import { SubjectText } from './SubjectText';

interface Props {
  weekday: number;
  periodNumber: number;
  slot: ClassSlot | undefined;
  width: number;
  onPress: () => void;
}

const MARGIN = 1;
const PADDING = 2;

export function ClassCell({ weekday, periodNumber, slot, width, onPress }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const contents = slot ? [slot.subject, slot.room, slot.teacher] : [en.timetables.grid.free];
  const label = [weekdayName(weekday), en.timetables.period(periodNumber), ...contents]
    .filter(Boolean)
    .join(', ');

  if (!slot)
    return <Tappable aria-label={label} onPress={onPress} style={[styles.cell, styles.free]} />;

  const backgroundColor = pigmentWash(palette, slot.color);
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.cell, { backgroundColor }]}>
      <SubjectText text={slot.subject} width={width - 2 * (MARGIN + PADDING)} />
      <GridText text={slot.room} />
      <GridText text={slot.teacher} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    height: GRID.rowHeight - 2 * MARGIN,
    margin: MARGIN,
    paddingHorizontal: PADDING,
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  free: {
    backgroundColor: palette.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
