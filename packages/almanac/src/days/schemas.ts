import * as v from 'valibot';

import { isDay } from './day';
import { dayPart } from './wallClock';

export const DaySchema = v.pipe(v.string(), v.check(isDay));

export const TimeSchema = v.pipe(v.string(), v.isoTime());

export const WallClockSchema = v.pipe(
  v.string(),
  v.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/),
  v.check((text) => isDay(dayPart(text))),
);

/** An instant, as `Date.toISOString` writes it. */
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

export function integerBetween(least: number, most: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
}

/** Sunday is 0. */
export const WeekdaySchema = integerBetween(0, 6);
