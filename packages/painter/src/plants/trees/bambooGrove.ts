import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { DOWN, near, type Point, UP } from '../../ink/geometry';
import { noise } from '../../ink/noise';
import { mix, times } from '../../ink/numbers';
import { headingAlong, lengthOf, type Path, pointAlong } from '../../ink/path';
import { taper } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { soak } from '../../ink/wash';
import { bowed } from '../bowed';
import { handFor, type PlantBase, thinned } from '../hand';
import { colorSprigs, inkSprigs, type Sprig } from '../leaves/bambooLeaves';
import { evergreenTint } from '../leaves/pigments';
import { feetOf, type Stand } from '../scatter';
import { growCulmTwigs, JOINTS_IN_A_CULM } from '../wood/culm';

/** Bamboo from afar: fine stems under nodding plumes. */
export interface BambooGrove extends PlantBase<'bambooGrove'>, Stand {
  /** Radians that the tops are bowed; positive to the right. */
  wind?: number;
}

function growCulm(random: Random, foot: Point, height: number, wind: number): Path {
  const splay = random.spread(0.07);
  const vigor = 0.9 + 0.4 * noise((foot.x * 2) / height, height);
  return bowed(foot, {
    heading: UP + splay + wind * 0.25,
    bend: wind * 2 + splay * 2.5 + random.spread(0.25),
    length: height * vigor * random.between(0.6, 1),
  });
}

/** Tiers of small leaves, which droop away from the culm and dwindle to its tip like a feather. */
function plumeOn(random: Random, culm: Path, leaf: number, wind: number): Sprig[] {
  const tiers = times(JOINTS_IN_A_CULM, (tier) =>
    mix(0.25, 1, (tier + random.between(0, 1)) / JOINTS_IN_A_CULM),
  );
  return growCulmTwigs(random, culm, tiers, wind).flatMap((twig, tier, twigs) =>
    times(1.3 + (lengthOf(twig) / leaf) * 1.2, () => ({
      at: near(random, pointAlong(twig, random.between(0.2, 1.1)), leaf * 0.3, leaf * 0.2),
      heading: DOWN - Math.cos(headingAlong(twig, 1)) * 0.6 - wind * 2.4 + random.spread(0.15),
      leaf: leaf * random.between(0.8, 1.2) * mix(1.15, 0.7, (tier / twigs.length) ** 2),
      fan: 0.75,
    })),
  );
}

export function paintBambooGrove(sheet: Sheet, grove: BambooGrove, random: Random): void {
  const { wind = 0.2, count, height } = grove;
  const groveHand = handFor(sheet, grove, random);
  const leaf = Math.sqrt(height) * 1.05;
  const culms = feetOf(groveHand, grove).map((foot) => growCulm(random, foot, height, wind));
  const plumes = culms.map((culm) => plumeOn(random, culm, leaf, wind));
  soak(evergreenTint(groveHand), { radius: Math.ceil(leaf * 0.5), dampness: 0.75 }, (wet) => {
    for (const { at } of plumes.flat()) dot(random, wet, at, { size: leaf * 1.7, ink: 0.03 });
  });
  culms.forEach((culm, turn) => {
    const hand = thinned(groveHand, mix(0.13, 0.8, ((turn + 1) / count) ** 2));
    const brush = { width: 1.2 + height * 0.007, ink: hand.tone * 1.7, dry: 0.3 };
    stroke(random, hand.line, culm, { ...brush, pressure: taper(0.3) });
    colorSprigs(thinned(groveHand, 0.7), plumes[turn]);
    inkSprigs(hand, plumes[turn]);
  });
}
