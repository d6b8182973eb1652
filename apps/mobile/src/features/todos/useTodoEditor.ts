import { isDone, isDonePerDate } from '@mistleaf/almanac/todos/dueDays';
import { editTodo } from '@mistleaf/almanac/todos/editTodo';
import type { Todo } from '@mistleaf/almanac/todos/todo';
import type { TodoDraft } from '@mistleaf/almanac/todos/todoDraft';

import { useAsk } from '../../components/dialogs/useAsk';
import { useEditor, type Editor } from '../../components/editors/useEditor';
import { en } from '../../locales/en';
import { useSettings, useStores, useToday } from '../../state/useStores';
import { todoFaults } from './todoFaults';

interface TodoEditor extends Editor<TodoDraft> {
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

export function useTodoEditor(todo: Todo, opened: TodoDraft): TodoEditor {
  const { records, services } = useStores();
  const { lunarCalendar } = useSettings();
  const today = useToday();
  const ask = useAsk();
  const editor = useEditor(opened, (draft: TodoDraft) => todoFaults(draft, lunarCalendar));

  function saveValid(draft: TodoDraft): void {
    // A widget may have ticked it while the editor was open.
    const latest = records.rows('todos').find(({ id }) => id === todo.id) ?? todo;
    const done = draft.done === opened.done ? isDone(latest, opened.due) : draft.done;
    const target = { day: opened.due, today, lunarCalendar, newId: services.newId() };
    editor.finish(() => records.put('todos', ...editTodo(latest, { ...draft, done }, target)));
  }

  async function remove(): Promise<void> {
    const { deleteQuestion, deleteSeriesQuestion } = en.editors.todo;
    const isSure = await ask({
      title: isDonePerDate(todo) ? deleteSeriesQuestion : deleteQuestion,
      answers: [{ label: en.common.delete, value: true, destructive: true }],
    });
    if (isSure) editor.finish(() => records.remove('todos', todo.id));
  }

  return { ...editor, save: () => editor.submit(saveValid), remove };
}
