import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from '../ink/blur';
import { stroke } from '../ink/brush';
import { type Deposit, into } from '../ink/deposit';
import { near, type Point, toward } from '../ink/geometry';
import { inkOn, mistOn } from '../ink/marks';
import { fractal } from '../ink/noise';
import { clamp, mix, smooth, times } from '../ink/numbers';
import { thirst } from '../ink/paper';
import { curve, type Path, pointAlong, resample, roughen } from '../ink/path';
import { type Box, boxAround, eachPixel, newPlate, type Plate } from '../ink/plate';
import { PRESSURE } from '../ink/pressure';
import type { Sheet } from '../ink/sheet';
import { dot } from '../ink/touches';
import { seaInkOn } from './surface';

/** A spurt of foam, like a hand with its fingers curling over. */
export interface Claw {
  root: Point;
  /** The way that it is thrown, in radians. */
  angle: number;
  /** In pixels. */
  length: number;
  /** 1 curls clockwise and -1 the other way. */
  curl: number;
}

const FINGERS_IN_A_CLAW = 4;
const STEPS_IN_A_FINGER = 9;
/** A longer claw than this, in pixels, ends in mist. */
const LONGEST_OUTLINED = 170;

function fingerOf(random: Random, { root, angle, length, curl }: Claw): Path {
  const path = [near(random, root, length * 0.06)];
  const stride = (length * random.between(0.55, 1.15)) / STEPS_IN_A_FINGER;
  const [fan, hook] = [random.spread(0.3), random.between(0.8, 2.8)];
  for (let step = 0; step < STEPS_IN_A_FINGER; step++) {
    const turn = fan + hook * (step / STEPS_IN_A_FINGER) ** 2.2;
    path.push(toward(path[step], angle + curl * turn, stride));
  }
  return curve(path, 0.25, 1);
}

/** A flick of a half-dry brush that breaks into drops, ever finer and wider flung. */
function fling(random: Random, white: Deposit, finger: Path, length: number): void {
  const width = 0.55 * length ** 0.8;
  stroke(random, white, finger, { width: width * 2.4, ink: 0.2, wet: width * 0.3, dry: 0.5 });
  stroke(random, white, finger, {
    width,
    ink: 1.15,
    pressure: PRESSURE.leaf,
    dry: 0.25,
    runOut: 0.55,
  });
  const largest = 1.8 * length ** 0.27;
  for (let drops = 0.09 * length ** 1.45; drops > 0; drops--) {
    const flung = random.between(0, 1);
    const place = near(
      random,
      pointAlong(finger, random.between(0.4, 1)),
      length * mix(0.02, 0.14, flung ** 2),
    );
    const size = mix(largest, 1.6, Math.sqrt(flung));
    dot(random, white, place, { size, ink: mix(1.2, 0.6, flung), angle: random.spread(1) });
  }
}

/** Foam is bare paper, so it shows only by the wash that is run up to its edge. */
function washAround(
  sheet: Sheet,
  white: Plate,
  box: Box,
  wash: { reach: number; ink: number },
): void {
  eachPixel(box, (index) => {
    white[index] = clamp(white[index]);
  });
  const nearby = blur(white, box, wash.reach);
  const [sea, reserve] = [seaInkOn(sheet), mistOn(sheet)];
  eachPixel(box, (index, x, y) => {
    if (nearby[index] < 0.002) return;
    const load = smooth(-0.4, 0.4, fractal(x / 130 + wash.reach, y / 110));
    const spread = smooth(0, 0.55, nearby[index] * (1 + 0.15 * thirst[index]));
    sea(index, wash.ink * load * spread);
    reserve(index, white[index]);
  });
}

/** A pale, dry sweep under a finger, and sometimes a trembling line round its tip. */
function modelFinger(
  sheet: Sheet,
  random: Random,
  finger: Path,
  length: number,
  ink: number,
): void {
  const size = Math.sqrt(length);
  stroke(random, seaInkOn(sheet), finger.slice(0, finger.length * 0.8), {
    width: size * random.between(0.8, 2.4),
    ink: ink * random.between(0.04, 0.24),
    dry: 0.68,
    wet: 1.5,
    pulse: 0.7,
  });
  if (length > LONGEST_OUTLINED) return;
  const tip = finger.slice(finger.length * random.between(0.4, 0.65));
  stroke(
    random,
    inkOn(sheet),
    curve(roughen(random, resample(tip, 14), { amount: 0.3, grain: 9 })),
    {
      width: 1.1 + size / 8,
      ink: ink * random.between(0.15, 0.7),
      dry: 0.35,
      pulse: 0.9,
    },
  );
}

export function paintFoam(sheet: Sheet, random: Random, claws: readonly Claw[], ink: number): void {
  if (claws.length === 0) return;
  const longest = Math.max(...claws.map(({ length }) => length));
  const box = boxAround(
    claws.map(({ root }) => root),
    longest * 2,
  );
  const hands = claws.map((claw) => ({
    claw,
    fingers: times(FINGERS_IN_A_CLAW, () => fingerOf(random, claw)),
  }));
  const white = newPlate();
  for (const { claw, fingers } of hands) {
    for (const finger of fingers) fling(random, into(white), finger, claw.length);
  }
  washAround(sheet, white, box, { reach: Math.round(1.2 * Math.sqrt(longest)), ink: 0.3 * ink });
  for (const { claw, fingers } of hands) modelFinger(sheet, random, fingers[0], claw.length, ink);
}
