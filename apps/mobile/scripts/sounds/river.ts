import { randomStream, type Random } from '@mistleaf/almanac/chance/random';

import { bubble, noiseIn, pitchBetween, scatteredTimes, wander } from './parts';
import { inRoom } from './room';
import { mixIn, sampled, silence, type Track } from './track';

/** A place where the water turns over a stone. Pitches are in hertz. */
interface Eddy {
  low: number;
  high: number;
  bubblesPerSecond: number;
  gain: number;
  pan: number;
}

const EDDIES: Eddy[] = [
  { low: 220, high: 520, bubblesPerSecond: 30, gain: 0.55, pan: -0.2 },
  { low: 400, high: 1100, bubblesPerSecond: 160, gain: 0.55, pan: 0.5 },
  { low: 550, high: 1600, bubblesPerSecond: 240, gain: 0.45, pan: -0.6 },
  { low: 1000, high: 2800, bubblesPerSecond: 500, gain: 0.28, pan: 0.15 },
  { low: 2200, high: 6500, bubblesPerSecond: 1100, gain: 0.13, pan: -0.1 },
];

/** Bubbles come in quick gulps, within slow swells. */
function addEddy(track: Track, eddy: Eddy, seconds: number, random: Random): void {
  const gulp = wander(random.between(0.09, 0.2), random);
  const swell = wander(random.between(2, 5), random);
  for (const at of scatteredTimes(seconds, eddy.bubblesPerSecond, random)) {
    if (!random.chance(gulp(at) ** 2 * (0.4 + 0.6 * swell(at)))) continue;
    const sound = bubble(pitchBetween(eddy.low, eddy.high, random), random.between(0.03, 0.14));
    mixIn(track, sound, {
      at,
      gain: eddy.gain * random.between(0.25, 1) ** 3,
      pan: eddy.pan + random.spread(0.12),
    });
  }
}

export function river(seconds: number): Track {
  const random = randomStream('river');
  const track = silence(seconds);
  for (const pan of [-0.8, 0.8]) {
    const rush = noiseIn({ hertz: 480, sharpness: 0.6 }, random);
    const surge = wander(1.7, random);
    mixIn(
      track,
      sampled(seconds, (time) => rush() * (0.6 + 0.4 * surge(time))),
      { gain: 0.4, pan },
    );
  }
  EDDIES.forEach((eddy, at) => addEddy(track, eddy, seconds, random.fork(at)));
  return inRoom(track, { seconds: 0.6, wetness: 0.5 });
}
