import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, into, scaled, together, veiled } from '../../ink/deposit';
import { near, type Point, UP } from '../../ink/geometry';
import { inkOn, landOn } from '../../ink/marks';
import { fractal, noise } from '../../ink/noise';
import { mix, smooth, times } from '../../ink/numbers';
import {
  curve,
  endsOf,
  lengthOf,
  type Path,
  pointAlong,
  resample,
  roughen,
  shift,
} from '../../ink/path';
import { newPlate, type Plate, pointOf, WIDTH } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import { fillShape, outlineBetween } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { soak } from '../../ink/wash';
import { drawInBreaths } from '../../land/brushwork';
import { dotMoss } from '../../land/scrub';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase } from '../hand';

/** A swell of grassy ground, swept in with the side of a big brush. Things can stand on it. */
export interface Meadow extends PlantBase<'meadow'> {
  /** Its skyline, from left to right. Both ends melt away. */
  brow: Path;
  /** Pixels below the brow by which it has dissolved. */
  depth: number;
  /** Radians that the grass is bowed; positive to the right. */
  wind?: number;
}

interface Swell {
  brow: Path;
  depth: number;
  /** The size of the brushes, about 1 in the foreground. */
  scale: number;
}

/** In pixels. */
const MELTING_END = 170;

function raiseGround({ sheet, misted }: Hand, { brow, depth }: Swell): Plate {
  const body = newPlate();
  const land = misted(landOn(sheet));
  const [first, last] = endsOf(brow);
  const skyline = times(WIDTH, (x) => (brow.find((point) => point.x >= x) ?? last).y);
  const raise: Deposit = (index, cover) => {
    const { x, y } = pointOf(index);
    const down = (y - skyline[x]) / depth + 0.3 * Math.abs(fractal(x / 260, y / 70));
    const ends = smooth(0, MELTING_END, Math.min(x - first.x, last.x - x));
    body[index] = cover * ends * smooth(1, 0.4, down);
    land(index, body[index]);
  };
  fillShape(raise, outlineBetween(brow, shift(brow, 0, depth)));
  return body;
}

/** A stretch of the brow, repeated `down` a share of the depth and drifting off its line. */
function contourAt(random: Random, { brow, depth, scale }: Swell, down: number): Path {
  const reach = Math.min(0.8, (random.between(220, 560) * scale) / lengthOf(brow));
  const from = random.between(0, 1 - reach);
  const drift = random.spread(0.12);
  const points = times(6, (step) => {
    const { x, y } = pointAlong(brow, from + (reach * step) / 5);
    return { x, y: y + depth * (down + drift * (step / 5 - 0.5)) + random.spread(6 * scale) };
  });
  return curve(points);
}

function sweepGround({ sheet, random, misted, tone }: Hand, swell: Swell, body: Plate): void {
  const count = lengthOf(swell.brow) / (55 * swell.scale);
  const width = Math.min(swell.depth * 0.4, 100 * swell.scale);
  const pen = misted(veiled(scaled(inkOn(sheet, 0.14), tone), body));
  const tint = together(into(sheet.turf, 0.4), into(sheet.ochre, 0.12));
  soak(together(pen, misted(veiled(tint, body))), { radius: 5, dampness: 0.5 }, (wet) => {
    times(count, () => {
      const down = 0.75 * random.between(0, 1) ** 1.7;
      stroke(random, wet, contourAt(random, swell, down), {
        width: width * random.between(0.4, 1.3),
        ink: 0.08 + 0.5 * (1 - down) * random.between(0, 1) ** 3,
        side: -0.8,
        wet: 2,
        dry: random.between(0, 0.45),
        runOut: random.between(0.3, 0.9),
      });
    });
  });
  times(count * 0.7, () =>
    stroke(random, pen, contourAt(random, swell, 0.6 * random.between(0, 1) ** 2), {
      width: width * random.between(0.12, 0.45),
      ink: random.between(0.25, 0.9),
      dry: random.between(0.6, 0.9),
      side: -0.7,
      pulse: 0.7,
    }),
  );
}

/** A drift of short, quick blades, with moss at their roots. */
function flickGrass(
  { random, line, tone }: Hand,
  center: Point,
  scale: number,
  wind: number,
): void {
  const ink = tone * random.between(0.4, 1.5);
  times(random.between(6, 26), () => {
    const foot = near(random, center, 26 * scale, 4 * scale);
    const length = scale * random.between(12, 40) * (1 + noise(foot.x / 90, foot.y / 50));
    const blade = bowed(foot, {
      heading: UP + wind * 0.6 + random.spread(0.2),
      bend: wind,
      length,
    });
    stroke(random, line, blade, { width: 2.4 * scale, ink, pressure: PRESSURE.nail });
  });
  if (random.chance(0.4)) {
    dotMoss(random, line, center, { size: 8 * scale, ink: 2 * tone, count: 7 });
  }
}

export function paintMeadow(sheet: Sheet, meadow: Meadow, random: Random): void {
  const { depth, distance, wind = 0.2 } = meadow;
  const hand = handFor(sheet, meadow, random);
  const brow = resample(roughen(random, curve(meadow.brow), { amount: 0.1, grain: 26 }), 2);
  const scale = mix(1.2, 0.25, distance);
  const swell = { brow, depth, scale };
  sweepGround(hand, swell, raiseGround(hand, swell));
  const crest = brow.slice(brow.length * 0.12, brow.length * 0.88);
  drawInBreaths(random, hand.line, crest, { width: 4.5 * scale, ink: hand.tone, dry: 0.55 });
  times(lengthOf(crest) / 36, () => {
    const { x, y } = random.pick(crest);
    flickGrass(hand, { x, y: y + 8 + depth * 0.6 * random.between(0, 1) ** 2.5 }, scale, wind);
  });
}
