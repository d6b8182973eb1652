import type { Blot } from '../../ink/blots';
import type { Mist } from '../../ink/mist';
import type { Path } from '../../ink/path';
import type { ElementBase } from '../../scenes/element';
import type { Fall } from '../../water/falls';
import type { HandName, RockHand } from './hands';

/** A mountain, a cliff or a boulder. Any field of its hand may be given to override it. */
export interface Rock extends ElementBase<'rock'>, Mist, Partial<RockHand> {
  hand: HandName;
  /** Paints it as seen from far off. */
  pale?: boolean;
  /** Closed, and free to overhang. Carry its foot on below the mist, the water or the page. */
  outline: Path;
  /** Closed outlines to see through: a cave, an arch. */
  holes?: Path[];
  /** The closed outline of a level top, on which people can stand. */
  terrace?: Path;
  /** The y at which it stands in water. */
  waterline?: number;
  /** Where the composition wants deep ink, or with a negative strength, light. */
  splashes?: Blot[];
  /** How much it veils what stands close behind it, 0 to 1. */
  halo?: number;
  falls?: Fall[];
}

/** A rock with every field of its hand filled in. */
export type StyledRock = Rock & RockHand;
