import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { anyAngle, near, type Point } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { clamp, mix, times } from '../../ink/numbers';
import { curve, type Path } from '../../ink/path';
import type { Hand } from '../hand';
import { girthAt, type Limb, onLimb } from './limb';

/** A place on a limb's surface. */
interface Spot {
  along: number;
  across: number;
}

/** An open oval lying along the limb. Its `radius` is a share of the limb's. */
function ovalOn(random: Random, limb: Limb, { along, across }: Spot, radius: number): Point[] {
  const start = anyAngle(random);
  const reach = (radius * girthAt(limb, along) * random.between(0.6, 0.95)) / limb.length;
  return times(random.between(4, 8), (step) => {
    const angle = start + step * 0.85;
    const side = clamp(across + radius * Math.sin(angle), -1, 1);
    return near(random, onLimb(limb, along + reach * Math.cos(angle), side), limb.girth * 0.015);
  });
}

function scale(random: Random, limb: Limb, spot: Spot): Path {
  return ovalOn(random, limb, spot, random.between(0.13, 0.32));
}

/** Furrows share one slow twist, so the trunk seems wrung like a rope. */
function furrow(random: Random, limb: Limb, { along, across }: Spot): Path {
  const run = (girthAt(limb, along) * random.between(0.9, 2.4)) / limb.length;
  const twist = 0.9 * noise(along * 4, limb.length);
  return times(6, (step) => {
    const side = clamp(across + twist * (step / 5 - 0.5) + random.spread(0.04), -0.95, 0.95);
    return onLimb(limb, along + (run * step) / 5, side);
  });
}

function ring(random: Random, limb: Limb, { along, across }: Spot): Path {
  const edge = Math.sign(across);
  const sag = (girthAt(limb, along) * 0.1) / limb.length;
  const inner = edge * random.between(-0.2, 0.5);
  return [
    onLimb(limb, along, edge),
    onLimb(limb, along - sag, mix(edge, inner, 0.5)),
    onLimb(limb, along - sag, inner),
  ];
}

/** `marks` are counted for each girth of length. `rub` is the ink of the dry brush over them. */
export const BARKS = {
  scaly: { mark: scale, marks: 17, rub: 0.75, ochre: 0.3 },
  furrowed: { mark: furrow, marks: 5, rub: 0.8, ochre: 0.18 },
  smooth: { mark: ring, marks: 1.8, rub: 0.45, ochre: 0.12 },
  blackened: { mark: furrow, marks: 3, rub: 1.7, ochre: 0.15 },
};

export type Bark = keyof typeof BARKS;

/** Marks crowd towards the edges and leave the middle lit, which rounds the wood. */
export function paintBark(hand: Hand, limb: Limb, bark: Bark, upTo: number): void {
  const { random, tone } = hand;
  const { mark, marks } = BARKS[bark];
  times((marks * limb.length * upTo) / clamp(girthAt(limb, upTo / 2), 20, 30), () => {
    const along = random.between(0, upTo);
    const across = (random.chance(0.62) ? 1 : -1) * 0.85 * random.between(0, 1) ** 0.6;
    stroke(random, hand.line, curve(mark(random, limb, { along, across })), {
      width: random.between(1.1, 1.7 + girthAt(limb, along) * 0.035),
      ink: tone * random.between(0.35, 1.5),
      dry: 0.3,
      pulse: 0.9,
    });
  });
}

/** The hollow of a lost bough. A trunk has only one, since two would be eyes. */
export function paintKnot({ random, line, tone }: Hand, trunk: Limb): void {
  const spot = { along: random.between(0.12, 0.3), across: random.sign() * 0.35 };
  const width = girthAt(trunk, spot.along) * 0.1;
  const lip = curve(ovalOn(random, trunk, spot, 0.45));
  const hollow = curve(ovalOn(random, trunk, spot, 0.16));
  stroke(random, line, lip, { width, ink: 1.5 * tone, dry: 0.35, pulse: 0.8 });
  stroke(random, line, hollow, { width: width * 1.7, ink: 1.9 * tone, wet: 0.6 });
}
