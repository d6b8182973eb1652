import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { nextDays } from '@mistleaf/almanac/repeats/nearestDays';
import type { TodoDraft } from '@mistleaf/almanac/todos/todoDraft';

import { repeatFault, titleFault, type Faults } from '../../components/editors/fieldRules';

export function todoFaults(draft: TodoDraft, calendar: LunarCalendar): Faults<TodoDraft> {
  const { title, hasDue, due, repeat } = draft;
  const hasDates = nextDays({ firstDay: due, repeat }, due, 1, calendar).length > 0;
  return { title: titleFault(title), repeat: hasDue ? repeatFault(repeat, hasDates) : undefined };
}
