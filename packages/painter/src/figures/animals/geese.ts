import type { Drawing } from '../hand/drawing';

// A goose faces right, and is about 100 units in its longer direction.
// One that stands has its origin at its feet; one that flies, in its body.

/** Its origin is the top of the neck. */
const HEAD: Drawing = {
  cheek: { brush: 'ochre', width: [5, 7, 3], strokes: ['-2,2 3,1.6 8,1.6'] },
  crown: { brush: 'wet', width: [3.6, 5.6, 3], strokes: ['-2,0 3,-1.4 8,0.4'] },
  bill: { brush: 'jet', width: [3.6, 1], strokes: ['8,1 15,2.6'] },
};

/** A pale, wet shoulder, and dark quills flicked out from it. Its origin is its root. */
const WING: Drawing = {
  arm: { brush: 'sweep', width: [15, 19, 13, 4], strokes: ['-2,-2 0,-18 -9,-33 -20,-43'] },
  coverts: { brush: 'feather', width: 6, from: '-2,-25 -21,-27', to: '-3,-4 -19,-4', count: 5 },
  quills: {
    brush: 'quill',
    width: 4,
    from: '0,-30 -12,-46 -28,-60',
    to: '-5,-26 -16,-30 -28,-32',
    count: 5,
  },
  wrist: { brush: 'drag', width: 4.4, strokes: ['6,-1 8,-20 -1,-35'] },
};

const BODY_IN_FLIGHT: Drawing = {
  breast: { brush: 'ochre', width: [5, 13, 11, 3], strokes: ['21,0 2,3 -26,2'] },
  belly: { brush: 'gray', width: [3, 8, 6, 1], strokes: ['24,0 12,4 -4,6 -22,4'] },
  back: { brush: 'dark', width: [4, 8, 7, 2], strokes: ['20,-2 2,-4 -28,-1'] },
  tail: { brush: 'quill', width: 3.4, from: '-26,-1 -39,-3', to: '-25,2 -37,5', count: 3 },
};

const STRETCHED_OUT: Drawing = {
  ...BODY_IN_FLIGHT,
  neck: { brush: 'dark', width: [8, 4.6, 4], strokes: ['17,-1 30,-2 43,-5'] },
  head: { drawing: HEAD, at: '43,-5', scale: 0.9 },
  feet: { brush: 'fold', width: 2, strokes: ['-16,7 -32,11'] },
};

export const GOOSE_WINGS_UP: Drawing = {
  farWing: { drawing: WING, at: '9,-3', tilt: 32, scale: 0.8, stretch: 0.8 },
  ...STRETCHED_OUT,
  wing: { drawing: WING, at: '2,-3', tilt: -4 },
};

export const GOOSE_WINGS_DOWN: Drawing = {
  farWing: { drawing: WING, at: '5,-3', tilt: -14, scale: 0.7 },
  ...STRETCHED_OUT,
  wing: { drawing: WING, at: '3,0', tilt: 176, stretch: -1, scale: 0.92 },
};

/** It rears to brake, with its feet down and its eye on the sand. */
export const ALIGHTING_GOOSE: Drawing = {
  farWing: { drawing: WING, at: '10,-8', tilt: 38, scale: 0.92, stretch: 0.85 },
  legs: { brush: 'post', width: 1.8, strokes: ['-6,10 -3,19 / 3,26', '-11,12 -11,22 / -7,30'] },
  webs: { brush: 'vermilion', width: [1.6, 5], strokes: ['3,26 8,29', '-7,30 -3,34'] },
  body: { drawing: BODY_IN_FLIGHT, tilt: -24 },
  neck: { brush: 'dark', width: [9, 5, 4.2], strokes: ['15,-8 27,-14 38,-12 45,-6'] },
  head: { drawing: HEAD, at: '45,-6', scale: 0.9, tilt: 36 },
  wing: { drawing: WING, at: '2,-4', tilt: -16, scale: 1.1 },
};

const BODY_ON_LAND: Drawing = {
  legs: { brush: 'post', width: 2.6, strokes: ['2,-16 3,0 / 12,0', '-8,-16 -9,0 / -2,0'] },
  breast: { wash: 'down', shape: '22,-46 27,-30 14,-15 -14,-14 -42,-28 / -10,-44 22,-46' },
  belly: { brush: 'gray', width: [6, 13, 8, 2], strokes: ['20,-44 21,-29 8,-19 -24,-19'] },
  wing: { brush: 'sweep', width: [12, 22, 16, 2], strokes: ['13,-39 -10,-35 -42,-28'] },
  coverts: {
    brush: 'feather',
    width: 7,
    from: '12,-45 6,-38 -4,-32',
    to: '-14,-44 -20,-37 -30,-31',
    count: 4,
  },
  quills: { brush: 'quill', width: 4.6, from: '-20,-39 -52,-33', to: '-10,-27 -44,-26', count: 3 },
};

export const WATCHFUL_GOOSE: Drawing = {
  ...BODY_ON_LAND,
  neck: { brush: 'dark', width: [13, 7, 5.6], strokes: ['18,-40 22,-56 20,-70 22,-81'] },
  head: { drawing: HEAD, at: '22,-81', scale: 1.25, tilt: -32 },
};

export const FEEDING_GOOSE: Drawing = {
  ...BODY_ON_LAND,
  neck: { brush: 'dark', width: [13, 7, 5.6], strokes: ['18,-37 32,-41 43,-32 47,-19'] },
  head: { drawing: HEAD, at: '47,-19', scale: 1.25, tilt: 56 },
};

export const SLEEPING_GOOSE: Drawing = {
  ...BODY_ON_LAND,
  neck: { brush: 'dark', width: [13, 8, 6], strokes: ['19,-38 25,-51 21,-61 14,-61'] },
  head: { drawing: HEAD, at: '14,-61', scale: 1.25, stretch: -1, tilt: -34 },
};
