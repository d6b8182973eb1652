import { blankTodo, todoDraftOf } from '@mistleaf/almanac/todos/todoDraft';
import { useState, type ReactElement } from 'react';

import { GonePage } from '../../components/editors/GonePage';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import { useStores, useToday } from '../../state/useStores';
import { TodoForm } from './TodoForm';

export function TodoEditorScreen({ route }: ScreenProps<'TodoEditor'>): ReactElement {
  const { day, todoId } = route.params;
  const { records, services } = useStores();
  const today = useToday();
  // Read once, so that the form stays as it is while it slides away after a delete.
  const [todo] = useState(() =>
    todoId
      ? records.rows('todos').find(({ id }) => id === todoId)
      : blankTodo(services.newId(), day),
  );

  if (!todo) return <GonePage title={en.editors.todo.gone} />;
  return <TodoForm todo={todo} isNew={!todoId} opened={todoDraftOf(todo, day, today)} />;
}
