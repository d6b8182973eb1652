import { periodOverlapping } from '@mistleaf/almanac/timetables/periods';
import { TimetableSchema, type Period } from '@mistleaf/almanac/timetables/timetable';
import * as v from 'valibot';

import { en } from '../../../locales/en';
import { TypedTextSchema } from '../typedText';

const words = en.timetables.settings;

export function periodError(period: Period, periods: readonly Period[]): string | undefined {
  if (period.end <= period.start) return words.periodBackwards;
  const overlapped = periodOverlapping(period, periods);
  return overlapped && words.periodOverlaps(periods.indexOf(overlapped) + 1);
}

export const TimetableFormSchema = v.pipe(
  v.object({
    ...TimetableSchema.entries,
    name: v.pipe(TypedTextSchema, v.nonEmpty(words.nameMissing)),
    periods: v.pipe(
      TimetableSchema.entries.periods,
      v.check(
        (periods) => !periods.some((period) => periodError(period, periods)),
        words.checkPeriods,
      ),
    ),
  }),
  v.forward(
    v.check(({ termStart, termEnd }) => termStart <= termEnd, words.termBackwards),
    ['termEnd'],
  ),
);
