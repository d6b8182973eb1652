import type { Random } from '@mistleaf/almanac/chance/random';

import { anyAngle } from '../../ink/geometry';
import { kinked, noise } from '../../ink/noise';
import { clamp, smooth, times } from '../../ink/numbers';
import { curve, type Path, roughen, shift } from '../../ink/path';
import { type Box, boxAround, eachPixel, HEIGHT, WIDTH } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import { type Block, PART } from './block';
import { type Crag, swellOf } from './crags';
import type { Geology } from './hands';

/** One flat face of a crag: the way it faces, and its distance from the centre in pixels. */
interface Face {
  right: number;
  down: number;
  out: number;
  offset: number;
}

/** How far we look down on the land, in radians. */
const PITCH = 0.3;

/** A crag's faces lie in rings: walls, shoulders, crown and underside. `rise` is in radians. */
const RINGS = [
  { count: 7, rise: 0.17 },
  { count: 5, rise: 0.85 },
  { count: 2, rise: 1.42 },
  { count: 3, rise: -1 },
];

function chisel(random: Random, { radiusX, radiusY }: Crag, geology: Geology): Face[] {
  const lean = geology.lean + random.spread(0.09);
  const squatness = Math.min(1, (radiusX / radiusY) ** 2);
  return RINGS.flatMap(({ count, rise }) => {
    const start = anyAngle(random);
    return times(count, (turn) => {
      const around = start + ((turn + random.spread(0.2)) / count) * 2 * Math.PI;
      const tilt = rise + random.spread(0.12);
      const across = (Math.cos(tilt) * Math.cos(around)) / radiusX;
      const skyward = Math.sin(tilt) / radiusY;
      const forward = (Math.cos(tilt) * Math.sin(around)) / (radiusX * 0.75);
      const up = skyward * Math.cos(PITCH) - forward * Math.sin(PITCH) * squatness;
      const out = skyward * Math.sin(PITCH) + forward * Math.cos(PITCH);
      const length = Math.hypot(across, up, out);
      const shoulder = 1 + 0.25 * geology.blocky * Math.max(0, Math.sin(2 * tilt));
      return {
        right: (across * Math.cos(lean) + up * Math.sin(lean)) / length,
        down: (across * Math.sin(lean) - up * Math.cos(lean)) / length,
        out: out / length,
        offset: (random.between(0.82, 1) * shoulder) / length,
      };
    });
  });
}

function reachOf(crag: Crag, { lean, cragSize }: Geology, within: Box): Box {
  const slant = Math.abs(Math.sin(lean));
  const reachX = 1.4 * (crag.radiusX + slant * crag.radiusY) + cragSize * 0.2;
  const reachY = 1.4 * (crag.radiusY + slant * crag.radiusX) + cragSize * 0.2;
  return {
    left: Math.max(within.left, crag.x - reachX) | 0,
    top: Math.max(within.top, crag.y - reachY) | 0,
    right: Math.min(within.right, crag.x + reachX) | 0,
    bottom: Math.min(within.bottom, crag.y + reachY) | 0,
  };
}

/** Adds a convex crag to the block, wherever it stands in front of what is there. */
export function carveCrag(
  random: Random,
  block: Block,
  crag: Crag,
  geology: Geology,
  number: number,
): void {
  const { depth, foldX, foldY } = block;
  const faces = chisel(random, crag, geology);
  const reach = reachOf(crag, geology, block.box);
  for (let y = reach.top; y < reach.bottom; y++) {
    for (let x = reach.left, index = y * WIDTH + x; x < reach.right; x++, index++) {
      const across = x + foldX[index] - crag.x;
      const down = y + foldY[index] - crag.y;
      // Its foot sinks back into the mountain, so that its contour opens downward.
      const center = crag.depth - crag.radiusX * 2.4 * Math.max(0, down / crag.radiusY) ** 2;
      let back = block.crag[index] === PART.air ? -Infinity : depth[index] - center;
      let front = Infinity;
      let facet = 0;
      for (let place = 0; place < faces.length && front > back; place++) {
        const face = faces[place];
        const meeting = (face.offset - face.right * across - face.down * down) / face.out;
        if (face.out < 0) back = Math.max(back, meeting);
        else if (meeting < front) {
          front = meeting;
          facet = place;
        }
      }
      if (front <= back) continue;
      depth[index] = center + front;
      block.crag[index] = number;
      block.facet[index] = facet;
      block.right[index] = faces[facet].right;
      block.up[index] = -faces[facet].down;
      block.descent[index] = clamp((down / crag.radiusY + 1) / 1.6);
    }
  }
}

/** The tallest wall under a terrace, in pixels. */
const WALL_HEIGHT = 95;

/** Levels a table of rock, and drops a fluted wall from its front edge. */
export function carveTerrace(random: Random, block: Block, top: Path): void {
  const { crag, depth } = block;
  const box = boxAround(top, 8);
  const [left, right] = [Math.min(...top.map(({ x }) => x)), Math.max(...top.map(({ x }) => x))];
  const level = swellOf(WALL_HEIGHT, box.bottom) + WALL_HEIGHT;
  const edge = new Uint16Array(WIDTH);
  fillShape(
    (index) => {
      [crag[index], block.facet[index], depth[index]] = [PART.terrace, 0, level];
      [block.right[index], block.up[index], block.descent[index]] = [0, 1, 0];
      edge[index % WIDTH] = index / WIDTH;
    },
    roughen(random, [...top, top[0]], { amount: 0.05, grain: 36 }),
  );
  for (let x = box.left; x < box.right; x++) {
    if (edge[x] === 0) continue;
    const height = Math.min(
      WALL_HEIGHT * (0.7 + 0.3 * kinked(x / 45, 3)),
      1.3 * Math.min(x - left, right - x) + 8,
    );
    for (let y = edge[x] + 1; y < Math.min(edge[x] + height, HEIGHT); y++) {
      const index = y * WIDTH + x;
      const share = (y - edge[x]) / height;
      const flute = Math.floor((x + 2 * block.foldX[index]) / 46);
      [crag[index], block.facet[index]] = [PART.terraceWall, flute];
      depth[index] = (level - 30) * (1 - share) + Math.max(depth[index], block.core[index]) * share;
      [block.right[index], block.up[index]] = [0.55 + 0.4 * Math.sin(flute * 2.4), -0.2];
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
    const jut = Math.sin(bed * 2.4);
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
export function flood({ box, crag, depth }: Block, waterline: number): void {
  const shoreDepth = swellOf(0, waterline);
  eachPixel(box, (index, x, y) => {
    const forward = 44 * smooth(0, 220, depth[index] - shoreDepth) - 22;
    if (y > waterline + forward + 2 * noise(x / 30, 0.5)) crag[index] = PART.air;
  });
}
