import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { brushDrawing } from '../hand/brushDrawing';
import { type Figure, handFor } from '../hand/hand';
import { RAINBOW_BRIDGE } from './rainbowBridge';
import { ARCH_BRIDGE, LONG_BRIDGE, PLANK_BRIDGE } from './spans';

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
