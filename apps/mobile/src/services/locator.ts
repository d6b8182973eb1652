import type { Coordinates } from '@mistleaf/almanac/places/place';

export interface Locator {
  /** Asks for permission if it has to. */
  locate(): Promise<Coordinates | 'denied' | 'unavailable'>;
}
