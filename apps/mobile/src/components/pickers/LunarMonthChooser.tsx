import type { Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarMonthsOf } from '@mistleaf/almanac/lunar/lunarDate';
import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import { CellGrid } from './CellGrid';
import { PickerCell } from './PickerCell';
import { YearThenMonth } from './YearThenMonth';

interface Props {
  firstYear: number;
  calendar: LunarCalendar;
  onChoose: (firstDay: Day) => void;
}

/** A lunar year, then one of its twelve or thirteen months. */
export function LunarMonthChooser({ firstYear, calendar, onChoose }: Props): ReactElement {
  return (
    <YearThenMonth firstYear={firstYear}>
      {(year) => (
        <CellGrid columns={4}>
          {lunarMonthsOf(year, calendar).map(({ month, leap, firstDay }) => (
            <PickerCell
              key={firstDay}
              text={en.editors.lunar.shortMonth(month, leap)}
              label={en.editors.lunar.month(month, leap)}
              chosen={false}
              onPress={() => onChoose(firstDay)}
            />
          ))}
        </CellGrid>
      )}
    </YearThenMonth>
  );
}
