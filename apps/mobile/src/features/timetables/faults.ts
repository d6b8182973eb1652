import { isBlank, TITLE_LIMIT } from '@mistleaf/almanac/records/fields';
import type { ClassDetails } from '@mistleaf/almanac/timetables/cellChanges';
import { periodOverlapping } from '@mistleaf/almanac/timetables/periods';
import type { Period, Timetable } from '@mistleaf/almanac/timetables/timetable';

import type { Fault, Faults } from '../../components/editors/faults';
import { lengthFault } from '../../components/editors/fieldRules';
import { en } from '../../locales/en';

const words = en.timetables.settings;

function textFault(text: string, whenEmpty?: string): Fault {
  return isBlank(text) ? whenEmpty : lengthFault(TITLE_LIMIT, text.trim());
}

export function periodFault(period: Period, periods: readonly Period[]): Fault {
  if (period.end <= period.start) return words.periodBackwards;
  const overlapped = periodOverlapping(period, periods);
  return overlapped && words.periodOverlaps(periods.indexOf(overlapped) + 1);
}

export function timetableFaults({
  name,
  termStart,
  termEnd,
  periods,
}: Timetable): Faults<Timetable> {
  const hasBadPeriod = periods.some((period) => periodFault(period, periods));
  return {
    name: textFault(name, words.nameMissing),
    termEnd: termEnd < termStart ? words.termBackwards : undefined,
    periods: hasBadPeriod ? words.checkPeriods : undefined,
  };
}

export function classFaults({ subject, room, teacher }: ClassDetails): Faults<ClassDetails> {
  return {
    subject: textFault(subject, en.timetables.class.subjectMissing),
    room: textFault(room),
    teacher: textFault(teacher),
  };
}
