import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

/** The left half of the arch's ring, stone by stone. */
const RING: Drawing = {
  stones: {
    wash: 'daub',
    shape: '-32,8 -30.6,-11 -23,-23 -11.4,-30.4 0,-32 / 0,-28 / -10,-26 -19.6,-19.6 -25.6,-9 -27,8',
  },
  joints: {
    brush: 'line',
    width: 0.7,
    strokes: [
      '-27,-3 -32,-3.6',
      '-25.6,-9 -30.6,-11',
      '-23,-15 -27,-17.6',
      '-19.6,-19.6 -23,-23',
      '-15,-23.4 -17.4,-27.6',
      '-10,-26 -11.4,-30.4',
      '-4,-27.6 -4.6,-32',
    ],
  },
  damp: { brush: 'damp', width: 4, strokes: ['-28,-9 -29,6', '-17,-25 -24,-17', '-2,-30 -10,-28'] },
  back: { brush: 'masonry', width: 1, strokes: ['-32,4 -30.6,-11 -23,-23 -11.4,-30.4 0,-32'] },
  soffit: { brush: 'line', width: 1.9, strokes: ['2,-28 -10,-26 -19.6,-19.6 -25.6,-9 -27,8'] },
};

/** The wall over the left haunch. */
const SPANDREL: Drawing = {
  stains: { brush: 'damp', width: 9, from: '-54,-22 -55,-2', to: '-26,-28 -33,-13', count: 6 },
  shadow: { brush: 'drag', width: 4, strokes: ['-58,-19 -38,-24 -20,-29.6'] },
  courses: { brush: 'masonry', width: 1, from: '-48,-23 -22,-27', to: '-58,-5 -33,-7', count: 6 },
  joints: {
    brush: 'fine',
    width: 0.7,
    strokes: [
      '-33,-25 -33,-21.6',
      '-41,-20 -41,-17',
      '-35,-17.6 -35,-14',
      '-47,-16 -47,-12.6',
      '-39,-13 -39,-10',
    ],
  },
};

/** One thin, high arch of old stone, 100 units long, which springs from rock on both sides. */
export const RAINBOW_BRIDGE: Drawing = {
  vault: {
    wash: 'mossyStone',
    shape: '-27,8 -25.6,-9 -19.6,-19.6 -10,-26 2,-28 14,-25 / 2,-24 -9,-19 -16,-8 -18,5',
  },
  gloom: {
    brush: 'drag',
    width: [3, 7, 8, 5],
    strokes: ['8,-26 -8,-23.6 -19,-14 -23,4', '-14,-21 -21,-9 -21,5'],
  },
  vaultCourses: {
    brush: 'masonry',
    width: 1,
    from: '-20,-19 -11,-17',
    to: '-27,2 -18,0',
    count: 6,
  },
  face: {
    wash: 'mossyStone',
    shape:
      '-60,8 / -60,-21 / -38,-26 -16,-33 0,-35 16,-33 38,-26 60,-21 / 60,8 / 27,8 / 25.6,-9 19.6,-19.6 10,-26 0,-28 -10,-26 -19.6,-19.6 -25.6,-9 -27,8',
  },
  leftWall: { drawing: SPANDREL },
  rightWall: { drawing: SPANDREL, stretch: -1 },
  leftRing: { drawing: RING },
  rightRing: { drawing: RING, stretch: -1 },
  road: {
    wash: 'paving',
    shape:
      '-60,-23 -38,-28 -16,-35 0,-37 16,-35 38,-28 60,-23 / 60,-21 / 38,-26 16,-33 0,-35 -16,-33 -38,-26 -60,-21',
  },
  kerb: {
    brush: 'line',
    width: 1.5,
    strokes: ['-60,-20.6 -38,-25.6 -16,-32.6 0,-34.4 16,-32.6 38,-25.6 60,-20.6'],
  },
  farKerb: {
    brush: 'scrub',
    width: 0.8,
    strokes: ['-60,-23 -38,-28 -16,-35 0,-37 16,-35 38,-28 60,-23'],
  },
  posts: {
    brush: 'post',
    width: 1.3,
    strokes: [
      '-41,-31 -40.6,-25',
      '-27,-35.6 -27,-29.6',
      '-13,-39.6 -13,-34',
      '12,-39.6 12,-34',
      '25,-36 25,-30',
      '39.6,-31 39,-25.6',
    ],
  },
  rail: {
    brush: 'scrub',
    width: 1,
    strokes: ['-54,-27 -38,-31 -13,-38.4', '12,-38.6 38,-31 54,-27'],
  },
  moss: {
    brush: 'blot',
    width: 2.2,
    strokes: [
      '-35,-26.6 -32,-27',
      '-31,-26 -29,-26.4',
      '-21,-31 -18,-31.6',
      '29,-28.6 32,-28',
      '33,-26 35,-26',
      '20,-31 22,-30.6',
    ],
  },
  lantern: lanternPlantedAt('25,-31', 0.26),
};
