import { stroke } from '../../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../../ink/deposit';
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
import { lobeOf } from '../hills/lobe';
import { dotMoss } from '../scrub';
import { type Touch, touchAt } from '../touch';
import { cropOn } from './crops';
import { levelRows } from './rows';

/** A hill cut into rice paddies. Hide its foot with `fade`, nearer land or the page's edge. */
export interface Terraces extends ElementBase<'terraces'>, Mist {
  /** From its left foot, over one summit, to its right foot. */
  ridge: Path;
  /** From one paddy to the next, in pixels. */
  step: number;
  ink?: number;
}

/** The bank under a paddy's lip: a wet band, combed downward, under a line and some weeds. */
function drawWall(
  random: Random,
  pen: Deposit,
  lip: Path,
  height: number,
  { ink, scale }: Touch,
): void {
  const length = lengthOf(lip);
  const band = { width: height, pressure: PRESSURE.even, pulse: 0.7, side: 0.6 };
  stroke(random, pen, shift(lip, 0, height / 2), {
    ...band,
    ink: ink * random.between(0.35, 0.8),
    wet: 2,
    dry: 0.3,
  });
  for (let count = length / 9; count > 0; count--) {
    const top = pointAlong(lip, random.between(0, 1));
    const foot = { x: top.x + random.spread(2), y: top.y + height * random.between(0.4, 1.1) };
    stroke(random, pen, [top, foot], {
      width: random.between(2, 7) * scale,
      ink: ink * random.between(0.15, 0.6),
      dry: 0.55,
    });
  }
  drawInBreaths(random, pen, lip, { width: 4 * scale, ink: 1.4 * ink, dry: 0.35 });
  for (let count = length / 260; count > 0; count--) {
    dotMoss(random, pen, pointAlong(lip, random.between(0, 1)), {
      size: 6.5 * scale,
      ink: 1.7 * ink,
      count: random.between(3, 12),
    });
  }
}

export function paintTerraces(sheet: Sheet, terraces: Terraces, random: Random): void {
  const { ridge, step } = terraces;
  const box = boxAround(ridge, 200);
  const veil = mistVeil(random, box, terraces);
  const touch = touchAt(terraces);
  const lips = levelRows(random, lobeOf(resample(curve(ridge), 3)), step);
  // The walls are dark in the gullies and all but lost on the spurs, or they read as stripes.
  const seed = random.between(0, 200);
  const shade = softPlateOf(
    box,
    (x, y) =>
      veil[indexAt(x, y)] *
      mix(0.2, 1.5, smooth(-0.45, 0.45, noise((x + y * 0.4) / 230 + seed, y / 330))),
  );
  const pen = veiled(together(inkOn(sheet, 0.75), scaled(into(sheet.turf), 0.8)), shade);
  const gloom = veiled(inkOn(sheet, 0), shade);
  for (const lip of lips.toReversed()) {
    const [left, right] = [lip[0], pointAlong(lip, 1)];
    const back = {
      x: (left.x + right.x) / 2,
      y: left.y - Math.min(step * 2, (right.x - left.x) * 0.06),
    };
    const paddy = [
      ...lip,
      ...curve([
        right,
        { x: right.x - step, y: right.y - step * 0.35 },
        back,
        { x: left.x + step, y: left.y - step * 0.35 },
        left,
      ]),
    ];
    fillShape(veiled(together(landOn(sheet), cropOn(sheet, random)), veil), paddy);
    fillShape(gloom, paddy, 0.13 * touch.ink);
    const rounded = curve([
      { x: left.x + step, y: left.y - step * 0.35 },
      ...lip,
      { x: right.x - step, y: right.y - step * 0.35 },
    ]);
    drawWall(random, pen, resample(rounded, 6), step * random.between(0.28, 0.5), touch);
  }
}
