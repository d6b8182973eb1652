import type { Day } from '@mistleaf/almanac/days/day';
import type { DayRange } from '@mistleaf/almanac/days/ranges';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { en } from '../../../locales/en';
import { useAgenda } from '../../../state/useAgenda';
import { useDayNotes } from '../../../state/useDayNotes';
import { useToday } from '../../../state/useStores';
import { QuickAddInvitation } from '../QuickAddInvitation';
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
  const page = useRef<ScrollView>(null);
  const opened = useRef(false);
  const empty = [...agenda.values()].every((items) => items.length === 0);

  function openAt({ nativeEvent }: LayoutChangeEvent): void {
    if (!opened.current && !empty)
      page.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    opened.current = true;
  }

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
          onLayout={notes.day === today ? openAt : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
