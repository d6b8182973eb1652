import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, headingOf, near, type Point, toward, turnBetween, UP } from '../../ink/geometry';
import { bodyOn } from '../../ink/marks';
import { noise } from '../../ink/noise';
import { clamp, mix, sideInTurn, smooth, times } from '../../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, pointAlong, resample } from '../../ink/path';
import { pointOf } from '../../ink/plate';
import { type Pressure, taper } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase, thinned } from '../hand';
import { colorSprigs, inkSprigs, inkStrayLeaf, type Sprig } from '../leaves/bambooLeaves';
import { evergreenTint } from '../leaves/pigments';
import { feetOf, groundNear, type Stand } from '../scatter';

/** Near bamboo, with every joint and leaf written. */
export interface Bamboo extends PlantBase<'bamboo'> {
  /** Three or four points each, from foot to tip. The first is the palest, and the last black. */
  culms: Path[];
  /** How hard the leaves stream, about -0.6 to 0.6; positive to the right. */
  wind?: number;
  /** How leafy it is; 1 unless given. */
  fullness?: number;
  /** Places of leaves that the wind has torn off. */
  strays?: Path;
}

/** Bamboo from afar: fine stems under nodding plumes. */
export interface BambooGrove extends PlantBase<'bambooGrove'>, Stand {
  /** Radians that the tops are bowed; positive to the right. */
  wind?: number;
}

const JOINTS = 13;
/** The share of a culm that is bare of twigs. */
const BARE_CULM = 0.4;

function growCulm(random: Random, foot: Point, height: number, wind: number): Path {
  const splay = random.spread(0.07);
  const vigor = 0.9 + 0.4 * noise((foot.x * 2) / height, height);
  return bowed(foot, {
    heading: UP + splay + wind * 0.25,
    bend: wind * 2 + splay * 2.5 + random.spread(0.25),
    length: height * vigor * random.between(0.6, 1),
  });
}

/** Joints are close at the foot and the tip, and far apart between. */
function jointsOf(random: Random): number[] {
  const offset = random.between(0, 0.6);
  const inner = times(JOINTS - 1, (joint) => (joint + 1 - offset) / JOINTS);
  return [0, ...inner, 1].map((share) => mix(share, smooth(0, 1, share), 0.4));
}

/** Stops a mark square at a point, as the brush stops at a joint. */
function stoppedAt(deposit: Deposit, stop: Point, heading: number): Deposit {
  const [aheadX, aheadY] = [Math.cos(heading), Math.sin(heading)];
  return (index, amount) => {
    const { x, y } = pointOf(index);
    const beyond = (x - stop.x) * aheadX + (y - stop.y) * aheadY;
    deposit(index, amount * clamp(-beyond));
  };
}

const KNUCKLED: Pressure = (along) => 0.82 + 0.26 * Math.abs(2 * along - 1) ** 6;

function drawCulm({ sheet, random, line, misted, tone }: Hand, culm: Path, joints: number[]): void {
  const girth = 1 + lengthOf(culm) * 0.0125;
  joints.slice(1).forEach((along, below) => {
    const width = girth * mix(1, 0.14, along ** 1.5);
    const [from, to] = [pointAlong(culm, joints[below]), pointAlong(culm, along)];
    const heading = headingOf(from, to);
    const stop = toward(to, heading, -1 - width * 0.14);
    const [body, ink] = [misted(bodyOn(sheet)), line].map((deposit) =>
      stoppedAt(deposit, stop, heading),
    );
    const brush = { width, pressure: KNUCKLED, side: 0.3, pulse: 0.06, squareHead: true };
    stroke(random, body, [from, to], { ...brush, width: width * 0.85, ink: 1 });
    stroke(random, ink, [from, to], { ...brush, ink: 0.06 + tone * 0.3 });
    stroke(random, ink, [from, to], {
      ...brush,
      ink: tone * mix(0.6, 1.4, along),
      dry: mix(0.62, 0.2, along),
    });
    const [left, right] = [UP, DOWN].map((side) => toward(to, heading + side, width * 0.68));
    const knuckle = curve([left, toward(to, heading, -width * 0.26), right]);
    stroke(random, line, knuckle, { width: 1 + width * 0.18, ink: tone * 2.2, pulse: 0.6 });
  });
}

/** A twig leaves each upper joint, to left and right in turn. */
function growTwigs(random: Random, culm: Path, joints: number[], wind: number): Path[] {
  const oddSide = random.sign();
  const lowest = BARE_CULM + random.spread(0.07);
  return joints
    .filter((along) => along > lowest)
    .map((along, turn) => {
      const side = sideInTurn(turn, oddSide);
      return bowed(pointAlong(culm, along), {
        heading: headingAlong(culm, along) + side * random.between(0.45, 0.85) + wind * 0.7,
        bend: side * random.between(0.2, 0.8) + wind * 1.6,
        length: lengthOf(culm) * mix(0.24, 0.05, along) * random.between(0.6, 1.25),
      });
    });
}

/** Each twig forks into finer ones. */
function forkTwig(random: Random, twig: Path, leaf: number, fullness: number): Path[] {
  const count = Math.round((lengthOf(twig) / leaf) * fullness * random.between(0.8, 1.7));
  const forks = times(count, (turn) => {
    const along = mix(0.3, 0.85, turn / count);
    const splay = sideInTurn(turn) * random.between(0.4, 0.9);
    const heading = headingAlong(twig, along) + splay;
    const length = leaf * random.between(0.4, 1.1);
    return bowed(pointAlong(twig, along), {
      heading,
      bend: turnBetween(heading, DOWN) * 0.2,
      length,
    });
  });
  return [twig, ...forks];
}

/** In still air leaves hang, and in wind they stream. Young ones still point along their twig. */
function sprigOn(random: Random, twig: Path, leaf: number, wind: number): Sprig {
  const at = pointAlong(twig, 1);
  const onward = headingAlong(twig, 1);
  if (random.chance(0.16)) return { at, heading: onward, leaf: leaf * 0.65 };
  const outward = Math.cos(onward) * random.between(0.3, 1.3);
  const heading = DOWN - clamp(outward + wind * 2.4, -1.5, 1.5) + random.spread(0.18);
  const fan = mix(1, 0.66, smooth(0.25, 0.6, Math.abs(wind)));
  return { at, heading, fan, leaf: leaf * random.between(0.75, 1.2) };
}

export function paintBamboo(sheet: Sheet, bamboo: Bamboo, clumpRandom: Random): void {
  const { wind = 0, fullness = 1, culms } = bamboo;
  const clumpHand = handFor(sheet, bamboo, clumpRandom);
  const height = Math.max(...culms.map(lengthOf));
  const leaf = 20 + height * 0.042;
  culms.forEach(([foot, ...rest], turn) => {
    const random = clumpRandom.fork(turn);
    const strength = mix(0.11, 1, ((turn + 1) / culms.length) ** 2.5);
    const hand = thinned({ ...clumpHand, random }, strength);
    const culm = resample(curve([groundNear(sheet, foot), ...rest], 0.3, 3), 4);
    const joints = jointsOf(random);
    const twigs = growTwigs(random, culm, joints, wind).flatMap((twig) =>
      forkTwig(random, twig, leaf, fullness),
    );
    const sprigs = twigs.map((twig) => sprigOn(random, twig, leaf, wind));
    const brush = { width: 1.2 + height * 0.0016, ink: hand.tone * 1.6, pressure: taper(0.35) };
    colorSprigs(hand, sprigs);
    drawCulm(hand, culm, joints);
    for (const twig of twigs) stroke(random, hand.line, twig, { ...brush, pulse: 0.8 });
    inkSprigs(hand, sprigs);
  });
  for (const place of bamboo.strays ?? []) inkStrayLeaf(clumpHand, place, leaf);
}

/** Tiers of small leaves, which droop away from the culm and dwindle to its tip like a feather. */
function plumeOn(random: Random, culm: Path, leaf: number, wind: number): Sprig[] {
  const tiers = times(JOINTS, (tier) => mix(0.25, 1, (tier + random.between(0, 1)) / JOINTS));
  return growTwigs(random, culm, tiers, wind).flatMap((twig, tier, twigs) =>
    times(1.3 + (lengthOf(twig) / leaf) * 1.2, () => ({
      at: near(random, pointAlong(twig, random.between(0.2, 1.1)), leaf * 0.3, leaf * 0.2),
      heading: DOWN - Math.cos(headingAlong(twig, 1)) * 0.6 - wind * 2.4 + random.spread(0.15),
      leaf: leaf * random.between(0.8, 1.2) * mix(1.15, 0.7, (tier / twigs.length) ** 2),
      fan: 0.75,
    })),
  );
}

export function paintBambooGrove(sheet: Sheet, grove: BambooGrove, random: Random): void {
  const { wind = 0.2, count, height } = grove;
  const groveHand = handFor(sheet, grove, random);
  const leaf = Math.sqrt(height) * 1.05;
  const culms = feetOf(groveHand, grove).map((foot) => growCulm(random, foot, height, wind));
  const plumes = culms.map((culm) => plumeOn(random, culm, leaf, wind));
  soak(evergreenTint(groveHand), { radius: Math.ceil(leaf * 0.5), dampness: 0.75 }, (wet) => {
    for (const { at } of plumes.flat()) dot(random, wet, at, { size: leaf * 1.7, ink: 0.03 });
  });
  culms.forEach((culm, turn) => {
    const hand = thinned(groveHand, mix(0.13, 0.8, ((turn + 1) / count) ** 2));
    const brush = { width: 1.2 + height * 0.007, ink: hand.tone * 1.7, dry: 0.3 };
    stroke(random, hand.line, culm, { ...brush, pressure: taper(0.3) });
    colorSprigs(thinned(groveHand, 0.7), plumes[turn]);
    inkSprigs(hand, plumes[turn]);
  });
}
