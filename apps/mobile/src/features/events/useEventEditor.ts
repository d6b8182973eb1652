import { localDayOf } from '@mistleaf/almanac/days/day';
import { dayPart } from '@mistleaf/almanac/days/wallClock';
import { deleteFromSeries } from '@mistleaf/almanac/events/deleteFromSeries';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import type { EventDraft } from '@mistleaf/almanac/events/eventDraft';
import { seriesOf } from '@mistleaf/almanac/events/occurrences';
import type { EventChanges, SeriesScope } from '@mistleaf/almanac/events/seriesChange';
import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';

import { useAsk } from '../../components/dialogs/useAsk';
import { useEditor, type Editor } from '../../components/editors/useEditor';
import { useAppNavigation } from '../../routes/routes';
import { showSaved } from '../../routes/showSaved';
import { useStores } from '../../state/useStores';
import {
  changesOf,
  differsOnlyInRepeat,
  editedEvent,
  eventFaults,
  type EventEdit,
} from './eventEdit';
import { deleteQuestion, editQuestion } from './questions';

interface EventEditor extends Editor<EventDraft> {
  save: () => Promise<void>;
  remove: (saved: CalendarEvent) => Promise<void>;
}

export function useEventEditor(edit: EventEdit, opened: EventDraft): EventEditor {
  const { records, services } = useStores();
  const navigation = useAppNavigation();
  const ask = useAsk();
  const editor = useEditor(opened, (draft: EventDraft) => eventFaults(draft, edit));

  function apply(changes: EventChanges): void {
    records.put('events', ...changes.save);
    records.remove('events', ...changes.remove);
  }

  function saveAndShow(draft: EventDraft, scope: SeriesScope): void {
    const now = services.clock.now();
    apply(changesOf(draft, { ...edit, now }, scope));
    showSaved(navigation, {
      series: seriesOf(editedEvent(draft, edit, scope)),
      openedOn: edit.day,
      setTo: dayPart(draft.timing.start),
      today: localDayOf(now),
      lunarCalendar: edit.lunarCalendar,
    });
  }

  async function saveValid(draft: EventDraft): Promise<void> {
    if (!editor.hasChanges) return editor.finish();
    const isSeries = isRepeating(edit.saved?.repeat);
    const scope = isSeries ? await ask(editQuestion(draft, opened, edit)) : 'all';
    if (scope === 'one' && differsOnlyInRepeat(draft, opened)) return editor.finish();
    if (scope) editor.finish(() => saveAndShow(draft, scope));
  }

  async function remove(saved: CalendarEvent): Promise<void> {
    const scope = await ask(deleteQuestion(saved));
    const now = services.clock.now();
    if (scope) editor.finish(() => apply(deleteFromSeries(saved, { ...edit, now, scope })));
  }

  return { ...editor, save: () => editor.submit(saveValid), remove };
}
