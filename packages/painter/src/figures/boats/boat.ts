import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { brushDrawing } from '../hand/brushDrawing';
import { type Figure, handFor } from '../hand/hand';
import { RIPPLES } from './hulls';
import { FAR_SAIL, JUNK } from './sailingBoats';
import { ANGLERS_BOAT, AWNING_BOAT, FERRY, RAFT, SKIFF } from './smallBoats';

const BOATS = {
  skiff: SKIFF,
  awning: AWNING_BOAT,
  angler: ANGLERS_BOAT,
  ferry: FERRY,
  raft: RAFT,
  junk: JUNK,
  farSail: FAR_SAIL,
};

/** Its size is its length, and `at` is its waterline amidships. */
export interface Boat extends ElementBase<'boat'>, Figure {
  form: keyof typeof BOATS;
  /** Tied to a stake, with no one aboard. */
  moored?: boolean;
}

export function paintBoat(sheet: Sheet, boat: Boat, random: Random): void {
  const hand = handFor(sheet, boat, random);
  const leftOut = [...hand.leftOut, boat.moored ? 'crew' : 'mooring'];
  const water = { drawing: RIPPLES, stretch: random.sign() * random.between(0.85, 1.2) };
  brushDrawing({ ...hand, leftOut }, { water, ...BOATS[boat.form] });
}
