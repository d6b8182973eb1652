import type { AgendaItem, TodoItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { en } from '../../locales/en';
import { detailLabel } from '../../locales/words/agendaWords';
import { dotted } from '../../locales/words/dotted';
import { linkTo } from '../../routes/links';
import { RADIUS } from '../../theme/tokens';
import { CENTRED } from '../parts/layout';
import { Label } from '../parts/lettering';
import { LineIcon } from '../parts/LineIcon';
import { ListRow, PigmentBar } from '../parts/ListRow';
import type { SnapshotProps } from '../snapshot';
import { opens, requests } from '../taps';

const words = en.widgets.plans;

/** A tap anywhere on a to-do ticks it. A tap on an event opens the day. */
export function PlanRow({ snapshot, item }: SnapshotProps & { item: AgendaItem }): ReactElement {
  const { ink, softInk, red, pigments } = snapshot.palette;
  const todo = item.kind === 'todo' ? item : null;
  const detail = detailLabel(item, snapshot.formats);
  const lines = {
    title: <Label text={item.title} color={todo?.done ? softInk : ink} size={13} scales />,
    detail: detail ? (
      <Label text={detail} color={todo?.overdue ? red : softInk} size={11} scales />
    ) : null,
  };

  if (!todo) {
    const mark = <PigmentBar color={pigments[item.color]} />;
    return (
      <ListRow
        {...lines}
        tap={opens(linkTo.day(item.day))}
        label={dotted(item.title, detail)}
        mark={mark}
      />
    );
  }
  return (
    <ListRow
      {...lines}
      tap={requests({ kind: 'setDone', id: todo.todo.id, dueDay: todo.dueDay, done: !todo.done })}
      label={dotted(todo.done ? words.untick(todo.title) : words.tick(todo.title), detail)}
      mark={<TickBox snapshot={snapshot} todo={todo} />}
    />
  );
}

function TickBox({
  snapshot: { palette },
  todo,
}: SnapshotProps & { todo: TodoItem }): ReactElement {
  const box = { ...CENTRED, width: 18, height: 18, borderRadius: RADIUS.small };
  if (!todo.done)
    return (
      <FlexWidget style={{ ...box, borderWidth: 1.5, borderColor: palette.pigments[todo.color] }} />
    );
  return (
    <FlexWidget style={{ ...box, backgroundColor: palette.accent }}>
      <LineIcon shape="tick" color={palette.onAccent} size={14} />
    </FlexWidget>
  );
}
