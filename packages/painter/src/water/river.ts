import { stroke } from '../ink/brush';
import { veiled } from '../ink/deposit';
import { near, type Point, toward } from '../ink/geometry';
import { inkOn, landOn, reserveOn, waterOn } from '../ink/marks';
import { fractal, kinked, noise } from '../ink/noise';
import { clamp, mix, smooth, times } from '../ink/numbers';
import { thirst } from '../ink/paper';
import { curve, type Path, shift } from '../ink/path';
import {
  type Box,
  boxAround,
  eachPixel,
  indexAt,
  type Plate,
  plateOf,
  softPlateOf,
} from '../ink/plate';
import type { Random } from '../ink/random';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import { drawInBreaths } from '../land/brushwork';
import { bottomOf, topOf } from '../land/outline';
import { GROUND_SQUASH, type Ribbon, stationsOf } from '../land/ribbon';
import { dotMoss } from '../land/scrub';
import { paintStone } from '../land/stones';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { drawFlow } from './current';

/** A river or brook between its own low banks. Run its near end off the page, or behind land. */
export interface River extends ElementBase<'river'>, Ribbon {
  /** How far the banks spread at the near end, in pixels. */
  bankWidth?: number;
  /** How many stones lie along its edges. */
  stones?: number;
  /** At the near end. It pales towards the far one. */
  ink?: number;
}

interface Channel {
  box: Box;
  /** How far into the water each pixel lies, in pixels of ground; negative on land. */
  insets: Plate;
  /** How much of the banks shows, 0 to 1. */
  banks: Plate;
  /** The size of things at a height on the page, where 1 is the near end. */
  sizeAt: (y: number) => number;
}

const FURTHEST_SIZE = 0.35;

function digChannel(random: Random, river: River): Channel {
  const { course, nearWidth, bankWidth = 380 } = river;
  const [top, bottom] = [topOf(course), bottomOf(course)];
  const sizeAt = (y: number): number => mix(FURTHEST_SIZE, 1, clamp((y - top) / (bottom - top)));
  const box = { ...boxAround(course, nearWidth + bankWidth), top: Math.floor(top) };
  const stations = stationsOf(river, 14);
  const seed = random.between(0, 200);
  const insets = softPlateOf(box, (x, y) => {
    let inset = -Infinity;
    for (const station of stations) {
      const away = Math.sqrt((x - station.x) ** 2 + ((y - station.y) / GROUND_SQUASH) ** 2);
      inset = Math.max(inset, station.width / 2 - away);
    }
    const spits = kinked(x / 300 + seed, y / 26) + 0.2 * noise(x / 60, y / 14 + seed);
    return inset + spits * sizeAt(y) ** 2 * Math.min(60, nearWidth * 0.16);
  });
  const banks = plateOf(box, (index, x, y) => {
    const inland = -insets[index] / (bankWidth * sizeAt(y));
    return (
      smooth(1, -2, insets[index]) *
      smooth(1, 0.15, inland + 0.5 * fractal(x / 330, y / 70)) *
      smooth(0, 90, y - top)
    );
  });
  return { box, insets, banks, sizeAt };
}

function floodChannel(sheet: Sheet, { box, insets, banks, sizeAt }: Channel): void {
  const [land, reserve, water] = [landOn(sheet), reserveOn(sheet), waterOn(sheet)];
  eachPixel(box, (index, x, y) => {
    const wet = smooth(-2, 1, insets[index]) * smooth(0, 60, y - box.top);
    if (wet + banks[index] === 0) return;
    reserve(index, wet);
    water(index, wet);
    if (wet > 0.5) sheet.ground[index] = 0;
    land(index, banks[index] * (1 - clamp(sheet.solid[index])));
    const grass =
      banks[index] *
      sizeAt(y) *
      smooth(-0.2, 0.05, fractal(x / 330, y / 44) + 0.04 * thirst[index]);
    sheet.ink[index] += 0.1 * grass;
    sheet.turf[index] += 0.36 * grass;
    sheet.ochre[index] += banks[index] * 0.08;
  });
}

/** Walks along the water's edge from a point on it. */
function followShore({ insets }: Channel, start: Point, length: number): Path {
  const insetAt = (x: number, y: number): number => insets[indexAt(x, y)];
  const path = [start];
  for (let step = 0; step < length / 4; step++) {
    const { x, y } = path[step];
    const slopeX = (insetAt(x + 3, y) - insetAt(x - 3, y)) / 6;
    const slopeY = (insetAt(x, y + 3) - insetAt(x, y - 3)) / 6;
    const waterward = Math.atan2(slopeY, slopeX);
    const ashore = toward(
      { x, y },
      waterward,
      clamp(-insetAt(x, y) / (Math.hypot(slopeX, slopeY) + 0.1), -3, 3),
    );
    path.push(toward(ashore, waterward + Math.PI / 2, 4));
  }
  return curve(path, 0.25, 1);
}

/** Points on the water's edge, from far to near. */
function shorePoints(random: Random, { box, insets }: Channel): Point[] {
  const points: Point[] = [];
  eachPixel({ ...box, top: box.top + 40 }, (index, x, y) => {
    const crosses = insets[index] * insets[indexAt(x + 1, y + 1)] < 0;
    if (crosses && random.chance(1 / 55)) points.push({ x, y });
  });
  return points;
}

/** A level drag of the brush, somewhere inland of a point. */
function dragNear(random: Random, point: Point, size: number): Path {
  const middle = near(random, point, 110 * size, 34 * size);
  const slope = random.spread(0.05);
  return [-1, 1].map((end) => toward(middle, slope, end * size * random.between(70, 190)));
}

function paintBanks(
  sheet: Sheet,
  random: Random,
  channel: Channel,
  shore: Point[],
  ink: number,
): void {
  const stretches = shore.map((point) => ({
    size: channel.sizeAt(point.y),
    path: followShore(channel, point, random.between(40, 130)),
  }));
  const onBanks = veiled(inkOn(sheet, 0.3), channel.banks);
  soak(onBanks, { radius: 4, dampness: 0.45 }, (wet) => {
    for (const { path, size } of stretches) {
      stroke(random, wet, path, {
        width: random.between(18, 50) * size,
        ink: ink * size * random.between(0.1, 0.4),
        wet: 2,
        dry: 0.35,
        side: 0.5,
      });
      for (let drags = 3; drags > 0; drags--) {
        stroke(random, wet, dragNear(random, path[0], size), {
          width: random.between(20, 60) * size,
          ink: ink * size * random.between(0.04, 0.16),
          wet: 2.5,
          dry: 0.3,
          side: -0.7,
        });
      }
    }
  });
  const pen = inkOn(sheet, 0.8);
  for (const { path, size } of stretches) {
    stroke(random, onBanks, dragNear(random, path[0], size), {
      width: random.between(14, 40) * size,
      ink: ink * size * random.between(0.2, 0.6),
      dry: random.between(0.7, 0.95),
    });
    if (random.chance(0.55))
      drawInBreaths(random, pen, path, { width: 5 * size, ink: 1.5 * ink * size, dry: 0.42 });
    if (random.chance(0.5))
      drawInBreaths(random, onBanks, shift(path, 0, -13 * size), {
        width: 3.4 * size,
        ink: ink * size,
        dry: 0.45,
      });
    if (random.chance(0.3))
      dotMoss(random, pen, path[0], {
        size: 7.5 * size,
        ink: 1.8 * ink * size,
        count: random.between(3, 10),
      });
  }
}

export function paintRiver(sheet: Sheet, river: River, random: Random): void {
  const touch = touchAt(river);
  const channel = digChannel(random, river);
  const shore = shorePoints(random, channel);
  floodChannel(sheet, channel);
  drawFlow(random, veiled(inkOn(sheet), sheet.water), river, touch);
  paintBanks(sheet, random, channel, shore, touch.ink);
  const feet = times(river.stones ?? 0, () => near(random, random.pick(shore), 22, 6));
  for (const foot of feet.sort((one, other) => one.y - other.y)) {
    const size = channel.sizeAt(foot.y);
    const width = size * (36 + 110 * random.between(0, 1) ** 2);
    paintStone(sheet, random, { foot, width, grain: 'stony', ink: touch.ink * size });
  }
}
