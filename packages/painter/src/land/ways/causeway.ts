import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../../ink/deposit';
import { inkOn, landOn } from '../../ink/marks';
import { times } from '../../ink/numbers';
import type { Path } from '../../ink/path';
import { fillShape, outlineBetween } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { layShallows } from '../../water/shallows';
import { drawInBreaths } from '../brushwork';
import { paintFold } from '../hills/fold';
import { humpRidge } from '../hills/lobe';
import { laneOf, type Ribbon, type Station, stationsOf } from '../ribbon';
import { paintStone } from '../stones';
import { type Inked, type Touch, touchAt } from '../touch';
import { drawVerge, STATION_SPACING, vergesOf } from './verges';

/** A raised, grassy walk across water. */
export interface Causeway extends ElementBase<'causeway'>, Ribbon, Inked {}

/** The height of its side, as a share of its width. */
const EMBANKMENT = 0.13;

function earthOn(sheet: Sheet): Deposit {
  return together(landOn(sheet), scaled(inkOn(sheet, 0), 0.04), into(sheet.ochre, 0.12));
}

/** A tongue of earth that runs out from the causeway into the water. */
function paintFooting(sheet: Sheet, random: Random, { x, y, width }: Station, touch: Touch): void {
  const summit = { x: x + random.spread(width * 0.2), y };
  const mound = {
    summit,
    width: (50 + width * 1.5) * random.between(0.8, 1.5),
    height: 6 + width * random.between(0.25, 0.4),
    blunt: 0.4,
  };
  const shadow = { y: y + mound.height, depth: width * 0.3, ink: 0.12 * touch.ink };
  layShallows(sheet, random, { ...shadow, from: x - mound.width, to: x + mound.width });
  paintFold(sheet, random, humpRidge(random, mound), {
    ...touch,
    grain: 'earth',
    moss: 1.2,
    grounded: true,
  });
}

/** Dry strokes run along the walk, and stones guard its ends and its foot. */
function wearWalk(sheet: Sheet, random: Random, stations: Station[], ink: number): void {
  const pen = veiled(inkOn(sheet, 0.15), sheet.solid);
  for (let count = stations.length / 9; count > 0; count--) {
    const from = Math.floor(random.between(0, 0.85) * stations.length);
    const lane = laneOf(stations, random.sign() * random.between(0.2, 0.7));
    stroke(random, pen, lane.slice(from, from + random.between(20, 50)), {
      width: stations[from].width * random.between(0.06, 0.18),
      ink: ink * random.between(0.25, 0.7),
      dry: random.between(0.5, 0.85),
      side: 0.6,
    });
  }
  const guarded = stations.filter(
    (_, step) => step % (stations.length - 1) === 0 || random.chance(0.05),
  );
  for (const { x, y, width } of guarded) {
    const foot = { x, y: y + width * random.between(0.24, 0.36) };
    paintStone(sheet, random, { foot, width: width * random.between(0.35, 0.7), ink });
  }
}

function grassOn(sheet: Sheet): Deposit {
  return veiled(together(inkOn(sheet, 0.5), into(sheet.turf, 2)), sheet.solid);
}

/** The place on the waterline under a station of the walk. */
function footOf({ x, y, width }: Station): Station {
  return { x, y: y + width * EMBANKMENT, width: width * 1.2 };
}

function paintEmbankment(sheet: Sheet, random: Random, causeway: Causeway, shores: Path[]): void {
  const touch = touchAt(causeway);
  const grass = { width: causeway.nearWidth * 0.26, ink: 0.2 * touch.ink };
  fillShape(earthOn(sheet), outlineBetween(shores[0], shores[1]));
  for (const shore of shores) {
    times(3, () => drawInBreaths(random, grassOn(sheet), shore, grass));
    drawVerge(random, inkOn(sheet), shore, touch);
  }
}

function paintWalk(sheet: Sheet, random: Random, causeway: Causeway, verges: Path[]): void {
  const touch = touchAt(causeway);
  const grass = { width: causeway.nearWidth * 0.18, ink: 0.2 * touch.ink };
  fillShape(earthOn(sheet), outlineBetween(verges[0], verges[1]));
  for (const verge of verges) {
    drawInBreaths(random, grassOn(sheet), verge, grass);
    drawVerge(random, inkOn(sheet, 0.5), verge, touch);
  }
}

export function paintCauseway(sheet: Sheet, causeway: Causeway, random: Random): void {
  const stations = stationsOf(causeway, STATION_SPACING);
  const { ink, scale } = touchAt(causeway);
  const verges = vergesOf(random, stations);
  paintEmbankment(sheet, random, causeway, vergesOf(random, stations.map(footOf)));
  for (let step = 0; step < stations.length;) {
    const size = Math.sqrt(stations[step].width / causeway.nearWidth);
    paintFooting(sheet, random, stations[step], { ink: ink * size, scale: scale * size });
    step += Math.ceil((random.between(160, 420) * size) / STATION_SPACING);
  }
  paintWalk(sheet, random, causeway, verges);
  wearWalk(sheet, random, stations, ink);
}
