import type { Random } from '@mistleaf/almanac/chance/random';

import type { Deposit } from '../../ink/deposit';
import { distanceBetween, near, type Point } from '../../ink/geometry';
import { noise, noiseSeed } from '../../ink/noise';
import { clamp, mix, times } from '../../ink/numbers';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { type Hand, leaveAir } from '../hand';
import { spaced } from '../scatter';
import { LEAF_MANNERS, type LeafManner } from './leafMarks';
import { LEAFY_SEASONS, type LeafySeason, pigmentOf } from './pigments';
import { SPECIES, type Species } from './species';

export interface Foliage {
  /** It sets the colours of the year. */
  species: Species;
  /** The species' own manner unless given. */
  leaves?: LeafManner;
  /** The share of the twigs that bear leaves in summer; 1 unless given. */
  fullness?: number;
}

interface Crown extends Foliage {
  tips: readonly Point[];
  /** The length of a leaf, in pixels. */
  leaf: number;
  /** Every leafy season unless given. */
  seasons?: readonly LeafySeason[];
}

interface Clump {
  center: Point;
  radius: number;
  /** From 0 at the back of the crown, where it is pale, to 1 at the front. */
  forward: number;
  vigor: number;
}

/** A crown as it is in one season. */
interface Dress {
  clumps: Clump[];
  pigment: Deposit;
  manner: LeafManner;
  leaf: number;
  ink: number;
}

/** `ink` is that of the nearest leaves. The rest are shares of the usual. */
const GROWTH = {
  spring: { fullness: 0.8, swell: 1, leaf: 0.8, ink: 0.95 },
  blossom: { fullness: 1, swell: 1.12, leaf: 1, ink: 0.8 },
  summer: { fullness: 1, swell: 1.25, leaf: 1.08, ink: 1.5 },
  autumn: { fullness: 0.85, swell: 1.12, leaf: 0.98, ink: 1.1 },
};

/** In leaves. */
const CLUMP = { gap: 2.1, radius: 2.1 };
/** Clumps further forward than this hang in front of the wood. */
const BEFORE_THE_WOOD = 0.58;

/** Clumps gather into masses. The most vigorous comes first, and is the last to be bare. */
function gatherClumps({ random }: Hand, { tips, leaf }: Crown): Clump[] {
  const seed = noiseSeed(random, 99);
  const clumps = spaced(tips, leaf * CLUMP.gap, 1.2).map((center) => {
    const mass = noise(center.x / (leaf * 7) + seed, center.y / (leaf * 4));
    return {
      center,
      radius: leaf * CLUMP.radius * (random.between(0.7, 1.2) + 0.5 * mass),
      forward: clamp(0.45 + 0.75 * mass + random.spread(0.2)),
      vigor: mass + random.spread(0.15),
    };
  });
  return clumps.sort((first, second) => second.vigor - first.vigor);
}

function dressFor(hand: Hand, crown: Crown, clumps: Clump[], season: LeafySeason): Dress {
  const year = SPECIES[crown.species];
  const inFlower = season === 'spring' && year.flowers;
  const { fullness, swell, leaf, ink } = GROWTH[inFlower ? 'blossom' : season];
  const inLeaf = clumps.slice(0, Math.ceil(clumps.length * fullness * (crown.fullness ?? 1)));
  return {
    clumps: inLeaf.map((clump) => ({ ...clump, radius: clump.radius * swell })),
    pigment: pigmentOf(hand, season, year[season]),
    manner: inFlower ? 'petals' : (crown.leaves ?? year.leaves),
    leaf: crown.leaf * leaf,
    ink,
  };
}

/** Broad wet strokes under the leaves bind them into masses. */
function washCrown({ random }: Hand, { clumps, pigment, manner, leaf, ink }: Dress): void {
  const { flatness } = LEAF_MANNERS[manner];
  soak(pigment, { radius: Math.ceil(leaf * 0.4), dampness: 0.55 }, (wet) => {
    for (const { center, radius, forward } of [...clumps, ...clumps]) {
      dot(random, wet, near(random, center, radius * 0.4, radius * 0.25), {
        size: (radius * random.between(0.8, 1.7)) / flatness,
        ink: Math.sqrt(ink) * mix(0.04, 0.2, forward),
        angle: random.spread(0.3),
        wet: leaf * 0.2,
        stretch: flatness,
      });
    }
  });
}

/** A breath of ink stands for the twigs that are too fine to draw, and gives a bare crown body. */
function hazeTwigs({ random, shade, tone }: Hand, clumps: Clump[], leaf: number): void {
  soak(shade, { radius: Math.ceil(leaf * 0.6), dampness: 0.8 }, (wet) => {
    for (const { center, radius, forward } of clumps) {
      dot(random, wet, center, { size: radius * 1.3, ink: tone * 0.06 * forward, wet: 2 });
    }
  });
}

/** One load of the brush makes a clump, paling as it is spent. */
function dotClump(random: Random, color: Deposit, dress: Dress, clump: Clump): void {
  const { center, radius, forward } = clump;
  const { mark, gap, flatness } = LEAF_MANNERS[dress.manner];
  const scattered = times(1 + 1.2 * (radius / (dress.leaf * gap)) ** 2, () =>
    near(random, center, radius * 0.52, (radius * 0.52) / flatness),
  ).filter((spot) => distanceBetween(spot, center) < radius * 1.15);
  const spots = spaced(scattered, dress.leaf * gap, flatness / 1.4);
  spots.forEach((spot, turn) => {
    const size = dress.leaf * random.between(0.65, 1.25);
    const ink = dress.ink * mix(0.28, 1.25, forward ** 1.4) * mix(1.25, 0.45, turn / spots.length);
    mark(random, spot, { color, size, ink });
  });
}

/** Far leaves are dotted into the wet wash and melt. Near ones wait until it is almost dry. */
function dotLeaves({ random }: Hand, dress: Dress, rank: 'far' | 'near'): void {
  const isNear = rank === 'near';
  const clumps = dress.clumps.filter(({ forward }) => forward > BEFORE_THE_WOOD === isNear);
  soak(dress.pigment, { radius: 2, dampness: isNear ? 0.08 : 0.32 }, (wet) => {
    for (const clump of clumps) dotClump(random, wet, dress, clump);
  });
}

/** Dresses a tree for its leafy seasons. `paintBare` is called between the far and near leaves. */
export function paintCrown(hand: Hand, crown: Crown, paintBare: () => void): void {
  const { seasons = LEAFY_SEASONS } = crown;
  const leafHand = { ...hand, random: hand.random.fork(hand.random.between(0, 1)) };
  const clumps = gatherClumps(leafHand, crown);
  const dresses = seasons.map((season) => dressFor(hand, crown, clumps, season));
  const centers = clumps.map((clump) => clump.center);
  leaveAir(hand, centers, crown.leaf * CLUMP.radius);
  hazeTwigs(leafHand, clumps, crown.leaf);
  for (const dress of dresses) {
    washCrown(leafHand, dress);
    dotLeaves(leafHand, dress, 'far');
  }
  paintBare();
  for (const dress of dresses) dotLeaves(leafHand, dress, 'near');
}
