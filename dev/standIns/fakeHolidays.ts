import { partsOf } from '@mistleaf/almanac/days/day';
import type { HolidaySource } from '@mistleaf/mobile/src/services/holidaySource';

import sampleHolidays from '../sampleData/holidays.json';

interface FakeHolidays extends HolidaySource {
  offline: boolean;
}

export function fakeHolidays(): FakeHolidays {
  const source: FakeHolidays = {
    offline: false,
    async holidays(region, year) {
      if (source.offline) throw new Error('The holidays cannot be reached.');
      return sampleHolidays.filter(
        (row) => row.region === region && partsOf(row.date).year === year,
      );
    },
  };
  return source;
}
