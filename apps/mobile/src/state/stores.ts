import type { DayRange } from '@mistleaf/almanac/days/ranges';
import { firstSettings } from '@mistleaf/almanac/settings/settings';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { createAlerts, type Alerts } from './alerts';
import { holidayRefresher } from './holidays';
import { createMoment, type Moment } from './moment';
import { createRecords, type Records } from './records';
import { weatherRefresher } from './weather';

/** Why the phone's calendar is not on show, though the user asked for it. */
type OverlayTrouble = 'refused' | 'unreadable' | null;

/** The app's state. There is one set, which screens and widgets share. */
export interface Stores {
  services: Services;
  records: Records;
  moment: Moment;
  alerts: Alerts;
  /** One screen may meet the trouble and another explain it. It is never saved. */
  overlayTrouble: StoreApi<OverlayTrouble>;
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
    overlayTrouble: createStore<OverlayTrouble>(() => null),
    refreshWeather: weatherRefresher(services, records),
    refreshHolidays: holidayRefresher(services, records),
  };
}
