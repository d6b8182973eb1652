import type { Random } from '@mistleaf/almanac/chance/random';

import { UP } from '../../ink/geometry';
import { clamp, mix, sideInTurn, times } from '../../ink/numbers';
import { type Path, pointAlong } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import { type Hand, handFor, leaveAir, type PlantBase } from '../hand';
import { LEAFY_SEASONS } from '../leaves/pigments';
import { drawWand, hangWands, hazeWands, leafWands, type Wand } from '../leaves/wands';
import { elbows, endOf, girthAt, type Limb, limbThrough } from '../wood/limb';
import { paintTree } from '../wood/tree';
import {
  type Drawn,
  drawnBoughs,
  drawnTrunk,
  onTheGround,
  type Standing,
  standingTrunk,
} from '../wood/trunk';

interface Blown {
  /** Radians that the wands' ends are blown from hanging straight; positive to the right. */
  wind?: number;
}

export interface Willow extends PlantBase<'willow'>, Standing, Blown {}

/** A willow drawn limb by limb. */
export interface OldWillow extends PlantBase<'oldWillow'>, Drawn, Blown {
  boughs: Path[];
}

/** Rods spring upward, and bow outward under the weight of their wands. */
function throwRods(random: Random, parent: Limb, count: number, length: number): Limb[] {
  const oddSide = random.sign();
  return times(count, (turn) => {
    const along = mix(0.38, 0.88, (turn + random.between(0, 0.8)) / count);
    const side = sideInTurn(turn, oddSide);
    const joints = elbows(random, pointAlong(parent.spine, along), {
      heading: UP + side * random.between(0.35, 0.85),
      turn: side * random.between(0.1, 0.7),
      length: length * (1.4 - along) * random.between(0.75, 1.2),
      runs: 4,
      kink: 0.36,
    });
    const girth = clamp(girthAt(parent, along) * 0.6, 1.8, 2 + length * 0.05);
    return limbThrough(joints, { girth, tipGirth: 1.3 });
  });
}

function brushWeeping(hand: Hand, trunk: Limb, boughs: Limb[], wind: number): void {
  const { random } = hand;
  const floor = trunk.spine[0].y;
  const height = trunk.length * 1.1;
  const rods = boughs.flatMap((bough) =>
    throwRods(random, bough, Math.round(clamp(bough.length / 75, 2, 6)), height * 0.13),
  );
  rods.push(...throwRods(random, endOf(trunk, height * 0.2), 3, height * 0.09));
  const wands = [trunk, ...boughs, ...rods]
    .flatMap((rod) => hangWands(random, rod, { height, wind, floor }))
    .sort((far, close) => far.forward - close.forward);
  const paintWands = (some: Wand[]): void => {
    for (const wand of some) drawWand(hand, wand, Math.min(2.3, 1.1 + height * 0.0011));
    for (const season of LEAFY_SEASONS) leafWands(hand, some, season, 5 + Math.sqrt(height) * 0.45);
  };
  const behind = Math.round(wands.length * 0.75);
  const middles = wands.map(({ path }) => pointAlong(path, 0.4));
  leaveAir(hand, middles, height * 0.04);
  hazeWands({ ...hand, random: random.fork('haze') }, wands, height);
  paintWands(wands.slice(0, behind));
  paintTree(hand, trunk, [...rods, ...boughs], 'furrowed');
  paintWands(wands.slice(behind));
}

export function brushWillow(hand: Hand, willow: Standing & Blown): void {
  const { height, wind = 0 } = willow;
  const bearing = { girth: height * 0.06, kink: 0.36 };
  const trunk = standingTrunk(hand, { ...willow, height: height * 0.92 }, bearing);
  brushWeeping(hand, trunk, throwRods(hand.random, trunk, 4, height * 0.42), wind);
}

export const paintWillow = onTheGround<Willow>(brushWillow);

export function paintOldWillow(sheet: Sheet, willow: OldWillow, random: Random): void {
  const hand = handFor(sheet, willow, random);
  const trunk = drawnTrunk(hand, willow, 2);
  const boughs = drawnBoughs(hand, trunk, willow.boughs);
  brushWeeping(hand, trunk, boughs, willow.wind ?? 0);
}
