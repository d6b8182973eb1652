import type { Drawing } from '../hand/drawing';

const SWALLOW_BODY: Drawing = {
  breast: { wash: 'paper', shape: '27,1 20,9 6,11 -14,4 / 4,-2' },
  belly: { brush: 'fine', width: 1.2, strokes: ['22,8 8,11.4 -4,8.6 -16,3.6'] },
  throat: { brush: 'crimson', width: [3, 6.4, 3], strokes: ['29,1.6 25,4 20,6'] },
  back: { brush: 'wet', width: [8, 10, 7, 3.6], strokes: ['18,-2 2,-1 -18,2'] },
  head: { brush: 'jet', width: [6, 10, 5], strokes: ['17,-2.6 23,-3.6 29,-2'] },
  bill: { brush: 'jet', width: [2.4, 0.3], strokes: ['30,-1.6 37,-1'] },
  tail: {
    brush: 'jet',
    width: [4.4, 2.4, 1, 0.3],
    strokes: ['-15,1 -32,-1 -58,-8', '-15,2.4 -31,7 -54,16'],
  },
};

/** It sweeps up and back from its origin like a sickle. */
const SWALLOW_WING: Drawing = {
  arm: { brush: 'wet', width: [11, 12, 7], strokes: ['0,0 2,-9 0,-17'] },
  quills: {
    brush: 'quill',
    width: 4.6,
    from: '5,-15 -8,-32 -36,-48',
    to: '0,-4 -6,-8 -14,-10',
    count: 5,
  },
};

export const GLIDING_SWALLOW: Drawing = {
  farWing: { drawing: SWALLOW_WING, at: '8,-3' },
  lowWing: { drawing: SWALLOW_WING, at: '7,6', tilt: 180, stretch: -1.1, scale: 0.85 },
  ...SWALLOW_BODY,
};

export const DARTING_SWALLOW: Drawing = {
  farWing: { drawing: SWALLOW_WING, at: '12,-3', tilt: 34, scale: 0.85, stretch: 0.8 },
  ...SWALLOW_BODY,
  wing: { drawing: SWALLOW_WING, at: '6,-2', tilt: -8 },
};

const CROW_IN_FLIGHT: Drawing = {
  body: { brush: 'wet', width: [10, 19, 9, 12], strokes: ['18,-1 0,3 -36,8'] },
  head: { brush: 'jet', width: [11, 13, 5, 1], strokes: ['16,-1 26,-3 42,-1'] },
};

export const CROW_WINGS_UP: Drawing = {
  farWing: { brush: 'dark', width: [12, 18, 3], strokes: ['6,-2 18,-22 20,-46'] },
  ...CROW_IN_FLIGHT,
  wing: {
    brush: 'quill',
    width: 10,
    from: '6,0 2,-26 -16,-52',
    to: '-4,2 -16,-12 -36,-24',
    count: 4,
  },
};

export const CROW_WINGS_DOWN: Drawing = {
  farWing: { brush: 'dark', width: [12, 17, 3], strokes: ['6,0 22,14 28,34'] },
  ...CROW_IN_FLIGHT,
  wing: { brush: 'quill', width: 10, from: '8,0 8,24 -4,48', to: '-4,2 -12,18 -28,32', count: 4 },
};

const CROW_AT_REST: Drawing = {
  legs: { brush: 'post', width: 3, strokes: ['2,-20 5,1', '-6,-20 -5,1'] },
  body: { brush: 'wet', width: [22, 38, 26, 10], strokes: ['12,-52 -2,-34 -24,-16'] },
  tail: { brush: 'quill', width: 11, strokes: ['-14,-24 -44,6', '-8,-38 -42,-10'] },
};

export const PERCHED_CROW: Drawing = {
  ...CROW_AT_REST,
  head: { brush: 'jet', width: [18, 22, 8, 1], strokes: ['11,-60 22,-66 48,-63'] },
};

export const HUNCHED_CROW: Drawing = {
  ...CROW_AT_REST,
  head: { brush: 'jet', width: [18, 22, 8, 1], strokes: ['12,-53 25,-53 46,-38'] },
};

export const FAR_BIRDS: Drawing[] = [
  ['0,0 -20,-20 -50,-26', '0,0 18,-24 46,-38'],
  ['0,0 -22,-13 -50,-2', '0,0 22,-17 50,-10'],
  ['0,0 -14,-22 -34,-42', '0,0 22,-14 50,-18'],
  ['0,-4 -24,-6 -46,12', '0,-4 24,-10 48,4'],
].map((strokes) => ({
  wings: { brush: 'wet', width: [9, 11, 2], strokes },
  body: { brush: 'jet', width: [5, 11, 4], strokes: ['-9,5 12,-2'] },
}));
