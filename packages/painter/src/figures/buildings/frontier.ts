import type { Drawing } from '../hand/drawing';
import { WINDOW } from './joinery';
import { GREAT_HALL } from './temples';

const MERLON: Drawing = {
  stone: { wash: 'paving', shape: '-5,2 / -5,-7 / 5,-7 / 5,2' },
  edge: { brush: 'post', width: 2, strokes: ['-5,0 / -5,-7 / 5,-7 / 5,0 / 11,0'] },
};

export const WATCHTOWER: Drawing = {
  walls: { wash: 'rampart', shape: '-43,10 / -35,-78 / 35,-78 / 43,10' },
  shadedSide: { wash: 'shadow', shape: '16,12 / 13,-78 / 35,-78 / 43,10' },
  weathering: { brush: 'gray', width: 16, strokes: ['24,-76 30,6', '-28,-74 -32,-24'] },
  courses: { brush: 'masonry', width: 1.6, from: '-35,-68 35,-68', to: '-41,-6 41,-6', count: 6 },
  corners: {
    brush: 'fold',
    width: 3.2,
    strokes: ['-35,-80 -38,-36 -44,8', '13,-78 16,10', '35,-80 38,-36 44,8'],
  },
  loopholes: { drawing: WINDOW, at: '-26,-54 -11,-54 4,-54', scale: 1.4, stretch: 0.6 },
  battlements: { drawing: MERLON, at: '-29,-78 -10,-78 9,-78 28,-78', scale: 1.15 },
};

export const GATE_TOWER: Drawing = {
  hall: { drawing: GREAT_HALL, at: '0,-36', scale: 0.76 },
  walls: { wash: 'rampart', shape: '-50,4 / -44,-38 / 44,-38 / 50,4' },
  weathering: {
    brush: 'gray',
    width: 11,
    strokes: ['38,-36 42,2', '-38,-36 -41,-8', '22,-36 24,-16'],
  },
  courses: { brush: 'masonry', width: 1, from: '-44,-32 44,-32', to: '-49,-3 49,-3', count: 6 },
  corners: { brush: 'fold', width: 2.4, strokes: ['-44,-39 -46,-16 -51,4', '44,-39 46,-16 51,4'] },
  gateway: { wash: 'hollow', shape: '-10,2 -10,-14 -5,-22 5,-22 10,-14 10,2' },
  arch: { brush: 'line', width: 1.8, strokes: ['-11,3 -11,-14 -5,-23 5,-23 11,-14 11,3'] },
  battlements: {
    drawing: MERLON,
    at: '-41,-38 -31,-38 -21,-38 -11,-38 -1,-38 9,-38 19,-38 29,-38 39,-38',
    scale: 0.6,
  },
};

/** A length of wall that runs from x 0 to 100, and stands 100 high on its ridge. */
export const WALL_LENGTH: Drawing = {
  face: { wash: 'rampart', shape: '-1,22 / -1,-78 / 50,-78 101,-78 / 101,22 / 50,26 -1,22' },
  weathering: { brush: 'gray', width: 34, strokes: ['30,-72 34,10'] },
  courses: { brush: 'fine', width: 3, from: '4,-52 70,-52', to: '30,-4 98,-4', count: 3 },
  walk: { brush: 'post', width: 5, strokes: ['-2,-68 50,-68 102,-68'] },
  foot: { brush: 'scrub', width: 13, strokes: ['-8,20 50,24 108,20'] },
  battlements: { drawing: MERLON, at: '15,-78 65,-78', scale: 3 },
};
