import type { Day } from '@mistleaf/almanac/days/day';
import { isDone, isDonePerDate } from '@mistleaf/almanac/todos/dueDays';
import { editTodo } from '@mistleaf/almanac/todos/editTodo';
import type { Todo } from '@mistleaf/almanac/todos/todo';
import type { TodoDraft } from '@mistleaf/almanac/todos/todoDraft';
import { useState } from 'react';

import { deletionQuestion } from '../../components/dialogs/deletionQuestion';
import { useAsk } from '../../components/dialogs/useAsk';
import { useEditor, type Editor } from '../../components/editors/useEditor';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { showSaved } from '../../routes/showSaved';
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
  const navigation = useAppNavigation();
  const [newId] = useState(() => services.newId());
  const target = { day: opened.due, today, lunarCalendar, newId };
  const editor = useEditor(opened, (draft: TodoDraft) => {
    const [edited] = editTodo(todo, draft, target);
    return todoFaults(edited, lunarCalendar);
  });

  function show({ due, repeat }: Todo, setTo: Day): void {
    const series = { firstDay: due ?? today, repeat };
    showSaved(navigation, { series, openedOn: opened.due, setTo, today, lunarCalendar });
  }

  function saveValid(draft: TodoDraft): void {
    // A widget may have ticked it while the editor was open.
    const latest = records.rows('todos').find(({ id }) => id === todo.id) ?? todo;
    const done = draft.done === opened.done ? isDone(latest, opened.due) : draft.done;
    const [edited, ...earlier] = editTodo(latest, { ...draft, done }, target);
    editor.finish(() => {
      records.put('todos', edited, ...earlier);
      show(edited, draft.due);
    });
  }

  async function remove(): Promise<void> {
    const { deleteQuestion, deleteSeriesQuestion } = en.editors.todo;
    const question = isDonePerDate(todo)
      ? deletionQuestion(deleteSeriesQuestion, en.editors.splitOffNote)
      : deletionQuestion(deleteQuestion);
    if (await ask(question)) editor.finish(() => records.remove('todos', todo.id));
  }

  return { ...editor, save: () => editor.submit(saveValid), remove };
}
