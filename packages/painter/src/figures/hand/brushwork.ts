import { type Brush, stroke } from '../../ink/brush';
import { type Deposit, scaled, together } from '../../ink/deposit';
import { near, pointBetween } from '../../ink/geometry';
import { accentOn, inkOn } from '../../ink/marks';
import { clamp, mix, smooth, times } from '../../ink/numbers';
import { thirst } from '../../ink/paper';
import { lengthOf, type Path, pointAlong, resample, shift } from '../../ink/path';
import type { Pressure } from '../../ink/pressure';
import { soak } from '../../ink/wash';
import { BRUSHES, type FigureBrush } from './brushes';
import type { Brushwork, Hatching } from './drawing';
import type { Hand } from './hand';
import { pathOf } from './trace';

/** In pixels. A finer line is painted paler instead, and closer hatching is thinned out. */
const FINEST_LINE = 1.3;
const CLOSEST_HATCHING = 3.2;
/** How far each end of a stroke misses its mark, in units. */
const SLIP = 0.4;
/** The share of a wet stroke's ink that blooms, and how far it can go in units. */
const BLOOM = { share: 0.16, furthest: 0.9 };
/** A large figure is not a small one enlarged: its lines thicken by this power of its scale. */
const LINE_GROWTH = 0.86;
/** Of a brush that names none, 0 to 1. */
const USUAL_WHIM = 0.2;
const STEPS_IN_A_STROKE = 12;

function pressureThrough(widths: number[]): Pressure {
  const widest = Math.max(...widths);
  return (along) => {
    const place = along * (widths.length - 1);
    const step = Math.min(widths.length - 2, Math.floor(place));
    return mix(widths[step], widths[step + 1], smooth(0, 1, place - step)) / widest;
  };
}

function slipped({ random }: Hand, path: Path): Path {
  const [atTouch, atLift] = times(2, () => near(random, { x: 0, y: 0 }, SLIP));
  return path.map((point, step) => {
    const slip = pointBetween(atTouch, atLift, step / (path.length - 1));
    return { x: point.x + slip.x, y: point.y + slip.y };
  });
}

/** Cuts a long line into pieces that overlap here and leave a gap there. */
function inBreaths({ random }: Hand, path: Path, breath = Infinity): Path[] {
  const count = Math.round((lengthOf(path) / breath) * random.between(0.8, 1.2));
  if (count < 2) return [path];
  const line = resample(path, 1);
  return times(count, (piece) => {
    const from = (piece + (piece === 0 ? 0 : random.between(-0.3, 0.05))) / count;
    const to = Math.min(1, (piece + 1 + random.between(0, 0.2)) / count);
    return times(STEPS_IN_A_STROKE + 1, (step) =>
      pointAlong(line, mix(from, to, step / STEPS_IN_A_STROKE)),
    );
  });
}

/** Pale ink creeps out around a wet stroke, and stops at a feathered front. */
function haloOn(deposit: Deposit, ink: number): Deposit {
  return (index, amount) => {
    const reached = smooth(0.08, 0.2, (amount / ink) * (1 + 0.7 * thirst[index]));
    deposit(index, reached * ink * BLOOM.share);
  };
}

function strokeOnDampPaper(
  hand: Hand,
  deposit: Deposit,
  line: Path,
  brush: Brush & FigureBrush,
): void {
  const reach = Math.min((brush.bloom ?? 0) * brush.width, BLOOM.furthest * hand.scale);
  if (reach < 1) return stroke(hand.random, deposit, line, brush);
  soak(haloOn(deposit, brush.ink), { radius: Math.round(reach), dampness: 0.58 }, (wet) =>
    stroke(hand.random, together(wet, scaled(deposit, 1 - BLOOM.share)), line, brush),
  );
}

export function brushLine(hand: Hand, path: Path, { brush: name, width }: Brushwork): void {
  const { sheet, random, scale } = hand;
  const brush: FigureBrush = BRUSHES[name];
  const { whim = USUAL_WHIM, wet = 0 } = brush;
  const deposit = brush.color ? accentOn(sheet, brush.color) : inkOn(sheet, brush.underSnow);
  const modelled = Array.isArray(width);
  const pixels = modelled ? Math.max(...width) * scale : width * scale ** LINE_GROWTH;
  for (const piece of inBreaths(hand, path, brush.breath)) {
    const weight = Math.exp(whim * random.between(-0.9, 0.6));
    const loaded = {
      ...brush,
      width: Math.max(FINEST_LINE, pixels * weight ** 0.3),
      ink: brush.ink * hand.tone * clamp(pixels / FINEST_LINE) * weight,
      wet: wet * clamp(pixels / 9, 0.3, 1.2),
      pressure: modelled ? pressureThrough(width) : brush.pressure,
    };
    strokeOnDampPaper(hand, deposit, slipped(hand, piece).map(hand.place), loaded);
  }
}

/** Brushes a row of strokes, fewer where the figure is too small to keep them apart. */
export function hatch(hand: Hand, hatching: Hatching): void {
  const { random } = hand;
  const { whim = USUAL_WHIM }: FigureBrush = BRUSHES[hatching.brush];
  const [first, last] = [pathOf(hatching.from), pathOf(hatching.to)];
  const span = lengthOf([pointAlong(first, 0.7), pointAlong(last, 0.7)].map(hand.place));
  const count = Math.round(clamp(span / CLOSEST_HATCHING + 1, 2, hatching.count));
  for (let rank = 0; rank < count; rank++) {
    const across = clamp((rank + random.spread(0.3 * whim ** 1.5)) / (count - 1));
    const [lateTouch, earlyLift] = times(2, () => random.between(0, 0.26 * whim ** 2));
    const path = times(STEPS_IN_A_STROKE + 1, (step) => {
      const along = mix(lateTouch, 1 - earlyLift, step / STEPS_IN_A_STROKE);
      return pointBetween(pointAlong(first, along), pointAlong(last, along), across);
    });
    brushLine(hand, shift(path, 0, random.spread(whim ** 2)), hatching);
  }
}
