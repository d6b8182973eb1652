import type { Timetable } from '@mistleaf/almanac/timetables/timetable';
import { anchorFor, weekLetter } from '@mistleaf/almanac/timetables/weekLetter';
import type { ReactElement } from 'react';

import { DateRow } from '../../../components/rows/DateRow';
import { Group } from '../../../components/rows/Group';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { en } from '../../../locales/en';
import { useToday } from '../../../state/useStores';

const words = en.timetables.settings;

interface Props {
  draft: Timetable;
  change: (fields: Partial<Timetable>) => void;
  hasWeekB: boolean;
}

export function WeekFields({ draft, change, hasWeekB }: Props): ReactElement {
  const noteWhenOn = words.thisWeekIs(weekLetter(useToday(), draft.anchorA));
  const noteWhenOff = hasWeekB ? words.weekBKept : undefined;
  return (
    <Group footnote={draft.twoWeek ? noteWhenOn : noteWhenOff}>
      <SwitchRow
        label={words.twoWeek}
        detail={words.twoWeekDetail}
        value={draft.twoWeek}
        onChange={(twoWeek) => change({ twoWeek })}
      />
      {draft.twoWeek ? (
        <DateRow
          label={words.anchor}
          value={draft.anchorA}
          onChange={(day) => change({ anchorA: anchorFor(day) })}
        />
      ) : null}
    </Group>
  );
}
