import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { firstOccurrence } from '@mistleaf/almanac/repeats/nearestDays';
import type { Todo } from '@mistleaf/almanac/todos/todo';
import type { TodoDraft } from '@mistleaf/almanac/todos/todoDraft';

import type { Faults } from '../../components/editors/faults';
import { repeatFault, titleFault } from '../../components/editors/fieldRules';

/** Takes the to-do as it would be saved, which may begin before the date that was opened. */
export function todoFaults(
  { title, due, repeat }: Todo,
  calendar: LunarCalendar,
): Faults<TodoDraft> {
  if (!due || !repeat) return { title: titleFault(title) };
  const hasDates = firstOccurrence({ firstDay: due, repeat }, calendar) !== undefined;
  return { title: titleFault(title), repeat: repeatFault(repeat, hasDates) };
}
