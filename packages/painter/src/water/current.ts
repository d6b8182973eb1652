import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import type { Deposit } from '../ink/deposit';
import { inkOn } from '../ink/marks';
import { noise } from '../ink/noise';
import { mix } from '../ink/numbers';
import type { Sheet } from '../ink/sheet';
import { laneOf, type Ribbon, type Station, stationsOf } from '../land/ribbon';
import { type Touch, touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';

/** Running water: skeins of fine lines that follow a course. */
export interface Current extends ElementBase<'current'>, Ribbon {}

/** Both in pixels along the course. */
const STATION_SPACING = 6;
const SKEIN_SPACING = 70;

/** A few threads side by side, the first with a pale wash under it. */
function drawSkein(random: Random, pen: Deposit, stations: Station[], { ink, scale }: Touch): void {
  const share = random.between(0, 0.95) ** 0.55;
  const size = mix(0.5, 1, share) * scale;
  const offset = random.between(-0.42, 0.36);
  const gap = (15 * size) / stations[Math.floor(share * stations.length)].width;
  for (let thread = 0, threads = random.between(1.5, 4.5); thread < threads; thread++) {
    const from = Math.max(0, share * stations.length + random.spread(3) - 12);
    const path = laneOf(stations, offset + (thread + random.spread(0.3)) * gap)
      .slice(from, from + random.between(16, 40) * size)
      .map(({ x, y }) => ({
        x: x + 6 * size * noise(x / 90, y / 45),
        y: y + 6 * size * noise(x / 55 + 9, y / 70),
      }));
    if (thread === 0) {
      stroke(random, pen, path, { width: 22 * size, ink: 0.05 * ink, wet: 3, dry: 0.35 });
    }
    stroke(random, pen, path, {
      width: random.between(1.5, 2.8) * size,
      ink: ink * random.between(0.2, 0.55),
      dry: 0.28,
      pulse: 0.6,
    });
  }
}

export function paintCurrent(sheet: Sheet, current: Current, random: Random): void {
  const stations = stationsOf(current, STATION_SPACING);
  for (let skeins = (stations.length * STATION_SPACING) / SKEIN_SPACING; skeins > 0; skeins--) {
    drawSkein(random, inkOn(sheet), stations, touchAt(current));
  }
}
