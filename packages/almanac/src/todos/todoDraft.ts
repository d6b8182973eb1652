import type { Day } from '../days/day';
import { NO_REPEAT, type RepeatRule } from '../repeats/repeatRule';
import { ruleFollowing } from '../repeats/rulePattern';
import { isDone, isDonePerDate } from './dueDays';
import type { Priority, Todo } from './todo';

/** A to-do in the editor. For a repeating one, `due` and `done` are those of the date opened. */
export interface TodoDraft {
  title: string;
  hasDue: boolean;
  /** Kept, with the repeat, while the due date is switched off. */
  due: Day;
  repeat: RepeatRule;
  priority: Priority;
  done: boolean;
}

export function blankTodo(id: string, due: Day | null): Todo {
  return { id, title: '', due, repeat: null, priority: 'none', doneDates: [], done: false };
}

export function todoDraftOf(todo: Todo, dueDay: Day | null, today: Day): TodoDraft {
  const due = isDonePerDate(todo) ? (dueDay ?? todo.due) : todo.due;
  return {
    title: todo.title,
    hasDue: due !== null,
    due: due ?? today,
    repeat: todo.repeat ?? NO_REPEAT,
    priority: todo.priority,
    done: isDone(todo, due),
  };
}

/** A new due date takes along the rule that the editor was `opened` with. */
export function withDue(draft: TodoDraft, due: Day, opened: TodoDraft): TodoDraft {
  const origin = { day: opened.due, repeat: opened.repeat };
  const repeat = ruleFollowing(draft.repeat, { from: draft.due, to: due }, origin);
  return { ...draft, due, repeat };
}
