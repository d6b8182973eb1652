import { notesOn, type DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import type { Day } from '@mistleaf/almanac/days/day';
import { daysIn, type DayRange } from '@mistleaf/almanac/days/ranges';
import { useMemo } from 'react';

import { useHolidays } from './useHolidays';
import { useSettings, useTable } from './useStores';

/** The lunar date, term, holidays and stamp of each day of a range, in order. */
export function useDayNotes({ from, to }: DayRange): DayNotes[] {
  const { lunarCalendar } = useSettings();
  const holidays = useHolidays({ from, to });
  const stamps = useTable('stamps');
  return useMemo(
    () => daysIn({ from, to }).map((day) => notesOn(day, { lunarCalendar, holidays, stamps })),
    [from, to, lunarCalendar, holidays, stamps],
  );
}

export function useNotesOn(day: Day): DayNotes {
  const [notes] = useDayNotes({ from: day, to: day });
  return notes;
}
