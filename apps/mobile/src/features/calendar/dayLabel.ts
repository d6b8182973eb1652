import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';

import { longDate } from '../../locales/dateWords';
import { noteLabels } from '../../locales/dayNoteWords';
import { en } from '../../locales/en';

const MOST_SPOKEN = 5;

function spokenTitle(item: AgendaItem): string {
  return item.kind === 'todo' && item.done ? en.calendar.done(item.title) : item.title;
}

/** What a screen reader says of a day: its date, its notes and its first few plans. */
export function dayLabel(notes: DayNotes, items: AgendaItem[], isToday: boolean): string {
  const parts = [longDate(notes.day)];
  if (isToday) parts.push(en.dates.today);
  parts.push(...noteLabels(notes), ...items.slice(0, MOST_SPOKEN).map(spokenTitle));
  if (items.length > MOST_SPOKEN) parts.push(en.calendar.more(items.length - MOST_SPOKEN));
  return parts.join(', ');
}
