import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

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
  weathering: { brush: 'gray', width: 16, strokes: ['-42,-48 -44,0', '36,-48 45,-22'] },
  courses: {
    brush: 'fine',
    width: 2,
    strokes: ['-50,-14 -37,-14', '-48,-30 -33,-30', '36,-22 52,-22', '28,-39 48,-39'],
  },
  arch: { brush: 'line', width: 4.4, strokes: ['-35,2 -29,-26 -12,-41 12,-41 29,-26 35,2'] },
};

/** Five low stone arches, 100 units long. Its origin is on the water under its middle. */
export const LONG_BRIDGE: Drawing = {
  ramps: { brush: 'gray', width: 5, strokes: ['-42,-5 -54,-1', '42,-5 54,-1'] },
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
