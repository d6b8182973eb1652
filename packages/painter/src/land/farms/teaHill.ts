import { stroke } from '../../ink/brush';
import { into, scaled, together, veiled } from '../../ink/deposit';
import { near } from '../../ink/geometry';
import { foliageOn, inkOn, snowOn } from '../../ink/marks';
import { noise } from '../../ink/noise';
import { clamp } from '../../ink/numbers';
import { type Path, resample, shift } from '../../ink/path';
import { indexAt, type Plate } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import type { Random } from '../../ink/random';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import type { ElementBase } from '../../scenes/element';
import { type BonelessHill, raise } from '../hills/boneless';
import { touchAt } from '../touch';
import { levelRows } from './rows';

/** A rounded hill, ringed with clipped hedges of tea. */
export interface TeaHill extends ElementBase<'teaHill'>, BonelessHill {
  /** From one hedge to the next, in pixels. */
  step: number;
}

interface Hedge {
  path: Path;
  /** In pixels. */
  height: number;
  ink: number;
}

/** Tea is evergreen, so only its tips change. */
const TIPS = { spring: '#a3b768', summer: '#4a7355', autumn: '#a79a45' };

function paintHedge(sheet: Sheet, random: Random, { path, height, ink }: Hedge, body: Plate): void {
  const wash = together(
    inkOn(sheet, 0.5),
    scaled(into(sheet.indigo), 0.3),
    scaled(into(sheet.turf), 0.4),
  );
  const [pen, tips] = [inkOn(sheet, 0.8), foliageOn(sheet, TIPS)];
  for (const { x, y } of resample(path, height * 0.55)) {
    const vigor = clamp(0.8 + 1.1 * noise(x / 190, y / 150), 0.15, 1.3);
    const strength = ink * vigor * body[indexAt(x, y + height / 2)];
    if (strength < 0.02) continue;
    dot(random, wash, near(random, { x, y }, height * 0.08), {
      size: height * random.between(0.65, 1.25),
      ink: strength * random.between(0.18, 0.4),
      wet: 1.6,
      stretch: 1.3,
    });
    for (let count = 3; count > 0; count--) {
      const leaf = {
        size: 1.5 + height * random.between(0.08, 0.2),
        ink: strength * random.between(0.4, 1.4),
        angle: random.spread(0.5),
      };
      dot(
        random,
        pen,
        near(random, { x, y: y + height * 0.28 }, height * 0.3, height * 0.14),
        leaf,
      );
      if (random.chance(0.5))
        dot(
          random,
          tips,
          near(random, { x, y: y - height * 0.25 }, height * 0.3, height * 0.12),
          leaf,
        );
    }
  }
  const cap = { width: height * 0.7, ink: 1.5, pressure: PRESSURE.even, pulse: 0.5 };
  stroke(random, veiled(snowOn(sheet), body), shift(path, 0, -height * 0.25), cap);
}

export function paintTeaHill(sheet: Sheet, hill: TeaHill, random: Random): void {
  const { ink } = touchAt(hill);
  const { lobe, body } = raise(sheet, random, hill, 0.04);
  fillShape(veiled(together(inkOn(sheet, 0), into(sheet.ochre)), body), lobe.ridge, 0.07 * ink);
  for (const row of levelRows(random, lobe, hill.step)) {
    const points = resample(row, hill.step / 3);
    for (let from = 0; from < points.length - 2;) {
      const to = from + Math.round(random.between(14, 60));
      paintHedge(
        sheet,
        random,
        {
          path: points.slice(from, to),
          height: hill.step * 0.56,
          ink: ink * random.between(0.75, 1.2),
        },
        body,
      );
      from = to + 2;
    }
  }
}
