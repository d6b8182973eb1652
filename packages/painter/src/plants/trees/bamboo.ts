import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, headingOf, near, type Point, toward, UP } from '../../ink/geometry';
import { clamp, mix, smooth, times } from '../../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, pointAlong, resample } from '../../ink/path';
import { WIDTH } from '../../ink/plate';
import { type Pressure, taper } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase, thinned } from '../hand';
import { colorSprigs, inkSprigs, type Sprig } from '../leaves/bambooLeaves';
import { evergreenTint } from '../leaves/pigments';
import { feetOf, type Stand } from '../scatter';

interface Clump extends Stand {
  /** Radians that the tops are bowed, about -0.6 to 0.6; positive to the right. Leaves stream too. */
  wind?: number;
  /** Radians that the whole clump leans; positive to the right. */
  lean?: number;
}

/** Near bamboo, with every joint and leaf written. Its count is of culms. */
export interface Bamboo extends PlantBase<'bamboo'>, Clump {}

/** Bamboo from afar: fine stems under nodding plumes. */
export interface BambooGrove extends PlantBase<'bambooGrove'>, Clump {}

const JOINTS = 13;
/** The share of a culm that is bare of twigs. */
const BARE_CULM = 0.42;

function growCulm(random: Random, foot: Point, { height, wind = 0, lean = 0 }: Clump): Path {
  const splay = random.spread(0.07);
  const culm = bowed(foot, {
    heading: UP + lean + splay + wind * 0.15,
    bend: (wind + splay * 2.5 + lean) * random.between(0.7, 1.3),
    length: height * random.between(0.6, 1),
  });
  return resample(curve(culm), 4);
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
    const beyond = ((index % WIDTH) - stop.x) * aheadX + (index / WIDTH - stop.y) * aheadY;
    deposit(index, amount * clamp(-beyond));
  };
}

const KNUCKLED: Pressure = (along) => 0.82 + 0.26 * Math.abs(2 * along - 1) ** 6;

function drawCulm({ random, line, tone }: Hand, culm: Path, joints: number[]): void {
  const girth = 1 + lengthOf(culm) * 0.0125;
  joints.slice(1).forEach((along, below) => {
    const width = girth * mix(1, 0.14, along ** 1.5);
    const [from, to] = [pointAlong(culm, joints[below]), pointAlong(culm, along)];
    const heading = headingOf(from, to);
    const ink = stoppedAt(line, toward(to, heading, -1 - width * 0.14), heading);
    const brush = { width, pressure: KNUCKLED, side: 0.3, pulse: 0.06, squareHead: true };
    stroke(random, ink, [from, to], { ...brush, ink: tone * 0.3 });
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
  const firstSide = random.sign();
  const lowest = BARE_CULM + random.spread(0.07);
  return joints
    .filter((along) => along > lowest)
    .map((along, turn) => {
      const side = turn % 2 ? firstSide : -firstSide;
      return bowed(pointAlong(culm, along), {
        heading: headingAlong(culm, along) + side * random.between(0.45, 0.85) + wind * 0.7,
        bend: side * random.between(0.2, 0.8) + wind * 1.6,
        length: lengthOf(culm) * mix(0.24, 0.05, along) * random.between(0.6, 1.25),
      });
    });
}

/** In still air leaves hang, and in wind they stream. */
function sprigsOn(random: Random, twig: Path, leaf: number, wind: number): Sprig[] {
  return times(0.6 + (lengthOf(twig) / leaf) * random.between(0.6, 1.6), (turn) => {
    const along = turn === 0 ? 1 : random.between(0.35, 1);
    const outward = Math.cos(headingAlong(twig, along)) * random.between(0.3, 1.3);
    return {
      at: near(random, pointAlong(twig, along), turn === 0 ? 0 : leaf * 0.14),
      heading: DOWN - clamp(outward + wind * 2, -1.5, 1.5) + random.spread(0.18),
      leaf: leaf * random.between(0.7, 1.15),
    };
  });
}

/** Pale culms stand behind, and the darkest in front. */
export function paintBamboo(sheet: Sheet, bamboo: Bamboo, random: Random): void {
  const { wind = 0, count, height } = bamboo;
  const clumpHand = handFor(sheet, bamboo, random);
  feetOf(clumpHand, bamboo).forEach((foot, turn) => {
    const hand = thinned(clumpHand, mix(0.16, 1, ((turn + 1) / count) ** 2));
    const culm = growCulm(random, foot, bamboo);
    const joints = jointsOf(random);
    const twigs = growTwigs(random, culm, joints, wind);
    const sprigs = twigs.flatMap((twig) => sprigsOn(random, twig, 12 + height * 0.046, wind));
    const brush = { width: 1.2 + height * 0.0016, ink: hand.tone * 1.6, pressure: taper(0.35) };
    colorSprigs(hand, sprigs);
    drawCulm(hand, culm, joints);
    for (const twig of twigs) stroke(random, hand.line, twig, { ...brush, pulse: 0.8 });
    inkSprigs(hand, sprigs);
  });
}

function plumeOn(random: Random, culm: Path, leaf: number, wind: number): Sprig[] {
  const height = lengthOf(culm);
  const tufts = times(6, () => random.between(0.45, 1));
  return times((height / leaf) * 1.5, () => {
    const along = random.pick(tufts);
    return {
      at: near(random, pointAlong(culm, along), height * mix(0.1, 0.03, along), leaf * 0.4),
      heading: DOWN - wind * 2.5 + random.spread(0.45),
      leaf: leaf * random.between(0.7, 1.15),
    };
  });
}

export function paintBambooGrove(sheet: Sheet, grove: BambooGrove, random: Random): void {
  const { wind = 0.2, count, height } = grove;
  const groveHand = handFor(sheet, grove, random);
  const leaf = Math.sqrt(height) * 1.05;
  const culms = feetOf(groveHand, grove).map((foot) => growCulm(random, foot, { ...grove, wind }));
  const plumes = culms.map((culm) => plumeOn(random, culm, leaf, wind));
  soak(evergreenTint(groveHand), { radius: Math.ceil(leaf * 0.5), dampness: 0.75 }, (wet) => {
    for (const { at } of plumes.flat()) dot(random, wet, at, { size: leaf * 1.7, ink: 0.04 });
  });
  culms.forEach((culm, turn) => {
    const hand = thinned(groveHand, mix(0.16, 0.8, ((turn + 1) / count) ** 2));
    const brush = { width: 1.2 + height * 0.007, ink: hand.tone * 1.7, dry: 0.3 };
    stroke(random, hand.line, culm, { ...brush, pressure: taper(0.3) });
    colorSprigs(thinned(groveHand, 0.7), plumes[turn]);
    inkSprigs(hand, plumes[turn]);
  });
}
