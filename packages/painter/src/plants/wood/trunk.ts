import { distanceBetween, type Point, UP } from '../../ink/geometry';
import { settle } from '../../ink/ground';
import { type Path, roughen, shift } from '../../ink/path';
import type { Painter } from '../../scenes/element';
import { type Hand, handFor, type PlantBase } from '../hand';
import { groundNear } from '../scatter';
import { elbows, girthAt, type Limb, limbThrough } from './limb';

/** A tree whose shape is left to chance. */
export interface Standing {
  /** It drops from here to the ground. */
  foot: Point;
  /** In pixels along the trunk, so a crooked tree stands lower. */
  height: number;
  /** In radians; a positive lean is to the right. */
  lean?: number;
}

/** A tree whose shape the scene draws. */
export interface Drawn {
  /** From foot to summit. The foot reaches down to any ground close below it. */
  trunk: Path;
  /** The trunk's width in pixels. */
  girth: number;
  /** Each springs from the wood nearest its first point: the trunk, or a bough listed before it. */
  boughs?: Path[];
}

/** Extra width at the foot, as a share of the girth. */
const FLARE = 0.45;
/** In pixels: the finest trunk that is drawn, and the finest that show roots and a knot. */
export const LEAST_GIRTH = { trunk: 1.8, roots: 13, knot: 30 };

interface Bearing {
  girth: number;
  /** How sharply the trunk zigzags, in radians. */
  kink: number;
  /** In pixels; a fine point unless given. */
  tipGirth?: number;
}

/** Makes the painter of a single tree, which first drops its foot to the ground. */
export function onTheGround<Tree extends PlantBase<string> & Standing>(
  brush: (hand: Hand, tree: Tree) => void,
): Painter<Tree> {
  return (sheet, tree, random) =>
    brush(handFor(sheet, tree, random), { ...tree, foot: settle(sheet, tree.foot) });
}

export function standingTrunk(hand: Hand, tree: Standing, bearing: Bearing): Limb {
  const { height, lean = 0 } = tree;
  const { kink, tipGirth = 1.2 } = bearing;
  const girth = Math.max(bearing.girth, LEAST_GIRTH.trunk);
  const course = { heading: UP + lean * 1.6, turn: -lean * 1.2, length: height, runs: 7, kink };
  const joints = elbows(hand.random, tree.foot, course);
  const knotted = roughen(hand.random, joints, { amount: 0.03 + kink * 0.3, grain: 30 + girth });
  const flare = girth > LEAST_GIRTH.roots ? FLARE : 0;
  return limbThrough(shift(knotted, 0, 2 + girth * 0.4), { girth, tipGirth, flare });
}

function gnarled({ random }: Hand, path: Path, girth: number): Path {
  return roughen(random, path, { amount: 0.16, grain: 22 + girth * 0.75 });
}

export function drawnTrunk(hand: Hand, { trunk, girth }: Drawn, tipGirth: number): Limb {
  const [start, ...rest] = trunk;
  const foot = shift([groundNear(hand.sheet, start)], 0, girth * 0.3);
  return limbThrough(gnarled(hand, [...foot, ...rest], girth), { girth, tipGirth, flare: FLARE });
}

/** The place on any of the limbs that is nearest to a point, and the wood's width there. */
function nearestFork(limbs: Limb[], target: Point): { point: Point; girth: number } {
  const forks = limbs.flatMap((limb) =>
    limb.spine.map((point, step) => ({ point, girth: girthAt(limb, step / limb.spine.length) })),
  );
  return forks.reduce((best, fork) =>
    distanceBetween(fork.point, target) < distanceBetween(best.point, target) ? fork : best,
  );
}

export function drawnBoughs(hand: Hand, trunk: Limb, paths: Path[]): Limb[] {
  const boughs: Limb[] = [];
  for (const [start, ...rest] of paths) {
    const fork = nearestFork([trunk, ...boughs], start);
    const girth = Math.max(4, fork.girth * 0.62);
    boughs.push(limbThrough(gnarled(hand, [fork.point, ...rest], girth), { girth, tipGirth: 1.8 }));
  }
  return boughs;
}
