import { randomStream, type Random } from '@mistleaf/almanac/chance/random';

import { bubble, noiseIn, pitchBetween, scatteredTimes, tap, wander } from './parts';
import { inRoom } from './room';
import { mixIn, sampled, silence, type Track } from './track';

/** What the drops land on, from far to near. Pitches are in hertz, and `ring` is in seconds. */
const SURFACES = [
  { name: 'grass', low: 1800, high: 7500, ring: 0.008, sharpness: 1.5, perSecond: 420, gain: 0.22 },
  { name: 'leaves', low: 700, high: 2800, ring: 0.025, sharpness: 3, perSecond: 34, gain: 0.75 },
  { name: 'lotus', low: 260, high: 700, ring: 0.06, sharpness: 6, perSecond: 2.5, gain: 2.2 },
];

/** Places where the eaves drip into a puddle, each at its own pace. */
const DRIPS = [
  { hertz: 1150, secondsApart: 1.9, gain: 0.26, pan: -0.55 },
  { hertz: 780, secondsApart: 3.1, gain: 0.24, pan: 0.6 },
  { hertz: 1700, secondsApart: 4.3, gain: 0.18, pan: 0.1 },
];

function addDrips(track: Track, seconds: number, random: Random): void {
  for (const { hertz, secondsApart, gain, pan } of DRIPS) {
    for (let at = secondsApart; at < seconds; at += secondsApart * random.between(0.7, 1.3)) {
      const plink = bubble(hertz * random.between(0.85, 1.2), 0.12);
      mixIn(track, plink, { at, gain: gain * random.between(0.6, 1), pan });
    }
  }
}

export function rain(seconds: number): Track {
  const random = randomStream('rain');
  const track = silence(seconds);
  const gust = wander(6, random);
  const heaviness = (time: number): number => 0.6 + 0.4 * gust(time);

  for (const pan of [-1, 1]) {
    const farRain = noiseIn({ hertz: 1300, sharpness: 0.35 }, random);
    mixIn(
      track,
      sampled(seconds, (time) => farRain() * heaviness(time)),
      { gain: 0.3, pan },
    );
  }
  for (const { low, high, ring, sharpness, perSecond, gain } of SURFACES) {
    for (const at of scatteredTimes(seconds, perSecond, random)) {
      const drop = tap({ hertz: pitchBetween(low, high, random), sharpness }, ring, random);
      const force = heaviness(at) * random.between(0.3, 1) ** 2;
      mixIn(track, drop, { at, gain: gain * force, pan: random.between(-0.9, 0.9) });
    }
  }
  addDrips(track, seconds, random);
  return inRoom(track, { seconds: 0.9, wetness: 0.6 });
}
