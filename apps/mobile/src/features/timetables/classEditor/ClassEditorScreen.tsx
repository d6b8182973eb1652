import { contentsOf } from '@mistleaf/almanac/timetables/cellChanges';
import { slotsOf, type Cell } from '@mistleaf/almanac/timetables/classes';
import { periodNumber } from '@mistleaf/almanac/timetables/periods';
import { detailsOf, rarestPigment, subjectsIn } from '@mistleaf/almanac/timetables/subjects';
import type { Period, Timetable } from '@mistleaf/almanac/timetables/timetable';
import { otherWeek } from '@mistleaf/almanac/timetables/weekLetter';
import { useState, type ReactElement } from 'react';

import { EditorPage } from '../../../components/editors/EditorPage';
import { GonePage } from '../../../components/editors/GonePage';
import { useEditor } from '../../../components/editors/useEditor';
import { Group } from '../../../components/rows/Group';
import { PigmentRow } from '../../../components/rows/PigmentRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { TextRow } from '../../../components/rows/TextRow';
import { en } from '../../../locales/en';
import { useFormats } from '../../../locales/useFormats';
import { weekdayName } from '../../../locales/words/dateWords';
import { dotted } from '../../../locales/words/dotted';
import type { ScreenProps } from '../../../routes/routes';
import { useRecords, useTable } from '../../../state/useStores';
import { classFaults } from '../faults';
import { SubjectChips } from './SubjectChips';
import { useCellActions, type ClassDraft } from './useCellActions';

const words = en.timetables.class;

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { timetableId, ...cell } = route.params;
  const timetable = useTable('timetables').find(({ id }) => id === timetableId);
  const period = timetable?.periods.find(({ index }) => index === cell.periodIndex);
  if (!timetable || !period) return <GonePage title={en.timetables.gone} />;
  return <ClassForm timetable={timetable} period={period} cell={cell} />;
}

interface Props {
  timetable: Timetable;
  period: Period;
  cell: Cell;
}

function ClassForm({ timetable, period, cell }: Props): ReactElement {
  const records = useRecords();
  const formats = useFormats();
  // Read once, so that the form does not change as it slides away after a save.
  const [slots] = useState(() => slotsOf(timetable, records.rows('slots')));
  const contents = contentsOf(timetable, slots, cell);
  const { shown, other, week } = contents;
  const subjects = subjectsIn(slots);

  const blank = { subject: '', room: '', teacher: '', color: rarestPigment(subjects) };
  const opened = { ...(shown ? detailsOf(shown) : blank), inOtherWeek: false };
  const { draft, change, errorOf, hasChanges, submit, finish, scrollRef } = useEditor<ClassDraft>(
    opened,
    classFaults,
  );
  const { isInBothWeeks, save, remove } = useCellActions(timetable, contents, finish);

  const weeks = isInBothWeeks ? words.bothWeeks : en.timetables.week(week);
  const when = dotted(
    en.timetables.period(periodNumber(period.index, timetable.periods)),
    formats.timeSpan(period.start, period.end),
    timetable.twoWeek && weeks,
  );
  return (
    <EditorPage
      title={weekdayName(cell.weekday)}
      onSave={() => (shown && !hasChanges ? finish() : submit(save))}
      deletion={shown && { label: words.delete, onPress: remove }}
      scrollRef={scrollRef}
    >
      <Group title={`${timetable.name}\n${when}`}>
        <TextRow
          label={words.subject}
          placeholder={words.subjectPlaceholder}
          autoFocus={subjects.length === 0}
          value={draft.subject}
          onChange={(subject) => change({ subject })}
          error={errorOf('subject')}
        />
        <SubjectChips subjects={subjects} chosen={draft.subject} onChoose={change} />
        <TextRow
          label={words.room}
          placeholder={words.optional}
          autoCorrect={false}
          value={draft.room}
          onChange={(room) => change({ room })}
          error={errorOf('room')}
        />
        <TextRow
          label={words.teacher}
          placeholder={words.optional}
          autoCapitalize="words"
          autoCorrect={false}
          value={draft.teacher}
          onChange={(teacher) => change({ teacher })}
          error={errorOf('teacher')}
        />
        <PigmentRow value={draft.color} onChange={(color) => change({ color })} />
      </Group>
      {timetable.twoWeek && !isInBothWeeks ? (
        <Group>
          <SwitchRow
            label={words.alsoIn(otherWeek(week))}
            detail={other && words.inPlaceOf(other.subject)}
            value={draft.inOtherWeek}
            onChange={(inOtherWeek) => change({ inOtherWeek })}
          />
        </Group>
      ) : null}
    </EditorPage>
  );
}
