import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { near, type Point } from '../../ink/geometry';
import { noise, noiseSeed } from '../../ink/noise';
import { mix, times } from '../../ink/numbers';
import { type Path, pointAlong, resample } from '../../ink/path';
import { taper } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { type Hand, handFor, type PlantBase } from '../hand';
import { LEAF_MANNERS } from '../leaves/leafMarks';
import { HUES, LEAFY_SEASONS, type LeafySeason, pigmentOf } from '../leaves/pigments';
import type { Stand } from '../scatter';
import type { Limb } from '../wood/limb';

/** They hang from their line, and `height` is how far. Wisteria in spring, and red in autumn. */
export interface Vines extends PlantBase<'vines'>, Stand {}

const YEAR = {
  spring: { hue: HUES.wisteria, manner: LEAF_MANNERS.petals },
  summer: { hue: HUES.jade, manner: LEAF_MANNERS.hanging },
  autumn: { hue: HUES.cinnabar, manner: LEAF_MANNERS.star },
};

interface Strand {
  path: Path;
  /** In pixels. */
  length: number;
  seed: number;
}

function leafStrand(hand: Hand, { path, length, seed }: Strand, season: LeafySeason): void {
  const { random } = hand;
  const { hue, manner } = YEAR[season];
  const color = pigmentOf(hand, season, hue);
  const leaf = 6 + Math.sqrt(length) * 0.45;
  times((1.7 * length) / (leaf * manner.gap), () => {
    const along = random.between(0, 1);
    if (noise((along * length) / 45, seed + 5) < -0.1) return;
    const load = { color, size: leaf * mix(1.15, 0.7, along), ink: random.between(0.3, 1.3) };
    manner.mark(random, near(random, pointAlong(path, along), leaf * mix(0.7, 0.2, along)), load);
  });
}

function hangStrand(hand: Hand, from: Point, length: number): void {
  const { random, tone } = hand;
  const seed = noiseSeed(random, 99);
  const path = times(3 + length / 4, (step) => {
    const sway = Math.min(step * 1.5, 11) * noise(step / 12, seed) + 2 * noise(step / 2.5, seed);
    return { x: from.x + sway, y: from.y + step * 4 };
  });
  const ink = tone * random.between(0.6, 1.7);
  stroke(random, hand.line, path, { width: 2.4, ink, pressure: taper(0.35), dry: 0.3, pulse: 0.9 });
  for (const season of LEAFY_SEASONS) leafStrand(hand, { path, length, seed }, season);
}

/** Hangs a few strands from each of a tree's boughs. */
export function drapeVines(hand: Hand, boughs: Limb[]): void {
  const { random } = hand;
  for (const { spine, length } of boughs) {
    const hold = random.between(0.2, 0.5);
    times(random.between(2, 4), () => {
      const from = pointAlong(spine, hold + random.spread(0.1));
      hangStrand(hand, from, length * random.between(0.2, 0.7));
    });
  }
}

export function paintVines(sheet: Sheet, vines: Vines, random: Random): void {
  const hand = handFor(sheet, vines, random);
  const ledge = resample(vines.along, 4);
  times(vines.count, () => {
    const from = pointAlong(ledge, random.between(0, 1));
    hangStrand(hand, from, vines.height * random.between(0.3, 1));
  });
}
