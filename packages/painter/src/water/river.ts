import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../ink/deposit';
import { near, type Point, toward } from '../ink/geometry';
import { inkOn, landOn, reserveOn, waterOn } from '../ink/marks';
import { fractal } from '../ink/noise';
import { clamp, smooth } from '../ink/numbers';
import { thirst } from '../ink/paper';
import type { Path } from '../ink/path';
import { eachPixel, indexAt } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import type { Ribbon } from '../land/ribbon';
import { dotMoss, paintBush } from '../land/scrub';
import { type Inked, touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { type Channel, digChannel, shorePoints } from './channel';
import { levelThrough } from './surface';

/** Bare paper that winds between banks dark with woods. Run its near end off the page. */
export interface River extends ElementBase<'river'>, Ribbon, Inked {
  /** How far the banks spread at the near end, in pixels. */
  bankWidth: number;
}

/** How far each drag of the brush strays from the shore, in pixels at the near end. */
const INLAND_DRAGS = [0, 110, 240];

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

/** Broad wet drags over the plain near a point, and a dry one that frays it into the water. */
function dragShore(random: Random, wet: Deposit, channel: Channel, point: Point): void {
  const size = channel.sizeAt(point.y);
  for (const inland of INLAND_DRAGS) {
    const drag = dragNear(random, near(random, point, inland * size, inland * size * 0.3), size);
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
    if (random.chance(0.4 * banks[indexAt(copse.x, copse.y)])) {
      paintBush(sheet, random, copse, { size: 38 * size, ink: 0.7 * size });
    }
  }
}

export function paintRiver(sheet: Sheet, river: River, random: Random): void {
  const channel = digChannel(random, river, river.bankWidth);
  const shore = shorePoints(random, channel);
  floodChannel(sheet, channel);
  const wash = together(inkOn(sheet, 0.2), into(sheet.indigo, 0.3));
  soak(scaled(wash, touchAt(river).ink), { radius: 4, dampness: 0.45 }, (wet) => {
    for (const point of shore) dragShore(random, wet, channel, point);
  });
  dotCopses(sheet, random, channel, shore);
}
