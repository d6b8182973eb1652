import type { Drawing } from '../hand/drawing';

// A roof is about 100 units wide, and its origin is the middle of its eaves.

/** A plain pitched roof, seen from its left gable. */
export const GABLED_ROOF: Drawing = {
  slope: {
    wash: 'tile',
    shape: '-32,-24 0,-22 33,-24 / 41,-11 52,-1 / 22,0 -9,1 / -22,-10 -32,-24',
  },
  tiles: {
    brush: 'tiles',
    width: 6,
    from: '-27,-22 -18,-10 -7,0',
    to: '30,-22 38,-10 47,-1',
    count: 8,
  },
  farVerge: { brush: 'wet', width: [3.4, 3, 1.4], strokes: ['-32,-24 -41,-11 -53,-2'] },
  ridge: { brush: 'ridge', width: 3, strokes: ['-36,-28 -29,-23.5 0,-22 29,-23.5 37,-27.5'] },
  eaves: { brush: 'line', width: 2.2, strokes: ['-10,1 22,0.4 54,-1.4'] },
};

/** The same roof, seen from the front as one dark band. */
export const LONG_ROOF: Drawing = {
  slope: {
    wash: 'tile',
    shape: '-44,-18 0,-16.5 44,-18 / 47,-8 52,0 / 0,1 -52,0 / -47,-8 -44,-18',
  },
  tiles: {
    brush: 'tiles',
    width: 6.5,
    from: '-41,-16 -44,-8 -48,0',
    to: '41,-16 44,-8 48,0',
    count: 11,
  },
  ridge: { brush: 'ridge', width: 3, strokes: ['-49,-22 -41,-18 0,-16.5 41,-18 49,-22'] },
  eaves: { brush: 'line', width: 2.2, strokes: ['-54,-0.5 0,1 54,-0.5'] },
};

/** The eaves of a lower storey, which turn up at both corners. */
export const SKIRT_ROOF: Drawing = {
  shadow: { brush: 'gray', width: [5, 5], strokes: ['-35,3 35,3'] },
  slope: {
    wash: 'tile',
    shape: '-30,-12 / 30,-12 / 40,-6.5 52,-6 / 40,-0.5 0,1 -40,-0.5 -52,-6 / -40,-6.5 -30,-12',
  },
  tiles: {
    brush: 'tiles',
    width: 2.8,
    from: '-28,-11 -33,-5 -40,-1',
    to: '28,-11 33,-5 40,-1',
    count: 13,
  },
  hips: {
    brush: 'wet',
    width: [2, 2.8, 2.2, 0.5],
    strokes: ['-30,-12 -40,-6.5 -49,-6 -55,-11', '30,-12 40,-6.5 49,-6 55,-11'],
  },
  eaves: { brush: 'line', width: 2, strokes: ['-52,-6 -40,-0.5 0,1 40,-0.5 52,-6'] },
};

/** The hip-and-gable roof of a hall. */
export const HALL_ROOF: Drawing = {
  shadow: { brush: 'gray', width: [5, 5], strokes: ['-35,3 35,3'] },
  slope: {
    wash: 'tile',
    shape:
      '-26,-27 0,-25.5 26,-27 / 28,-17 / 39,-9 52,-7 / 40,-0.5 0,1 -40,-0.5 -52,-7 / -39,-9 -28,-17 / -26,-27',
  },
  tiles: {
    brush: 'tiles',
    width: 3,
    from: '-23,-25 -28,-12 -39,-1',
    to: '23,-25 28,-12 39,-1',
    count: 13,
  },
  hips: {
    brush: 'wet',
    width: [2, 2.4, 2.8, 0.5],
    strokes: ['-26,-27 -28,-17 / -39,-9 -49,-7.5 -56,-13', '26,-27 28,-17 / 39,-9 49,-7.5 56,-13'],
  },
  ridge: { brush: 'ridge', width: 3, strokes: ['-26,-33 -27,-27.5 / 0,-25.5 27,-27.5 / 26,-33'] },
  eaves: { brush: 'line', width: 2, strokes: ['-52,-7 -40,-0.5 0,1 40,-0.5 52,-7'] },
};

export const POINTED_ROOF: Drawing = {
  slope: {
    wash: 'tile',
    shape: '0,-38 13,-21 32,-9 51,-8 / 34,0 15,0 / 0,2 -17,0 / -34,0 -51,-8 / -32,-9 -13,-21 0,-38',
  },
  tiles: {
    brush: 'tiles',
    width: 3.4,
    from: '-2,-32 -16,-15 -37,-2',
    to: '2,-32 16,-15 37,-2',
    count: 10,
  },
  hips: {
    brush: 'ridge',
    width: [1.6, 3, 3, 0.6],
    strokes: ['0,-38 -13,-21 -32,-9.5 -47,-8 -55,-15', '0,-38 13,-21 32,-9.5 47,-8 55,-15'],
  },
  nearHips: { brush: 'fold', width: 1.8, strokes: ['-19,0 -8,-16 0,-36', '17,0 7,-16 0,-36'] },
  eaves: { brush: 'line', width: 2.4, strokes: ['-52,-9 -35,0 -18,-1 / 0,2 16,-1 / 35,0 52,-9'] },
  finial: { brush: 'jet', width: [4, 2, 4.6, 0.8], strokes: ['0,-36 0,-48'] },
};

export const THATCHED_ROOF: Drawing = {
  shadow: { brush: 'gray', width: 6, strokes: ['-42,2 0,5 44,2'] },
  thatch: {
    wash: 'thatch',
    shape: '-26,-30 0,-28.5 25,-31 / 38,-15 53,-2 / 22,1 -18,3 / -52,-3 / -38,-15 -26,-30',
  },
  damp: {
    brush: 'damp',
    width: 9,
    from: '-26,-27 -35,-15 -44,-5',
    to: '21,-28 28,-20 36,-11',
    count: 6,
  },
  upperStraw: {
    brush: 'straw',
    width: 1.2,
    from: '-23,-28 -22,-20 -20,-11',
    to: '23,-29 30,-20 38,-11',
    count: 12,
  },
  lowerStraw: {
    brush: 'straw',
    width: 1.4,
    from: '-49,-1 -44,-7 -39,-12',
    to: '50,0 44,-6 39,-11',
    count: 24,
  },
  hips: {
    brush: 'fold',
    width: 2.2,
    strokes: ['-26,-30 -38,-15 -54,-2', '25,-31 38,-15 55,-1', '-25,-28 -22,-12 -18,3'],
  },
  ridge: { brush: 'ridge', width: 3.4, strokes: ['-29,-30.5 0,-28.5 28,-31.5'] },
  eaves: { brush: 'scrub', width: 2.8, strokes: ['-52,-2 -18,3 / 22,1.4 53,-1.4'] },
};

export const THATCHED_CONE: Drawing = {
  thatch: { wash: 'thatch', shape: '0,-38 20,-18 51,-2 / 12,3 -22,2 -51,-3 / -21,-18 0,-38' },
  damp: {
    brush: 'damp',
    width: 9,
    from: '-2,-33 -17,-17 -36,-5',
    to: '2,-33 12,-21 26,-11',
    count: 4,
  },
  upperStraw: {
    brush: 'straw',
    width: 1.2,
    from: '-2,-33 -13,-21 -27,-11',
    to: '2,-33 13,-21 27,-10',
    count: 9,
  },
  lowerStraw: {
    brush: 'straw',
    width: 1.4,
    from: '-47,0 -37,-6 -28,-12',
    to: '47,2 37,-5 28,-11',
    count: 20,
  },
  sides: { brush: 'fold', width: 2.6, strokes: ['0,-38 -21,-18 -54,-2', '0,-38 20,-18 54,-1'] },
  eaves: { brush: 'scrub', width: 2.8, strokes: ['-51,-2 -22,2 12,3 51,-1'] },
  knot: { brush: 'wet', width: [6, 3, 4], strokes: ['0,-36 0.5,-43'] },
};
