import type { Day } from '@mistleaf/almanac/days/day';
import type { DayRange } from '@mistleaf/almanac/days/ranges';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { en } from '../../../locales/en';
import { useAgenda } from '../../../state/useAgenda';
import { useDayNotes } from '../../../state/useDayNotes';
import { useToday } from '../../../state/useStores';
import { QuickAddInvitation } from '../QuickAddInvitation';
import { useOpenAt } from '../useOpenAt';
import { WeekDay } from './WeekDay';

interface Props {
  week: DayRange;
  onHold: (day: Day) => void;
}

/** Seven days down the page, as in a diary. It opens at today, if today is among them. */
export function WeekView({ week, onHold }: Props): ReactElement {
  const today = useToday();
  const days = useDayNotes(week);
  const agenda = useAgenda(week);
  const [page, openAt] = useOpenAt();
  const empty = [...agenda.values()].every((items) => items.length === 0);

  return (
    <ScrollView ref={page} contentContainerStyle={styles.page}>
      {empty ? <QuickAddInvitation message={en.calendar.emptyWeek} /> : null}
      {days.map((notes) => (
        <WeekDay
          key={notes.day}
          notes={notes}
          items={agenda.get(notes.day) ?? []}
          isToday={notes.day === today}
          onHold={onHold}
          onLayout={notes.day === today && !empty ? openAt : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
