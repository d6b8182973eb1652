import type { Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import type { ReactElement } from 'react';

import type { FieldProps } from '../controls/fieldProps';
import { DateDialog } from './DateDialog';
import { LunarDateDialog } from './LunarDateDialog';
import { lunarMonthAround } from './lunarMonths';

interface Props extends FieldProps<Day> {
  /** Null for the solar calendar. */
  calendar: LunarCalendar | null;
  onClose: () => void;
}

/** Picks a day in either calendar. A day with no lunar date is picked in the solar one. */
export function DayDialog({ calendar, ...dialog }: Props): ReactElement {
  const month = calendar && lunarMonthAround(dialog.value, calendar);
  if (!month) return <DateDialog {...dialog} />;
  return <LunarDateDialog {...dialog} calendar={calendar} firstMonth={month} />;
}
