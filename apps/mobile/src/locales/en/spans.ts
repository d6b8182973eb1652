import { counted } from './counted';

export const spans = {
  minutes: (count: number): string => counted(count, 'minute'),
  hours: (count: number): string => counted(count, 'hour'),
  days: (count: number): string => counted(count, 'day'),
  weeks: (count: number): string => counted(count, 'week'),
  months: (count: number): string => counted(count, 'month'),
  years: (count: number): string => counted(count, 'year'),
  /** For a count that is printed apart from its unit. */
  dayUnit: (count: number): string => (count === 1 ? 'day' : 'days'),
};
