import fc from 'fast-check';

import { addDays } from '../days/day';
import { nextDays } from '../repeats/nearestDays';
import { dayBetween } from './arbitraries';
import { aRepeat } from './records';

const anyFirstDay = fc.oneof(
  dayBetween('2023-01-01', '2028-12-31'),
  fc.constantFrom('2024-02-29', '2026-12-31', '2027-01-29', '2027-01-30', '2027-02-28'),
);

/** A series with any solar rule, often from the end of a month, with a few early dates deleted. */
export const anySolarSeries = fc
  .record({
    firstDay: anyFirstDay,
    type: fc.constantFrom('weekdays', 'weekly', 'monthly', 'lastDayOfMonth', 'yearly'),
    interval: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 12 })),
    weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6]),
    lengthDays: fc.option(fc.nat(3000), { freq: 2 }),
    deleted: fc.subarray([0, 1, 2, 3, 4, 5], { maxLength: 3 }),
  })
  .map(({ firstDay, lengthDays, deleted, ...rule }) => {
    const until = lengthDays === null ? null : addDays(firstDay, lengthDays);
    const early = nextDays(
      { firstDay, repeat: aRepeat({ ...rule, until }) },
      firstDay,
      6,
      'chinese',
    );
    const exceptions = early.filter((_, index) => deleted.includes(index));
    return { firstDay, repeat: aRepeat({ ...rule, until, exceptions }) };
  });
