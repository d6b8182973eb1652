import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';
import { SCHOLAR } from '../people/scholars';
import { AWNING, MOORING } from './hulls';

/** A battened lugsail on its mast, 100 units tall. */
const LUGSAIL: Drawing = {
  cloth: {
    wash: 'sail',
    shape: '11,-78 / -22,-100 / -33,-76 -39,-46 -38,-17 / -12,-13 13,-15 / 15,-46 11,-78',
  },
  belly: {
    brush: 'gray',
    width: 8,
    from: '-22,-91 -8,-82 9,-73',
    to: '-36,-24 -14,-20 10,-21',
    count: 6,
  },
  battens: {
    brush: 'line',
    width: 1.2,
    from: '-28,-87 -8,-75 13,-68',
    to: '-39,-31 -13,-25 15,-26',
    count: 5,
  },
  edges: {
    brush: 'fine',
    width: 1,
    strokes: ['-22,-100 -33,-76 -39,-46 -38,-17', '11,-78 15,-46 13,-15'],
  },
  spars: { brush: 'line', width: 2, strokes: ['-24,-102 -6,-88 13,-77', '-40,-17 -12,-13 15,-15'] },
  mast: { brush: 'fold', width: 2.3, strokes: ['0,6 0.5,-55 0,-108'] },
  pennant: {
    brush: 'vermilion',
    width: [3, 2.4, 0.4],
    strokes: ['0,-105 7,-107 12,-104.5 18,-106'],
  },
};

export const JUNK: Drawing = {
  sheets: { brush: 'thread', width: 0.5, from: '-26,-78 -43,-22', to: '-30,-36 -43,-22', count: 3 },
  foresail: { drawing: LUGSAIL, at: '35,-10', scale: 0.62, stretch: 0.9, tilt: 7 },
  mainsail: { drawing: LUGSAIL, at: '2,-12', scale: 0.95, stretch: 0.92 },
  cabin: { drawing: AWNING, at: '-23,-9.5', scale: 0.7 },
  lantern: lanternPlantedAt('-49,-20', 0.36),
  crew: { drawing: SCHOLAR, at: '19,-7', scale: 0.16 },
  hull: {
    wash: 'hull',
    shape: '-51,-23 -34,-14 0,-9 30,-10 51,-17 / 45,-7 36,0.5 / 0,1.4 -37,0.5 / -46,-9 -51,-23',
  },
  grain: { brush: 'drag', width: 10, strokes: ['-47,-16 -33,-7 -4,-4 30,-5', '47,-12 32,-5 0,-3'] },
  bilge: {
    brush: 'wet',
    width: 4.4,
    strokes: ['-49,-18 -42,-5 -28,-1 6,-0.5', '49,-14 40,-4 24,-1 -4,-0.5'],
  },
  wales: {
    brush: 'line',
    width: 1.5,
    strokes: ['-53,-24 -34,-14 0,-9 30,-10 53,-18', '-48,-15 -30,-8.5 0,-5 30,-6 46,-11'],
  },
  rudder: { brush: 'dark', width: [1.4, 4], strokes: ['-48,-13 -49,0'] },
  mooring: { drawing: MOORING },
};

/** All that distance leaves of a boat: a leaning sail and one touch for the hull. */
export const FAR_SAIL: Drawing = {
  reflection: { brush: 'water', width: 6, strokes: ['-38,8 34,8', '-18,18 16,18'] },
  cloth: { wash: 'sail', shape: '16,-84 / -12,-100 / -22,-60 -24,-16 / 16,-14 / 21,-50 16,-84' },
  belly: { brush: 'gray', width: 16, strokes: ['-4,-90 -12,-55 -13,-18'] },
  battens: { brush: 'fine', width: 1.8, from: '-16,-80 18,-68', to: '-23,-34 19,-30', count: 4 },
  leech: { brush: 'fold', width: 2.8, strokes: ['-13,-101 17,-84', '10,-106 12,-56 8,-4'] },
  hull: { brush: 'wet', width: [4, 9, 8, 2], strokes: ['-38,-9 -20,-2 16,-2 40,-8'] },
  lantern: lanternPlantedAt('-40,-6', 0.7),
};
