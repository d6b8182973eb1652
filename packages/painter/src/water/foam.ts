import { stroke } from '../ink/brush';
import { into, scaled, together } from '../ink/deposit';
import { near, type Point, toward, UP } from '../ink/geometry';
import { inkOn, mistOn } from '../ink/marks';
import { times } from '../ink/numbers';
import { curve, headingAlong, type Path, resample } from '../ink/path';
import { taper } from '../ink/pressure';
import type { Random } from '../ink/random';
import type { Sheet } from '../ink/sheet';
import { dot } from '../ink/touches';
import { soak } from '../ink/wash';
import { touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';

export type Facing = 'left' | 'right';

/** White water boiling along the foot of a rock. List it after the rock. */
export interface Surf extends ElementBase<'surf'> {
  along: Path;
  /** How high it leaps, in pixels. */
  height: number;
  /** The way that it is thrown. */
  facing: Facing;
}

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

const FINGER_STEPS = 9;
const FINGERTIP = 0.55;

export function signOf(facing: Facing): number {
  return facing === 'right' ? 1 : -1;
}

function fingerOf(random: Random, { root, angle, length, curl }: Claw, fan: number): Path {
  const path = [root];
  const stride = (length * random.between(0.7, 1.15) * (1 - 0.2 * fan)) / FINGER_STEPS;
  const hook = random.between(2, 3.6);
  for (let step = 0; step < FINGER_STEPS; step++) {
    const turn = fan * 0.6 + hook * (step / FINGER_STEPS) ** 2.4;
    path.push(toward(path[step], angle + curl * turn, stride));
  }
  return curve(path, 0.25, 1);
}

/** Bare paper, with a line along its back and round its tip. The root stays open. */
function paintFinger(sheet: Sheet, random: Random, finger: Path, claw: Claw, ink: number): void {
  const width = claw.length * 0.22;
  const pressure = taper(FINGERTIP);
  stroke(random, mistOn(sheet), finger, { width, ink: 2, pressure, pulse: 0.1 });
  const edge = (side: number): Point[] =>
    finger.map((point, step) => {
      const share = step / (finger.length - 1);
      return toward(point, headingAlong(finger, share) + side * UP, (width * pressure(share)) / 2);
    });
  const tip = toward(finger[finger.length - 1], headingAlong(finger, 1), width * FINGERTIP * 0.7);
  const back = edge(claw.curl).slice(finger.length * random.between(0.2, 0.5));
  const under = edge(-claw.curl)
    .slice(finger.length * 0.7)
    .reverse();
  const line = {
    width: 1.3 + claw.length / 45,
    ink: ink * random.between(0.35, 0.95),
    dry: 0.25,
    pulse: 0.6,
  };
  stroke(random, inkOn(sheet), curve([...back, tip, ...under], 0.25, 1), line);
}

/** Foam is bare paper, so a wash goes behind it first, and flecks of spray are lifted from that. */
export function paintFoam(sheet: Sheet, random: Random, claws: readonly Claw[], ink: number): void {
  const white = mistOn(sheet);
  soak(
    together(inkOn(sheet), scaled(into(sheet.indigo), 0.6)),
    { radius: 7, dampness: 0.8 },
    (wet) => {
      for (const { root, angle, length } of claws) {
        dot(random, wet, toward(root, angle, length * 0.55), {
          size: length * 1.2,
          ink: 0.05 * ink,
          stretch: 1.2,
        });
      }
    },
  );
  for (const claw of claws) {
    const { root, angle, length } = claw;
    const count = Math.round(random.between(3, 5));
    const fingers = times(count, (finger) =>
      fingerOf(random, claw, (2 * finger) / (count - 1) - 1),
    );
    for (const finger of fingers) paintFinger(sheet, random, finger, claw, ink);
    dot(random, white, root, { size: length * 0.6, ink: 0.9, wet: length * 0.16 });
    for (let flecks = 6; flecks > 0; flecks--) {
      const fleck = near(random, toward(root, angle + claw.curl * 0.4, length * 1.2), length * 0.3);
      dot(random, white, fleck, {
        size: random.between(2, 3 + length / 14),
        ink: 1.2,
        stretch: 1.1,
      });
    }
  }
}

export function paintSurf(sheet: Sheet, surf: Surf, random: Random): void {
  const { along, height } = surf;
  const curl = signOf(surf.facing);
  const line = resample(curve(along), height * 0.3);
  const claws = line.map((point, step) => ({
    root: near(random, point, height * 0.15),
    angle: UP + curl * random.between(-0.1, 0.9),
    length:
      height * random.between(0.45, 1.1) * (0.5 + 0.5 * Math.sin((Math.PI * step) / line.length)),
    curl,
  }));
  paintFoam(
    sheet,
    random,
    claws.sort((one, other) => one.root.y - other.root.y),
    touchAt(surf).ink,
  );
  const froth = line.map(({ x, y }) => ({ x, y: y + height * 0.2 }));
  stroke(random, mistOn(sheet), froth, {
    width: height * 0.7,
    ink: 1.1,
    wet: height * 0.1,
    dry: 0.25,
    pulse: 0.6,
  });
}
