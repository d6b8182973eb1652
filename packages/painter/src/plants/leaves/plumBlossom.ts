import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { anyAngle, DOWN, headingOf, near, type Point, toward } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import type { Hand } from '../hand';
import { chalkOf, type Hue, HUES, pigmentOf } from './pigments';

export type PlumColor = 'red' | 'pink';

interface Palette {
  petal: Deposit;
  /** For stamens and sepals. */
  ink: Deposit;
  chalk: Deposit;
}

/** `flowers` is the share of the spurs in use, and `open` the share of those past the bud. */
const FLOWERING = {
  winter: { flowers: 0.72, open: 0.58, haze: 0 },
  spring: { flowers: 1, open: 0.85, haze: 0.06 },
};

const PETALS: Record<PlumColor, Record<keyof typeof FLOWERING, Hue>> = {
  red: { winter: HUES.crimson, spring: HUES.crimson },
  pink: { winter: HUES.crimson, spring: HUES.rouge },
};

/** In pixels. A smaller flower shows no stamens. */
const DETAILED_FLOWER = 14;

function drawStamens(random: Random, ink: Deposit, heart: Point, size: number): void {
  const turn = random.between(0, 1);
  times(7, (stamen) => {
    const angle = turn + stamen * 0.9 + random.spread(0.12);
    const anther = toward(heart, angle, size * random.between(0.2, 0.33));
    stroke(random, ink, [toward(heart, angle, size * 0.06), anther], { width: 0.8, ink: 1.1 });
    dot(random, ink, anther, { size: size * 0.06, ink: 2.2, wet: 0, stretch: 1 });
  });
}

/** Five round petals, seen full face or turned aside. */
function drawFlower(random: Random, palette: Palette, heart: Point, size: number): void {
  const facing = anyAngle(random);
  const foreshortening = random.pick([1, 1, 0.8, 0.5]);
  const ink = random.between(0.25, 0.95);
  const centers = times(5, (petal) => {
    const angle = (petal * 2 * Math.PI) / 5 + random.spread(0.08);
    const beside = toward(heart, facing + DOWN, Math.sin(angle) * size * 0.29);
    return toward(beside, facing, Math.cos(angle) * size * 0.29 * foreshortening);
  });
  const wrist = random.fork(heart.x);
  const ground = { size: size * 0.3, stretch: 1, wet: 0.1, ink: 0.9 };
  for (const center of centers) dot(random, palette.chalk, center, ground);
  for (const center of centers) {
    const angle = headingOf(heart, center);
    const tint = ink * random.between(0.4, 1.5);
    const petal = { size: size * wrist.between(0.33, 0.5), stretch: 1.05, wet: size * 0.015 };
    dot(random, palette.petal, near(wrist, center, size * 0.03), {
      ...petal,
      ink: tint,
      angle: angle + wrist.spread(1.2),
    });
  }
  if (size > DETAILED_FLOWER) drawStamens(random, palette.ink, heart, size);
  else dot(random, palette.petal, heart, { size: size * 0.2, ink: 2, wet: 0 });
}

function drawBud(random: Random, palette: Palette, at: Point, size: number): void {
  const sepal = toward(at, DOWN + random.spread(0.8), size * 0.17);
  dot(random, palette.petal, at, {
    size: size * random.between(0.26, 0.42),
    ink: 1,
    stretch: 1.1,
    wet: 0.1,
  });
  dot(random, palette.ink, sepal, { size: size * 0.13, ink: 2.2, wet: 0 });
}

interface Blossom {
  /** Where flowers may sit, close to the wood. */
  spurs: readonly Point[];
  /** A flower's width in pixels. */
  size: number;
  color: PlumColor;
}

/** A few flowers open in winter, and the whole tree in spring. */
export function paintPlumBlossom(hand: Hand, { spurs, size, color }: Blossom): void {
  const { random } = hand;
  for (const season of ['winter', 'spring'] as const) {
    const { flowers, open, haze } = FLOWERING[season];
    const palette = {
      petal: pigmentOf(hand, season, PETALS[color][season]),
      ink: pigmentOf(hand, season, HUES.withered),
      chalk: chalkOf(hand, season),
    };
    const inUse = spurs.filter(() => random.chance(flowers));
    soak(palette.petal, { radius: Math.ceil(size * 0.4), dampness: 0.8 }, (wet) => {
      for (const spur of inUse) dot(random, wet, spur, { size: size * 1.7, ink: haze, wet: 2 });
    });
    for (const spur of inUse) {
      const draw = random.chance(open) ? drawFlower : drawBud;
      draw(random, palette, spur, size * random.between(0.75, 1.15));
    }
  }
}
