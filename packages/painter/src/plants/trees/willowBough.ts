import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { near } from '../../ink/geometry';
import { noise, noiseSeed } from '../../ink/noise';
import { mix, sideInTurn, times } from '../../ink/numbers';
import {
  curve,
  headingAlong,
  lengthOf,
  type Path,
  pointAlong,
  resample,
  shift,
} from '../../ink/path';
import { PRESSURE, taper } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase } from '../hand';
import { GREEN_TO_GOLD, LEAFY_SEASONS, type LeafySeason, pigmentOf } from '../leaves/pigments';
import { LEAFING, type Wand } from '../leaves/wands';
import { paintTree } from '../wood/tree';
import { type Drawn, drawnBoughs, drawnTrunk } from '../wood/trunk';

/** Part of a willow at arm's length, with every leaf written. */
export interface WillowBough extends PlantBase<'willowBough'>, Drawn {
  /** Each runs from the wood to its tip, and frays into a few wands. The last is the darkest. */
  tresses: Path[];
}

/** In pixels. */
const LEAF_LENGTH = 58;
const WANDS_IN_A_TRESS = 3;

function fray(random: Random, tress: Path, forward: number): Wand[] {
  const line = resample(curve(tress, 0.28, 4), 8);
  const strays = times(WANDS_IN_A_TRESS - 1, (turn) => {
    const drift = sideInTurn(turn) * random.between(50, 130);
    const seed = noiseSeed(random, 99);
    const path = line.slice(0, line.length * random.between(0.5, 0.92)).map(({ x, y }, step) => ({
      x: x + (step / line.length) ** 0.8 * (drift + 50 * noise(step / 45, seed)),
      y,
    }));
    return { path, forward: forward * random.between(0.35, 0.85) };
  });
  return [...strays, { path: line, forward }];
}

/** One long line, with the buds that wait on it all winter and catch the snow. */
function drawBuddedWand({ random, line, snow, tone }: Hand, { path, forward }: Wand): void {
  const ink = tone * mix(0.2, 1.7, forward ** 2);
  const width = mix(3, 5.6, forward);
  stroke(random, line, path, { width, ink, pressure: taper(0.25), dry: 0.25, pulse: 0.6 });
  times(lengthOf(path) / 42, () => {
    const along = random.between(0.08, 1);
    const bud = near(random, pointAlong(path, along), 2.5);
    const angle = headingAlong(path, along) + random.spread(0.5);
    const [cap] = shift([bud], 0, -width * 1.6);
    dot(random, snow, cap, { size: width * 2, ink: 1.4, angle, stretch: 2 });
    dot(random, line, bud, { size: width * 0.9, ink: ink * 1.2, angle, stretch: 2.6, wet: 0.2 });
  });
}

function writeLeaves(hand: Hand, { path, forward }: Wand, season: LeafySeason): void {
  const { random } = hand;
  const { leaf, gap, ink, wash } = LEAFING[season];
  const pigment = pigmentOf(hand, season, GREEN_TO_GOLD[season]);
  const count = lengthOf(path) / (LEAF_LENGTH * leaf * gap * 0.7);
  soak(pigment, { radius: 3, dampness: mix(0.6, 0, forward) }, (wet) => {
    stroke(random, wet, path, {
      width: LEAF_LENGTH,
      ink: wash * (1 - forward),
      wet: 6,
      pulse: 0.7,
    });
    times(count, (turn) => {
      const along = mix(0.08, 1, (turn + random.between(0, 1)) / count);
      const from = pointAlong(path, along);
      if (noise(from.x / 90, from.y / 130) < -0.22) return;
      const splay = sideInTurn(turn) * random.between(0.2, 0.8);
      const length = LEAF_LENGTH * leaf * mix(1.25, 0.8, along) * random.between(0.7, 1.25);
      const heading = headingAlong(path, along) + splay;
      stroke(random, wet, bowed(from, { heading, bend: -splay * random.between(0, 1.1), length }), {
        width: length * random.between(0.12, 0.19),
        ink: ink * mix(0.2, 1.1, forward ** 2) * random.between(0.5, 1.4),
        pressure: PRESSURE.leaf,
        side: random.spread(0.3),
      });
    });
  });
}

export function paintWillowBough(sheet: Sheet, willow: WillowBough, random: Random): void {
  const { tresses, boughs = [] } = willow;
  const hand = handFor(sheet, willow, random);
  const trunk = drawnTrunk(hand, willow, 4);
  paintTree(hand, trunk, drawnBoughs(hand, trunk, boughs), 'blackened');
  const wands = tresses.flatMap((tress, turn) =>
    fray(random.fork(turn), tress, mix(0.35, 1, (turn + 1) / tresses.length)),
  );
  for (const wand of wands) {
    drawBuddedWand(hand, wand);
    for (const season of LEAFY_SEASONS) writeLeaves(hand, wand, season);
  }
}
