import type { Random } from '@mistleaf/almanac/chance/random';

import { DOWN, type Point, toward } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { clamp, mix } from '../../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, pointAlong, resample } from '../../ink/path';

interface Build {
  /** Widths in pixels. */
  girth: number;
  tipGirth: number;
  /** Extra width at the very foot, as a share of the girth. */
  flare?: number;
}

/** A trunk, a root, a bough or a twig. */
export interface Limb extends Build {
  /** Evenly spaced, from base to tip. */
  spine: Path;
  length: number;
}

/** Thick wood turns in curves, and thin wood in elbows. */
export function limbThrough(joints: Path, build: Build): Limb {
  const spine = resample(curve(joints, clamp(build.girth / 150, 0.08, 0.25)), 3);
  return { ...build, spine, length: lengthOf(spine) };
}

/** The young wood at a limb's end, `length` pixels long. */
export function endOf(limb: Limb, length: number): Limb {
  const share = clamp(length / limb.length);
  const build = { girth: girthAt(limb, 1 - share), tipGirth: limb.tipGirth };
  return limbThrough(limb.spine.slice(-Math.ceil(limb.spine.length * share) - 1), build);
}

export function girthAt({ girth, tipGirth, flare = 0, length }: Limb, along: number): number {
  return mix(girth, tipGirth, clamp(along)) * (1 + flare * Math.exp((-along * length) / girth));
}

/** A point on a limb's knobbly surface. `across` runs from -1 on its left to 1 on its right. */
export function onLimb(limb: Limb, along: number, across: number): Point {
  const { spine, length } = limb;
  const girth = girthAt(limb, along);
  const heading = headingAlong(spine, along, (3 + girth * 0.4) / length);
  const place = (along * length) / (10 + limb.girth * 0.8);
  const flank = length + Math.sign(across) * 7;
  const knob = 1 + 0.3 * noise(place, flank) + 0.13 * noise(place * 3.1, flank);
  return toward(pointAlong(spine, along), heading + DOWN, (across * girth * knob) / 2);
}

interface Course {
  /** It sets out on one heading, and has turned by `turn` at its tip. */
  heading: number;
  turn: number;
  length: number;
  runs: number;
  /** How sharply it zigzags, in radians. */
  kink: number;
}

/** Wood grows in straight runs, with an elbow after each. */
export function elbows(random: Random, from: Point, course: Course): Point[] {
  const { heading, turn, length, runs, kink } = course;
  const joints = [from];
  let side = random.sign();
  for (let run = 0; run < runs; run++) {
    const swerve = side * kink * random.between(0.25, 1.2) * (run === 0 ? 0.4 : 1);
    const angle = heading + (turn * run) / (runs - 1) + swerve;
    joints.push(toward(joints[run], angle, (length / runs) * random.between(0.6, 1.4)));
    if (random.chance(0.85)) side *= -1;
  }
  return joints;
}
