import { bundledHolidays } from '@mistleaf/almanac/holidays/bundledHolidays';

import type { HolidaySource } from '../services/holidaySource';

export const bundledHolidaySource: HolidaySource = {
  holidays: async (region, year) => bundledHolidays(region, year),
};
