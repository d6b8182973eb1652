import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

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

/** One humped stone arch, 100 units long. Its origin is on the water under its middle. */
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
    brush: 'gray',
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
