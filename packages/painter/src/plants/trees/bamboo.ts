import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { DOWN, turnBetween } from '../../ink/geometry';
import { clamp, mix, sideInTurn, smooth, times } from '../../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, pointAlong, resample } from '../../ink/path';
import { taper } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { bowed } from '../bowed';
import { handFor, type PlantBase, thinned } from '../hand';
import { colorSprigs, inkSprigs, inkStrayLeaf, type Sprig } from '../leaves/bambooLeaves';
import { groundNear } from '../scatter';
import { drawCulm, growCulmTwigs, jointsOf } from '../wood/culm';

/** Near bamboo, with every joint and leaf written. */
export interface Bamboo extends PlantBase<'bamboo'> {
  /** Three or four points each, from foot to tip. The first is the palest, and the last black. */
  culms: Path[];
  /** How hard the leaves stream, about -0.6 to 0.6; positive to the right. */
  wind?: number;
  /** How leafy it is; 1 unless given. */
  fullness?: number;
  /** Places of leaves that the wind has torn off. */
  strays?: Path;
}

/** Each twig forks into finer ones. */
function forkTwig(random: Random, twig: Path, leaf: number, fullness: number): Path[] {
  const count = Math.round((lengthOf(twig) / leaf) * fullness * random.between(0.8, 1.7));
  const forks = times(count, (turn) => {
    const along = mix(0.3, 0.85, turn / count);
    const splay = sideInTurn(turn) * random.between(0.4, 0.9);
    const heading = headingAlong(twig, along) + splay;
    const length = leaf * random.between(0.4, 1.1);
    return bowed(pointAlong(twig, along), {
      heading,
      bend: turnBetween(heading, DOWN) * 0.2,
      length,
    });
  });
  return [twig, ...forks];
}

/** In still air leaves hang, and in wind they stream. Young ones still point along their twig. */
function sprigOn(random: Random, twig: Path, leaf: number, wind: number): Sprig {
  const at = pointAlong(twig, 1);
  const onward = headingAlong(twig, 1);
  if (random.chance(0.16)) return { at, heading: onward, leaf: leaf * 0.65 };
  const outward = Math.cos(onward) * random.between(0.3, 1.3);
  const heading = DOWN - clamp(outward + wind * 2.4, -1.5, 1.5) + random.spread(0.18);
  const fan = mix(1, 0.66, smooth(0.25, 0.6, Math.abs(wind)));
  return { at, heading, fan, leaf: leaf * random.between(0.75, 1.2) };
}

export function paintBamboo(sheet: Sheet, bamboo: Bamboo, clumpRandom: Random): void {
  const { wind = 0, fullness = 1, culms } = bamboo;
  const clumpHand = handFor(sheet, bamboo, clumpRandom);
  const height = Math.max(...culms.map(lengthOf));
  const leaf = 20 + height * 0.042;
  culms.forEach(([foot, ...rest], turn) => {
    const random = clumpRandom.fork(turn);
    const strength = mix(0.11, 1, ((turn + 1) / culms.length) ** 2.5);
    const hand = thinned({ ...clumpHand, random }, strength);
    const culm = resample(curve([groundNear(sheet, foot), ...rest], 0.3, 3), 4);
    const joints = jointsOf(random);
    const twigs = growCulmTwigs(random, culm, joints, wind).flatMap((twig) =>
      forkTwig(random, twig, leaf, fullness),
    );
    const sprigs = twigs.map((twig) => sprigOn(random, twig, leaf, wind));
    const brush = { width: 1.2 + height * 0.0016, ink: hand.tone * 1.6, pressure: taper(0.35) };
    colorSprigs(hand, sprigs);
    drawCulm(hand, culm, joints);
    for (const twig of twigs) stroke(random, hand.line, twig, { ...brush, pulse: 0.8 });
    inkSprigs(hand, sprigs);
  });
  for (const place of bamboo.strays ?? []) inkStrayLeaf(clumpHand, place, leaf);
}
