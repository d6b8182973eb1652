import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, near } from '../../ink/geometry';
import { curve, resample, roughen, shift } from '../../ink/path';
import { axeCut } from '../../ink/touches';
import { drawInBreaths, hangCuts } from '../brushwork';
import type { Touch } from '../touch';
import { followForm, type Lobe, pointOnLobe } from './lobe';

type Texture = (random: Random, deposit: Deposit, lobe: Lobe, touch: Touch) => void;

/** Bundles of long, slack threads. */
const combHemp: Texture = (random, deposit, lobe, { ink, scale }) => {
  for (let count = 1 + (lobe.width * lobe.height) / (2600 * scale); count > 0; count--) {
    const bundle = resample(followForm(random, lobe, random.between(60, 170) * scale), 22);
    for (let thread = random.between(1, 4); thread > 0; thread--) {
      const path = shift(bundle, random.spread(10), thread * 6 * scale);
      stroke(random, deposit, curve(path.map((point) => near(random, point, 1.8))), {
        width: random.between(1.8, 5) * scale,
        ink: ink * random.between(0.15, 0.65),
        dry: random.between(0.35, 0.62),
        runOut: 0.2,
        pulse: 0.8,
      });
    }
  }
};

/** Ni Zan's folded ribbon: a level dry line that turns a corner and is rubbed downward. */
const foldRibbons: Texture = (random, deposit, lobe, { ink, scale }) => {
  for (let count = 1 + (lobe.width * lobe.height) / (2300 * scale ** 2); count > 0; count--) {
    const corner = pointOnLobe(lobe, {
      across: random.between(0.25, 1),
      down: random.between(0.15, 0.9),
    });
    const run = random.between(30, 110) * scale;
    const drop = random.between(12, 30) * scale;
    const ribbon = [
      { x: corner.x - run, y: corner.y + random.spread(5) },
      corner,
      { x: corner.x + drop * 0.3, y: corner.y + drop },
    ];
    stroke(random, deposit, roughen(random, ribbon, { amount: 0.08, grain: 14 }), {
      width: 3.4 * scale,
      ink: ink * random.between(0.5, 1.2),
      dry: 0.42,
      pulse: 0.6,
    });
    const heel = { x: corner.x - run * random.between(0.2, 0.5), y: corner.y + 1 };
    axeCut(random, deposit, {
      tip: corner,
      heel,
      drag: { x: drop * 0.4, y: drop * 1.5 },
      ink: ink * 0.45,
      dry: 0.42,
    });
  }
};

/** A zigzag brow with bare stone above it, and wet cuts hanging below. */
const cleave: Texture = (random, deposit, lobe, { ink, scale }) => {
  const count = Math.round(0.6 + lobe.height / (150 * scale));
  for (let rank = 0; rank < count; rank++) {
    const down = (rank + random.between(0.3, 0.6)) / (count + 0.3);
    const corners = [
      { across: random.between(0.15, 0.45), down: down + random.between(0.1, 0.25) },
      { across: random.between(0.55, 0.75), down },
      { across: 1, down: Math.max(0, down - 0.14) },
    ].map((place) => pointOnLobe(lobe, place));
    const brow = resample(roughen(random, corners, { amount: 0.18, grain: 40 * scale }), 3);
    const length = Math.min(lobe.height * 0.85, 125 * scale);
    hangCuts(random, deposit, brow, {
      width: 30 * scale,
      length,
      angle: DOWN + random.between(0.15, 0.45),
      ink,
    });
    drawInBreaths(random, deposit, brow, { width: 3.6 * scale, ink: 1.6 * ink });
  }
};

interface Grain {
  texture: Texture;
  /** The longest straight run of its outline in pixels, and how far its corners are rounded. */
  run: number;
  rounding: number;
  /** 0 makes its folds cones and 1 makes them blocks. */
  blunt: number;
  /** Amounts of wash and of the season's colour, where 1 is plenty. */
  wash: number;
  turf: number;
}

export const GRAINS = {
  /** Soft, grassy slopes. */
  earth: { texture: combHemp, run: 30, rounding: 0.22, blunt: 0.25, wash: 1.15, turf: 0.7 },
  /** Spare, dry shelves of stone. */
  dry: { texture: foldRibbons, run: 36, rounding: 0.08, blunt: 0.85, wash: 0.5, turf: 0.22 },
  /** Hard stone, darkly cut. */
  stony: { texture: cleave, run: 38, rounding: 0.06, blunt: 0.8, wash: 1.15, turf: 0.14 },
} satisfies Record<string, Grain>;

export type GrainName = keyof typeof GRAINS;
