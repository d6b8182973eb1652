import type { DayRange } from '@mistleaf/almanac/days/ranges';
import type { Holiday } from '@mistleaf/almanac/holidays/holiday';
import { useEffect, useMemo } from 'react';

import { cachedHolidays } from './holidays';
import { useSettings, useStores, useTable } from './useStores';

/** The holidays and make-up workdays of the user's region. */
export function useHolidays({ from, to }: DayRange): Holiday[] {
  const { refreshHolidays } = useStores();
  const { region } = useSettings();
  const cache = useTable('holidayYears');

  // Runs again when the cache changes, since a restore replaces it.
  useEffect(() => {
    void refreshHolidays({ from, to });
  }, [refreshHolidays, cache, region, from, to]);

  return useMemo(() => cachedHolidays(cache, region, { from, to }), [cache, region, from, to]);
}
