import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { into, scaled, together } from '../ink/deposit';
import { near, type Point, pointBetween } from '../ink/geometry';
import { farToNear } from '../ink/ground';
import { inkOn, landOn } from '../ink/marks';
import { times } from '../ink/numbers';
import { curve, type Path, pointAlong, resample, shift } from '../ink/path';
import { PRESSURE } from '../ink/pressure';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import type { ElementBase } from '../scenes/element';
import { drawInBreaths } from './brushwork';
import { dotMoss } from './scrub';
import { type Inked, touchAt } from './touch';

/** A low spit, shoal or far shore: overlapping tongues, each one flat drag of the brush. */
export interface Sandbar extends ElementBase<'sandbar'>, Inked {
  /** Its root and its tip. */
  from: Point;
  to: Point;
  /** The height of one tongue on the page, in pixels. */
  thickness: number;
  /** 0 is bare sand and 1 is all grass. */
  grassy?: number;
}

const LESSER_TONGUES = 5;

function tongueOf(
  random: Random,
  { from, to, thickness }: Sandbar,
  start: number,
  end: number,
): Path {
  const spine = [pointBetween(from, to, start), pointBetween(from, to, end)];
  return curve(
    resample(spine, 70).map((point) => near(random, point, 0, Math.sqrt(thickness) * 0.5)),
  );
}

function layTongue(
  sheet: Sheet,
  random: Random,
  tongue: Path,
  width: number,
  sandbar: Sandbar,
): void {
  const { from, to, grassy = 0.7 } = sandbar;
  const { ink } = touchAt(sandbar);
  const brush = { width, pulse: 0.25, pressure: PRESSURE.leaf };
  const side = Math.sign(from.x - to.x) * 0.9;
  stroke(random, landOn(sheet), tongue, { ...brush, ink: 0.85 });
  const sand = together(
    scaled(inkOn(sheet, 0.15), ink * (0.14 + 0.36 * grassy)),
    into(sheet.ochre, 0.34 - 0.2 * grassy),
    into(sheet.turf, 0.7 * grassy),
  );
  soak(sand, { radius: 3, dampness: 0.5 }, (wet) => {
    stroke(random, wet, tongue, { ...brush, ink: 1, wet: 1.5, dry: 0.3, side });
  });
  stroke(random, inkOn(sheet, 0.4), tongue, { ...brush, ink: 0.4 * ink, dry: 0.8, side });
}

export function paintSandbar(sheet: Sheet, sandbar: Sandbar, random: Random): void {
  const { thickness, grassy = 0.7 } = sandbar;
  const { ink, scale } = touchAt(sandbar);
  const lesser = times(LESSER_TONGUES, () => {
    const end = random.between(0.35, 1);
    const tongue = tongueOf(random, sandbar, Math.max(0, end - random.between(0.25, 0.6)), end);
    return shift(tongue, 0, random.between(-0.4, 1.3) * thickness);
  });
  const tongues = [tongueOf(random, sandbar, 0, 0.92), ...lesser];
  const pen = inkOn(sheet, 0.8);
  for (const tongue of farToNear(tongues, ([root]) => root.y)) {
    const width = thickness * random.between(0.9, 1.3);
    layTongue(sheet, random, tongue, width, sandbar);
    const shore = resample(tongue, 8).map(({ x, y }, step, all) => ({
      x,
      y: y + 0.46 * width * PRESSURE.leaf(step / all.length),
    }));
    drawInBreaths(random, pen, shore.slice(shore.length * random.between(0, 0.4)), {
      width: 3.6 * scale,
      ink: 1.2 * ink,
      dry: 0.4,
    });
    const moss = { size: 5.5 * scale, ink: 1.5 * ink, count: 9 * grassy };
    dotMoss(random, pen, pointAlong(tongue, random.between(0.15, 0.7)), moss);
  }
}
