import type { Time } from '@mistleaf/almanac/days/wallClock';

import type { Formats } from './formats';

/** A time without its AM or PM, for a timetable's margin, where the order makes that plain. */
export function bareTime(time: Time, formats: Formats): string {
  return formats.time(time).replace(/[^\d:]/g, '');
}
