import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, together } from '../../ink/deposit';
import { DOWN, type Point, toward, turnBetween } from '../../ink/geometry';
import { clamp } from '../../ink/numbers';
import { levelnessAlong, type Path, shift } from '../../ink/path';
import type { Pressure } from '../../ink/pressure';
import { bowed } from '../bowed';
import type { Hand } from '../hand';
import { evergreenTint, GREEN_TO_GOLD, LEAFY_SEASONS, pigmentOf } from './pigments';

/** A leaf of a group: its angle from the group's heading, and its length and start in leaves. */
interface Leaf {
  splay: number;
  length: number;
  start: number;
}

/** Leaves are written in groups, like the characters 人, 个, 介 and 分. */
const GROUPS: Leaf[][] = [
  [
    { splay: -0.3, length: 1, start: 0.04 },
    { splay: 0.42, length: 0.78, start: 0.14 },
  ],
  [
    { splay: 0, length: 1.1, start: 0.18 },
    { splay: -0.6, length: 0.85, start: 0.04 },
    { splay: 0.55, length: 0.78, start: 0.1 },
  ],
  [
    { splay: -0.16, length: 1.05, start: 0.24 },
    { splay: 0.22, length: 0.92, start: 0.32 },
    { splay: -0.78, length: 0.8, start: 0.03 },
    { splay: 0.74, length: 0.84, start: 0.08 },
  ],
  [
    { splay: 0.08, length: 1.12, start: 0.15 },
    { splay: -0.36, length: 0.9, start: 0.22 },
    { splay: 0.52, length: 0.8, start: 0.05 },
    { splay: -1.15, length: 0.55, start: 0.06 },
  ],
];

/** A hidden tip, a quick press, and a long lift to a needle point. */
const BLADE: Pressure = (along) => 0.03 + Math.sin(Math.PI * along ** 0.66) ** 1.25;

/** One group of leaves at the end of a twig. */
export interface Sprig {
  at: Point;
  heading: number;
  /** The length of a leaf, in pixels. */
  leaf: number;
  /** How widely its leaves spread; 1 unless a gale presses them together. */
  fan?: number;
}

function bladesOf(random: Random, { at, heading, leaf, fan = 1 }: Sprig): Path[] {
  const mirror = random.sign() * fan * random.between(0.7, 1.1);
  return random.pick(GROUPS).map(({ splay, length, start }) => {
    const angle = heading + splay * mirror + random.spread(0.07);
    return bowed(toward(at, angle, start * leaf), {
      heading: angle,
      bend: turnBetween(angle, DOWN) * 0.12 + random.spread(0.08),
      length: leaf * length * random.between(0.85, 1.12),
    });
  });
}

function writeSprig(random: Random, deposit: Deposit, sprig: Sprig, ink: number): Path[] {
  const blades = bladesOf(random, sprig);
  for (const blade of blades) {
    stroke(random, deposit, blade, {
      width: 0.8 + sprig.leaf * random.between(0.1, 0.15),
      ink: ink * random.between(0.75, 1.2),
      pressure: BLADE,
      side: random.spread(0.2),
      runOut: random.between(0, 0.4),
      pulse: 0.12,
    });
  }
  return blades;
}

/** `share` is of the sprigs, each of which gains a coloured one beside it. */
const NEW_LEAVES = {
  spring: { share: 1, ink: 0.66 },
  summer: { share: 1, ink: 0.85 },
  autumn: { share: 0.85, ink: 0.66 },
};

/** The leaves that come and go with the year. They lie behind those in ink. */
export function colorSprigs(hand: Hand, sprigs: Sprig[]): void {
  const { random } = hand;
  for (const season of LEAFY_SEASONS) {
    const pigment = pigmentOf(hand, season, GREEN_TO_GOLD[season]);
    const { share, ink } = NEW_LEAVES[season];
    for (const { at, heading, leaf, fan } of sprigs.filter(() => random.chance(share))) {
      const beside = {
        at: toward(at, heading + random.spread(1), leaf * random.between(0.1, 0.45)),
        heading: heading + random.spread(0.35 * (fan ?? 1)),
        leaf,
        fan,
      };
      writeSprig(random, pigment, beside, ink * random.between(0.5, 1.4));
    }
  }
}

/** The paler the ink, the more of the season's colour is mixed into it. */
export function inkSprigs(hand: Hand, sprigs: Sprig[]): void {
  const { random, snow, tone } = hand;
  const tint = evergreenTint({
    ...hand,
    tone: clamp(0.95 - tone) * (1 - hand.sheet.distance) ** 2,
  });
  const line = together(hand.line, tint);
  for (const sprig of sprigs) {
    const depth = 1.5 + sprig.leaf * 0.12;
    for (const blade of writeSprig(random, line, sprig, tone * random.between(1.1, 2.4))) {
      const isLevel = levelnessAlong(blade, 0.4) > 0.55;
      const cap = shift(blade.slice(0, -2), 0, -depth * 0.65);
      if (isLevel) stroke(random, snow, cap, { width: depth, ink: 1.4, pulse: 0.6, wet: 0.6 });
    }
  }
}

export function inkStrayLeaf({ random, line, tone }: Hand, place: Point, leaf: number): void {
  const length = leaf * random.between(0.5, 0.9);
  const blade = bowed(place, { heading: random.spread(0.5), bend: random.spread(0.6), length });
  const ink = tone * random.between(0.4, 2);
  stroke(random, line, blade, { width: length * 0.14, ink, pressure: BLADE, runOut: 0.3 });
}
