import { laterOf, localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { dayPart } from '@mistleaf/almanac/days/wallClock';
import { editSeries } from '@mistleaf/almanac/events/editSeries';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import { eventFrom, type EventDraft } from '@mistleaf/almanac/events/eventDraft';
import { withFirmEnd } from '@mistleaf/almanac/events/lunarEvent';
import { nextDatesOf, seriesOf } from '@mistleaf/almanac/events/occurrences';
import type { EventChanges, SeriesScope } from '@mistleaf/almanac/events/seriesChange';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { firstOccurrence } from '@mistleaf/almanac/repeats/nearestDays';

import type { Faults } from '../../components/editors/faults';
import {
  noteFault,
  repeatFault,
  timingFault,
  titleFault,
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
  if (!edit.saved) return { save: [withFirmEnd(edited, edit.lunarCalendar)], remove: [] };
  return editSeries(edit.saved, edited, { ...edit, scope });
}

/** The edited event as it would be saved, which knows its deleted dates and its February 29. */
export function editedEvent(draft: EventDraft, edit: EventEdit, scope: SeriesScope): CalendarEvent {
  const { save } = changesOf(draft, edit, scope);
  return save[save.length - 1];
}

function datesFrom(day: Day, draft: EventDraft, edit: EventEdit): Day[] {
  return nextDatesOf(editedEvent(draft, edit, 'following'), day, PREVIEW_COUNT, edit.lunarCalendar);
}

export function hasDates(draft: EventDraft, edit: EventEdit, scope: SeriesScope): boolean {
  const event = editedEvent(draft, edit, scope);
  return firstOccurrence(seriesOf(event), edit.lunarCalendar) !== undefined;
}

/** One date has no repeat of its own, so it would take nothing from such a change. */
export function differsOnlyInRepeat(draft: EventDraft, opened: EventDraft): boolean {
  return JSON.stringify({ ...draft, repeat: opened.repeat }) === JSON.stringify(opened);
}

/** The next three dates from today. If they are all past, the first three. */
export function previewDates(draft: EventDraft, edit: EventEdit): Day[] {
  const firstDay = dayPart(draft.timing.start);
  const ahead = datesFrom(laterOf(firstDay, localDayOf(edit.now)), draft, edit);
  return ahead.length > 0 ? ahead : datesFrom(firstDay, draft, edit);
}

export function eventFaults(draft: EventDraft, edit: EventEdit): Faults<EventDraft> {
  const lacksLunarDate = draft.dateMode === 'lunar' && !draft.lunar;
  return {
    title: titleFault(draft.title),
    dateMode: lacksLunarDate ? en.editors.errors.noLunarDate : undefined,
    timing: timingFault(draft.timing),
    repeat: repeatFault(draft.repeat, hasDates(draft, edit, 'all')),
    note: noteFault(draft.note),
  };
}
