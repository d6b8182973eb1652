import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';

import { agenda } from '../en/agenda';
import type { Formats } from '../formats';
import { shortDate } from './dateWords';
import { dotted } from './dotted';

/** As in "9:30 – 10:30", "From 22:00" or "All day". */
function hoursLabel({ startTime, endTime }: AgendaItem, formats: Formats): string {
  if (startTime && endTime) return formats.timeSpan(startTime, endTime);
  if (startTime) return agenda.from(formats.time(startTime));
  if (endTime) return agenda.until(formats.time(endTime));
  return agenda.allDay;
}

/** As in "9:30", "All day" or "Due Jan 5". Empty for a to-do that is not overdue. */
export function briefLabel(item: AgendaItem, formats: Formats): string {
  if (item.kind === 'todo') {
    return item.overdue && item.dueDay ? agenda.overdue(shortDate(item.dueDay)) : '';
  }
  return item.startTime ? formats.time(item.startTime) : hoursLabel(item, formats);
}

/** The line under an item's title. Empty for a plain to-do. */
export function detailLabel(item: AgendaItem, formats: Formats): string {
  switch (item.kind) {
    case 'event':
      return hoursLabel(item, formats);
    case 'class':
      return dotted(hoursLabel(item, formats), item.timetable.name, item.slot.room);
    case 'phone':
      return dotted(hoursLabel(item, formats), agenda.phoneCalendar);
    case 'todo':
      return dotted(briefLabel(item, formats), agenda.priorities[item.todo.priority]);
  }
}
