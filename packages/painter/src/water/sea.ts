import { pourTone } from '../air/mist';
import { type Blot, blotsAt } from '../ink/mist';
import { fractal, noise } from '../ink/noise';
import { clamp, mix, smooth } from '../ink/numbers';
import { growBox, HEIGHT, PAGE, softPlateOf, WIDTH } from '../ink/plate';
import type { Random } from '../ink/random';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import type { Facing } from './foam';
import { markWater } from './stillWater';
import { paintSwell, type Wave } from './waves';

/** Open sea from a horizon to the foot of the page. Its distance is that of the nearest swell. */
export interface Sea extends ElementBase<'sea'> {
  horizon: number;
  /** The height of the nearest waves in pixels: 25 is calm, and 90 is heavy. */
  swell: number;
  facing: Facing;
  /** Where the waves are left out, for haze or a gleam. */
  calms?: Blot[];
  ink?: number;
}

/** The height of a wave on the horizon, in pixels. */
const FURTHEST_SWELL = 3.5;

function washSea(sheet: Sheet, random: Random, { horizon, calms = [], ink = 1 }: Sea): void {
  const box = growBox({ ...PAGE, top: horizon }, 40);
  const seed = random.between(0, 8);
  const tone = softPlateOf(box, (x, y) => {
    const lost = 3 + 36 * smooth(-0.3, 0.5, noise(x / 380 + seed, seed));
    const streaks = fractal(x / 700 + seed, Math.sqrt(Math.max(0, y - horizon + 40)) / 3.5);
    const depth = 0.42 + 0.35 * smooth(160, 0, y - horizon) + 0.6 * streaks;
    return (
      smooth(-lost, lost, y - horizon) * Math.max(0, depth) * (1 - clamp(blotsAt(calms, x, y)))
    );
  });
  pourTone(sheet, random, tone, box, { ink: 0.1 * ink, indigo: 0.3 * ink });
}

/** Ranks of waves, from the horizon forward. */
function wavesOf(random: Random, { horizon, swell, facing }: Sea): Wave[] {
  const waves: Wave[] = [];
  for (let y = horizon + 14; y < HEIGHT + swell;) {
    const usual = mix(FURTHEST_SWELL, swell, ((y - horizon) / (HEIGHT - horizon)) ** 1.5);
    const length = 60 + usual * 5;
    for (
      let x = -random.between(0, length);
      x < WIDTH + length / 2;
      x += length * random.between(0.6, 1)
    ) {
      const size = random.between(0.6, 1.2) * (1 + 0.5 * noise(x / 300, y / 170));
      const heave = usual * (0.7 * noise(x / 420, y / 160) + random.spread(0.12));
      waves.push({
        at: { x, y: y + heave },
        width: length * random.between(0.8, 1.3),
        height: usual * size,
        facing,
      });
    }
    y += 7 + usual * 0.85;
  }
  return waves.sort((one, other) => one.at.y - other.at.y);
}

export function paintSea(sheet: Sheet, sea: Sea, random: Random): void {
  const { horizon, calms = [], ink = 1 } = sea;
  const seed = random.between(0, 200);
  markWater(sheet, horizon);
  washSea(sheet, random, sea);
  for (const wave of wavesOf(random, sea)) {
    const { x, y } = wave.at;
    const nearness = clamp((y - horizon) / (HEIGHT - horizon));
    const patch = noise(x / 430 + seed, y / 130) + 0.7 * nearness ** 2 - 1.5 * blotsAt(calms, x, y);
    const shown = smooth(-0.25, 0.35, patch);
    if (shown < 0.12) continue;
    const there = { ...sheet, distance: mix(1, sheet.distance, nearness) };
    paintSwell(there, random, wave, ink * shown * mix(0.3, 1, nearness));
  }
}
