import { daysWithEvents } from '@mistleaf/almanac/agenda/daysWithEvents';
import { yearOf } from '@mistleaf/almanac/days/ranges';
import {
  hasHolidaysIn,
  longWeekendsOf,
  yearWithMargins,
} from '@mistleaf/almanac/longWeekends/longWeekends';
import { useMemo } from 'react';

import { useHolidays } from '../../../state/useHolidays';
import { useLargeTable } from '../../../state/useLargeTable';
import { useSettings, useToday } from '../../../state/useStores';
import type { YearMarks } from './yearMarks';

export function useYearMarks(year: number): YearMarks {
  const { lunarCalendar, yearShowEvents, yearShowLongWeekends } = useSettings();
  const today = useToday();
  const events = useLargeTable('events');
  const holidays = useHolidays(yearWithMargins(year));

  const eventDays = useMemo(
    () => daysWithEvents(yearShowEvents ? events : [], yearOf(year), lunarCalendar),
    [yearShowEvents, events, year, lunarCalendar],
  );
  const longWeekends = useMemo(
    () =>
      yearShowLongWeekends && hasHolidaysIn(year, holidays) ? longWeekendsOf(year, holidays) : [],
    [yearShowLongWeekends, year, holidays],
  );

  return { today, holidays, eventDays, longWeekends };
}
