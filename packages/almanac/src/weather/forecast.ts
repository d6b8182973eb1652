import * as v from 'valibot';

import type { Day } from '../days/day';
import { MS_PER_HOUR } from '../days/durations';
import { InstantSchema } from '../days/schemas';
import { PlaceSchema, type Coordinates } from '../places/place';
import { WeatherDaySchema, type WeatherDay } from './weatherDay';

export const FORECAST_DAYS = 9;

const FRESH_FOR_MS = 3 * MS_PER_HOUR;

export const ForecastSchema = v.object({
  lat: PlaceSchema.entries.lat,
  lon: PlaceSchema.entries.lon,
  fetchedAt: InstantSchema,
  days: v.array(WeatherDaySchema),
});

/** The weather that was last fetched, and the one place that it belongs to. */
export type Forecast = v.InferOutput<typeof ForecastSchema>;

/** Rounded to 0.1°, about 11 km: near enough for weather, too rough to find a home. */
export function coarse({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}

function belongsTo(forecast: Forecast, place: Coordinates): boolean {
  const fetchedFor = coarse(forecast);
  const wanted = coarse(place);
  return fetchedFor.lat === wanted.lat && fetchedFor.lon === wanted.lon;
}

/** A fetch time in the future is stale, or a clock set back would freeze the weather. */
export function isFresh(forecast: Forecast | null, place: Coordinates, now: Date): boolean {
  if (!forecast || !belongsTo(forecast, place)) return false;
  const age = now.getTime() - Date.parse(forecast.fetchedAt);
  return age >= 0 && age < FRESH_FOR_MS;
}

/** The rows from today on, however old the forecast is. Another place's forecast gives none. */
export function daysAhead(
  forecast: Forecast | null,
  place: Coordinates | null,
  today: Day,
): WeatherDay[] {
  if (!forecast || !place || !belongsTo(forecast, place)) return [];
  return forecast.days.filter(({ date }) => date >= today);
}
