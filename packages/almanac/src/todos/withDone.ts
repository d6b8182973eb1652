import type { Day } from '../days/day';
import { LUNAR_CALENDARS } from '../lunar/lunarCalendar';
import { carriedDueDay, isDonePerDate } from './dueDays';
import type { Todo } from './todo';

interface Tick {
  /** The date that the row stands for, or null for an undated to-do. */
  dueDay: Day | null;
  today: Day;
}

/**
 * Sets whether a to-do is done. An overdue or undated one also gets today in `doneDates`, which
 * keeps its row on today's list, where it can be unticked.
 */
export function withDone(todo: Todo, { dueDay, today }: Tick, done: boolean): Todo {
  if (dueDay === null || !isDonePerDate(todo)) {
    return todo.done === done ? todo : { ...todo, done, doneDates: done ? [today] : [] };
  }

  // Today may be marked only if it is not a due day itself, whichever calendar is in use.
  const isCarried = LUNAR_CALENDARS.every(
    (calendar) => carriedDueDay(todo, today, calendar) === dueDay,
  );
  const marks = isCarried ? [dueDay, today] : [dueDay];
  const others = todo.doneDates.filter((day) => !marks.includes(day));
  return { ...todo, doneDates: done ? [...others, ...marks].sort() : others };
}
