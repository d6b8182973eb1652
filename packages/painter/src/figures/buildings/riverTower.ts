import type { Drawing } from '../hand/drawing';
import { LANTERN } from '../lantern';
import { SCHOLAR } from '../people/scholars';

// The tower is seen corner on: a short, shaded side to the left, and its front to the right.

/** Its origin is under the near corner's eaves. */
const FLYING_EAVES: Drawing = {
  gloom: { brush: 'brimming', width: [4, 7, 3], strokes: ['-12,5 -36,0', '-12,5 38,0'] },
  side: { wash: 'wornTile', shape: '-10,-11 / -29,-15 / -39,-9 -50,-6 / -41,-2 -28,0 -16,1' },
  front: { wash: 'paleTile', shape: '-10,-11 / 30,-15 / 41,-9.6 53,-7 / 42,-2.6 10,0.6 -16,1' },
  tiles: {
    brush: 'straw',
    width: 1.2,
    from: '-8,-11 -9,-4 -12,1',
    to: '29,-14 35,-8 44,-3',
    count: 24,
  },
  hips: {
    brush: 'fold',
    width: 2.4,
    strokes: [
      '-29,-15 -39,-9 -49,-6.4 -54,-9',
      '30,-15 41,-9.6 51,-7.4 57,-10',
      '-10,-12 -12,-5 -17,1',
    ],
  },
  eaves: {
    brush: 'scrub',
    width: 3.2,
    strokes: ['-16,1 -28,0 -41,-2 -51,-6', '-16,1 10,0.6 42,-2.6 54,-7'],
  },
};

const TOP_ROOF: Drawing = {
  ...FLYING_EAVES,
  gable: { wash: 'timber', shape: '-29,-14 -24,-21 -21,-29 / -16,-19 -9,-10' },
  front: {
    wash: 'wornTile',
    shape:
      '-21,-29 2,-29.6 23,-32 / 26,-22 33,-13 / 42,-9.6 53,-7 / 42,-2.6 10,0.6 -16,1 / -9,-10 / -16,-19 -21,-29',
  },
  upperTiles: {
    brush: 'straw',
    width: 1.3,
    from: '-17,-28 -12,-18 -6,-8',
    to: '21,-31 25,-21 33,-10',
    count: 18,
  },
  verges: {
    brush: 'fold',
    width: 1.9,
    strokes: ['-21,-29 -24,-21 -31,-13', '-21,-29 -16,-19 -9,-10', '23,-32 26,-22 33,-13'],
  },
  ridge: { brush: 'line', width: 3.2, strokes: ['-22,-33 -23,-29.6 / 2,-29.6 24,-32 / 23.6,-36'] },
};

/** An open floor, 28 units high. */
const ROOM: Drawing = {
  side: { wash: 'hemp', shape: '-34,-2 / -33,-31 / -12,-27 / -12,4' },
  front: { wash: 'daub', shape: '-12,4 / -12,-27 / 35,-31 / 36,-2' },
  bays: { wash: 'window', shape: '0,-7 / 0,-20 / 21,-22 / 21,-9' },
  bars: { brush: 'post', width: 1.2, from: '3,-21 3,-7', to: '18,-22 18,-8', count: 6 },
  lattice: { brush: 'thread', width: 0.9, from: '-31,-24 -31,-4', to: '-15,-21 -15,0', count: 6 },
  lacquer: { brush: 'vermilion', width: 2.8, from: '-11,-26 -11,3', to: '34,-29 35,-2', count: 5 },
  columns: { brush: 'line', width: 1.6, from: '-12,-26 -12.4,4', to: '35,-30 36,-2', count: 5 },
  farColumn: { brush: 'line', width: 1.8, strokes: ['-33,-30 -34,-2'] },
};

const BALCONY: Drawing = {
  rail: { brush: 'line', width: 1.3, strokes: ['-42,-10 -14,-2 / 47,-10'] },
  sideBalusters: {
    brush: 'fine',
    width: 1.2,
    from: '-41,-11 -41,-2',
    to: '-19,-4 -19,4',
    count: 5,
  },
  balusters: { brush: 'fine', width: 1.3, from: '-14,-4 -14,6', to: '46,-12 46,-2', count: 10 },
  floor: { brush: 'wet', width: 3, strokes: ['-14,6 -44,-2', '-15,6 49,-2'] },
};

const STOREY: Drawing = { ...ROOM, ...BALCONY };

/** 100 units tall, with its bastion. A poet looks out from the middle floor. */
export const RIVER_TOWER: Drawing = {
  bastion: { wash: 'stone', shape: '-46,10 / -39,-17 / -11,-12 / 42,-17 / 48,10' },
  shadedSide: {
    brush: 'sweep',
    width: [9, 13, 4],
    strokes: ['-17,-7 -19,8', '-20,-9 -33,-10 -39,4'],
  },
  courses: {
    brush: 'masonry',
    width: 0.8,
    from: '-39,-13 -11,-8 / 42,-13',
    to: '-43,-1 -12,4 / 45,-1',
    count: 5,
  },
  corners: { brush: 'scrub', width: 1.6, strokes: ['-11,-12 -12,8', '42,-17 44,-4 49,8'] },
  firstFloor: { drawing: STOREY, at: '0,-16', scale: 0.7, stretch: 1.25 },
  firstRoof: { drawing: FLYING_EAVES, at: '0,-33', scale: 0.72, stretch: 1.2 },
  secondFloor: { drawing: ROOM, at: '0,-42.6', scale: 0.66, stretch: 1.05 },
  poet: { drawing: SCHOLAR, at: '29,-43', scale: 0.15 },
  secondBalcony: { drawing: BALCONY, at: '0,-42.6', scale: 0.6, stretch: 1.25 },
  secondRoof: { drawing: FLYING_EAVES, at: '0,-59', scale: 0.7 },
  thirdFloor: { drawing: STOREY, at: '0,-68', scale: 0.54 },
  roof: { drawing: TOP_ROOF, at: '0,-81', scale: 0.62 },
  lantern: { drawing: LANTERN, at: '44,-38 -42,-37', scale: 0.36 },
};
