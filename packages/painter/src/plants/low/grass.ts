import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, scaled } from '../../ink/deposit';
import { type Point, UP } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { PRESSURE } from '../../ink/pressure';
import type { Sheet } from '../../ink/sheet';
import { bowed } from '../bowed';
import { handFor, type PlantBase } from '../hand';
import { GREEN_TO_GOLD, LEAFY_SEASONS, pigmentOf } from '../leaves/pigments';
import { feetOf } from '../scatter';
import { type BlownStand, BREEZE, NEW_GROWTH } from './reeds';

/** Its count is of tufts. */
export interface Grass extends PlantBase<'grass'>, BlownStand {}

function drawBlade(random: Random, deposit: Deposit, foot: Point, grass: Grass): void {
  const { height, wind = BREEZE } = grass;
  const splay = random.spread(0.4);
  const root = { x: foot.x + splay * height * 0.35, y: foot.y };
  const length = height * random.between(0.35, 1);
  const blade = bowed(root, { heading: UP + splay * 0.7, bend: splay + wind * 2, length });
  const brush = { width: 1.5 + height * 0.022, ink: random.between(0.6, 1.5) };
  stroke(random, deposit, blade, { ...brush, pressure: PRESSURE.nail });
}

export function paintGrass(sheet: Sheet, grass: Grass, random: Random): void {
  const hand = handFor(sheet, grass, random);
  for (const foot of feetOf(hand, grass)) {
    for (const season of LEAFY_SEASONS) {
      const color = pigmentOf(hand, season, GREEN_TO_GOLD[season]);
      times(NEW_GROWTH[season] * 2, () => drawBlade(random, color, foot, grass));
    }
    times(4, () => drawBlade(random, scaled(hand.line, hand.tone), foot, grass));
  }
}
