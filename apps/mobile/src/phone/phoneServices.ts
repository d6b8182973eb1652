import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/services';
import { bundledHolidaySource } from './bundledHolidaySource';
import { configuredWeather } from './configuredWeather';
import { phoneAlerts } from './phoneAlerts';
import { phoneCalendar } from './phoneCalendar';
import { phoneCipher } from './phoneCipher';
import { phoneClock } from './phoneClock';
import { phoneFiles } from './phoneFiles';
import { phoneForeground } from './phoneForeground';
import { phoneHabits } from './phoneHabits';
import { phoneHaptics } from './phoneHaptics';
import { phoneHomeScreen } from './phoneHomeScreen';
import { phoneLinks } from './phoneLinks';
import { phoneLocator } from './phoneLocator';
import { phonePhotos } from './phonePhotos';
import { phoneSpeaker } from './phoneSpeaker';
import { phoneStorage } from './phoneStorage';
import { phoneWakeLock } from './phoneWakeLock';

export const phoneServices: Services = {
  storage: phoneStorage,
  clock: phoneClock,
  foreground: phoneForeground,
  links: phoneLinks,
  habits: phoneHabits(),
  newId: randomUUID,
  weather: configuredWeather,
  holidays: bundledHolidaySource,
  locator: phoneLocator,
  speaker: phoneSpeaker,
  haptics: phoneHaptics,
  wakeLock: phoneWakeLock,
  alerts: phoneAlerts,
  phoneCalendar,
  cipher: phoneCipher,
  files: phoneFiles,
  photos: phonePhotos,
  homeScreen: phoneHomeScreen,
  // No ad network is connected, so the banner takes no space.
  AdBanner: () => null,
};
