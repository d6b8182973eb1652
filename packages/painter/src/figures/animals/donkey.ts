import type { Drawing } from '../hand/drawing';
import { lanternHeldAt, lanternPlantedAt } from '../lantern';
import { HATTED_HEAD } from '../people/heads';

const DONKEY: Drawing = {
  farLegs: {
    brush: 'dark',
    width: [7, 4, 2.2, 2.8],
    strokes: ['14,-34 13,-17 / 7,-1', '-22,-34 -23,-18 / -16,-1'],
  },
  barrel: {
    wash: 'hide',
    shape: '-35,-42 -27,-52 -4,-50 18,-52 25,-40 17,-29 -4,-26 -28,-31 -35,-42',
  },
  haunch: {
    brush: 'blot',
    width: [12, 15, 6, 2.6, 3],
    strokes: ['-26,-46 -28,-33 -35,-18 / -35,-1'],
  },
  shoulder: {
    brush: 'blot',
    width: [10, 11, 5, 2.6, 3],
    strokes: ['17,-46 20,-32 27,-18 / 26,-1'],
  },
  neck: { brush: 'blot', width: [16, 12, 9], strokes: ['19,-44 30,-52 39,-58'] },
  muzzle: { wash: 'paper', shape: '46,-47 52,-49 56,-42 52,-38 46,-47' },
  head: { brush: 'blot', width: [9, 12, 7], strokes: ['40,-60 45,-53 50,-46'] },
  nose: { brush: 'fold', width: 1.5, strokes: ['53,-48 56,-42 52,-38 46,-43'] },
  ears: { brush: 'quill', width: 4, strokes: ['39,-62 35,-70 34,-79', '42,-62 44,-70 48,-77'] },
  tail: { brush: 'wet', width: [2.4, 1.4, 4, 0.6], strokes: ['-33,-48 -40,-41 -44,-22'] },
};

export const DONKEY_RIDER: Drawing = {
  ...DONKEY,
  saddlecloth: { wash: 'redCloth', shape: '-19,-53 / 10,-53 / 9,-35 / -18,-35' },
  robe: {
    wash: 'robe',
    shape: '-3,-91 -12,-84 -17,-68 -21,-50 / -8,-45 0,-31 / 13,-33 / 12,-50 / 14,-65 7,-80 3,-90',
  },
  shade: { brush: 'grey', width: 6, strokes: ['-9,-82 -13,-64 -14,-51'] },
  back: {
    brush: 'fold',
    width: 2.5,
    strokes: ['-3,-91 -12,-84 -17,-68 -22,-50', '4,-88 8,-76 16,-67'],
  },
  sleeve: { brush: 'line', width: 2, strokes: ['-6,-78 -3,-65 6,-55 / 13,-61 15,-67'] },
  skirt: { brush: 'line', width: 2, strokes: ['-21,-50 -8,-45 0,-31 / 13,-33 / 12,-54'] },
  shoe: { brush: 'jet', width: 3.4, strokes: ['5,-29 10,-27 15,-29'] },
  rein: { brush: 'thread', width: 0.9, strokes: ['15,-66 30,-50 49,-44'] },
  rider: { drawing: HATTED_HEAD, at: '1,-90', scale: 1.1 },
  lantern: lanternHeldAt('14,-84'),
};

export const PACK_DONKEY: Drawing = {
  ...DONKEY,
  sacks: { wash: 'thatch', shape: '-20,-36 -21,-54 -12,-66 3,-66 11,-54 10,-36 / -5,-33 -20,-36' },
  ropes: {
    brush: 'line',
    width: 2,
    strokes: [
      '-20,-36 -21,-54 -12,-66 3,-66 11,-54 10,-36 / -5,-33 -20,-36',
      '-5,-66 -6,-48 -4,-27',
      '-21,-52 -5,-49 11,-52',
    ],
  },
  lantern: lanternPlantedAt('-6,-62'),
};
