/** Samples a second. */
export const RATE = 44_100;

export interface Track {
  left: Float32Array;
  right: Float32Array;
}

interface Placement {
  /** In seconds. */
  at?: number;
  gain: number;
  /** From −1 at the left to 1 at the right. */
  pan?: number;
}

export function silence(seconds: number): Track {
  const length = Math.round(seconds * RATE);
  return { left: new Float32Array(length), right: new Float32Array(length) };
}

/** The samples of a function of time, called in order. */
export function sampled(seconds: number, valueAt: (time: number) => number): Float32Array {
  return new Float32Array(Math.round(seconds * RATE)).map((_, at) => valueAt(at / RATE));
}

export function mixIn(
  track: Track,
  sound: Float32Array,
  { at = 0, gain, pan = 0 }: Placement,
): void {
  const start = Math.round(at * RATE);
  const angle = ((pan + 1) * Math.PI) / 4;
  const [toLeft, toRight] = [gain * Math.cos(angle), gain * Math.sin(angle)];
  const length = Math.min(sound.length, track.left.length - start);
  for (let sample = 0; sample < length; sample++) {
    track.left[start + sample] += sound[sample] * toLeft;
    track.right[start + sample] += sound[sample] * toRight;
  }
}

export function faded({ left, right }: Track, seconds: { in: number; out: number }): Track {
  function fade(value: number, at: number): number {
    const share = Math.min(1, at / RATE / seconds.in, (left.length - at) / RATE / seconds.out);
    return value * Math.sin((share * Math.PI) / 2) ** 2;
  }
  return { left: left.map(fade), right: right.map(fade) };
}
