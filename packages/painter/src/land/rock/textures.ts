import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { into } from '../../ink/deposit';
import { DOWN, near, type Point, toward } from '../../ink/geometry';
import { noise, noiseSeed } from '../../ink/noise';
import { clamp, smooth } from '../../ink/numbers';
import { curve, type Path, pointAlong, shift } from '../../ink/path';
import { indexAt, newPlate, type Plate } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import { dot } from '../../ink/touches';
import { bleed } from '../../ink/wash';
import { drawInBreaths, hangCuts } from '../brushwork';
import { fallLine, onCrag, scatterSpots, type Spot } from './gestures';
import type { Textures } from './hands';
import type { Plan } from './plan';

type Texture = (random: Random, plan: Plan, plate: Plate, amount: number) => void;

/** Square pixels of rock for each chance of a mark, at a usual covering. */
const AREA_PER = { raindrop: 40, hemp: 1100, rubbing: 1100, crack: 3000, joint: 420, woodDot: 80 };
/** A crag that shows less than this many pixels each way is left plain: hatched, it is an eye. */
const KNOB_HEIGHT = 24;

function isKnob({ relief: { crag } }: Plan, { x, y, index }: Spot): boolean {
  return [-KNOB_HEIGHT, KNOB_HEIGHT].every((step) => crag[indexAt(x, y + step)] !== crag[index]);
}

/** Texture gathers where the tone is deep, and all but misses the quiet faces. */
function shadedSpots(random: Random, plan: Plan, area: number): Iterable<Spot> {
  const { seen, quiet, tone } = plan;
  return scatterSpots(random, plan, area, (spot) => {
    const stray = 0.05 * seen[spot.index] ** 2 * (1 - 0.5 * quiet[spot.index]);
    return isKnob(plan, spot) ? 0 : stray + clamp(tone[spot.index], 0, 0.5);
  });
}

const raindrop: Texture = (random, plan, plate, amount) => {
  for (const spot of shadedSpots(random, plan, AREA_PER.raindrop / amount)) {
    const run = { length: random.between(7, 20), skew: random.spread(0.16) };
    stroke(random, onCrag(random, plan, spot.index, plate), fallLine(random, plan, spot, run), {
      width: random.between(2, 4.6),
      ink: random.between(0.15, 0.8),
      dry: random.between(0.3, 0.6),
      pulse: 0.7,
    });
  }
};

const hemp: Texture = (random, plan, plate, amount) => {
  for (const spot of shadedSpots(random, plan, AREA_PER.hemp / amount)) {
    const deposit = onCrag(random, plan, spot.index, plate);
    for (let threads = random.between(1, 4); threads > 0; threads--) {
      const length = random.between(40, 140) * plan.scale;
      const run = { length, skew: random.spread(0.1), wander: 0.17, lead: 0.2 };
      stroke(random, deposit, fallLine(random, plan, near(random, spot, 7), run), {
        width: random.between(0.4, 1) * plan.rock.line,
        ink: random.between(0.3, 0.95),
        dry: random.between(0.3, 0.62),
        pulse: 0.8,
      });
    }
  }
};

const rubbing: Texture = (random, plan, plate, amount) => {
  for (const spot of shadedSpots(random, plan, AREA_PER.rubbing / amount)) {
    const length = random.between(50, 150) * plan.scale;
    const run = { length, skew: random.spread(0.2), wander: 0.18, lead: 0.15 };
    stroke(random, onCrag(random, plan, spot.index, plate), fallLine(random, plan, spot, run), {
      width: random.between(16, 46) * plan.scale,
      ink: random.between(0.3, 1),
      dry: random.between(0.72, 0.95),
      pulse: 0.6,
      side: random.spread(0.3),
    });
  }
};

/** Great cuts hang from the creases, with bare stone above them, and lesser ones in the shade. */
const axe: Texture = (random, plan, plate, amount) => {
  const { rock, creases, scale, quiet } = plan;
  const wrist = rock.lean >= 0 ? 1 : -1;
  const angle = DOWN + wrist * 0.42;
  const ledges = creases.filter((crease) => Math.abs(crease[0].x - pointAlong(crease, 1).x) > 24);
  const cracks = Array.from(
    shadedSpots(random, plan, (AREA_PER.crack * scale) / amount),
    (spot) => [
      spot,
      toward(spot, angle - wrist * random.between(0.8, 1.2), random.between(25, 70) * scale),
    ],
  );
  for (const brow of [...ledges, ...cracks]) {
    const middle = pointAlong(brow, 0.5);
    const index = indexAt(middle.x, middle.y);
    if (plan.tone[index] === 0 || !random.chance(amount * 0.7 * (1 - 0.5 * quiet[index]))) continue;
    const length = random.between(45, 85) * scale * Math.min(1.2, Math.sqrt(rock.tall / 1.6));
    const cuts = { width: 26 * scale, length, angle, ink: 1 - 0.4 * quiet[index] };
    const deposit = onCrag(random, plan, index, plate);
    hangCuts(random, deposit, brow, cuts);
    if (random.chance(0.5)) {
      drawInBreaths(random, deposit, brow, { width: rock.line * 0.7, ink: 1.6, dry: 0.35 });
    }
  }
};

/** A crack that runs in from a crag's edge, and drops a step between runs. */
function jointFrom(random: Random, { rock, scale }: Plan, edge: Point): Path {
  const joint = [{ x: edge.x + 4, y: edge.y }];
  for (let step = 0, steps = random.between(1, 4); step < steps; step++) {
    const across = Math.PI - 0.3 + rock.lean + random.spread(0.12);
    joint.push(
      step % 2 === 0
        ? toward(joint[step], across, random.between(16, 40) * scale)
        : toward(joint[step], DOWN + 0.25, random.between(4, 16)),
    );
  }
  return joint;
}

const joints: Texture = (random, plan, plate, amount) => {
  const { relief, rock, seen, quiet } = plan;
  const onEdge = ({ x, y, index }: Spot): number =>
    relief.crag[indexAt(x + 5, y)] === relief.crag[index]
      ? 0
      : seen[index] * (0.7 - 0.6 * quiet[index]);
  for (const spot of scatterSpots(random, plan, AREA_PER.joint / amount, onEdge)) {
    const deposit = onCrag(random, plan, spot.index, plate);
    const joint = jointFrom(random, plan, spot);
    stroke(random, deposit, curve(joint, 0.1), {
      width: rock.line * random.between(0.6, 1.2),
      ink: random.between(0.7, 1.7),
      dry: 0.45,
      pulse: 1,
      pressure: PRESSURE.nail,
    });
    const shadow = { width: 14 * plan.scale, ink: random.between(0.2, 0.5), dry: 0.6 };
    stroke(random, deposit, shift(joint, 0, 6), { ...shadow, pressure: PRESSURE.axe });
  }
};

const woods: Texture = (random, plan, plate, amount) => {
  const seed = noiseSeed(random);
  const wooded = ({ x, y, index }: Spot): number =>
    smooth(0.08, 0.6, plan.tone[index]) * smooth(-0.35, 0.4, noise(x / 120 + seed, y / 120));
  for (const spot of scatterSpots(random, plan, AREA_PER.woodDot / amount, wooded)) {
    dot(
      random,
      into(plate),
      { x: spot.x, y: spot.y - 3 },
      {
        size: random.between(4, 9),
        ink: random.between(0.2, 0.9),
        angle: random.spread(0.13),
        wet: random.between(0.6, 2),
        stretch: 2.2,
      },
    );
  }
};

const TEXTURES: [name: keyof Textures, lay: Texture][] = [
  ['raindrop', raindrop],
  ['hemp', hemp],
  ['rubbing', rubbing],
  ['axe', axe],
  ['joints', joints],
  ['woods', woods],
];

export function layTextures(random: Random, plan: Plan): Plate {
  const plate = newPlate();
  for (const [name, lay] of TEXTURES) {
    const amount = plan.rock[name];
    if (amount) lay(random.fork(name), plan, plate, amount);
  }
  bleed(random, plate, plan.relief.box, { radius: 2, dampness: plan.rock.dampness * 0.5 });
  return plate;
}
