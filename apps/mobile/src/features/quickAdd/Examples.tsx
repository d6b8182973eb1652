import type { Day } from '@mistleaf/almanac/days/day';
import { dayPart, timePart } from '@mistleaf/almanac/days/wallClock';
import { parseQuickAdd, type QuickAdd } from '@mistleaf/almanac/quickAdd/parseQuickAdd';
import type { ReactElement } from 'react';

import { Group } from '../../components/rows/Group';
import { LinkRow } from '../../components/rows/LinkRow';
import { en } from '../../locales/en';
import type { Formats } from '../../locales/formats';
import { useFormats } from '../../locales/useFormats';
import { dateSpan, shortDate, weekdayAndDate } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { useNow } from '../../state/useStores';

interface Props {
  /** Where a plan with no date goes, if not on today. */
  day: Day | undefined;
  onPick: (text: string) => void;
}

/** Lines to try, each with what it would be read as. */
export function Examples({ day, onPick }: Props): ReactElement {
  const formats = useFormats();
  const now = useNow();
  return (
    <Group
      title={en.quickAdd.examplesTitle}
      footnote={en.quickAdd.examplesNote(day && shortDate(day))}
    >
      {en.quickAdd.examples.map((text) => (
        <LinkRow
          key={text}
          label={text}
          detail={readingLabel(parseQuickAdd(text, now, formats.clock), formats)}
          onPress={() => onPick(text)}
        />
      ))}
    </Group>
  );
}

function readingLabel({ allDay, start, end }: QuickAdd, formats: Formats): string {
  if (allDay) return dotted(dateSpan({ from: start, to: end }), en.agenda.allDay);
  return dotted(weekdayAndDate(dayPart(start)), formats.timeSpan(timePart(start), timePart(end)));
}
