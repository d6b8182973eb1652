import { stroke } from '../../ink/brush';
import { into } from '../../ink/deposit';
import { distanceBetween, type Point } from '../../ink/geometry';
import { bodyOn } from '../../ink/marks';
import { clamp, mix, smooth, times } from '../../ink/numbers';
import { levelnessAlong, pointAlong } from '../../ink/path';
import { PRESSURE } from '../../ink/pressure';
import { fillShape, outlineBetween } from '../../ink/shape';
import { type Hand, mottled } from '../hand';
import { type Bark, BARKS, paintBark } from './bark';
import { girthAt, type Limb, onLimb } from './limb';

/** In pixels. */
const GIRTHS = {
  /** Thicker wood has two edges with bark between. */
  outlined: 10,
  /** Thinner wood is one line. */
  solid: 6,
  /** Thinner wood may have shed its snow. */
  snowy: 4,
};

interface Stretch {
  from: number;
  to: number;
}

function whereThinsTo({ girth, tipGirth }: Limb, width: number): number {
  return clamp((girth - width) / (girth - tipGirth));
}

function lineOn(limb: Limb, { from, to }: Stretch, across: number): Point[] {
  const steps = Math.max(2, Math.round(((to - from) * limb.length) / 3));
  return times(steps + 1, (step) => onLimb(limb, mix(from, to, step / steps), across));
}

function isInside(limb: Limb, point: Point): boolean {
  const last = limb.spine.length - 1;
  return limb.spine.some(
    (center, step) => distanceBetween(center, point) < girthAt(limb, step / last) * 0.4,
  );
}

/** Thin wood in one stroke. Where it continues outlined wood, it swells from between the edges. */
function drawThinWood({ random, line, tone }: Hand, limb: Limb): void {
  const from = whereThinsTo(limb, GIRTHS.outlined);
  if (from === 1) return;
  const width = girthAt(limb, from);
  const entry = from > 0 ? 0.25 : 1;
  stroke(random, line, lineOn(limb, { from, to: 1 }, 0), {
    width,
    ink: tone * (width > 3 ? random.between(1.2, 1.9) : random.between(0.6, 1.7)),
    pressure: (along) =>
      (girthAt(limb, mix(from, 1, along)) / width) * mix(entry, 1, smooth(0, 0.3, along)),
    dry: width > 4 ? 0.4 : 0.15,
    side: 0.35,
    pulse: 0.6,
  });
}

function reserveBody({ sheet, misted, shade, tone }: Hand, limb: Limb, bark: Bark): void {
  const stretch = { from: 0, to: whereThinsTo(limb, GIRTHS.solid) };
  const outline = outlineBetween(lineOn(limb, stretch, -1), lineOn(limb, stretch, 1));
  fillShape(misted(bodyOn(sheet)), outline);
  fillShape(misted(mottled(into(sheet.ochre))), outline, BARKS[bark].ochre);
  fillShape(shade, outline, 0.09 * tone);
}

/** A limb's outlined part, cut into overlapping stretches of about one breath of the brush. */
function breathsOf({ random }: Hand, limb: Limb): Stretch[] {
  const end = whereThinsTo(limb, GIRTHS.solid);
  const breaths: Stretch[] = [];
  for (let from = 0; from < end;) {
    const run = (random.between(30, 80) + limb.girth) / limb.length;
    breaths.push({ from, to: Math.min(end, from + run) });
    from += run * 0.82;
  }
  return breaths;
}

/** A dry brush down the shaded side, heavier as the wood thins. */
function shadeBody(hand: Hand, limb: Limb, bark: Bark): void {
  const { random, shade, tone } = hand;
  for (const breath of times(3, () => breathsOf(hand, limb)).flat()) {
    const girth = girthAt(limb, breath.to);
    const across = random.pick([0.5, 0.5, 0.2, -0.2, -0.55]);
    stroke(random, shade, lineOn(limb, breath, across), {
      width: girth * random.between(0.35, 0.62),
      ink: tone * BARKS[bark].rub * random.between(0.2, 1.05) * (1 + smooth(22, 6, girth)),
      dry: random.between(0.35, 0.8),
      pulse: 0.6,
      side: -Math.sign(across) * 0.7,
      pressure: breath.from === 0 ? PRESSURE.nail : PRESSURE.swell,
    });
  }
}

/** Edges break off where other wood joins, so a fork reads as one body. */
function drawEdge(hand: Hand, limb: Limb, across: number, others: Limb[]): void {
  const { random, line, tone } = hand;
  for (const breath of breathsOf(hand, limb)) {
    const runs: Point[][] = [[]];
    for (const point of lineOn(limb, breath, across * random.between(0.9, 1.03))) {
      if (others.some((other) => isInside(other, point))) runs.push([]);
      else runs[runs.length - 1].push(point);
    }
    const weight = (2 + girthAt(limb, breath.to) * 0.07) * (1 + 0.18 * across);
    for (const run of runs.filter((points) => points.length > 1)) {
      stroke(random, line, run, {
        width: weight * random.between(0.55, 1.35),
        ink: tone * random.between(0.7, 2.2),
        pressure: random.pick([PRESSURE.nail, PRESSURE.even]),
        dry: 0.42,
        pulse: 0.85,
      });
    }
  }
}

/** Snow lies deep on level wood, and slides off what is steep. */
function heapSnow({ random, snow }: Hand, limb: Limb): void {
  const depthAt = (along: number): number => Math.min(12, 2.4 + girthAt(limb, along) * 0.75);
  const ridge = limb.spine.map((_, step) => {
    const along = step / (limb.spine.length - 1);
    const { x, y } = pointAlong(limb.spine, along);
    return { x, y: y - girthAt(limb, along) * 0.42 - depthAt(along) * 0.5 };
  });
  const levelAt = (along: number): number => smooth(0.25, 0.75, levelnessAlong(limb.spine, along));
  const width = depthAt(0);
  const pressure = (along: number): number => (levelAt(along) * depthAt(along)) / width;
  stroke(random, snow, ridge, { width, ink: 1.5, pressure, pulse: 0.9, wet: 0.6, dry: 0.25 });
}

/** Paints limbs as one piece of wood. */
export function paintWood(hand: Hand, limbs: Limb[], bark: Bark): void {
  const thick = limbs.filter((limb) => limb.girth > GIRTHS.outlined);
  const thin = limbs.filter((limb) => !thick.includes(limb));
  for (const limb of thin) if (hand.random.chance(limb.girth / GIRTHS.snowy)) heapSnow(hand, limb);
  for (const limb of thick) reserveBody(hand, limb, bark);
  for (const limb of thick) {
    const others = thick.filter((other) => other !== limb);
    shadeBody(hand, limb, bark);
    paintBark(hand, limb, bark, whereThinsTo(limb, GIRTHS.outlined));
    for (const across of [-1, 1]) drawEdge(hand, limb, across, others);
  }
  for (const limb of thick) heapSnow(hand, limb);
  for (const limb of limbs) drawThinWood(hand, limb);
}
