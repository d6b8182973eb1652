import type { WeatherSource } from '../services/weatherSource';
import { httpWeatherSource } from './httpWeatherSource';

const address = process.env.EXPO_PUBLIC_FORECAST_URL;

export const configuredWeather: WeatherSource | null = address ? httpWeatherSource(address) : null;
