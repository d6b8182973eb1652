import { stroke } from '../../ink/brush';
import { type Deposit, scaled, together } from '../../ink/deposit';
import { near, toward, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import { pointAlong, shift } from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { type Hand, handFor, type PlantBase, thinned } from '../hand';
import { evergreenTint } from '../leaves/pigments';
import type { Species } from '../leaves/species';
import { feetOf, type Stand } from '../scatter';
import { elbows } from '../wood/limb';
import type { Standing } from '../wood/trunk';
import { brushBroadleaf } from './broadleaf';
import { brushFir } from './fir';
import { brushTallPine } from './pine';
import { brushWillow } from './willow';

type GroveTree = Species | 'fir' | 'pine' | 'willow' | 'misty';

/** A wood in the middle distance, or a line of trees far off. */
export interface Grove extends PlantBase<'grove'>, Stand {
  /** They are planted in turn, so name one twice for more of it. A mixed wood unless given. */
  trees?: GroveTree[];
}

const MIXED_WOOD: GroveTree[] = ['elm', 'fir', 'peach', 'misty', 'maple', 'apricot', 'fir'];

/** An evergreen in the manner of Mi Fu: a stem under level blots that run together. */
function brushMistyTree(hand: Hand, { foot, height, lean = 0 }: Standing): void {
  const { random, tone } = hand;
  const course = { heading: UP + lean, turn: -lean, length: height * 0.92, runs: 4, kink: 0.12 };
  const stem = elbows(random, foot, course);
  const size = Math.sqrt(height) * 0.62;
  const blots = times(10 + height * 0.3, () => {
    const along = random.between(0.36, 1);
    return near(random, pointAlong(stem, along), height * mix(0.21, 0.04, along), size * 0.4);
  });
  const dotAll =
    (scale: number, ink: number) =>
    (wet: Deposit): void => {
      for (const blot of blots) {
        const touch = { size: size * scale * random.between(0.6, 1.2), angle: random.spread(0.12) };
        dot(random, wet, blot, { ...touch, ink: ink * random.between(0.3, 1.3), stretch: 2.2 });
      }
    };
  const haze = together(scaled(hand.shade, tone * 0.5), evergreenTint(hand));
  const stemBrush = { width: 1.4 + height * 0.03, ink: tone * 1.6, dry: 0.25, pulse: 0.6 };
  soak(haze, { radius: Math.ceil(size * 0.7), dampness: 0.9 }, dotAll(2, 0.13));
  stroke(random, hand.line, stem, { ...stemBrush, pressure: PRESSURE.axe });
  soak(hand.line, { radius: 2, dampness: 0.5 }, dotAll(0.9, tone * 0.8));
  for (const blot of shift(blots, 0, -size * 0.6).filter(() => random.chance(0.45))) {
    dot(random, hand.snow, blot, { size: size * 0.8, ink: 1.3, stretch: 2.2 });
  }
}

function brushGroveTree(hand: Hand, tree: GroveTree, standing: Standing): void {
  const { random } = hand;
  if (tree === 'fir') return brushFir(hand, standing);
  if (tree === 'pine') return brushTallPine(hand, standing);
  if (tree === 'willow') return brushWillow(hand, standing);
  if (tree === 'misty') return brushMistyTree(hand, standing);
  brushBroadleaf(hand, {
    ...standing,
    height: standing.height * 0.85,
    species: tree,
    habit: random.pick(['spreading', 'upright']),
    leaves: random.pick(['pepper', 'pepper', 'flat', 'splashed']),
  });
}

/** The first trees are the palest, and so seem to stand behind the rest. */
export function paintGrove(sheet: Sheet, grove: Grove, random: Random): void {
  const { trees = MIXED_WOOD } = grove;
  const hand = handFor(sheet, grove, random);
  feetOf(hand, grove).forEach((foot, turn) => {
    const strength = mix(0.3, 1.05, (turn + 1) / grove.count);
    brushGroveTree(thinned(hand, strength), trees[turn % trees.length], {
      foot,
      height: grove.height * random.between(0.55, 1),
      lean: random.spread(0.07),
    });
  });
}
