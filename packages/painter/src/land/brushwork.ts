import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import type { Deposit } from '../ink/deposit';
import { pointBetween, toward } from '../ink/geometry';
import { lengthOf, type Path, pointAlong, resample, shift } from '../ink/path';
import { PRESSURE } from '../ink/pressure';
import { axeCut } from '../ink/touches';

interface Line {
  /** In pixels. */
  width: number;
  ink: number;
  dry?: number;
}

/** A long line drawn in several breaths, each with its own load of ink. */
export function drawInBreaths(random: Random, deposit: Deposit, path: Path, line: Line): void {
  if (path.length < 2) return;
  const { width, ink, dry = 0.25 } = line;
  const points = resample(path, 3);
  for (let from = 0; from < points.length - 3;) {
    const count = Math.round(random.between(10, 28) + width * 2);
    const breath = points.slice(from, from + count);
    from += count - Math.round(random.between(0, 4));
    if (random.chance(0.07)) continue;
    stroke(random, deposit, shift(breath, random.spread(width * 0.2), random.spread(width * 0.2)), {
      width: width * random.between(0.5, 1.5),
      ink: ink * random.between(0.35, 1.25),
      pressure: random.chance(0.6) ? PRESSURE.nail : PRESSURE.swell,
      dry: dry + random.spread(0.06),
      runOut: 0.3,
      pulse: 0.7,
      side: random.spread(0.3),
    });
  }
}

interface Cuts {
  /** The usual width and length of a cut, in pixels. */
  width: number;
  length: number;
  /** One wrist makes every cut, so all fall this way. Mixed directions read as hatching. */
  angle: number;
  ink: number;
}

/** A row of axe cuts hung from a brow: a wet one, and often a darker, drier one within it. */
export function hangCuts(random: Random, deposit: Deposit, brow: Path, cuts: Cuts): void {
  const origin = { x: 0, y: 0 };
  const browLength = lengthOf(brow);
  for (let share = 0; share < 1;) {
    const step = (cuts.width * random.between(0.6, 1.4)) / browLength;
    const [heel, tip] = [pointAlong(brow, share), pointAlong(brow, share + step)];
    const length = cuts.length * random.between(0.5, 1.2);
    share += step * 0.7;
    const drag = toward(origin, cuts.angle + random.spread(0.06), length * 1.35);
    axeCut(random, deposit, {
      tip,
      heel,
      drag,
      ink: cuts.ink * random.between(0.15, 0.45),
      dry: 0.08,
    });
    if (random.chance(0.45)) continue;
    axeCut(random, deposit, {
      tip,
      heel: pointBetween(tip, heel, random.between(0.5, 1)),
      drag: toward(origin, cuts.angle + random.spread(0.1), length * 0.75),
      ink: cuts.ink * random.between(0.4, 1.2),
      dry: 0.34,
    });
  }
}
