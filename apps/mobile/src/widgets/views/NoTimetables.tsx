import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import { linkTo } from '../../routes/links';
import { MessageCard } from '../parts/Message';
import type { SceneProps } from '../scene';

export function NoTimetables({ scene }: SceneProps): ReactElement {
  return (
    <MessageCard
      scene={scene}
      title={en.timetables.list.empty.title}
      hint={en.widgets.timetable.create}
      link={linkTo.timetables}
    />
  );
}
