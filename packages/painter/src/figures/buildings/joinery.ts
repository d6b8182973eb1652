import type { Drawing } from '../hand/drawing';

/** One dark touch by day, and a lamp by night. Its origin is its middle. */
export const WINDOW: Drawing = {
  pane: { wash: 'window', shape: '-4,-4 / 4,-4.3 / 4,4 / -4,4.2' },
  bars: { brush: 'post', width: 1.2, strokes: ['-5,-4.4 5,-4.6', '0,-4 0,4'] },
};

/** Its origin is the middle of its sill. */
export const DOOR: Drawing = {
  opening: { brush: 'dark', width: [4.6, 4.2], strokes: ['-2,-16 -2,-2', '2,-16 2.2,-2'] },
  lintel: { brush: 'wet', width: 2.4, strokes: ['-8,-20 0,-19.4 8,-20.4'] },
};

/** 100 units long, standing on its origin. */
export const RAILING: Drawing = {
  rails: { brush: 'line', width: 1.3, strokes: ['-51,-9 0,-8.5 51,-9'] },
  balusters: { brush: 'fine', width: 1.2, from: '-48,-10 -48,0', to: '48,-10 48,0', count: 11 },
  floor: { brush: 'line', width: 2.4, strokes: ['-53,0 0,0.6 53,0'] },
};

/** The front of a hall, 70 units wide and 26 high: red columns and a lit bay. */
export const COLONNADE: Drawing = {
  wall: { wash: 'templeWall', shape: '-35,0 / -35,-27 / 35,-27 / 35,0' },
  doorway: { wash: 'window', shape: '-8,0 / -8,-18 / 8,-18 / 8,0' },
  lattice: { brush: 'thread', width: 0.8, from: '-31,-19 -31,-8', to: '31,-19 31,-8', count: 17 },
  lacquer: {
    brush: 'vermilion',
    width: [2.4, 2.4],
    from: '-34,-25 -34.5,0',
    to: '34,-25 34.5,0',
    count: 6,
  },
  columns: { brush: 'post', width: 1.1, from: '-35,-26 -35.5,0', to: '35,-26 35.5,0', count: 6 },
  beams: {
    brush: 'fine',
    width: 1.1,
    strokes: ['-36,-19.5 36,-19.5', '-35,-7 -9,-7', '9,-7 35,-7'],
  },
};

/** A stone platform, 100 units wide, with its origin on top. */
export const PLINTH: Drawing = {
  stone: { wash: 'stone', shape: '-48,-1 / 48,-1 / 51,8 / -51,8' },
  edge: { brush: 'line', width: 1.9, strokes: ['-51,7 -49,-0.5 / 0,0.4 49,-0.5 / 51,7'] },
  steps: { brush: 'fine', width: 1.1, from: '-10,3 10,3', to: '-14,8 14,8', count: 3 },
  foot: { brush: 'scrub', width: 3, strokes: ['-56,8 -18,8.6', '18,8.6 55,8'] },
};
