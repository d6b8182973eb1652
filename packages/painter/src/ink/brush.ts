import type { Random } from '@mistleaf/almanac/chance/random';

import type { Deposit } from './deposit';
import { footprint, traceFootprint, type Track } from './footprint';
import { noise, noiseSeed } from './noise';
import { smooth } from './numbers';
import { thirst, tooth } from './paper';
import { lengthOf, type Path, resample } from './path';
import { PRESSURE, type Pressure } from './pressure';

export interface Brush {
  /** In pixels, at full pressure. */
  width: number;
  /** Optical density: 0.1 is faint, 0.3 pale, 0.7 heavy, 1.5 dense and 3 burnt. */
  ink: number;
  pressure?: Pressure;
  /** 0 is a full brush; at 0.6 half the paper shows; near 1 only a few hairs mark it. */
  dry?: number;
  /** Dryness added by the end of the stroke. */
  runOut?: number;
  /** Pixels of feathering at the edge. A wet stroke also dries with a darker rim. */
  wet?: number;
  /** Laid on its side, -1 to 1: dark and crisp at the tip, pale and broken at the heel. */
  side?: number;
  /** Unsteady pressing and lifting of the wrist, 0 to about 1. */
  pulse?: number;
  /** Starts with a straight cut instead of a round head. */
  squareHead?: boolean;
}

function trackOf(path: Path, length: number, brush: Brush, seed: number): Track {
  const { width, pressure = PRESSURE.swell, pulse = 0.3, wet = 0, side = 0 } = brush;
  const spine = resample(path, Math.min(length / 4, Math.max(2, width / 4)));
  const tremors = length / (11 + width * 1.6);
  const radii = spine.map((_, step) => {
    const along = step / (spine.length - 1);
    return 0.5 * width * pressure(along) * Math.exp(pulse * noise(along * tremors, seed));
  });
  const headSlant = brush.squareHead ? side / 2 : undefined;
  return { spine, radii, margin: 1.5 + wet * 2, headSlant };
}

/** Draws the brush along a path. Ink lands where a loaded bristle meets the paper's tooth. */
export function stroke(random: Random, deposit: Deposit, path: Path, brush: Brush): void {
  const { width, ink, dry = 0, runOut = 0, wet = 0, side = 0 } = brush;
  const seed = noiseSeed(random);
  const length = lengthOf(path);
  if (!(length > 0.01)) return;
  const track = trackOf(path, length, brush, seed);
  traceFootprint(track);

  const softness = 0.65 + wet * 0.4;
  const raggedness = Math.min(0.7, width * 0.16) + wet;
  for (let place = 0; place < footprint.count; place++) {
    const index = footprint.indexes[place];
    const inset = footprint.depth[index] - track.margin + thirst[index] * raggedness;
    if (inset <= -softness) continue;
    const along = footprint.along[index];
    const across = footprint.across[index];
    const bristle =
      0.65 * noise(across * width * 0.2 + seed, (along * length) / 70) +
      0.55 * noise(across * width * 0.06, (along * length) / 38 + seed);
    let cover = smooth(-softness, softness, inset);
    if (dry + runOut > 0) {
      const dryness = dry * (0.55 + 0.6 * along) + runOut * along * along - 0.2 * side * across;
      cover *= smooth(-0.16, 0.16, 0.5 + 0.55 * bristle + 0.25 * tooth[index] - dryness);
    }
    if (wet > 0 && inset < 10) cover *= 1 + 0.45 * Math.exp(-Math.max(inset, 0) / 2);
    const load = (1 + 0.8 * side * across) * (1.18 - 0.5 * along + 0.3 * bristle);
    if (cover * load > 0) deposit(index, ink * cover * load, inset);
  }
}
