import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { near, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import { pointAlong, shift } from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import type { Hand } from '../hand';
import { evergreenTint } from '../leaves/pigments';
import { elbows } from '../wood/limb';
import type { Standing } from '../wood/trunk';

/** An evergreen in the manner of Mi Fu: a stem under level blots that run together. */
export function brushMistyTree(hand: Hand, { foot, height, lean = 0 }: Standing): void {
  const { random, tone } = hand;
  const course = { heading: UP + lean, turn: -lean, length: height * 0.92, runs: 4, kink: 0.12 };
  const stem = elbows(random, foot, course);
  const size = 1.5 + Math.sqrt(height) * 0.5;
  const blots = times(14 + height * 0.35, () => {
    const along = random.between(0.25, 1);
    return near(random, pointAlong(stem, along), height * mix(0.25, 0.05, along), size * 0.4);
  });
  const dotAll =
    (scale: number, ink: number) =>
    (wet: Deposit): void => {
      for (const blot of blots) {
        const touch = { size: size * scale * random.between(0.6, 1.2), angle: random.spread(0.12) };
        dot(random, wet, blot, { ...touch, ink: ink * random.between(0.3, 1.3), stretch: 2.2 });
      }
    };

  const stemBrush = { width: 1 + height * 0.028, ink: tone * 1.6, dry: 0.25, pulse: 0.6 };
  soak(evergreenTint(hand), { radius: Math.ceil(size * 0.7), dampness: 0.9 }, dotAll(1.8, 0.1));
  stroke(random, hand.line, stem, { ...stemBrush, pressure: PRESSURE.axe });
  soak(hand.line, { radius: 2, dampness: 0.2 }, dotAll(0.8, tone * 0.95));
  for (const blot of shift(blots, 0, -size * 0.6).filter(() => random.chance(0.45))) {
    dot(random, hand.snow, blot, { size: size * 0.8, ink: 1.3, stretch: 2.2 });
  }
}
