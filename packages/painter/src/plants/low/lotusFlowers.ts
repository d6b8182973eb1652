import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { type Point, toward, UP } from '../../ink/geometry';
import { mix, times } from '../../ink/numbers';
import { curve, headingAlong, type Path, pointAlong } from '../../ink/path';
import { WIDTH } from '../../ink/plate';
import { taper } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import { fillShape } from '../../ink/shape';
import { dot } from '../../ink/touches';
import type { Hand } from '../hand';
import { chalkOf, HUES, pigmentOf } from '../leaves/pigments';
import { turnBetween } from '../wood/limb';

/** Each petal's angle from upright in radians, from the back of the flower to its front. */
const PETALS = {
  open: [-0.25, 0.3, -0.75, 0.8, -1.65, 1.5, -1.1, 1.05, -0.42, 0.45, 0],
  bud: [-0.14, 0.14, 0],
};

/** A pale petal, flushed toward its point and drawn round with a fine line. */
function drawPetal(hand: Hand, base: Point, angle: number, length: number): void {
  const { random } = hand;
  const rouge = pigmentOf(hand, 'summer', HUES.rouge);
  const tip = toward(base, angle + turnBetween(angle, UP) * 0.12, length);
  const edges = [-0.55, 0.55].map((bulge) =>
    curve([
      base,
      toward(base, angle + bulge * 1.3, length * 0.35),
      toward(base, angle + bulge * 0.65, length * 0.75),
      tip,
    ]),
  );
  const outline = [...edges[0], ...[...edges[1]].reverse()];
  const flushed: Deposit = (index, amount) => {
    const fromTip = Math.hypot((index % WIDTH) - tip.x, index / WIDTH - tip.y) / length;
    rouge(index, amount * Math.exp(-3.2 * fromTip));
  };
  fillShape(chalkOf(hand, 'summer'), outline, 2);
  fillShape(flushed, outline, 1.1);
  for (const edge of edges) {
    stroke(random, rouge, edge, { width: 0.9 + length * 0.016, ink: 1.2, pulse: 0.7 });
  }
}

/** A summer flower, or a bud, on the top of its stalk. */
export function drawLotusFlower(hand: Hand, base: Point, size: number): void {
  const { random } = hand;
  const tilt = UP + random.spread(0.22);
  const isOpen = random.chance(0.72);
  const petals = isOpen ? PETALS.open : PETALS.bud;
  petals.forEach((splay, turn) => {
    const length = size * (isOpen ? mix(1.08, 0.78, turn / petals.length) : 0.75);
    drawPetal(
      hand,
      base,
      tilt + splay * random.between(0.85, 1.15),
      length * random.between(0.92, 1.08),
    );
  });
}

/** A seed head on the end of a stalk, seen from the side. */
export function drawPod(random: Random, pigment: Deposit, stalk: Path, size: number): void {
  const base = pointAlong(stalk, 1);
  const heading = headingAlong(stalk, 1);
  times(5, (rib) => {
    const splay = (rib - 2) * 0.24;
    const lip = toward(base, heading + splay, size / Math.cos(splay));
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
