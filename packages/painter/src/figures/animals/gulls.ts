import type { Drawing } from '../hand/drawing';

// A gull faces right, and is about 100 units in its longer direction.
// One that stands has its origin at its feet; one that flies, in its body.

/** A bill, an eye and a smudge behind it: the paper does the rest. Its origin is the eye. */
const FACE: Drawing = {
  crown: { brush: 'gray', width: [2, 5, 6, 2], strokes: ['5,-2 -1,-4 -7,-1 -10,7'] },
  bill: { brush: 'fold', width: 2.4, strokes: ['5,1 12,2 17,4.4', '5,3.4 14,4.4'] },
  eye: { brush: 'jet', width: [1.6, 1.8], strokes: ['-0.4,0 1,0'] },
};

/** Its origin is its root, and it reaches up and back. */
const OPEN_WING: Drawing = {
  vane: { wash: 'paper', shape: '7,0 4,-22 / -14,-38 -34,-47 / -18,-28 -10,-17 -9,1' },
  arm: { brush: 'gray', width: [12, 14, 9, 2], strokes: ['-1,0 -3,-20 / -27,-41'] },
  feathers: { brush: 'damp', width: 4, from: '-8,-30 -21,-29', to: '2,-5 -12,-2', count: 6 },
  wrist: { brush: 'scrub', width: 1.8, strokes: ['6,-6 3,-23 / -18,-40'] },
  quills: { brush: 'quill', width: 2.8, from: '-16,-38 -41,-52', to: '-15,-32 -30,-37', count: 3 },
};

const BODY_IN_FLIGHT: Drawing = {
  body: { wash: 'paper', shape: '23,-1 17,-5 6,-3 -8,-2 -25,0 / -24,5 / -8,7 8,7 17,2 23,-1' },
  belly: { brush: 'scrub', width: 1.4, strokes: ['20,1.4 8,7 -8,7 -22,4'] },
  tail: { brush: 'gray', width: [3, 5, 6], strokes: ['6,5 -10,4 -27,2'] },
  face: { drawing: FACE, at: '18,-2', scale: 0.66 },
};

export const GLIDING_GULL: Drawing = {
  farWing: { drawing: OPEN_WING, at: '4,-1', stretch: -1, tilt: 26, scale: 0.86 },
  ...BODY_IN_FLIGHT,
  wing: { drawing: OPEN_WING, at: '-1,0', tilt: -32 },
};

export const RISING_GULL: Drawing = {
  farWing: { drawing: OPEN_WING, at: '5,-1', tilt: 34, scale: 0.86, stretch: 0.8 },
  ...BODY_IN_FLIGHT,
  wing: { drawing: OPEN_WING, at: '-1,0' },
};

const BODY_AT_REST: Drawing = {
  body: {
    wash: 'paper',
    shape: '27,-52 18,-55 9,-47 -16,-38 -42,-29 / -12,-16 13,-17 27,-31 27,-52',
  },
  down: { brush: 'gray', width: [3, 9, 7, 2], strokes: ['25,-40 19,-24 0,-18 -30,-24'] },
  breast: { brush: 'masonry', width: 2.4, strokes: ['27,-45 27,-31 13,-17 -6,-15'] },
  mantle: { brush: 'sweep', width: [6, 17, 13, 3], strokes: ['13,-42 -6,-35 -34,-31'] },
  coverts: { brush: 'feather', width: 3.4, from: '2,-42 -22,-37', to: '6,-30 -20,-27', count: 3 },
  quills: { brush: 'quill', width: 4.4, strokes: ['-22,-33 -56,-37', '-22,-29 -51,-29'] },
};

const ON_BOTH_LEGS: Drawing = {
  legs: {
    brush: 'fold',
    width: 2.2,
    strokes: ['4,-17 3,-9 / 6,0 / 14,0', '-5,-17 -8,-9 / -7,0 / 0,1'],
  },
  ...BODY_AT_REST,
};

export const HUNCHED_GULL: Drawing = {
  leg: { brush: 'fold', width: 2.4, strokes: ['0,-16 -1,-8 / 1,0 / 9,0'] },
  body: { drawing: BODY_AT_REST, at: '3,0', tilt: -8 },
  face: { drawing: FACE, at: '17,-55', tilt: 14 },
};

export const CALLING_GULL: Drawing = {
  ...ON_BOTH_LEGS,
  neck: { wash: 'paper', shape: '13,-48 17,-64 26,-70 31,-63 27,-44' },
  throat: { brush: 'masonry', width: 2.2, strokes: ['31,-63 28,-54 27,-43', '17,-58 12,-47'] },
  face: { drawing: FACE, at: '25,-65', tilt: -30 },
};

export const PREENING_GULL: Drawing = {
  ...ON_BOTH_LEGS,
  face: { drawing: FACE, at: '15,-52', stretch: -1, tilt: -28 },
};
