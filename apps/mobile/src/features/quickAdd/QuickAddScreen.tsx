import { blankEventDraft, eventFrom } from '@mistleaf/almanac/events/eventDraft';
import { isBlank } from '@mistleaf/almanac/records/fields';
import { useState, type ReactElement } from 'react';

import { EditorPage } from '../../components/editors/EditorPage';
import { useEditor } from '../../components/editors/useEditor';
import { Group } from '../../components/rows/Group';
import { TextRow } from '../../components/rows/TextRow';
import { en } from '../../locales/en';
import { useFormats } from '../../locales/useFormats';
import type { ScreenProps } from '../../routes/routes';
import { useRecords, useServices, useSettings } from '../../state/useStores';
import { Examples } from './Examples';
import { Preview } from './Preview';
import { blankQuickDraft, firstDateOf, quickFaults, withText, type QuickDraft } from './quickDraft';

export function QuickAddScreen({ route, navigation }: ScreenProps<'QuickAdd'>): ReactElement {
  const records = useRecords();
  const { clock, newId } = useServices();
  const { lunarCalendar } = useSettings();
  const formats = useFormats();
  const [opened] = useState(() => blankQuickDraft(route.params?.day, clock.now()));
  const editor = useEditor(opened, (each: QuickDraft) => quickFaults(each, lunarCalendar));
  const { draft, change, errorOf, scrollRef, submit, finish } = editor;
  const isEmpty = isBlank(draft.text);

  function type(text: string): void {
    change(withText(isBlank(text) ? opened : draft, text, clock.now(), formats.clock));
  }

  function saveValid(valid: QuickDraft): void {
    const event = { ...blankEventDraft(valid.timing), title: valid.title, repeat: valid.repeat };
    const day = firstDateOf(valid, lunarCalendar);
    finish(() => {
      records.put('events', eventFrom(event, newId(), clock.now()));
      if (day) navigation.navigate('DayList', { day });
    });
  }

  return (
    <EditorPage title={en.quickAdd.title} onSave={() => submit(saveValid)} scrollRef={scrollRef}>
      <Group>
        <TextRow
          label={en.quickAdd.field}
          placeholder={en.quickAdd.placeholder}
          value={draft.text}
          error={isEmpty ? errorOf('title') : undefined}
          onChange={type}
          wraps
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submit(saveValid)}
        />
      </Group>
      {isEmpty ? <Examples day={opened.chosen?.day} onPick={type} /> : <Preview {...editor} />}
    </EditorPage>
  );
}
