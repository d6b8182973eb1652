import { lookAt } from '@mistleaf/almanac/dailyPage/lookAt';
import type { Day } from '@mistleaf/almanac/days/day';
import { MS_PER_MINUTE } from '@mistleaf/almanac/days/durations';
import type { Look } from '@mistleaf/almanac/paintings/look';
import type { WeatherDay } from '@mistleaf/almanac/weather/weatherDay';
import { useEffect, useMemo } from 'react';

import { useInFront, useNow, useSettings, useStores, useTable, useToday } from './useStores';
import { outlookOf, type Outlook } from './weather';

/** How often an open app looks whether its forecast has gone stale. */
const CHECK_EVERY_MS = 10 * MS_PER_MINUTE;

export function useOutlook(): Outlook {
  const forecasts = useTable('forecasts');
  const { location } = useSettings();
  const today = useToday();
  return useMemo(() => outlookOf(forecasts, location, today), [forecasts, location, today]);
}

export function useWeatherOn(day: Day): WeatherDay | undefined {
  return useOutlook().days.find(({ date }) => date === day);
}

/** The season, weather, light and moon of this minute. */
export function useLiveLook(): Look {
  const now = useNow();
  const { location } = useSettings();
  const { condition } = useOutlook();
  return useMemo(() => lookAt(now, location, condition), [now, location, condition]);
}

export function useWeatherRefresh(): void {
  const { refreshWeather } = useStores();
  const { location } = useSettings();
  const inFront = useInFront();

  useEffect(() => {
    if (!inFront || !location) return;
    void refreshWeather();
    const timer = setInterval(refreshWeather, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [refreshWeather, location, inFront]);
}
