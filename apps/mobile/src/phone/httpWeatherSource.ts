import type { Coordinates } from '@mistleaf/almanac/places/place';
import { coarse, FORECAST_DAYS } from '@mistleaf/almanac/weather/forecast';
import { readForecastReply } from '@mistleaf/almanac/weather/forecastReply';

import type { WeatherSource } from '../services/weatherSource';

const TIME_LIMIT_SECONDS = 10;

function forecastUrl(address: string, place: Coordinates, days: number): string {
  const { lat, lon } = coarse(place);
  const query = [
    `latitude=${lat}`,
    `longitude=${lon}`,
    'current=weather_code',
    'daily=weather_code,temperature_2m_max,temperature_2m_min,sunrise,sunset',
    'timezone=auto',
    `forecast_days=${days}`,
  ].join('&');
  return `${address}${address.includes('?') ? '&' : '?'}${query}`;
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (!response.ok) throw new Error(`The forecast server answered ${response.status}.`);
  return response.json();
}

/** Rejects by itself, so the limit holds even where an abort does not end the reading of a body. */
function withinTimeLimit<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error(`The forecast took more than ${TIME_LIMIT_SECONDS} seconds.`));
      controller.abort();
    }, TIME_LIMIT_SECONDS * 1000);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** `address` is that of a server with Open-Meteo's forecast format. It may end in a query. */
export function httpWeatherSource(address: string): WeatherSource {
  return {
    async forecast(lat, lon, days = FORECAST_DAYS) {
      const url = forecastUrl(address, { lat, lon }, days);
      return readForecastReply(await withinTimeLimit((signal) => fetchJson(url, signal)));
    },
  };
}
