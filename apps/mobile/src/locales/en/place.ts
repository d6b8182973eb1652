export const place = {
  title: 'Place',
  useLocation: 'Use my location',
  locating: 'Finding you…',
  privacy:
    'Your place sets sunrise, sunset and the weather. To fetch a forecast, it is rounded to about 10 km.',
  noForecastService:
    'Your place sets sunrise, sunset and the season. This version has no forecast service, so it never leaves the phone.',
  denied: 'Mistleaf may not use your location. Type a city instead.',
  unavailable: 'Your location could not be found. Type a city instead.',
  near: (city: string): string => `Near ${city}`,
  current: 'Current place',
  forget: 'Forget this place',
  search: 'City',
  searchExample: 'Type a name',
  noMatch: 'No city has that name. Try its English name, or the nearest large city.',
};
