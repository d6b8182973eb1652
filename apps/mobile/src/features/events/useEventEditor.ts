import { deleteFromSeries } from '@mistleaf/almanac/events/deleteFromSeries';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import type { EventDraft } from '@mistleaf/almanac/events/eventDraft';
import type { EventChanges } from '@mistleaf/almanac/events/seriesChange';
import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';

import { useAsk } from '../../components/dialogs/useAsk';
import { useEditor, type Editor } from '../../components/editors/useEditor';
import { useStores } from '../../state/useStores';
import { changesOf, eventFaults, type EventEdit } from './eventEdit';
import { deleteQuestion, EDIT_QUESTION } from './questions';

interface EventEditor extends Editor<EventDraft> {
  save: () => Promise<void>;
  remove: (saved: CalendarEvent) => Promise<void>;
}

export function useEventEditor(edit: EventEdit, opened: EventDraft): EventEditor {
  const { records, services } = useStores();
  const ask = useAsk();
  const editor = useEditor(opened, (draft: EventDraft) => eventFaults(draft, edit));

  function finishWith(changes: EventChanges): void {
    editor.finish(() => {
      records.put('events', ...changes.save);
      records.remove('events', ...changes.remove);
    });
  }

  async function saveValid(draft: EventDraft): Promise<void> {
    if (!editor.hasChanges) return editor.finish();
    const scope = isRepeating(edit.saved?.repeat) ? await ask(EDIT_QUESTION) : 'all';
    if (scope) finishWith(changesOf(draft, { ...edit, now: services.clock.now() }, scope));
  }

  async function remove(saved: CalendarEvent): Promise<void> {
    const scope = await ask(deleteQuestion(saved));
    if (scope) finishWith(deleteFromSeries(saved, { ...edit, now: services.clock.now(), scope }));
  }

  return { ...editor, save: () => editor.submit(saveValid), remove };
}
