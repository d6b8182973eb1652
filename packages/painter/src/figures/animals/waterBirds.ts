import type { Drawing } from '../hand/drawing';

// A bird faces right, and is about 100 units in its longer direction.
// One that stands has its origin at its feet; one that flies, in its body.

export const CORMORANT: Drawing = {
  body: { brush: 'wet', width: [14, 34, 28, 10, 4], strokes: ['10,-60 0,-36 -16,-16 -34,-4'] },
  neck: { brush: 'jet', width: [16, 10, 9, 13, 6], strokes: ['8,-54 11,-70 7,-86 13,-94 24,-94'] },
  bill: { brush: 'fold', width: 5, strokes: ['22,-94 39,-96 41,-91'] },
  legs: { brush: 'post', width: 4, strokes: ['-2,-20 0,0 / 10,0'] },
};

export const DRYING_CORMORANT: Drawing = {
  wings: {
    brush: 'dark',
    width: [14, 24, 16, 3],
    strokes: ['0,-48 -24,-62 -54,-46', '8,-46 30,-58 52,-42'],
  },
  ...CORMORANT,
};

export const STANDING_EGRET: Drawing = {
  legs: { brush: 'post', width: 1.3, strokes: ['-2,-40 -3,-20 / 0,0', '-6,-40 -11,-21 / -9,0'] },
  body: {
    wash: 'paper',
    shape:
      '16,-94 9,-99 3,-94 5,-82 7,-74 -4,-70 -17,-56 -27,-33 / -8,-39 8,-52 14,-70 10,-84 10,-91 16,-94',
  },
  shade: { brush: 'water', width: 7, strokes: ['3,-60 -8,-46 -22,-37'] },
  back: {
    brush: 'fold',
    width: 1.3,
    strokes: ['15,-96 9,-99 3,-94 5,-82 7,-74', '6,-73 -5,-69 -17,-56 -29,-31'],
  },
  breast: { brush: 'fold', width: 1.3, strokes: ['14,-92 9.5,-89 13,-76 12,-60 2,-46 -10,-38'] },
  plumes: {
    brush: 'fine',
    width: 0.9,
    strokes: ['2,-63 -6,-49 -25,-34', '5,-97 -5,-96 -14,-88', '11,-60 10,-45'],
  },
  bill: { brush: 'jet', width: [3, 0.5], strokes: ['15,-94 33,-91'] },
  eye: { brush: 'jet', width: [1.4, 1.4], strokes: ['11,-95.4 11.6,-95.4'] },
};

export const FLYING_EGRET: Drawing = {
  legs: { brush: 'post', width: 1.2, strokes: ['-18,4 -36,8 -52,10', '-18,5 -35,11 -50,14'] },
  body: { wash: 'paper', shape: '33,-5 26,-9 18,-4 0,-3 -26,3 / -2,9 18,9 25,3 25,-2 33,-5' },
  wings: { wash: 'paper', shape: '12,-2 21,-20 14,-45 / 7,-25 / -8,-38 -32,-44 / -22,-24 -12,0' },
  shade: { brush: 'water', width: 8, strokes: ['-3,-2 -8,-22 -24,-38'] },
  outline: {
    brush: 'fold',
    width: 1.4,
    strokes: ['32,-6 26,-9 19,-4 12,-2', '30,-3 24,-2 25,4 16,9 -2,9 -26,3'],
  },
  leadingEdges: {
    brush: 'fold',
    width: 1.8,
    strokes: ['11,-1 8,-23 -8,-38 -34,-44', '15,-5 21,-21 14,-46'],
  },
  quills: { brush: 'fine', width: 1, from: '-10,-33 -30,-39', to: '0,-6 -14,-3', count: 6 },
  bill: { brush: 'jet', width: [2.8, 0.5], strokes: ['31,-5 49,-3'] },
};
