import type { Drawing } from '../hand/drawing';

/** Its origin is the top of the neck. */
const HEAD: Drawing = {
  nape: { wash: 'paper', shape: '-3,1 -1.6,-2.4 2,-3 5,-0.6 / 1,1.6' },
  skull: { brush: 'fine', width: 0.5, strokes: ['-3.4,0.6 -1.6,-2.4 2,-3'] },
  throat: { brush: 'jet', width: [1.8, 2, 1.6], strokes: ['-2,1.6 1.6,0.8 4.6,-0.6'] },
  bill: { brush: 'quill', width: [1.7, 1.1, 0.2], strokes: ['4.4,-0.6 15,0.6'] },
  crown: { brush: 'crimson', width: [1.4, 2.6, 1.2], strokes: ['-0.4,-2.9 2,-3 4,-1.9'] },
};

const BODY_IN_FLIGHT: Drawing = {
  legs: {
    brush: 'post',
    width: 0.85,
    strokes: ['-16,6 -32,11 / -47,13 / -53,15.5', '-15,7.5 -30,14 / -44,18 / -49,21'],
  },
  body: { wash: 'paper', shape: '19,-3.6 8,-4 -8,-2.6 -25,3 / -22,6.6 -8,9 7,6 14,1 20,-1' },
  shade: { brush: 'water', width: 3.4, strokes: ['12,1 0,6 -20,5.4'] },
  belly: {
    brush: 'fold',
    width: 0.9,
    strokes: ['20,-1 14,1.4 7,6 -8,9 -20,7', '19,-3.6 13,-3.6 8,-4'],
  },
  tail: { brush: 'fine', width: 0.6, from: '-12,-1 -26,2', to: '-16,6 -26,7', count: 4 },
  neck: { brush: 'jet', width: [3.4, 2.6, 2, 2.1], strokes: ['18,-2.2 26,-4.6 33,-7.4 38,-8'] },
  head: { drawing: HEAD, at: '39,-9', scale: 0.9 },
};

/** White, with the black inner feathers of the red-crowned crane. It rises from its origin. */
const WING: Drawing = {
  vane: { wash: 'paper', shape: '9,1 11,-12 8,-25 -3,-38 -20,-50 / -19,-38 -17,-26 -14,-12 -11,2' },
  shade: { brush: 'water', width: 5, strokes: ['3,-1 4,-18 -6,-34'] },
  primaries: {
    brush: 'silver',
    width: [1, 2.6, 2.4, 0.3],
    from: '2,-31 -9,-43 -22,-53',
    to: '-2,-23 -12,-27 -22,-29',
    count: 6,
  },
  shafts: {
    brush: 'fine',
    width: 0.55,
    from: '2,-32 -9,-44 -23,-54',
    to: '-2,-23 -12,-26 -22,-28',
    count: 6,
  },
  secondaries: {
    brush: 'quill',
    width: 5,
    from: '-5,-21 -13,-23 -21,-23.5',
    to: '-4,-4 -13,-3 -22,0',
    count: 8,
  },
  coverts: {
    brush: 'thread',
    width: 0.5,
    from: '5,-22 0,-21 -4,-22',
    to: '5,-3 0,-1.6 -4,-2',
    count: 7,
  },
  leadingEdge: { brush: 'fold', width: 1.2, strokes: ['9,0 11,-12 8,-25 / -3,-38 -16,-48'] },
};

export const CRANE_WINGS_UP: Drawing = {
  farWing: { drawing: WING, at: '5,-3', tilt: 30, scale: 0.88, stretch: 0.75 },
  ...BODY_IN_FLIGHT,
  wing: { drawing: WING, at: '0,-1', tilt: -8 },
};

export const CRANE_WINGS_SPREAD: Drawing = {
  farWing: { drawing: WING, at: '1,-2', scale: 0.9, tilt: 4 },
  ...BODY_IN_FLIGHT,
  wing: { drawing: WING, at: '1,3', tilt: 172, stretch: -1, scale: 0.95 },
};
