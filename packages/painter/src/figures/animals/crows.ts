import type { Drawing } from '../hand/drawing';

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
