import type { Day } from '../days/day';
import { isWithin, type DayRange } from '../days/ranges';
import type { Pigment } from '../records/pigment';
import { repeatDays } from '../repeats/repeatDays';
import { carriedDueDay, isDone } from '../todos/dueDays';
import type { Priority, Todo } from '../todos/todo';
import type { AgendaOptions, TodoItem } from './agendaItem';

const PRIORITY_PIGMENTS: Record<Priority, Pigment> = {
  high: 'vermilion',
  low: 'ochre',
  none: 'slate',
};

function todoItem(todo: Todo, day: Day, dueDay: Day | null, today: Day): TodoItem {
  const done = isDone(todo, dueDay);
  return {
    kind: 'todo',
    key: `todo:${todo.id}:${day}`,
    day,
    title: todo.title,
    startTime: null,
    endTime: null,
    color: PRIORITY_PIGMENTS[todo.priority],
    todo,
    dueDay,
    done,
    overdue: !done && dueDay !== null && dueDay < today,
  };
}

/** An undated to-do waits on today until it is done, then stays on the day it was done. */
function undatedItems(todo: Todo, range: DayRange, today: Day): TodoItem[] {
  const day = todo.done ? todo.doneDates.at(-1) : today;
  return day && isWithin(day, range) ? [todoItem(todo, day, null, today)] : [];
}

/** An overdue to-do is also on today's list, and stays there for the day it is ticked. */
function carriedItems(todo: Todo, { lunarCalendar, today }: AgendaOptions): TodoItem[] {
  const dueDay = carriedDueDay(todo, today, lunarCalendar);
  if (dueDay === null) return [];
  const isListed = !isDone(todo, dueDay) || todo.doneDates.includes(today);
  return isListed ? [todoItem(todo, today, dueDay, today)] : [];
}

export function todoItems(todo: Todo, range: DayRange, options: AgendaOptions): TodoItem[] {
  const { lunarCalendar, today } = options;
  if (todo.due === null) return undatedItems(todo, range, today);

  const dueDays = repeatDays({ firstDay: todo.due, repeat: todo.repeat }, range, lunarCalendar);
  const items = dueDays.map((day) => todoItem(todo, day, day, today));
  return isWithin(today, range) ? [...items, ...carriedItems(todo, options)] : items;
}
