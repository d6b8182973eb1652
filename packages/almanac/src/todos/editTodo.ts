import { addDays, earlierOf, type Day } from '../days/day';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { isRepeating, type RepeatRule } from '../repeats/repeatRule';
import { samePattern } from '../repeats/rulePattern';
import { isDone, isDonePerDate, latestDueDay } from './dueDays';
import type { Todo } from './todo';
import type { TodoDraft } from './todoDraft';
import { withDone } from './withDone';

interface TodoTarget {
  /** The due date that the editor was opened on. */
  day: Day;
  today: Day;
  lunarCalendar: LunarCalendar;
  /** The id for the earlier dates, used only when they split off. */
  newId: string;
}

/** The to-dos to save. A series' new date or rule counts from the date that was opened. */
export function editTodo(saved: Todo, draft: TodoDraft, target: TodoTarget): Todo[] {
  const todo = { ...saved, title: draft.title.trim(), priority: draft.priority };
  const [edited, ...earlier] = rescheduled(todo, draft, target);
  const dueDay = draft.hasDue ? draft.due : null;
  if (isDone(edited, dueDay) === draft.done) return [edited, ...earlier];
  return [withDone(edited, { dueDay, today: target.today }, draft.done), ...earlier];
}

function rescheduled(todo: Todo, draft: TodoDraft, target: TodoTarget): Todo[] {
  const due = draft.hasDue ? draft.due : null;
  const repeat = draft.hasDue && isRepeating(draft.repeat) ? draft.repeat : null;
  const unticked = { ...todo, due, repeat, done: false, doneDates: [] };

  if (!todo.repeat || !isDonePerDate(todo)) return [repeat ? unticked : { ...todo, due, repeat }];
  if (repeat && due === target.day && samePattern(todo.repeat, repeat))
    return [{ ...todo, repeat }];

  // A series that carries on from an earlier day takes over from there, so the two never overlap.
  const parting = repeat ? { ...target, day: earlierOf(target.day, draft.due) } : target;
  const doneDates = repeat ? ticksFrom(todo, parting) : [];
  return [{ ...unticked, doneDates }, ...earlierPart(todo, todo.repeat, parting)];
}

/** `doneDates` also holds the days on which late ticks were made, which a new rule might fall on. */
function ticksFrom(todo: Todo, { day, lunarCalendar }: TodoTarget): Day[] {
  return todo.doneDates.filter(
    (done) => done >= day && latestDueDay(todo, done, lunarCalendar) === done,
  );
}

/** It ends at its last tick unless it is still running, or an old missed date would turn overdue. */
function earlierPart(todo: Todo, repeat: RepeatRule, target: TodoTarget): Todo[] {
  const { day, today, lunarCalendar, newId } = target;
  const doneDates = todo.doneDates.filter((done) => done < day);
  const end = day > today ? addDays(day, -1) : doneDates.at(-1);
  const until = end && latestDueDay(todo, end, lunarCalendar);
  return until ? [{ ...todo, id: newId, doneDates, repeat: { ...repeat, until } }] : [];
}
