import { stroke } from '../ink/brush';
import type { Deposit } from '../ink/deposit';
import { type Point, toward } from '../ink/geometry';
import { times } from '../ink/numbers';
import { curve, headingAlong, lengthOf, type Path, pointAlong, shift } from '../ink/path';
import { type Box, indexAt, type Plate } from '../ink/plate';
import type { Random } from '../ink/random';

/** A cloud that is already reserved on the paper. */
export interface Billows {
  box: Box;
  thickness: Plate;
  /** The thickness at which its edge lies. */
  edge: number;
  /** The height of a billow, in pixels. */
  size: number;
}

/** Pixels between the points of a line. */
const STEP = 8;
const CURL_STEPS = 9;

function crownOf({ box, thickness, edge }: Billows): Path {
  const crown: Point[] = [];
  for (let x = box.left; x < box.right; x += STEP) {
    let y = box.top;
    while (y < box.bottom && thickness[indexAt(x, y)] < edge) y++;
    if (y < box.bottom) crown.push({ x, y });
  }
  return crown;
}

/** Parts the crown at each notch between two billows. */
function archesOf(crown: Path, size: number): Path[] {
  const arches: Path[] = [];
  let from = 0;
  for (let place = 2; place < crown.length - 2; place++) {
    const sag = crown[place].y - (crown[place - 2].y + crown[place + 2].y) / 2;
    const span = (place - from) * STEP;
    if (span < size * 0.9 || (sag < 3 && span < size * 3)) continue;
    arches.push(crown.slice(from, place + 1));
    from = place;
  }
  return arches;
}

/** Carries a line on, and winds it in under itself. */
function curled(line: Path, radius: number): Path {
  const turn = Math.sign(pointAlong(line, 1).x - line[0].x);
  let heading = headingAlong(line, 1);
  let tip = pointAlong(line, 1);
  const curl = times(CURL_STEPS, (step) => {
    heading += turn * (0.2 + 0.07 * step);
    tip = toward(tip, heading, radius * (0.5 - 0.03 * step));
    return tip;
  });
  return [...line, ...curl];
}

function drawLine(random: Random, pen: Deposit, line: Path, ink: number): void {
  const path = curve(line);
  stroke(random, pen, shift(path, 0, -5), { width: 15, ink: 0.13 * ink, wet: 3, dry: 0.25 });
  stroke(random, pen, path, { width: random.between(2.2, 3.8), ink, dry: 0.34, pulse: 0.7 });
}

/** Outlines a cloud: each billow's arch, some ending in a curl, and paler echoes within it. */
export function drawBillows(random: Random, pen: Deposit, billows: Billows): void {
  const { size } = billows;
  const crown = crownOf(billows);
  for (const arch of archesOf(crown, size)) {
    const downhill = arch[0].y < pointAlong(arch, 1).y ? arch : arch.toReversed();
    const radius = Math.min(lengthOf(arch) * 0.22, size * 0.4);
    const line = random.chance(0.55) ? curled(downhill, radius) : downhill;
    drawLine(random, pen, line, random.between(0.35, 0.7));
  }
  const slack = crown.filter((_, place) => place % 5 === 0);
  for (let count = slack.length / 5 - 1; count > 0; count--) {
    const from = random.between(0, slack.length - 4);
    const drift = slack.slice(from, from + random.between(4, 9));
    const depth = size * random.between(0.5, 1.1);
    for (let echo = 0, echoes = random.between(1, 3); echo < echoes; echo++) {
      const line = shift(drift, random.spread(14), depth + echo * 12);
      drawLine(random, pen, line, random.between(0.12, 0.3));
    }
  }
}
