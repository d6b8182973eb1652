import type { PhoneHabits } from '@mistleaf/almanac/settings/settings';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

export function phoneHabits(): PhoneHabits {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    country: locale.regionCode,
    clock: calendar.uses24hourClock ? 24 : 12,
    weekStart: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    temperatureUnit: locale.temperatureUnit ?? 'celsius',
  };
}
