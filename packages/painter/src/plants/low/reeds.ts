import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, scaled } from '../../ink/deposit';
import { type Point, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import { headingAlong, lengthOf, type Path, pointAlong, shift, sideAlong } from '../../ink/path';
import { PRESSURE, taper } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase } from '../hand';
import { GREEN_TO_GOLD, HUES, LEAFY_SEASONS, pigmentOf } from '../leaves/pigments';
import { feetOf, type Stand } from '../scatter';

export interface BlownStand extends Stand {
  /** Radians that the tips are bowed; positive to the right. */
  wind?: number;
}

/** Green in spring and summer, and plumed in autumn and winter. */
export interface Reeds extends PlantBase<'reeds'>, BlownStand {}

/** The usual wind, in radians. */
export const BREEZE = 0.35;
/** Coloured leaves on each reed, and pairs of blades in each tuft of grass. */
export const NEW_GROWTH = { spring: 3, summer: 4, autumn: 2 };

function growStem(random: Random, foot: Point, { height, wind = BREEZE }: BlownStand): Path {
  return bowed(foot, {
    heading: UP + wind * 0.25 + random.spread(0.13),
    bend: wind * random.between(0.4, 1.5) + random.spread(0.12),
    length: height * random.between(0.3, 1),
  });
}

/** Most leaves stream the way that their stem is bowed. */
function drawReedLeaf(random: Random, deposit: Deposit, stem: Path): Path {
  const along = random.between(0.25, 0.92);
  const height = lengthOf(stem);
  const lee = sideAlong(stem, 1);
  const side = random.chance(0.8) ? lee : -lee;
  const leaf = bowed(pointAlong(stem, along), {
    heading: headingAlong(stem, along) + side * random.between(0.25, 0.7),
    bend: lee * random.between(0.1, 1.1),
    length: height * random.between(0.16, 0.36),
  });
  const brush = { width: 1.4 + height * 0.016, ink: random.between(0.6, 1.2), runOut: 0.3 };
  stroke(random, deposit, leaf, { ...brush, pressure: PRESSURE.leaf });
  return leaf;
}

function drawPlume(random: Random, deposit: Deposit, stem: Path): void {
  const heading = headingAlong(stem, 1);
  const length = 5 + lengthOf(stem) * 0.12;
  times(8, () => {
    const wisp = bowed(pointAlong(stem, random.between(0.9, 1)), {
      heading: heading + random.spread(0.2),
      bend: Math.sign(Math.cos(heading)) * random.between(0.3, 1.4),
      length: length * random.between(0.6, 1.2),
    });
    stroke(random, deposit, wisp, { width: 1 + length * 0.1, ink: 0.3, dry: 0.45, wet: 0.8 });
  });
}

function brushReed(hand: Hand, stem: Path, strength: number): void {
  const { random } = hand;
  const ink = scaled(hand.line, hand.tone * strength);
  const width = 1.3 + lengthOf(stem) * 0.007;
  for (const season of LEAFY_SEASONS) {
    const pigment = pigmentOf(hand, season, GREEN_TO_GOLD[season]);
    times(NEW_GROWTH[season], () =>
      drawReedLeaf(random, scaled(pigment, 0.25 + strength * 0.45), stem),
    );
  }
  stroke(random, ink, stem, { width, ink: 1, pressure: taper(0.35), dry: 0.2, pulse: 0.5 });
  times(random.between(1, 2.4), () => {
    const leaf = drawReedLeaf(random, ink, stem);
    stroke(random, hand.snow, shift(leaf.slice(3), 0, -width * 1.5), {
      width: width * 1.6,
      ink: 1.4,
    });
  });
  if (random.chance(0.4)) return;
  drawPlume(random, pigmentOf(hand, 'autumn', HUES.ochre), stem);
  drawPlume(random, pigmentOf(hand, 'winter', HUES.withered), stem);
}

export function paintReeds(sheet: Sheet, reeds: Reeds, random: Random): void {
  const hand = handFor(sheet, reeds, random);
  feetOf(hand, reeds).forEach((foot, turn) => {
    const forward = (turn + 1) / reeds.count;
    const root = { x: foot.x, y: foot.y + reeds.height * 0.08 * forward };
    brushReed(hand, growStem(random, root, reeds), mix(0.3, 1.7, forward * forward));
  });
}
