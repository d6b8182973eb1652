import { stroke } from '../../ink/brush';
import { type Deposit, scaled, together } from '../../ink/deposit';
import { DOWN, toward, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import { curve, lengthOf, type Path, pointAlong, shift } from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import { soak } from '../../ink/wash';
import type { Hand, PlantBase } from '../hand';
import { evergreenTint } from '../leaves/pigments';
import type { Limb } from '../wood/limb';
import { onTheGround, paintTree, type Standing, standingTrunk } from '../wood/trunk';

export interface Fir extends PlantBase<'fir'>, Standing {}

/** In pixels. A shorter bough is one touch of the brush, with no needles. */
const NEEDLED_BOUGH = 16;

function growTiers(random: Random, { spine, length }: Limb): Path[] {
  const count = Math.round(2 + Math.sqrt(length) * 0.75);
  const lowest = random.between(0.2, 0.4);
  return times(count * 2, (turn) => {
    const height = (turn + random.spread(0.6)) / (count * 2);
    const side = turn % 2 ? 1 : -1;
    const reach = (2 + length * mix(0.19, 0.02, height)) * random.between(0.5, 1.25);
    const from = pointAlong(spine, mix(lowest, 1, height));
    const droop = mix(0.5, 0.1, height) + random.spread(0.12);
    const sag = toward(from, UP + side * (DOWN + droop), reach * 0.6);
    return curve([from, sag, toward(sag, UP + side * (DOWN + droop - 0.45), reach * 0.45)]);
  });
}

function hangNeedles(random: Random, deposit: Deposit, bough: Path, needle: number): void {
  times(lengthOf(bough) / 1.6, () => {
    const along = random.between(0.1, 1);
    const from = toward(pointAlong(bough, along), UP, needle * 0.25);
    const angle = DOWN - Math.sign(from.x - bough[0].x) * along * 0.8 + random.spread(0.25);
    const tip = toward(from, angle, needle * random.between(0.7, 1.6));
    const brush = { width: 1.2 + needle * 0.1, ink: random.between(0.4, 1.5) };
    stroke(random, deposit, [from, tip], { ...brush, pressure: PRESSURE.nail });
  });
}

/** One upright, and a stack of wet, drooping touches. */
export function brushFir(hand: Hand, fir: Standing): void {
  const { random, tone } = hand;
  const trunk = standingTrunk(hand, fir, { girth: 1.6 + fir.height * 0.022, kink: 0.025 });
  const tiers = growTiers(random, trunk);
  const width = Math.sqrt(fir.height) * 0.5;
  const color = together(scaled(hand.shade, tone * 0.5), evergreenTint(hand));
  soak(color, { radius: Math.ceil(width * 0.4), dampness: 0.6 }, (wet) => {
    for (const tier of tiers) {
      stroke(random, wet, shift(tier, 0, width * 0.4), { width: width * 2.2, ink: 0.26, wet: 1 });
    }
  });
  paintTree(hand, trunk, [], 'smooth');
  for (const tier of tiers) {
    const ink = tone * random.between(0.5, 1.4);
    stroke(random, hand.line, tier, { width: width * 0.7, ink, wet: 0.6, dry: 0.25, pulse: 0.9 });
    if (lengthOf(tier) > NEEDLED_BOUGH) hangNeedles(random, scaled(hand.line, tone), tier, width);
    stroke(random, hand.snow, shift(tier, 0, -width * 0.55), { width, ink: 1.4, pulse: 0.6 });
  }
}

export const paintFir = onTheGround<Fir>(brushFir);
