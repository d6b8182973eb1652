import type { Day } from '@mistleaf/almanac/days/day';
import { nearestCity, searchCities } from '@mistleaf/almanac/places/cities';
import type { Place } from '@mistleaf/almanac/places/place';

import { heavyData } from './sampleData/heavyData';
import { sampleData } from './sampleData/sampleData';
import type { Scenario } from './scenario';
import type { Seed } from './seedStorage';

const DATA = { empty: () => ({}), sample: sampleData, heavy: heavyData };

/** A city in the browser's own time zone, so that the painting's day and night match the window. */
function homeCity(): Place {
  const [, ...names] = Intl.DateTimeFormat().resolvedOptions().timeZone.split('/');
  const [named] = names.slice(-1).flatMap((name) => searchCities(name, 1));
  return named ?? nearestCity({ lat: 51, lon: -new Date().getTimezoneOffset() / 4 });
}

function placeNamed(city: string): Place | null {
  if (city === 'none') return null;
  const [place] = searchCities(city, 1);
  if (!place) throw new Error(`The city list has no "${city}".`);
  return place;
}

export function seedFor(
  { data, events, city, theme, weather }: Scenario,
  today: Day,
  firstRun: boolean,
): Seed {
  const settings: Seed['settings'] = theme ? { theme } : {};
  if (city) settings.location = placeNamed(city);
  else if (data || firstRun) settings.location = homeCity();
  // The last scenario's forecast would hide this one's weather for three hours.
  const forgetForecast = weather !== 'offline';
  return { tables: data && DATA[data](today, events), settings, forgetForecast };
}
