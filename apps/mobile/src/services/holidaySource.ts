import type { Holiday } from '@mistleaf/almanac/holidays/holiday';

export interface HolidaySource {
  holidays(region: string, year: number): Promise<Holiday[]>;
}
