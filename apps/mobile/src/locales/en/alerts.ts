import { counted } from './common';

export const alerts = {
  first: 'Alert 1',
  second: 'Alert 2',
  lead: (alert: string): string => `${alert} rings`,
  atStart: 'At the start',
  before: (span: string): string => `${span} before`,
  spans: {
    minutes: (count: number): string => counted(count, 'minute'),
    hours: (count: number): string => counted(count, 'hour'),
    days: (count: number): string => counted(count, 'day'),
    weeks: (count: number): string => counted(count, 'week'),
  },
  onTheDay: (time: string): string => `${time} on the day`,
  theDayBefore: (time: string): string => `${time} the day before`,
  daysBefore: (time: string, span: string): string => `${time}, ${span} before`,
  channel: 'Event alerts',
  refused: 'Alerts won’t ring: notifications are off.',
  allow: 'Allow',
  dismiss: 'Dismiss',
  failed: 'Some alerts could not be set, and may not ring.',
};
