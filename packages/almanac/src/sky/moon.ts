import { MoonPhase } from 'astronomy-engine';

import type { Coordinates } from '../places/place';
import { isSouthern } from '../solarTerms/season';

/**
 * In degrees, as seen: 0 is new, 90 is lit on the right and 180 is full.
 * South of the equator the moon waxes from the left.
 */
export function moonPhaseAt(instant: Date, place: Coordinates | null): number {
  const phase = MoonPhase(instant);
  return isSouthern(place) ? (360 - phase) % 360 : phase;
}
