import type { Day } from '../days/day';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import type { CalendarEvent } from './event';

export type SeriesScope = 'one' | 'following' | 'all';

/** Which occurrences a change is for. */
export interface SeriesTarget {
  /** The day on which the chosen occurrence started before the change. */
  day: Day;
  scope: SeriesScope;
  lunarCalendar: LunarCalendar;
  now: Date;
}

export interface EventChanges {
  save: CalendarEvent[];
  /** Event ids. */
  remove: string[];
}
