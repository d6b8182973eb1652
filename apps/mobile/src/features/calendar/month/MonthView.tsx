import type { Day } from '@mistleaf/almanac/days/day';
import { isWithin, monthGridRange, type DayRange } from '@mistleaf/almanac/days/ranges';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { en } from '../../../locales/en';
import { useFormats } from '../../../locales/useFormats';
import { useAgenda } from '../../../state/useAgenda';
import { useDayNotes } from '../../../state/useDayNotes';
import { useToday } from '../../../state/useStores';
import { previewOf } from '../planPreview';
import { QuickAddInvitation } from '../QuickAddInvitation';
import type { GridDay } from './DayCell';
import { MonthFoot } from './MonthFoot';
import { MonthGrid } from './MonthGrid';

interface Props {
  month: DayRange;
  onHold: (day: Day) => void;
}

export function MonthView({ month, onHold }: Props): ReactElement {
  const days = useGridDays(month);
  const ownDays = days.filter(({ inMonth }) => inMonth);
  const empty = ownDays.every(({ plans }) => plans.count === 0);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <MonthGrid days={days} onHold={onHold} />
      {empty ? <QuickAddInvitation message={en.calendar.emptyMonth} /> : null}
      <MonthFoot notes={ownDays.map(({ notes }) => notes)} />
    </ScrollView>
  );
}

/** The days of the whole weeks that cover the month. Classes are left to the week and the day. */
function useGridDays({ from, to }: DayRange): GridDay[] {
  const { weekStart } = useFormats();
  const today = useToday();
  const grid = monthGridRange(from, weekStart);
  const allNotes = useDayNotes(grid);
  const agenda = useAgenda(grid);
  return useMemo(
    () =>
      allNotes.map((notes) => ({
        notes,
        plans: previewOf((agenda.get(notes.day) ?? []).filter(({ kind }) => kind !== 'class')),
        inMonth: isWithin(notes.day, { from, to }),
        isToday: notes.day === today,
      })),
    [allNotes, agenda, from, to, today],
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
