import type { Drawing } from '../hand/drawing';
import { LANTERN, lanternHeldAt, lanternPlantedAt } from '../lantern';
import { HATTED_HEAD, SHAVEN_HEAD } from './heads';

const STRIDING_LEGS: Drawing = {
  shins: {
    brush: 'dark',
    width: [4, 4, 2.2],
    strokes: ['12,-22 12,-12 12,-2', '-9,-21 -15,-12 -19,-3'],
  },
  trousers: {
    brush: 'wet',
    width: [10, 10, 6],
    strokes: ['2,-42 9,-32 12,-22', '-4,-42 -6,-31 -9,-22'],
  },
  feet: { brush: 'jet', width: 3, strokes: ['10,-1 20,-1', '-21,-3 -13,0'] },
};

/** A body in a short jacket, leaning into its work. */
const LEANING_BODY: Drawing = {
  ...STRIDING_LEGS,
  jacket: {
    wash: 'robe',
    shape: '6,-78 -4,-73 -10,-56 -14,-38 / 0,-36 11,-39 / 11,-52 16,-66 13,-76',
  },
  shade: { brush: 'grey', width: 6, strokes: ['1,-72 -5,-57 -8,-40'] },
  outline: {
    brush: 'fold',
    width: 2.5,
    strokes: ['6,-78 -4,-73 -9,-57 -9,-50 -16,-38', '15,-70 12,-56 9,-49 12,-38'],
  },
  belt: { brush: 'wet', width: 2.8, strokes: ['-10,-51 0,-49 10,-49'] },
  head: { drawing: HATTED_HEAD, at: '10,-77', tilt: 5, scale: 1.1 },
};

/** Its origin is the middle of its rim. */
const BASKET: Drawing = {
  wicker: { wash: 'thatch', shape: '-10,0 / 10,0 / 9,11 6,19 / -6,19 / -9,11 -10,0' },
  weave: { brush: 'fine', width: 1, from: '-9,5 0,6.5 9,5', to: '-7,15 0,16 7,15', count: 3 },
  sides: { brush: 'line', width: 1.9, strokes: ['-10,0 -9,11 -6,19 / 6,19 / 9,11 10,0'] },
  load: { brush: 'wet', width: 4.4, strokes: ['-11,0 0,-1.5 11,0'] },
};

/** Its origin is the middle of its hem. */
const STRAW_CAPE: Drawing = {
  cape: { wash: 'thatch', shape: '0,-45 -14,-37 -22,-20 -29,-1 / -8,1 12,-2 / 17,-20 10,-41' },
  shade: { brush: 'grey', width: 9, strokes: ['-7,-37 -15,-20 -19,-3'] },
  skirt: {
    brush: 'fold',
    width: 1.7,
    from: '-19,-24 -25,-11 -34,1',
    to: '10,-22 12,-11 12,3',
    count: 9,
  },
  shoulders: {
    brush: 'straw',
    width: 2,
    from: '-4,-43 -17,-34 -28,-18',
    to: '8,-41 15,-31 20,-18',
    count: 10,
  },
  back: { brush: 'fold', width: 2.8, strokes: ['-1,-45 -15,-37 -27,-20'] },
  head: { drawing: HATTED_HEAD, at: '5,-40', tilt: 8, scale: 1.3 },
};

export const POLER: Drawing = {
  ...STRIDING_LEGS,
  arms: {
    brush: 'dark',
    width: [8, 7, 3],
    strokes: ['10,-62 20,-48 30,-50', '18,-66 30,-64 39,-70'],
  },
  body: { drawing: STRAW_CAPE, at: '4,-31', scale: 0.9, stretch: 0.9, tilt: 10 },
  pole: { brush: 'post', width: 2, strokes: ['62,-122 30,-51 -20,46'] },
};

const CARRYING_POLE: Drawing = {
  yoke: { brush: 'post', width: 2.2, strokes: ['-40,-66 -18,-73 4,-74 28,-72 50,-64'] },
  arm: { brush: 'dark', width: [7, 6, 3], strokes: ['5,-68 16,-59 25,-71'] },
  ropes: {
    brush: 'fine',
    width: 1.1,
    strokes: ['-44,-36 / -36,-67 / -27,-36', '37,-34 / 45,-66 / 54,-34'],
  },
  baskets: { drawing: BASKET, at: '-36,-36 45,-34', scale: 1.1 },
  lantern: { drawing: LANTERN, at: '55,-64' },
};

export const PORTER: Drawing = { ...LEANING_BODY, ...CARRYING_POLE };

export const MONK: Drawing = {
  sandals: { brush: 'jet', width: 3, strokes: ['9,-2 19,-1', '-19,-4 -12,0'] },
  robe: {
    wash: 'robe',
    shape: '5,-79 -6,-73 -12,-54 -14,-28 -23,-7 / -4,-4 15,-6 / 12,-28 13,-50 16,-66 13,-77',
  },
  shade: { brush: 'grey', width: 7, strokes: ['-1,-71 -7,-50 -8,-28 -15,-8'] },
  outline: {
    brush: 'fold',
    width: 2.5,
    strokes: [
      '5,-79 -6,-73 -12,-54 -14,-28 -25,-6',
      '15,-68 13,-48 12,-28 16,-5',
      '-23,-7 -4,-4 15,-6',
    ],
  },
  folds: {
    brush: 'fine',
    width: 1.3,
    strokes: ['11,-56 2,-42 -12,-36', '10,-44 2,-26 -13,-18', '5,-24 5,-7'],
  },
  head: { drawing: SHAVEN_HEAD, at: '10,-78', tilt: 8, scale: 1.15 },
  ...CARRYING_POLE,
};

export const TEA_PICKER: Drawing = {
  basket: { drawing: BASKET, at: '-15,-72', scale: 1.25, tilt: 16 },
  ...LEANING_BODY,
  strap: { brush: 'fold', width: 1.6, strokes: ['-5,-73 7,-72 4,-60 -8,-55'] },
  arms: {
    brush: 'dark',
    width: [7, 6, 2.6],
    strokes: ['7,-69 15,-55 30,-50', '14,-69 24,-61 35,-60'],
  },
  lantern: lanternHeldAt('33,-59'),
};

export const STOOPING_PICKER: Drawing = {
  ...STRIDING_LEGS,
  jacket: { wash: 'robe', shape: '24,-64 10,-66 -5,-58 -13,-39 / 8,-36 / 14,-46 26,-54' },
  outline: {
    brush: 'fold',
    width: 2.5,
    strokes: ['24,-64 10,-66 -5,-58 -14,-38', '24,-52 14,-46 9,-36'],
  },
  belt: { brush: 'wet', width: 2.8, strokes: ['-7,-54 2,-46 11,-42'] },
  basket: { drawing: BASKET, at: '5,-78', scale: 1.15, tilt: 32 },
  arms: {
    brush: 'dark',
    width: [7, 6, 2.6],
    strokes: ['17,-58 22,-43 33,-34', '23,-55 33,-47 42,-43'],
  },
  head: { drawing: HATTED_HEAD, at: '25,-59', tilt: 30, scale: 1.1 },
  lantern: lanternPlantedAt('-42,0'),
};

/** He sits hunched in a straw cape. His line ends a little below his seat. */
export const ANGLER: Drawing = {
  rod: { brush: 'fold', width: 2.1, strokes: ['12,-18 60,-46 104,-60 136,-59'] },
  line: { brush: 'thread', width: 0.8, strokes: ['134,-59 136,-20 135,22'] },
  knees: { brush: 'dark', width: [10, 9, 4], strokes: ['4,-8 19,-19 / 23,-2'] },
  ...STRAW_CAPE,
  lantern: lanternPlantedAt('-52,0'),
};
