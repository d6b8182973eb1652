import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';
import type { SearchResult } from '@mistleaf/almanac/search/searchEntries';
import { isDone, isDonePerDate } from '@mistleaf/almanac/todos/dueDays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Table2 from 'lucide-react-native/icons/table-2';
import { memo, type ReactElement } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { en } from '../../locales/en';
import { useFormats } from '../../locales/useFormats';
import { mediumDate } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { openClass } from '../../routes/openItem';
import { useAppNavigation, type Navigation } from '../../routes/routes';

const ICONS = { event: CalendarDays, todo: SquareCheck, class: Table2 };

export const ResultRow = memo(function ResultRow({
  result,
}: {
  result: SearchResult;
}): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const date = result.day ? mediumDate(result.day) : en.search.undated;
  return (
    <LinkRow
      icon={ICONS[result.kind]}
      label={result.title}
      detail={dotted(date, result.time && formats.time(result.time), detailOf(result))}
      onPress={() => open(navigation, result)}
    />
  );
});

function detailOf(result: SearchResult): string {
  switch (result.kind) {
    case 'event':
      return isRepeating(result.event.repeat) ? en.search.repeats : '';
    case 'todo':
      return dotted(
        isDone(result.todo, result.day) ? en.common.done : en.search.todo,
        isDonePerDate(result.todo) && en.search.repeats,
      );
    case 'class':
      return dotted(result.timetable.name, result.slot.room, result.slot.teacher);
  }
}

function open(navigation: Navigation, result: SearchResult): void {
  switch (result.kind) {
    case 'event':
      return navigation.navigate('EventEditor', { eventId: result.event.id, day: result.day });
    case 'todo':
      return navigation.navigate('TodoEditor', { todoId: result.todo.id, day: result.day });
    case 'class':
      return openClass(navigation, result);
  }
}
