import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { DOWN, near, type Point, toward, UP } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { thirst } from '../../ink/paper';
import { headingAlong, type Path, pointAlong } from '../../ink/path';
import { WIDTH } from '../../ink/plate';
import { PRESSURE, taper } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import { fillShape } from '../../ink/shape';
import { dot } from '../../ink/touches';
import { bowed } from '../bowed';
import type { Hand } from '../hand';
import { chalkOf, HUES, pigmentOf } from '../leaves/pigments';
import { turnBetween } from '../wood/limb';

/** Each petal's angle from upright in radians, from the back of the flower to its front. */
const STAGES = {
  bud: [-0.14, 0.14, 0],
  opening: [-0.3, 0.34, 1.25, -0.1, 0.12],
  open: [0.15, -0.4, 0.7, -1, 1.55, 0.4, -0.15],
  blown: [-0.2, 0.45, -0.85, 1.2, -1.7, 2.5, 0.1],
};

/** A pale petal, flushed toward its point and drawn round with a broken line. */
function drawPetal(hand: Hand, base: Point, heading: number, length: number): void {
  const { random } = hand;
  const rouge = pigmentOf(hand, 'summer', HUES.rouge);
  const cup = turnBetween(heading, UP) * random.between(0.1, 0.6);
  const rib = bowed(base, { heading: heading - cup * 0.5, bend: cup + random.spread(0.2), length });
  const tip = pointAlong(rib, 1);
  const edges = [UP, DOWN].map((side) => {
    const belly = length * random.between(0.14, 0.3);
    return rib.map((point, step) =>
      toward(point, heading + side, belly * Math.sin((Math.PI * step) / (rib.length - 1))),
    );
  });
  const outline = [...edges[0], ...[...edges[1]].reverse()];
  const flushed: Deposit = (index, amount) => {
    const fromTip = Math.hypot((index % WIDTH) - tip.x, index / WIDTH - tip.y) / length;
    rouge(index, amount * Math.exp(-3 * fromTip + 0.2 * thirst[index]));
  };
  fillShape(chalkOf(hand, 'summer'), outline, 1.8);
  fillShape(flushed, outline, random.between(0.6, 1.8));
  for (const edge of edges) {
    const brush = {
      width: 1 + length * random.between(0.015, 0.05),
      ink: random.between(0.6, 1.6),
    };
    stroke(random, rouge, edge.reverse(), {
      ...brush,
      pressure: PRESSURE.nail,
      runOut: 0.6,
      pulse: 0.8,
    });
  }
}

/** A summer flower, anywhere from bud to blown, on the top of its stalk. */
export function drawLotusFlower(hand: Hand, base: Point, size: number): void {
  const { random } = hand;
  const tilt = UP + random.spread(0.3);
  const mirror = random.sign();
  for (const splay of random.pick(Object.values(STAGES))) {
    const heading = tilt + mirror * splay * random.between(0.8, 1.2);
    drawPetal(hand, near(random, base, size * 0.04), heading, size * random.between(0.8, 1.15));
  }
}

/** A seed head on the end of a stalk, seen from the side. */
export function drawPod(random: Random, pigment: Deposit, stalk: Path, size: number): void {
  const base = pointAlong(stalk, 1);
  const heading = headingAlong(stalk, 1);
  times(5, (rib) => {
    const splay = (rib - 2) * 0.24 + random.spread(0.04);
    const lip = toward(base, heading + splay, size * random.between(0.92, 1.08));
    const brush = {
      width: size * 0.1,
      ink: random.between(0.5, 1.2),
      pressure: taper(3),
      dry: 0.3,
    };
    stroke(random, pigment, [base, lip], brush);
    dot(random, pigment, toward(lip, heading, size * 0.16), {
      size: size * 0.14,
      ink: 2.2,
      wet: 0,
    });
  });
}
