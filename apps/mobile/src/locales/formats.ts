import { twoDigits } from '@mistleaf/almanac/days/day';
import { timeParts, type Time } from '@mistleaf/almanac/days/wallClock';
import type { Settings } from '@mistleaf/almanac/settings/settings';
import type { WeatherDay } from '@mistleaf/almanac/weather/weatherDay';

import { dates } from './en/dates';

type FormatSettings = Pick<Settings, 'clock' | 'weekStart' | 'temperatureUnit'>;

/** The wording that depends on the user's settings. */
export interface Formats extends FormatSettings {
  time: (time: Time) => string;
  timeSpan: (start: Time, end: Time) => string;
  temperature: (celsius: number) => string;
  temperatureRange: (weather: WeatherDay) => string;
}

export function hourOnDial(hour: number): number {
  return hour % 12 || 12;
}

export function formatsFor({ clock, weekStart, temperatureUnit }: FormatSettings): Formats {
  function time(value: Time): string {
    const { hour, minute } = timeParts(value);
    if (clock === 24) return `${hour}:${twoDigits(minute)}`;
    return `${hourOnDial(hour)}:${twoDigits(minute)} ${hour < 12 ? dates.am : dates.pm}`;
  }

  function temperature(celsius: number): string {
    const degrees = Math.round(temperatureUnit === 'celsius' ? celsius : celsius * 1.8 + 32);
    return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
  }

  return {
    clock,
    weekStart,
    temperatureUnit,
    time,
    timeSpan: (start, end) => (start === end ? time(start) : `${time(start)} – ${time(end)}`),
    temperature,
    temperatureRange: ({ tMin, tMax }) => `${temperature(tMin)} – ${temperature(tMax)}`,
  };
}
