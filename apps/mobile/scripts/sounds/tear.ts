import { randomStream } from '@mistleaf/almanac/chance/random';

import { noiseIn, pitchBetween, scatteredTimes, tap, wander } from './parts';
import { mixIn, sampled, silence, type Track } from './track';

const RIP_SECONDS = 0.45;
const WHOLE_SECONDS = 0.8;
const FIBRES_PER_SECOND = 1100;

/** Fibres snap in uneven runs from right to left, and the freed sheet stirs the air. */
export function tear(): Track {
  const random = randomStream('tear');
  const track = silence(WHOLE_SECONDS);
  const run = wander(0.018, random);
  for (const at of scatteredTimes(RIP_SECONDS, FIBRES_PER_SECOND, random)) {
    const along = at / RIP_SECONDS;
    const hertz = pitchBetween(700, 5000, random) * (1 + 0.6 * along);
    const gain = (0.4 + 0.6 * along) * run(at) * random.between(0.2, 1) ** 2;
    mixIn(track, tap({ hertz, sharpness: 1.6 }, 0.008, random), { at, gain, pan: 0.5 - along });
  }
  const air = noiseIn({ hertz: 900, sharpness: 0.6 }, random);
  const swish = sampled(
    WHOLE_SECONDS,
    (time) => air() * Math.sin((Math.PI * time) / WHOLE_SECONDS) ** 3,
  );
  mixIn(track, swish, { gain: 0.14, pan: -0.3 });
  return track;
}
