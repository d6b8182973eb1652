import type { Random } from '@mistleaf/almanac/chance/random';

import { clamp, mix, sideInTurn, times } from '../../ink/numbers';
import { pointAlong, sideAlong } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import { type Hand, handFor, leaveAir, type PlantBase } from '../hand';
import { drawNeedles, fansOver, washNeedles } from '../leaves/needles';
import { drapeVines } from '../low/vines';
import { elbows, girthAt, type Limb, limbThrough } from '../wood/limb';
import { paintTree } from '../wood/tree';
import {
  type Drawn,
  drawnBoughs,
  drawnTrunk,
  onTheGround,
  type Standing,
  standingTrunk,
} from '../wood/trunk';

/** A gnarled pine, upright or hanging from a cliff. */
export interface Pine extends PlantBase<'pine'>, Drawn {
  /** A needle's length in pixels. Unless given, it suits the girth. */
  needle?: number;
  /** Whether vines hang from its boughs. They bring it the colours of the year. */
  vines?: boolean;
}

/** A straight pine with a high, flat crown. */
export interface TallPine extends PlantBase<'tallPine'>, Standing {}

interface Reach {
  along: number;
  /** In pixels; negative to the left. */
  length: number;
  /** Radians below level at which it sets out. It levels off towards its tip. */
  droop: number;
}

function reachOut(random: Random, parent: Limb, { along, length, droop }: Reach): Limb {
  const side = Math.sign(length);
  const span = Math.abs(length);
  const joints = elbows(random, pointAlong(parent.spine, along), {
    heading: side > 0 ? droop : Math.PI - droop,
    turn: -side * (droop * 0.8 + 0.1),
    length: span,
    runs: clamp(Math.round(span / 22), 3, 7),
    kink: 0.65,
  });
  const girth = Math.max(2, Math.min(girthAt(parent, along) * 0.65, 2 + span * 0.045));
  return limbThrough(joints, { girth, tipGirth: 1.3 });
}

/** Boughs to left and right in turn, the lowest the longest and most bowed. */
function growBoughs(random: Random, trunk: Limb, reach: number): Limb[] {
  const count = random.pick([5, 6, 7]);
  const lowest = random.between(0.48, 0.6);
  const oddSide = random.sign();
  return times(count, (turn) => {
    const height = (turn + random.between(0, 0.6)) / count;
    const length = trunk.length * reach * mix(1, 0.4, height) * random.between(0.6, 1.2);
    return reachOut(random, trunk, {
      along: mix(lowest, 1, height),
      length: length * sideInTurn(turn, oddSide),
      droop: mix(0.75, 0.1, height) + random.spread(0.15),
    });
  });
}

function growTwigs(random: Random, bough: Limb, needle: number, from: number): Limb[] {
  const count = Math.round((bough.length * (1 - from)) / (needle * 1.35));
  return times(count, (turn) => {
    const along = mix(from, 0.95, (turn + random.between(0, 1)) / count);
    const outward = sideAlong(bough.spine, along);
    return reachOut(random, bough, {
      along,
      length: needle * random.between(1.6, 4.2) * (random.chance(0.75) ? outward : -outward),
      droop: random.chance(0.7) ? random.between(-1.2, -0.5) : random.between(0.6, 1.1),
    });
  });
}

function deadStubs(random: Random, trunk: Limb): Limb[] {
  return times(random.between(1, 3), () =>
    reachOut(random, trunk, {
      along: random.between(0.25, 0.55),
      length: random.sign() * trunk.girth * random.between(1.3, 2.4),
      droop: random.spread(0.5),
    }),
  );
}

function brushPine(hand: Hand, trunk: Limb, boughs: Limb[], needle: number): void {
  const { random } = hand;
  const twigs = [
    ...growTwigs(random, trunk, needle, 0.84),
    ...boughs.flatMap((bough) => growTwigs(random, bough, needle, 0.35)),
  ];
  const ends = [trunk, ...boughs, ...twigs].map(({ spine }) => pointAlong(spine, 0.97));
  const fans = fansOver(random, ends, needle);
  leaveAir(hand, ends, needle * 2.2);
  washNeedles(hand, fans, needle);
  paintTree(hand, trunk, [...deadStubs(random, trunk), ...twigs, ...boughs], 'scaly');
  drawNeedles(hand, fans, needle);
}

export function paintPine(sheet: Sheet, pine: Pine, random: Random): void {
  const hand = handFor(sheet, pine, random);
  const trunk = drawnTrunk(hand, pine, Math.min(5, pine.girth * 0.15));
  const boughs = pine.boughs
    ? drawnBoughs(hand, trunk, pine.boughs)
    : growBoughs(random, trunk, 0.32);
  brushPine(hand, trunk, boughs, pine.needle ?? 3.5 * Math.sqrt(pine.girth));
  if (pine.vines) drapeVines(hand, boughs);
}

export function brushTallPine(hand: Hand, pine: Standing): void {
  const girth = 1.5 + pine.height * 0.036;
  const trunk = standingTrunk(hand, pine, { girth, kink: 0.15, tipGirth: girth * 0.18 });
  brushPine(hand, trunk, growBoughs(hand.random, trunk, 0.25), 5 + pine.height * 0.021);
}

export const paintTallPine = onTheGround<TallPine>(brushTallPine);
