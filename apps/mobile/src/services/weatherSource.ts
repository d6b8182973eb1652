import type { WeatherDay } from '@mistleaf/almanac/weather/weatherDay';

export interface WeatherSource {
  /** Nine days unless told. Rejects when the source is slow, unreachable or refuses. */
  forecast(lat: number, lon: number, days?: number): Promise<WeatherDay[]>;
}
