import { localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { withDone } from '@mistleaf/almanac/todos/withDone';

import type { Stores } from './stores';

interface TodoTick {
  id: string;
  dueDay: Day | null;
  done: boolean;
}

/** Changes the to-do as it is now, so a tick from a stale view cannot undo a later edit. */
export function setTodoDone({ records, services }: Stores, { id, dueDay, done }: TodoTick): void {
  const todo = records.rows('todos').find((row) => row.id === id);
  const today = localDayOf(services.clock.now());
  if (todo) records.put('todos', withDone(todo, { dueDay, today }, done));
}
