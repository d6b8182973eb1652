import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { mixColors } from '../ink/color';
import type { Deposit } from '../ink/deposit';
import { near, type Point, pointBetween } from '../ink/geometry';
import { foliageOn, inkOn, type SeasonColors } from '../ink/marks';
import { noise } from '../ink/noise';
import { clamp } from '../ink/numbers';
import { PRESSURE } from '../ink/pressure';
import type { Sheet } from '../ink/sheet';
import { dot } from '../ink/touches';
import { HUES } from '../plants/leaves/pigments';

/** Something small that grows on the land. */
interface Growth {
  /** In pixels: the width of a moss dot, or the height of a plant. */
  size: number;
  ink: number;
}

/** A low, level cluster of dots. */
export function dotMoss(
  random: Random,
  deposit: Deposit,
  center: Point,
  moss: Growth & { count: number },
): void {
  const reach = moss.size * (0.8 + moss.count * 0.08);
  for (let left = moss.count; left > 0; left--) {
    dot(random, deposit, near(random, center, reach, reach * 0.45), {
      size: moss.size * random.between(0.4, 1.15),
      ink: moss.ink * random.between(0.25, 1.2),
      angle: random.spread(0.5),
      wet: random.between(0.2, 1),
    });
  }
}

/** A pine so far off that it is only a stem and a few level touches. */
export function drawRidgePine(
  random: Random,
  deposit: Deposit,
  foot: Point,
  { size, ink }: Growth,
): void {
  const top = { x: foot.x + random.spread(0.08) * size, y: foot.y - size };
  const weight = 0.9 + size / 34;
  const tier = Math.min(0.17, 5 / size);
  const lowest = random.between(0.25, 0.55);
  stroke(random, deposit, [foot, top], { width: weight * 1.2, ink, pressure: PRESSURE.axe });
  for (let share = 1; share > lowest; share -= tier * random.between(0.6, 1.5)) {
    const fork = pointBetween(foot, top, share);
    for (const side of [-1, 1]) {
      const reach = size * (0.08 + 0.38 * (1 - share)) * random.between(0.4, 1.4);
      const tip = { x: fork.x + side * reach, y: fork.y + reach * random.between(0.05, 0.35) };
      stroke(random, deposit, [fork, { x: fork.x + side * reach * 0.6, y: tip.y }, tip], {
        width: weight * random.between(1, 1.8),
        ink: ink * random.between(0.4, 1),
        pulse: 1,
        wet: 0.5,
        dry: 0.25,
      });
    }
  }
}

/** Neighbours flower and turn together, so colour lies on a hillside in drifts. */
export function scrubColors(random: Random, { x, y }: Point): SeasonColors {
  const drift = clamp(0.45 + noise(x / 150, y / 110) + random.spread(0.15));
  const depth = random.between(0, 1);
  const blossom = drift < 0.6 ? HUES.rouge : HUES.sprout;
  return {
    spring: mixColors(blossom.pale, blossom.pure, depth),
    summer: mixColors(HUES.jade.pure, HUES.indigo.deep, 0.25 + depth * 0.6),
    autumn: mixColors(HUES.cinnabar.pure, HUES.gamboge.pure, drift ** 2),
  };
}

/** A few twigs, bare in winter, under a head of dots in the season's colour. */
export function paintBush(sheet: Sheet, random: Random, foot: Point, { size, ink }: Growth): void {
  const head = { x: foot.x + random.spread(size * 0.15), y: foot.y - size * 0.6 };
  const twig = { width: 1.1 + size / 28, ink: 1.5 * ink, pressure: PRESSURE.axe };
  const pen = inkOn(sheet);
  for (let twigs = 3; twigs > 0; twigs--) {
    const fork = near(random, pointBetween(foot, head, 0.45), size * 0.06);
    stroke(random, pen, [foot, fork, near(random, head, size * 0.25, size * 0.12)], twig);
    dotMoss(random, pen, near(random, head, size * 0.2), { size: 2 + size / 14, ink, count: 3 });
  }
  const leaves = foliageOn(sheet, scrubColors(random, foot));
  dot(random, leaves, head, { size: size * 0.55, ink: 0.16 * ink, wet: 2.5 });
  for (let count = size * 0.8; count > 0; count--) {
    dot(random, leaves, near(random, head, size * 0.34, size * 0.2), {
      size: random.between(2, 3 + size / 14),
      ink: ink * random.between(0.25, 1.1),
      angle: random.spread(0.6),
      wet: 0.3,
      stretch: 1.3,
    });
  }
}
