import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, veiled } from '../../ink/deposit';
import { DOWN, near, type Point, toward } from '../../ink/geometry';
import { inkOn } from '../../ink/marks';
import { noise } from '../../ink/noise';
import { mix, smooth, times } from '../../ink/numbers';
import { curve, lengthOf, type Path, pointAlong, roughen, topOf } from '../../ink/path';
import { type Box, HEIGHT, indexAt, type Plate, WIDTH } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { drawInBreaths } from '../brushwork';
import { dotMoss, drawRidgePine, paintBush } from '../scrub';
import type { Touch } from '../touch';

/** A rib of land that runs down from the crest, towards the left (-1) or the right (1). */
interface Spur {
  path: Path;
  side: number;
}

/** The bones of a range. */
interface Skeleton {
  crest: Path;
  spurs: Spur[];
  /** Pixels between one spur and the next. */
  spacing: number;
}

/** Pixels between the points of a crest. */
const STEP = 6;
/** The spacing of spurs that suits a brush of scale 1, in pixels. */
const USUAL_SPACING = 130;

function crestOf(insets: Plate, box: Box): Path {
  return times((box.right - box.left) / STEP, (step) => {
    const x = box.left + step * STEP;
    let y = box.top;
    while (y < box.bottom && insets[indexAt(x, y)] < 0) y++;
    return { x, y };
  }).filter(({ y }) => y < box.bottom);
}

/** It drops and shelves by turns. */
function spurFrom(random: Random, head: Point, side: number, size: number): Spur {
  const joints = [head];
  for (let step = 0, steps = random.between(4, 7); step < steps; step++) {
    const slant = step % 2 === 0 ? random.between(-0.1, 0.45) : random.between(0.6, 1.1);
    joints.push(toward(joints[step], DOWN - side * slant, size * random.between(0.3, 0.7)));
  }
  return { path: curve(roughen(random, joints, { amount: 0.1, grain: 20 })), side };
}

export function skeletonOf(random: Random, insets: Plate, box: Box, spacing: number): Skeleton {
  const crest = crestOf(insets, box);
  const count = Math.round((box.right - box.left) / spacing);
  const spurs = times(count, (place) => {
    const share = (place + random.between(0.1, 0.9)) / count;
    const fall = pointAlong(crest, share + 0.1).y - pointAlong(crest, share - 0.1).y;
    const size = spacing * random.between(0.6, 1.5);
    return spurFrom(random, pointAlong(crest, share), fall > 0 ? 1 : -1, size);
  });
  const branches = spurs
    .filter(() => random.chance(0.6))
    .map(({ path, side }) =>
      spurFrom(random, pointAlong(path, random.between(0, 0.55)), -side, spacing * 0.7),
    );
  return { crest, spurs: [...spurs, ...branches], spacing };
}

/** Darkens one row of the gully beyond a spur's edge, and lightens the spur's own back. */
function shadeRow(tone: Plate, edge: Point, reach: number, strength: number): void {
  const right = Math.min(WIDTH, edge.x + 4 * Math.abs(reach));
  for (let x = Math.max(0, Math.floor(edge.x - 4 * Math.abs(reach))); x < right; x++) {
    const beyond = (x - edge.x) / reach;
    const shade = mix(-0.85, 0.9, smooth(-0.04, 0.04, beyond));
    tone[indexAt(x, edge.y)] *= 1 + strength * shade * Math.exp(-Math.abs(beyond));
  }
}

export function shadeGullies(tone: Plate, { spurs, spacing }: Skeleton): void {
  for (const { path, side } of spurs) {
    let y = Math.floor(path[0].y);
    for (let share = 0; share < 1; share += 0.002) {
      const edge = pointAlong(path, share);
      const strength = smooth(0, 0.15, share) * smooth(1, 0.65, share);
      for (; y < Math.min(edge.y, HEIGHT); y++) {
        shadeRow(tone, { x: edge.x, y }, side * spacing * 0.36, strength);
      }
    }
  }
}

/** Slack threads that peel off an edge and hang down the slope, like the veins of a lotus leaf. */
function combVeins(random: Random, pen: Deposit, { path, side }: Spur, touch: Touch): void {
  const { ink, scale } = touch;
  for (let count = lengthOf(path) / (13 * scale); count > 0; count--) {
    const { x, y } = pointAlong(path, random.between(0, 0.9));
    const vein = [{ x, y: y + 70 * scale * random.between(0.2, 1) ** 2 }];
    const run = random.between(12, 32) * scale;
    for (let step = 0; step < 4; step++) {
      vein.push(toward(vein[step], DOWN - side * (0.25 + 0.14 * step) + random.spread(0.16), run));
    }
    const brush = random.chance(0.4)
      ? { width: random.between(14, 30) * scale, dry: 0.75 }
      : { width: random.between(1.8, 4.2) * scale, dry: 0.42 };
    stroke(random, pen, curve(vein), { ...brush, ink: ink * random.between(0.3, 1), pulse: 0.8 });
  }
}

/** Woods gather in knots along an edge: moss dots, with pines and bushes standing out of them. */
function plantWoods(sheet: Sheet, random: Random, edge: Path, seen: Plate, touch: Touch): void {
  const { scale } = touch;
  const pen = inkOn(sheet, 0.8);
  for (let count = lengthOf(edge) / (9 * scale); count > 0; count--) {
    const { x, y } = pointAlong(edge, random.between(0, 1));
    const ink = touch.ink * seen[indexAt(x, y)];
    const fertility = noise(x / (110 * scale), y / 90);
    if (ink < 0.1 || !random.chance(0.1 + smooth(-0.1, 0.35, fertility))) continue;
    const foot = near(random, { x, y: y + 7 * scale }, 3 * scale);
    dotMoss(random, pen, foot, { size: 2 + 5 * scale, ink: 2.4 * ink, count: 6 });
    if (fertility < 0.1) continue;
    const shade = { size: random.between(14, 34) * scale, ink: 0.4 * ink, wet: 3 };
    dot(random, veiled(inkOn(sheet, 0.2), sheet.solid), { x, y: y + shade.size * 0.6 }, shade);
    const size = random.between(22, 52) * scale;
    if (random.chance(0.4)) {
      drawRidgePine(random, pen, foot, { size, ink: 2.6 * ink });
    } else if (random.chance(0.3)) {
      paintBush(sheet, random, foot, { size: size * 0.8, ink: Math.sqrt(ink) });
    }
  }
}

function flanksOf(crest: Path): Spur[] {
  const top = topOf(crest);
  const summit = crest.findIndex(({ y }) => y === top);
  return [
    { path: crest.slice(0, summit), side: -1 },
    { path: crest.slice(summit), side: 1 },
  ];
}

/** Draws a range's bones over its wash. `seen` is what the mist lets through. */
export function drawSkeleton(
  sheet: Sheet,
  random: Random,
  { crest, spurs, spacing }: Skeleton,
  { ink, seen }: { ink: number; seen: Plate },
): void {
  const touch = { ink, scale: spacing / USUAL_SPACING };
  const pen = veiled(inkOn(sheet, 0.8), seen);
  const onSlope = veiled(pen, sheet.solid);
  const line = { width: 1.5 + 3 * touch.scale, ink: 2.4 * ink, dry: 0.42 };
  drawInBreaths(random, pen, crest, line);
  for (const flank of flanksOf(crest)) combVeins(random, onSlope, flank, touch);
  for (const spur of spurs) {
    drawInBreaths(random, onSlope, spur.path, line);
    combVeins(random, onSlope, spur, touch);
    plantWoods(sheet, random, spur.path.slice(0, spur.path.length * 0.4), seen, touch);
  }
  plantWoods(sheet, random, crest, seen, touch);
}
