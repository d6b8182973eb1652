import * as v from 'valibot';

import { integerBetween, WeekdaySchema } from '../days/schemas';
import { REGIONS } from '../holidays/regions';
import { LUNAR_CALENDARS, type LunarCalendar } from '../lunar/lunarCalendar';
import { PlaceSchema } from '../places/place';

/** The region of someone who wants no holidays, or whose country has no table. */
export const NO_REGION = 'none';

export const SettingsSchema = v.object({
  theme: integerBetween(1, 8),
  clock: v.picklist([12, 24]),
  weekStart: WeekdaySchema,
  region: v.string(),
  lunarCalendar: v.picklist(LUNAR_CALENDARS),
  temperatureUnit: v.picklist(['celsius', 'fahrenheit']),
  overlayOn: v.boolean(),
  showEventTitles: v.boolean(),
  yearShowLongWeekends: v.boolean(),
  yearShowEvents: v.boolean(),
  location: v.nullable(PlaceSchema),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** How the phone itself is set up. */
export interface PhoneHabits extends Pick<Settings, 'clock' | 'weekStart' | 'temperatureUnit'> {
  country: string | null;
}

function lunarCalendarIn(country: string | null): LunarCalendar {
  if (country === 'KR' || country === 'KP') return 'korean';
  return country === 'VN' ? 'vietnamese' : 'chinese';
}

export function firstSettings({ country, ...habits }: PhoneHabits): Settings {
  return {
    ...habits,
    theme: 1,
    region: REGIONS.find(({ code }) => code === country)?.code ?? NO_REGION,
    lunarCalendar: lunarCalendarIn(country),
    overlayOn: false,
    showEventTitles: true,
    yearShowLongWeekends: true,
    yearShowEvents: true,
    location: null,
  };
}
