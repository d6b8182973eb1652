import type { Random } from '@mistleaf/almanac/chance/random';

import { pointAlong } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import { type Hand, handFor, type PlantBase } from '../hand';
import { type Foliage, paintCrown } from '../leaves/crown';
import { drapeVines } from '../low/vines';
import type { Bark } from '../wood/bark';
import { growBranches, type HabitName, HABITS } from '../wood/growth';
import { paintTree } from '../wood/tree';
import {
  type Drawn,
  drawnBoughs,
  drawnTrunk,
  onTheGround,
  type Standing,
  standingTrunk,
} from '../wood/trunk';

interface Shape extends Standing, Foliage {
  /** Spreading unless given. `sparse` is the tall thin tree of Ni Zan. */
  habit?: HabitName;
}

export interface Broadleaf extends PlantBase<'broadleaf'>, Shape {}

/** An ancient tree with crab-claw twigs, drawn limb by limb. */
export interface OldTree extends PlantBase<'oldTree'>, Drawn, Foliage {
  fullness: number;
  /** Whether vines hang from the boughs that are drawn. */
  vines?: boolean;
}

/** `girth` is a share of the height, and `kink` is in radians. */
const TRUNKS: Record<HabitName, { girth: number; kink: number; bark: Bark }> = {
  spreading: { girth: 0.054, kink: 0.38, bark: 'furrowed' },
  upright: { girth: 0.04, kink: 0.22, bark: 'furrowed' },
  sparse: { girth: 0.026, kink: 0.15, bark: 'smooth' },
  slender: { girth: 0.02, kink: 0.09, bark: 'blackened' },
  crabClaw: { girth: 0.08, kink: 0.42, bark: 'furrowed' },
};

/** In pixels. Neither shrinks as fast as its tree, or a far tree would be dust. */
function detailFor(height: number): { twig: number; leaf: number } {
  return { twig: 2 + Math.sqrt(height) * 0.86, leaf: 3.2 + Math.sqrt(height) * 0.42 };
}

export function brushBroadleaf(hand: Hand, tree: Shape): void {
  const { habit = 'spreading', height } = tree;
  const { girth, kink, bark } = TRUNKS[habit];
  const { twig, leaf } = detailFor(height);
  const trunk = standingTrunk(
    hand,
    { ...tree, height: height * 0.92 },
    { girth: height * girth, kink },
  );
  const branches = growBranches(hand.random, { trunk, habit: HABITS[habit], twig });
  const tips = [trunk, ...branches].map((limb) => pointAlong(limb.spine, 0.95));
  paintCrown(hand, { ...tree, tips, leaf }, () => paintTree(hand, trunk, branches, bark));
}

export const paintBroadleaf = onTheGround<Broadleaf>(brushBroadleaf);

export function paintOldTree(sheet: Sheet, tree: OldTree, random: Random): void {
  const hand = handFor(sheet, tree, random);
  const trunk = drawnTrunk(hand, tree, 2);
  const boughs = tree.boughs && drawnBoughs(hand, trunk, tree.boughs);
  const { twig, leaf } = detailFor(trunk.length * 0.75);
  const branches = growBranches(random, { trunk, boughs, habit: HABITS.crabClaw, twig });
  const tips = branches.map((limb) => pointAlong(limb.spine, 0.7));
  paintCrown(hand, { ...tree, tips, leaf }, () => paintTree(hand, trunk, branches, 'furrowed'));
  if (tree.vines) drapeVines(hand, boughs ?? []);
}
