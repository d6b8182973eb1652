import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../ink/deposit';
import { DOWN, type Point, toward } from '../ink/geometry';
import { inkOn, landOn, snowOn } from '../ink/marks';
import { fractal } from '../ink/noise';
import { times } from '../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, resample, roughen, shift } from '../ink/path';
import {
  type Box,
  boxAround,
  eachPixel,
  indexAt,
  newPlate,
  type Plate,
  softPlateOf,
} from '../ink/plate';
import { PRESSURE } from '../ink/pressure';
import { fillShape, insideBy } from '../ink/shape';
import type { Sheet } from '../ink/sheet';
import { puddles, soak } from '../ink/wash';
import type { ElementBase } from '../scenes/element';
import { drawInBreaths, hangCuts } from './brushwork';
import { dotMoss } from './scrub';
import { type Inked, touchAt } from './touch';

/** A Lake Tai stone, which water has worn into hollows and right through. */
export interface PiercedStone extends ElementBase<'piercedStone'>, Inked {
  /** Closed, as are its holes. */
  outline: Path;
  holes: Path[];
  /** The lips of its hollows. Each shades what lies to the right of its way along. */
  lips: Path[];
}

interface Worn {
  box: Box;
  /** 1 on the stone. */
  body: Plate;
  outline: Path;
  holes: Path[];
  lips: Path[];
}

/** In pixels: how far the shadow of an edge reaches, and the brushes that shade a hollow. */
const EDGE_SHADOW = 18;
const HOLLOW_BRUSHES = [54, 26];

function wear(random: Random, sketch: Path): Path {
  return resample(curve(roughen(random, sketch, { amount: 0.2, grain: 30 }), 0.04), 3);
}

function carve(random: Random, stone: PiercedStone): Worn {
  const [outline, ...holes] = [stone.outline, ...stone.holes].map((ring) =>
    wear(random, [...ring, ring[0]]),
  );
  const lips = stone.lips.map((lip) => wear(random, lip));
  const body = newPlate();
  fillShape(into(body), outline);
  for (const hole of holes) fillShape(into(body), hole, -1);
  return { box: boxAround(outline, 8), body, outline, holes, lips };
}

function shadowsOf({ box, outline, holes }: Worn): Plate {
  const fading = (inset: number): number => Math.exp(-Math.max(0, inset) / EDGE_SHADOW);
  return softPlateOf(box, (x, y) => {
    const rims = holes.map((hole) => fading(-insideBy(hole, x + 12, y + 26)));
    const shadow = Math.max(0.6 * fading(insideBy(outline, x + 26, y + 30)), ...rims);
    return (0.07 + 0.62 * shadow) * Math.exp(1.6 * fractal(x / 120, y / 200));
  });
}

/** The brush lies on its side with its tip against the lip, in ever narrower, darker coats. */
function shadeHollow(random: Random, wet: Deposit, lip: Path): void {
  for (const width of HOLLOW_BRUSHES) {
    const beside = lip.map((point, step) => {
      const along = step / lip.length;
      const heading = headingAlong(lip, along, 0.2);
      return toward(point, heading + DOWN, (width / 2) * PRESSURE.swell(along));
    });
    const ink = (22 / width) * random.between(0.5, 1.7);
    stroke(random, wet, beside, {
      width,
      ink,
      side: -0.8,
      dry: 0.6,
      runOut: 0.3,
      pulse: 0,
    });
  }
}

/** A stretch of some edge, echoed a little way off, so that brushwork eddies round the holes. */
function eddyOf(random: Random, { outline, lips }: Worn): Path {
  const edge = random.chance(0.45) ? outline : random.pick(lips);
  const from = Math.floor(random.between(0, edge.length - 8));
  const stretch = edge.slice(from, from + random.between(14, 44));
  return shift(curve(resample(stretch, 26)), random.spread(22), random.spread(26));
}

function brushFace(sheet: Sheet, random: Random, worn: Worn, ink: number): void {
  const { box, body, outline } = worn;
  const face = veiled(scaled(inkOn(sheet, 0.6), ink), body);
  const shadows = shadowsOf(worn);
  const wash = puddles(random, shadows, box, { levels: [0.14, 0.3, 0.55, 0.9, 1.3] });
  eachPixel(box, (index) => face(index, 0.45 * wash[index]));
  soak(face, { radius: 4, dampness: 0.45 }, (wet) => {
    for (const lip of worn.lips) shadeHollow(random, wet, lip);
    times(lengthOf(outline) / 80, () => {
      const brush = { width: random.between(14, 40), ink: 0.05 + 0.5 * random.between(0, 1) ** 4 };
      stroke(random, wet, eddyOf(random, worn), { ...brush, wet: 2, side: 0.7, runOut: 0.6 });
    });
  });
  for (const lip of worn.lips) {
    hangCuts(random, face, lip, { width: 20, length: 62, angle: DOWN + 0.2, ink: 1 });
  }
  times(lengthOf(outline) / 22, () => {
    const rub = { width: random.between(8, 22), ink: random.between(0.3, 0.9), side: 0.6 };
    stroke(random, face, eddyOf(random, worn), { ...rub, dry: random.between(0.7, 0.95) });
    dotMoss(random, face, eddyOf(random, worn)[0], { size: 6, ink: 0.7, count: 5 });
  });
}

function drawEdges(sheet: Sheet, random: Random, worn: Worn, ink: number): void {
  const { body, outline, holes, lips } = worn;
  const pen = scaled(inkOn(sheet), ink);
  for (const edge of [outline, ...holes]) {
    drawInBreaths(random, pen, edge, { width: 6, ink: 2, dry: 0.5 });
  }
  for (const lip of lips) {
    drawInBreaths(random, veiled(pen, body), lip, { width: 3.6, ink: 1.6, dry: 0.4 });
  }
  const facesUp = ({ x, y }: Point): boolean =>
    [-14, 14].every((aside) => body[indexAt(x + aside, y + 18)] > 0.5);
  for (const ledge of [outline, ...holes].flat().filter(facesUp)) {
    if (random.chance(0.04)) dotMoss(random, pen, ledge, { size: 8, ink: 2.2, count: 6 });
    const drift = [-9, 9].map((aside) => ({ x: ledge.x + aside, y: ledge.y + 2 }));
    stroke(random, snowOn(sheet), drift, { width: 20, ink: 0.9, wet: 1.5 });
  }
}

export function paintPiercedStone(sheet: Sheet, stone: PiercedStone, random: Random): void {
  const { ink } = touchAt(stone);
  const worn = carve(random, stone);
  const land = veiled(together(landOn(sheet), into(sheet.ochre, 0.04)), worn.body);
  eachPixel(worn.box, (index) => land(index, 1));
  brushFace(sheet, random, worn, ink);
  drawEdges(sheet, random, worn, ink);
}
