import { laterOf, localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { dayPart } from '@mistleaf/almanac/days/wallClock';
import { editSeries } from '@mistleaf/almanac/events/editSeries';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import { eventFrom, type EventDraft } from '@mistleaf/almanac/events/eventDraft';
import { nextDatesOf } from '@mistleaf/almanac/events/occurrences';
import type { EventChanges, SeriesScope } from '@mistleaf/almanac/events/seriesChange';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';

import {
  noteFault,
  repeatFault,
  timingFault,
  titleFault,
  type Faults,
} from '../../components/editors/fieldRules';
import { en } from '../../locales/en';

/** What a draft is an edit of. */
export interface EventEdit {
  /** Undefined for a new event. */
  saved: CalendarEvent | undefined;
  /** The first day of the occurrence that was opened. */
  day: Day;
  newId: string;
  now: Date;
  lunarCalendar: LunarCalendar;
}

const PREVIEW_COUNT = 3;

export function changesOf(draft: EventDraft, edit: EventEdit, scope: SeriesScope): EventChanges {
  const edited = eventFrom(draft, edit.newId, edit.now);
  if (!edit.saved) return { save: [edited], remove: [] };
  return editSeries(edit.saved, edited, { ...edit, scope });
}

/** Read from the event as it would be saved, which knows its deleted dates and its February 29. */
function datesFrom(day: Day, draft: EventDraft, edit: EventEdit): Day[] {
  const edited = changesOf(draft, edit, 'following').save.at(-1);
  return edited ? nextDatesOf(edited, day, PREVIEW_COUNT, edit.lunarCalendar) : [];
}

/** The next three dates from today. If they are all past, the first three. */
export function previewDates(draft: EventDraft, edit: EventEdit): Day[] {
  const firstDay = dayPart(draft.timing.start);
  const ahead = datesFrom(laterOf(firstDay, localDayOf(edit.now)), draft, edit);
  return ahead.length > 0 ? ahead : datesFrom(firstDay, draft, edit);
}

export function eventFaults(draft: EventDraft, edit: EventEdit): Faults<EventDraft> {
  const hasDates = datesFrom(dayPart(draft.timing.start), draft, edit).length > 0;
  const lacksLunarDate = draft.dateMode === 'lunar' && !draft.lunar;
  return {
    title: titleFault(draft.title),
    dateMode: lacksLunarDate ? en.editors.errors.noLunarDate : undefined,
    timing: timingFault(draft.timing),
    repeat: repeatFault(draft.repeat, hasDates),
    note: noteFault(draft.note),
  };
}
