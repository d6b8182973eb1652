import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from '../../ink/blur';
import { fractal, noise, noiseSeed } from '../../ink/noise';
import type { Path } from '../../ink/path';
import { type Box, boxAround, eachPixel, indexAt, type Plate, plateOf } from '../../ink/plate';
import { type Block, PART, roughOut } from './block';
import { carveCrag } from './carve';
import { type Crag, type Mass, placeCrags } from './crags';
import { carveTerrace, cutAtWaterline, pierce } from './landforms';

interface Landform extends Mass {
  holes?: Path[];
  terrace?: Path;
  waterline?: number;
}

/** Form before ink: the carved stone, and what a painter reads from it. */
export interface Relief extends Block {
  /** 1 on the stone and 0 off it. */
  cover: Plate;
  /** How sunken each place is, -1 to 1, at the scale of a crack and of a gully. */
  crack: Plate;
  gully: Plate;
  /** Crags numbered from here up stand in front of falling water. */
  firstBank: number;
}

function wearRunnels(random: Random, block: Block, { cragSize, tall, lean }: Mass): void {
  const { crag, depth, foldX } = block;
  const seed = noiseSeed(random);
  const [cosine, sine] = [Math.cos(lean), Math.sin(lean)];
  eachPixel(block.box, (index, x, y) => {
    if (crag[index] === PART.air) depth[index] = 0;
    if (crag[index] === PART.air || crag[index] === PART.terrace) return;
    const across = ((x + foldX[index]) * cosine + y * sine) / cragSize + seed;
    const down = (y * cosine - (x + foldX[index]) * sine) / (cragSize * tall * 1.4);
    const runnel = Math.abs(noise(across * 1.5, down * 1.2));
    depth[index] += cragSize * (0.2 * runnel + 0.09 * fractal(across * 1.3, down * 1.5));
  });
}

function hollowsOf(box: Box, cover: Plate, proud: Plate, radius: number): Plate {
  const hollows = blur(proud, box, radius);
  const weight = blur(cover, box, radius);
  eachPixel(box, (index) => {
    const sunk = cover[index] && hollows[index] / weight[index] - proud[index];
    hollows[index] = sunk && Math.tanh(sunk / (radius * 0.5 + 5));
  });
  return hollows;
}

/** Carves the part of a landform that lies in `box`. `banks` are carved last, in front. */
export function buildRelief(random: Random, form: Landform, box: Box, banks: Crag[]): Relief {
  const block = roughOut(random, form, box);
  const crags = placeCrags(random, form, boxAround(form.outline, 40));
  [...crags, ...banks].forEach((crag, order) => {
    const surface = block.depth[indexAt(crag.x, crag.y)];
    const depth = Math.max(crag.depth, surface + (crag.proud ?? -Infinity));
    const { x, y, radiusX, radiusY } = crag;
    carveCrag(random, block, { x, y, depth, radiusX, radiusY }, form, PART.firstCrag + order);
  });
  for (const hole of form.holes ?? []) pierce(random, block, hole);
  if (form.terrace) carveTerrace(random, block, form.terrace);
  if (form.waterline !== undefined) cutAtWaterline(block, form.waterline);
  wearRunnels(random, block, form);

  const cover = plateOf(box, (index) => (block.crag[index] === PART.air ? 0 : 1));
  const proud = plateOf(
    box,
    (index) => cover[index] * (block.depth[index] - block.core[index] * 0.8),
  );
  return {
    ...block,
    cover,
    crack: hollowsOf(box, cover, proud, form.cragSize * 0.13),
    gully: hollowsOf(box, cover, proud, form.cragSize * 0.5),
    firstBank: PART.firstCrag + crags.length,
  };
}
