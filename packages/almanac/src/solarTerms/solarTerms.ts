import { addDays, localDayOf, type Day } from '../days/day';
import type { DayRange } from '../days/ranges';
import { START_OF_SPRING } from './season';
import { longitudeOfTerm, startOfTerm, termNearest } from './termInstants';

interface SolarTerm {
  /** The sun's ecliptic longitude at the term's start, in degrees. It names the term. */
  longitude: number;
  startsAt: Date;
}

export interface TermSpan extends DayRange {
  longitude: number;
}

/** In the traditional order, from the Start of Spring. */
export const TERM_LONGITUDES: readonly number[] = Array.from(
  { length: 24 },
  (_, index) => (START_OF_SPRING + index * 15) % 360,
);

function firstDayOf(term: number): Day {
  return localDayOf(startOfTerm(term));
}

/** From Minor Cold, near January 5, to the Winter Solstice. */
export function solarTermsOf(year: number): SolarTerm[] {
  const minorCold = termNearest(Date.UTC(year, 0, 5));
  return TERM_LONGITUDES.map((_, index) => ({
    longitude: longitudeOfTerm(minorCold + index),
    startsAt: startOfTerm(minorCold + index),
  }));
}

/** A term holds for the whole of the date on which it starts, in the device's time zone. */
export function termOn(day: Day): TermSpan {
  const nearest = termNearest(Date.parse(day));
  const term = firstDayOf(nearest) <= day ? nearest : nearest - 1;
  return {
    longitude: longitudeOfTerm(term),
    from: firstDayOf(term),
    to: addDays(firstDayOf(term + 1), -1),
  };
}

/** The longitude of the term that starts on this date in the device's time zone, if one does. */
export function termStartingOn(day: Day): number | null {
  const nearest = termNearest(Date.parse(day));
  return firstDayOf(nearest) === day ? longitudeOfTerm(nearest) : null;
}
