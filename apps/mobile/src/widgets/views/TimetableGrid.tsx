import { SATURDAY, SUNDAY, weekdayOf } from '@mistleaf/almanac/days/day';
import type { Lesson } from '@mistleaf/almanac/timetables/classes';
import { periodsByTime } from '@mistleaf/almanac/timetables/periods';
import type { ClassSlot, Period } from '@mistleaf/almanac/timetables/timetable';
import { TIMETABLE_WEEKDAYS } from '@mistleaf/almanac/timetables/weekLetter';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { shortWeekdayName } from '../../locales/words/dateWords';
import { bareTime } from '../../locales/words/timetableWords';
import { pigmentWash } from '../../theme/pigmentWash';
import { RADIUS, SPACE } from '../../theme/tokens';
import { CENTRED, EQUAL_COLUMN, ROW, SHARE_OF_COLUMN } from '../parts/layout';
import { Label, LABEL_LINE } from '../parts/lettering';
import type { SnapshotProps } from '../snapshot';

const TIMES_WIDTH = 38;
const HEAD_HEIGHT = 18;
const TEXT_SIZE = 10;

const CELL = { ...EQUAL_COLUMN, ...CENTRED, margin: 1, borderRadius: RADIUS.small };

interface Props extends SnapshotProps {
  lessons: Lesson[];
  height: number;
}

/** Room is short, so a weekend day or a period with no class this week is left out. */
export function TimetableGrid({ snapshot, lessons, height }: Props): ReactElement {
  const { palette, formats } = snapshot;
  const periods = periodsByTime([...new Set(lessons.map(({ period }) => period))]);
  const weekdays = TIMETABLE_WEEKDAYS.filter(
    (weekday) =>
      ![SATURDAY, SUNDAY].includes(weekday) || lessons.some(({ slot }) => slot.weekday === weekday),
  );
  const cellHeight = (height - HEAD_HEIGHT - SPACE.s) / periods.length - 2 * CELL.margin;

  function drawPeriod(period: Period): ReactElement {
    const slots = lessons.filter((lesson) => lesson.period === period).map(({ slot }) => slot);
    return (
      <FlexWidget key={period.index} style={{ ...ROW, ...SHARE_OF_COLUMN }}>
        <FlexWidget style={{ ...CENTRED, width: TIMES_WIDTH }}>
          <Label
            text={bareTime(period.start, formats)}
            color={palette.softInk}
            size={textSizeIn(cellHeight) * 0.9}
          />
        </FlexWidget>
        {weekdays.map((weekday) => (
          <ClassCell
            key={weekday}
            snapshot={snapshot}
            slot={slots.find((slot) => slot.weekday === weekday)}
            height={cellHeight}
          />
        ))}
      </FlexWidget>
    );
  }

  return (
    <FlexWidget style={{ ...SHARE_OF_COLUMN, paddingRight: SPACE.s, paddingBottom: SPACE.s }}>
      <FlexWidget style={{ ...ROW, height: HEAD_HEIGHT, paddingLeft: TIMES_WIDTH }}>
        {weekdays.map((weekday) => (
          <DayHead key={weekday} snapshot={snapshot} weekday={weekday} />
        ))}
      </FlexWidget>
      {periods.map(drawPeriod)}
    </FlexWidget>
  );
}

function textSizeIn(cellHeight: number): number {
  return Math.min(TEXT_SIZE, cellHeight / LABEL_LINE);
}

function DayHead({
  snapshot: { palette, today },
  weekday,
}: SnapshotProps & { weekday: number }): ReactElement {
  const isToday = weekday === weekdayOf(today);
  return (
    <FlexWidget style={{ ...CELL, backgroundColor: isToday ? palette.accent : undefined }}>
      <Label
        text={shortWeekdayName(weekday)}
        color={isToday ? palette.onAccent : palette.softInk}
        size={TEXT_SIZE}
        strong={isToday}
      />
    </FlexWidget>
  );
}

interface CellProps extends SnapshotProps {
  slot: ClassSlot | undefined;
  height: number;
}

function ClassCell({ snapshot: { palette }, slot, height }: CellProps): ReactElement {
  if (!slot) return <FlexWidget style={{ ...CELL, backgroundColor: palette.background }} />;
  const size = textSizeIn(height);
  const showsRoom = slot.room !== '' && height >= 2 * TEXT_SIZE * LABEL_LINE;
  return (
    <FlexWidget style={{ ...CELL, backgroundColor: pigmentWash(palette, slot.color) }}>
      <Label text={slot.subject} color={palette.ink} size={size} strong />
      {showsRoom ? <Label text={slot.room} color={palette.softInk} size={size * 0.9} /> : null}
    </FlexWidget>
  );
}
