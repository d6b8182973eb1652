import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import type { Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StampMark } from '../../../components/marks/StampMark';
import { TightText } from '../../../components/text/TightText';
import { en } from '../../../locales/en';
import { holidayLabel } from '../../../locales/words/dayNoteWords';
import { blend } from '../../../theme/color';
import { themedStyles } from '../../../theme/usePalette';
import { DayButton } from '../DayButton';
import { dayLabel } from '../dayLabel';
import type { PlanPreview } from '../planPreview';
import { CellDate } from './CellDate';
import { CELL, fitCell, type CellLayout } from './cellLayout';
import { PlanDots, PlanTitles } from './CellPlans';

export interface GridDay {
  notes: DayNotes;
  plans: PlanPreview;
  /** False for the days of the months before and after. */
  inMonth: boolean;
  isToday: boolean;
}

interface Props extends GridDay {
  layout: CellLayout;
  showTitles: boolean;
  onHold: (day: Day) => void;
}

export function DayCell({ plans, layout, showTitles, onHold, ...date }: Props): ReactElement {
  const styles = useStyles();
  const { notes, inMonth, isToday } = date;
  const holiday = holidayLabel(notes);
  const { holidayLines, shownCount } = fitCell(layout, {
    planCount: plans.count,
    showTitles,
    holiday,
    hasStamp: notes.stampId !== null,
  });
  const shown = plans.first.slice(0, shownCount);
  const Plans = showTitles ? PlanTitles : PlanDots;

  return (
    <DayButton
      day={notes.day}
      aria-label={dayLabel(notes, plans, isToday)}
      onHold={onHold}
      style={[styles.cell, !inMonth && styles.outside, isToday && styles.today]}
    >
      <CellDate {...date} roomy={layout.roomy} />
      {holidayLines > 0 ? (
        <TightText
          tone={notes.red ? 'red' : 'softInk'}
          centered={layout.roomy}
          numberOfLines={holidayLines}
          style={styles.holiday}
        >
          {holiday}
        </TightText>
      ) : null}
      {shown.length > 0 ? <Plans plans={shown} /> : null}
      {shown.length < plans.count ? (
        <TightText variant="label" tone="softInk" centered={layout.roomy} style={styles.more}>
          {en.calendar.plus(plans.count - shown.length)}
        </TightText>
      ) : null}
      {notes.stampId ? (
        <View style={layout.roomy ? styles.stampAtHead : styles.stampAtFoot}>
          <StampMark stampId={notes.stampId} size={layout.roomy ? CELL.stamp : CELL.smallStamp} />
        </View>
      ) : null}
    </DayButton>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    overflow: 'hidden',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: blend(palette.line, palette.surface, 0.4),
  },
  outside: { backgroundColor: palette.background },
  today: { backgroundColor: palette.accentWash },
  holiday: { fontSize: 9, lineHeight: CELL.line, letterSpacing: -0.2, paddingHorizontal: 1.5 },
  more: { fontSize: 9, lineHeight: CELL.more, paddingHorizontal: 3 },
  stampAtHead: { position: 'absolute', top: 3, right: 0.5 },
  stampAtFoot: { position: 'absolute', bottom: 0, right: 1 },
}));
