import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';

import type { Navigation } from './routes';

/** Opens an item's editor. The phone calendar's items are read-only, and have none. */
export function openItem(navigation: Pick<Navigation, 'navigate'>, item: AgendaItem): void {
  switch (item.kind) {
    case 'event':
      return navigation.navigate('EventEditor', { eventId: item.event.id, day: item.startDay });
    case 'todo':
      return navigation.navigate('TodoEditor', { todoId: item.todo.id, day: item.dueDay });
    case 'class':
      return navigation.navigate('TimetableEditor', { timetableId: item.timetable.id });
  }
}
