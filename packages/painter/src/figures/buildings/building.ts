import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { stand, type StandingFigure } from '../standing';
import { GATE_TOWER } from './frontier';
import { GATE } from './gate';
import { HOISTED_NET } from './hoistedNet';
import {
  COTTAGE,
  LONG_HOUSE,
  STEPPED_HOUSE,
  STILT_HOUSE,
  STUDY,
  TALL_HOUSE,
  TILED_HOUSE,
} from './houses';
import { OLD_PAGODA } from './oldPagoda';
import { THATCHED_PAVILION, TILED_PAVILION, TWO_TIER_PAVILION } from './pavilions';
import { RIVER_TOWER } from './riverTower';
import { FAR_PAGODA, GREAT_HALL, HALL, PAGODA } from './temples';
import { JETTY, QUAY } from './waterside';

const BUILDINGS = {
  cottage: COTTAGE,
  tiledHouse: TILED_HOUSE,
  longHouse: LONG_HOUSE,
  tallHouse: TALL_HOUSE,
  steppedHouse: STEPPED_HOUSE,
  stiltHouse: STILT_HOUSE,
  study: STUDY,
  thatchedPavilion: THATCHED_PAVILION,
  tiledPavilion: TILED_PAVILION,
  twoTierPavilion: TWO_TIER_PAVILION,
  hall: HALL,
  greatHall: GREAT_HALL,
  pagoda: PAGODA,
  oldPagoda: OLD_PAGODA,
  farPagoda: FAR_PAGODA,
  riverTower: RIVER_TOWER,
  gateTower: GATE_TOWER,
  gate: GATE,
  hoistedNet: HOISTED_NET,
  jetty: JETTY,
  quay: QUAY,
};

const STANDING_IN_WATER = [STILT_HOUSE, JETTY, QUAY];

/** Its size is its width, or for a pagoda, a hoisted net or the river tower its height. */
export interface Building extends ElementBase<'building'>, StandingFigure {
  form: keyof typeof BUILDINGS;
}

export function paintBuilding(sheet: Sheet, building: Building, random: Random): void {
  const drawing = BUILDINGS[building.form];
  stand(sheet, { settles: !STANDING_IN_WATER.includes(drawing), ...building }, random, drawing);
}
