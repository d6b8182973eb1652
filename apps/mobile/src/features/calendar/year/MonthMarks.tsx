import type { Day } from '@mistleaf/almanac/days/day';
import { isWithin } from '@mistleaf/almanac/days/ranges';
import { isRedDay } from '@mistleaf/almanac/holidays/daysOff';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Size } from '../../../components/layout/useMeasuredSize';
import { blend } from '../../../theme/color';
import { usePalette } from '../../../theme/usePalette';
import type { YearMarks } from './yearMarks';

const SHADE_SHARE = 0.14;
const UNDERLINE = { width: 7, height: 1.5 };

interface Props {
  /** Null where a week runs into another month. */
  weeks: (Day | null)[][];
  marks: YearMarks;
  cell: Size;
}

/** Lies behind a small month's figures: shades long weekends, underlines events, blocks in today. */
export function MonthMarks({ weeks, marks, cell }: Props): ReactElement {
  const palette = usePalette();
  const { width, height } = cell;
  const places = weeks.flatMap((week, row) =>
    week.flatMap((day, column) => (day ? [{ day, x: column * width, y: row * height }] : [])),
  );
  const shades = places
    .filter(({ day }) => marks.longWeekends.some((run) => isWithin(day, run)))
    .map(({ x, y }) => box(x, y + 1, { width, height: height - 1 }));
  const underlines = places
    .filter(({ day }) => marks.eventDays.has(day))
    .map(({ x, y }) =>
      box(x + (width - UNDERLINE.width) / 2, y + height - UNDERLINE.height, UNDERLINE),
    );
  const today = places.find(({ day }) => day === marks.today);

  return (
    <Svg
      width={7 * width}
      height={weeks.length * height}
      style={{ position: 'absolute', top: height }}
    >
      <Path d={shades.join('')} fill={blend(palette.surface, palette.red, SHADE_SHARE)} />
      <Path d={underlines.join('')} fill={palette.pigments.indigo} />
      {today ? (
        <Rect
          x={today.x}
          y={today.y}
          {...cell}
          rx={3}
          fill={isRedDay(today.day, marks.holidays) ? palette.red : palette.ink}
        />
      ) : null}
    </Svg>
  );
}

function box(x: number, y: number, { width, height }: Size): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}
