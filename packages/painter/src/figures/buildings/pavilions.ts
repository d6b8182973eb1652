import type { Drawing } from '../hand/drawing';
import { LANTERN } from '../lantern';
import { PLINTH, RAILING } from './joinery';
import { POINTED_ROOF, SKIRT_ROOF, THATCHED_CONE } from './roofs';

// A pavilion is 100 units across its eaves, and its origin is the middle of its foot.

const OPEN_FRAME: Drawing = {
  air: { wash: 'air', shape: '-31,-4 / -30,-50 / 30,-50 / 31,-4' },
  plinth: { drawing: PLINTH, at: '0,-5', scale: 0.8 },
  farPosts: { brush: 'fine', width: 1.6, strokes: ['-12,-48 -12,-8', '20,-48 20,-8'] },
  bench: { drawing: RAILING, at: '0,-5', stretch: 0.62 },
  posts: {
    brush: 'post',
    width: 2.3,
    strokes: ['-30,-50 -31.5,-5', '9,-48 9,-3', '30,-50 31.5,-5'],
  },
  lantern: { drawing: LANTERN, at: '-42,-49', scale: 1.05 },
};

const LACQUERED_FRAME: Drawing = {
  ...OPEN_FRAME,
  lacquer: {
    brush: 'vermilion',
    width: [2.8, 2.8],
    strokes: ['-28.5,-48 -30,-6', '10.6,-47 10.6,-5', '28.5,-48 30,-6'],
  },
  lintel: { brush: 'fine', width: 1.5, strokes: ['-31,-41 9,-40 31,-41.5'] },
};

export const THATCHED_PAVILION: Drawing = {
  ...OPEN_FRAME,
  roof: { drawing: THATCHED_CONE, at: '0,-48' },
};

export const TILED_PAVILION: Drawing = {
  ...LACQUERED_FRAME,
  roof: { drawing: POINTED_ROOF, at: '0,-47' },
};

export const TWO_TIER_PAVILION: Drawing = {
  ...LACQUERED_FRAME,
  drum: { wash: 'templeWall', shape: '-20,-57 / -20,-73 / 20,-73 / 20,-57' },
  drumPosts: { brush: 'post', width: 1.5, from: '-20,-72 -20,-58', to: '20,-72 20,-58', count: 4 },
  lowerRoof: { drawing: SKIRT_ROOF, at: '0,-47' },
  roof: { drawing: POINTED_ROOF, at: '0,-70', scale: 0.8 },
};
