import { CORMORANT, DRYING_CORMORANT } from '../animals/waterBirds';
import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';
import { LISTENER, SCHOLAR } from '../people/scholars';
import { ANGLER, POLER } from '../people/workers';
import { AWNING, FAR_SIDE, MOORING, NEAR_SIDE } from './hulls';

export const SKIFF: Drawing = {
  inside: { drawing: FAR_SIDE },
  lantern: lanternPlantedAt('38,-8', 0.42),
  crew: { drawing: LISTENER, at: '-10,-5', scale: 0.42 },
  hull: { drawing: NEAR_SIDE },
  oar: { brush: 'dark', width: [1, 1, 1.1, 2.8, 2], strokes: ['-20,-14 -48,5'] },
  mooring: { drawing: MOORING },
};

const BOATMAN_AND_GUEST: Drawing = {
  boatman: { drawing: POLER, at: '-39,-7.4', scale: 0.31, robe: 'ochre' },
  guest: { drawing: LISTENER, at: '27,-5', scale: 0.34 },
};

export const AWNING_BOAT: Drawing = {
  inside: { drawing: FAR_SIDE, scale: 0.8, stretch: 1.3 },
  sternAwning: { drawing: AWNING, at: '-17,-3.6', scale: 0.74, stretch: 0.85, tilt: 3 },
  awning: { drawing: AWNING, at: '-2,-3.4', scale: 0.92, stretch: 0.8 },
  lantern: lanternPlantedAt('45,-8', 0.38),
  crew: { drawing: BOATMAN_AND_GUEST },
  hull: { drawing: NEAR_SIDE, scale: 0.8, stretch: 1.3 },
  mooring: { drawing: MOORING },
};

export const ANGLERS_BOAT: Drawing = {
  inside: { drawing: FAR_SIDE, scale: 0.8, stretch: 1.25 },
  lantern: lanternPlantedAt('-2,-5', 0.45),
  awning: { drawing: AWNING, at: '-19,-4.5', scale: 0.8, stretch: 0.9 },
  crew: { drawing: ANGLER, at: '29,-5.5', scale: 0.38 },
  hull: { drawing: NEAR_SIDE, scale: 0.8, stretch: 1.25 },
  oar: { brush: 'dark', width: [0.9, 0.9, 1, 2.4, 1.6], strokes: ['-38,-13 -62,2'] },
  mooring: { drawing: MOORING },
};

const FERRY_PARTY: Drawing = {
  ferryman: { drawing: POLER, at: '-39,-7', scale: 0.3, robe: 'ochre' },
  seated: { drawing: LISTENER, at: '-7,-4', scale: 0.29, robe: 'blue' },
  standing: { drawing: SCHOLAR, at: '28,-5', scale: 0.3 },
};

/** A flat punt with a thatched shelter. */
export const FERRY: Drawing = {
  inside: { drawing: FAR_SIDE, scale: 0.85, stretch: 1.18 },
  farPosts: { brush: 'fine', width: 0.9, strokes: ['-17,-27 -17,-8', '13,-27 13,-8'] },
  lantern: lanternPlantedAt('42,-8', 0.45),
  crew: { drawing: FERRY_PARTY },
  posts: { brush: 'post', width: 1.1, strokes: ['-23,-27 -22,-4', '8,-26 8,-3'] },
  shelter: {
    wash: 'thatch',
    shape: '-28,-25 -24,-30 -18,-34 / -4,-33.5 10,-34.5 / 15,-30 19,-26 / -4,-25 -28,-25',
  },
  straw: {
    brush: 'straw',
    width: 1.1,
    from: '-18,-34 -24,-29 -28,-24',
    to: '10,-34 15,-30 18,-24',
    count: 14,
  },
  ridge: {
    brush: 'line',
    width: 1.7,
    strokes: ['-28,-25 -19,-34 / -4,-33.5 11,-34.6', '-25,-25 -4,-24.6 19,-26'],
  },
  hull: { drawing: NEAR_SIDE, scale: 0.85, stretch: 1.18 },
  sweep: { brush: 'dark', width: [0.9, 0.9, 1, 2.4, 1.8], strokes: ['-40,-14 -68,2'] },
  mooring: { drawing: MOORING },
};

export const RAFT: Drawing = {
  deck: { wash: 'deck', shape: '-45,-6 0,-5.4 32,-6 47,-11 / 52,-7 / 36,-0.6 0,0.6 -51,0' },
  canes: {
    brush: 'line',
    width: 0.8,
    from: '-45,-6 0,-5.4 32,-6 47,-11.5',
    to: '-50,-1.4 0,-0.8 35,-1.8 52,-8',
    count: 4,
  },
  nearCane: { brush: 'wet', width: [1.6, 2.2, 1.8, 1], strokes: ['-52,0.2 0,0.8 36,-0.4 53,-7'] },
  lashings: { brush: 'post', width: 1.2, strokes: ['-39,-6.6 -44,0.6', '0,-6 -3,1', '33,-7 37,0'] },
  creel: {
    wash: 'thatch',
    shape: '3,-14 3.4,-12 0.6,-8 2.4,-3.6 / 9.6,-3.6 / 11.4,-8 8.6,-12 9,-14',
  },
  wicker: {
    brush: 'line',
    width: 0.9,
    strokes: ['9,-14 / 3,-14 / 3.4,-12 0.6,-8 2.4,-3.6', '9,-14 8.6,-12 11.4,-8 9.6,-3.6'],
  },
  weave: { brush: 'fine', width: 0.6, from: '3,-11 9,-11', to: '1.6,-5.6 10.4,-5.6', count: 3 },
  lantern: lanternPlantedAt('14,-4', 0.5),
  cormorants: { drawing: CORMORANT, at: '44,-8.5 -40,-4', scale: 0.14 },
  dryingCormorant: { drawing: DRYING_CORMORANT, at: '28,-4', scale: 0.14 },
  crew: { drawing: POLER, at: '-17,-3', scale: 0.36 },
  mooring: { drawing: MOORING },
};
