import type { Random } from '@mistleaf/almanac/chance/random';

import { near, type Point, UP } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { pointAlong } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import { handFor, type PlantBase, thinned } from '../hand';
import { type Foliage, paintCrown } from '../leaves/crown';
import { feetOf, type Stand } from '../scatter';
import { growBranches, HABITS } from '../wood/growth';
import { elbows, type Limb, limbThrough } from '../wood/limb';
import { paintWood } from '../wood/wood';

/** Low bushes, which bring the season's colour to a bank, a ledge or a ridge. */
export interface Shrubs extends PlantBase<'shrubs'>, Stand, Foliage {}

function growStems(random: Random, foot: Point, height: number): Limb[] {
  const count = random.pick([3, 4, 5]);
  const lean = random.spread(0.3);
  return times(count, (turn) => {
    const splay = (turn / (count - 1) - 0.5) * 1.6 + lean + random.spread(0.15);
    const length = height * random.between(0.45, 1.1);
    const course = { heading: UP + splay, turn: -splay * 0.2, length, runs: 4, kink: 0.35 };
    const build = { girth: 1.4 + height * 0.022, tipGirth: 0.8 };
    const trunk = limbThrough(elbows(random, near(random, foot, height * 0.06, 1), course), build);
    const habit = { ...HABITS.upright, boughs: 3 };
    return [trunk, ...growBranches(random, { trunk, habit, twig: 8 + height * 0.1 })];
  }).flat();
}

export function paintShrubs(sheet: Sheet, shrubs: Shrubs, random: Random): void {
  const hand = handFor(sheet, shrubs, random);
  const leaf = 3 + Math.sqrt(shrubs.height) * 0.7;
  for (const foot of feetOf(hand, shrubs)) {
    const stems = growStems(random, foot, shrubs.height * random.between(0.5, 1));
    const tips = stems.flatMap((stem) => [0.9, 0.4].map((along) => pointAlong(stem.spine, along)));
    const bushHand = thinned(hand, random.between(0.65, 1));
    paintCrown(bushHand, { ...shrubs, tips, leaf }, () => paintWood(bushHand, stems, 'smooth'));
  }
}
