import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, into, together, veiled } from '../../ink/deposit';
import { near } from '../../ink/geometry';
import { inkOn, landOn } from '../../ink/marks';
import { type Mist, mistVeil } from '../../ink/mist';
import { shift } from '../../ink/path';
import { boxAround } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import { fillShape, outlineBetween } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { type Ribbon, type Station, stationsOf } from '../ribbon';
import { type Inked, touchAt } from '../touch';
import { drawVerge, STATION_SPACING, vergesOf } from './verges';

/** A pale track over land that is already painted. */
export interface Footpath extends ElementBase<'path'>, Ribbon, Inked, Mist {
  /** Cuts steps wherever it climbs. */
  steps?: boolean;
}

/** The height of a step, as a share of the path's width. */
const RISER = 0.2;

function cutSteps(random: Random, pen: Deposit, stations: readonly Station[], ink: number): void {
  let [last] = stations;
  for (const station of stations) {
    const { x, y, width } = station;
    if (Math.abs(y - last.y) < 3 + width * RISER) continue;
    const tread = [-0.46, 0.46].map((offset) =>
      near(random, { x: x + offset * width, y }, width * 0.05, 0.8),
    );
    stroke(random, pen, tread, {
      width: 1.4 + width / 26,
      ink: ink * random.between(0.3, 1.1),
      dry: 0.4,
      pulse: 0.7,
      pressure: PRESSURE.even,
    });
    stroke(random, pen, shift(tread, 0, width * 0.06), {
      width: width * 0.08,
      ink: 0.18 * ink,
      dry: 0.45,
    });
    last = station;
  }
}

/** Worn stone is almost bare paper, and catches the light at night. */
function treadOn(sheet: Sheet): Deposit {
  return together(landOn(sheet), into(sheet.ochre, 0.08), into(sheet.mist, 0.8));
}

export function paintFootpath(sheet: Sheet, path: Footpath, random: Random): void {
  const touch = touchAt(path);
  const veil = mistVeil(random, boxAround(path.course, path.nearWidth + 30), path);
  const stations = stationsOf(path, STATION_SPACING);
  const [left, right] = vergesOf(random, stations);
  const pen = veiled(inkOn(sheet, 0.7), veil);
  const shade = veiled(veiled(inkOn(sheet, 0.8), sheet.solid), veil);
  const brush = { width: path.nearWidth * 0.6, ink: 0.4 * touch.ink, wet: 4, pulse: 0.9 };
  for (const verge of [left, right]) stroke(random, shade, verge, brush);
  fillShape(veiled(treadOn(sheet), veil), outlineBetween(left, right));
  if (path.steps) cutSteps(random, pen, stations, touch.ink);
  for (const verge of [left, right]) drawVerge(random, pen, verge, touch);
}
