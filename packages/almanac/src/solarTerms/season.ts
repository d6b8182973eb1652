import type { Coordinates } from '../places/place';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export type Season = (typeof SEASONS)[number];

/** The sun's longitude, in degrees. */
export const START_OF_SPRING = 315;

export function isSouthern(place: Coordinates | null): boolean {
  return place !== null && place.lat < 0;
}

/** The longitude of the term half a year away. */
export function oppositeTerm(longitude: number): number {
  return (longitude + 180) % 360;
}

/** South of the equator a term means the opposite season. With no place, the north's is taken. */
export function seasonOf(longitude: number, place: Coordinates | null): Season {
  const felt = isSouthern(place) ? oppositeTerm(longitude) : longitude;
  const degreesSinceSpring = (felt - START_OF_SPRING + 360) % 360;
  return SEASONS[Math.floor(degreesSinceSpring / 90)];
}
