import { DEG2RAD, DeltaT_JplHorizons, SetDeltaTFunction, SunPosition } from 'astronomy-engine';

import { MS_PER_HOUR } from '../days/durations';

// The library's default expects the Earth's spin to slow more than observatories do, which puts
// terms of the 2090s over two minutes from their tables.
SetDeltaTFunction(DeltaT_JplHorizons);

const DEGREES_PER_TERM = 15;

/** The mean sun goes round in a tropical year. */
const MEAN_MS_PER_DEGREE = (365.24219 * 24 * MS_PER_HOUR) / 360;
const MEAN_MS_PER_TERM = DEGREES_PER_TERM * MEAN_MS_PER_DEGREE;

/**
 * Terms are numbered in one endless row, in which 0 is the March equinox of 2000.
 * This is when the mean sun got there, about two days after the true one.
 */
const MEAN_TERM_ZERO = Date.UTC(2000, 2, 22, 4, 45);

const ORBIT_ECCENTRICITY = 0.0167;

/** The sun's longitude, in degrees, when it is nearest and moves fastest. */
const PERIGEE = 283;

/** A step of Newton's method shorter than this leaves an error of a few seconds at most. */
const FINAL_STEP_MS = 2 * MS_PER_HOUR;

const instantsByTerm = new Map<number, number>();

export function longitudeOfTerm(term: number): number {
  return (((term * DEGREES_PER_TERM) % 360) + 360) % 360;
}

/** Judged by the mean sun, which is within about two days of the true one. */
export function termNearest(instantMs: number): number {
  return Math.round((instantMs - MEAN_TERM_ZERO) / MEAN_MS_PER_TERM);
}

function degreesShortOf(longitude: number, instantMs: number): number {
  return ((longitude - SunPosition(new Date(instantMs)).elon + 540) % 360) - 180;
}

/** A plain ellipse guesses the instant so nearly that one look at the true sun mostly settles it. */
function findStart(term: number): number {
  const longitude = longitudeOfTerm(term);
  const anomaly = (longitude - PERIGEE) * DEG2RAD;
  const degreesAheadOfMean = (2 * ORBIT_ECCENTRICITY * Math.sin(anomaly)) / DEG2RAD;
  const msPerDegree = MEAN_MS_PER_DEGREE / (1 + ORBIT_ECCENTRICITY * Math.cos(anomaly)) ** 2;

  let instant = MEAN_TERM_ZERO + term * MEAN_MS_PER_TERM - degreesAheadOfMean * MEAN_MS_PER_DEGREE;
  let step: number;
  do {
    step = degreesShortOf(longitude, instant) * msPerDegree;
    instant += step;
  } while (Math.abs(step) > FINAL_STEP_MS);
  return instant;
}

/** Only the instant is remembered, since its local date changes when the phone travels. */
export function startOfTerm(term: number): Date {
  let instant = instantsByTerm.get(term);
  if (instant === undefined) {
    instant = findStart(term);
    instantsByTerm.set(term, instant);
  }
  return new Date(instant);
}
