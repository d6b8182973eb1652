import { EventEditorScreen } from '../../features/events/EventEditorScreen';
import { QuickAddScreen } from '../../features/quickAdd/QuickAddScreen';
import { TodoEditorScreen } from '../../features/todos/TodoEditorScreen';
import type { ScreenTable } from '../screenTable';

export const editors: ScreenTable = {
  EventEditor: EventEditorScreen,
  TodoEditor: TodoEditorScreen,
  QuickAdd: QuickAddScreen,
};
