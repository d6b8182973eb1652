import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import { weekdayOf, type Day } from '@mistleaf/almanac/days/day';
import { weekOf } from '@mistleaf/almanac/days/ranges';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { en } from '../../locales/en';
import { dateSpan, weekdayName } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { linkTo } from '../../routes/links';
import { pigmentWash } from '../../theme/pigmentWash';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Card } from '../parts/Card';
import { DayNumeral, PlanDots, WeekdayName } from '../parts/dayMarks';
import { Heading, HEADING_HEIGHT } from '../parts/Heading';
import { CENTRED, EQUAL_COLUMN, ROW, SHARE_OF_COLUMN, SHARE_OF_ROW } from '../parts/layout';
import { Label } from '../parts/lettering';
import { todayWords } from '../parts/todayWords';
import { plansIn, type SnapshotProps } from '../snapshot';

/** From this height, each day has a line with its plans' titles. Below it, a column with dots. */
const LINED_HEIGHT = 180;
const HEADED_HEIGHT = 88;

const DATE_WIDTH = 90;
const LEAST_TITLE_WIDTH = 100;

interface DayProps extends SnapshotProps {
  day: Day;
  plans: AgendaItem[];
}

export function WeekWidget({ snapshot }: SnapshotProps): ReactElement {
  const week = weekOf(snapshot.today, snapshot.settings.weekStart);
  const plansByDay = [...plansIn(snapshot, week)];
  const allPlans = plansByDay.flatMap(([, plans]) => plans);
  const note = allPlans.length > 0 ? todayWords(snapshot).lunar : en.agenda.empty;
  const spoken = allPlans.map(({ day, title }) => `${weekdayName(weekdayOf(day))}: ${title}`);

  const isLined = snapshot.height >= LINED_HEIGHT;
  const DayView = isLined ? DayLine : DayColumn;
  return (
    <Card snapshot={snapshot} link={linkTo.week} label={dotted(dateSpan(week), note, ...spoken)}>
      {snapshot.height >= HEADED_HEIGHT ? (
        <Heading snapshot={snapshot} title={dateSpan(week)} note={note} />
      ) : null}
      <FlexWidget
        style={{
          ...SHARE_OF_COLUMN,
          flexDirection: isLined ? 'column' : 'row',
          paddingHorizontal: 6,
          paddingBottom: isLined ? SPACE.s : 2,
        }}
      >
        {plansByDay.map(([day, plans]) => (
          <DayView key={day} snapshot={snapshot} day={day} plans={plans} />
        ))}
      </FlexWidget>
    </Card>
  );
}

function DayColumn({ snapshot, day, plans }: DayProps): ReactElement {
  return (
    <FlexWidget style={{ ...EQUAL_COLUMN, ...CENTRED }}>
      <WeekdayName snapshot={snapshot} weekday={weekdayOf(day)} />
      <DayNumeral snapshot={snapshot} day={day} side={24} />
      <PlanDots snapshot={snapshot} plans={plans} />
    </FlexWidget>
  );
}

function DayLine({ snapshot, day, plans }: DayProps): ReactElement {
  const { width, height, palette } = snapshot;
  const side = Math.min(24, (height - HEADING_HEIGHT - SPACE.s) / 7 - 1);
  const shown = plans.slice(0, Math.max(1, Math.floor((width - DATE_WIDTH) / LEAST_TITLE_WIDTH)));
  const hiddenCount = plans.length - shown.length;
  const chip = {
    ...SHARE_OF_ROW,
    height: side - 3,
    marginLeft: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS.small,
  };
  return (
    <FlexWidget
      style={{
        ...ROW,
        ...SHARE_OF_COLUMN,
        marginHorizontal: SPACE.s,
        borderTopWidth: 0.5,
        borderColor: palette.line,
      }}
    >
      <FlexWidget style={{ width: 26 }}>
        <WeekdayName snapshot={snapshot} weekday={weekdayOf(day)} />
      </FlexWidget>
      <FlexWidget style={{ marginRight: SPACE.xs }}>
        <DayNumeral snapshot={snapshot} day={day} side={side} />
      </FlexWidget>
      {shown.map(({ key, title, color }) => (
        <FlexWidget
          key={key}
          style={{
            ...chip,
            justifyContent: 'center',
            backgroundColor: pigmentWash(palette, color),
          }}
        >
          <Label text={title} color={palette.ink} size={11} />
        </FlexWidget>
      ))}
      {hiddenCount > 0 ? (
        <Label
          text={en.calendar.plus(hiddenCount)}
          color={palette.softInk}
          size={11}
          style={{ marginLeft: SPACE.xs }}
        />
      ) : null}
    </FlexWidget>
  );
}
