import type { Drawing } from '../hand/drawing';
import { lanternHeldAt, lanternPlantedAt } from '../lantern';
import { HATTED_HEAD } from '../people/heads';

const DONKEY: Drawing = {
  farLegs: {
    brush: 'drag',
    width: [9, 5, 2.6, 3],
    strokes: ['14,-34 14,-18 / 6,-3', '-22,-34 -24,-18 / -15,-1'],
  },
  barrel: {
    wash: 'wetHide',
    shape: '-35,-42 -27,-52 -4,-50 18,-52 25,-40 17,-26 -4,-21 -28,-28 -35,-42',
  },
  belly: { brush: 'scrub', width: 2.4, strokes: ['-22,-28 -4,-23 14,-27'] },
  haunch: { brush: 'brimming', width: [12, 17, 7], strokes: ['-24,-47 -29,-36 -32,-23'] },
  shoulder: { brush: 'brimming', width: [10, 14, 6], strokes: ['15,-48 19,-36 22,-24'] },
  nearLegs: {
    brush: 'dark',
    width: [7, 3.4, 4.4, 2.2, 2.8],
    strokes: ['-30,-30 -37,-17 / -36,-3', '20,-31 26,-17 / 27,-3'],
  },
  hooves: { brush: 'jet', width: [3, 4], strokes: ['-36,-3 -34,0', '27,-3 29,0'] },
  neck: { brush: 'brimming', width: [17, 14, 10], strokes: ['20,-43 31,-47 42,-49'] },
  mane: { brush: 'scrub', width: 4, strokes: ['16,-53 30,-55 43,-55'] },
  muzzle: { wash: 'paper', shape: '47,-34 55,-37 58,-29 53,-25 47,-34' },
  head: { brush: 'blot', width: [10, 14, 8], strokes: ['44,-51 48,-43 52,-35'] },
  nose: { brush: 'scrub', width: 1.8, strokes: ['56,-36 58,-29 53,-25 48,-30'] },
  ears: { brush: 'quill', width: 4.4, strokes: ['42,-53 36,-61 29,-67', '46,-54 48,-63 47,-72'] },
  tail: { brush: 'drag', width: [2.6, 1.6, 5, 0.6], strokes: ['-33,-48 -40,-41 -46,-22'] },
};

export const DONKEY_RIDER: Drawing = {
  ...DONKEY,
  saddlecloth: { wash: 'timber', shape: '-19,-53 / 10,-53 / 9,-35 / -18,-37' },
  robe: {
    wash: 'robe',
    shape: '-3,-91 -12,-84 -17,-68 -21,-50 / -8,-45 0,-31 / 13,-33 / 12,-50 / 14,-65 7,-80 3,-90',
  },
  shade: { brush: 'gray', width: 6, strokes: ['-9,-82 -13,-64 -14,-51'] },
  back: {
    brush: 'fold',
    width: 2.5,
    strokes: ['-3,-91 -12,-84 -17,-68 -22,-50', '4,-88 8,-76 16,-67'],
  },
  sleeve: { brush: 'line', width: 2, strokes: ['-6,-78 -3,-65 6,-55 / 13,-61 15,-67'] },
  skirt: { brush: 'line', width: 2, strokes: ['-21,-50 -8,-45 0,-31 / 13,-33 / 12,-54'] },
  shoe: { brush: 'jet', width: 3.4, strokes: ['5,-29 10,-27 15,-29'] },
  rein: { brush: 'thread', width: 0.9, strokes: ['15,-66 30,-42 50,-32'] },
  rider: { drawing: HATTED_HEAD, at: '2,-87', tilt: 12, scale: 1.15 },
  lantern: lanternHeldAt('14,-84'),
};

export const PACK_DONKEY: Drawing = {
  ...DONKEY,
  sacks: {
    wash: 'rushes',
    shape: '-21,-37 -23,-52 -16,-60 / -12,-69 2,-68 / 10,-58 12,-38 / -4,-34 -21,-37',
  },
  sag: { brush: 'gray', width: 8, strokes: ['-17,-54 -16,-40 6,-39'] },
  ropes: {
    brush: 'fold',
    width: 2.2,
    strokes: [
      '-14,-60 -23,-52 -21,-37 -8,-34',
      '5,-61 11,-53 12,-37',
      '-19,-58 -12,-69 2,-68 9,-59',
      '-18,-58 -4,-56 8,-59',
      '-4,-69 -7,-48 -4,-24',
    ],
  },
  lantern: lanternPlantedAt('-6,-62'),
};
