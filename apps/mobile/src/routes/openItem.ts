import type { AgendaItem, ClassItem } from '@mistleaf/almanac/agenda/agendaItem';
import { weekLetter } from '@mistleaf/almanac/timetables/weekLetter';

import type { Navigation } from './routes';

type Navigator = Pick<Navigation, 'navigate'>;

/** Opens an item's editor. The phone calendar's items are read-only, and have none. */
export function openItem(navigation: Navigator, item: AgendaItem): void {
  switch (item.kind) {
    case 'event':
      return navigation.navigate('EventEditor', { eventId: item.event.id, day: item.startDay });
    case 'todo':
      return navigation.navigate('TodoEditor', { todoId: item.todo.id, day: item.dueDay });
    case 'class':
      return openClass(navigation, item);
  }
}

export function openClass(
  navigation: Navigator,
  { timetable, slot, day }: Pick<ClassItem, 'timetable' | 'slot' | 'day'>,
): void {
  navigation.navigate('ClassEditor', {
    timetableId: timetable.id,
    week: weekLetter(day, timetable.anchorA),
    weekday: slot.weekday,
    periodIndex: slot.periodIndex,
  });
}
