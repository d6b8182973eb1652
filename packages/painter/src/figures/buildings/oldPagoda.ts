import type { Drawing } from '../hand/drawing';

const WEEDS: Drawing = {
  stems: {
    brush: 'fold',
    width: 6,
    strokes: ['0,0 10,-22 30,-34', '6,-14 -8,-34', '0,0 22,4 28,34'],
  },
  leaves: { brush: 'straw', width: 8, from: '-4,-6 -20,-40', to: '10,-4 44,-24', count: 6 },
};

/** Three faces of an eight-sided storey, the last in shade, under one sweep of the brush. */
const STOREY: Drawing = {
  wall: { wash: 'brick', shape: '-35,2 / -33,-40 / 33,-40 / 35,2' },
  shade: { brush: 'drag', width: [17, 19, 14], strokes: ['24,-36 25,-2'] },
  stains: { brush: 'damp', width: 11, from: '-28,-34 -29,-8', to: '10,-34 10,-14', count: 3 },
  corners: {
    brush: 'scrub',
    width: 3.6,
    strokes: ['-33,-36 -35,1', '-15,-34 -16,-2', '33,-36 35,1'],
  },
  arch: { wash: 'window', shape: '-6,-4 / -6,-16 -1,-23 5,-16 / 5,-4' },
  jamb: { brush: 'wet', width: 5, strokes: ['3,-21 -3,-21 -6,-13 -6,-3'] },
  gloom: { brush: 'sweep', width: [6, 10, 8], strokes: ['-32,-28 0,-30 33,-28'] },
  roof: { wash: 'wornTile', shape: '-31,-43 / 31,-43 / 47,-34 / 17,-34 / -17,-34 / -47,-34' },
  eaves: {
    brush: 'ridge',
    width: [6, 7, 4, 0.8],
    strokes: ['-12,-37 -28,-34.6 -42,-33 -53,-39', '8,-37 28,-35 42,-33 54,-39'],
  },
  nearEaves: { brush: 'line', width: 6, strokes: ['-22,-39 -12,-35 10,-35 22,-39'] },
};

/** Weathered brick, 100 units tall. It has settled out of true, and weeds grow on its eaves. */
export const OLD_PAGODA: Drawing = {
  seventh: { drawing: STOREY, at: '0.9,-75', scale: 0.19, tilt: 2 },
  sixth: { drawing: STOREY, at: '0.7,-65.6', scale: 0.222, tilt: -1 },
  fifth: { drawing: STOREY, at: '0.3,-55', scale: 0.252, tilt: 2 },
  fourth: { drawing: STOREY, at: '0.3,-43.2', scale: 0.28 },
  third: { drawing: STOREY, at: '0,-30.4', scale: 0.305, tilt: 1.5 },
  second: { drawing: STOREY, at: '0,-16.6', scale: 0.328, tilt: -1 },
  first: { drawing: STOREY, at: '0,-2', scale: 0.35 },
  cap: {
    brush: 'ridge',
    width: [1.4, 3.4, 1],
    strokes: ['1,-88 -1.4,-84.4 -6,-82.4', '1,-88 3.6,-84.4 8,-82'],
  },
  finial: { brush: 'wet', width: [2.8, 1, 2.2, 0.7, 1.4, 0.4, 0.2], strokes: ['1,-88 1.4,-101'] },
  weeds: { drawing: WEEDS, at: '10,-54 12,-29', scale: 0.11 },
  windwardWeeds: { drawing: WEEDS, at: '-7,-74 -11,-42', scale: 0.08, stretch: -1 },
};
