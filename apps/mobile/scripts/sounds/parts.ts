// The small sounds that water and paper are built from.
import type { Random } from '@mistleaf/almanac/chance/random';

import { RATE, sampled } from './track';

interface Band {
  hertz: number;
  /** The filter's Q: about 0.5 is a broad hiss, and 10 is nearly a note. */
  sharpness: number;
}

/** An endless source of noise in one band, through a state-variable filter. */
export function noiseIn({ hertz, sharpness }: Band, random: Random): () => number {
  const step = Math.tan((Math.PI * hertz) / RATE);
  let bandState = 0;
  let lowState = 0;
  return () => {
    const input = random.between(-1, 1);
    const band = (bandState + step * (input - lowState)) / (1 + step * (step + 1 / sharpness));
    bandState = 2 * band - bandState;
    lowState += 2 * step * band;
    return band;
  };
}

/** A value between 0 and 1 that wanders smoothly, turning about once in `seconds`. */
export function wander(seconds: number, random: Random): (time: number) => number {
  const points = Array.from({ length: 1024 }, () => random.between(0, 1));
  return (time) => {
    const turn = Math.floor(time / seconds);
    const share = (1 - Math.cos((time / seconds - turn) * Math.PI)) / 2;
    return points[turn % points.length] * (1 - share) + points[(turn + 1) % points.length] * share;
  };
}

/** A bubble rings at a pitch set by its size, and the pitch rises as it nears the surface. */
export function bubble(hertz: number, rise: number): Float32Array {
  const decay = 0.043 * hertz + 0.0014 * hertz ** 1.5;
  return sampled(6 / decay, (time) => {
    const phase = 2 * Math.PI * hertz * time * (1 + (rise * decay * time) / 2);
    return Math.sin(phase) * Math.exp(-decay * time) * Math.min(1, time * hertz);
  });
}

/** A short knock of noise: a drop on a leaf, or a fibre snapping. */
export function tap(band: Band, seconds: number, random: Random): Float32Array {
  const noise = noiseIn(band, random);
  return sampled(seconds, (time) => noise() * Math.exp((-6 * time) / seconds));
}

/** A pitch between two others, each octave as likely as the next. */
export function pitchBetween(low: number, high: number, random: Random): number {
  return low * (high / low) ** random.between(0, 1);
}

/** Moments that fall by chance, about `perSecond` of them a second. */
export function scatteredTimes(seconds: number, perSecond: number, random: Random): number[] {
  return Array.from({ length: Math.round(seconds * perSecond) }, () => random.between(0, seconds));
}
