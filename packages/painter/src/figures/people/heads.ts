import type { Drawing } from '../hand/drawing';

// Each head faces right, and has its origin at the neck.

const FACE: Drawing = {
  skin: { wash: 'skin', shape: '-2,1 -4,-6 -1,-12 4.5,-11 6.3,-6 4.5,-1.5 2,1' },
  profile: { brush: 'fine', width: 0.9, strokes: ['4.5,-11 5.6,-8 6.8,-5.6 / 5.4,-3 2,-0.8'] },
};

export const SCHOLAR_HEAD: Drawing = {
  ...FACE,
  hair: { brush: 'jet', width: [2, 4.6, 2.4], strokes: ['3.6,-11.6 -1.6,-10.4 -3,-4'] },
  topknot: { brush: 'jet', width: [3, 4.8, 3], strokes: ['-1,-12 -3,-16'] },
  ribbons: {
    brush: 'fold',
    width: 1.2,
    strokes: ['-4,-13 -9,-9.5 -13,-10 -18,-7', '-4,-12 -7,-6 -13,-3'],
  },
  eye: { brush: 'fold', width: 0.7, strokes: ['2,-7.4 4.4,-6.8'] },
  beard: { brush: 'fold', width: 1.2, strokes: ['5,-2.8 6.8,1.5 6.4,7.6', '3,-1.6 4.8,2 5,6'] },
};

export const SHAVEN_HEAD: Drawing = {
  ...FACE,
  crown: { brush: 'fold', width: 1.4, strokes: ['-2,-1 -4.6,-7 -1,-12.4 4.6,-11'] },
};

export const CHILD_HEAD: Drawing = {
  skin: { wash: 'skin', shape: '-2,1 -5.5,-5 -2,-12 4,-11.5 6.8,-6 5,-1 2,1' },
  cheek: { brush: 'fold', width: 1, strokes: ['5.4,-10 6.8,-5.5 5,-1.2 1,0'] },
  hair: { brush: 'jet', width: [2.4, 5, 2.6], strokes: ['4.6,-11 -1.6,-10.6 -4.4,-4.5'] },
  tuft: { brush: 'jet', width: [2.4, 4, 2], strokes: ['-2,-12 -4.4,-15'] },
};

/** Its origin is the middle of its brim. */
const STRAW_HAT: Drawing = {
  straw: { wash: 'rushes', shape: '-16,0 -7,-4 0,-8.6 / 7,-3.6 16,2 / 0,3 -16,0' },
  ribs: { brush: 'straw', width: 0.8, from: '-1,-7 -11,1', to: '1,-7 11,2', count: 7 },
  crown: { brush: 'fold', width: 1.8, strokes: ['0.6,-9.6 -7,-4 -17,0', '0,-8.6 7,-3.6 15,1'] },
  brim: { brush: 'line', width: 2, strokes: ['-18,-0.4 0,3 17,2'] },
};

export const HATTED_HEAD: Drawing = {
  ...FACE,
  nape: { brush: 'jet', width: [3.4, 2], strokes: ['-2,-8 -2.6,-3'] },
  hat: { drawing: STRAW_HAT, at: '1,-8.6' },
};
