import type { Drawing } from '../hand/drawing';
import { LANTERN } from '../lantern';
import { COLONNADE, PLINTH, RAILING } from './joinery';
import { HALL_ROOF, POINTED_ROOF, SKIRT_ROOF } from './roofs';

// Halls are 100 units wide. Pagodas and towers are 100 units tall.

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
  shade: { brush: 'grey', width: [5, 9], strokes: ['2,-78 5,0'] },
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

const GALLERY: Drawing = {
  front: { drawing: COLONNADE },
  balcony: { drawing: RAILING, scale: 0.84 },
};

export const RIVER_TOWER: Drawing = {
  terrace: { wash: 'rampart', shape: '-40,3 / -36,-16 / 36,-16 / 40,3' },
  courses: {
    brush: 'masonry',
    width: 0.7,
    from: '-36,-12.5 36,-12.5',
    to: '-39,-1 39,-1',
    count: 4,
  },
  terraceSides: {
    brush: 'line',
    width: 1.4,
    strokes: ['-36,-16 -37.5,-6 -41,3', '36,-16 37.5,-6 41,3'],
  },
  weathering: {
    brush: 'grey',
    width: 7,
    strokes: ['31,-15 34,2', '-32,-15 -33,-3', '22,-15 23,-6'],
  },
  gateway: { wash: 'hollow', shape: '-5,1 -5,-6 -2.5,-10 2.5,-10 5,-6 5,1' },
  firstFloor: { drawing: GALLERY, at: '0,-16', scale: 0.66, stretch: 1.15 },
  firstRoof: { drawing: SKIRT_ROOF, at: '0,-33', scale: 0.7, stretch: 1.15 },
  secondFloor: { drawing: GALLERY, at: '0,-41.5', scale: 0.62 },
  secondRoof: { drawing: SKIRT_ROOF, at: '0,-57', scale: 0.68 },
  thirdFloor: { drawing: GALLERY, at: '0,-65', scale: 0.54 },
  roof: { drawing: HALL_ROOF, at: '0,-79', scale: 0.64 },
  lantern: { drawing: LANTERN, at: '-37,-34 37,-34', scale: 0.4 },
};
