import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { into } from '../../ink/deposit';
import { distanceBetween, near } from '../../ink/geometry';
import { clamp, smooth } from '../../ink/numbers';
import { curve, type Path, resample, shift } from '../../ink/path';
import { indexAt, newPlate, type Plate } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import { traceContours } from './edges';
import { onCrag } from './gestures';
import type { Plan } from './plan';

/** A stretch of an edge that one load of the brush can draw. */
interface Breath {
  path: Path;
  /** The pixel at its middle. */
  home: number;
  /** 1 for a contour, less for a crease. */
  weight: number;
  /** The length of the whole edge, in pixels. */
  edgeLength: number;
}

/** `weight` scales the line, and `drawn` is the share of its breaths that the brush takes. */
const CONTOUR = { weight: 1, drawn: 0.9 };
const CREASE = { weight: 0.6, drawn: 0.35 };

/** A line that closes on itself reads as an eye, so only half of it is drawn. */
function opened(piece: Path): Path {
  const gap = distanceBetween(piece[0], piece[piece.length - 1]);
  return gap < piece.length * 0.5 ? piece.slice(0, piece.length / 2) : piece;
}

function breathsOf(
  random: Random,
  plan: Plan,
  edge: Path,
  { weight, drawn }: typeof CONTOUR,
): Breath[] {
  const breaths: Breath[] = [];
  for (let from = 0; from < edge.length - 7;) {
    const length = Math.round(random.between(9, 28) * (plan.rock.line + 1));
    const piece = opened(edge.slice(from, from + length));
    from += Math.round(length * random.between(0.85, 1.1));
    const middle = piece[piece.length >> 1];
    const home = indexAt(middle.x, middle.y);
    // On a quiet face, only the long contours are worth a line.
    const slight = plan.quiet[home] * (1 - weight * smooth(30, 140, edge.length));
    if (!random.chance(drawn * smooth(0.1, 0.6, plan.seen[home]) * (1 - 0.7 * slight))) continue;
    const unsteady = resample(piece, 11).map((point) => near(random, point, 0.8));
    const path = curve(shift(unsteady, random.spread(1.2), random.spread(1.2)), 0.15);
    breaths.push({ path, home, weight, edgeLength: edge.length });
  }
  return breaths;
}

function drawLine(random: Random, plan: Plan, plate: Plate, breath: Breath): void {
  const { line } = plan.rock;
  const { path, home, weight, edgeLength } = breath;
  const importance =
    (0.45 + 0.7 * smooth(20, 200, edgeLength)) * (0.95 + 0.4 * clamp(plan.tone[home]));
  const width = line * weight * importance * random.between(0.75, 1.75);
  stroke(random, into(plate), path, {
    width,
    ink: random.between(1.4, 2.8) * weight * Math.max(1, line / 4.5),
    dry: random.between(0.2, 0.46) + 0.018 * width,
    pulse: 0.85,
    pressure: random.chance(0.6) ? PRESSURE.nail : PRESSURE.swell,
  });
  if (random.chance(0.55)) return;
  // The brush rolls onto its side, and drags the line into the face.
  stroke(random, onCrag(random, plan, home, plate), path, {
    width: line * random.between(3, 7),
    ink: random.between(0.3, 0.8),
    dry: random.between(0.55, 0.8),
    pulse: 0.9,
  });
}

/** Echoes, each drier than the last, repeat a fold inward. */
function drawEchoes(random: Random, plan: Plan, plate: Plate, breath: Breath): void {
  const { path, home, weight, edgeLength } = breath;
  const { line } = plan.rock;
  const inward = plan.relief.right[home] > 0 ? -1 : 1;
  const gap = random.between(1.6, 3.6) * line;
  const count =
    random.between(0, 3.2) * weight * smooth(20, 120, edgeLength) * (1 - 0.4 * plan.quiet[home]);
  for (let echo = 1; echo < count; echo++) {
    const fanned = path.map(({ x, y }, step) => ({
      x: x + inward * gap * echo * (0.7 + (0.6 * step) / path.length),
      y: y + gap * echo * 0.9,
    }));
    stroke(random, onCrag(random, plan, home, plate), fanned, {
      width: line * random.between(0.5, 1),
      ink: random.between(0.5, 1.3) / Math.sqrt(echo),
      dry: 0.38 + 0.07 * echo,
      pulse: 1,
    });
  }
}

/** Traces the relief's edges, and draws them again with a living brush. */
export function layContours(random: Random, plan: Plan): Plate {
  const plate = newPlate();
  const breaths = [
    ...traceContours(plan.relief).flatMap((edge) => breathsOf(random, plan, edge, CONTOUR)),
    ...plan.creases.flatMap((edge) => breathsOf(random, plan, edge, CREASE)),
  ];
  for (const breath of breaths) {
    drawLine(random, plan, plate, breath);
    drawEchoes(random, plan, plate, breath);
  }
  return plate;
}
