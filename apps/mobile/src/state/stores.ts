import type { DayRange } from '@mistleaf/almanac/days/ranges';
import { firstSettings } from '@mistleaf/almanac/settings/settings';

import type { Services } from '../services/services';
import { createAlerts, type Alerts } from './alerts';
import { holidayRefresher } from './holidays';
import { createMoment, type Moment } from './moment';
import { createRecords, type Records } from './records';
import { weatherRefresher } from './weather';

/** The app's state. There is one set, which screens and widgets share. */
export interface Stores {
  services: Services;
  records: Records;
  moment: Moment;
  alerts: Alerts;
  refreshWeather: () => Promise<void>;
  refreshHolidays: (range: DayRange) => Promise<void>;
}

export function createStores(services: Services): Stores {
  const records = createRecords(services.storage, firstSettings(services.habits));
  return {
    services,
    records,
    moment: createMoment(services),
    alerts: createAlerts(services, records),
    refreshWeather: weatherRefresher(services, records),
    refreshHolidays: holidayRefresher(services, records),
  };
}
