import type { Random } from '@mistleaf/almanac/chance/random';

import type { Point } from '../ink/geometry';
import { settle } from '../ink/ground';
import type { Sheet } from '../ink/sheet';
import { brushDrawing } from './hand/brushDrawing';
import type { Drawing } from './hand/drawing';
import { type Figure, handFor } from './hand/hand';

export interface StandingFigure extends Figure {
  /** Unless this is false, it drops from `at` to the ground below. */
  settles?: boolean;
}

/** Shares of a figure's size: how far out it bears on the ground, and how deep it may dig in. */
const FOOTING = { reach: 0.25, deepest: 0.1 };

/** On a slope it digs in on the high side, so that the low side does not hang in the air. */
function footingOf(sheet: Sheet, { at, size }: Figure): Point {
  const middle = settle(sheet, at);
  const sides = [-1, 1].map(
    (side) => settle(sheet, { x: at.x + side * FOOTING.reach * size, y: middle.y }).y,
  );
  return { x: at.x, y: Math.min(Math.max(...sides), middle.y + FOOTING.deepest * size) };
}

/** Brushes a drawing with its foot on the ground. */
export function stand(
  sheet: Sheet,
  figure: StandingFigure,
  random: Random,
  drawing: Drawing,
): void {
  const at = figure.settles === false ? figure.at : footingOf(sheet, figure);
  brushDrawing(handFor(sheet, { ...figure, at }, random), drawing);
}
