import type { Random } from '@mistleaf/almanac/chance/random';

import { farToNear } from '../../ink/ground';
import type { Path } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import type { Part } from '../hand/drawing';
import { stand, type StandingFigure } from '../standing';
import { COTTAGE, LONG_HOUSE, STEPPED_HOUSE, TALL_HOUSE, TILED_HOUSE } from './houses';

/** Houses are built in these orders, so that neighbours differ. */
const STREETS = {
  tiled: [TILED_HOUSE, LONG_HOUSE, TALL_HOUSE, TILED_HOUSE, STEPPED_HOUSE, LONG_HOUSE],
  thatched: [COTTAGE],
};

/** Wet ink dropped behind a house. It ties the houses together, and makes their walls shine. */
const SHADE: Part = {
  brush: 'pool',
  width: [14, 30, 24, 8],
  strokes: ['10,-22 -30,-20 -66,-9', '-10,-24 30,-22 68,-11'],
};

export interface Village extends ElementBase<'village'>, Pick<StandingFigure, 'size' | 'settles'> {
  roofs: keyof typeof STREETS;
  /** The middle of each house's floor. Lower houses hide higher ones. */
  houses: Path;
}

export function paintVillage(sheet: Sheet, village: Village, random: Random): void {
  const street = STREETS[village.roofs];
  const first = Math.floor(random.between(0, street.length));
  const plots = village.houses.map((at, number) => ({ at, number }));
  for (const { at, number } of farToNear(plots, (plot) => plot.at.y)) {
    const own = random.fork(number);
    const size = village.size * own.between(0.85, 1.1);
    const drawing = street[(first + number) % street.length];
    const house = { drawing, stretch: own.sign() * own.between(0.88, 1.18) };
    stand(sheet, { ...village, at, size }, own, { shade: SHADE, house });
  }
}
