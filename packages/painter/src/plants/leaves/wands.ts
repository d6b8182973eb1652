import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { DOWN, type Point, toward } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { clamp, mix, sideInTurn, times } from '../../ink/numbers';
import { headingAlong, lengthOf, type Path, pointAlong, shift, sideAlong } from '../../ink/path';
import { PRESSURE, taper } from '../../ink/pressure';
import { soak } from '../../ink/wash';
import type { Hand } from '../hand';
import type { Limb } from '../wood/limb';
import { GREEN_TO_GOLD, type LeafySeason, pigmentOf } from './pigments';

export interface Wand {
  path: Path;
  /** From 0 at the back of the tree, where it is pale, to 1 at the front. */
  forward: number;
}

interface Hang {
  /** The tree's height in pixels. */
  height: number;
  wind: number;
  /** The y of the tree's foot, which no wand reaches. */
  floor: number;
}

/** `leaf` is a share of the usual length, and `gap` is in leaves. `wash` is ink. */
export const LEAFING = {
  spring: { leaf: 0.8, gap: 0.65, ink: 1.2, wash: 0.06 },
  summer: { leaf: 1.05, gap: 0.45, ink: 1.25, wash: 0.08 },
  autumn: { leaf: 0.9, gap: 0.75, ink: 1.25, wash: 0.06 },
};

const WAND_STEPS = 60;
/** In pixels. Wands within one gust sway together. */
const GUST_SIZE = 230;

/** A wand leaves its rod upward, arches over, and then hangs with the wind. */
function letFall(random: Random, from: Point, side: number, hang: Hang): Path {
  const room = (hang.floor - from.y) * random.between(0.7, 0.98);
  const length = Math.min(room, hang.height * random.between(0.3, 0.66));
  const arch = hang.height * random.between(0.018, 0.06);
  const lift = side * random.between(0.7, 2);
  const stray = random.spread(0.05);
  const path = [from];
  for (let step = 0; step < WAND_STEPS; step++) {
    const { x, y } = path[step];
    const along = step / WAND_STEPS;
    const gust = noise(x / GUST_SIZE, y / GUST_SIZE);
    const blown = hang.wind * along * (1.5 + gust) + 0.12 * gust + stray;
    const swing = mix(blown, lift, Math.exp(-(((along * length) / arch / 1.6) ** 1.3)));
    path.push(toward(path[step], DOWN - swing, length / WAND_STEPS));
  }
  return path;
}

export function hangWands(random: Random, rod: Limb, hang: Hang): Wand[] {
  const outward = sideAlong(rod.spine, 0.9);
  const forward = random.between(0, 1);
  const tress = { ...hang, height: hang.height * random.between(0.55, 1.1) };
  const bearing = Math.min(0.75, (hang.height * 0.16) / rod.length);
  return times(Math.min(5, 3 + hang.height / 450), (turn) => {
    const from = pointAlong(rod.spine, turn === 0 ? 1 : 1 - random.between(0, bearing));
    const side = turn === 0 || random.chance(0.72) ? outward : -outward;
    return {
      path: letFall(random, from, side, tress),
      forward: clamp(forward + random.spread(0.2)),
    };
  });
}

export function leafWands(
  hand: Hand,
  wands: Wand[],
  season: LeafySeason,
  summerLeaf: number,
): void {
  const { random } = hand;
  const { gap, ink, wash } = LEAFING[season];
  const leaf = summerLeaf * LEAFING[season].leaf;
  const pigment = pigmentOf(hand, season, GREEN_TO_GOLD[season]);
  soak(pigment, { radius: Math.ceil(summerLeaf * 0.35), dampness: 0.65 }, (wet) => {
    for (const { path } of wands) {
      const brush = { width: summerLeaf * 1.3, ink: wash * random.between(0.3, 1.2), pulse: 0.6 };
      stroke(random, wet, path.slice(6, -4), brush);
    }
  });
  for (const { path, forward } of wands) {
    times(lengthOf(path) / (leaf * gap), (turn) => {
      const along = random.between(0.1, 1);
      const from = pointAlong(path, along);
      if (noise(from.x / (summerLeaf * 3), from.y / (summerLeaf * 4)) < -0.3) return;
      const heading = headingAlong(path, Math.max(along, 0.5));
      const angle = heading + sideInTurn(turn) * random.between(0.08, 0.5);
      stroke(random, pigment, [from, toward(from, angle, leaf * random.between(0.7, 1.3))], {
        width: 1 + leaf * random.between(0.08, 0.16),
        ink: ink * mix(0.3, 1.5, forward ** 2) * random.between(0.5, 1.3),
        pressure: PRESSURE.leaf,
      });
    });
  }
}

export function drawWand(
  { random, line, snow, tone }: Hand,
  { path, forward }: Wand,
  width: number,
): void {
  const ink = tone * mix(0.22, 1.15, forward ** 2);
  stroke(random, snow, shift(path.slice(0, 13), 0, -width * 1.4), { width: width * 2.2, ink: 1.4 });
  stroke(random, line, path, {
    width,
    ink,
    pressure: taper(0.3),
    dry: 0.1,
    runOut: 0.3,
    pulse: 0.5,
  });
}

/** Thin ink stands for the wands that are too fine to draw, and gives a bare willow body. */
export function hazeWands({ random, shade, tone }: Hand, wands: Wand[], height: number): void {
  const width = Math.sqrt(height) * 1.1;
  soak(shade, { radius: Math.ceil(width * 0.2), dampness: 0.5 }, (wet) => {
    for (const { path, forward } of wands) {
      const brush = { width, ink: Math.sqrt(tone) * 0.07 * forward, dry: 0.3, runOut: 0.5 };
      stroke(random, wet, path.slice(5), brush);
    }
  });
}
