import type { Drawing } from '../hand/drawing';
import { LANTERN } from '../lantern';
import { COLONNADE, PLINTH } from './joinery';
import { HALL_ROOF, POINTED_ROOF, SKIRT_ROOF } from './roofs';

// Halls are 100 units wide. Pagodas are 100 units tall.

export const HALL: Drawing = {
  plinth: { drawing: PLINTH, at: '0,-6', scale: 0.88 },
  front: { drawing: COLONNADE, at: '0,-6' },
  roof: { drawing: HALL_ROOF, at: '0,-31' },
  lantern: { drawing: LANTERN, at: '-44,-32 44,-32', scale: 0.6 },
};

export const GREAT_HALL: Drawing = {
  plinth: { drawing: PLINTH, at: '0,-6', scale: 0.92 },
  upperFront: { drawing: COLONNADE, at: '0,-36', scale: 0.74 },
  front: { drawing: COLONNADE, at: '0,-6' },
  lowerRoof: { drawing: SKIRT_ROOF, at: '0,-30' },
  roof: { drawing: HALL_ROOF, at: '0,-52', scale: 0.86 },
  lantern: { drawing: LANTERN, at: '-44,-31 44,-31', scale: 0.6 },
};

const PAGODA_STOREY: Drawing = {
  wall: { wash: 'templeWall', shape: '-31,0 / -30,-36 / 30,-36 / 31,0' },
  shadedFace: { wash: 'shadow', shape: '14,0 / 14,-34 / 30,-34 / 31,0' },
  corners: { brush: 'post', width: 2.6, strokes: ['-30,-33 -31,0', '30,-33 31,0'] },
  nearCorners: { brush: 'fine', width: 2, strokes: ['-14,-32 -14,0', '14,-32 14,0'] },
  arch: { wash: 'window', shape: '-6,-2 -6,-15 0,-22 6,-15 6,-2' },
  eaves: { drawing: SKIRT_ROOF, at: '0,-31', scale: 1.25, stretch: 0.74 },
};

const SPIRE: Drawing = {
  mast: { brush: 'fold', width: 1, strokes: ['0,0 0,-13'] },
  rings: { brush: 'jet', width: 0.9, from: '-1.8,-4 1.8,-4', to: '-0.9,-8.4 0.9,-8.4', count: 3 },
};

export const PAGODA: Drawing = {
  seventh: { drawing: PAGODA_STOREY, at: '0,-73.6', scale: 0.21 },
  sixth: { drawing: PAGODA_STOREY, at: '0,-63.6', scale: 0.228 },
  fifth: { drawing: PAGODA_STOREY, at: '0,-52.8', scale: 0.245 },
  fourth: { drawing: PAGODA_STOREY, at: '0,-41.2', scale: 0.262 },
  third: { drawing: PAGODA_STOREY, at: '0,-28.9', scale: 0.28 },
  second: { drawing: PAGODA_STOREY, at: '0,-15.9', scale: 0.297 },
  first: { drawing: PAGODA_STOREY, at: '0,-2', scale: 0.315 },
  plinth: { drawing: PLINTH, at: '0,-2', scale: 0.3 },
  roof: { drawing: POINTED_ROOF, at: '0,-80.6', scale: 0.19 },
  spire: { drawing: SPIRE, at: '0,-87' },
};

/** A pagoda as distance leaves it: a grey shaft and one touch for each roof. */
export const FAR_PAGODA: Drawing = {
  shaft: { wash: 'timber', shape: '-10,2 / -5,-80 / 5,-80 / 10,2' },
  shade: { brush: 'gray', width: [5, 9], strokes: ['2,-78 5,0'] },
  lamp: { wash: 'window', shape: '-3,-47 / -3,-56 / 3,-56 / 3,-47' },
  roofs: {
    brush: 'wet',
    width: [1, 4, 6, 4, 1],
    from: '-18,-17 -11,-14 0,-15.5 11,-14 18,-17',
    to: '-11,-78 -6,-76 0,-79 6,-76 11,-78',
    count: 5,
  },
  spire: { brush: 'fold', width: 3, strokes: ['0,-79 0,-101'] },
};
