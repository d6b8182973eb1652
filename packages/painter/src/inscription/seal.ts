import { randomStream } from '@mistleaf/almanac/chance/random';
import { SEAL_SIZE } from '@mistleaf/almanac/paintings/inscriptionFor';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../ink/blur';
import { stroke } from '../ink/brush';
import { rgbOf } from '../ink/color';
import { into } from '../ink/deposit';
import type { Point } from '../ink/geometry';
import { fractal } from '../ink/noise';
import { clamp, mix, smooth, sumOf } from '../ink/numbers';
import { pulp, thirst, tooth } from '../ink/paper';
import { type Path, resample } from '../ink/path';
import { type Box, growBox, newPlate, type Plate, plateOf } from '../ink/plate';
import { taper } from '../ink/pressure';
import { ALPHA, blendInto, cornerOf, type Picture, pictureOf } from '../layers/picture';
import { strokesOf } from './glyph';

/** Carved at four times its size on the painting. */
const STONE = cornerOf({ width: SEAL_SIZE.width * 4, height: SEAL_SIZE.height * 4 });
/** "Mist" above "leaf". */
const CELLS = [
  { character: '霧', box: { left: 30, top: 30, right: 194, bottom: 192 } },
  { character: '葉', box: { left: 30, top: 208, right: 194, bottom: 354 } },
];
const KNIFE = { width: 9.5, ink: 2, pressure: taper(0.85), pulse: 0.2, squareHead: true };
/** The slope at which written strokes climb, which a carver levels. */
const WRITTEN_CLIMB = 0.13;
/** How far strokes are moved towards being evenly spaced, 0 to 1. */
const EVENNESS = 0.6;

/** Maps values onto 0 to 1, spreading them out where they crowd. */
function spreadOver(values: number[]): (value: number) => number {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const rankOf = (value: number): number =>
    sumOf(values.map((other) => smooth(-0.08, 0.08, value - other)));
  const [lowest, highest] = [rankOf(least), rankOf(most)];
  return (value) =>
    mix((value - least) / (most - least), (rankOf(value) - lowest) / (highest - lowest), EVENNESS);
}

/** A character's strokes as a carver lays them out: level, and filling their cell. */
function cutsOf(character: string, cell: Box): Path[] {
  const level = ({ x, y }: Point): Point => ({ x, y: y + x * WRITTEN_CLIMB });
  const medians = strokesOf(character).map(({ median }) => resample(median.map(level), 0.05));
  const across = spreadOver(medians.flat().map(({ x }) => x));
  const down = spreadOver(medians.flat().map(({ y }) => y));
  return medians.map((median) =>
    median.map(({ x, y }) => ({
      x: mix(cell.left, cell.right, across(x)),
      y: mix(cell.top, cell.bottom, down(y)),
    })),
  );
}

function carve(): Plate {
  const random = randomStream('seal');
  const carved = newPlate();
  for (const { character, box } of CELLS) {
    for (const cut of cutsOf(character, box)) stroke(random, into(carved), cut, KNIFE);
  }
  return carved;
}

/** The app's seal: pale characters cut into a worn stone, stamped in cinnabar paste. */
export function sealPicture(): Picture {
  const carved = carve();
  const face = blur(
    plateOf(growBox(STONE, -9), () => 1),
    STONE,
    7,
  );
  const [cinnabar, paper] = [rgbOf(PALETTE.cinnabar), rgbOf(PALETTE.paper)];
  return pictureOf(STONE, (pixel, index, x, y) => {
    const wear = 0.22 * fractal(x / 46, y / 46) + 0.05 * thirst[index];
    const paste = smooth(
      -1.5,
      -0.2,
      pulp[index] + 0.5 * tooth[index] + fractal(x / 90 + 3, y / 90),
    );
    blendInto(pixel, cinnabar, paper, clamp(carved[index]));
    pixel[ALPHA] = 240 * smooth(0.5, 0.6, face[index] + wear) * mix(0.55, 1, paste);
  });
}
