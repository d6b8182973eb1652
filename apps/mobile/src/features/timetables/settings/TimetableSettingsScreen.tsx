import { slotsOf } from '@mistleaf/almanac/timetables/classes';
import { periodsByTime } from '@mistleaf/almanac/timetables/periods';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';
import { draftTimetable } from '@mistleaf/almanac/timetables/timetableList';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EditorPage } from '../../../components/editors/EditorPage';
import { useEditor } from '../../../components/editors/useEditor';
import { DateRow } from '../../../components/rows/DateRow';
import { Group } from '../../../components/rows/Group';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { TextRow } from '../../../components/rows/TextRow';
import { en } from '../../../locales/en';
import type { ScreenProps } from '../../../routes/routes';
import { useRecords, useTable, useToday } from '../../../state/useStores';
import { useDeleteTimetable } from '../deleting';
import { timetableFaults } from '../faults';
import { PeriodFields } from './PeriodFields';
import { WeekFields } from './WeekFields';
import { withTermStart } from './withTermStart';

const words = en.timetables.settings;

/** Edits a timetable, or starts a new one if none has the id. */
export function TimetableSettingsScreen({
  route,
  navigation,
}: ScreenProps<'TimetableSettings'>): ReactElement {
  const { timetableId } = route.params;
  const records = useRecords();
  const timetables = useTable('timetables');
  const today = useToday();
  const deleteTimetable = useDeleteTimetable();

  const [saved] = useState(() => timetables.find(({ id }) => id === timetableId));
  const first = saved ?? draftTimetable(timetableId, today, timetables);
  const slots = slotsOf(first, useTable('slots'));
  const opened = { ...first, periods: periodsByTime(first.periods) };
  const { draft, change, errorOf, submit, finish, scrollRef, placeOf } = useEditor<Timetable>(
    opened,
    timetableFaults,
  );

  function save(timetable: Timetable): void {
    const indexes = timetable.periods.map(({ index }) => index);
    const orphans = slots.filter(({ periodIndex }) => !indexes.includes(periodIndex));
    records.remove('slots', ...orphans.map(({ id }) => id));
    records.put('timetables', { ...timetable, name: timetable.name.trim() });
    if (!saved) navigation.navigate('TimetableEditor', { timetableId: timetable.id });
  }

  async function remove(): Promise<void> {
    if (!(await deleteTimetable(first))) return;
    finish(() => navigation.popTo('Tabs', { screen: 'Timetables' }));
  }

  return (
    <EditorPage
      title={saved ? words.title : en.timetables.list.add}
      onSave={() => submit((valid) => finish(() => save(valid)))}
      deletion={saved && { label: words.delete, onPress: remove }}
      scrollRef={scrollRef}
    >
      <Group>
        <TextRow
          label={words.name}
          placeholder={words.namePlaceholder}
          autoFocus={!saved}
          value={draft.name}
          onChange={(name) => change({ name })}
          error={errorOf('name')}
        />
        <SwitchRow
          label={words.showOnCalendar}
          detail={words.showOnCalendarDetail}
          value={draft.showOnCalendar}
          onChange={(showOnCalendar) => change({ showOnCalendar })}
        />
      </Group>
      <Group>
        <DateRow
          label={words.termStart}
          value={draft.termStart}
          onChange={(day) => change(withTermStart(day, draft))}
        />
        <DateRow
          label={words.termEnd}
          value={draft.termEnd}
          onChange={(termEnd) => change({ termEnd })}
          error={timetableFaults(draft).termEnd}
        />
      </Group>
      <WeekFields draft={draft} change={change} hasWeekB={slots.some(({ week }) => week === 'B')} />
      <View onLayout={placeOf('periods')}>
        <PeriodFields
          periods={draft.periods}
          onChange={(periods) => change({ periods })}
          error={errorOf('periods')}
          slots={slots}
          formerPeriods={first.periods}
        />
      </View>
    </EditorPage>
  );
}
