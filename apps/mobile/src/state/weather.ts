import type { Day } from '@mistleaf/almanac/days/day';
import type { Place } from '@mistleaf/almanac/places/place';
import {
  coarse,
  daysAhead,
  FORECAST_DAYS,
  isFresh,
  type Forecast,
} from '@mistleaf/almanac/weather/forecast';
import type { Condition, WeatherDay } from '@mistleaf/almanac/weather/weatherDay';

import type { Services } from '../services/services';
import { oneAtATime } from './oneAtATime';
import type { Records } from './records';

/** What the cached forecast says about one place, from today on. */
export interface Outlook {
  days: WeatherDay[];
  today: WeatherDay | null;
  /** Clear when nothing is known. */
  condition: Condition;
  updatedAt: Date | null;
}

export function outlookOf(forecasts: readonly Forecast[], place: Place | null, day: Day): Outlook {
  const [forecast = null] = forecasts;
  const days = daysAhead(forecast, place, day);
  const today = days.find(({ date }) => date === day) ?? null;
  const updatedAt = forecast && days.length > 0 ? new Date(forecast.fetchedAt) : null;
  return { days, today, condition: today?.condition ?? 'clear', updatedAt };
}

/** Makes a function that fetches the forecast unless the cached one is fresh. It never rejects. */
export function weatherRefresher(
  { weather, clock }: Services,
  records: Records,
): () => Promise<void> {
  const inTurn = oneAtATime();

  async function refresh(): Promise<void> {
    const { location } = records.settings();
    const [cached = null] = records.rows('forecasts');
    if (!weather || !location || isFresh(cached, location, clock.now())) return;
    const { lat, lon } = coarse(location);
    try {
      const days = await weather.forecast(lat, lon, FORECAST_DAYS);
      records.put('forecasts', { lat, lon, days, fetchedAt: clock.now().toISOString() });
    } catch {
      // Offline, slow or refused: the cached forecast stays on show, with its time.
    }
  }

  return () => inTurn(refresh);
}
