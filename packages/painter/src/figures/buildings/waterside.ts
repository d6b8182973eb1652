import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

/** It runs out from a bank on the left. Its origin is on the water. */
export const JETTY: Drawing = {
  reflection: { brush: 'water', width: 3.4, strokes: ['-36,3 52,3.4', '0,8 46,8'] },
  farPiles: { brush: 'fine', width: 1.4, from: '-24,-12 -24,-3', to: '41,-12 41,-3', count: 4 },
  deck: { wash: 'planks', shape: '-50,-17 / 42,-16 / 50,-10 / -50,-10' },
  planks: { brush: 'straw', width: 0.9, from: '-48,-17 -44,-10', to: '41,-16 48,-10', count: 18 },
  edges: { brush: 'line', width: 1, strokes: ['-50,-17 0,-16 42,-16 / 50,-10'] },
  beam: { brush: 'wet', width: [2, 2.6, 2], strokes: ['-52,-10 0,-9.2 51,-10'] },
  piles: { brush: 'post', width: 2, from: '-32,-13 -33,1', to: '24,-13 24,2', count: 3 },
  bollard: { brush: 'post', width: 2.3, strokes: ['47,-23 47.6,2'] },
  lantern: lanternPlantedAt('36,-13', 0.7),
};

/** A stone embankment, with steps down to the water at its origin. Houses can stand on it. */
export const QUAY: Drawing = {
  face: { wash: 'stone', shape: '-50,0 / -50,-9 / 0,-9 50,-9 / 50,0 / 0,0 -50,0' },
  damp: { brush: 'sweep', width: [3, 6, 5, 2], strokes: ['-50,-3 8,-3', '50,-3 26,-3'] },
  courses: { brush: 'masonry', width: 1, strokes: ['-50,-6 50,-6', '-50,-3 50,-3'] },
  pavement: { wash: 'paving', shape: '-50,-9 / -49,-11 / 0,-11 49,-11 / 50,-9 / 0,-9 -50,-9' },
  kerb: { brush: 'line', width: 1.1, strokes: ['-52,-9 0,-9 52,-9'] },
  steps: { brush: 'post', width: 0.9, from: '8,-8 19,-8', to: '16,-1.4 28,-1.4', count: 4 },
  waterline: { brush: 'wet', width: 1.8, strokes: ['-52,0 -20,0.4 14,0', '52,0 24,0.4'] },
  lantern: lanternPlantedAt('4,-10', 0.45),
};
