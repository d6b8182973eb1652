import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import type { Time } from '@mistleaf/almanac/days/wallClock';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';

import { timetables } from '../en/timetables';
import type { Formats } from '../formats';
import { shortDate } from './dateWords';
import { dotted } from './dotted';

const words = timetables.term;

function withYear(day: Day): string {
  return `${shortDate(day)}, ${partsOf(day).year}`;
}

/** As in "Term ends Jun 25, 2027". */
export function termLabel({ termStart, termEnd }: Timetable, today: Day): string {
  if (today < termStart) return words.starts(withYear(termStart));
  return today > termEnd ? words.ended(withYear(termEnd)) : words.ends(withYear(termEnd));
}

/** Gives the two reasons why classes may be missing from the calendar. */
export function standingLabel(timetable: Timetable, today: Day): string {
  return dotted(termLabel(timetable, today), !timetable.showOnCalendar && words.hidden);
}

/** A time without its AM or PM, for a timetable's margin, where the order makes that plain. */
export function bareTime(time: Time, formats: Formats): string {
  return formats.time(time).replace(/[^\d:]/g, '');
}
