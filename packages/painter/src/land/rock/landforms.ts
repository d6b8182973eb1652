import type { Random } from '@mistleaf/almanac/chance/random';

import { kinked, noise } from '../../ink/noise';
import { smooth } from '../../ink/numbers';
import { curve, type Path, roughen, shift } from '../../ink/path';
import { boxAround, eachPixel, HEIGHT, WIDTH } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import { type Block, PART } from './block';
import { swellOf } from './crags';

/** In pixels: the tallest wall under a terrace, and each of its flutes. */
const WALL_HEIGHT = 95;
const FLUTE_WIDTH = 46;
/** In radians. Stepping by it makes neighbouring flutes and beds unlike, with no pattern. */
const GOLDEN_ANGLE = 2.4;

/** Levels a table of rock at a depth, and returns the y of its front edge in each column. */
function levelTable(random: Random, block: Block, top: Path, level: number): Uint16Array {
  const { crag, depth } = block;
  const edge = new Uint16Array(WIDTH);
  fillShape(
    (index) => {
      [crag[index], block.facet[index], depth[index]] = [PART.terrace, 0, level];
      [block.right[index], block.up[index], block.descent[index]] = [0, 1, 0];
      edge[index % WIDTH] = index / WIDTH;
    },
    roughen(random, [...top, top[0]], { amount: 0.05, grain: 36 }),
  );
  return edge;
}

/** A table of rock, with a fluted wall that drops from its front edge. */
export function carveTerrace(random: Random, block: Block, top: Path): void {
  const { crag, depth } = block;
  const box = boxAround(top, 8);
  const [left, right] = [Math.min(...top.map(({ x }) => x)), Math.max(...top.map(({ x }) => x))];
  const level = swellOf(WALL_HEIGHT, box.bottom) + WALL_HEIGHT;
  const edge = levelTable(random, block, top, level);
  for (let x = box.left; x < box.right; x++) {
    if (edge[x] === 0) continue;
    const height = Math.min(
      WALL_HEIGHT * (0.7 + 0.3 * kinked(x / 45, 3)),
      1.3 * Math.min(x - left, right - x) + 8,
    );
    for (let y = edge[x] + 1; y < Math.min(edge[x] + height, HEIGHT); y++) {
      const index = y * WIDTH + x;
      const share = (y - edge[x]) / height;
      const flute = Math.floor((x + 2 * block.foldX[index]) / FLUTE_WIDTH);
      [crag[index], block.facet[index]] = [PART.terraceWall, flute];
      depth[index] = (level - 30) * (1 - share) + Math.max(depth[index], block.core[index]) * share;
      [block.right[index], block.up[index]] = [0.55 + 0.4 * Math.sin(flute * GOLDEN_ANGLE), -0.2];
      block.descent[index] = share;
    }
  }
}

/** The inner wall of a hole shows beds of stone this many pixels thick. */
const BED_THICKNESS = 64;

/** Bores through the block. We look in from one side, and see a crescent of the inner wall. */
export function pierce(random: Random, block: Block, hole: Path): void {
  const { crag, depth } = block;
  const rim = curve(roughen(random, [...hole, hole[0]], { amount: 0.12, grain: 24 }));
  const { left, right } = boxAround(hole);
  const thickness = (right - left) * 0.2;
  fillShape((index) => {
    if (crag[index] === PART.air) return;
    const bed = Math.floor((index / WIDTH + 4 * block.foldY[index]) / BED_THICKNESS);
    const jut = Math.sin(bed * GOLDEN_ANGLE);
    [crag[index], block.facet[index]] = [PART.innerWall, bed];
    depth[index] = block.core[index] - 40 - thickness + 30 * jut;
    [block.right[index], block.up[index], block.descent[index]] = [0.6 - 0.3 * jut, -0.3, 0.3];
  }, rim);
  fillShape(
    (index) => {
      if (crag[index] === PART.innerWall) crag[index] = PART.air;
    },
    shift(rim, thickness, thickness * 0.7),
  );
}

/** Cuts away what is under water. Nearer crags meet it lower on the page. */
export function cutAtWaterline({ box, crag, depth }: Block, waterline: number): void {
  const shoreDepth = swellOf(0, waterline);
  eachPixel(box, (index, x, y) => {
    const forward = 44 * smooth(0, 220, depth[index] - shoreDepth) - 22;
    if (y > waterline + forward + 2 * noise(x / 30, 0.5)) crag[index] = PART.air;
  });
}
