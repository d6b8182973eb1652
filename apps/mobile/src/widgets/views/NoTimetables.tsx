import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import { linkTo } from '../../routes/links';
import { MessageCard } from '../parts/Message';
import type { SnapshotProps } from '../snapshot';

export function NoTimetables({ snapshot }: SnapshotProps): ReactElement {
  return (
    <MessageCard
      snapshot={snapshot}
      title={en.timetables.list.empty.title}
      hint={en.widgets.timetable.create}
      link={linkTo.timetables}
    />
  );
}
