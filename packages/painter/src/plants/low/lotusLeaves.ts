import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, type Point, toward } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { mix, times } from '../../ink/numbers';
import { curve, type Path, pointAlong, roughen } from '../../ink/path';
import { PRESSURE, type Pressure } from '../../ink/pressure';
import { fillShape } from '../../ink/shape';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { bowed } from '../bowed';

/** A round leaf seen at a slant. */
interface Disc {
  center: Point;
  /** In pixels. */
  radius: number;
  /** Its height over its width, as seen. */
  openness: number;
  /** In radians. */
  tilt: number;
  ink: number;
}

/** The flatter a leaf is seen, the more its rim shows as a hanging skirt. */
function onDisc({ center, radius, openness, tilt }: Disc, angle: number, share: number): Point {
  const ripple = noise(Math.cos(angle) * 1.3 + center.x, Math.sin(angle) * 1.3 + center.y);
  const reach = radius * share * (1 + 0.27 * ripple * share);
  const sag = radius * (1 - openness) * 0.6 * share * (share - 0.4) * (1 + ripple);
  const beside = toward(center, tilt, Math.cos(angle) * reach);
  return toward(beside, tilt + DOWN, Math.sin(angle) * reach * openness + sag);
}

/** From one share of the radius to another, turning aside by `veer` radians. */
function ribOf(disc: Disc, angle: number, from: number, to: number, veer = 0): Path {
  return times(8, (step) => onDisc(disc, angle + (veer * step) / 7, mix(from, to, step / 7)));
}

const SWEEP_COUNT = 13;
const VEIN_COUNT = 12;
/** Broad at a leaf's rim, and lifted towards its heart. */
const FANNING: Pressure = (along) => 0.15 + 0.85 * Math.sin(Math.PI * mix(0.22, 1, along ** 0.7));

function sweepLeaf(random: Random, wet: Deposit, disc: Disc): void {
  const { radius, openness, ink } = disc;
  const heavySide = DOWN + random.spread(1.1);
  const rim = times(40, (step) => onDisc(disc, (step * Math.PI) / 20, 1));
  fillShape(wet, rim, ink * 0.17);
  times(SWEEP_COUNT, (sweep) => {
    const angle = ((sweep + random.spread(0.2)) * 2 * Math.PI) / SWEEP_COUNT;
    stroke(random, wet, ribOf(disc, angle, random.between(0.68, 0.95), 0.12), {
      width: radius * mix(openness, 1, Math.abs(Math.sin(angle))) * random.between(0.36, 0.56),
      ink: ink * random.between(0.4, 0.85) * (1 + 0.7 * Math.cos(angle - heavySide)),
      pressure: FANNING,
      side: random.spread(0.4),
      dry: random.between(0, 0.3),
      wet: radius * 0.012,
      runOut: random.between(0.2, 0.8),
      pulse: 0.45,
    });
  });
}

function veinLeaf(random: Random, wet: Deposit, disc: Disc): void {
  const { center, radius, ink } = disc;
  const brush = { width: 1 + radius * 0.016, pressure: PRESSURE.nail, pulse: 0.8, dry: 0.25 };
  dot(random, wet, center, { size: radius * 0.06, ink: 1 + ink });
  times(VEIN_COUNT, (vein) => {
    const angle = ((vein + random.spread(0.25)) * 2 * Math.PI) / VEIN_COUNT;
    const fork = random.between(0.4, 0.65);
    const loaded = { ...brush, ink: (0.5 + ink * 1.3) * random.between(0.5, 1.2) };
    stroke(random, wet, ribOf(disc, angle, 0.1, random.between(0.7, 0.95)), loaded);
    stroke(random, wet, ribOf(disc, angle, fork, fork + 0.3, random.sign() * 0.2), loaded);
  });
}

/** A full brush is swept in from the rim all round, and the veins are drawn while it is damp. */
export function splashLeaf(random: Random, pigment: Deposit, disc: Disc): void {
  soak(pigment, { radius: Math.ceil(disc.radius * 0.024), dampness: 0.5 }, (wet) => {
    sweepLeaf(random, wet, disc);
    veinLeaf(random, wet, disc);
  });
}

const FOLD_COUNT = 9;

/** The ribs of a dead leaf, which hangs from its stalk like a half-closed umbrella. */
export function foldLeaf(random: Random, top: Point, size: number): Path[] {
  const tilt = DOWN + random.sign() * random.between(0.15, 0.5);
  const opening = random.between(1.3, 2.3);
  return times(FOLD_COUNT, (fold) => {
    const splay = (fold / (FOLD_COUNT - 1) - 0.5) * opening + random.spread(0.08);
    const length = size * random.between(0.7, 1.15);
    const rib = bowed(top, { heading: tilt + splay, bend: (DOWN - tilt - splay) * 0.8, length });
    return curve(roughen(random, rib, { amount: 0.2, grain: size * 0.06 }));
  });
}

export function hangLeaf(random: Random, pigment: Deposit, ribs: Path[], disc: Disc): void {
  const { radius, ink } = disc;
  const vein = { width: 1 + radius * 0.014, ink: 0.7 + ink, dry: 0.35, pulse: 0.9 };
  soak(pigment, { radius: 2, dampness: 0.35 }, (wet) => {
    ribs.slice(1).forEach((rib, before) => {
      const ends = [pointAlong(rib, 1), pointAlong(ribs[before], random.between(0.8, 1))];
      const hem = roughen(random, ends, { amount: 0.35, grain: 2 + radius * 0.05 });
      const pleat = [...rib, ...hem, ...ribs[before].toReversed()];
      const crease = { width: radius * 0.16, ink: ink * random.between(0.2, 0.8), runOut: 0.6 };
      fillShape(wet, pleat, ink * random.between(0.15, 0.55));
      stroke(random, wet, rib.toReversed(), { ...crease, pulse: 0.8, dry: 0.3, side: 0.6, wet: 1 });
      stroke(random, wet, rib, { ...vein, pressure: PRESSURE.nail });
      stroke(random, wet, hem, vein);
    });
  });
}

/** A young leaf lying on the water. */
export function floatLeaf(random: Random, pigment: Deposit, center: Point, size: number): void {
  const ends = [-0.5, 0.5].map((share) => toward(center, random.spread(0.04), size * share));
  const brush = { width: size * 0.22, ink: random.between(0.2, 0.8), wet: 1.2, runOut: 0.5 };
  stroke(random, pigment, ends, { ...brush, side: 0.7 });
}
