import type { Random } from '@mistleaf/almanac/chance/random';

import { pourTone } from '../air/haze';
import { type Blot, blotsAt } from '../ink/blots';
import { stroke } from '../ink/brush';
import { into, together, veiled } from '../ink/deposit';
import type { Facing, Point } from '../ink/geometry';
import { farToNear } from '../ink/ground';
import { fractal, fractalSeed, noise, noiseSeed } from '../ink/noise';
import { clamp, mix, smooth, times } from '../ink/numbers';
import { curve, type Path, shift } from '../ink/path';
import { bandBetween, HEIGHT, softPlateOf, WIDTH } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import { levelThrough, markWater, seaInkOn } from './surface';
import { paintWave } from './waves';

/** Open sea from a horizon to the foot of the page. Its distance is that of the nearest swell. */
export interface Sea extends ElementBase<'sea'> {
  horizon: number;
  /** The height of the nearest waves in pixels: 25 is calm, and 120 is heavy. */
  swell: number;
  facing: Facing;
  /** Where the waves are left out, for haze or a gleam. */
  calms: Blot[];
  /** The strength of its ink, where 1 is usual. */
  ink: number;
}

/** The middle of a swell's crest, and its height in pixels. */
interface Swell extends Point {
  height: number;
}

/** Heights in pixels: on the horizon, and the least at which a swell shows a face and foam. */
const FURTHEST_SWELL = 3.5;
const BREAKING_SWELL = 26;

function washSea(sheet: Sheet, random: Random, { horizon, calms, ink }: Sea): void {
  const box = bandBetween(horizon, HEIGHT, 40);
  const seed = fractalSeed(random);
  const tone = softPlateOf(box, (x, y) => {
    const lost = 3 + 36 * smooth(-0.3, 0.5, noise(x / 380 + seed, seed));
    const streaks = fractal(x / 700 + seed, Math.sqrt(Math.max(0, y - horizon + 40)) / 3.5);
    const depth = 0.42 + 0.35 * smooth(160, 0, y - horizon) + 0.6 * streaks;
    return (
      smooth(-lost, lost, y - horizon) * Math.max(0, depth) * (1 - clamp(blotsAt(calms, x, y)))
    );
  });
  pourTone(sheet, random, tone, box, { ink: 0.05 * ink, indigo: 0.2 * ink });
  const wash = veiled(together(into(sheet.ink), into(sheet.snowInk), into(sheet.indigo)), tone);
  for (let y = horizon; y < HEIGHT; y += 9 + (y - horizon) / 40) {
    const width = (20 + (y - horizon) / 12) * random.between(0.6, 1.4);
    const path = levelThrough(
      random,
      { x: random.between(0, WIDTH), y },
      random.between(500, 1100),
    );
    stroke(random, wash, path, {
      width,
      ink: ink * random.between(0.05, 0.16),
      side: 0.6,
      wet: 2,
      dry: 0.5,
    });
  }
}

function lengthOfSwell(height: number): number {
  return 190 + height * 6.5;
}

/** From the horizon forward. */
function swellsOf(random: Random, { horizon, swell }: Sea): Swell[] {
  const swells: Swell[] = [];
  for (let y = horizon + 10; y < HEIGHT;) {
    const usual = mix(FURTHEST_SWELL, swell, ((y - horizon) / (HEIGHT - horizon)) ** 1.3);
    const length = lengthOfSwell(usual);
    for (
      let x = -random.between(0, length / 2);
      x < WIDTH + length / 3;
      x += length * random.between(0.6, 1.3)
    ) {
      swells.push({
        x,
        y: y + random.spread(2 + usual * 0.35),
        height: usual * Math.exp(random.spread(0.36)),
      });
    }
    y += 14 + usual * 1.15;
  }
  return farToNear(swells, ({ y }) => y);
}

function crestOf(random: Random, { x, y, height }: Swell): Path {
  const length = lengthOfSwell(height) * random.between(0.8, 1.4);
  const peak = random.between(0.35, 0.65);
  return times(9, (step) => ({
    x: x + length * (step / 8 - 0.5),
    y: y + height * (1.5 * Math.abs(step / 8 - peak) ** 0.7 - 0.55 + random.spread(0.16)),
  }));
}

/** A low swell is one drag of the side of the brush, with a paler one bleeding from it. */
function dragSwell(sheet: Sheet, random: Random, crest: Path, height: number, ink: number): void {
  const sea = seaInkOn(sheet);
  const shade = shift(crest, random.spread(height * 2), height * 0.6);
  stroke(random, sea, curve(shade), { width: 4 + height * 1.6, ink: ink * 0.08, wet: 3, dry: 0.3 });
  stroke(random, sea, curve(crest), {
    width: 1 + height * random.between(0.3, 0.8),
    ink: ink * random.between(0.15, 0.55),
    side: 0.9,
    wet: random.between(0, 2),
    dry: random.between(0.3, 0.7),
    pulse: 0.8,
  });
}

export function paintSea(sheet: Sheet, sea: Sea, random: Random): void {
  const { horizon, facing, calms } = sea;
  const seed = noiseSeed(random);
  markWater(sheet, horizon);
  washSea(sheet, random, sea);
  for (const swell of swellsOf(random, sea)) {
    const { x, y, height } = swell;
    const nearness = clamp((y - horizon) / (HEIGHT - horizon));
    const patch = noise(x / 430 + seed, y / 130) + height / 140 - 1.8 * blotsAt(calms, x, y);
    const shown = smooth(0, 0.5, patch);
    if (shown < 0.12) continue;
    const there = { ...sheet, distance: mix(1, sheet.distance, nearness) };
    const ink = sea.ink * shown * mix(0.45, 1, nearness);
    const crest = crestOf(random, swell);
    if (height < BREAKING_SWELL) dragSwell(there, random, crest, height, ink);
    else {
      paintWave(there, random, {
        crest,
        height,
        facing,
        ink: ink * 0.75,
        breaking: random.between(0.3, 0.75),
      });
    }
  }
}
