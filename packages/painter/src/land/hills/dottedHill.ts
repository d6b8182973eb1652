import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../../ink/deposit';
import { near, type Point } from '../../ink/geometry';
import { farToNear } from '../../ink/ground';
import { foliageOn, inkOn } from '../../ink/marks';
import { fractal, fractalSeed } from '../../ink/noise';
import { mix, smooth, times } from '../../ink/numbers';
import { bottomOf, curve, type Path, pointAlong, resample, shift, topOf } from '../../ink/path';
import {
  anyPointIn,
  areaOf,
  type Box,
  boxAround,
  eachPixel,
  indexAt,
  newPlate,
  type Plate,
  pointOf,
  WIDTH,
} from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { dab } from '../../ink/touches';
import { bleed, puddles, soak } from '../../ink/wash';
import type { ElementBase } from '../../scenes/element';
import { drawRidgePine, scrubColors } from '../scrub';
import { type Touch, touchAt } from '../touch';
import { type BonelessHill, type RaisedHill, raiseHill } from './boneless';
import { humpRidge, type Lobe } from './lobe';

/** The Mi family's hill: wet folds, each dark along its crest under coats of level dots. */
export interface DottedHill extends ElementBase<'dottedHill'>, BonelessHill {}

interface Hillside extends RaisedHill, Touch {
  box: Box;
  /** The skyline, then the crests of the spurs in front of it. */
  crests: Path[];
  /** How thickly each pixel is wooded, 0 to about 1. */
  woods: Plate;
}

/**
 * Each coat is smaller, darker and drier, and its `shyness` keeps it closer to the crests.
 * `size` is in pixels, and `area` is square pixels of the thickest woods for each run of dots.
 */
const COATS = [
  { size: 20, ink: 0.16, area: 800, shyness: 1.2, dampness: 0.58, underSnow: 0.1 },
  { size: 13, ink: 0.4, area: 380, shyness: 2.6, dampness: 0.52, underSnow: 0.36 },
  { size: 8, ink: 0.9, area: 520, shyness: 4, dampness: 0.36, underSnow: 0.8 },
];

/** Square pixels of hill for each of these. */
const AREA_PER = { spur: 70_000, drift: 30_000, copse: 260_000 };

function spursOf(random: Random, lobe: Lobe, scale: number): Path[] {
  const count = Math.ceil((lobe.width * lobe.height) / scale ** 2 / AREA_PER.spur);
  const spurs = times(count, (spur) => {
    const { x, y } = pointAlong(lobe.ridge, mix(0.2, 0.8, (spur + random.between(0, 1)) / count));
    const room = lobe.top + lobe.height - y;
    const height = Math.min(lobe.height * 0.55, 300 * scale) * random.between(0.7, 1.1);
    const summit = { x, y: y + room * random.between(0.18, 0.55) };
    const width = 1.3 * height * (lobe.width / lobe.height);
    return resample(curve(humpRidge(random, { summit, width, height, blunt: 0.3 })), 4);
  });
  return farToNear(spurs, topOf);
}

/** Each fold pales downward, and so sets off the crest of the next. */
function woodsOf(random: Random, crests: Path[], body: Plate): Plate {
  const woods = newPlate();
  for (const crest of crests) {
    const [top, foot] = [topOf(crest), bottomOf(crest)];
    const seed = fractalSeed(random);
    const depths = new Float32Array(WIDTH);
    fillShape((index, cover) => {
      const { x, y } = pointOf(index);
      depths[x] += cover;
      const load =
        mix(1.15, 0.6, (y - top) / (foot - top)) + 0.5 * fractal(x / 210 + seed, y / 150);
      const own = load * mix(0.07, 1, Math.exp((-4.4 * depths[x]) / (foot - top))) * body[index];
      woods[index] = mix(woods[index], own, cover * smooth(foot, mix(top, foot, 0.25), y));
    }, crest);
  }
  return woods;
}

function stretchOf(random: Random, crest: Path, drop: number): Path {
  const from = random.between(0, 0.8) * crest.length;
  return shift(crest.slice(from, from + random.between(25, 70)), 0, drop);
}

function washFolds(sheet: Sheet, random: Random, hill: Hillside): void {
  const { box, woods, crests, ink, scale } = hill;
  const wash = puddles(random, woods, box, { levels: [0.05, 0.16, 0.32, 0.52, 0.78] });
  for (const crest of crests) {
    for (let count = crest.length / 16; count > 0; count--) {
      const path = curve(resample(stretchOf(random, crest, scale * random.between(10, 110)), 40));
      const brush = random.chance(0.5)
        ? { width: 44 * scale, ink: 0.35, wet: 2, dry: 0.3 }
        : { width: 22 * scale, ink: 0.8, dry: 0.75 };
      stroke(random, veiled(into(wash), woods), path, { ...brush, side: 0.7 });
    }
  }
  bleed(random, wash, box, { radius: 5, dampness: 0.4 });
  const pen = together(scaled(inkOn(sheet, 0.18), 0.5 * ink), into(sheet.indigo, 0.16));
  eachPixel(box, (index) => {
    pen(index, wash[index]);
    // Colour keeps to the woods, so that the hollows stay paper.
    sheet.turf[index] *= mix(1, 0.75 * Math.sqrt(woods[index]), Math.sqrt(hill.body[index]));
  });
}

/** A place that is taken as often as it is wooded, to the power of `shyness`. */
function placesIn(
  random: Random,
  { box, woods, scale }: Hillside,
  area: number,
  shyness: number,
): Point[] {
  const tries = areaOf(box) / scale ** 2 / area;
  return times(tries, () => anyPointIn(random, box)).filter(({ x, y }) =>
    random.chance(woods[indexAt(x, y)] ** shyness),
  );
}

/** A few dots from one load of the brush, each paler. They are free to break the skyline. */
function layDots(
  random: Random,
  deposit: Deposit,
  first: Point,
  { size, ink }: { size: number; ink: number },
): void {
  const load = ink * random.between(0.6, 1.4);
  for (let turn = 0, count = random.between(1, 4); turn < count; turn++) {
    const width = size * random.between(0.55, 1.2);
    dab(
      random,
      deposit,
      near(random, { x: first.x, y: first.y + turn * size }, size * 0.8, size * 0.15),
      {
        angle: random.spread(0.12),
        length: width * random.between(1.5, 3),
        width,
        ink: load * 0.8 ** turn,
        wet: 1.1,
        side: 0.3,
      },
    );
  }
}

/** Woods in the season's colour, dropped into the hill while it is wet. */
function dropColor(sheet: Sheet, random: Random, hill: Hillside): void {
  const { body, ink, scale } = hill;
  for (const center of placesIn(random, hill, AREA_PER.drift, 0.4)) {
    soak(foliageOn(sheet, scrubColors(random, center)), { radius: 3, dampness: 0.4 }, (wet) => {
      for (let count = random.between(14, 34); count > 0; count--) {
        const place = near(random, center, 38 * scale, 15 * scale);
        const strength = 0.28 * Math.sqrt(ink) * body[indexAt(place.x, place.y)] ** 2;
        layDots(random, wet, place, { size: 6 * scale, ink: strength });
      }
    });
  }
}

function plantCopses(random: Random, pen: Deposit, { lobe, woods, ink, scale }: Hillside): void {
  for (let copses = (lobe.width * lobe.height) / AREA_PER.copse; copses > 0; copses--) {
    const share = random.between(0.25, 0.75);
    for (let trees = random.between(2, 6); trees > 0; trees--) {
      const { x, y } = pointAlong(lobe.ridge, share + random.spread(0.008));
      const tree = {
        size: scale * random.between(20, 56),
        ink: 1.3 * ink * woods[indexAt(x, y + 8)] ** 2,
      };
      drawRidgePine(random, pen, { x, y: y + tree.size * 0.25 }, tree);
    }
  }
}

export function paintDottedHill(sheet: Sheet, element: DottedHill, random: Random): void {
  const { ink, scale } = touchAt(element);
  const { lobe, body } = raiseHill(sheet, random, element, 0.13);
  const crests = [lobe.ridge, ...spursOf(random, lobe, scale)];
  const box = boxAround(lobe.ridge, 20);
  const hill = { lobe, body, ink, scale, box, crests, woods: woodsOf(random, crests, body) };

  washFolds(sheet, random, hill);
  dropColor(sheet, random, hill);
  for (const coat of COATS) {
    soak(inkOn(sheet, coat.underSnow), { radius: 3, dampness: coat.dampness }, (wet) => {
      for (const place of placesIn(random, hill, coat.area, coat.shyness)) {
        const strength = coat.ink * ink * body[indexAt(place.x, place.y)];
        layDots(random, wet, place, { size: coat.size * scale, ink: strength });
      }
    });
  }
  plantCopses(random, inkOn(sheet), hill);
}
