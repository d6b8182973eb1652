import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { anyAngle, DOWN, type Point, toward, UP } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { PRESSURE } from '../../ink/pressure';
import { dab, dot } from '../../ink/touches';

/** A brush loaded for one clump of leaves. */
interface Load {
  color: Deposit;
  /** The length of a leaf, in pixels. */
  size: number;
  ink: number;
}

function pepperDot(random: Random, at: Point, { color, size, ink }: Load): void {
  const touch = { ink, angle: 0.8 + random.spread(0.5), stretch: random.between(1.1, 1.8) };
  dot(random, color, at, { ...touch, size: size * random.between(0.32, 0.56) });
}

function flatDot(random: Random, at: Point, { color, size, ink }: Load): void {
  const length = size * random.between(0.9, 1.7);
  dab(random, color, at, {
    angle: random.spread(0.09),
    length,
    width: size * random.between(0.24, 0.42),
    ink,
    wet: 0.6,
    dry: 0.2,
  });
}

/** Three or four strokes that hang like the character 介. */
function hangingLeaves(random: Random, at: Point, { color, size, ink }: Load): void {
  const count = random.pick([3, 3, 4]);
  const tilt = DOWN + random.spread(0.2);
  const top = toward(at, UP, size * 0.5);
  times(count, (leaf) => {
    const splay = (leaf / (count - 1) - 0.5) * 1.7 + random.spread(0.1);
    const path = [
      toward(top, tilt + splay * 1.4, size * 0.15),
      toward(top, tilt + splay * 1.2, size * 0.7),
      toward(top, tilt + splay, size * random.between(1.1, 1.6)),
    ];
    stroke(random, color, path, { width: size * 0.36, ink, pressure: PRESSURE.leaf });
  });
}

function starLeaf(random: Random, at: Point, { color, size, ink }: Load): void {
  const tilt = DOWN + random.spread(0.7);
  for (const splay of [-1.7, -0.85, 0, 0.85, 1.7]) {
    const tip = toward(
      at,
      tilt + splay + random.spread(0.12),
      size * (0.92 - 0.2 * Math.abs(splay)),
    );
    stroke(random, color, [at, tip], {
      width: size * 0.3,
      ink: ink * 0.8,
      pressure: PRESSURE.leaf,
    });
  }
}

function splash(random: Random, at: Point, { color, size, ink }: Load): void {
  dab(random, color, at, {
    angle: 0.25 + random.spread(0.4),
    runOut: 0.45,
    length: size * random.between(0.8, 1.8),
    width: size * random.between(0.6, 1.5),
    ink: ink * random.between(0.35, 1),
    wet: size * 0.2,
    side: random.spread(0.5),
    pulse: 0.6,
  });
}

function petals(random: Random, at: Point, { color, size, ink }: Load): void {
  const turn = anyAngle(random);
  const count = random.pick([1, 1, 2, 3, 4]);
  times(count, (petal) => {
    const angle = turn + petal * 1.35 + random.spread(0.2);
    const touch = { size: size * random.between(0.26, 0.46), ink, angle, stretch: 1.25 };
    dot(random, color, toward(at, angle, size * 0.26), touch);
  });
  if (count > 2) dot(random, color, at, { size: size * 0.16, ink: 2, wet: 0, stretch: 1 });
}

interface Manner {
  mark: (random: Random, at: Point, load: Load) => void;
  /** The least gap between marks, in leaves. */
  gap: number;
  /** A clump's width over its height. */
  flatness: number;
}

/** The conventions for leaves. A tree keeps to one. */
export const LEAF_MANNERS = {
  pepper: { mark: pepperDot, gap: 0.36, flatness: 1.6 },
  flat: { mark: flatDot, gap: 0.46, flatness: 2.4 },
  hanging: { mark: hangingLeaves, gap: 0.72, flatness: 1.4 },
  star: { mark: starLeaf, gap: 0.62, flatness: 2.1 },
  splashed: { mark: splash, gap: 0.8, flatness: 1.5 },
  petals: { mark: petals, gap: 0.52, flatness: 1.4 },
} satisfies Record<string, Manner>;

export type LeafManner = keyof typeof LEAF_MANNERS;
