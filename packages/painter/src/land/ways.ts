import { stroke } from '../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../ink/deposit';
import { DOWN, near } from '../ink/geometry';
import { inkOn, landOn } from '../ink/marks';
import { type Mist, mistVeil } from '../ink/mist';
import { type Path, pointAlong, resample, roughen, shift } from '../ink/path';
import { boxAround } from '../ink/plate';
import { PRESSURE } from '../ink/pressure';
import type { Random } from '../ink/random';
import { fillShape } from '../ink/shape';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import { layShallows } from '../water/shallows';
import { drawInBreaths, hangCuts } from './brushwork';
import { laneOf, type Ribbon, type Station, stationsOf } from './ribbon';
import { dotMoss } from './scrub';
import { type Touch, touchAt } from './touch';

interface Way extends Ribbon {
  ink?: number;
}

/** A pale track over land that is already painted. */
export interface Footpath extends ElementBase<'path'>, Way, Mist {
  /** Cuts steps wherever it climbs. */
  steps?: boolean;
}

/** A raised, grassy walk across water. */
export interface Causeway extends ElementBase<'causeway'>, Way {}

/** In pixels. */
const STATION_SPACING = 4;

/** The height of a step, and of a causeway's side, as shares of the way's width. */
const RISER = 0.2;
const EMBANKMENT = 0.2;

function vergesOf(random: Random, stations: readonly Station[]): Path[] {
  return [-0.5, 0.5].map((offset) =>
    roughen(random, resample(laneOf(stations, offset), 26), { amount: 0.1, grain: 18 }),
  );
}

function earthOn(sheet: Sheet, turf: number): Deposit {
  return together(
    landOn(sheet),
    scaled(inkOn(sheet, 0), 0.04),
    scaled(into(sheet.ochre), 0.12),
    scaled(into(sheet.turf), turf),
  );
}

function drawVerge(random: Random, pen: Deposit, verge: Path, { ink, scale }: Touch): void {
  drawInBreaths(random, pen, verge, { width: 12 * scale, ink: 0.3 * ink, dry: 0.5 });
  drawInBreaths(random, pen, verge, { width: 3.4 * scale, ink: 1.4 * ink, dry: 0.38 });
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
      ink: ink * random.between(0.8, 1.6),
      dry: 0.3,
      pulse: 0.7,
      pressure: PRESSURE.even,
    });
    stroke(random, pen, shift(tread, 0, width * 0.06), {
      width: width * 0.11,
      ink: 0.3 * ink,
      dry: 0.45,
    });
    last = station;
  }
}

export function paintFootpath(sheet: Sheet, path: Footpath, random: Random): void {
  const touch = touchAt(path);
  const veil = mistVeil(random, boxAround(path.course, path.nearWidth + 30), path);
  const stations = stationsOf(path, STATION_SPACING);
  const [left, right] = vergesOf(random, stations);
  const pen = veiled(inkOn(sheet, 0.7), veil);
  fillShape(veiled(earthOn(sheet, 0), veil), [...left, ...right.toReversed()], 0.94);
  if (path.steps) cutSteps(random, pen, stations, touch.ink);
  for (const verge of [left, right]) drawVerge(random, pen, verge, touch);
}

/** The side of a causeway under one verge. Its top hides whichever side faces away. */
function paintEmbankment(sheet: Sheet, random: Random, verge: Path, causeway: Causeway): void {
  const { ink, scale } = touchAt(causeway);
  const stations = stationsOf(causeway, STATION_SPACING);
  const foot = verge.map(({ x, y }, step) => {
    const { width } = stations[Math.floor((step / verge.length) * stations.length)];
    return { x, y: y + width * EMBANKMENT * random.between(0.85, 1.15) };
  });
  for (const { x, y } of resample(foot, 150)) {
    layShallows(sheet, random, {
      from: x - 150,
      to: x + 150,
      y,
      depth: 20 * scale,
      ink: 0.07 * ink,
    });
  }
  const pen = inkOn(sheet, 0.8);
  fillShape(together(earthOn(sheet, 0.6), scaled(pen, 0.18 * ink)), [
    ...verge,
    ...foot.toReversed(),
  ]);
  for (let step = 0; step < verge.length - 3; step += 3) {
    const cuts = { width: 20, length: foot[step].y - verge[step].y, angle: DOWN, ink: 0.7 * ink };
    hangCuts(random, pen, verge.slice(step, step + 4), cuts);
  }
  drawInBreaths(random, pen, foot, { width: 3.4 * scale, ink: 1.3 * ink, dry: 0.35 });
}

export function paintCauseway(sheet: Sheet, causeway: Causeway, random: Random): void {
  const stations = stationsOf(causeway, STATION_SPACING);
  const [left, right] = vergesOf(random, stations);
  for (const verge of [left, right]) paintEmbankment(sheet, random, verge, causeway);
  fillShape(earthOn(sheet, 0.6), [...left, ...right.toReversed()]);
  fillShape(
    earthOn(sheet, 0),
    [...laneOf(stations, -0.22), ...laneOf(stations, 0.22).toReversed()],
    0.8,
  );
  for (const verge of [left, right]) drawVerge(random, inkOn(sheet, 0.6), verge, touchAt(causeway));
}
