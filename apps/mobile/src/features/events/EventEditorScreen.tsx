import { wallClockOf } from '@mistleaf/almanac/days/wallClock';
import { withKind } from '@mistleaf/almanac/events/draftChanges';
import type { EventKind } from '@mistleaf/almanac/events/event';
import {
  blankEventDraft,
  eventDraftOf,
  type EventDraft,
} from '@mistleaf/almanac/events/eventDraft';
import { eventIn } from '@mistleaf/almanac/events/lunarEvent';
import { occurrenceOn } from '@mistleaf/almanac/events/occurrences';
import { usualTimingOn } from '@mistleaf/almanac/events/timingDraft';
import { useState, type ReactElement } from 'react';

import { GonePage } from '../../components/editors/GonePage';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import { useStores } from '../../state/useStores';
import type { EventEdit } from './eventEdit';
import { EventForm } from './EventForm';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { day, eventId, kind = 'normal' } = route.params;
  const { records, services } = useStores();
  // Read once, so that the form stays as it is while it slides away after a save or a delete.
  const [edit] = useState<EventEdit>(() => ({
    saved: records.rows('events').find(({ id }) => id === eventId),
    day,
    newId: services.newId(),
    now: services.clock.now(),
    lunarCalendar: records.settings().lunarCalendar,
  }));

  if (eventId && !edit.saved) return <GonePage title={en.editors.event.gone} />;
  return <EventForm edit={edit} opened={firstDraft(edit, kind)} />;
}

function firstDraft({ saved, day, now, lunarCalendar }: EventEdit, kind: EventKind): EventDraft {
  if (saved) return eventDraftOf(occurrenceOn(eventIn(saved, lunarCalendar), day));
  return withKind(blankEventDraft(usualTimingOn(day, wallClockOf(now))), kind);
}
