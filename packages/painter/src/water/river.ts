import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { into, scaled, together, veiled } from '../ink/deposit';
import { near, type Point, toward } from '../ink/geometry';
import { inkOn, landOn, reserveOn, waterOn } from '../ink/marks';
import { fractal } from '../ink/noise';
import { clamp, smooth, times } from '../ink/numbers';
import { thirst } from '../ink/paper';
import { type Path, shift } from '../ink/path';
import { eachPixel, indexAt } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import { drawInBreaths } from '../land/brushwork';
import type { Ribbon } from '../land/ribbon';
import { dotMoss, paintBush } from '../land/scrub';
import { paintStone } from '../land/stones';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { type Channel, digChannel, followShore, shorePoints } from './channel';
import { drawFlow } from './current';
import { levelThrough } from './stillWater';

/** A river or brook between its own low banks. Run its near end off the page, or behind land. */
export interface River extends ElementBase<'river'>, Ribbon {
  /** How far the banks spread at the near end, in pixels. */
  bankWidth?: number;
  /** How many stones lie along its edges. */
  stones?: number;
  /** Seen from far above: the water is bare paper, between banks dark with woods. */
  fromAbove?: boolean;
  /** At the near end. It pales towards the far one. */
  ink?: number;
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

/** Broad wet drags over the plain, and dry ones that fray its edge into the water. */
function washPlain(
  sheet: Sheet,
  random: Random,
  channel: Channel,
  shore: Point[],
  ink: number,
): void {
  const wash = together(inkOn(sheet, 0.2), scaled(into(sheet.indigo), 0.3));
  soak(scaled(wash, ink), { radius: 4, dampness: 0.45 }, (wet) => {
    for (const point of shore) {
      const size = channel.sizeAt(point.y);
      for (const inland of [0, 110, 240]) {
        const drag = dragNear(
          random,
          near(random, point, inland * size, inland * size * 0.3),
          size,
        );
        const brush = {
          width: 70 * size,
          ink: random.between(0.06, 0.19),
          wet: 2.5,
          dry: 0.4,
          side: -0.8,
        };
        stroke(random, veiled(wet, channel.banks), drag, brush);
      }
      const spit = levelThrough(random, point, size * random.between(70, 200));
      stroke(random, wet, spit, {
        width: size * random.between(6, 20),
        ink: size * random.between(0.15, 0.55),
        dry: 0.5,
        side: 0.6,
      });
    }
  });
}

function dotCopses(sheet: Sheet, random: Random, { banks, sizeAt }: Channel, shore: Point[]): void {
  const pen = inkOn(sheet, 0.8);
  for (const point of shore) {
    const size = sizeAt(point.y);
    const copse = near(random, point, 90 * size, 30 * size);
    if (banks[indexAt(copse.x, copse.y - 30 * size)] < 0.5) continue;
    dotMoss(random, veiled(pen, banks), copse, {
      size: 8 * size,
      ink: 1.3 * size,
      count: random.between(4, 16),
    });
    if (random.chance(0.4 * banks[indexAt(copse.x, copse.y)]))
      paintBush(sheet, random, copse, { size: 38 * size, ink: 0.7 * size });
  }
}

export function paintRiver(sheet: Sheet, river: River, random: Random): void {
  const touch = touchAt(river);
  const channel = digChannel(random, river, river.bankWidth ?? 380);
  const shore = shorePoints(random, channel);
  floodChannel(sheet, channel);
  if (river.fromAbove) {
    washPlain(sheet, random, channel, shore, touch.ink);
    dotCopses(sheet, random, channel, shore);
    return;
  }
  drawFlow(random, veiled(inkOn(sheet), sheet.water), river, touch);
  paintBanks(sheet, random, channel, shore, touch.ink);
  const feet = times(river.stones ?? 0, () => near(random, random.pick(shore), 22, 6));
  for (const foot of feet.sort((one, other) => one.y - other.y)) {
    const size = channel.sizeAt(foot.y);
    const width = size * (36 + 110 * random.between(0, 1) ** 2);
    paintStone(sheet, random, { foot, width, grain: 'stony', ink: touch.ink * size });
  }
}
