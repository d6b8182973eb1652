import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';

import { monthName, shortMonthName } from '../../locales/words/dateWords';
import { numberRows } from '../layout/numberRows';
import { CellRow } from './CellRow';
import { PickerCell } from './PickerCell';
import { YearThenMonth } from './YearThenMonth';

const MONTH_ROWS = numberRows(1, 12, 6);

interface Props {
  around: Day;
  onChoose: (year: number, month: number) => void;
}

/** Reaches a far month, such as a grandparent's birth month, in two taps. */
export function MonthChooser({ around, onChoose }: Props): ReactElement {
  return (
    <YearThenMonth firstYear={partsOf(around).year}>
      {(year) =>
        MONTH_ROWS.map((row) => (
          <CellRow key={row[0]}>
            {row.map((month) => (
              <PickerCell
                key={month}
                text={shortMonthName(month)}
                label={monthName(month)}
                chosen={false}
                onPress={() => onChoose(year, month)}
              />
            ))}
          </CellRow>
        ))
      }
    </YearThenMonth>
  );
}
