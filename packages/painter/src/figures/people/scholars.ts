import type { Drawing } from '../hand/drawing';
import { lanternHeldAt, lanternPlantedAt } from '../lantern';
import { SCHOLAR_HEAD } from './heads';

/** He gazes up and away, his hands behind his back and his hem in the wind. */
export const SCHOLAR: Drawing = {
  robe: {
    wash: 'robe',
    shape:
      '-4,-83 -11,-76 -14,-64 -19,-52 -15,-36 / -17,-16 -27,-1 / -6,1 14,0 / 11,-18 12,-46 9,-72 3,-82',
  },
  shade: { brush: 'gray', width: 6, strokes: ['-8,-74 -11,-54 -13,-36', '-6,-30 -9,-14 -16,-2'] },
  back: {
    brush: 'fold',
    width: 2.4,
    strokes: ['-4,-83 -11,-76 -14,-63 -20,-53', '-14,-32 -18,-14 -29,-1'],
  },
  front: {
    brush: 'fold',
    width: 2.1,
    strokes: ['4,-80 10,-69 11,-55', '11,-53 12,-36 11,-16 15,0'],
  },
  sleeve: { brush: 'line', width: 2.2, strokes: ['1,-72 0,-57 -5,-43 -14,-29 / -20,-39 -19,-54'] },
  folds: {
    brush: 'fine',
    width: 1.2,
    strokes: ['-6,-68 -8,-55 -14,-44', '4,-44 3,-22 5,-3', '-4,-34 -6,-16 -12,-2'],
  },
  collar: { brush: 'wet', width: 2.8, strokes: ['-5,-83 1,-79 7,-71'] },
  sash: { brush: 'wet', width: 2.4, strokes: ['0,-54 11,-55', '9,-54 8,-42 5,-31'] },
  hem: { brush: 'line', width: 2.3, strokes: ['-27,-1 -16,1 -6,-0.5 4,1 14,0'] },
  shoe: { brush: 'jet', width: 3, strokes: ['11,0 16,0 19,-2'] },
  head: { drawing: SCHOLAR_HEAD, at: '0,-83', tilt: -12, scale: 1.1 },
  lantern: lanternPlantedAt('30,0'),
};

export const WALKER: Drawing = {
  robe: {
    wash: 'robe',
    shape:
      '2,-80 -8,-74 -14,-58 -13,-40 -17,-20 -25,-7 / -4,-3 15,-5 / 12,-18 11,-33 / 17,-33 23,-54 / 14,-62 9,-77',
  },
  shade: { brush: 'gray', width: 6, strokes: ['-4,-72 -9,-54 -9,-32 -16,-9', '10,-54 14,-38'] },
  back: {
    brush: 'fold',
    width: 2.5,
    strokes: ['2,-80 -8,-74 -14,-59 -12,-47', '-12,-46 -16,-23 -27,-7'],
  },
  arm: { brush: 'fold', width: 2, strokes: ['9,-75 14,-62 24,-57'] },
  sleeve: { brush: 'line', width: 2.2, strokes: ['-2,-68 1,-54 8,-42 15,-31 / 21,-42 23,-56'] },
  skirt: { brush: 'line', width: 2, strokes: ['10,-35 12,-18 16,-5', '-25,-7 -13,-4 0,-5 15,-5'] },
  folds: {
    brush: 'fine',
    width: 1.2,
    strokes: ['5,-62 11,-52 16,-42', '-4,-42 -6,-22 -12,-7', '3,-36 5,-9'],
  },
  sash: { brush: 'wet', width: 2.5, strokes: ['-13,-48 3,-47', '-12,-47 -19,-40 -26,-38'] },
  collar: { brush: 'wet', width: 2.7, strokes: ['1,-80 6,-76 10,-69'] },
  shoes: { brush: 'jet', width: 3.4, strokes: ['9,-2 14,-1 20,-2', '-19,-5 -16,-1 -11,0'] },
  staff: { brush: 'post', width: 1.7, strokes: ['23,-95 26,-88 / 25,-62 29,-30 33,1'] },
  head: { drawing: SCHOLAR_HEAD, at: '6,-79', tilt: 6, scale: 1.1 },
  lantern: lanternHeldAt('26,-58'),
};

export const ZITHER_PLAYER: Drawing = {
  robe: {
    wash: 'robe',
    shape: '-3,-47 -13,-41 -19,-26 -22,-12 -31,-1 / 0,2 31,0 / 27,-10 23,-22 14,-34 5,-46',
  },
  shade: { brush: 'gray', width: 6, strokes: ['-10,-39 -15,-22 -22,-4', '-8,-4 8,-3 24,-4'] },
  back: {
    brush: 'fold',
    width: 2.4,
    strokes: ['-3,-47 -13,-41 -19,-26 -19,-16', '-20,-17 -25,-8 -34,-1'],
  },
  farArm: {
    brush: 'fold',
    width: 2,
    strokes: ['6,-45 14,-36 20,-27 29,-23', '10,-30 16,-22 25,-20'],
  },
  lap: { brush: 'line', width: 2.2, strokes: ['-31,0 -14,2 0,0 16,2 30,0 / 31,-6 26,-12'] },
  folds: {
    brush: 'fine',
    width: 1.2,
    strokes: ['-14,-8 -2,-4 10,-7', '8,-2 18,-7 26,-6', '-12,-35 -12,-25 -7,-18'],
  },
  soundboard: { wash: 'timber', shape: '-20,-15 / 50,-22 / 55,-16 / -18,-11' },
  strings: {
    brush: 'thread',
    width: 0.5,
    from: '-19,-15 50,-21.6',
    to: '-18,-12.6 53,-18',
    count: 3,
  },
  zither: { brush: 'wet', width: [2.6, 4, 3, 4.4, 4], strokes: ['-20,-10.6 18,-12.4 55,-15'] },
  nut: { brush: 'post', width: 1.3, strokes: ['47,-22.6 51,-16'] },
  tassels: { brush: 'vermilion', width: 1.4, strokes: ['50,-14 51,-7 49,-1', '53,-14 55,-3'] },
  nearSleeve: { wash: 'robe', shape: '-7,-36 -3,-26 8,-23 / 5,-16 -6,-10 / -15,-20 -13,-34' },
  nearArm: {
    brush: 'line',
    width: 2,
    strokes: ['-6,-36 -3,-27 8,-23', '7,-22 3,-15 -6,-10 / -13,-16 -16,-24'],
  },
  hands: {
    brush: 'flesh',
    width: [2.6, 3.4, 1.4],
    strokes: ['7,-22 12,-22 15,-18', '27,-23 33,-24.6 37,-20'],
  },
  collar: { brush: 'wet', width: 2.4, strokes: ['-4,-47 1,-40 6,-33', '6,-45 6,-39 3,-32'] },
  head: { drawing: SCHOLAR_HEAD, at: '1,-47', tilt: 12, scale: 1.1 },
  lantern: lanternPlantedAt('-55,0'),
};

/** He sits on the ground and leans back on one arm. */
export const LISTENER: Drawing = {
  robe: {
    wash: 'robe',
    shape:
      '-9,-46 -17,-41 -21,-29 / -24,-15 -31,-2 / -14,1 6,2 35,0 / 26,-8 22,-21 17,-28 / 7,-31 4,-39 0,-45',
  },
  shade: {
    brush: 'gray',
    width: 6,
    strokes: ['-14,-38 -18,-20 -23,-3', '-7,-24 -2,-12 8,-8', '16,-18 19,-9 26,-2'],
  },
  proppedArm: {
    brush: 'fold',
    width: 2.2,
    strokes: [
      '-9,-46 -17,-41 / -21,-27',
      '-20,-30 -24,-15 / -32,-2',
      '-11,-33 -13,-20 / -11,-11 -17,-1',
    ],
  },
  restingArm: {
    brush: 'fold',
    width: 1.9,
    strokes: ['0,-44 4,-39 7,-31 / 19,-28', '-5,-33 -2,-23 / 4,-19 9,-9', '18,-28 16,-18 9,-9'],
  },
  hand: { brush: 'flesh', width: [2.6, 3.2, 1.4], strokes: ['18,-27 23,-26 26,-22'] },
  knee: { brush: 'fold', width: 2.1, strokes: ['21,-23 23,-14 26,-8 / 36,0'] },
  hem: {
    brush: 'line',
    width: 1.9,
    strokes: ['-33,-1 -22,1 -14,-0.6', '-10,1 4,2 / 12,-1 22,2 34,0'],
  },
  folds: {
    brush: 'fine',
    width: 1.1,
    strokes: ['-9,-13 -3,-6 / 8,-4', '18,-13 19,-7 / 25,-3', '5,-27 9,-22 / 10,-15'],
  },
  collar: { brush: 'wet', width: 2.3, strokes: ['-10,-46 -4,-41 1,-33'] },
  head: { drawing: SCHOLAR_HEAD, at: '-5,-46', tilt: -8, scale: 1.1 },
  lantern: lanternPlantedAt('-52,0'),
};

export const READER: Drawing = {
  robe: { wash: 'robe', shape: '0,-46 -11,-40 -17,-22 -22,0 / 22,0 / 24,-22 / 13,-31 7,-44' },
  back: { brush: 'fold', width: 2.6, strokes: ['0,-46 -11,-40 -17,-22 -23,0'] },
  sleeve: {
    brush: 'line',
    width: 2.2,
    strokes: ['8,-42 13,-31 24,-27', '-5,-35 -1,-21 11,-12 / 19,-17 23,-26'],
  },
  collar: { brush: 'wet', width: 2.6, strokes: ['-1,-46 4,-41 9,-34'] },
  hem: { brush: 'line', width: 2.2, strokes: ['-26,0 -10,1.4 6,-0.6 24,0'] },
  pages: { wash: 'paper', shape: '22,-26 / 28,-41 / 39,-38 / 33,-23' },
  book: {
    brush: 'fine',
    width: 1.5,
    strokes: ['22,-26 / 28,-41 / 39,-38 / 33,-23 / 22,-26', '33,-39 28,-26'],
  },
  desk: { brush: 'wet', width: [3.4, 3], strokes: ['12,-14 56,-14', '50,-13 51,0'] },
  head: { drawing: SCHOLAR_HEAD, at: '4,-46', tilt: 14, scale: 1.15 },
};
