import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../ink/deposit';
import { near } from '../ink/geometry';
import { inkOn, landOn } from '../ink/marks';
import { type Mist, mistVeil } from '../ink/mist';
import { type Path, pointAlong, resample, roughen, shift } from '../ink/path';
import { boxAround } from '../ink/plate';
import { PRESSURE } from '../ink/pressure';
import { fillShape, outlineBetween } from '../ink/shape';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import { layShallows } from '../water/shallows';
import { drawInBreaths } from './brushwork';
import { paintFold } from './hills/fold';
import { humpRidge } from './hills/lobe';
import { laneOf, type Ribbon, type Station, stationsOf } from './ribbon';
import { dotMoss } from './scrub';
import { paintStone } from './stones';
import { type Inked, type Touch, touchAt } from './touch';

/** A pale track over land that is already painted. */
export interface Footpath extends ElementBase<'path'>, Ribbon, Inked, Mist {
  /** Cuts steps wherever it climbs. */
  steps?: boolean;
}

/** A raised, grassy walk across water. */
export interface Causeway extends ElementBase<'causeway'>, Ribbon, Inked {}

/** In pixels. */
const STATION_SPACING = 4;

/** The height of a step, and of a causeway's side, as shares of the way's width. */
const RISER = 0.2;
const EMBANKMENT = 0.13;

function vergesOf(random: Random, stations: readonly Station[]): Path[] {
  return [-0.5, 0.5].map((offset) =>
    roughen(random, resample(laneOf(stations, offset), 26), { amount: 0.1, grain: 18 }),
  );
}

function earthOn(sheet: Sheet): Deposit {
  return together(landOn(sheet), scaled(inkOn(sheet, 0), 0.04), into(sheet.ochre, 0.12));
}

function drawVerge(random: Random, pen: Deposit, verge: Path, { ink, scale }: Touch): void {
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
function weather(sheet: Sheet, random: Random, stations: Station[], { ink }: Touch): void {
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

export function paintCauseway(sheet: Sheet, causeway: Causeway, random: Random): void {
  const stations = stationsOf(causeway, STATION_SPACING);
  const touch = touchAt(causeway);
  const sunken = stations.map((station) => ({
    ...station,
    y: station.y + station.width * EMBANKMENT,
    width: station.width * 1.2,
  }));
  const [top, foot] = [vergesOf(random, stations), vergesOf(random, sunken)];
  const grass = together(inkOn(sheet, 0.5), into(sheet.turf, 2));

  fillShape(earthOn(sheet), outlineBetween(foot[0], foot[1]));
  for (const shore of foot) {
    for (let coats = 3; coats > 0; coats--) {
      drawInBreaths(random, veiled(grass, sheet.solid), shore, {
        width: causeway.nearWidth * 0.26,
        ink: 0.2 * touch.ink,
      });
    }
    drawVerge(random, inkOn(sheet), shore, touch);
  }
  for (let step = 0; step < stations.length;) {
    const size = Math.sqrt(stations[step].width / causeway.nearWidth);
    paintFooting(sheet, random, stations[step], {
      ink: touch.ink * size,
      scale: touch.scale * size,
    });
    step += Math.ceil((random.between(160, 420) * size) / STATION_SPACING);
  }
  fillShape(earthOn(sheet), outlineBetween(top[0], top[1]));
  for (const verge of top) {
    drawInBreaths(random, veiled(grass, sheet.solid), verge, {
      width: causeway.nearWidth * 0.18,
      ink: 0.2 * touch.ink,
    });
    drawVerge(random, inkOn(sheet, 0.5), verge, touch);
  }
  weather(sheet, random, stations, touch);
}
