import { stroke } from '../ink/brush';
import { type Deposit, into, together } from '../ink/deposit';
import { near, type Point, pointBetween } from '../ink/geometry';
import { inkOn, reserveOn, waterOn } from '../ink/marks';
import { noise } from '../ink/noise';
import { mix, smooth, times } from '../ink/numbers';
import { curve, headingAlong, type Path, pointAlong, resample, shift, through } from '../ink/path';
import { WIDTH } from '../ink/plate';
import type { Random } from '../ink/random';
import { fillShape } from '../ink/shape';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { type Claw, type Facing, paintFoam, signOf } from './foam';

export interface Wave {
  /** The middle of its foot. */
  at: Point;
  /** Both in pixels. */
  width: number;
  height: number;
  /** The way that it rolls. */
  facing: Facing;
}

/** One great wave that curls over and breaks into claws of foam, after Ma Yuan. */
export interface Breaker extends ElementBase<'breaker'>, Wave {
  ink?: number;
}

/** Shapes are of a wave rolling right, in half widths and in heights. */
const SWELL_CREST = through(
  '-1.1,0 -0.7,-0.05 -0.3,-0.36 0.02,-0.96 0.15,-1.06 0.24,-0.5 0.52,-0.08 1,0.02',
);

/** A lower swell than this, in pixels, never breaks. */
const WHITECAP_HEIGHT = 38;

/** Both lines run from the foot to the lip. */
const CURLING = {
  back: through('-1.05,0.05 -0.66,-0.12 -0.36,-0.58 -0.06,-0.96 0.2,-1.02 0.38,-0.86'),
  face: through('1,0.1 0.5,0.06 0.18,-0.18 0.1,-0.52 0.22,-0.74 0.38,-0.76'),
};

function seaInkOn(sheet: Sheet): Deposit {
  return together(inkOn(sheet), into(sheet.indigo));
}

function place(path: Path, { at, width, height, facing }: Wave): Point[] {
  const placed = path.map(({ x, y }) => ({
    x: at.x + (signOf(facing) * x * width) / 2,
    y: at.y + y * height,
  }));
  return resample(curve(placed, 0.25, 3), 6).map(({ x, y }) => ({
    x,
    y: y + Math.min(height * 0.16, 9 + height * 0.04) * noise((x * 4) / width, (y * 0.8) / height),
  }));
}

/** A line up the wave, from its back (0) round to its face (1). */
function ribOf(wave: Wave, share: number): Point[] {
  return place(
    CURLING.back.map((point, step) => pointBetween(point, CURLING.face[step], share)),
    wave,
  );
}

/** Hides the water behind a wave, and less of it towards the wave's foot. */
function clearWater(sheet: Sheet, shape: Path, { at, height }: Wave): void {
  const [reserve, water] = [reserveOn(sheet), waterOn(sheet)];
  fillShape((index, cover) => {
    const amount = cover * smooth(-10, Math.min(20, height * 0.3), at.y - index / WIDTH);
    reserve(index, amount);
    water(index, amount);
  }, shape);
}

function crestClaws(random: Random, crest: Path, wave: Wave, length: number): Claw[] {
  const curl = signOf(wave.facing);
  return resample(crest, length * 0.42).map((point, step, all) => {
    const share = step / (all.length - 1);
    return {
      root: near(random, point, length * 0.1),
      angle: headingAlong(crest, share) - curl * random.between(0.1, 0.7),
      length: length * mix(0.55, 1.1, share) * random.between(0.75, 1.2),
      curl,
    };
  });
}

/** A peaked swell: a firm crest, and slacker lines sagging under it. */
export function paintSwell(sheet: Sheet, random: Random, wave: Wave, ink: number): void {
  const { height } = wave;
  const lineAt = (sunk: number): Point[] =>
    place(
      SWELL_CREST.map(({ x, y }) => ({
        x: x - 0.22 * sunk,
        y: y * (1 - 0.8 * sunk) + 0.42 * sunk,
      })),
      wave,
    );
  const crest = lineAt(0);
  const wash = seaInkOn(sheet);
  clearWater(sheet, crest, wave);
  for (const sunk of [0.2, 0.5]) {
    stroke(random, wash, lineAt(sunk), {
      width: height * 0.55,
      ink: ink * random.between(0.09, 0.28) * (1 - sunk),
      wet: 1 + height / 30,
      dry: 0.3,
      side: 0.6 * signOf(wave.facing),
    });
  }
  const pen = inkOn(sheet);
  const width = 1.3 + height / 26;
  stroke(random, pen, crest, {
    width: width * 1.2,
    ink: ink * random.between(0.5, 1.3),
    dry: 0.38,
    pulse: 0.7,
  });
  const count = Math.min(7, height / 7);
  for (let echo = 1; echo < count; echo++) {
    const line = lineAt((echo + random.spread(0.15)) / count);
    const drawn = line.slice(
      line.length * random.between(0, 0.2),
      line.length * random.between(0.65, 1),
    );
    stroke(random, pen, drawn, {
      width: width * 0.65,
      ink: ink * random.between(0.25, 0.6),
      dry: 0.3,
      pulse: 0.6,
    });
  }
  if (height < WHITECAP_HEIGHT || random.chance(0.7)) return;
  const cap = crest.slice(crest.length * 0.36, crest.length * 0.66);
  paintFoam(sheet, random, crestClaws(random, cap, wave, 14 + height * 0.25), ink);
}

function washBreaker(sheet: Sheet, random: Random, wave: Wave, ink: number): void {
  soak(seaInkOn(sheet), { radius: 4, dampness: 0.45 }, (wet) => {
    for (let share = 0.08; share < 0.97; share += 0.055) {
      stroke(random, wet, ribOf(wave, share).reverse(), {
        width: wave.width * random.between(0.04, 0.08),
        ink: ink * mix(0.06, 0.2, share) * random.between(0.5, 1.4),
        wet: 2,
        runOut: 0.6,
      });
    }
  });
}

export function paintBreaker(sheet: Sheet, breaker: Breaker, random: Random): void {
  const { ink } = touchAt(breaker);
  const { width, height } = breaker;
  const back = ribOf(breaker, 0);
  clearWater(sheet, [...back, ...ribOf(breaker, 1).reverse()], breaker);
  washBreaker(sheet, random, breaker, ink);
  const count = Math.round(width / 30);
  for (let line = 0; line <= count; line++) {
    const rib = ribOf(breaker, (line + random.spread(0.2)) / count).reverse();
    const weight = line % 5 === 0 ? 1.6 : random.between(0.6, 1);
    const brush = {
      width: (1.6 + height / 200) * weight,
      ink: 0.55 * ink * weight,
      dry: 0.42,
      pulse: 0.7,
    };
    stroke(
      random,
      inkOn(sheet),
      rib.slice(rib.length * random.between(0, 0.2), rib.length * random.between(0.75, 1)),
      brush,
    );
  }
  const length = 22 + height * 0.08;
  const claws = times(5, (tier) => {
    const rib = ribOf(breaker, tier * 0.17);
    return crestClaws(random, rib.slice(rib.length * (0.5 + 0.07 * tier)), breaker, length);
  });
  const lip = pointAlong(back, 1);
  const tumble = [lip, ...place(through('0.48,-0.78 0.54,-0.66 0.55,-0.55'), breaker)];
  paintFoam(
    sheet,
    random,
    [
      ...[0, 1].flatMap((rank) =>
        crestClaws(
          random,
          shift(tumble, -signOf(breaker.facing) * rank * length * 0.6, 0),
          breaker,
          length * 0.8,
        ).reverse(),
      ),
      ...claws.flatMap((tier) => tier.reverse()),
    ],
    ink,
  );
}
