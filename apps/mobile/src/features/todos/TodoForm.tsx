import { SOLAR_REPEATS } from '@mistleaf/almanac/repeats/repeatChoice';
import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';
import { isDonePerDate } from '@mistleaf/almanac/todos/dueDays';
import { PRIORITIES, type Todo } from '@mistleaf/almanac/todos/todo';
import { withDue, type TodoDraft } from '@mistleaf/almanac/todos/todoDraft';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { optionsOf } from '../../components/controls/fieldProps';
import { EditorPage } from '../../components/editors/EditorPage';
import { RepeatRows } from '../../components/editors/RepeatRows';
import { TitleRow } from '../../components/editors/TitleRow';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { DateRow } from '../../components/rows/DateRow';
import { Group } from '../../components/rows/Group';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { en } from '../../locales/en';
import { shortDate } from '../../locales/words/dateWords';
import { useTodoEditor } from './useTodoEditor';

interface Props {
  todo: Todo;
  isNew: boolean;
  opened: TodoDraft;
}

const words = en.editors.todo;

export function TodoForm({ todo, isNew, opened }: Props): ReactElement {
  const { draft, change, errorOf, placeOf, scrollRef, save, remove } = useTodoEditor(todo, opened);
  const seriesNote = isDonePerDate(todo) ? words.seriesNote : undefined;
  const repeats = draft.hasDue && isRepeating(draft.repeat);

  return (
    <EditorPage
      title={isNew ? words.newTitle : words.editTitle}
      onSave={save}
      deletion={isNew ? undefined : { label: words.delete, onPress: remove }}
      scrollRef={scrollRef}
    >
      <Group>
        <TitleRow
          value={draft.title}
          error={errorOf('title')}
          autoFocus={isNew}
          onChange={(title) => change({ title })}
        />
        <ChoiceRow
          label={words.priority}
          options={optionsOf(PRIORITIES, words.priorities)}
          value={draft.priority}
          onChange={(priority) => change({ priority })}
        />
      </Group>
      <View onLayout={placeOf('repeat')}>
        <Group footnote={draft.hasDue ? seriesNote : words.undatedNote}>
          <SwitchRow
            label={words.hasDue}
            value={draft.hasDue}
            onChange={(hasDue) => change({ hasDue })}
          />
          {draft.hasDue ? (
            <>
              <DateRow
                label={words.due}
                value={draft.due}
                onChange={(due) => change(withDue(draft, due, opened))}
              />
              <RepeatRows
                value={draft.repeat}
                choices={SOLAR_REPEATS}
                firstDay={draft.due}
                error={errorOf('repeat')}
                onChange={(repeat) => change({ repeat })}
              />
            </>
          ) : null}
        </Group>
      </View>
      <Group>
        <SwitchRow
          label={words.done}
          detail={repeats ? words.doneFor(shortDate(draft.due)) : undefined}
          value={draft.done}
          onChange={(done) => change({ done })}
        />
      </Group>
    </EditorPage>
  );
}
