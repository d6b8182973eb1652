import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { type Deposit, together } from '../ink/deposit';
import { type Facing, near, type Point, pointBetween, signOf, UP } from '../ink/geometry';
import { inkOn, mistOn, reserveOn, waterOn } from '../ink/marks';
import { noise } from '../ink/noise';
import { mix, times } from '../ink/numbers';
import { curve, lengthOf, type Path, pointAlong, resample, roughen, through } from '../ink/path';
import { PRESSURE } from '../ink/pressure';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import { type Inked, touchAt } from '../land/touch';
import type { ElementBase } from '../scenes/element';
import { type Claw, paintFoam } from './foam';
import { seaInkOn } from './surface';

interface Wave {
  /** From left to right. The wave dies away at both ends. */
  crest: Path;
  /** From the middle of its crest down to its trough, in pixels. */
  height: number;
  /** The way that it rolls. */
  facing: Facing;
  /** 0 is a smooth swell, and 1 is hollow and buried in foam. */
  breaking: number;
  ink: number;
}

/** One great wave: sweeps of dark water, hung from a crest of bare paper. */
export interface Breaker
  extends ElementBase<'breaker'>, Pick<Wave, 'crest' | 'height' | 'facing'>, Inked {
  breaking?: number;
}

/** Lines down the face of a wave that rolls right, in heights from its crest. */
const FACES = {
  slack: through('0,0 0.3,0.3 0.8,0.66 1.6,0.92 2.8,1'),
  hollow: through('0,0 -0.26,0.25 -0.16,0.68 0.45,1 1.4,1.2'),
};

/** Wet, then dry. `width` and `spacing` are in heights, and `reach` is a share of a face. */
const COATS = [
  { width: 0.44, spacing: 0.34, ink: 0.4, reach: 0.6, dry: 0.2, dampness: 0.56 },
  { width: 0.34, spacing: 0.7, ink: 0.45, reach: 1, dry: 0.66, dampness: 0.15 },
];

/** The share of its height that a wave has, part of the way along its crest. */
function riseAt(share: number): number {
  return 0.15 + 0.85 * Math.sin(Math.PI * share);
}

/** The line that water takes from a place on the crest down to the trough. */
function ribAt({ crest, height, facing, breaking }: Wave, share: number): Point[] {
  const top = pointAlong(crest, share);
  const size = height * riseAt(share);
  const shape = FACES.slack.map((point, step) =>
    pointBetween(point, FACES.hollow[step], breaking * riseAt(share)),
  );
  return resample(curve(shape), 0.1).map((point) => {
    const x = top.x + signOf(facing) * point.x * size;
    const y = top.y + point.y * size;
    const heave = noise(x / (height * 1.1), y / (height * 1.5)) + 0.12 * noise(x / 70, y / 90);
    return { x, y: y + 0.2 * size * point.y * heave };
  });
}

function sharesAlong(random: Random, { crest, height }: Wave, spacing: number): number[] {
  const count = Math.ceil(lengthOf(crest) / (height * spacing));
  return times(count, (step) => (step + random.between(0, 1)) / count);
}

/** A line along the wave, from 0 at its crest to 1 in its trough. */
function lineAlong(wave: Wave, down: number): Path {
  return resample(curve(times(12, (step) => pointAlong(ribAt(wave, step / 11), down))), 10);
}

/** Hides the water behind the wave, and floods its body with ink that is left to run. */
function floodBody(sheet: Sheet, random: Random, wave: Wave): void {
  const { height, ink } = wave;
  const clear = together(reserveOn(sheet), waterOn(sheet));
  stroke(random, clear, lineAlong(wave, 0.15), {
    width: height * 0.5,
    ink: 0.8,
    wet: height * 0.05,
  });
  soak(seaInkOn(sheet), { radius: Math.round(Math.sqrt(height)), dampness: 0.62 }, (wet) => {
    for (const down of [0.1, 0.25, 0.45, 0.7]) {
      stroke(random, wet, lineAlong(wave, down), {
        width: height * random.between(0.3, 0.55),
        ink: ink * mix(0.26, 0.04, down) * random.between(0.6, 1.3),
        side: 0.6,
        dry: 0.3,
        wet: 3,
        pulse: 0.6,
      });
    }
  });
}

function sweepFace(random: Random, wet: Deposit, wave: Wave, coat: (typeof COATS)[number]): void {
  // No brush is as broad as a great wave, which takes more sweeps instead.
  const fineness = Math.min(1, (90 / wave.height) ** 0.5);
  for (const share of sharesAlong(random, wave, coat.spacing * fineness)) {
    const rib = ribAt(wave, share);
    const load = riseAt(share) * (1 + 0.9 * noise(rib[0].x / (wave.height * 2), rib[0].y / 90));
    stroke(random, wet, rib.slice(0, 3 + rib.length * coat.reach * random.between(0.4, 1)), {
      width: wave.height * coat.width * fineness * riseAt(share) * random.between(0.6, 1.3),
      ink: wave.ink * coat.ink * load * random.between(0.5, 1.3),
      pressure: PRESSURE.leaf,
      side: 0.7 * signOf(wave.facing),
      dry: coat.dry,
      runOut: 0.55,
      wet: 3 * coat.dampness,
    });
  }
}

function drawRibs(random: Random, pen: Deposit, wave: Wave): void {
  for (const share of sharesAlong(random, wave, 100 / wave.height)) {
    const rib = ribAt(wave, share);
    stroke(random, pen, rib.slice(rib.length * random.between(0, 0.4)), {
      width: 1.4 + wave.height / 110,
      ink: wave.ink * riseAt(share) * random.between(0.2, 0.8),
      dry: 0.38,
      pulse: 0.8,
    });
  }
}

/** Old foam, drawn up the face in broken threads. */
function laceFace(random: Random, white: Deposit, wave: Wave): void {
  for (const share of sharesAlong(random, wave, 95 / wave.height)) {
    const rib = ribAt(wave, share);
    const thread = roughen(random, resample(rib.slice(rib.length * random.between(0, 0.35)), 40), {
      amount: 0.1,
      grain: 24,
    });
    stroke(random, white, curve(thread), {
      width: Math.sqrt(wave.height) * random.between(0.5, 1.8),
      ink: 0.6,
      dry: 0.85,
      pulse: 1,
    });
  }
}

/** One tier of foam. `tumbled` runs from 0, leaping off the crest, to 1, falling down the face. */
function clawsOf(random: Random, wave: Wave, tumbled: number): Claw[] {
  const curl = signOf(wave.facing);
  const size = wave.breaking * 2.6 * wave.height ** 0.68;
  return sharesAlong(random, wave, (0.2 * size) / wave.height).flatMap((share) => {
    const { x, y } = pointAlong(wave.crest, share);
    const fury =
      riseAt(share) ** 1.5 * (0.55 + 0.4 * wave.breaking + 1.1 * noise(x / 150, y / 200 + tumbled));
    if (fury < 0.6 - 0.45 * wave.breaking + 0.3 * tumbled) return [];
    const length = size * fury * random.between(0.7, 1.2);
    const root = near(
      random,
      { x: x + curl * length * (tumbled * 0.5 - 0.2), y: y + length * tumbled * 0.2 },
      length * 0.08,
    );
    return [
      { root, angle: UP + curl * (mix(0.7, 1.9, tumbled) + random.spread(0.25)), length, curl },
    ];
  });
}

export function paintWave(sheet: Sheet, random: Random, drawn: Wave): void {
  const wave = { ...drawn, crest: resample(curve(drawn.crest), 6) };
  floodBody(sheet, random, wave);
  for (const coat of COATS) {
    const dampness = { radius: Math.round(2 + wave.height / 60), dampness: coat.dampness };
    soak(seaInkOn(sheet), dampness, (wet) => sweepFace(random, wet, wave, coat));
  }
  drawRibs(random, inkOn(sheet), wave);
  laceFace(random, mistOn(sheet), wave);
  for (const tumbled of wave.breaking > 0.6 ? [1, 0.5, 0] : [0.4]) {
    paintFoam(sheet, random, clawsOf(random, wave, tumbled), wave.ink * 0.85);
  }
}

export function paintBreaker(sheet: Sheet, breaker: Breaker, random: Random): void {
  paintWave(sheet, random, { breaking: 1, ...breaker, ink: touchAt(breaker).ink });
}
