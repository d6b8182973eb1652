import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { into, veiled } from '../../ink/deposit';
import { inkOn, landOn } from '../../ink/marks';
import { fractal, fractalSeed, kinked, noise, noiseSeed } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import { thirst } from '../../ink/paper';
import {
  bottomOf,
  curve,
  headingAlong,
  type Path,
  pointAlong,
  resample,
  roughen,
  topOf,
} from '../../ink/path';
import { type Box, boxAround, eachPixel, type Plate, plateOf, softPlateOf } from '../../ink/plate';
import { insideBy } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { bleed, puddles } from '../../ink/wash';
import type { ElementBase } from '../../scenes/element';
import { drawSkeleton, shadeGullies, skeletonOf } from './spurs';

/** Mountains without bones: one loaded brush along the ridge, drawn down with clear water. */
export interface FarRange extends ElementBase<'farRange'> {
  /** From left to right. The range has dissolved by its lowest point, so keep both ends low. */
  ridge: Path;
  /** Its density at the crest: 0.12 is barely there, and 0.4 is strong. */
  ink: number;
  indigo?: number;
  /** 1 is craggy and 0 is smooth. */
  rugged?: number;
  /** Gives it bones: wooded spurs this many pixels apart, from 50 far off to 180 near. */
  spurs?: number;
}

interface Silhouette {
  box: Box;
  /** How many pixels each place lies under the skyline. */
  insets: Plate;
  /** How much of the range stands clear of the mist, 0 to 1. */
  seen: Plate;
  seed: number;
}

/** How far the wash can run past the skyline, in pixels. */
const FURTHEST_CREEP = 12;

function insetsOf(random: Random, { ridge, rugged = 1 }: FarRange, box: Box): Plate {
  const seed = noiseSeed(random, 99);
  const floor = bottomOf(ridge) + 400;
  const outline = [
    ...roughen(random, curve(ridge, 0.24 - 0.14 * rugged, 1), { amount: 0.11 * rugged, grain: 36 }),
    { x: pointAlong(ridge, 1).x, y: floor },
    { x: ridge[0].x, y: floor },
  ];
  return softPlateOf(box, (x, y) => {
    const strayX = 7 * kinked(x / 50 + seed, y / 55) + 4 * kinked(x / 17, y / 21);
    const strayY = 10 * kinked(x / 30, y / 90 + seed);
    return (
      3 * fractal(x / 30, y / 30) + insideBy(outline, x + rugged * strayX, y + rugged * strayY)
    );
  });
}

function silhouetteOf(random: Random, range: FarRange): Silhouette {
  const box = boxAround(range.ridge, 60);
  const seed = fractalSeed(random);
  const foot = bottomOf(range.ridge);
  const rise = Math.min(420, (foot - topOf(range.ridge)) * 0.9);
  const seen = softPlateOf(box, (x, y) =>
    smooth(0, rise, foot - y - 0.3 * rise * Math.abs(fractal(x / 260 + seed, y / 160))),
  );
  return { box, insets: insetsOf(random, range, box), seen, seed };
}

/** Sweeps of the side of the brush, which hint at spurs. */
function drawDown(random: Random, wash: Plate, ridge: Path, seen: Plate): void {
  const crest = resample(ridge, 22);
  const reach = Math.min(220, (bottomOf(ridge) - topOf(ridge)) * 0.7);
  for (let count = crest.length; count > 0; count--) {
    const share = random.between(0, 1);
    const { x, y } = pointAlong(crest, share);
    const length = reach * random.between(0.35, 1);
    const drift = 0.33 * Math.sin(headingAlong(crest, share));
    stroke(
      random,
      veiled(into(wash), seen),
      [
        { x, y: y - 20 },
        { x: x + drift * length + random.spread(10), y: y + length },
      ],
      {
        width: random.between(25, 60),
        ink: random.between(0.06, 0.24),
        wet: 2,
        side: Math.sign(drift),
        pulse: 0.5,
      },
    );
  }
}

/** The smooth tone to aim for: deepest along the crest, and nothing at the foot. */
function toneOf({ box, insets, seen, seed }: Silhouette): Plate {
  return plateOf(box, (index, x, y) => {
    if (insets[index] < -FURTHEST_CREEP) return 0;
    const crest = 0.45 + 0.4 * Math.exp(-insets[index] / 45);
    return seen[index] * crest * (1 + 0.6 * fractal(x / 110, y / 300 + seed));
  });
}

function washOf(random: Random, tone: Plate, ridge: Path, { box, seen }: Silhouette): Plate {
  const wash = puddles(random, tone, box, { levels: [0.08, 0.22, 0.4, 0.6, 0.85], unrest: 0.8 });
  eachPixel(box, (index) => {
    wash[index] = mix(tone[index], wash[index], 0.45);
  });
  drawDown(random, wash, ridge, seen);
  bleed(random, wash, box, { radius: 5, dampness: 0.5 });
  return wash;
}

/** The skyline is crisp with a dried rim in some places, and melts into the sky in others. */
function printWash(sheet: Sheet, range: FarRange, wash: Plate, silhouette: Silhouette): void {
  const { ink, indigo = 0.09 } = range;
  const { box, insets, seen, seed } = silhouette;
  const [land, pen] = [landOn(sheet), inkOn(sheet, 0.12)];
  eachPixel(box, (index, x, y) => {
    if (insets[index] < -FURTHEST_CREEP || seen[index] === 0) return;
    const softness = 0.9 + 7 * smooth(0.1, 0.7, noise(x / 140 + seed, y / 140));
    const inset = insets[index] + thirst[index] * 1.1;
    const inside = smooth(-softness, softness, inset);
    const rim = (0.4 / softness) * Math.exp(-Math.max(0, inset) / 2.5);
    const amount = inside * wash[index] * (1 + rim + 0.07 * thirst[index]);
    land(index, inside * smooth(0, 0.7, seen[index]) * 0.8);
    pen(index, amount * ink);
    sheet.indigo[index] += amount * indigo;
    sheet.turf[index] += amount * ink * 0.5;
  });
}

export function paintFarRange(sheet: Sheet, range: FarRange, random: Random): void {
  const { ridge, ink, spurs } = range;
  const silhouette = silhouetteOf(random, range);
  const { box, insets, seen } = silhouette;
  const tone = toneOf(silhouette);
  const skeleton = spurs && skeletonOf(random.fork('spurs'), insets, box, spurs);
  if (skeleton) shadeGullies(tone, skeleton);
  printWash(sheet, range, washOf(random, tone, ridge, silhouette), silhouette);
  if (skeleton) drawSkeleton(sheet, random.fork('bones'), skeleton, { ink, seen });
}
