import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from './blur';
import type { Deposit } from './deposit';
import { fractal, fractalSeed, noise, noiseSeed } from './noise';
import { clamp, mix, smooth } from './numbers';
import { fibers, pulp, thirst } from './paper';
import {
  type Box,
  eachPixel,
  emptyBox,
  FAINTEST_MARK,
  growBox,
  indexAt,
  newPlate,
  type Plate,
  stretchBox,
  WIDTH,
} from './plate';

interface Puddling {
  /** The rising tones at which each further puddle begins. */
  levels: readonly number[];
  /** How far their edges stray from the tone's contours. */
  unrest?: number;
}

/** Turns a smooth tone into overlaid puddles, their edges dry and dark here and melted there. */
export function puddles(random: Random, tone: Plate, box: Box, puddling: Puddling): Plate {
  const { levels, unrest = 1 } = puddling;
  const wash = newPlate();
  levels.forEach((level, rank) => {
    const [seedX, seedY] = [fractalSeed(random), fractalSeed(random)];
    const gap = rank === 0 ? level * 1.5 : level - levels[rank - 1];
    const faintest = Math.max(level - gap * 2, FAINTEST_MARK);
    const flooded = Math.max(level + gap * (1 + unrest), 0.04);
    for (let y = box.top; y < box.bottom; y++) {
      for (let x = box.left, index = y * WIDTH + x; x < box.right; x++, index++) {
        if (tone[index] > flooded) wash[index] += gap;
        if (tone[index] > flooded || tone[index] < faintest) continue;
        const stray = unrest * fractal(x / 70 + seedX, y / 95 + seedY) * 0.8 + thirst[index] * 0.11;
        const over = (tone[index] - level) / gap + stray;
        if (over < -0.84) continue;
        const melt =
          0.04 + 0.8 * smooth(-0.25, 0.45, noise(x / 130 + seedY * 9, y / 170 + seedX * 9));
        const rim = over > 0 ? (0.02 / melt) * Math.exp(-over * 7) : 0;
        wash[index] +=
          gap * smooth(-melt, melt, over) * (1 + rim) * smooth(FAINTEST_MARK, 0.04, tone[index]);
      }
    }
  });
  return wash;
}

interface Dampness {
  /** How far ink creeps, in pixels. */
  radius: number;
  /** 0 is dry paper and 2 is sodden. Near 0.5, one edge is both lost and found. */
  dampness: number;
}

/** Where the ink would get to. One plate is reused, for speed. */
const crept = newPlate();
/** How many fronts the ink leaves between bare paper and a density of 1. */
const FRONTS_PER_TONE = 4.2;

/** Lets a plate's ink creep in place. It stops at feathered fronts: a blur looks out of focus. */
export function bleed(
  random: Random,
  plate: Plate,
  box: Box,
  { radius, dampness }: Dampness,
): void {
  const seed = noiseSeed(random);
  blur(plate, growBox(box, 1), radius, crept);
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left, index = y * WIDTH + x; x < box.right; x++, index++) {
      if (crept[index] < 0.002) continue;
      const damp = clamp(dampness * (1 + 1.8 * noise(x / 110 + seed, y / 130)), 0, 0.85);
      const slope =
        Math.abs(crept[indexAt(x + 1, y)] - crept[indexAt(x - 1, y)]) +
        Math.abs(crept[indexAt(x, y + 1)] - crept[indexAt(x, y - 1)]);
      const feather = slope * radius * (0.28 * thirst[index] + 0.5 * fractal(x / 22, y / 22));
      const level = FRONTS_PER_TONE * Math.sqrt(Math.max(0, crept[index] + feather));
      const passed = Math.floor(level);
      const front = (passed + smooth(0.3, 0.7, level - passed)) / FRONTS_PER_TONE;
      plate[index] = mix(plate[index], front * front, damp);
    }
  }
}

/** Blank plates to reuse. There are several, since one `soak` may run within another. */
const cleanPools: Plate[] = [];

/** Runs `paint` into the pool, and returns the box that it wetted. */
function fillPool(pool: Plate, paint: (wet: Deposit) => void): Box {
  const box = emptyBox();
  paint((index, amount) => {
    pool[index] += amount;
    stretchBox(box, index);
  });
  return box;
}

/** What `paint` lays runs together: it feathers where the paper is damp, and dries with a rim. */
export function soak(
  deposit: Deposit,
  { radius, dampness }: Dampness,
  paint: (wet: Deposit) => void,
): void {
  const pool = cleanPools.pop() ?? newPlate();
  const box = growBox(fillPool(pool, paint), radius * 3 + 4);
  blur(pool, box, radius, crept);
  eachPixel(box, (index, x, y) => {
    if (crept[index] > 0.0005) {
      const creepX = radius * (0.7 * fractal(x / 20 + 3, y / 20) + 0.35 * thirst[index]);
      const creepY = radius * (0.7 * fractal(x / 20, y / 20 + 5) + 0.35 * pulp[index]);
      const source = indexAt(
        clamp(x + creepX, box.left, box.right - 1),
        clamp(y + creepY, box.top, box.bottom - 1),
      );
      const damp = smooth(0.25, 0.75, dampness + 0.5 * fractal(x / 190 + 1, y / 210 + 7));
      const dried = pool[index] + 0.3 * Math.max(0, pool[index] - crept[source]);
      const grain = 1 + 0.1 * pulp[index] + 0.06 * fibers[index];
      deposit(index, Math.max(0, mix(dried, crept[source], damp) * grain));
    }
    pool[index] = 0;
  });
  cleanPools.push(pool);
}
