import type { Drawing } from '../hand/drawing';
import { lanternPlantedAt } from '../lantern';

// A buffalo is 100 units from nose to tail. It is built of a few wet blots, with no outline.

const HORN: Drawing = {
  horn: {
    wash: 'horn',
    shape: '0,1.8 -8,1.6 -16,-2 -19.4,-8 -15,-14.6 / -16,-8.6 -13,-4.8 -7,-3.2 0,-2.8',
  },
  rings: {
    brush: 'post',
    width: 0.55,
    from: '-1.4,-2.8 -2.4,-0.6 -1.8,1.8',
    to: '-13,-4.8 -14.4,-4 -15.6,-2',
    count: 9,
  },
  edges: {
    brush: 'jet',
    width: [1.1, 1.3, 0.8, 1, 0.3],
    strokes: ['0,1.8 -8,1.6 -16,-2 -19.4,-8 -14.8,-15'],
  },
  innerEdge: { brush: 'fold', width: 1, strokes: ['0,-2.8 -7,-3.2 -13,-4.8 -16,-8.6 -15,-14.6'] },
};

const EYE: Drawing = {
  white: { wash: 'paper', shape: '-11,-4 1,-6 11,5 / -1,7 -11,-4' },
  pupil: { brush: 'jet', width: [10, 10], strokes: ['0,-2 3,1'] },
};

/** Turned a little towards the viewer. Its origin is between the horns. */
const HEAD: Drawing = {
  farHorn: { drawing: HORN, at: '2.4,0', stretch: -0.66, tilt: -10 },
  farEar: { brush: 'quill', width: 3.8, strokes: ['5,3.6 10,3.4 14,4.6'] },
  muzzle: { wash: 'horn', shape: '5,14 12.6,12 15.6,16 14,19.6 8.6,20.6 5,14' },
  skull: {
    wash: 'darkHide',
    shape: '-4,-1.4 1,-2.6 5.6,0 8.6,6.6 13.6,13 / 10,15 7,19 / 0,15.6 -5,9 -4,-1.4',
  },
  brow: { brush: 'blot', width: [6, 6, 3.4], strokes: ['1,0 5,7 10,12.6'] },
  nostril: { brush: 'jet', width: [0.8, 1.7, 0.6], strokes: ['10.8,17 12.6,16.6 13.2,15'] },
  lip: { brush: 'fold', width: 1.5, strokes: ['13,12.6 15.6,16 14,19.6 9,20.6 6.6,18'] },
  eye: { drawing: EYE, at: '1,7', scale: 0.2 },
  ear: { brush: 'quill', width: 5, strokes: ['-3.6,4.6 -9,6 -15,8.6'] },
  horn: { drawing: HORN, at: '-2,0' },
};

const HOOF: Drawing = {
  toes: { brush: 'jet', width: [8, 10, 7], strokes: ['4,-13 10,-2', '-5,-13 -3,-2'] },
};

const BODY: Drawing = {
  farForeleg: { wash: 'hide', shape: '1,-22 1,-13 -2.6,-7 -4,-3 / 0,-2.6 / 2,-7 6.6,-12 11,-22' },
  farHindLeg: {
    wash: 'hide',
    shape: '-31,-24 -28,-13 -24,-7 -22,-3 / -18,-3.4 / -20,-8 -21.6,-13 -17,-22',
  },
  barrel: {
    wash: 'hide',
    shape:
      '-36,-40 -28,-45.6 -13,-43.6 1,-44.6 11,-47 18,-40 16,-19 5,-15 -10,-12 -23,-15.6 -34,-24 -36,-40',
  },
  ribs: {
    brush: 'sweep',
    width: [7, 12, 10, 3],
    from: '-14,-40 -20,-28 -15,-15',
    to: '3,-41 0,-29 2,-17',
    count: 3,
  },
  belly: { brush: 'scrub', width: 2.6, strokes: ['-26,-17 -10,-12 7,-15.6'] },
  haunch: {
    wash: 'darkHide',
    shape:
      '-25,-45.6 -34,-44.4 -41,-37 -42,-26 -39.6,-18 -41.6,-12.6 / -40,-7 -40,-2.6 / -35.6,-2.6 / -35.6,-8 -34,-13 -26,-21 -22,-33 -25,-45.6',
  },
  shoulder: {
    wash: 'darkHide',
    shape:
      '7,-46 13,-47.6 21,-42 23,-30 20.6,-19 19.6,-12 19,-7 20,-2.6 / 15.6,-2.6 / 14.6,-8 13,-13 8,-22 5,-34 7,-46',
  },
  spine: {
    brush: 'blot',
    width: [2, 6, 3, 5, 7, 3],
    strokes: ['-39,-38 -29,-43 -13,-42 1,-42.4 12,-44.6 21,-40'],
  },
  muscles: {
    brush: 'blot',
    width: [5, 11, 7, 2],
    strokes: ['-28,-41 -29,-29 -37,-14', '11,-42 11,-29 17,-13'],
  },
  hooves: { drawing: HOOF, at: '-37.8,0 17.8,0 -20,-0.8 -2,-0.4', scale: 0.25 },
  tail: {
    brush: 'wet',
    width: [2.4, 1.3, 0.9, 1],
    strokes: ['-37,-41 -43.6,-36 -45.4,-28 -48,-22'],
  },
  switch: {
    brush: 'fold',
    width: 1.6,
    from: '-47,-24 -50,-19 -55,-16',
    to: '-47,-24 -48,-18 -49,-12',
    count: 4,
  },
};

export const GRAZING_BUFFALO: Drawing = {
  neck: { wash: 'hide', shape: '16,-46 28,-37 39,-25 / 33,-13 / 25,-16 18,-19' },
  ...BODY,
  creases: {
    brush: 'sweep',
    width: [4, 6, 2],
    from: '24,-38 24,-28 20,-19',
    to: '32,-30 31,-22 28,-16',
    count: 3,
  },
  head: { drawing: HEAD, at: '38,-23', tilt: 12, scale: 1.02 },
  lantern: lanternPlantedAt('-66,0', 0.6),
};
