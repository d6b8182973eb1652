import type { Day } from '@mistleaf/almanac/days/day';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';

import { mediumDate } from '../../locales/dateWords';
import { en } from '../../locales/en';
import { dotted } from '../../locales/en/common';

const words = en.timetables.term;

function termState({ termStart, termEnd }: Timetable, today: Day): string {
  if (today < termStart) return words.starts(mediumDate(termStart));
  return today > termEnd ? words.ended(mediumDate(termEnd)) : words.ends(mediumDate(termEnd));
}

/** Says where the term stands, and so why classes may be missing from the calendar. */
export function termLabel(timetable: Timetable, today: Day): string {
  return dotted(termState(timetable, today), !timetable.showOnCalendar && words.hidden);
}
