import { MONDAY } from '@mistleaf/almanac/days/day';
import { daysIn, isWithin, weekOf } from '@mistleaf/almanac/days/ranges';
import { classesOn } from '@mistleaf/almanac/timetables/classes';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';
import { inListOrder } from '@mistleaf/almanac/timetables/timetableList';
import { weekLetter } from '@mistleaf/almanac/timetables/weekLetter';
import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import { en } from '../../locales/en';
import { weekdayName } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { termLabel } from '../../locales/words/timetableWords';
import { linkTo } from '../../routes/links';
import { Card } from '../parts/Card';
import { CARD_MARGIN, ROW, SHARE_OF_ROW } from '../parts/layout';
import { Label } from '../parts/lettering';
import { LineIcon } from '../parts/LineIcon';
import { ROW_HEIGHT } from '../parts/ListRow';
import { Message } from '../parts/Message';
import type { SnapshotProps } from '../snapshot';
import { requests } from '../taps';
import { NoTimetables } from './NoTimetables';
import { TimetableGrid } from './TimetableGrid';

const words = en.widgets.timetable;

/** This week of the timetable that was chosen for this widget, or else of the first. */
export function TimetableWidget({ snapshot }: SnapshotProps): ReactElement {
  const { tables, today, widgetId } = snapshot;
  const timetables = inListOrder(tables.timetables);
  if (timetables.length === 0) return <NoTimetables snapshot={snapshot} />;

  const choice = tables.widgetChoices.find((row) => row.widgetId === widgetId);
  const timetable = timetables.find(({ id }) => id === choice?.timetableId) ?? timetables[0];
  const lessons = daysIn(weekOf(today, MONDAY)).flatMap((day) =>
    classesOn(timetable, tables.slots, day),
  );
  const isEmpty = lessons.length === 0;
  const isInTerm = isWithin(today, { from: timetable.termStart, to: timetable.termEnd });
  const spoken = lessons.map(({ slot }) => `${weekdayName(slot.weekday)}: ${slot.subject}`);
  return (
    <Card
      snapshot={snapshot}
      link={linkTo.timetable(timetable.id)}
      label={dotted(timetable.name, isEmpty && words.noClasses, ...spoken)}
    >
      <Title snapshot={snapshot} timetable={timetable} timetables={timetables} />
      {isEmpty ? (
        <Message
          snapshot={snapshot}
          title={words.noClasses}
          hint={isInTerm ? words.fill : termLabel(timetable, today)}
        />
      ) : (
        <TimetableGrid
          snapshot={snapshot}
          lessons={lessons}
          height={snapshot.height - ROW_HEIGHT}
        />
      )}
    </Card>
  );
}

interface TitleProps extends SnapshotProps {
  timetable: Timetable;
  timetables: Timetable[];
}

/** With several timetables, a tap on the title turns to the next. */
function Title({ snapshot: { palette, today }, timetable, timetables }: TitleProps): ReactElement {
  const week = timetable.twoWeek && en.timetables.week(weekLetter(today, timetable.anchorA));
  const bar = { ...ROW, height: ROW_HEIGHT, paddingHorizontal: CARD_MARGIN };
  const name = (
    <FlexWidget style={SHARE_OF_ROW}>
      <Label text={dotted(timetable.name, week)} color={palette.ink} size={14} strong />
    </FlexWidget>
  );
  if (timetables.length === 1) return <FlexWidget style={bar}>{name}</FlexWidget>;

  const number = timetables.indexOf(timetable) + 1;
  const next = timetables[number % timetables.length];
  return (
    <ListWidget style={{ height: ROW_HEIGHT }}>
      <FlexWidget
        {...requests({ kind: 'showTimetable', timetableId: next.id })}
        accessibilityLabel={words.show(next.name)}
        style={bar}
      >
        {name}
        <Label
          text={words.place(number, timetables.length)}
          color={palette.accent}
          size={11}
          style={{ marginHorizontal: 6 }}
        />
        <LineIcon shape="swap" color={palette.accent} size={16} />
      </FlexWidget>
    </ListWidget>
  );
}
