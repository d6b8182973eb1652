import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, type Point, toward } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { mix, times } from '../../ink/numbers';
import type { Path } from '../../ink/path';
import { PRESSURE, taper } from '../../ink/pressure';
import type { Random } from '../../ink/random';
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
}

function onDisc({ center, radius, openness, tilt }: Disc, angle: number, share: number): Point {
  const ripple = noise(Math.cos(angle) * 1.6 + center.x, Math.sin(angle) * 1.6 + center.y);
  const reach = radius * share * (1 + 0.34 * ripple * share);
  const sag = radius * openness * 0.3 * share * share * (1 + ripple);
  const beside = toward(center, tilt, Math.cos(angle) * reach);
  return toward(beside, tilt + DOWN, Math.sin(angle) * reach * openness + sag);
}

function ribOf(disc: Disc, angle: number, from: number, to: number): Path {
  return times(6, (step) => onDisc(disc, angle, mix(from, to, step / 5)));
}

const SWEEPS = 17;
const VEINS = 11;

/** A full brush is swept in from the rim all round, and the veins are drawn while it is damp. */
export function splashLeaf(random: Random, pigment: Deposit, disc: Disc, ink: number): void {
  const { radius, openness } = disc;
  const heavySide = random.between(0, 2 * Math.PI);
  soak(pigment, { radius: Math.ceil(radius * 0.03), dampness: 0.5 }, (wet) => {
    fillShape(
      wet,
      times(40, (step) => onDisc(disc, (step * Math.PI) / 20, 1.02)),
      ink * 0.2,
    );
    times(SWEEPS, (sweep) => {
      const angle = ((sweep + random.spread(0.25)) * 2 * Math.PI) / SWEEPS;
      stroke(random, wet, ribOf(disc, angle, random.between(0.9, 0.98), 0.1), {
        width: radius * mix(openness, 1, Math.abs(Math.sin(angle))) * random.between(0.32, 0.5),
        ink: ink * random.between(0.22, 0.7) * (1 + 0.7 * Math.cos(angle - heavySide)),
        pressure: taper(0.2),
        side: random.spread(0.3),
        squareHead: random.chance(0.75),
        dry: random.between(0, 0.4),
        wet: radius * 0.015,
        runOut: random.between(0.1, 0.7),
      });
    });
    times(VEINS, (vein) => {
      const angle = ((vein + random.spread(0.2)) * 2 * Math.PI) / VEINS;
      const brush = {
        width: 1 + radius * 0.016,
        ink: 0.5 + ink,
        pressure: PRESSURE.nail,
        pulse: 0.7,
      };
      stroke(random, wet, ribOf(disc, angle, 0.07, random.between(0.6, 0.95)), brush);
    });
  });
}

/** A dead leaf hangs from its stalk like a closed umbrella. */
export function hangLeaf(random: Random, pigment: Deposit, top: Point, size: number): void {
  const tilt = DOWN + random.spread(0.22);
  soak(pigment, { radius: 2, dampness: 0.35 }, (wet) => {
    times(8, (fold) => {
      const splay = (fold / 7 - 0.5) * 1.9 + random.spread(0.1);
      const length = size * random.between(0.65, 1.1);
      const rib = bowed(top, { heading: tilt + splay, bend: -splay * 0.8, length });
      const cloth = { width: size * 0.27, ink: random.between(0.2, 0.7), dry: 0.4, pulse: 0.8 };
      stroke(random, wet, rib, { ...cloth, pressure: PRESSURE.dab, side: 0.6, wet: 1 });
      stroke(random, wet, rib, { width: 1 + size * 0.018, ink: 1.3, dry: 0.3, pulse: 0.9 });
    });
  });
}

/** A young leaf lying on the water. */
export function floatLeaf(random: Random, pigment: Deposit, center: Point, size: number): void {
  const touch = { angle: random.spread(0.04), size: size * 0.24, stretch: 4, wet: 1.2 };
  dot(random, pigment, center, { ...touch, ink: random.between(0.2, 0.8) });
}
