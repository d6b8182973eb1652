import type { Random } from '@mistleaf/almanac/chance/random';

import { distanceBetween, type Point, pointBetween } from '../../ink/geometry';
import { clamp, mix, times } from '../../ink/numbers';
import { curve, type Path, pointAlong, resample, shift, topOf } from '../../ink/path';

/** One swelling of the land, measured so that brushwork can follow its form. */
export interface Lobe {
  /** From its left foot, over the summit, to its right foot. */
  ridge: Path;
  /** The ridge on each side of the summit, running downward. */
  flanks: [left: Path, right: Path];
  /** The ridge in three parts. The sides run downward. */
  left: Path;
  crown: Path;
  right: Path;
  top: number;
  width: number;
  height: number;
}

/** A place on a lobe, each way from 0 to 1. */
export interface Place {
  across: number;
  down: number;
}

/** `ridge` must have evenly spaced points. */
export function lobeOf(ridge: Path): Lobe {
  const top = topOf(ridge);
  const last = ridge.length - 1;
  const summit = clamp(
    ridge.findIndex(({ y }) => y === top),
    3,
    last - 3,
  );
  const flanks: Lobe['flanks'] = [ridge.slice(0, summit + 1).reverse(), ridge.slice(summit)];
  const height = Math.max(8, (ridge[0].y + ridge[last].y) / 2 - top);
  const width = distanceBetween(pointAlong(flanks[0], 0.6), pointAlong(flanks[1], 0.6));
  const crownShare = clamp((0.3 * width) / height, 0.15, 0.55);
  const from = Math.floor(summit * (1 - crownShare));
  const to = Math.min(last - 1, Math.ceil(mix(summit, last, crownShare)));
  const left = ridge.slice(0, from + 1).reverse();
  return {
    ridge,
    flanks,
    left,
    crown: ridge.slice(from, to + 1),
    right: ridge.slice(to),
    top,
    width,
    height,
  };
}

/** A Coons patch between the sides and the crown. */
export function pointOnLobe({ left, crown, right }: Lobe, { across, down }: Place): Point {
  const level = pointBetween(pointAlong(left, down), pointAlong(right, down), across);
  const chord = pointBetween(left[0], right[0], clamp(across));
  const brow = pointAlong(crown, across);
  return {
    x: level.x + (brow.x - chord.x) * (1 - down),
    y: level.y + (brow.y - chord.y) * (1 - down),
  };
}

/** The way that water would run for `length` pixels, drifting across by a share of the lobe. */
export function runDown(lobe: Lobe, { across, down }: Place, length: number, drift = 0): Path {
  const whole = distanceBetween(
    pointOnLobe(lobe, { across, down: 0 }),
    pointOnLobe(lobe, { across, down: 1 }),
  );
  const drop = Math.min(1 - down, length / whole);
  return curve(
    times(5, (step) =>
      pointOnLobe(lobe, { across: across + (drift * step) / 4, down: down + (drop * step) / 4 }),
    ),
  );
}

/** The y of the line between the lobe's two feet. */
export function footAt({ ridge }: Lobe, x: number): number {
  const [first, last] = [ridge[0], ridge[ridge.length - 1]];
  return mix(first.y, last.y, clamp((x - first.x) / (last.x - first.x)));
}

/** Mostly on the right flank, which is in shade, and seldom on the brow. */
export function shadedPlace(random: Random, lowest: number): Place {
  const inward = random.between(0, 1);
  const across = random.chance(0.72) ? 1 - 0.62 * inward ** 1.4 : 0.4 * inward ** 2;
  return { across, down: random.between(0.02, lowest) };
}

/** A stroke that follows the form: down a steep lobe, or along the slope of a low one. */
export function followForm(random: Random, lobe: Lobe, length: number): Path {
  if (lobe.width < lobe.height * 1.8) {
    return runDown(lobe, shadedPlace(random, 0.75), length, random.spread(0.08));
  }
  const flank = lobe.flanks[random.chance(lobe.flanks[0].length / lobe.ridge.length) ? 0 : 1];
  const from = Math.floor(random.between(0, 0.75) * flank.length);
  const sunk = random.between(0.08, 0.85) * (footAt(lobe, flank[from].x) - flank[from].y);
  return curve(resample(shift(flank.slice(from, from + 3 + length / 3), 0, sunk), 30));
}

interface Hump {
  summit: Point;
  width: number;
  height: number;
  /** 0 is a cone and 1 a block. */
  blunt: number;
  /** -1 to 1: above 0, the right flank is the long, gentle one. */
  skew?: number;
}

/** A lopsided ridge with a shoulder or two. */
export function humpRidge(random: Random, hump: Hump): Path {
  const { summit, width, height, blunt, skew = random.sign() * random.between(0.15, 0.5) } = hump;
  function flank(side: number): Point[] {
    const reach = (side * width * (1 + side * skew)) / 2;
    const fullness = mix(1, 0.3, blunt) * random.between(0.8, 1.2);
    const points: Point[] = [];
    for (let down = random.between(0.03, 0.08); down < 0.9; down += random.between(0.16, 0.36)) {
      points.push({
        x: summit.x + reach * (down ** fullness + random.between(-0.05, 0.13)),
        y: summit.y + down * height,
      });
    }
    return [...points, { x: summit.x + reach * 1.05, y: summit.y + height }];
  }
  return [...flank(-1).reverse(), summit, ...flank(1)];
}
