import type { Random } from '@mistleaf/almanac/chance/random';

import type { Deposit } from '../../ink/deposit';
import { type Path, pointAlong, resample, roughen } from '../../ink/path';
import { drawInBreaths } from '../brushwork';
import { laneOf, type Station } from '../ribbon';
import { dotMoss } from '../scrub';
import type { Touch } from '../touch';

/** In pixels. */
export const STATION_SPACING = 4;

export function vergesOf(random: Random, stations: readonly Station[]): Path[] {
  return [-0.5, 0.5].map((offset) =>
    roughen(random, resample(laneOf(stations, offset), 26), { amount: 0.1, grain: 18 }),
  );
}

export function drawVerge(random: Random, pen: Deposit, verge: Path, { ink, scale }: Touch): void {
  drawInBreaths(random, pen, verge, { width: 12 * scale, ink: 0.3 * ink, dry: 0.5 });
  drawInBreaths(random, pen, verge, { width: 3.4 * scale, ink: 1.1 * ink, dry: 0.55 });
  for (let count = verge.length / 8; count > 0; count--) {
    const share = random.between(0, 1);
    dotMoss(random, pen, pointAlong(verge, share), {
      size: (4 + 3 * share) * scale,
      ink: 1.8 * ink,
      count: random.between(2, 10),
    });
  }
}
