import type { Random } from '@mistleaf/almanac/chance/random';

import { near, type Point, turnBetween, UP } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { clamp, mix, sideInTurn, times } from '../../ink/numbers';
import { headingAlong, type Path, pointAlong } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import { bowed } from '../bowed';
import { type Hand, handFor, type PlantBase } from '../hand';
import { type Foliage, paintCrown } from '../leaves/crown';
import { paintPlumBlossom, type PlumColor } from '../leaves/plumBlossom';
import { spaced } from '../scatter';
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

interface Flowering {
  /** Pink unless given. */
  blossom?: PlumColor;
}

interface Sprays {
  /** A flower's width in pixels. */
  flower: number;
  /** The heading that the long shoots seek, in radians; upward unless given. */
  sweep?: number;
}

/** It flowers in winter and spring, and is in leaf in summer and autumn. */
export interface Plum extends PlantBase<'plum'>, Standing, Flowering {}

/** A plum, or one branch of it, drawn limb by limb. */
export interface OldPlum extends PlantBase<'oldPlum'>, Drawn, Flowering, Sprays {
  boughs: Path[];
}

/** In pixels. A tree with larger flowers is near enough to show the shape of its leaves. */
const CLOSE_FLOWER = 30;
const CLOSE_FOLIAGE: Foliage = { species: 'apricot', leaves: 'hanging', fullness: 0.6 };
const FAR_FOLIAGE: Foliage = { species: 'apricot', fullness: 0.9 };

/** Old wood turns back on itself in sharp elbows, like the character 女. */
function growElbows(random: Random, parent: Limb, count: number, reach: number): Limb[] {
  const oddSide = random.sign();
  return times(count, (turn) => {
    const along = mix(0.3, 0.88, (turn + random.between(0, 0.8)) / count);
    const side = sideInTurn(turn, oddSide);
    const heading = headingAlong(parent.spine, along) + side * random.between(0.7, 1.25);
    const length = reach * (1.3 - along) * random.between(0.7, 1.3);
    const course = { heading, turn: turnBetween(heading, UP) * 0.2, length, runs: 4, kink: 0.6 };
    const girth = clamp(girthAt(parent, along) * 0.6, 1.8, 1.8 + length * 0.045);
    return limbThrough(elbows(random, pointAlong(parent.spine, along), course), {
      girth,
      tipGirth: 1.4,
    });
  });
}

/** The year's shoots are straight as whips. Most are short thorns, and a few reach for the sky. */
function growShoots(random: Random, parent: Limb, flower: number, sweep: number): Limb[] {
  return times(parent.length / (flower * 2.5), () => {
    const along = random.between(0.35, 1);
    const sideways = headingAlong(parent.spine, along) + random.sign() * random.between(0.4, 1);
    const vigor = random.between(0, 1) ** 2;
    const shoot = bowed(pointAlong(parent.spine, along), {
      heading: sideways + turnBetween(sideways, sweep) * mix(0.1, 0.8, vigor),
      bend: random.spread(0.18),
      length: Math.min(parent.length, flower * mix(1.2, 8.5, vigor)),
    });
    return limbThrough(shoot, { girth: 1.2 + flower * mix(0.06, 0.12, vigor), tipGirth: 0.8 });
  });
}

/** Flowers crowd in some places and leave the wood bare in others. */
function findSpurs(random: Random, limbs: Limb[], flower: number): Point[] {
  const spurs = limbs.flatMap(({ spine, length }) =>
    times((length / flower) * 1.9, () =>
      near(random, pointAlong(spine, random.between(0.2, 0.95)), flower * 0.32),
    ),
  );
  const isFavored = ({ x, y }: Point): boolean =>
    random.chance(0.62 + 1.2 * noise(x / (flower * 5), y / (flower * 5)));
  return spaced(spurs.filter(isFavored), flower * 0.72);
}

/** The branches and shoots that grow from the old wood, and the old wood's own ends. */
function growYoungWood(
  random: Random,
  trunk: Limb,
  boughs: Limb[],
  { flower, sweep = UP }: Sprays,
): { young: Limb[]; ends: Limb[] } {
  const branches = [trunk, ...boughs].flatMap((limb) => {
    const count = Math.round(clamp(limb.length / flower / 4.5, 2, 5));
    return growElbows(random, limb, count, flower * 4 + limb.length * 0.18);
  });
  const ends = [trunk, ...boughs].map((limb) => endOf(limb, flower * 7));
  const shoots = [...boughs, ...ends, ...branches].flatMap((limb) =>
    growShoots(random, limb, flower, sweep),
  );
  return { young: [...branches, ...shoots], ends };
}

function brushPlumWood(hand: Hand, trunk: Limb, boughs: Limb[], plum: Flowering & Sprays): void {
  const { flower, blossom = 'pink' } = plum;
  const { young, ends } = growYoungWood(hand.random, trunk, boughs, plum);
  const tips = [...young, ...ends].map((limb) => pointAlong(limb.spine, 0.85));
  const foliage = flower > CLOSE_FLOWER ? CLOSE_FOLIAGE : FAR_FOLIAGE;
  paintCrown(
    hand,
    { ...foliage, seasons: ['summer', 'autumn'], tips, leaf: 3 + flower * 0.6 },
    () => paintTree(hand, trunk, [...young, ...boughs], 'blackened'),
  );
  const spurs = findSpurs(hand.random, [...young, ...ends], flower);
  paintPlumBlossom(hand, { spurs, size: flower, color: blossom });
}

export function brushPlum(hand: Hand, plum: Standing & Flowering): void {
  const { height } = plum;
  const trunk = standingTrunk(
    hand,
    { ...plum, height: height * 0.9 },
    { girth: height * 0.06, kink: 0.6 },
  );
  const boughs = growElbows(hand.random, trunk, 3, height * 0.55);
  brushPlumWood(hand, trunk, boughs, { ...plum, flower: Math.sqrt(height) * 0.68 });
}

export const paintPlum = onTheGround<Plum>(brushPlum);

export function paintOldPlum(sheet: Sheet, plum: OldPlum, random: Random): void {
  const hand = handFor(sheet, plum, random);
  const trunk = drawnTrunk(hand, plum, 2.5);
  brushPlumWood(hand, trunk, drawnBoughs(hand, trunk, plum.boughs), plum);
}
