import type { Drawing } from '../hand/drawing';

// A boat is 100 units long. Its origin is on the waterline amidships, and its bow is to the right.

export const RIPPLES: Drawing = {
  reflection: { brush: 'water', width: 4.4, strokes: ['-40,2.5 0,3.5 40,2', '-27,7 0,7.5 30,6.5'] },
  lastOfReflection: { brush: 'water', width: 2, strokes: ['-12,11.5 20,11', '-22,14.5 2,15'] },
  rings: {
    brush: 'ripple',
    width: 0.8,
    strokes: [
      '-68,2 -56,0.6 -46,2.2 -32,1.8',
      '28,2.4 42,1.2 53,2.6 68,1.4',
      '-54,7.6 -42,6.4 -30,8.4 -16,8',
      '18,10.4 32,8.6 43,9.8 56,8.4',
    ],
  },
};

/** The inside of a hull, painted before whatever it carries. */
export const FAR_SIDE: Drawing = {
  boards: {
    wash: 'deck',
    shape: '-49,-13 -28,-10 0,-9 28,-9.5 49,-12 / 28,-4 0,-3 -28,-4 -49,-13',
  },
  gunwale: { brush: 'line', width: 0.9, strokes: ['-49,-13.5 -28,-10 0,-9 28,-9.5 49,-12.4'] },
  thwarts: { brush: 'straw', width: 0.8, from: '-36,-11 -33,-6.5', to: '34,-10 37,-7', count: 7 },
};

export const NEAR_SIDE: Drawing = {
  planks: {
    wash: 'hull',
    shape:
      '-50,-13 -30,-6.5 0,-4.6 30,-6 50,-11.5 / 43,-4.5 33,0.4 / 0,1.4 -34,0.4 / -44,-5 -50,-13',
  },
  grain: {
    brush: 'drag',
    width: 6,
    strokes: ['-47,-9 -32,-3 -4,-1.4 24,-2', '47,-8 32,-2.6 6,-1'],
  },
  bilge: {
    brush: 'wet',
    width: 3.4,
    strokes: ['-49,-11 -41,-3 -28,0 -10,0.6', '50,-11.5 41,-3 30,0 14,0.4'],
  },
  gunwale: { brush: 'line', width: 1.5, strokes: ['-52,-14.4 -30,-6.6 0,-4.8 30,-6.2 52,-12.4'] },
};

export const MOORING: Drawing = {
  stake: { brush: 'post', width: 1.7, strokes: ['63,-25 61,-10 60.5,4'] },
  rope: { brush: 'fine', width: 0.8, strokes: ['49,-11 55,-9.5 59,-12 62,-18'] },
  reflection: { brush: 'water', width: 1.6, strokes: ['60.5,5 61.4,9 60.4,14'] },
};

/** A barrel of woven matting, 40 units long and open towards the bow. */
export const AWNING: Drawing = {
  opening: { wash: 'window', shape: '10,0 10,-10 14,-16 19,-12 21,-2' },
  matting: { wash: 'matting', shape: '-20,0 -19,-10 -13,-16.5 / 0,-16.6 14,-17 / 10,-10 9,1' },
  weave: {
    brush: 'tiles',
    width: 3.4,
    from: '-12,-16 -16.5,-10 -18,-1',
    to: '11,-16 7.5,-10 6.5,0',
    count: 6,
  },
  weft: {
    brush: 'straw',
    width: 0.8,
    from: '-17,-13.5 -2,-13 12,-14',
    to: '-21,-3 -6,-2.4 9,-3',
    count: 5,
  },
  hoops: {
    brush: 'fold',
    width: 1.1,
    from: '-13,-16.6 -19,-10 -20.5,0',
    to: '14,-17 10,-10 9,1',
    count: 4,
  },
  top: { brush: 'line', width: 1.5, strokes: ['-15,-16 0,-16.8 14,-17 19,-12 21.5,-2'] },
};
