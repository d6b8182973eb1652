import type { Drawing } from '../hand/drawing';
import { LANTERN, lanternHeldAt, lanternPlantedAt } from '../lantern';
import { CHILD_HEAD, HATTED_HEAD, SHAVEN_HEAD } from './heads';
import { BASKET, JACKET, SLEEVE, STRAW_CAPE, STRIDING_LEGS } from './workClothes';

export const POLER: Drawing = {
  ...STRIDING_LEGS,
  arms: { drawing: SLEEVE, at: '14,-68 6,-56', tilt: -14 },
  body: { drawing: STRAW_CAPE, at: '4,-31', scale: 0.9, stretch: 0.9, tilt: 10 },
  pole: { brush: 'post', width: 2, strokes: ['66,-122 32,-51 -18,46'] },
};

const CARRYING_POLE: Drawing = {
  yoke: { brush: 'post', width: 2, strokes: ['-40,-60 -18,-68 4,-71 28,-70 50,-64'] },
  arm: { drawing: SLEEVE, at: '3,-65', tilt: -32 },
  ropes: {
    brush: 'fine',
    width: 1.1,
    strokes: ['-44,-30 / -36,-62 / -27,-30', '37,-33 / 45,-66 / 54,-33'],
  },
  baskets: { drawing: BASKET, at: '-36,-30 45,-33' },
  lantern: { drawing: LANTERN, at: '51,-64' },
};

export const PORTER: Drawing = {
  ...STRIDING_LEGS,
  jacket: { drawing: JACKET, at: '0,-42' },
  head: { drawing: HATTED_HEAD, at: '10,-72', tilt: 8, scale: 1.1 },
  ...CARRYING_POLE,
};

export const MONK: Drawing = {
  sandals: { brush: 'fold', width: 3.6, strokes: ['9,-2 20,-1', '-19,-4 -11,0'] },
  robe: {
    wash: 'robe',
    shape: '5,-79 -6,-73 -12,-54 -14,-28 -23,-7 / -4,-4 15,-6 / 12,-28 13,-50 16,-66 13,-77',
  },
  shade: { brush: 'gray', width: 7, strokes: ['-1,-71 -7,-50 -8,-28 -15,-8'] },
  outline: {
    brush: 'fold',
    width: 2.7,
    strokes: [
      '5,-79 -6,-73 -12,-54 -13,-38',
      '-13,-40 -16,-22 -25,-6',
      '13,-52 12,-28 16,-5',
      '-23,-7 -4,-4 15,-6',
    ],
  },
  folds: {
    brush: 'fold',
    width: 1.6,
    strokes: ['11,-56 2,-42 -12,-36', '10,-44 2,-26 -13,-18', '5,-24 5,-7'],
  },
  head: { drawing: SHAVEN_HEAD, at: '10,-78', tilt: 8, scale: 1.15 },
  ...CARRYING_POLE,
};

export const TEA_PICKER: Drawing = {
  basket: { drawing: BASKET, at: '-15,-70', scale: 1.25, tilt: 16 },
  ...STRIDING_LEGS,
  farArm: { drawing: SLEEVE, at: '10,-66', tilt: -8 },
  jacket: { drawing: JACKET, at: '0,-42' },
  arm: { drawing: SLEEVE, at: '4,-66', tilt: 14 },
  head: { drawing: HATTED_HEAD, at: '10,-72', tilt: 16, scale: 1.1 },
  lantern: lanternHeldAt('35,-59'),
};

const WRAPPED_ZITHER: Drawing = {
  cloth: { wash: 'timber', shape: '-31,3 -33,0 -30,-3 / 0,-4 28,-5 / 32,0 28,5 / 0,4.4 -31,3' },
  outline: {
    brush: 'line',
    width: 1.8,
    strokes: ['-31,-3 0,-4 27,-5 32,-1', '31,3 26,5 0,4.4 -32,3'],
  },
  ties: { brush: 'fold', width: 1.6, strokes: ['19,-5 21,2 18,8 20,16', '-20,-4 -18,0 -20,5'] },
};

/** A boy who carries his master's zither. */
export const ATTENDANT: Drawing = {
  legs: { drawing: STRIDING_LEGS, scale: 0.72, stretch: 0.85 },
  jacket: { drawing: JACKET, at: '0,-29', scale: 0.82, tilt: -9 },
  zither: { drawing: WRAPPED_ZITHER, at: '2,-39', tilt: -28, scale: 0.9 },
  arm: { drawing: SLEEVE, at: '-1,-49', scale: 0.7, tilt: 24 },
  head: { drawing: CHILD_HEAD, at: '4,-55' },
  lantern: lanternHeldAt('12,-34'),
};

/** He sits hunched in a straw cape. His line ends a little below his seat. */
export const ANGLER: Drawing = {
  rod: { brush: 'fold', width: 2.1, strokes: ['12,-18 60,-46 104,-60 136,-59'] },
  line: { brush: 'thread', width: 0.8, strokes: ['134,-59 136,-20 135,22'] },
  knees: { brush: 'wet', width: [10, 9, 4], strokes: ['4,-6 18,-12 / 25,-1'] },
  arm: { drawing: SLEEVE, at: '2,-26', tilt: -22, scale: 0.9 },
  ...STRAW_CAPE,
};

/** He sits high over the water, with a creel at his back. */
export const BANK_ANGLER: Drawing = {
  lantern: { ...lanternPlantedAt('-48,2', 0.7), stretch: -1 },
  creel: { drawing: BASKET, at: '-42,-14', scale: 0.9, tilt: -6 },
  ...ANGLER,
  line: { brush: 'thread', width: 0.7, strokes: ['134,-59 137,0 136,76'] },
  float: { brush: 'crimson', width: [1, 2.2, 1], strokes: ['136,71 136,77'] },
  rings: {
    brush: 'ripple',
    width: 0.9,
    strokes: [
      '131,75.6 127,78 136,80 146,77.6',
      '122,74 114,79 130,84 148,83.6',
      '150,74 160,78 156,82',
      '104,82 120,88.6 146,89.6 170,84',
    ],
  },
};
