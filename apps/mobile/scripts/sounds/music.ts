import { randomStream } from '@mistleaf/almanac/chance/random';

import { tap } from './parts';
import { inRoom } from './room';
import { mixIn, RATE, sampled, silence, type Track } from './track';

/** The pentatonic scale, in semitones above its root of D. */
const SCALE = [0, 2, 4, 7, 9];
const ROOT_HERTZ = 146.83;
const BEAT_SECONDS = 1.05;
const FIRST_NOTE_SECONDS = 2;
const PARTIALS = Array.from({ length: 14 }, (_, at) => at + 1);
/** Where the finger plucks, as a share of the string's length. */
const PLUCK_POINT = 0.14;
const RING_SECONDS = 7;

/** A step of the scale from the root, how many beats it lasts, and what the left hand does. */
type Note = [step: number, beats: number, touch?: 'slide' | 'waver'];

/** Each phrase begins with one low open string. */
const PHRASES: { bass: number; notes: Note[] }[] = [
  {
    bass: -5,
    notes: [
      [3, 1],
      [4, 1],
      [5, 2, 'waver'],
      [7, 1, 'slide'],
      [6, 1],
      [5, 3, 'waver'],
    ],
  },
  {
    bass: -1,
    notes: [
      [4, 1],
      [5, 0.5],
      [7, 0.5],
      [8, 2, 'slide'],
      [7, 1],
      [5, 1],
      [6, 3, 'waver'],
    ],
  },
  {
    bass: -2,
    notes: [
      [8, 1],
      [9, 1, 'slide'],
      [10, 2, 'waver'],
      [9, 0.5],
      [8, 0.5],
      [7, 1],
      [8, 3, 'waver'],
    ],
  },
  {
    bass: -4,
    notes: [
      [11, 0.5],
      [10, 0.5],
      [9, 2, 'waver'],
      [7, 1],
      [8, 1, 'slide'],
      [6, 3, 'waver'],
    ],
  },
  {
    bass: -1,
    notes: [
      [7, 1],
      [6, 0.5],
      [5, 0.5],
      [4, 2, 'slide'],
      [2, 1],
      [3, 3, 'waver'],
    ],
  },
  {
    bass: -5,
    notes: [
      [3, 1],
      [4, 1],
      [6, 2, 'slide'],
      [4, 1.5],
      [5, 3, 'waver'],
    ],
  },
  { bass: 0, notes: [[10, 4]] },
];

/** In semitones, at a time after the pluck. */
function bendAt(time: number, touch: Note[2]): number {
  if (touch === 'slide') return -2 / (1 + Math.exp((time - 0.22) * 22));
  if (touch === 'waver') return 0.2 * Math.min(1, time) * Math.sin(2 * Math.PI * 4.2 * time);
  return 0;
}

/** A plucked string is a stack of partials, of which the higher die sooner. */
function pluck(step: number, touch?: Note[2]): Float32Array {
  const octave = Math.floor(step / SCALE.length);
  const hertz = ROOT_HERTZ * 2 ** (octave + SCALE[step - octave * SCALE.length] / 12);
  const levels = PARTIALS.map(
    (partial) => Math.sin(partial * Math.PI * PLUCK_POINT) / partial ** 1.5,
  );
  const keeps = PARTIALS.map((partial) => Math.exp(-(0.7 + 0.0016 * hertz * partial) / RATE));
  let phase = 0;
  return sampled(RING_SECONDS, (time) => {
    phase += (2 * Math.PI * hertz * 2 ** (bendAt(time, touch) / 12)) / RATE;
    let value = 0;
    PARTIALS.forEach((partial, at) => {
      levels[at] *= keeps[at];
      value += levels[at] * Math.sin(phase * partial);
    });
    return value * Math.min(1, time / 0.003, RING_SECONDS - time);
  });
}

export function music(seconds: number): Track {
  const random = randomStream('music');
  const track = silence(seconds);
  let time = FIRST_NOTE_SECONDS;
  for (const { bass, notes } of PHRASES) {
    mixIn(track, pluck(bass), { at: time - 0.09, gain: 0.7, pan: -0.3 });
    for (const [step, beats, touch] of notes) {
      const placement = {
        at: time + random.spread(0.02),
        gain: random.between(0.65, 1),
        pan: (step - 5) / 14,
      };
      const fingernail = tap({ hertz: 2400, sharpness: 1 }, 0.015, random);
      mixIn(track, pluck(step, touch), placement);
      mixIn(track, fingernail, placement);
      time += beats * BEAT_SECONDS;
    }
  }
  return inRoom(track, { seconds: 3.2, wetness: 0.8 });
}
