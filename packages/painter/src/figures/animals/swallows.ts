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
