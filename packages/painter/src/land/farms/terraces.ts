import { stroke } from '../../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../../ink/deposit';
import { near, pointBetween } from '../../ink/geometry';
import { inkOn, landOn } from '../../ink/marks';
import { type Mist, mistVeil } from '../../ink/mist';
import { noise } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import { curve, lengthOf, type Path, pointAlong, resample, shift } from '../../ink/path';
import { boxAround, indexAt, softPlateOf } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { drawInBreaths } from '../brushwork';
import { dotMoss } from '../scrub';
import { type Touch, touchAt } from '../touch';
import { cropOn } from './crops';

/** A hillside cut into rice paddies. Hide its foot with `fade`, nearer land or the page's edge. */
export interface Terraces extends ElementBase<'terraces'>, Mist {
  /** The lips of its highest and lowest paddies, point for point, from behind the hill to its front. */
  highest: Path;
  lowest: Path;
  /** How many paddies. */
  count: number;
  /** The usual height of the bank under each, in pixels. */
  step: number;
  ink?: number;
}

/** How far a lip strays, in pixels: with its neighbours round a spur, and by itself. */
const STRAY = { together: 30, alone: 9 };

/** The lip that lies `share` of the way down the hill. */
function lipAt({ highest, lowest }: Terraces, share: number, seed: number): Path {
  const guides = highest.map((point, place) => pointBetween(point, lowest[place], share));
  return resample(curve(guides, 0.25, 3), 6).map(({ x, y }) => {
    const spur = noise((x + y * 0.5) / 150 + seed, y / 300);
    const whim = noise(x / 120, share * 40 + seed);
    return { x: x + STRAY.alone * whim * 2, y: y + STRAY.together * spur + STRAY.alone * whim };
  });
}

/** The bank under a lip: one wet band, combed downward. */
function drawBank(random: Random, pen: Deposit, lip: Path, height: number, touch: Touch): void {
  stroke(random, pen, shift(lip, 0, height * 0.4), {
    width: height,
    ink: touch.ink * random.between(0.4, 1),
    pressure: PRESSURE.even,
    pulse: 0.9,
    wet: 2.5,
    dry: 0.3,
  });
  for (let count = lengthOf(lip) / 14; count > 0; count--) {
    const top = pointAlong(lip, random.between(0, 1));
    const foot = near(random, { x: top.x, y: top.y + height }, 2, height * 0.25);
    stroke(random, pen, [top, foot], {
      width: random.between(2, 7) * touch.scale,
      ink: touch.ink * random.between(0.15, 0.6),
      dry: 0.55,
    });
  }
}

function drawLip(random: Random, pen: Deposit, lip: Path, { ink, scale }: Touch): void {
  drawInBreaths(random, pen, lip, { width: 3.6 * scale, ink: 1.4 * ink, dry: 0.3 });
  for (let count = lengthOf(lip) / 420; count > 0; count--) {
    dotMoss(random, pen, pointAlong(lip, random.between(0, 1)), {
      size: 6.5 * scale,
      ink: 1.7 * ink,
      count: random.between(3, 12),
    });
  }
}

export function paintTerraces(sheet: Sheet, terraces: Terraces, random: Random): void {
  const { highest, lowest, count, step } = terraces;
  const box = boxAround([...highest, ...lowest], 100);
  const veil = mistVeil(random, box, terraces);
  const touch = touchAt(terraces);
  const seed = random.between(0, 200);
  // The banks are dark in the gullies and all but lost on the spurs, or they read as stripes.
  const shade = softPlateOf(
    box,
    (x, y) =>
      veil[indexAt(x, y)] *
      mix(0.2, 1.5, smooth(-0.45, 0.45, noise((x + y * 0.4) / 230 + seed, y / 330))),
  );
  const pen = veiled(together(inkOn(sheet, 0.75), scaled(into(sheet.turf), 0.8)), shade);
  for (let level = count - 1; level >= 0; level--) {
    const own = random.fork(level);
    const lip = lipAt(terraces, (level + own.between(-0.3, 0.3)) / (count - 1), seed);
    drawBank(own, pen, lip, step * own.between(0.5, 1.4), touch);
    fillShape(veiled(together(landOn(sheet), cropOn(sheet, own)), veil), lip);
    drawLip(own, pen, lip, touch);
  }
}
