import type { Random } from '@mistleaf/almanac/chance/random';
import type { Season } from '@mistleaf/almanac/solarTerms/season';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { anyAngle, DOWN, near, pointBetween, toward, UP } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { curve, headingAlong, type Path, pointAlong } from '../../ink/path';
import { PRESSURE, taper } from '../../ink/pressure';
import { fillShape, outlineBetween } from '../../ink/shape';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { bowed } from '../bowed';
import type { Hand } from '../hand';
import { chalkOf, HUES, pigmentOf } from '../leaves/pigments';

/** Each petal's angle from the stalk in radians: those behind the heart, and those before it. */
const STAGES = {
  bud: { behind: [], before: [-0.14, 0.16, 0] },
  opening: { behind: [], before: [-0.34, 0.3, 1.5, -0.12, 0.12] },
  open: { behind: [0.1, -0.35, 0.55, -0.8, 1.05], before: [-1.5, 2, 0.85, -0.65] },
  blown: { behind: [-0.25, 0.4, -0.9], before: [1.2, -1.7, 2.5] },
} satisfies Record<string, { behind: number[]; before: number[] }>;

export interface LotusFlower {
  /** From the water to the flower. */
  stalk: Path;
  /** A petal's length in pixels. */
  size: number;
  stage: keyof typeof STAGES;
}

interface Petal {
  /** Both run from its point to its base. */
  edges: Path[];
  length: number;
}

function growPetal(random: Random, { stalk, size }: LotusFlower, splay: number): Petal {
  const heading = headingAlong(stalk, 1) + splay * random.between(0.85, 1.15);
  const cup = -splay * random.between(-0.2, 0.9) + random.spread(0.25);
  const length = size * random.between(0.75, 1.15);
  const base = near(random, pointAlong(stalk, 1), size * 0.03);
  const rib = bowed(base, { heading: heading - cup * 0.4, bend: cup, length }).reverse();
  const edges = [UP, DOWN].map((side) => {
    const belly = length * random.between(0.12, 0.32);
    const shoulder = random.between(0.75, 1.2);
    return rib.map((point, step) => {
      const swell = Math.sin(Math.PI * (step / (rib.length - 1)) ** shoulder);
      return near(random, toward(point, heading + side, belly * swell), length * 0.008);
    });
  });
  return { edges, length };
}

/** Wet strokes are pulled down from the point and run dry. The outline only half agrees. */
function drawPetal(hand: Hand, season: Season, { edges, length }: Petal): void {
  const { random } = hand;
  const [left, right] = edges;
  const rouge = pigmentOf(hand, season, HUES.rouge);
  fillShape(chalkOf(hand, season), outlineBetween(left, right), 1.5);
  soak(rouge, { radius: Math.ceil(length * 0.02), dampness: 0.5 }, (wet) => {
    for (const across of [0.2, 0.5, 0.8]) {
      const lane = left.map((point, step) => pointBetween(point, right[step], across));
      const brush = { width: length * 0.2, ink: random.between(0.12, 0.5), wet: 1, runOut: 0.8 };
      stroke(random, wet, lane.slice(0, random.between(5, 11)), { ...brush, side: across - 0.5 });
    }
  });
  for (const edge of edges) {
    stroke(random, rouge, curve(edge.slice(0, random.between(6, 12))), {
      width: 1 + length * random.between(0.012, 0.04),
      ink: random.between(0.8, 2.2),
      pressure: PRESSURE.nail,
      dry: 0.3,
      runOut: 0.4,
      pulse: 1,
    });
  }
}

function drawHeart(hand: Hand, season: Season, { stalk, size }: LotusFlower): void {
  const { random } = hand;
  const heart = toward(pointAlong(stalk, 1), headingAlong(stalk, 1), size * 0.42);
  const ink = pigmentOf(hand, season, HUES.withered);
  dot(random, pigmentOf(hand, season, HUES.gamboge), heart, { size: size * 0.24, ink: 0.6 });
  times(size / 7, () => {
    const angle = anyAngle(random);
    const anther = toward(heart, angle, size * random.between(0.1, 0.24));
    dot(random, ink, anther, { size: size * 0.028, ink: 2.2, angle, stretch: 2.2, wet: 0 });
  });
}

export function drawLotusFlower(hand: Hand, season: Season, flower: LotusFlower): void {
  const { behind, before } = STAGES[flower.stage];
  const mirror = hand.random.sign();
  const unfold = (splay: number): void =>
    drawPetal(hand, season, growPetal(hand.random, flower, mirror * splay));
  behind.forEach(unfold);
  if (behind.length > 0) drawHeart(hand, season, flower);
  before.forEach(unfold);
}

/** A seed head on the end of a stalk, seen from the side. */
export function drawPod(random: Random, pigment: Deposit, stalk: Path, size: number): void {
  const base = pointAlong(stalk, 1);
  const heading = headingAlong(stalk, 1);
  times(5, (rib) => {
    const splay = (rib - 2) * 0.24 + random.spread(0.04);
    const lip = toward(base, heading + splay, size * random.between(0.92, 1.08));
    const brush = {
      width: size * 0.12,
      ink: random.between(0.5, 1.2),
      pressure: taper(3),
      dry: 0.3,
    };
    stroke(random, pigment, [base, lip], brush);
    dot(random, pigment, toward(lip, heading, size * 0.16), {
      size: size * 0.14,
      ink: 2.2,
      wet: 0,
    });
  });
}
