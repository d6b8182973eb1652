import type { Random } from '@mistleaf/almanac/chance/random';

import { blotsAt } from '../../ink/blots';
import { blur } from '../../ink/blur';
import { mistVeil } from '../../ink/mist';
import { fractal, fractalSeed, noise, noiseSeed } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import type { Path } from '../../ink/path';
import {
  type Box,
  boxAround,
  eachPixel,
  growBox,
  type Plate,
  plateOf,
  softPlateOf,
} from '../../ink/plate';
import { banksOf, fallingWater } from '../../water/falls';
import { PART } from './block';
import { traceCreases } from './edges';
import type { StyledRock } from './element';
import { buildRelief, type Relief } from './relief';

/** All that a painter decides about a rock before wetting the brush. Plates run from 0 to 1. */
export interface Plan {
  rock: StyledRock;
  relief: Relief;
  creases: Path[];
  /** The size of the brushes, where 1 is usual. */
  scale: number;
  /** How much of the rock the air lets through. */
  seen: Plate;
  /** The faces to leave alone. */
  quiet: Plate;
  /** Falling water, and the stone that it wets. */
  water: Plate;
  spray: Plate;
  /** The density to aim for, which may pass 1. */
  tone: Plate;
}

/** Room for a halo and for trees, in pixels. */
const MARGIN = 115;
/** The `cragSize` that suits brushes of scale 1, in pixels. */
const USUAL_CRAG_SIZE = 80;

/** Nothing need be carved below the mist or the water. */
function visibleBox({ outline, fade, waterline = Infinity }: StyledRock): Box {
  const box = boxAround(outline, MARGIN);
  const lost = fade ? fade.to + 0.3 * (fade.to - fade.from) + 70 : Infinity;
  return growBox({ ...box, bottom: Math.min(box.bottom, lost, waterline + MARGIN) }, 0);
}

/** Mist climbs the gullies, and the ribs stand out of it. */
function visibility(random: Random, rock: StyledRock, { box, gully }: Relief): Plate {
  const seen = mistVeil(random, box, rock);
  eachPixel(box, (index) => {
    seen[index] -= 0.45 * gully[index] * seen[index] * (1 - seen[index]);
  });
  return seen;
}

/** The same for every pixel of a crag, -1 to 1. */
function temperOf(crag: number): number {
  return ((crag * 1.236) % 2) - 1;
}

/** Whole crags that stand forward are left bare, so that the ink gathers between them. */
function quietFaces(random: Random, rock: StyledRock, relief: Relief, emphasis: Plate): Plate {
  const { box, crag, crack, gully, right, descent } = relief;
  const seed = noiseSeed(random);
  const reach = rock.cragSize * 3;
  const drift = softPlateOf(box, (x, y) => noise(x / reach + seed, y / reach), 8);
  const threshold = mix(1.1, -0.7, rock.bare);
  return plateOf(box, (index) => {
    if (crag[index] === PART.air) return 0;
    if (crag[index] === PART.terrace) return 1;
    const forward = -0.55 * gully[index] - 0.5 * Math.max(0, crack[index]) - 0.35 * right[index];
    const whim = 0.5 * drift[index] + 0.2 * temperOf(crag[index]);
    const claim = forward + whim + 0.4 * (0.5 - descent[index]) - emphasis[index];
    return smooth(threshold - 0.3, threshold + 0.3, claim);
  });
}

/** The tone that the form alone asks for. */
function toneOfForm({ brow, cragSize }: StyledRock, relief: Relief): Plate {
  const { box, crag, crack, gully, right, up, descent } = relief;
  const carved = plateOf(box, (index) => {
    if (crag[index] === PART.air) return 0;
    const sunk = 0.36 * (Math.max(crack[index], -0.2) + Math.max(gully[index], -0.4));
    const hollows = 0.17 + sunk - 0.12 * Math.max(up[index], 0) + 0.08 * descent[index];
    const brows = 0.06 + 0.66 * (1 - descent[index]) ** 2;
    const shade = 0.24 * smooth(0.3, 0.7, right[index]) - 0.04 * temperOf(crag[index]);
    return Math.max(0, mix(hollows, brows, brow) + shade);
  });
  const general = blur(carved, box, cragSize * 0.4);
  // A crag takes its neighbours' tone towards its foot, or it reads as an egg stuck on a wall.
  eachPixel(box, (index) => {
    const lack = Math.max(0, general[index] * 1.25 - carved[index]);
    carved[index] += lack * smooth(0.45, 0.95, descent[index]) * (1 - 0.6 * brow);
  });
  return carved;
}

function emphasisOf(
  random: Random,
  { splashes = [], waterline = Infinity }: StyledRock,
  box: Box,
): Plate {
  const seed = fractalSeed(random);
  return softPlateOf(box, (x, y) => {
    const strayX = 90 * fractal(x / 170, y / 170 + seed);
    const strayY = 110 * fractal(x / 330 + seed, y / 380);
    const wetFoot = 0.3 * smooth(70, 0, waterline - y);
    return blotsAt(splashes, x + strayX, y + strayY) + wetFoot;
  });
}

/** The tone of the form, deepened where it is stressed or wet, and lifted on its quiet faces. */
function toneOf(
  random: Random,
  plan: Pick<Plan, 'rock' | 'relief' | 'seen' | 'quiet' | 'spray'>,
  emphasis: Plate,
): Plate {
  const { rock, relief, seen, quiet, spray } = plan;
  const form = toneOfForm(rock, relief);
  const seed = fractalSeed(random);

  return plateOf(relief.box, (index, x, y) => {
    if (relief.crag[index] === PART.air) return 0;
    if (relief.crag[index] === PART.terrace) {
      return Math.max(0, 0.02 + 0.3 * fractal(x / 190, y / 26));
    }
    const mood = 1 + 0.9 * fractal(x / 330 + seed, y / 380 - seed);
    const deepened = form[index] * (0.8 + Math.min(form[index], 0.6));
    const stone =
      deepened * mood + emphasis[index] * (0.3 + mix(1.6, 0.7, rock.brow) * form[index]);
    const wetted = smooth(0, 0.2, spray[index]) * (0.7 + form[index]);
    return Math.max(0.045 * mood, stone * (1 - 0.82 * quiet[index]) + wetted) * seen[index];
  });
}

export function planRock(random: Random, rock: StyledRock): Plan {
  const { falls = [] } = rock;
  const box = visibleBox(rock);
  const banks = falls.flatMap((fall, order) => banksOf(random.fork(`banks ${order}`), fall));
  const relief = buildRelief(random.fork('relief'), rock, box, banks);
  const water = fallingWater(random.fork('water'), falls);
  const spray = falls.length > 0 ? blur(water, box, 26) : water;
  const seen = visibility(random, rock, relief);
  const emphasis = emphasisOf(random, rock, box);
  const quiet = quietFaces(random, rock, relief, emphasis);
  const tone = toneOf(random, { rock, relief, seen, quiet, spray }, emphasis);
  const scale = Math.sqrt(rock.cragSize / USUAL_CRAG_SIZE);
  return { rock, relief, creases: traceCreases(relief), scale, seen, quiet, water, spray, tone };
}
