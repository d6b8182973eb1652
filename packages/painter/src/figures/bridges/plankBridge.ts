import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

const TRESTLE: Drawing = {
  reflection: { brush: 'water', width: 2, strokes: ['-9,1.6 9,1.6', '-5,5 6,5'] },
  legs: { brush: 'post', width: 1.4, strokes: ['-2,-17 -4.4,1', '2.4,-17 4.6,-0.6'] },
  tie: { brush: 'fold', width: 1.1, strokes: ['-6.6,-8 7,-9.4'] },
};

/** Planks on three trestles, 100 units long. Its origin is on the water under its middle. */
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
