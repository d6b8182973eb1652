import type { Random } from '@mistleaf/almanac/chance/random';

import type { Deposit } from '../../ink/deposit';
import { inkOn, landOn } from '../../ink/marks';
import { type Mist, mistVeil } from '../../ink/mist';
import { fractal } from '../../ink/noise';
import { smooth } from '../../ink/numbers';
import { curve, type Path, pointAlong, resample, roughen } from '../../ink/path';
import { boxAround, newPlate, type Plate, pointOf } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import type { Inked } from '../touch';
import { type Lobe, lobeOf } from './lobe';

/** A hill with no outline, whose foot dissolves. */
export interface BonelessHill extends Mist, Inked {
  /** From its left foot, over the top, to its right foot. It is gone by the higher foot. */
  ridge: Path;
}

export interface RaisedHill {
  lobe: Lobe;
  /** How much of the hill shows at each pixel, 0 to 1. */
  body: Plate;
}

/** Clears a place for the hill, and tints it. `roughness` is about 0.1 for earth, 0.2 for stone. */
export function raiseHill(
  sheet: Sheet,
  random: Random,
  hill: BonelessHill,
  roughness: number,
): RaisedHill {
  const lobe = lobeOf(
    resample(
      curve(roughen(random, curve(hill.ridge, 0.12, 1), { amount: roughness, grain: 22 })),
      3,
    ),
  );
  const foot = Math.min(lobe.ridge[0].y, pointAlong(lobe.ridge, 1).y);
  const melting = (foot - lobe.top) * 0.5;
  const veil = mistVeil(random, boxAround(lobe.ridge), hill);
  const body = newPlate();
  const land = landOn(sheet);
  fillShape((index, cover) => {
    const { x, y } = pointOf(index);
    const drift = fractal(x / 170, y / 130);
    body[index] =
      cover * veil[index] * smooth(0, melting, foot - y - melting * 0.3 * (0.7 + drift));
    land(index, Math.min(cover, body[index] * 1.3));
    sheet.indigo[index] += 0.07 * body[index];
    sheet.turf[index] +=
      body[index] ** 2 * Math.max(0, 0.32 + 0.6 * drift) * (1.15 - 0.7 * sheet.distance);
  }, lobe.ridge);
  return { lobe, body };
}

/** Ink that snow covers in drifts. `steepness` draws them out into streaks, as on a cliff. */
export function inkBetweenDrifts(sheet: Sheet, steepness: number): Deposit {
  const pen = inkOn(sheet, 0);
  return (index, amount) => {
    const { x, y } = pointOf(index);
    const drift = fractal(x / 70, y / (50 * steepness));
    pen(index, amount);
    sheet.snowInk[index] += amount * (0.06 + 0.55 * smooth(0.02, 0.14, drift));
  };
}
