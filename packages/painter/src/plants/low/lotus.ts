import { type Season, SEASONS } from '@mistleaf/almanac/solarTerms/season';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, near, type Point, toward, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import { headingAlong, lengthOf, type Path, pointAlong } from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase } from '../hand';
import { HUES, pigmentOf } from '../leaves/pigments';
import { feetOf, type Stand } from '../scatter';
import { turnBetween } from '../wood/limb';
import { drawLotusFlower, drawPod } from './lotusFlowers';
import { floatLeaf, hangLeaf, splashLeaf } from './lotusLeaves';

/** Its line lies on the water, and its count is of leaves. It flowers in summer, and dies back. */
export interface Lotus extends PlantBase<'lotus'>, Stand {
  /** Radians that stalks and leaves are blown; positive to the right. */
  wind?: number;
}

interface Plant {
  stalk: Path;
  /** Of its leaf, in pixels. */
  radius: number;
  ink: number;
}

/** `standing` is the share in full leaf, `growth` their size, and `floating` the pads by each. */
const YEAR = {
  spring: { hues: [HUES.sprout], standing: 0.8, growth: 0.7, floating: 3 },
  summer: { hues: [HUES.jade, HUES.indigo], standing: 1, growth: 1, floating: 2 },
  autumn: { hues: [HUES.ochre, HUES.gamboge], standing: 0.65, growth: 0.95, floating: 1 },
  winter: { hues: [HUES.withered], standing: 0, growth: 0.85, floating: 0 },
};

/** One flower, or its pod, to this many leaves. */
const LEAVES_TO_A_FLOWER = 2.6;

function growStalk(random: Random, foot: Point, length: number, wind: number): Path {
  const heading = UP + wind * 0.3 + random.spread(0.14);
  return bowed(foot, { heading, bend: wind + random.spread(0.3), length });
}

/** One slow line, pricked with dots. */
function drawStalk(random: Random, pigment: Deposit, { stalk, radius, ink }: Plant): void {
  const width = 1.2 + radius * 0.034;
  stroke(random, pigment, stalk, {
    width,
    ink: 0.5 + ink * 0.7,
    pressure: PRESSURE.even,
    dry: 0.3,
  });
  times(lengthOf(stalk) / 26, () => {
    const prickle = near(random, pointAlong(stalk, random.between(0, 1)), width * 0.7);
    dot(random, pigment, prickle, { size: width * 0.45, ink: 2, wet: 0 });
  });
}

function raiseLeaf(random: Random, pigment: Deposit, plant: Plant): void {
  const { stalk, radius, ink } = plant;
  const tilt = turnBetween(UP, headingAlong(stalk, 1)) * 0.7 + random.spread(0.18);
  const openness = random.between(0.22, 0.62);
  drawStalk(random, pigment, { ...plant, stalk: stalk.slice(0, -1) });
  splashLeaf(random, pigment, { center: pointAlong(stalk, 1), radius, openness, tilt }, ink);
}

/** The stalk snaps, and its top falls toward the water with or without its leaf. */
function breakLeaf(random: Random, pigment: Deposit, plant: Plant): void {
  const standing = plant.stalk.slice(0, -1);
  const snap = pointAlong(standing, 1);
  const keepsLeaf = random.chance(0.5);
  const fall = lengthOf(standing) * (keepsLeaf ? random.between(0.1, 0.3) : random.between(0.5, 1));
  const end = toward(snap, DOWN + random.sign() * random.between(0.4, 0.9), fall);
  drawStalk(random, pigment, { ...plant, stalk: [...standing, end] });
  if (keepsLeaf) hangLeaf(random, pigment, end, plant.radius * random.between(0.6, 1));
}

function paintLeaves(hand: Hand, plants: Plant[], season: Season): void {
  const { random } = hand;
  const { hues, standing, growth, floating } = YEAR[season];
  const pigments = hues.map((hue) => pigmentOf(hand, season, hue));
  for (const [turn, { stalk, radius, ink }] of plants.entries()) {
    const pigment = random.pick(pigments);
    const grown = {
      stalk: stalk.slice(0, Math.ceil(stalk.length * growth)),
      radius: radius * growth,
      ink,
    };
    times(floating, () => {
      const center = near(random, stalk[0], radius, radius * 0.22);
      floatLeaf(random, pigment, center, radius * random.between(0.4, 1));
    });
    if (turn >= plants.length * (1 - standing)) raiseLeaf(random, pigment, grown);
    else if (season !== 'spring') breakLeaf(random, pigment, grown);
  }
}

/** It holds a flower in summer, and then nods under the pod. */
function paintFlowerStalk(hand: Hand, plant: Plant): void {
  const { random } = hand;
  drawStalk(random, pigmentOf(hand, 'summer', HUES.jade), plant);
  const nod = {
    heading: headingAlong(plant.stalk, 1),
    bend: random.spread(1.1),
    length: plant.radius * 0.4,
  };
  const neck = bowed(pointAlong(plant.stalk, 1), nod);
  for (const season of ['autumn', 'winter'] as const) {
    const pigment = pigmentOf(hand, season, HUES.withered);
    drawStalk(random, pigment, { ...plant, stalk: [...plant.stalk, ...neck] });
    drawPod(random, pigment, neck, plant.radius * random.between(0.2, 0.3));
  }
}

export function paintLotus(sheet: Sheet, lotus: Lotus, random: Random): void {
  const { height, count, wind = 0 } = lotus;
  const hand = handFor(sheet, lotus, random);
  const feet = feetOf(hand, lotus).map((foot) => near(random, foot, 0, height * 0.03));
  const plants = feet.map((foot, turn) => ({
    stalk: growStalk(random, foot, height * random.between(0.15, 0.85), wind),
    radius: 14 + height * random.between(0.12, 0.27),
    ink: mix(0.45, 1.6, ((turn + 1) / count) ** 2),
  }));
  const flowers = feet.slice(0, Math.ceil(count / LEAVES_TO_A_FLOWER)).map((foot) => ({
    stalk: growStalk(random, foot, height * random.between(0.5, 1), wind * 0.6),
    radius: 12 + height * random.between(0.13, 0.18),
    ink: 0.8,
  }));
  for (const flower of flowers) paintFlowerStalk(hand, flower);
  for (const season of SEASONS) paintLeaves(hand, plants, season);
  for (const { stalk, radius } of flowers)
    drawLotusFlower(hand, pointAlong(stalk, 1), radius * 0.68);
}
