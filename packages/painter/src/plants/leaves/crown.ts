import { near, type Point } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { clamp, mix, times } from '../../ink/numbers';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { type Hand, leaveAir } from '../hand';
import { spaced } from '../scatter';
import { LEAF_MANNERS, type LeafManner } from './leafMarks';
import { LEAFY_SEASONS, type LeafySeason, type Pigment, pigmentOf } from './pigments';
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
}

interface Clump {
  center: Point;
  radius: number;
  /** From 0 at the back of the crown, where it is pale, to 1 at the front. */
  forward: number;
  /** The clump is in leaf whenever the crown is fuller than this. */
  lateness: number;
}

/** A crown as it is in one season. */
interface Dress {
  clumps: Clump[];
  pigment: Pigment;
  manner: LeafManner;
  leaf: number;
  depth: number;
  wash: number;
}

/** `fullness` and `leaf` are shares of summer's. `depth` is of the colour, and `wash` its ink. */
const GROWTH = {
  spring: { fullness: 0.85, leaf: 0.78, depth: 0.42, wash: 0.24 },
  blossom: { fullness: 1, leaf: 1, depth: 0.42, wash: 0.26 },
  summer: { fullness: 1, leaf: 1.08, depth: 0.72, wash: 0.26 },
  autumn: { fullness: 0.85, leaf: 0.98, depth: 0.52, wash: 0.22 },
};

/** In leaves. */
const CLUMP = { gap: 2.5, radius: 2.5 };

function gatherClumps({ random }: Hand, { tips, leaf }: Crown): Clump[] {
  const seed = random.between(0, 99);
  return spaced(tips, leaf * CLUMP.gap, 1.2).map((center) => {
    const mass = noise(center.x / (leaf * 8) + seed, center.y / (leaf * 5));
    return {
      center,
      radius: leaf * CLUMP.radius * (random.between(0.75, 1.2) + 0.3 * mass),
      forward: clamp(0.5 + 0.75 * mass + random.spread(0.16)),
      lateness: clamp(random.between(0.15, 0.85) - 0.5 * mass, 0, 0.99),
    };
  });
}

function dressFor(hand: Hand, crown: Crown, clumps: Clump[], season: LeafySeason): Dress {
  const year = SPECIES[crown.species];
  const inFlower = season === 'spring' && year.flowers;
  const { fullness, leaf, depth, wash } = GROWTH[inFlower ? 'blossom' : season];
  return {
    clumps: clumps.filter((clump) => clump.lateness < fullness * (crown.fullness ?? 1)),
    pigment: pigmentOf(hand, season, year[season]),
    manner: inFlower ? 'petals' : (crown.leaves ?? year.leaves),
    leaf: crown.leaf * leaf,
    depth,
    wash,
  };
}

/** Wet colour under the leaves binds them into masses. */
function washCrown({ random }: Hand, { clumps, pigment, manner, leaf, depth, wash }: Dress): void {
  const stretch = LEAF_MANNERS[manner].flatness;
  soak(pigment(depth - 0.32), { radius: Math.ceil(leaf * 0.45), dampness: 0.62 }, (wet) => {
    for (const { center, radius, forward } of clumps) {
      dot(random, wet, near(random, center, leaf * 0.5), {
        size: (radius * 2.1) / stretch,
        ink: wash * mix(0.35, 1.3, forward),
        angle: random.spread(0.2),
        wet: leaf * 0.15,
        stretch,
      });
    }
  });
}

/** One load of the brush makes a clump, from its heart outward, paling as it is spent. */
function dotClump({ random }: Hand, dress: Dress, { center, radius, forward }: Clump): void {
  const { mark, gap, flatness, deepen } = LEAF_MANNERS[dress.manner];
  const depth = dress.depth + deepen + (forward - 0.5) * 0.62;
  const tries = 2.4 * (radius / (dress.leaf * gap)) ** 2;
  const scattered = times(tries, () =>
    near(random, center, radius * 0.5, (radius * 0.5) / flatness),
  );
  const spots = spaced(scattered, dress.leaf * gap, flatness / 1.4);
  const accent = dress.pigment(1);
  spots.forEach((spot, turn) => {
    const spent = turn / spots.length;
    mark(random, spot, {
      color: dress.pigment(depth + 0.12 - 0.26 * spent + random.spread(0.06)),
      accent,
      size: dress.leaf * random.between(0.75, 1.25) * (1.08 - 0.25 * spent),
      ink: mix(0.5, 1.35, forward) * (1.1 - 0.5 * spent),
    });
  });
}

/** Dresses a tree for each leafy season. `paintWood` is called between the far and near leaves. */
export function paintCrown(hand: Hand, crown: Crown, paintWood: () => void): void {
  const leafHand = { ...hand, random: hand.random.fork(hand.random.between(0, 1)) };
  const clumps = gatherClumps(leafHand, crown).sort((far, close) => far.forward - close.forward);
  const dresses = LEAFY_SEASONS.map((season) => dressFor(hand, crown, clumps, season));
  const dotClumps = (isWanted: (clump: Clump) => boolean): void => {
    for (const dress of dresses) {
      for (const clump of dress.clumps.filter(isWanted)) dotClump(leafHand, dress, clump);
    }
  };
  const centers = clumps.map((clump) => clump.center);
  leaveAir(hand, centers, crown.leaf * CLUMP.radius);
  for (const dress of dresses) washCrown(leafHand, dress);
  dotClumps((clump) => clump.forward < 0.55);
  paintWood();
  dotClumps((clump) => clump.forward >= 0.55);
}
