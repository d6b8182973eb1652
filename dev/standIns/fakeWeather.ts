import { addDays, dayOfYear, localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { FORECAST_DAYS } from '@mistleaf/almanac/weather/forecast';
import type { Condition, WeatherDay } from '@mistleaf/almanac/weather/weatherDay';
import type { Clock } from '@mistleaf/mobile/src/services/clock';
import type { WeatherSource } from '@mistleaf/mobile/src/services/weatherSource';

interface FakeWeather extends WeatherSource {
  today: Condition | 'offline';
  /** The coordinates of each call so far. */
  calls: [lat: number, lon: number][];
}

const LATER_DAYS: Condition[] = ['clear', 'cloudy', 'rain', 'cloudy', 'clear', 'clear', 'fog'];
const WARMEST_DAY_OF_YEAR = 205;

function plausibleDay(date: Day, condition: Condition, lat: number): WeatherDay {
  const summer = Math.cos(((dayOfYear(date) - WARMEST_DAY_OF_YEAR) / 365) * 2 * Math.PI);
  const mean = Math.round(14 + 12 * summer * Math.sign(lat)) + (dayOfYear(date) % 3);
  return { date, condition, tMin: mean - 5, tMax: mean + 4, sunrise: null, sunset: null };
}

export function fakeWeather(clock: Clock, today: FakeWeather['today'] = 'clear'): FakeWeather {
  const weather: FakeWeather = {
    today,
    calls: [],
    async forecast(lat, lon, days = FORECAST_DAYS) {
      weather.calls.push([lat, lon]);
      const first = weather.today;
      if (first === 'offline') throw new Error('The network is unreachable.');
      return Array.from({ length: days }, (_, ahead) => {
        const condition = ahead === 0 ? first : LATER_DAYS[ahead % LATER_DAYS.length];
        return plausibleDay(addDays(localDayOf(clock.now()), ahead), condition, lat);
      });
    },
  };
  return weather;
}
