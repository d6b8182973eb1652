import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../ink/brush';
import { mix } from '../ink/numbers';
import { curve, type Path, shift } from '../ink/path';
import type { Sheet } from '../ink/sheet';
import { soak } from '../ink/wash';
import type { ElementBase } from '../scenes/element';
import { seaInkOn } from './surface';

/** A few strokes of the broadest brush: a run of dark water, or the rain cloud over it. */
export interface Sweeps extends ElementBase<'sweeps'> {
  /** Each from where the brush lands to where it runs dry. */
  paths: Path[];
  /** In pixels. */
  width: number;
  /** 0.1 is a breath, and 0.6 is heavy. */
  ink: number;
  /** At 0 the paper glitters through the bristles, and at 1 the stroke runs into a cloud. */
  wetness: number;
}

export function paintSweeps(sheet: Sheet, sweeps: Sweeps, random: Random): void {
  const { paths, ink, wetness } = sweeps;
  const dampness = { radius: Math.round(mix(3, 16, wetness)), dampness: mix(0.25, 0.72, wetness) };
  soak(seaInkOn(sheet), dampness, (wet) => {
    for (const path of paths.map((drawn) => curve(drawn, 0.25, 3))) {
      const width = sweeps.width * random.between(0.75, 1.2);
      const brush = {
        dry: mix(0.5, 0.1, wetness),
        runOut: 0.45,
        wet: mix(0.5, 5, wetness),
        pulse: 0.4,
      };
      stroke(random, wet, shift(path, 0, width * 0.3), {
        ...brush,
        width: width * 1.6,
        ink: ink * 0.25,
        wet: 4,
      });
      stroke(random, wet, path, { ...brush, width, ink, side: random.sign() * 0.8 });
    }
  });
}
