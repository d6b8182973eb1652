import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { into, together, veiled } from '../../ink/deposit';
import { near, type Point } from '../../ink/geometry';
import { foliageOn, inkOn, snowOn } from '../../ink/marks';
import { noise, noiseSeed } from '../../ink/noise';
import { clamp, mix } from '../../ink/numbers';
import {
  curve,
  headingAlong,
  lengthOf,
  type Path,
  pointAlong,
  resample,
  shift,
} from '../../ink/path';
import { boxAround, eachPixel, indexAt, type Plate } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { dab, dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import type { ElementBase } from '../../scenes/element';
import { type BonelessHill, raiseHill } from '../hills/boneless';
import type { Lobe } from '../hills/lobe';
import { touchAt } from '../touch';

/** A rounded hill, with hedges of tea that follow its slope. */
export interface TeaHill extends ElementBase<'teaHill'>, BonelessHill {
  /** From one hedge to the next, in pixels. */
  step: number;
}

interface Hedge {
  path: Path;
  /** In pixels. */
  height: number;
}

interface Bush extends Point {
  height: number;
  /** The slope of its hedge, in radians. */
  angle: number;
  ink: number;
}

/** Tea is evergreen, so only its tips change. */
const TIPS = { spring: '#8fa566', summer: '#4a7355', autumn: '#8f8f4a' };

/** The first hedge is the skyline. Each one below is wider spaced, flatter and more wayward. */
function hedgesOf(random: Random, lobe: Lobe, step: number): Hedge[] {
  const seed = noiseSeed(random);
  const skyline = resample(curve(resample(lobe.ridge, 70)), 8);
  const hedges: Hedge[] = [];
  for (let drop = 0; drop < lobe.height;) {
    const down = drop / lobe.height;
    const gap = step * mix(0.85, 1.5, down) * random.between(0.85, 1.15);
    const path = skyline.map(({ x, y }) => ({
      x,
      y:
        y +
        drop -
        0.55 * down * (y - lobe.top) +
        Math.min(drop * 0.4, step * 1.1) * noise((x + drop) / 340 + seed, drop / 420),
    }));
    hedges.push({ path, height: gap * 0.52 });
    drop += gap;
  }
  return hedges;
}

/** The brush is loaded afresh after each gap, and pales until the next. */
function bushesOf(random: Random, { path, height }: Hedge, body: Plate, ink: number): Bush[] {
  const stride = height / lengthOf(path);
  const bushes: Bush[] = [];
  let load = 1;
  for (let share = 0; share < 1; share += stride * random.between(0.6, 1.1)) {
    load = mix(load, 0.45, 0.12);
    if (random.chance(0.13)) {
      share += stride * random.between(0.5, 2.4);
      load = random.between(1, 1.6);
    }
    const { x, y } = near(random, pointAlong(path, share), height * 0.14);
    const vigor = clamp(0.8 + 1.3 * noise(x / 260, y / 190), 0.2, 1.4);
    bushes.push({
      x,
      y,
      height: height * random.between(0.6, 1.3) * Math.sqrt(0.2 + load),
      angle: headingAlong(path, Math.min(share, 1)),
      ink: ink * load * vigor * body[indexAt(x, y + height / 2)],
    });
  }
  return bushes.filter((bush) => bush.ink > 0.03);
}

/** Dark leaves in a bush's shade, the year's new ones on top, and snow over those. */
function leafBush(sheet: Sheet, random: Random, { x, y, height, angle, ink }: Bush): void {
  const [pen, tips] = [inkOn(sheet, 0.8), foliageOn(sheet, TIPS)];
  for (let count = height * 0.2 * Math.min(1.3, ink + 0.2); count > 0; count--) {
    const leaf = {
      size: Math.sqrt(height) * random.between(0.8, 1.7),
      wet: 1,
      ink: ink * random.between(0.4, 1.5),
      angle: random.spread(0.8),
      stretch: 1.8,
    };
    dot(random, pen, near(random, { x, y: y + height * 0.2 }, height * 0.4, height * 0.2), leaf);
    if (random.chance(0.35)) continue;
    dot(random, tips, near(random, { x, y: y - height * 0.3 }, height * 0.4, height * 0.14), {
      ...leaf,
      ink: leaf.ink * 0.5,
    });
  }
  dab(
    random,
    snowOn(sheet),
    { x, y: y - height * 0.3 },
    { angle, length: height, width: height * 0.7, ink: 3 * ink },
  );
}

function paintHedge(sheet: Sheet, random: Random, bushes: Bush[]): void {
  const wash = together(inkOn(sheet, 0.5), into(sheet.indigo, 0.7), into(sheet.turf, 0.7));
  soak(wash, { radius: 6, dampness: 0.55 }, (wet) => {
    for (const bush of bushes) {
      const { height, angle, ink } = bush;
      dab(random, wet, bush, {
        angle,
        length: height * 1.4,
        width: height,
        ink: 0.5 * ink,
        side: -0.8,
        wet: 2.2,
        dry: 0.2,
        pulse: 0.5,
      });
    }
  });
  for (const bush of bushes) leafBush(sheet, random, bush);
}

export function paintTeaHill(sheet: Sheet, hill: TeaHill, random: Random): void {
  const { ink } = touchAt(hill);
  const { lobe, body } = raiseHill(sheet, random, hill, 0.04);
  // The season's colour is kept for the hedges.
  eachPixel(boxAround(lobe.ridge), (index) => {
    sheet.turf[index] *= 1 - 0.85 * Math.sqrt(body[index]);
  });
  const earth = veiled(together(inkOn(sheet, 0), into(sheet.ochre, 2)), body);
  for (const hedge of hedgesOf(random, lobe, hill.step)) {
    const { path, height } = hedge;
    stroke(random, earth, shift(path, 0, height * 0.7), {
      width: height,
      ink: 0.05 * ink,
      dry: 0.55,
    });
    const bushes = bushesOf(random, hedge, body, ink);
    if (bushes.length > 0) paintHedge(sheet, random, bushes);
  }
}
