import type { Drawing } from '../hand/drawing';
import { HATTED_HEAD } from './heads';

/** Loose trousers, rolled at the calf. Their origin is on the ground. */
export const STRIDING_LEGS: Drawing = {
  calves: { brush: 'ochre', width: [5, 4, 3], strokes: ['10,-15 10,-2', '-11,-14 -16,-3'] },
  shins: { brush: 'post', width: 1.3, strokes: ['8,-14 8,-7 8.6,-1', '-13,-15 -16,-9 -18,-3'] },
  feet: { brush: 'fold', width: 3.2, strokes: ['8,-1 19,0', '-18,-3 -9,0'] },
  trousers: {
    wash: 'hemp',
    shape: '-10,-40 -12,-26 -17,-16 / -7,-12 / -1,-26 / 3,-20 5,-13 / 15,-14 / 15,-26 9,-40',
  },
  creases: {
    brush: 'fold',
    width: 2.2,
    strokes: [
      '-10,-36 -12,-26 -18,-15',
      '10,-38 15,-27 15,-13',
      '0,-29 -3,-19 -8,-11',
      '0,-27 4,-19 5,-12',
    ],
  },
};

/** On a body that leans into its work. Its origin is at the waist. */
export const JACKET: Drawing = {
  cloth: {
    wash: 'robe',
    shape: '7,-33 -4,-29 -11,-15 -10,-4 -17,10 / -2,12 13,8 / 10,-4 15,-19 14,-30',
  },
  shade: { brush: 'gray', width: 7, strokes: ['1,-28 -6,-14 -9,9'] },
  outline: {
    brush: 'fold',
    width: 2.6,
    strokes: ['7,-33 -4,-29 -11,-15 -9,-4', '-9,-4 -13,3 -19,11', '15,-24 13,-12 9,-3 14,9'],
  },
  hem: { brush: 'line', width: 1.8, strokes: ['-16,10 -8,9 -2,12 12,8'] },
  belt: { brush: 'wet', width: 2.6, strokes: ['-10,-4 0,-2 10,-3', '-9,-4 -16,-2 -22,3'] },
};

/** A bent arm that reaches forward from its origin at the shoulder. */
export const SLEEVE: Drawing = {
  hand: { brush: 'ochre', width: [4, 3, 4.4], strokes: ['17,12 26,9'] },
  cloth: { wash: 'robe', shape: '3,-4 9,6 19,8 / 19,17 / 7,18 -2,11 -5,0' },
  outline: {
    brush: 'fold',
    width: 2,
    strokes: ['3,-3 9,6 20,8', '-5,1 -2,11 7,18 19,17 / 19,8', '5,7 9,13'],
  },
};

/** A hatted head over a rain cape. Its origin is the middle of the hem. */
export const STRAW_CAPE: Drawing = {
  cape: {
    wash: 'rushes',
    shape: '0,-45 -13,-38 -21,-25 / -19,-20 -26,-3 / -8,0 11,-3 / 15,-20 10,-41',
  },
  shade: { brush: 'gray', width: 10, strokes: ['-7,-37 -14,-20 -19,-3', '-14,-20 0,-17 12,-19'] },
  skirt: {
    brush: 'straw',
    width: 1.7,
    from: '-17,-23 -25,-11 -35,-1',
    to: '9,-21 12,-10 11,3',
    count: 17,
  },
  hem: {
    brush: 'fold',
    width: 1.5,
    strokes: [
      '-19,-16 -26,-6 -35,1',
      '-11,-11 -15,-4 -21,2',
      '-8,-10 -10,-3 -14,3',
      '5,-9 5,-3 3,3',
    ],
  },
  shoulders: {
    brush: 'straw',
    width: 1.7,
    from: '-4,-43 -18,-35 -30,-21',
    to: '8,-40 15,-31 19,-17',
    count: 18,
  },
  back: {
    brush: 'fold',
    width: 2.4,
    strokes: ['-1,-45 -15,-38 -30,-23', '-9,-36 -17,-27 -24,-16', '-2,-31 -6,-23 -11,-15'],
  },
  head: { drawing: HATTED_HEAD, at: '6,-36', tilt: 12, scale: 1.25 },
};

/** Its origin is the middle of its rim. */
export const BASKET: Drawing = {
  wicker: { wash: 'thatch', shape: '-10,0 / 10,0 / 11,10 6,18 / -6,18 / -11,10 -10,0' },
  weave: { brush: 'fine', width: 1, from: '-10,5 0,7 10,4', to: '-8,14 0,16 8,13', count: 3 },
  ribs: { brush: 'straw', width: 1, from: '-6,0 -7,9 -4,18', to: '6,0 7,9 4,18', count: 4 },
  sides: { brush: 'fold', width: 2, strokes: ['-10,0 -11,10 -6,18 4,18', '10,0 11,10 5,19'] },
  load: { brush: 'wet', width: 4, strokes: ['-12,0 0,-1.5 12,0'] },
};
