import {
  alertDraftOf,
  alertFrom,
  FIRST_ALERT,
  SECOND_ALERT,
  type AlertDraft,
} from '../alerts/alertDraft';
import type { LunarAnniversary } from '../lunar/lunarCalendar';
import type { Pigment } from '../records/pigment';
import { isRepeating, NO_REPEAT, type RepeatRule } from '../repeats/repeatRule';
import type { CalendarEvent, DateMode, EventKind } from './event';
import { seriesOf } from './occurrences';
import { timingDraftOf, type TimingDraft } from './timingDraft';

/** An event in the editor, where it need not be valid yet. */
export interface EventDraft {
  title: string;
  kind: EventKind;
  dateMode: DateMode;
  /** What a lunar series repeats. It may be a leap month or a day 30 that this year lacks. */
  lunar: LunarAnniversary | null;
  timing: TimingDraft;
  repeat: RepeatRule;
  /** A rule that the lunar calendar lacks. It waits here for the event to be solar again. */
  solarRepeat: RepeatRule;
  /** What it goes back to, if it was made a birthday or a memorial and that is undone. */
  asOrdinary: { repeat: RepeatRule; allDay: boolean } | null;
  alert1: AlertDraft;
  alert2: AlertDraft;
  note: string;
  color: Pigment;
}

export function blankEventDraft(timing: TimingDraft): EventDraft {
  return {
    title: '',
    kind: 'normal',
    dateMode: 'solar',
    lunar: null,
    timing,
    repeat: NO_REPEAT,
    solarRepeat: NO_REPEAT,
    asOrdinary: null,
    alert1: FIRST_ALERT,
    alert2: SECOND_ALERT,
    note: '',
    color: 'indigo',
  };
}

export function eventDraftOf(event: CalendarEvent): EventDraft {
  return {
    title: event.title,
    kind: event.kind,
    dateMode: event.dateMode,
    lunar: seriesOf(event).lunar ?? null,
    timing: timingDraftOf(event),
    repeat: event.repeat ?? NO_REPEAT,
    solarRepeat: NO_REPEAT,
    asOrdinary: null,
    alert1: alertDraftOf(event.alert1, event.allDay),
    alert2: alertDraftOf(event.alert2, event.allDay),
    note: event.note,
    color: event.color,
  };
}

/** The draft as a new event. `editSeries` fits one to an event that is already saved. */
export function eventFrom(draft: EventDraft, id: string, now: Date): CalendarEvent {
  const { allDay, start, end } = draft.timing;
  return {
    id,
    title: draft.title.trim(),
    allDay,
    start,
    end,
    dateMode: draft.dateMode,
    lunarMonth: draft.lunar?.month ?? null,
    lunarDay: draft.lunar?.day ?? null,
    lunarLeap: draft.lunar?.leap ?? false,
    repeat: isRepeating(draft.repeat) ? draft.repeat : null,
    alert1: alertFrom(draft.alert1, allDay),
    alert2: alertFrom(draft.alert2, allDay),
    note: draft.note,
    color: draft.color,
    kind: draft.kind,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}
