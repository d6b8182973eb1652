import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, scaled } from '../../ink/deposit';
import { DOWN, near, type Point, toward, turnBetween, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import {
  curve,
  headingAlong,
  lengthOf,
  type Path,
  pointAlong,
  resample,
  shift,
} from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase } from '../hand';
import { HUES, LEAFY_SEASONS, pigmentOf } from '../leaves/pigments';
import { feetOf, type Stand } from '../scatter';
import { drawLotusFlower, drawPod, type LotusFlower } from './lotusFlowers';
import { floatLeaf, foldLeaf, hangLeaf, splashLeaf } from './lotusLeaves';

/** Its line lies on the water, and its count is of leaves. It flowers in summer, and dies back. */
export interface Lotus extends PlantBase<'lotus'>, Stand {
  /** Radians that stalks and leaves are blown; positive to the right. */
  wind?: number;
}

interface LotusLeaf {
  /** From the water to the leaf, which tilts with it. */
  stalk: Path;
  /** In pixels. */
  radius: number;
  /** Its height over its width, as seen. */
  openness: number;
  ink: number;
}

interface Bed {
  /** From the back to the front. */
  leaves: LotusLeaf[];
  flowers: LotusFlower[];
}

/** Lotus at arm's length, drawn stalk by stalk. */
export interface NearLotus extends PlantBase<'nearLotus'>, Bed {}

const SERE = { pale: HUES.gamboge.pale, pure: '#7f6238', deep: HUES.withered.deep };

/** `growth` and `ink` are shares of a summer leaf's, and `floating` counts the pads by each. */
const YEAR = {
  spring: { hue: HUES.sprout, growth: 0.8, ink: 1.15, floating: 3 },
  summer: { hue: HUES.indigo, growth: 1, ink: 1, floating: 2 },
  autumn: { hue: SERE, growth: 0.92, ink: 1, floating: 1 },
};

/** One flower, or its pod, to this many leaves. */
const LEAVES_TO_A_FLOWER = 3.4;

/** One slow line, pricked with dots. */
function drawStalk(random: Random, deposit: Deposit, stalk: Path): void {
  const width = Math.sqrt(lengthOf(stalk)) * 0.3;
  stroke(random, deposit, stalk, { width, ink: 1, pressure: PRESSURE.even, dry: 0.36, side: 0.5 });
  times(lengthOf(stalk) / 34, () => {
    const prickle = near(random, pointAlong(stalk, random.between(0, 1)), width * 0.7);
    dot(random, deposit, prickle, { size: width * 0.42, ink: 2.2, wet: 0 });
  });
}

/** An older stalk beside the living one has snapped, and its top has fallen to the water. */
function snapStalk(hand: Hand, { stalk, radius, ink }: LotusLeaf): void {
  const { random } = hand;
  const foot = near(random, stalk[0], radius * 0.5, radius * 0.05);
  const length = Math.min(lengthOf(stalk), radius * 2) * random.between(0.4, 0.9);
  const side = random.sign();
  const snap = toward(foot, UP + side * random.between(0.05, 0.45), length);
  const end = toward(snap, DOWN - side * random.between(0.3, 0.8), length * random.between(0.5, 1));
  for (const season of ['autumn', 'winter'] as const) {
    const pigment = scaled(pigmentOf(hand, season, HUES.withered), 0.3 + ink * 0.6);
    drawStalk(random, pigment, [foot, snap, end]);
  }
}

function paintLeaf(hand: Hand, leaf: LotusLeaf): void {
  const { random } = hand;
  const { stalk, radius } = leaf;
  const tilt = turnBetween(UP, headingAlong(stalk, 1)) * 0.7;
  const disc = { ...leaf, center: pointAlong(stalk, 1), tilt };
  for (const season of LEAFY_SEASONS) {
    const { hue, growth, ink, floating } = YEAR[season];
    const pigment = pigmentOf(hand, season, hue);
    times(floating, () => {
      const center = near(random, stalk[0], radius * 0.8, radius * 0.15);
      floatLeaf(random, pigment, center, Math.sqrt(radius) * random.between(4, 10));
    });
    splashLeaf(random, pigment, { ...disc, radius: radius * growth, ink: leaf.ink * ink });
  }
  const ribs = foldLeaf(random, disc.center, radius * 0.95);
  hangLeaf(random, pigmentOf(hand, 'winter', HUES.withered), ribs, disc);
  for (const shoulder of [ribs[0], ribs[ribs.length - 1]]) {
    const cap = shift(shoulder.slice(0, shoulder.length * 0.65), 0, -radius * 0.08);
    stroke(random, hand.snow, cap, {
      width: radius * 0.17,
      ink: 1.5,
      pressure: PRESSURE.nail,
      pulse: 0.6,
      wet: 1,
    });
  }
}

/** A bud in spring, a flower in summer, and then a pod. */
function paintFlower(hand: Hand, flower: LotusFlower): void {
  const { random } = hand;
  const { stalk, size } = flower;
  const pod = size * 0.45;
  drawLotusFlower(hand, 'spring', { stalk, size: size * 0.75, stage: 'bud' });
  drawLotusFlower(hand, 'summer', flower);
  for (const season of ['autumn', 'winter'] as const) {
    drawPod(random, pigmentOf(hand, season, HUES.withered), stalk, pod);
  }
  const heading = headingAlong(stalk, 1);
  const cap = { size: pod * 0.45, ink: 1.5, angle: heading + DOWN, stretch: 2.6 };
  dot(random, hand.snow, toward(pointAlong(stalk, 1), heading, pod * 1.25), cap);
}

function paintBed(hand: Hand, { leaves, flowers }: Bed): void {
  const { random, line, tone } = hand;
  for (const leaf of leaves) snapStalk(hand, leaf);
  for (const { stalk } of flowers) drawStalk(random, scaled(line, tone * 0.8), stalk);
  for (const { stalk, ink } of leaves) {
    drawStalk(random, scaled(line, tone * (0.4 + ink * 0.6)), stalk);
  }
  leaves.forEach((leaf, turn) => paintLeaf({ ...hand, random: random.fork(turn) }, leaf));
  flowers.forEach((flower, turn) => paintFlower({ ...hand, random: random.fork(turn) }, flower));
}

function growStalk(random: Random, foot: Point, length: number, wind: number): Path {
  const heading = UP + wind * 0.3 + random.spread(0.14);
  return bowed(foot, { heading, bend: wind + random.spread(0.3), length });
}

export function paintLotus(sheet: Sheet, lotus: Lotus, random: Random): void {
  const { height, count, wind = 0 } = lotus;
  const hand = handFor(sheet, lotus, random);
  const feet = feetOf(hand, lotus).map((foot) => near(random, foot, 0, 6 + height * 0.03));
  const leaves = feet.map((foot, turn) => ({
    stalk: growStalk(random, foot, height * random.between(0.15, 0.75), wind),
    radius: 14 + height * random.between(0.12, 0.27),
    openness: random.between(0.22, 0.5),
    ink: mix(0.45, 1.6, ((turn + 1) / count) ** 2),
  }));
  const flowers = feet.slice(0, Math.ceil(count / LEAVES_TO_A_FLOWER)).map((foot) => ({
    stalk: growStalk(random, foot, height * random.between(0.5, 1), wind * 0.6),
    size: 8 + height * random.between(0.09, 0.12),
    stage: random.pick(['bud', 'opening', 'open', 'blown'] as const),
  }));
  paintBed(hand, { leaves, flowers });
}

function withCurvedStalk<Part extends { stalk: Path }>(part: Part): Part {
  return { ...part, stalk: resample(curve(part.stalk, 0.3, 3), 6) };
}

export function paintNearLotus(sheet: Sheet, lotus: NearLotus, random: Random): void {
  const bed = {
    leaves: lotus.leaves.map(withCurvedStalk),
    flowers: lotus.flowers.map(withCurvedStalk),
  };
  paintBed(handFor(sheet, lotus, random), bed);
}
