import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { brushDrawing } from '../hand/brushDrawing';
import { type Figure, handFor } from '../hand/hand';
import { ARCH_BRIDGE } from './archBridge';
import { LONG_BRIDGE } from './longBridge';
import { PLANK_BRIDGE } from './plankBridge';
import { RAINBOW_BRIDGE } from './rainbowBridge';

const BRIDGES = {
  arch: ARCH_BRIDGE,
  arches: LONG_BRIDGE,
  plank: PLANK_BRIDGE,
  rainbow: RAINBOW_BRIDGE,
};

/** Its size is its length, and `at` is on the water under its middle. People can stand on it. */
export interface Bridge extends ElementBase<'bridge'>, Figure {
  form: keyof typeof BRIDGES;
}

export function paintBridge(sheet: Sheet, bridge: Bridge, random: Random): void {
  brushDrawing(handFor(sheet, bridge, random), BRIDGES[bridge.form]);
}
