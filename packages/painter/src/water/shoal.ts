import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { type Deposit, into, scaled, together } from '../ink/deposit';
import { near, pointBetween } from '../ink/geometry';
import { inkOn, landOn } from '../ink/marks';
import { noise } from '../ink/noise';
import { mix, times } from '../ink/numbers';
import { curve, type Path, pointAlong, resample, shift } from '../ink/path';
import { PRESSURE } from '../ink/pressure';
import { fillShape, outlineBetween } from '../ink/shape';
import type { Sheet } from '../ink/sheet';
import { dot } from '../ink/touches';
import { soak } from '../ink/wash';
import { drawInBreaths } from '../land/brushwork';
import { dotMoss } from '../land/scrub';
import { type Inked, type Touch, touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';

/** A broad flat of sand that the tide has left, seen from above. It is darkest where it is wet. */
export interface Shoal extends ElementBase<'shoal'>, Inked {
  /** Both run from its root to its tip. */
  farShore: Path;
  nearShore: Path;
  /** 0 is bare sand and 1 is all grass. */
  grassy?: number;
}

/** One pull of the brush along the sand. */
interface Drag {
  path: Path;
  /** From 0 on the far shore to 1 on the near one. */
  across: number;
  /** In pixels. */
  width: number;
}

const POINTS_IN_A_DRAG = 40;
/** Pixels of the shoal's depth at its root for each drag. */
const DRAG_SPACING = 14;
const SAND_BRUSH = { pressure: PRESSURE.leaf, wet: 1.5, dry: 0.3, runOut: 0.3, pulse: 0.5 };

function dragsOf(random: Random, shoal: Shoal, scale: number): Drag[] {
  const [far, close] = [shoal.farShore, shoal.nearShore].map((shore) => resample(curve(shore), 8));
  const depthAt = (share: number): number => pointAlong(close, share).y - pointAlong(far, share).y;
  const count = Math.ceil(depthAt(0) / DRAG_SPACING / scale);
  return times(count + 1, (turn) => {
    const across = turn / count;
    const to = Math.min(1, random.between(0.4, 1.25));
    const from = Math.max(0, to - random.between(0.45, 0.9));
    const path = times(POINTS_IN_A_DRAG, (step) => {
      const share = mix(from, to, step / (POINTS_IN_A_DRAG - 1));
      const { x, y } = pointBetween(pointAlong(far, share), pointAlong(close, share), across);
      return { x, y: y + 13 * scale * noise(x / 170, y / 60) };
    });
    const width = (8 + depthAt((from + to) / 2) * 0.2) * random.between(0.6, 1.3);
    return { path, across, width };
  });
}

function washSand(sheet: Sheet, random: Random, shoal: Shoal, drags: Drag[]): void {
  const { grassy = 0 } = shoal;
  const sand = together(
    scaled(inkOn(sheet, 0.15), touchAt(shoal).ink),
    into(sheet.ochre, 1.3 - grassy),
    into(sheet.turf, 1.6 * grassy),
  );
  soak(sand, { radius: 4, dampness: 0.45 }, (wet) => {
    for (const { path, across, width } of drags) {
      const ink = mix(0.1, 0.3, across ** 4) * random.between(0.5, 1.4);
      stroke(random, wet, path, { ...SAND_BRUSH, width, ink, side: random.sign() * 0.8 });
    }
  });
}

/** A dry brush rubbed along a tide line, and the wrack and shells that it left. */
function markTide(
  random: Random,
  pen: Deposit,
  { path, width }: Drag,
  { ink, scale }: Touch,
): void {
  stroke(random, pen, path, {
    width: width * 0.7,
    ink: ink * random.between(0.1, 0.45),
    dry: 0.9,
    pulse: 0.8,
  });
  const middle = random.between(0.2, 0.8);
  for (let grains = random.between(0, 50); grains > 0; grains--) {
    const place = near(random, pointAlong(path, middle + random.spread(0.08)), 10, 5 * scale);
    dot(random, pen, place, {
      size: scale * random.between(1.3, 3.6),
      ink: ink * random.between(0.2, 1.1),
    });
  }
}

function drawWaterline(
  random: Random,
  pen: Deposit,
  { path, width }: Drag,
  { ink, scale }: Touch,
): void {
  const edge = shift(path.slice(POINTS_IN_A_DRAG * random.between(0.2, 0.6)), 0, width * 0.2);
  drawInBreaths(random, pen, edge, { width: 4 * scale, ink: 1.1 * ink, dry: 0.45 });
  dotMoss(random, pen, random.pick(edge), { size: 7 * scale, ink: 1.7 * ink, count: 7 });
}

export function paintShoal(sheet: Sheet, shoal: Shoal, random: Random): void {
  const { farShore, nearShore } = shoal;
  const touch = touchAt(shoal);
  const drags = dragsOf(random, shoal, touch.scale);
  const land = landOn(sheet);
  fillShape(land, outlineBetween(curve(farShore), curve(nearShore)), 0.6);
  for (const { path, width } of drags) {
    stroke(random, land, path, { width, ink: 0.8, pressure: PRESSURE.leaf });
  }

  washSand(sheet, random, shoal, drags);
  for (const drag of drags) {
    if (random.chance(0.6)) markTide(random, inkOn(sheet, 0.3), drag, touch);
    if (random.chance(drag.across ** 5)) drawWaterline(random, inkOn(sheet, 0.8), drag, touch);
  }
}
