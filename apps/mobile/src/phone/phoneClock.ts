import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Clock } from '../services/clock';

const zoneAtLaunch = getCalendars()[0].timeZone;

export const phoneClock: Clock = {
  now: () => new Date(),
  // Hermes keeps the time zone that it started with, so only a fresh runtime sees a new one.
  async followTimeZone() {
    if (getCalendars()[0].timeZone !== zoneAtLaunch) await reloadAppAsync('The time zone changed');
  },
};
