import { localDayOf, type Day } from '../days/day';
import type { Timing } from '../days/timing';
import { dayPart, wallClockOf } from '../days/wallClock';

/** One occurrence from the phone's own calendar. Occurrences of a repeat share an id. */
export interface PhoneItem extends Timing {
  id: string;
  title: string;
}

interface PhoneEntry {
  id: string;
  title: string;
  allDay: boolean;
  startsAt: Date;
  endsAt: Date;
}

/** Whose midnights bound an all-day entry: UTC's on Android, the device's on iOS. */
type AllDayZone = 'utc' | 'local';

function utcDayOf(instant: Date): Day {
  return dayPart(instant.toISOString());
}

export function phoneItemFrom(entry: PhoneEntry, allDayZone: AllDayZone): PhoneItem {
  const { id, title, allDay, startsAt, endsAt } = entry;
  const dayOf = allDayZone === 'utc' ? utcDayOf : localDayOf;
  const start = allDay ? dayOf(startsAt) : wallClockOf(startsAt);
  // Just before the end is on the last day, whether the end is 23:59:59 or the next midnight.
  const end = allDay ? dayOf(new Date(endsAt.getTime() - 1)) : wallClockOf(endsAt);
  return { id, title, allDay, start, end: end < start ? start : end };
}
