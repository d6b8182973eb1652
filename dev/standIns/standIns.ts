import { habitsIn } from '@mistleaf/almanac/testing/records';
import type { Services } from '@mistleaf/mobile/src/services/services';

import { BlankBanner } from './BlankBanner';
import { fakeAlerts } from './fakeAlerts';
import {
  fakeForeground,
  fakeHaptics,
  fakeLinks,
  fakeLocator,
  fakeWakeLock,
  silentSpeaker,
} from './fakeDevice';
import { fakeFiles } from './fakeFiles';
import { fakeHolidays } from './fakeHolidays';
import { fakeHomeScreen } from './fakeHomeScreen';
import { fakePhoneCalendar } from './fakePhoneCalendar';
import { fakePhotos } from './fakePhotos';
import { fakeWeather } from './fakeWeather';
import { memoryStorage } from './memoryStorage';
import { portableCipher } from './portableCipher';
import { runningClock } from './runningClock';

/** A stand-in for every service. Screen tests use them all, and the dev entry those it must. */
export function standIns(): Services {
  const clock = runningClock(new Date());
  return {
    storage: memoryStorage(),
    clock,
    foreground: fakeForeground(),
    links: fakeLinks(),
    habits: habitsIn('US'),
    newId: () => crypto.randomUUID(),
    weather: fakeWeather(clock),
    holidays: fakeHolidays(),
    locator: fakeLocator(),
    speaker: silentSpeaker(),
    haptics: fakeHaptics(),
    wakeLock: fakeWakeLock(),
    alerts: fakeAlerts(),
    phoneCalendar: fakePhoneCalendar(),
    cipher: portableCipher(),
    files: fakeFiles(),
    photos: fakePhotos(),
    homeScreen: fakeHomeScreen(),
    AdBanner: BlankBanner,
  };
}
