import type { Timing } from '@mistleaf/almanac/days/timing';
import {
  characterCount,
  fitsIn,
  isBlank,
  NOTE_LIMIT,
  TITLE_LIMIT,
} from '@mistleaf/almanac/records/fields';
import type { RepeatRule } from '@mistleaf/almanac/repeats/repeatRule';

import { en } from '../../locales/en';
import type { Fault } from './faults';

const words = en.editors.errors;

export function lengthFault(limit: number, text: string): Fault {
  return fitsIn(limit, text) ? undefined : words.tooLong(limit, characterCount(text) - limit);
}

export function titleFault(title: string): Fault {
  return isBlank(title) ? words.noTitle : lengthFault(TITLE_LIMIT, title.trim());
}

export function noteFault(note: string): Fault {
  return lengthFault(NOTE_LIMIT, note);
}

export function timingFault({ start, end }: Timing): Fault {
  return end < start ? words.endBeforeStart : undefined;
}

export function lacksWeekdays({ type, weekdays }: RepeatRule): boolean {
  return type === 'weekdays' && weekdays.length === 0;
}

export function repeatFault(repeat: RepeatRule, hasDates: boolean): Fault {
  if (lacksWeekdays(repeat)) return words.noWeekdays;
  return hasDates ? undefined : words.noDates;
}
