import { localDayOf } from '@mistleaf/almanac/days/day';
import { instantOf } from '@mistleaf/almanac/days/wallClock';
import { bundledHolidaySource } from '@mistleaf/mobile/src/phone/bundledHolidaySource';
import { configuredWeather } from '@mistleaf/mobile/src/phone/configuredWeather';
import { phoneForeground } from '@mistleaf/mobile/src/phone/phoneForeground';
import { phoneSpeaker } from '@mistleaf/mobile/src/phone/phoneSpeaker';
import { phoneStorage } from '@mistleaf/mobile/src/phone/phoneStorage';
import type { Services } from '@mistleaf/mobile/src/services/services';
import { startApp } from '@mistleaf/mobile/src/startApp';

import { samplePhoneItems } from './sampleData/samplePhoneItems';
import { scenarioOf, type Scenario } from './scenario';
import { seedFor } from './seedFor';
import { seedStorage } from './seedStorage';
import { browserFiles } from './standIns/browserFiles';
import { browserHabits } from './standIns/browserHabits';
import { browserPhotos } from './standIns/browserPhotos';
import { fakePhoneCalendar } from './standIns/fakePhoneCalendar';
import { fakeWeather } from './standIns/fakeWeather';
import { memoryStorage } from './standIns/memoryStorage';
import { runningClock } from './standIns/runningClock';
import { standIns } from './standIns/standIns';
import { startWidgetGallery } from './widgetGallery/startWidgetGallery';

/** The real adapter wherever a browser can run it, and a stand-in for the rest. */
function servicesFor({ now, weather, data }: Scenario): Services {
  const clock = runningClock(now ? instantOf(now) : new Date());
  return {
    ...standIns(),
    clock,
    // The heavy data is more than a browser's local storage holds.
    storage: data === 'heavy' ? memoryStorage() : phoneStorage,
    foreground: phoneForeground,
    habits: browserHabits(),
    weather: configuredWeather && !weather ? configuredWeather : fakeWeather(clock, weather),
    holidays: bundledHolidaySource,
    speaker: phoneSpeaker,
    phoneCalendar: fakePhoneCalendar(samplePhoneItems(localDayOf(clock.now()))),
    files: browserFiles(),
    photos: browserPhotos(),
  };
}

async function start(scenario: Scenario): Promise<void> {
  // A phone's multiline field grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
  const services = servicesFor(scenario);
  const firstRun = (await services.storage.keys()).length === 0;
  await seedStorage(services, seedFor(scenario, localDayOf(services.clock.now()), firstRun));
  if (scenario.show === 'widgets') await startWidgetGallery(services);
  else startApp(services);
}

void start(scenarioOf(window.location.search));
