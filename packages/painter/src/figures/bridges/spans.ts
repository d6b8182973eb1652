import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

// A bridge is 100 units long, and its origin is on the water under its middle.

const PIER_REFLECTION: Drawing = {
  ripples: {
    brush: 'water',
    width: 3.6,
    strokes: [
      '18,2 52,2',
      '17,5.4 44,5',
      '16,9 36,9',
      '13,13 29,13',
      '8,17 23,16.6',
      '-2,20.6 15,20',
    ],
  },
};

export const ARCH_BRIDGE: Drawing = {
  reflection: { drawing: PIER_REFLECTION },
  otherReflection: { drawing: PIER_REFLECTION, stretch: -1 },
  farParapet: {
    brush: 'fine',
    width: 0.6,
    strokes: ['-46,-11 -29,-21 -12,-33 2,-35.6 15,-33 32,-21 52,-10'],
  },
  vault: { wash: 'hollow', shape: '-18,0 -16,-12 -9,-20.6 0,-23 8,-21 / -2,-20 -9,-13 -12,-1.4' },
  face: {
    wash: 'stone',
    shape:
      '-52,1 / -51,-5 / -32,-15 -14,-27 0,-29.6 14,-27 32,-15 51,-5 / 52,1 / 18,0 / 16,-12 9,-20.6 0,-23 -9,-20.6 -16,-12 -18,0',
  },
  weathering: {
    brush: 'grey',
    width: 6,
    strokes: ['-21,-19 -23,-9 -23,0', '-33,-12 -35,0', '21,-19 24,-8 23,0', '30,-5 48,-2'],
  },
  leftCourses: {
    brush: 'masonry',
    width: 1,
    from: '-26,-17 -17,-17',
    to: '-49,-3 -22,-3',
    count: 5,
  },
  rightCourses: {
    brush: 'masonry',
    width: 1,
    from: '17,-17 26,-17',
    to: '22,-3 49,-3',
    count: 5,
  },
  archStones: {
    brush: 'fine',
    width: 0.55,
    strokes: [
      '-18,-5 -21,-5.6',
      '-16,-12 -19,-13.4',
      '-12,-18 -14,-20.6',
      '-5,-22.4 -6,-25.4',
      '3,-23 3.6,-26',
      '10,-20 12,-22.6',
      '15,-14 18,-15.6',
      '17.6,-6 21,-6.6',
    ],
  },
  waterline: { brush: 'scrub', width: 2.4, strokes: ['-18,0.4 -54,1', '18,0.4 54,1'] },
  creeper: {
    brush: 'straw',
    width: 1.1,
    from: '-27,-18 -28,-13 -27,-7',
    to: '-16,-26 -17,-21 -16,-15',
    count: 7,
  },
  outerRing: {
    brush: 'fine',
    width: 0.6,
    strokes: ['-21,0 -19,-13.4 -11,-23 0,-26 11,-23 19,-13.4 21,0'],
  },
  arch: {
    brush: 'wet',
    width: 1.7,
    strokes: ['1,-23 -9,-20.6 -16,-12 -18,1', '0,-23 9,-20.6 16,-12 18,1'],
  },
  parapet: {
    wash: 'paving',
    shape:
      '-51,-9 -32,-19 -14,-31 0,-33.6 14,-31 32,-19 51,-9 / 51,-5 / 32,-15 14,-27 0,-29.6 -14,-27 -32,-15 -51,-5',
  },
  deck: {
    brush: 'line',
    width: 1.3,
    strokes: ['-53,-4 -32,-15 -14,-27 0,-29.6 14,-27 32,-15 53,-4'],
  },
  rail: {
    brush: 'line',
    width: 0.8,
    strokes: ['-51,-9 -32,-19 -14,-31 0,-33.6 14,-31 32,-19 51,-9'],
  },
  posts: {
    brush: 'post',
    width: 1.1,
    strokes: [
      '-49,-12 -49,-6',
      '-35,-19.6 -35,-13.6',
      '-21,-29 -21,-23',
      '-7,-35 -7,-29',
      '7,-35 7,-29',
      '21,-29 21,-23',
      '35,-19.6 35,-13.6',
      '49,-12 49,-6',
    ],
  },
  lantern: lanternPlantedAt('7,-30', 0.36),
};

/** One span, 100 units from pier to pier. */
const SPAN: Drawing = {
  reflection: {
    brush: 'water',
    width: 11,
    strokes: ['-62,6 -32,6', '32,6 62,6', '-54,19 -24,19', '26,20 56,20', '-34,33 34,33'],
  },
  vault: { wash: 'hollow', shape: '-35,0 -29,-26 -12,-41 8,-42 / -10,-33 -20,-19 -23,-2' },
  face: {
    wash: 'stone',
    shape: '-51,0 / -51,-54 / 51,-54 / 51,0 / 35,0 / 29,-26 12,-41 -12,-41 -29,-26 -35,0',
  },
  weathering: { brush: 'grey', width: 16, strokes: ['-42,-48 -44,0', '36,-48 45,-22'] },
  courses: {
    brush: 'fine',
    width: 2,
    strokes: ['-50,-14 -37,-14', '-48,-30 -33,-30', '36,-22 52,-22', '28,-39 48,-39'],
  },
  arch: { brush: 'line', width: 4.4, strokes: ['-35,2 -29,-26 -12,-41 12,-41 29,-26 35,2'] },
};

export const LONG_BRIDGE: Drawing = {
  ramps: { brush: 'grey', width: 5, strokes: ['-42,-5 -54,-1', '42,-5 54,-1'] },
  outerSpans: { drawing: SPAN, at: '-37,0 37,0', scale: 0.155 },
  innerSpans: { drawing: SPAN, at: '-20,0 20,0', scale: 0.19 },
  middleSpan: { drawing: SPAN, scale: 0.215 },
  parapet: {
    wash: 'paving',
    shape:
      '-52,-6 -37,-11 -20,-13.8 0,-14.8 20,-13.8 37,-11 52,-6 / 52,-3.6 / 37,-8 20,-10.2 0,-11.6 -20,-10.2 -37,-8 -52,-3.6',
  },
  deck: {
    brush: 'line',
    width: 0.9,
    strokes: ['-54,-3 -37,-8.4 -20,-11 0,-12 20,-11 37,-8.4 54,-3'],
  },
  rail: {
    brush: 'line',
    width: 0.5,
    strokes: ['-52,-6 -37,-11 -20,-13.8 0,-14.8 20,-13.8 37,-11 52,-6'],
  },
  posts: {
    brush: 'post',
    width: 0.6,
    strokes: [
      '-46,-9.6 -46,-6',
      '-37,-12.4 -37,-8.4',
      '-28,-14 -28,-10',
      '-17,-15.4 -17,-11.4',
      '-6,-16 -6,-12',
      '6,-16 6,-12',
      '17,-15.4 17,-11.4',
      '28,-14 28,-10',
      '37,-12.4 37,-8.4',
      '46,-9.6 46,-6',
    ],
  },
  lantern: lanternPlantedAt('6,-12', 0.24),
};

const TRESTLE: Drawing = {
  reflection: { brush: 'water', width: 2, strokes: ['-9,1.6 9,1.6', '-5,5 6,5'] },
  legs: { brush: 'post', width: 1.4, strokes: ['-2,-17 -4.4,1', '2.4,-17 4.6,-0.6'] },
  tie: { brush: 'fold', width: 1.1, strokes: ['-6.6,-8 7,-9.4'] },
};

export const PLANK_BRIDGE: Drawing = {
  trestles: { drawing: TRESTLE, at: '-25,1 1,-1 26,1' },
  deck: {
    wash: 'planks',
    shape: '-50,-13 -25,-19.6 0,-21.6 26,-19.6 52,-13 / 50,-9 / 25,-15.4 0,-17.4 -26,-15.4 -52,-9',
  },
  planks: {
    brush: 'straw',
    width: 0.8,
    from: '-24,-19.6 -26,-15.6',
    to: '26,-19.6 24,-15.6',
    count: 16,
  },
  farEdge: { brush: 'line', width: 0.8, strokes: ['-50,-13 -25,-19.6 0,-21.6 26,-19.6 52,-13'] },
  nearEdge: {
    brush: 'wet',
    width: 2,
    strokes: [
      '-54,-8.4 -38,-12.6 -22,-16',
      '-27,-15.2 0,-17.2 27,-15.2',
      '22,-16 38,-12.4 53,-8.4',
    ],
  },
  lantern: lanternPlantedAt('26,-17', 0.45),
};
