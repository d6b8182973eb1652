import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, scaled } from '../../ink/deposit';
import { distanceBetween, near, type Point, pointBetween, toward, UP } from '../../ink/geometry';
import { clamp, times } from '../../ink/numbers';
import { PRESSURE } from '../../ink/pressure';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import type { Hand } from '../hand';
import { spaced } from '../scatter';
import { evergreenTint } from './pigments';

/** In needles. Fans any closer clot into a black ball. */
const FAN_GAP = 0.62;
/** Half the width of a pad, in needles. */
const PAD_REACH = 1.9;

/** The hearts of the fans that make a low dome over each twig's end. */
export function fansOver(random: Random, ends: readonly Point[], needle: number): Point[] {
  const hearts = ends.flatMap((end) => {
    const slant = random.spread(0.12);
    const reach = needle * PAD_REACH * random.between(0.6, 1.15);
    return times(16, () => {
      const across = random.between(-1, 1);
      const lift = (1 - across * across) * needle * random.between(-0.1, 0.8);
      return { x: end.x + across * reach, y: end.y + across * reach * slant - lift };
    });
  });
  return spaced(hearts, needle * FAN_GAP, 1.6);
}

function drawFan(random: Random, deposit: Deposit, heart: Point, needle: number): void {
  const count = Math.round(clamp(4 + needle * 0.36, 6, 15) * random.between(0.85, 1.15));
  const tilt = UP + random.spread(0.2);
  const opening = random.between(2.4, 3);
  times(count, (turn) => {
    const angle = tilt + opening * (turn / (count - 1) - 0.5) + random.spread(0.04);
    const reach = needle * random.between(0.82, 1.12);
    const tip = {
      x: heart.x + Math.cos(angle) * reach,
      y: heart.y + Math.sin(angle) * reach * 0.8,
    };
    stroke(random, deposit, [pointBetween(heart, tip, random.between(0.08, 0.2)), tip], {
      width: 0.95 + needle * 0.032,
      ink: random.between(0.7, 1.2),
      pressure: PRESSURE.nail,
      pulse: 0,
    });
  });
}

/** What lies behind the wood: a wash of ink and the season's colour, and a pale rank of fans. */
export function washNeedles(hand: Hand, fans: readonly Point[], needle: number): void {
  const { random, tone } = hand;
  soak(evergreenTint(hand), { radius: Math.ceil(needle * 0.18), dampness: 0.5 }, (wet) => {
    for (const heart of fans) {
      const touch = { size: needle * 0.85, ink: random.between(0.04, 0.3), stretch: 2.1, wet: 3 };
      dot(random, wet, toward(heart, UP, needle * 0.25), touch);
    }
  });
  for (const heart of fans.filter(() => random.chance(0.75))) {
    const behind = near(random, toward(heart, UP, needle * 0.4), needle * 0.55, needle * 0.2);
    drawFan(random, scaled(hand.shade, tone * 0.4), behind, needle);
  }
}

/** Snow caps only the fans that are open to the sky, and those beneath stay dark. */
export function drawNeedles(hand: Hand, fans: readonly Point[], needle: number): void {
  const { random, line, snow, tone } = hand;
  const isSheltered = (heart: Point): boolean =>
    fans.some((other) => distanceBetween(other, toward(heart, UP, needle * 0.65)) < needle * 0.55);
  for (const heart of [...fans].sort((upper, lower) => upper.y - lower.y)) {
    const ink = scaled(line, tone * random.between(0.8, 2));
    drawFan(random, ink, heart, needle * random.between(0.8, 1.15));
    if (isSheltered(heart)) continue;
    const cap = {
      size: needle * 0.62,
      ink: 1.2,
      stretch: 2.8,
      angle: random.spread(0.12),
      wet: 1.6,
    };
    dot(random, snow, toward(heart, UP, needle * 0.72), cap);
  }
}
