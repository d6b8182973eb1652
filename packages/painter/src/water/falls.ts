import type { Random } from '@mistleaf/almanac/chance/random';

import { blotsAt, boxAroundBlots } from '../ink/blots';
import { stroke } from '../ink/brush';
import type { Deposit } from '../ink/deposit';
import { fractal, noise } from '../ink/noise';
import { clamp, mix, sideInTurn } from '../ink/numbers';
import { curve, type Path, pointAlong, resample } from '../ink/path';
import { eachPixel, newPlate, type Plate } from '../ink/plate';
import type { Crag } from '../land/rock/crags';

/** One leap of a waterfall. */
export interface Fall {
  /** From the lip down. */
  course: Path;
  /** Both in pixels. */
  lipWidth: number;
  footWidth: number;
}

/** Pixels of fall between one boulder and the next. */
const BANK_SPACING = 150;

/** Grey veils widen with the fall, so more than this would dull a broad one. */
const MOST_VEILS = 5;

/** Water spreads quickly as it leaves the lip, and then drops almost straight. */
function widthAt({ lipWidth, footWidth }: Fall, share: number): number {
  return mix(lipWidth, footWidth, share ** 0.75);
}

/** Boulders that crowd the fall from each side in turn, so that it is not a strip of tape. */
export function banksOf(random: Random, fall: Fall): Crag[] {
  const spine = resample(curve(fall.course), BANK_SPACING).slice(0, -1);
  const oddSide = -random.sign();
  return spine.map(({ x, y }, order) => {
    const radius = random.between(18, 32) + fall.footWidth * 0.1;
    const side = sideInTurn(order, oddSide);
    const clearance = widthAt(fall, order / spine.length) / 2 + radius * 1.1;
    return {
      x: x + side * clearance,
      y: y + radius * 1.6,
      depth: 0,
      proud: radius,
      radiusX: radius,
      radiusY: radius * 2.3,
    };
  });
}

/** A thread of the fall between two shares of its drop. `offset` is -0.5 to 0.5 of its width. */
function strandOf(fall: Fall, offset: number, from: number, to: number): Path {
  const spine = resample(curve(fall.course), 4);
  return spine
    .map(({ x, y }, step) => ({
      x:
        x +
        offset * widthAt(fall, step / spine.length) +
        (2 + fall.footWidth / 30) * noise(y / 130, offset * 5),
      y,
    }))
    .slice(from * spine.length, to * spine.length + 2);
}

function leaveRibbons(random: Random, whiten: Deposit, fall: Fall): void {
  const count = Math.ceil(fall.footWidth / 30);
  for (let ribbon = 0; ribbon < count; ribbon++) {
    stroke(random, whiten, strandOf(fall, ((ribbon + 0.5) / count - 0.5) * 0.9, 0, 1), {
      width: (fall.footWidth / count) * random.between(0.9, 1.15),
      ink: 1.5,
      pressure: (along) => (widthAt(fall, along) / fall.footWidth) * (0.85 + 0.5 * along),
      dry: 0.15,
      pulse: 0.2,
      squareHead: true,
    });
  }
  for (let stray = 0; stray < 10 + count * 3; stray++) {
    const strand = strandOf(
      fall,
      random.between(-0.68, 0.68),
      random.between(0.03, 0.5),
      random.between(0.6, 1),
    );
    stroke(random, whiten, strand, { width: random.between(1.5, 4), ink: 0.4, dry: 0.45 });
  }
}

/** Fine threads and broad grey veils, where the rock shows through the water. */
function streakFall(random: Random, thin: Deposit, fall: Fall): void {
  for (let thread = 0; thread < 8 + fall.footWidth / 4; thread++) {
    const from = random.between(0, 0.85) ** 1.6;
    const offset = random.between(-0.45, 0.45);
    const strand = strandOf(fall, offset, from, from + random.between(0.12, 0.4));
    const brush = { width: random.between(1.2, 4.5), ink: random.between(0.05, 0.24), dry: 0.25 };
    stroke(random, thin, strand, brush);
  }
  for (let veil = 0; veil < Math.min(MOST_VEILS, fall.footWidth / 14); veil++) {
    const from = random.between(0, 0.6);
    const offset = random.between(-0.4, 0.4);
    const strand = strandOf(fall, offset, from, from + random.between(0.15, 0.35));
    const width = fall.footWidth * random.between(0.06, 0.16);
    stroke(random, thin, strand, { width, ink: random.between(0.05, 0.16), wet: 2, runOut: 0.6 });
  }
}

function leaveSpray(whiten: Deposit, { course, footWidth }: Fall): void {
  const puff = [{ ...pointAlong(course, 1), radiusX: footWidth * 1.05, radiusY: footWidth * 0.5 }];
  eachPixel(boxAroundBlots(puff), (index, x, y) => {
    const billow = 1 + 1.5 * fractal(x / footWidth, (1.3 * y) / footWidth);
    whiten(index, 0.8 * clamp(blotsAt(puff, x, y) * billow) ** 1.7);
  });
}

/** The paper to leave bare for falling water, 0 to 1. Dark rock shows through it in threads. */
export function fallingWater(random: Random, falls: readonly Fall[]): Plate {
  const white = newPlate();
  const whiten: Deposit = (index, amount) => {
    white[index] = mix(white[index], 0.995, clamp(amount * 1.3) ** 0.6);
  };
  const thin: Deposit = (index, amount) => {
    white[index] *= 1 - amount;
  };
  for (const fall of falls) {
    leaveRibbons(random, whiten, fall);
    streakFall(random, thin, fall);
    leaveSpray(whiten, fall);
  }
  return white;
}
