import type { Drawing } from '../hand/drawing';

/** A seine hauled up a mast 100 units tall, and staked out like a tent. */
export const HOISTED_NET: Drawing = {
  mast: { brush: 'fold', width: 1.7, strokes: ['-5,1 -4,-36 -1.4,-72 2,-104'] },
  twine: {
    wash: 'tannedNet',
    shape:
      '1,-91 -6,-62 -17,-37 -31,-21 / -22,-11 -8,-8 5,-14 / 18,-8 35,-12 50,-28 / 28,-40 11,-63 1,-91',
  },
  gathers: {
    brush: 'sweep',
    width: [1, 2.6, 4.6, 3, 0.6],
    strokes: [
      '1,-91 -5,-60 -14,-36 -26,-19',
      '1,-90 1,-58 2,-34 5,-14',
      '1,-91 10,-61 26,-38 47,-27',
    ],
  },
  folds: {
    brush: 'damp',
    width: 3.4,
    from: '0,-84 -5,-46 -17,-12',
    to: '2,-84 14,-44 36,-14',
    count: 6,
  },
  drops: {
    brush: 'thread',
    width: 0.34,
    from: '0,-84 -6,-60 -17,-36 -28,-17',
    to: '1,-84 1,-58 1,-34 1,-10',
    count: 11,
  },
  leeDrops: {
    brush: 'thread',
    width: 0.34,
    from: '1,-84 2,-58 5,-32 11,-8',
    to: '2,-86 11,-61 26,-39 44,-18',
    count: 14,
  },
  swags: {
    brush: 'thread',
    width: 0.34,
    from: '-6,-62 -4,-60 -1,-60 1,-61 / 4,-59 8,-60 11,-63',
    to: '-17,-37 -12,-32 -4,-31 2,-35 / 10,-31 20,-33 28,-40',
    count: 11,
  },
  lowSwags: {
    brush: 'thread',
    width: 0.34,
    from: '-18,-35 -13,-30 -4,-29 2,-33 / 11,-29 21,-31 30,-39',
    to: '-30,-22 -21,-13 -8,-10 5,-16 / 17,-10 34,-14 48,-29',
    count: 9,
  },
  footRope: {
    brush: 'line',
    width: 0.9,
    strokes: ['-31,-21 -22,-11 -8,-8 5,-14', '5,-14 18,-8 35,-12 50,-28'],
  },
  sinkers: {
    brush: 'wet',
    width: [1, 1.7, 1],
    strokes: [
      '-25,-13 -25,-11',
      '-19,-10 -19,-7.6',
      '-9,-8 -9,-5.6',
      '14,-9 14,-6.6',
      '20,-8 20,-5.6',
      '32,-11 32,-8.4',
      '41,-17 41,-14.6',
    ],
  },
  stakes: { brush: 'fold', width: 1.5, strokes: ['-29,1 -32,-29', '6,3 4.6,-20', '46,0 51.6,-37'] },
  lashing: { brush: 'fold', width: 1.4, strokes: ['-1.4,-92 3,-90', '2,-91 6,-88 11,-89'] },
};
