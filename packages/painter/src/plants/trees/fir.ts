import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, scaled } from '../../ink/deposit';
import { DOWN, near, toward, UP } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { mix, sideInTurn, times } from '../../ink/numbers';
import { curve, lengthOf, type Path, pointAlong, shift } from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import { soak } from '../../ink/wash';
import type { Hand } from '../hand';
import { evergreenTint } from '../leaves/pigments';
import type { Limb } from '../wood/limb';
import { paintTree } from '../wood/tree';
import { type Standing, standingTrunk } from '../wood/trunk';

/** In pixels. A shorter bough is one touch of the brush, with no needles. */
const NEEDLED_BOUGH = 16;
/** Whole whorls are lost where the noise up the trunk falls below this. */
const LOST_BELOW = -0.3;

/** Boughs come in uneven whorls, and an old fir has lost some. */
function growTiers(random: Random, { spine, length }: Limb): Path[] {
  const count = Math.round(4 + Math.sqrt(length) * 1.7);
  const lowest = random.between(0.12, 0.3);
  const tiers = times(count, (turn) => {
    const height = (turn + random.spread(1)) / count;
    const side = sideInTurn(turn);
    const vigor = random.between(0.45, 1.2) * Math.exp(1.1 * noise(height * 5, length + side * 3));
    const reach = (2 + length * mix(0.14, 0.04, height)) * vigor;
    const from = pointAlong(spine, mix(lowest, 1, height));
    const droop = mix(0.5, 0, height) + random.spread(0.2);
    const sag = toward(from, UP + side * (DOWN + droop), reach * 0.6);
    return curve([from, sag, toward(sag, UP + side * (DOWN + droop - 0.3), reach * 0.45)]);
  });
  return tiers.filter((_, turn) => noise((turn / count) * 7, length) > LOST_BELOW);
}

function hangNeedles(random: Random, deposit: Deposit, bough: Path, needle: number): void {
  times(lengthOf(bough) / 1.7, () => {
    const along = random.between(0.2, 1);
    const from = near(random, pointAlong(bough, along), needle * 0.35);
    const angle = DOWN - Math.sign(from.x - bough[0].x) * (0.3 + along) + random.spread(0.3);
    const tip = toward(from, angle, needle * random.between(0.6, 1.6));
    const brush = { width: 1 + needle * random.between(0.06, 0.24), ink: random.between(0.3, 1.2) };
    stroke(random, deposit, [from, tip], { ...brush, pressure: PRESSURE.nail });
  });
}

/** One upright, and a stack of wet, drooping touches. */
export function brushFir(hand: Hand, fir: Standing): void {
  const { random, tone } = hand;
  const trunk = standingTrunk(hand, fir, { girth: 1.2 + fir.height * 0.021, kink: 0.08 });
  const tiers = growTiers(random, trunk);
  const width = Math.sqrt(fir.height) * 0.5;
  soak(evergreenTint(hand), { radius: Math.ceil(width * 0.4), dampness: 0.6 }, (wet) => {
    for (const tier of tiers) {
      stroke(random, wet, shift(tier, 0, width * 0.4), { width: width * 2.2, ink: 0.2, wet: 1 });
    }
  });
  paintTree(hand, trunk, [], 'smooth');
  for (const tier of tiers) {
    const ink = tone * random.between(0.35, 1.5);
    stroke(random, hand.line, tier, {
      width: Math.min(3.6, width * 0.8),
      ink,
      wet: 0.6,
      dry: 0.25,
      pulse: 0.9,
    });
    if (lengthOf(tier) > NEEDLED_BOUGH) hangNeedles(random, scaled(hand.line, ink), tier, width);
    stroke(random, hand.snow, shift(tier, 0, -width * 0.55), { width, ink: 1.4, pulse: 0.6 });
  }
}
