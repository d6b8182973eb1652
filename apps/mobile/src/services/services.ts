import type { PhoneHabits } from '@mistleaf/almanac/settings/settings';

import type { AdBanner } from './adBanner';
import type { AlertScheduler } from './alertScheduler';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Foreground } from './foreground';
import type { Haptics } from './haptics';
import type { HolidaySource } from './holidaySource';
import type { HomeScreen } from './homeScreen';
import type { Links } from './links';
import type { Locator } from './locator';
import type { PhoneCalendar } from './phoneCalendar';
import type { Photos } from './photos';
import type { Speaker } from './speaker';
import type { Storage } from './storage';
import type { WakeLock } from './wakeLock';
import type { WeatherSource } from './weatherSource';

/** Everything that the app needs from outside itself. An entry point hands it in. */
export interface Services {
  storage: Storage;
  clock: Clock;
  foreground: Foreground;
  links: Links;
  habits: PhoneHabits;
  newId: () => string;
  /** Null in a build that has no forecast address. */
  weather: WeatherSource | null;
  holidays: HolidaySource;
  locator: Locator;
  speaker: Speaker;
  haptics: Haptics;
  wakeLock: WakeLock;
  alerts: AlertScheduler;
  phoneCalendar: PhoneCalendar;
  cipher: Cipher;
  files: Files;
  photos: Photos;
  homeScreen: HomeScreen;
  AdBanner: AdBanner;
}
