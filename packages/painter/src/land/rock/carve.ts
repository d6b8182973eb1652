import type { Random } from '@mistleaf/almanac/chance/random';

import { anyAngle } from '../../ink/geometry';
import { clamp, times } from '../../ink/numbers';
import { type Box, WIDTH } from '../../ink/plate';
import { type Block, PART } from './block';
import type { Crag } from './crags';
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
