import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TightText } from '../../../components/text/TightText';
import { shortLunarLabel } from '../../../locales/words/dayNoteWords';
import { TERM_NAMES } from '../../../locales/words/termNames';
import { themedStyles } from '../../../theme/usePalette';
import { DayNumeral } from '../DayNumeral';
import { CELL } from './cellLayout';

interface Props {
  notes: DayNotes;
  inMonth: boolean;
  isToday: boolean;
  roomy: boolean;
}

/** The solar date, with the lunar date or the term that starts on it. */
export function CellDate({ notes, inMonth, isToday, roomy }: Props): ReactElement {
  const styles = useStyles();
  const faint = !inMonth && !isToday;
  return (
    <View style={roomy ? styles.stacked : styles.sideBySide}>
      <DayNumeral
        notes={notes}
        isToday={isToday}
        style={[roomy ? styles.numeral : styles.smallNumeral, faint && styles.faintNumeral]}
      />
      <LunarNote notes={notes} roomy={roomy} />
    </View>
  );
}

function LunarNote({ notes, roomy }: Pick<Props, 'notes' | 'roomy'>): ReactElement {
  const styles = useStyles();
  if (notes.newTerm !== null) {
    return (
      <TightText variant="heading" tone="accent" allowFontScaling={roomy} style={styles.term}>
        {TERM_NAMES[notes.newTerm].chinese}
      </TightText>
    );
  }
  const newMoon = notes.lunar?.day === 1;
  return (
    <TightText
      variant={newMoon ? 'label' : 'small'}
      tone={newMoon ? 'accent' : 'softInk'}
      allowFontScaling={roomy}
      style={styles.lunar}
    >
      {roomy || newMoon ? shortLunarLabel(notes) : notes.lunar?.day}
    </TightText>
  );
}

const useStyles = themedStyles((palette) => ({
  stacked: { alignItems: 'center', paddingTop: CELL.gap },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL.gap,
    paddingHorizontal: CELL.gap,
  },
  numeral: { fontSize: 17, lineHeight: CELL.numeral },
  smallNumeral: { flexShrink: 0, fontSize: 15, lineHeight: CELL.smallNumeral },
  faintNumeral: { fontSize: 13, color: palette.softInk },
  lunar: { fontSize: 9, lineHeight: CELL.lunar },
  term: { top: -1, fontSize: 10, lineHeight: CELL.lunar },
}));
