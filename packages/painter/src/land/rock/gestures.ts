import type { Random } from '@mistleaf/almanac/chance/random';

import type { Deposit } from '../../ink/deposit';
import { DOWN, type Point, toward } from '../../ink/geometry';
import { mix } from '../../ink/numbers';
import { curve, type Path } from '../../ink/path';
import { anyPointIn, areaOf, indexAt, type Plate, WIDTH } from '../../ink/plate';
import { PART } from './block';
import type { Plan } from './plan';

/** A point on the rock, with its pixel's index. */
export interface Spot extends Point {
  index: number;
}

/** About one spot for each `area` square pixels of rough rock, thinned by the odds at each. */
export function* scatterSpots(
  random: Random,
  { relief }: Plan,
  area: number,
  odds: (spot: Spot) => number,
): Generator<Spot> {
  for (let count = areaOf(relief.box) / area; count > 0; count--) {
    const { x, y } = anyPointIn(random, relief.box);
    const spot = { x, y, index: indexAt(x, y) };
    const crag = relief.crag[spot.index];
    if (crag !== PART.air && crag !== PART.terrace && random.chance(odds(spot))) yield spot;
  }
}

interface Run {
  /** In pixels. */
  length: number;
  /** Its turn off the fall line, and its unsteadiness at each step, in radians. */
  skew: number;
  wander?: number;
  /** The share of its length by which it starts above the point. */
  lead?: number;
}

const STEPS_IN_A_RUN = 6;

/** The way that water would run from a point. */
export function fallLine(random: Random, { relief, rock }: Plan, from: Point, run: Run): Path {
  const { length, skew, wander = 0.1, lead = 0 } = run;
  const { crag, up, right } = relief;
  const downhill = (index: number): number =>
    DOWN - Math.atan2(1.8 * up[index] * right[index], 1 - up[index] ** 2) + rock.lean * 0.6 + skew;
  const home = indexAt(from.x, from.y);
  const path = [{ x: from.x, y: from.y - lead * length }];
  let heading = downhill(home);
  for (let step = 0; step < STEPS_IN_A_RUN; step++) {
    const index = indexAt(path[step].x, path[step].y);
    if (crag[index] === crag[home]) heading = mix(heading, downhill(index), 0.5);
    heading += random.spread(wander);
    path.push(toward(path[step], heading, length / STEPS_IN_A_RUN));
  }
  return curve(path, 0.25, 1);
}

/** Keeps a mark, a little carelessly, on the crag under the pixel `home`. */
export function onCrag(
  random: Random,
  { relief: { crag } }: Plan,
  home: number,
  plate: Plate,
): Deposit {
  const slip = Math.round(random.spread(1.5)) + WIDTH * Math.round(random.spread(1.5));
  return (index, amount) => {
    if (crag[index + slip] === crag[home]) plate[index] += amount;
  };
}
