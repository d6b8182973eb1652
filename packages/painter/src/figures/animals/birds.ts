import type { Random } from '@mistleaf/almanac/chance/random';

import type { Facing } from '../../ink/geometry';
import { mix } from '../../ink/numbers';
import type { Path } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { stand, type StandingFigure } from '../standing';
import { CRANE_WINGS_SPREAD, CRANE_WINGS_UP } from './cranes';
import { CROW_WINGS_DOWN, CROW_WINGS_UP, HUNCHED_CROW, PERCHED_CROW } from './crows';
import { FAR_BIRDS } from './farBirds';
import {
  ALIGHTING_GOOSE,
  FEEDING_GOOSE,
  GOOSE_WINGS_DOWN,
  GOOSE_WINGS_UP,
  SLEEPING_GOOSE,
  WATCHFUL_GOOSE,
} from './geese';
import { CALLING_GULL, GLIDING_GULL, HUNCHED_GULL, PREENING_GULL, RISING_GULL } from './gulls';
import { DARTING_SWALLOW, GLIDING_SWALLOW } from './swallows';
import { FLYING_EGRET, STANDING_EGRET } from './waterBirds';

/** The birds of a group take their form's poses in turn. */
const POSES = {
  far: FAR_BIRDS,
  flyingCranes: [CRANE_WINGS_UP, CRANE_WINGS_SPREAD],
  swallows: [GLIDING_SWALLOW, DARTING_SWALLOW],
  flyingGeese: [GOOSE_WINGS_UP, GOOSE_WINGS_DOWN, GOOSE_WINGS_UP],
  alightingGeese: [ALIGHTING_GOOSE],
  restingGeese: [WATCHFUL_GOOSE, FEEDING_GOOSE, SLEEPING_GOOSE],
  flyingCrows: [CROW_WINGS_UP, CROW_WINGS_DOWN, CROW_WINGS_UP],
  perchedCrows: [PERCHED_CROW, HUNCHED_CROW],
  flyingGulls: [GLIDING_GULL, RISING_GULL, GLIDING_GULL],
  standingGulls: [HUNCHED_GULL, CALLING_GULL, PREENING_GULL],
  flyingEgrets: [FLYING_EGRET],
  standingEgrets: [STANDING_EGRET],
};

export interface Birds
  extends ElementBase<'birds'>, Pick<StandingFigure, 'size' | 'tilt' | 'tone'> {
  form: keyof typeof POSES;
  /** One point for each bird: its feet, or in flight its body. */
  places: Path;
  /** The birds dwindle from `size` for the first to this for the last. */
  lastSize?: number;
  facing?: Facing | 'either';
  /** The pose that the first bird takes, from 0. */
  firstPose?: number;
  /** Whether each drops to the ground below its place; false unless given. */
  settles?: boolean;
}

/** How much the birds of one group differ. */
const UNLIKENESS = { size: 0.06, tiltDegrees: 4 };

export function paintBirds(sheet: Sheet, birds: Birds, random: Random): void {
  const { places, lastSize = birds.size, firstPose = 0, settles = false, tone } = birds;
  const poses = POSES[birds.form];
  places.forEach((at, number) => {
    const own = random.fork(number);
    const dwindled = mix(birds.size, lastSize, number / Math.max(1, places.length - 1));
    const size = dwindled * (1 + own.spread(UNLIKENESS.size));
    const tilt = (birds.tilt ?? 0) + own.spread(UNLIKENESS.tiltDegrees);
    const facing = birds.facing === 'either' ? own.pick(['left', 'right'] as const) : birds.facing;
    const pose = poses[(firstPose + number) % poses.length];
    stand(sheet, { at, size, tilt, facing, tone, settles }, own, pose);
  });
}
