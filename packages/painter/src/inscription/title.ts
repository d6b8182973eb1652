import { type Random, randomStream } from '@mistleaf/almanac/chance/random';
import { TITLE_SIZE } from '@mistleaf/almanac/paintings/inscriptionFor';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../ink/blur';
import { stroke } from '../ink/brush';
import { into, veiled } from '../ink/deposit';
import type { Point } from '../ink/geometry';
import { noise, noiseSeed } from '../ink/noise';
import { mix, smooth } from '../ink/numbers';
import { thirst } from '../ink/paper';
import { curve } from '../ink/path';
import { boxAround, newPlate, type Plate, plateOf } from '../ink/plate';
import { taper } from '../ink/pressure';
import { fillShape } from '../ink/shape';
import { cornerOf, type Picture, stencilOf } from '../layers/picture';
import { type GlyphStroke, strokesOf } from './glyph';

/** Written at twice its size on the painting, so that the paper's grain is fine beside it. */
const COLUMN = cornerOf({ width: TITLE_SIZE.width * 2, height: TITLE_SIZE.height * 2 });
/** Above the first character and below the last, in pixels. */
const END_MARGIN = 18;
/** A hand writes a character of few strokes smaller and heavier. `weight` thickens, 0 to 0.5. */
const SIMPLE = { strokes: 3, size: 138, weight: 0.3 };
const INTRICATE = { strokes: 16, size: 166, weight: 0.06 };
/** Level strokes climb to the right by this slope. */
const CLIMB = 0.07;

interface Touch {
  weight: number;
  /** How far the brush has run dry since it was dipped, 0 to 1. */
  spent: number;
}

/** The stroke's true outline, swelling with the wrist, filled by a brush drawn along it. */
function writeStroke(
  random: Random,
  ink: Plate,
  { outline, median }: GlyphStroke,
  touch: Touch,
): void {
  const box = boxAround(outline, 8);
  const shape = newPlate();
  fillShape(into(shape), outline);
  const rounded = blur(shape, box, 2);
  const seed = noiseSeed(random);
  const pressed = plateOf(box, (index, x, y) => {
    const weight = touch.weight + 0.24 * noise(x / 34 + seed, y / 34) + 0.07 * thirst[index];
    const edge = Math.max(0.14, 0.5 - weight);
    return smooth(edge - 0.12, edge + 0.12, rounded[index]);
  });
  stroke(random, veiled(into(ink), pressed), curve(median), {
    width: 38,
    ink: mix(3.2, 1.9, touch.spent),
    pressure: taper(1),
    pulse: 0,
    dry: 0.2 * touch.spent,
    runOut: random.between(0.05, 0.34),
  });
}

function writeCharacter(random: Random, ink: Plate, character: string, center: Point): void {
  const strokes = strokesOf(character);
  const intricacy = smooth(SIMPLE.strokes, INTRICATE.strokes, strokes.length);
  const size = mix(SIMPLE.size, INTRICATE.size, intricacy) * random.between(0.96, 1.04);
  const lean = random.spread(0.03);
  const place = ({ x, y }: Point): Point => ({
    x: center.x + (x + y * lean) * size,
    y: center.y + (y - x * CLIMB) * size,
  });
  strokes.forEach(({ outline, median }, order) => {
    const weight = mix(SIMPLE.weight, INTRICATE.weight, intricacy) + random.spread(0.08);
    const placed = { outline: outline.map(place), median: median.map(place) };
    writeStroke(random, ink, placed, { weight, spent: order / strokes.length });
  });
}

/** A title brushed in one column, as the cover of its ink. */
export function writeTitle(title: string): Plate {
  const random = randomStream(title);
  const ink = newPlate();
  const characters = [...title];
  const pitch = (COLUMN.bottom - 2 * END_MARGIN) / characters.length;
  characters.forEach((character, order) => {
    const center = {
      x: COLUMN.right / 2 + random.spread(2),
      y: END_MARGIN + pitch * (order + 0.5),
    };
    writeCharacter(random, ink, character, center);
  });
  return plateOf(COLUMN, (index) => 1 - Math.exp(-ink[index]));
}

export function titlePicture(written: Plate): Picture {
  return stencilOf(written, COLUMN, PALETTE.ink);
}

/** A soft cloud in the title's shape, to lie under it. */
export function titleBacking(written: Plate): Picture {
  const spread = blur(written, COLUMN, 11);
  return stencilOf(
    plateOf(COLUMN, (index) => smooth(0, 0.35, spread[index])),
    COLUMN,
    PALETTE.paper,
  );
}
