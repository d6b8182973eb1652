import { randomStream } from '@mistleaf/almanac/chance/random';

import { anyAngle } from './geometry';
import { noise } from './noise';
import {
  anyPointIn,
  HEIGHT,
  indexAt,
  newPlate,
  PAGE,
  type Plate,
  plateOf,
  softPlateOf,
  WIDTH,
} from './plate';

/** The finest grain is too small to show a join, so one band of it is repeated down the page. */
const BAND_HEIGHT = HEIGHT / 8;
const FIBER_COUNT = 84_000;

function fineGrain(valueAt: (x: number, y: number) => number): Plate {
  const plate = plateOf({ ...PAGE, bottom: BAND_HEIGHT }, (_, x, y) => valueAt(x, y));
  for (let top = BAND_HEIGHT; top < HEIGHT; top += BAND_HEIGHT) {
    plate.copyWithin(top * WIDTH, 0, BAND_HEIGHT * WIDTH);
  }
  return plate;
}

function addTo(plate: Plate, other: Plate, share: number): Plate {
  for (let index = 0; index < plate.length; index++) plate[index] += other[index] * share;
  return plate;
}

function scatterFibers(): Plate {
  const random = randomStream('fibers');
  const plate = newPlate();
  for (let count = 0; count < FIBER_COUNT; count++) {
    let { x, y } = anyPointIn(random, PAGE);
    let angle = anyAngle(random);
    const curl = random.spread(0.07);
    const weight = random.spread(0.5);
    for (let left = random.between(5, 22); left > 0; left--) {
      if (x < 0 || y < 0 || x > WIDTH || y > HEIGHT) break;
      plate[indexAt(x, y)] += weight;
      x += Math.cos(angle);
      y += Math.sin(angle);
      angle += curl;
    }
  }
  return plate;
}

/** The bumps that a dry brush catches on. Like all the paper's plates, about -1 to 1. */
export const tooth = fineGrain(
  (x, y) => 0.7 * noise(x / 1.9 + y / 7, y / 2.1) + 0.6 * noise(x / 4.3 + 40, y / 4.9 - x / 13),
);

/** Loose bark fibres: some drink ink and some resist it. */
export const fibers = scatterFibers();

/** The cloudiness of the pulp, where washes sink deeper. */
export const pulp = addTo(
  softPlateOf(PAGE, (x, y) => 0.6 * noise(x / 17 + y / 41, y / 15)),
  fineGrain((x, y) => 0.6 * noise(x / 6.3, y / 6.7 + x / 19) + 0.5 * noise(x / 2.6, y / 2.9)),
  1,
);

const pores = softPlateOf(PAGE, (x, y) => 0.7 * noise(x / 8.5, y / 8.5 + 90), 3);

/** How readily water creeps, which feathers every wet edge. */
export const thirst = addTo(addTo(pores, fibers, 0.5), tooth, 0.4);
