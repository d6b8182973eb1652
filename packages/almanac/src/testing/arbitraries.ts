import fc from 'fast-check';

import { dayFromNumber, dayNumber, type Day } from '../days/day';
import { makeTime } from '../days/wallClock';

export function dayBetween(from: Day, to: Day): fc.Arbitrary<Day> {
  return fc.integer({ min: dayNumber(from), max: dayNumber(to) }).map(dayFromNumber);
}

export const anyDay = dayBetween('1900-01-01', '2100-12-31');

export const anyTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(([hour, minute]) => makeTime(hour, minute));
