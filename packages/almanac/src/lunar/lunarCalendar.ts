export const LUNAR_CALENDARS = ['chinese', 'korean', 'vietnamese'] as const;

export type LunarCalendar = (typeof LUNAR_CALENDARS)[number];

/** The solar years that have lunar dates. */
export const COVERED_YEARS = { first: 1900, last: 2100 };

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  leap: boolean;
}

/** A lunar date that comes round each year, such as a birthday. */
export type LunarAnniversary = Omit<LunarDate, 'year'>;
