import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../../ink/deposit';
import { near, type Point, pointBetween } from '../../ink/geometry';
import { inkOn, landOn, waterOn } from '../../ink/marks';
import { type Mist, mistVeil } from '../../ink/mist';
import { noise, noiseSeed } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import { curve, lengthOf, type Path, pointAlong, resample, shift } from '../../ink/path';
import { boxAround, indexAt, softPlateOf } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { drawInBreaths } from '../brushwork';
import { dotMoss } from '../scrub';
import { type Inked, type Touch, touchAt } from '../touch';
import { cropOn, drawSeedling } from './crops';

/** A hillside cut into rice paddies. Hide its foot with `fade`, nearer land or the page's edge. */
export interface Terraces extends ElementBase<'terraces'>, Mist, Inked {
  /** The lips of its highest and lowest paddies, point for point, each from back to front. */
  highest: Path;
  lowest: Path;
  /** How many paddies. */
  count: number;
  /** The usual height of the bank under each, in pixels. */
  step: number;
}

/** How far a lip strays, in pixels: with its neighbours, by itself, and in or out of the hill. */
const STRAY = { together: 44, alone: 10, sideways: 70 };
/** Of the paddies. */
const FLOODED_SHARE = 0.33;
/** Of each lip, which the brush leaves undrawn. */
const LOST_SHARE = 0.22;
/** How far across a paddy each row of rice stands, from its lip. */
const RICE_ROWS = [0.15, 0.36, 0.57];

/** The lip that lies `share` of the way down the hill. */
function lipAt({ highest, lowest }: Terraces, share: number, seed: number): Path {
  const guides = highest.map((point, place) => pointBetween(point, lowest[place], share));
  const jut = STRAY.sideways * noise(share * 5, seed);
  return resample(curve(guides, 0.25, 3), 6).map(({ x, y }) => {
    const spur = noise((x + y * 0.5) / 210 + seed, y / 260);
    const whim = noise(x / 120, share * 40 + seed);
    return { x: x + jut + STRAY.alone * whim, y: y + STRAY.together * spur + STRAY.alone * whim };
  });
}

/** The stretches of a lip that the brush follows. The eye supplies the rest. */
function stretchesOf(random: Random, lip: Path): Path[] {
  const stretches: Path[] = [];
  for (let from = 0; from < lip.length - 10;) {
    const to = from + Math.round(random.between(25, 90));
    if (!random.chance(LOST_SHARE)) stretches.push(lip.slice(from, to));
    from = to - 4;
  }
  return stretches;
}

/** A pale sweep under the whole lip, which keeps its shape where the line is lost. */
function castShadow(random: Random, pen: Deposit, lip: Path, step: number, { ink }: Touch): void {
  const brush = { width: step * 2.2, ink: 0.16 * ink, wet: 4, dry: 0.25, pulse: 0.7 };
  stroke(random, pen, shift(lip, 0, step * 0.6), brush);
}

/** The bank under a lip: one wet band, combed downward. */
function drawBank(random: Random, pen: Deposit, lip: Path, height: number, touch: Touch): void {
  stroke(random, pen, shift(lip, 0, height * 0.4), {
    width: height,
    ink: touch.ink * random.between(0.3, 0.9),
    pulse: 0.6,
    runOut: 0.3,
    wet: 3.5,
    dry: 0.3,
    side: 0.5,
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

/** The rice comes up in patches, and only the near paddies show it. */
function plantRow(random: Random, pen: Deposit, row: Path, touch: Touch): void {
  if (touch.scale < 1) return;
  const isPlanted = ({ x, y }: Point): boolean => noise(x / 260, y / 140) > 0;
  for (const foot of resample(row, 20).filter(isPlanted)) {
    drawSeedling(random, pen, near(random, foot, 1.5), touch);
  }
}

/** A flooded paddy mirrors the sky, and so shines at night. */
function floodOn(sheet: Sheet): Deposit {
  return together(into(sheet.mist), waterOn(sheet));
}

export function paintTerraces(sheet: Sheet, terraces: Terraces, random: Random): void {
  const { highest, lowest, count, step } = terraces;
  const box = boxAround([...highest, ...lowest], 100);
  const veil = mistVeil(random, box, terraces);
  const touch = touchAt(terraces);
  const seed = noiseSeed(random);
  // The banks are dark in the gullies and all but lost on the spurs, or they read as stripes.
  const shade = softPlateOf(
    box,
    (x, y) =>
      veil[indexAt(x, y)] *
      mix(0.14, 1.8, smooth(-0.45, 0.45, noise((x + y * 0.4) / 230 + seed, y / 330))),
  );
  const pen = veiled(together(inkOn(sheet, 0.75), into(sheet.turf, 0.45)), shade);
  for (let level = count - 1; level >= 0; level--) {
    const own = random.fork(level);
    const share = (level + own.between(-0.3, 0.3)) / (count - 1);
    const lip = lipAt(terraces, share, seed);
    castShadow(own, pen, lip, step, touch);
    const stretches = stretchesOf(own, lip);
    for (const stretch of stretches) {
      drawBank(own, scaled(pen, own.between(0.3, 1.3)), stretch, step * own.between(0.5, 2), touch);
    }
    const paddy = own.chance(FLOODED_SHARE) ? floodOn(sheet) : veiled(cropOn(sheet, own), shade);
    fillShape(veiled(together(landOn(sheet), paddy), veil), lip);
    for (const stretch of stretches) drawLip(own, pen, stretch, touch);
    for (const across of RICE_ROWS) {
      plantRow(own, pen, lipAt(terraces, share - across / count, seed), touch);
    }
  }
}
