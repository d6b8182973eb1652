import { compareText } from '../records/compareText';
import type { Priority } from '../todos/todo';
import type { AgendaItem } from './agendaItem';

const PRIORITY_RANKS: Record<Priority, number> = { high: 1, low: 2, none: 3 };

function rankOf(item: AgendaItem): number {
  return item.kind === 'todo' ? PRIORITY_RANKS[item.todo.priority] : 0;
}

/** All-day, then by clock time, then to-dos by priority. Ticking a to-do never moves its row. */
export function byAgendaOrder(one: AgendaItem, other: AgendaItem): number {
  if (one.kind === 'todo' || other.kind === 'todo') {
    return rankOf(one) - rankOf(other) || compareText(one.title, other.title);
  }
  if (one.startTime !== other.startTime)
    return compareText(one.startTime ?? '', other.startTime ?? '');
  if (one.endTime !== other.endTime) return compareText(one.endTime ?? '', other.endTime ?? '');
  return compareText(one.title, other.title);
}
