import type { Day } from '../days/day';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { latestDay } from '../repeats/nearestDays';
import { isRepeating } from '../repeats/repeatRule';
import type { Todo } from './todo';

/** A repeat counts from the due date, so it means nothing without one. */
export function isDonePerDate(todo: Todo): boolean {
  return todo.due !== null && isRepeating(todo.repeat);
}

export function isDone(todo: Todo, dueDay: Day | null): boolean {
  return dueDay !== null && isDonePerDate(todo) ? todo.doneDates.includes(dueDay) : todo.done;
}

/** On or before `day`. */
export function latestDueDay(todo: Todo, day: Day, calendar: LunarCalendar): Day | null {
  return todo.due && latestDay({ firstDay: todo.due, repeat: todo.repeat }, day, calendar);
}

/**
 * The one past due day that can follow a to-do on to today's list: its latest. There is none when
 * the to-do falls due again today, so missed dates never pile up.
 */
export function carriedDueDay(todo: Todo, today: Day, calendar: LunarCalendar): Day | null {
  const latest = latestDueDay(todo, today, calendar);
  return latest === today ? null : latest;
}
