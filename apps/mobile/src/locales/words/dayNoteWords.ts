import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';

import { calendar } from '../en/calendar';
import { dates } from '../en/dates';
import { stamps } from '../en/stamps';
import { dotted } from './dotted';
import { lunarLabel } from './lunarWords';
import { TERM_NAMES } from './termNames';

export function stampName(stampId: number): string {
  return stamps.names[stampId - 1];
}

/** The day's holidays, or "Workday" on a make-up workday. Empty on an ordinary day. */
export function holidayLabel({ holidayNames, makeUpWorkday }: DayNotes): string {
  return makeUpWorkday ? dates.workday : dotted(...holidayNames);
}

/** As in "Lunar 12/28", "Start of Spring" and "Tea stamp". */
export function noteLabels(notes: DayNotes): string[] {
  const { lunar, newTerm, stampId } = notes;
  return [
    lunar ? lunarLabel(lunar) : '',
    newTerm === null ? '' : TERM_NAMES[newTerm].english,
    holidayLabel(notes),
    stampId ? stamps.named(stampName(stampId)) : '',
  ].filter((label) => label !== '');
}

/** As in "9/15", or "L5/10" in a leap month. Empty where there is no lunar date. */
export function shortLunarLabel({ lunar }: DayNotes): string {
  return lunar ? `${lunar.leap ? calendar.leapMark : ''}${lunar.month}/${lunar.day}` : '';
}
