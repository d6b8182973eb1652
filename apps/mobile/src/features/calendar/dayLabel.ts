import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';

import { en } from '../../locales/en';
import { longDate } from '../../locales/words/dateWords';
import { noteLabels } from '../../locales/words/dayNoteWords';
import type { PlanPreview } from './planPreview';

function spokenTitle(item: AgendaItem): string {
  return item.kind === 'todo' && item.done ? en.calendar.done(item.title) : item.title;
}

/** What a screen reader says of a day: its date, its notes and its first few plans. */
export function dayLabel(notes: DayNotes, { first, count }: PlanPreview, isToday: boolean): string {
  const parts = [longDate(notes.day)];
  if (isToday) parts.push(en.dates.today);
  parts.push(...noteLabels(notes), ...first.map(spokenTitle));
  if (count > first.length) parts.push(en.agenda.more(count - first.length));
  return parts.join(', ');
}
