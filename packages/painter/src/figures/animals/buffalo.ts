import type { Drawing } from '../hand/drawing';
import { lanternHeldAt, lanternPlantedAt } from '../lantern';
import { CHILD_HEAD, STRAW_HAT } from '../people/heads';

// A buffalo is 100 units from nose to tail. It is built of a few wet blots, with no outline.

const HORN: Drawing = {
  horn: {
    wash: 'horn',
    shape: '0,1.6 -8,1 -15,-3.4 -17.4,-10 -13.6,-17 / -14,-10.6 -11.6,-6 -6,-3.6 0,-3',
  },
  rings: {
    brush: 'fine',
    width: 0.5,
    from: '-2,-3 -2.8,-1 -2.2,1.4',
    to: '-11.6,-6 -13,-5.4 -14.4,-3.4',
    count: 7,
  },
  edges: {
    brush: 'fold',
    width: 1.2,
    strokes: [
      '0,1.6 -8,1 -15,-3.4 -17.4,-10 -13.4,-17.4',
      '0,-3 -6,-3.6 -11.6,-6 -14,-10.6 -13.6,-17',
    ],
  },
};

/** Turned a little towards the viewer. Its origin is between the horns. */
const HEAD: Drawing = {
  farHorn: { drawing: HORN, at: '2.4,0', stretch: -0.75, tilt: -6 },
  farEar: { brush: 'quill', width: 3.8, strokes: ['5,3.6 10,3.4 15,4.6'] },
  muzzle: { wash: 'horn', shape: '5,15 13,12 16.4,16.6 14.4,21 8.6,22 5,15' },
  skull: {
    wash: 'darkHide',
    shape: '-4,-1.4 1,-2.6 5.6,0 8.6,6.6 13.6,13 / 9.6,14.6 6.4,18.6 / 0,15.6 -5,9 -4,-1.4',
  },
  brow: { brush: 'blot', width: [6, 7, 4.4], strokes: ['1,0 4.6,7 9.6,13'] },
  nose: { brush: 'jet', width: [1.6, 3, 1.8], strokes: ['10.6,17.6 13.4,16.8 15.4,15'] },
  lip: {
    brush: 'fold',
    width: 1,
    strokes: ['6,17.6 8.6,21.8 14,21 16.4,17', '8,19 11.4,20 15,18.8'],
  },
  eyeWhite: { wash: 'paper', shape: '-1.2,6.6 0.8,5.4 3,7.6 / 0.6,8.4 -1.2,6.6' },
  pupil: { brush: 'jet', width: [1.9, 1.9], strokes: ['0.9,6.7 1.3,7'] },
  ear: { brush: 'quill', width: 4.6, strokes: ['-3.6,4.6 -9,6 -15,8.6'] },
  horn: { drawing: HORN, at: '-2,0' },
};

const BODY: Drawing = {
  farLegs: {
    brush: 'dark',
    width: [10, 7, 3.6, 4],
    strokes: ['6,-24 4,-13 / -1,-2.6', '-25,-26 -25,-13 / -20,-2.6'],
  },
  barrel: {
    wash: 'hide',
    shape:
      '-41,-34 -37,-44 -28,-48 -13,-46 1,-46.6 11,-49.6 19,-45 22,-32 17,-20 5,-17 -10,-14.4 -24,-18 -37,-23 -41,-34',
  },
  ribs: {
    brush: 'sweep',
    width: [8, 11, 10, 5],
    from: '-17,-43 -21,-31 -17,-18',
    to: '2,-44 2,-31 -1,-18',
    count: 3,
  },
  spine: {
    brush: 'blot',
    width: [3, 6, 4, 6, 4],
    strokes: ['-38,-41 -28,-45.4 -13,-44 1,-44.4 11,-47 20,-43'],
  },
  haunch: {
    brush: 'blot',
    width: [9, 16, 11, 4.6, 3.6, 4.2],
    strokes: ['-31,-42 -32,-28 -37,-14 / -37,-2.6'],
  },
  shoulder: {
    brush: 'blot',
    width: [8, 13, 10, 5.4, 3.6, 4.2],
    strokes: ['11,-44 12,-29 16,-13 / 17,-2.6'],
  },
  belly: { brush: 'scrub', width: 2.4, strokes: ['-26,-19 -10,-14.4 7,-17.6'] },
  hooves: {
    brush: 'jet',
    width: [3.6, 3.2, 1.6],
    strokes: ['-38,-1.4 -33.4,-0.4', '16,-1.4 20.6,-0.4', '-21,-2 -16.6,-1.2', '-2,-2 2,-1'],
  },
  tail: {
    brush: 'wet',
    width: [2.4, 1.4, 1, 3.2, 0.4],
    strokes: ['-37,-43 -43,-38 -45,-28 -50,-17'],
  },
};

/** He sits astride and plays a flute, his hat slung on his back. */
const BOY: Drawing = {
  hat: { drawing: STRAW_HAT, at: '-12,-24', tilt: -72, scale: 1.05 },
  shin: { wash: 'skin', shape: '9,8 / 16,7 / 13,21 / 19,25 / 8,26 / 8,16 9,8' },
  shinLine: { brush: 'fold', width: 1.3, strokes: ['16,8 13,21 / 19,25 / 8,26 / 8,12'] },
  shorts: { wash: 'blueCloth', shape: '-10,-7 / 8,-8 15,-2 18,9 / 7,12 / 2,4 -9,2' },
  shortsLine: { brush: 'fold', width: 1.6, strokes: ['8,-8 15,-2 18,9 / 7,12'] },
  jacket: { wash: 'robe', shape: '-1,-34 -8,-29 -11,-17 -12,-5 / 0,-4 10,-7 / 9,-20 6,-32' },
  jacketLine: {
    brush: 'fold',
    width: 1.9,
    strokes: ['-1,-34 -8,-29 -11,-17 -13,-5', '-12,-5 0,-4 10,-7 / 9,-18'],
  },
  head: { drawing: CHILD_HEAD, at: '2,-34', scale: 1.35, tilt: 6 },
  arm: { wash: 'skin', shape: '2,-23 / 9,-22 18,-33 / 21,-30 / 11,-17 1,-18' },
  armLines: {
    brush: 'fold',
    width: 1.3,
    strokes: [
      '-1,-29 3,-23 9,-22 / 18,-33',
      '-6,-23 1,-17.6 11,-17 / 21,-30',
      '17,-23 23,-23 / 28,-30',
    ],
  },
  flute: { brush: 'post', width: 1.7, strokes: ['4,-38.6 40,-27'] },
  lantern: lanternHeldAt('10,-8', 1.3),
};

export const HERD_BOY: Drawing = {
  ...BODY,
  neck: { brush: 'blot', width: [19, 17, 13], strokes: ['19,-35 26,-37 33,-39'] },
  head: { drawing: HEAD, at: '36,-47', tilt: -14, scale: 1.08 },
  boy: { drawing: BOY, at: '-15,-47', scale: 0.56 },
};

export const GRAZING_BUFFALO: Drawing = {
  ...BODY,
  neck: { brush: 'blot', width: [20, 17, 12], strokes: ['17,-36 26,-30 33,-22'] },
  head: { drawing: HEAD, at: '38,-24', tilt: 16, scale: 1.02 },
  lantern: lanternPlantedAt('-62,0', 0.8),
};
