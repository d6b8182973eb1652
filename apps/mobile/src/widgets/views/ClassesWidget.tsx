import { localTimeOf } from '@mistleaf/almanac/days/wallClock';
import { classesOn } from '@mistleaf/almanac/timetables/classes';
import { classesAhead, type ClassAhead } from '@mistleaf/almanac/timetables/classesAhead';
import type { ReactElement } from 'react';
import { ListWidget } from 'react-native-android-widget';

import { en } from '../../locales/en';
import { dotted } from '../../locales/words/dotted';
import { linkTo } from '../../routes/links';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Card } from '../parts/Card';
import { Heading } from '../parts/Heading';
import { Label } from '../parts/lettering';
import { ListRow, MOST_ROWS, PigmentBar } from '../parts/ListRow';
import { Message } from '../parts/Message';
import type { SnapshotProps } from '../snapshot';
import { opens } from '../taps';
import { NoTimetables } from './NoTimetables';

const words = en.widgets.classes;

export function ClassesWidget({ snapshot }: SnapshotProps): ReactElement {
  const { tables, today, now, formats } = snapshot;
  const { timetables, slots } = tables;
  if (timetables.length === 0) return <NoTimetables snapshot={snapshot} />;

  const time = localTimeOf(now);
  const ahead = classesAhead(timetables, slots, today, time).slice(0, MOST_ROWS);
  const hadClasses = timetables.some((timetable) => classesOn(timetable, slots, today).length > 0);
  const message = hadClasses ? words.noneLeft : words.noneToday;
  // "Now" may be half an hour old by the time it is read, so the heading says when it was true.
  const note = words.asOf(formats.time(time));
  return (
    <Card
      snapshot={snapshot}
      link={linkTo.timetables}
      label={dotted(words.title, note, ahead.length === 0 && message)}
    >
      <Heading snapshot={snapshot} title={words.title} note={note} />
      {ahead.length > 0 ? (
        <ListWidget style={{ marginBottom: SPACE.xs }}>
          {ahead.map((lesson) => (
            <ClassRow key={lesson.slot.id} snapshot={snapshot} lesson={lesson} />
          ))}
        </ListWidget>
      ) : (
        <Message snapshot={snapshot} title={message} />
      )}
    </Card>
  );
}

function ClassRow({ snapshot, lesson }: SnapshotProps & { lesson: ClassAhead }): ReactElement {
  const { palette, formats, tables } = snapshot;
  const { slot, period, timetable, when } = lesson;
  const time =
    when === 'now' ? en.agenda.until(formats.time(period.end)) : formats.time(period.start);
  const detail = dotted(time, slot.room);
  const title = dotted(slot.subject, tables.timetables.length > 1 && timetable.name);
  const tag = words.when[when];
  return (
    <ListRow
      tap={opens(linkTo.timetable(timetable.id))}
      label={dotted(tag, title, detail)}
      mark={<PigmentBar color={palette.pigments[slot.color]} />}
      title={<Label text={title} color={palette.ink} size={13} strong={when === 'now'} scales />}
      detail={<Label text={detail} color={palette.softInk} size={11} scales />}
      tag={tag ? <Tag snapshot={snapshot} text={tag} isFilled={when === 'now'} /> : null}
    />
  );
}

function Tag({
  snapshot: { palette },
  text,
  isFilled,
}: SnapshotProps & { text: string; isFilled: boolean }): ReactElement {
  const style = {
    marginLeft: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: isFilled ? palette.accent : palette.accentWash,
  };
  return (
    <Label
      text={text}
      color={isFilled ? palette.onAccent : palette.accent}
      size={11}
      strong
      style={style}
    />
  );
}
