import type { Day } from '@mistleaf/almanac/days/day';
import { monthGrid, monthOf, weekdaysFrom } from '@mistleaf/almanac/days/ranges';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { monthAndYear } from '../../locales/words/dateWords';
import { shortLunarLabel } from '../../locales/words/dayNoteWords';
import { dotted } from '../../locales/words/dotted';
import { linkTo } from '../../routes/links';
import { Card } from '../parts/Card';
import { DayNumeral, DOTS_HEIGHT, PlanDots, WeekdayName } from '../parts/dayMarks';
import { Heading, HEADING_HEIGHT } from '../parts/Heading';
import { CENTRED, EQUAL_COLUMN, ROW, SHARE_OF_COLUMN, SHARE_OF_ROW } from '../parts/layout';
import { Label } from '../parts/lettering';
import { todayWords } from '../parts/todayWords';
import { notesFor, plansIn, type SnapshotProps } from '../snapshot';

const MARGIN = 6;
const WEEKDAYS_HEIGHT = 18;
const LUNAR_HEIGHT = 14;

/** From this height, a day has room for its lunar date. */
const TALL_ROW = 40;

export function MonthWidget({ snapshot }: SnapshotProps): ReactElement {
  const { today, settings, palette } = snapshot;
  const weeks = monthGrid(today, settings.weekStart);
  const plansByDay = plansIn(snapshot, monthOf(today));
  const { lunar, spoken } = todayWords(snapshot);

  const rowHeight = (snapshot.height - HEADING_HEIGHT - WEEKDAYS_HEIGHT - MARGIN) / weeks.length;
  const isTall = rowHeight >= TALL_ROW;
  const numeralRoom = rowHeight - DOTS_HEIGHT - (isTall ? LUNAR_HEIGHT : 0);
  const side = Math.min(26, numeralRoom, snapshot.width / 9);

  function drawDay(day: Day): ReactElement {
    const plans = plansByDay.get(day);
    if (!plans) return <FlexWidget key={day} style={EQUAL_COLUMN} />;
    const lunarDate = isTall && shortLunarLabel(notesFor(snapshot, day));
    return (
      <FlexWidget key={day} style={{ ...EQUAL_COLUMN, ...CENTRED }}>
        <DayNumeral snapshot={snapshot} day={day} side={side} />
        {lunarDate ? (
          <Label text={lunarDate} color={palette.softInk} size={9} style={{ marginBottom: -2 }} />
        ) : null}
        <PlanDots snapshot={snapshot} plans={plans} />
      </FlexWidget>
    );
  }

  return (
    <Card
      snapshot={snapshot}
      link={linkTo.month}
      label={dotted(monthAndYear(today), spoken)}
      style={{ paddingBottom: MARGIN }}
    >
      <Heading snapshot={snapshot} title={monthAndYear(today)} note={lunar} />
      <FlexWidget style={{ ...ROW, height: WEEKDAYS_HEIGHT, paddingHorizontal: MARGIN }}>
        {weekdaysFrom(settings.weekStart).map((weekday) => (
          <FlexWidget key={weekday} style={{ ...SHARE_OF_ROW, ...CENTRED }}>
            <WeekdayName snapshot={snapshot} weekday={weekday} />
          </FlexWidget>
        ))}
      </FlexWidget>
      {weeks.map((days) => (
        <FlexWidget key={days[0]} style={{ ...ROW, ...SHARE_OF_COLUMN, paddingHorizontal: MARGIN }}>
          {days.map(drawDay)}
        </FlexWidget>
      ))}
    </Card>
  );
}
