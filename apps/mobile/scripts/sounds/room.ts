import { RATE, type Track } from './track';

/** In samples. No two share a factor, so that their echoes never line up into a ring. */
const ECHO_DELAYS = [1433, 1601, 1867, 2053, 2251, 2399, 2617, 2833];
const SCATTER_DELAYS = [557, 443, 337, 223];
const RIGHT_EAR_OFFSET = 31;

/** The share of an echo's treble that the walls keep back each time. */
const DULLING = 0.4;

interface Room {
  /** How long the echo takes to fall by 60 dB. */
  seconds: number;
  wetness: number;
}

function echo(dry: Float32Array, delay: number, seconds: number): Float32Array {
  const feedback = 0.001 ** (delay / RATE / seconds);
  const out = new Float32Array(dry.length);
  let dulled = 0;
  for (let at = delay; at < dry.length; at++) {
    dulled = out[at - delay] * (1 - DULLING) + dulled * DULLING;
    out[at] = dry[at - delay] + dulled * feedback;
  }
  return out;
}

/** An all-pass filter, which smears separate echoes together. */
function scatter(sound: Float32Array, delay: number): Float32Array {
  const out = new Float32Array(sound.length);
  for (let at = delay; at < sound.length; at++) {
    out[at] = sound[at - delay] + 0.5 * (out[at - delay] - sound[at]);
  }
  return out;
}

/** Schroeder's reverberator: parallel echoes, then scattering in series. */
export function inRoom({ left, right }: Track, { seconds, wetness }: Room): Track {
  function hear(dry: Float32Array, offset: number): Float32Array {
    const echoes = ECHO_DELAYS.map((delay) => echo(dry, delay + offset, seconds));
    const summed = echoes.reduce((sum, next) => sum.map((value, at) => value + next[at]));
    const wet = SCATTER_DELAYS.reduce((sound, delay) => scatter(sound, delay + offset), summed);
    return dry.map((value, at) => value + (wet[at] * wetness) / ECHO_DELAYS.length);
  }
  return { left: hear(left, 0), right: hear(right, RIGHT_EAR_OFFSET) };
}
