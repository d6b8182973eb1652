// What the month and the week both print for a day.
import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import { partsOf, SUNDAY, type Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { shortWeekdayName } from '../../locales/words/dateWords';
import { RADIUS } from '../../theme/tokens';
import { notesFor, type SnapshotProps } from '../snapshot';
import { CENTRED } from './layout';
import { Label, Serif } from './lettering';

const MOST_DOTS = 3;

const DOT_SIZE = 4;

export const DOTS_HEIGHT = 5;

export function WeekdayName({
  snapshot: { palette },
  weekday,
}: SnapshotProps & { weekday: number }): ReactElement {
  const color = weekday === SUNDAY ? palette.red : palette.softInk;
  return <Label text={shortWeekdayName(weekday)} color={color} size={10} />;
}

interface NumeralProps extends SnapshotProps {
  day: Day;
  /** Of the block that marks today. */
  side: number;
}

export function DayNumeral({ snapshot, day, side }: NumeralProps): ReactElement {
  const { palette, today } = snapshot;
  const ink = notesFor(snapshot, day).red ? palette.red : palette.ink;
  const backgroundColor = day === today ? ink : undefined;
  return (
    <FlexWidget
      style={{
        ...CENTRED,
        width: side,
        height: side,
        borderRadius: RADIUS.small,
        backgroundColor,
      }}
    >
      <Serif
        text={`${partsOf(day).dayOfMonth}`}
        color={day === today ? palette.onAccent : ink}
        size={side * 0.68}
      />
    </FlexWidget>
  );
}

export function PlanDots({
  snapshot: { palette },
  plans,
}: SnapshotProps & { plans: AgendaItem[] }): ReactElement {
  const dot = {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    marginHorizontal: 1,
  };
  return (
    <FlexWidget style={{ flexDirection: 'row', height: DOTS_HEIGHT, alignItems: 'flex-end' }}>
      {plans.slice(0, MOST_DOTS).map(({ key, color }) => (
        <FlexWidget key={key} style={{ ...dot, backgroundColor: palette.pigments[color] }} />
      ))}
    </FlexWidget>
  );
}
