import type { Drawing } from '../hand/drawing';

/** Seen from above: one stroke for its back, and a touch for each fin. */
const MINNOW: Drawing = {
  flanks: { brush: 'gray', width: [7, 15, 11, 5, 2], strokes: ['44,0 20,-3 -8,0 -32,8'] },
  back: { brush: 'dark', width: [5, 8, 5, 1.4], strokes: ['44,-1 20,-5 -8,-1 -34,8'] },
  fins: {
    brush: 'silver',
    width: 6,
    strokes: ['-32,8 -52,7', '-32,8 -46,22', '26,3 16,15', '26,-8 15,-18'],
  },
};

/** A shoal about 100 units long. */
export const MINNOWS: Drawing = {
  leader: { drawing: MINNOW, at: '36,-8', scale: 0.3, tilt: -16 },
  followers: { drawing: MINNOW, at: '8,5 -4,-7', scale: 0.24, tilt: -6 },
  straggler: { drawing: MINNOW, at: '-42,14', scale: 0.2, tilt: -22 },
};
