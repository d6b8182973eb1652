import type { Random } from '@mistleaf/almanac/chance/random';

import { scaled, together } from '../../ink/deposit';
import { near, type Point, toward, UP } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { mix, times } from '../../ink/numbers';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { type Hand, handFor, type PlantBase, thinned } from '../hand';
import { evergreenTint } from '../leaves/pigments';
import type { Species } from '../leaves/species';
import { feetOf, type Stand } from '../scatter';
import type { HabitName } from '../wood/growth';
import type { Standing } from '../wood/trunk';
import { brushBroadleaf } from './broadleaf';
import { brushFir } from './fir';
import { brushMistyTree } from './mistyTree';
import { brushTallPine } from './pine';
import { brushPlum } from './plum';
import { brushWillow } from './willow';

type GroveTree = Species | 'fir' | 'pine' | 'willow' | 'plum' | 'misty';

/** A wood in the middle distance, or a line of trees far off. */
export interface Grove extends PlantBase<'grove'>, Stand {
  /** They are planted in turn, so name one twice for more of it. A mixed wood unless given. */
  trees?: GroveTree[];
  /** Of its broadleaf trees, which otherwise vary. */
  habit?: HabitName;
}

const MIXED_WOOD: GroveTree[] = ['elm', 'misty', 'peach', 'fir', 'misty', 'apricot', 'maple'];

function brushGroveTree(hand: Hand, tree: GroveTree, standing: Standing, habit?: HabitName): void {
  const { random } = hand;
  if (tree === 'fir') return brushFir(hand, standing);
  if (tree === 'pine') return brushTallPine(hand, standing);
  if (tree === 'willow') return brushWillow(hand, standing);
  if (tree === 'plum') return brushPlum(hand, standing);
  if (tree === 'misty') return brushMistyTree(hand, standing);
  brushBroadleaf(hand, {
    ...standing,
    height: standing.height * 0.9,
    species: tree,
    habit: habit ?? random.pick(['spreading', 'upright']),
    leaves: random.pick(['pepper', 'pepper', 'flat', 'splashed']),
  });
}

/** The trees that are too deep in the wood to be told apart. */
function washDepths(hand: Hand, feet: Point[], height: number): void {
  const { random } = hand;
  const grayGreen = together(
    scaled(hand.shade, hand.tone * 0.3),
    evergreenTint(thinned(hand, 0.4)),
  );
  soak(grayGreen, { radius: Math.ceil(2 + height * 0.015), dampness: 0.62 }, (wet) => {
    for (const foot of times(8, () => feet).flat()) {
      const center = near(random, toward(foot, UP, height * 0.36), height * 0.13, height * 0.12);
      const size = Math.sqrt(height) * random.between(0.7, 1.6);
      dot(random, wet, center, { size, ink: random.between(0.08, 0.28), wet: 2, stretch: 2.1 });
    }
  });
}

/** The first trees are the palest, and so seem to stand behind the rest. */
export function paintGrove(sheet: Sheet, grove: Grove, random: Random): void {
  const { trees = MIXED_WOOD, height } = grove;
  const hand = handFor(sheet, grove, random);
  const feet = feetOf(hand, grove);
  washDepths(hand, feet, height);
  feet.forEach((foot, turn) => {
    const strength = mix(0.42, 1.25, (turn + 1) / grove.count);
    const standing = {
      foot,
      height: height * (random.between(0.55, 0.95) + 0.35 * noise(foot.x / height, foot.y / 90)),
      lean: random.spread(0.07),
    };
    brushGroveTree(thinned(hand, strength), trees[turn % trees.length], standing, grove.habit);
  });
}
