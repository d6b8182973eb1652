import type { Drawing } from '../hand/drawing';
import { LANTERN } from '../lantern';
import { READER } from '../people/scholars';
import { DOOR, RAILING, WINDOW } from './joinery';
import { GABLED_ROOF, LONG_ROOF, THATCHED_ROOF } from './roofs';

// A house is 100 units wide, and its origin is the middle of its floor.

export const COTTAGE: Drawing = {
  walls: { wash: 'daub', shape: '-42,-2 / -42,-30 / 43,-30 / 43,0 / -17,2' },
  shadedEnd: { wash: 'shadow', shape: '-42,-2 / -42,-28 / -17,-26 / -17,2' },
  posts: { brush: 'post', width: 1.7, strokes: ['-41,-28 -42,-1', '-17,-25 -17,2', '42,-28 43,0'] },
  doorway: { wash: 'window', shape: '-5,1 / -5,-18 / 8,-18 / 8,1' },
  doorFrame: { brush: 'line', width: 1.4, strokes: ['-5,1 -5,-19 / 8,-19 / 8,1'] },
  windows: { drawing: WINDOW, at: '26,-13 -30,-14' },
  footing: { brush: 'scrub', width: 2.4, strokes: ['-47,-2 -17,2.5', '8,2 49,0'] },
  roof: { drawing: THATCHED_ROOF, at: '0,-27' },
  lantern: { drawing: LANTERN, at: '50,-27', scale: 0.7 },
};

export const TILED_HOUSE: Drawing = {
  walls: { wash: 'plaster', shape: '-47,-1 / -47,-33 / -32,-52 / 46,-31 / 46,0 / -12,2' },
  shade: { brush: 'gray', width: 7, strokes: ['-12,-25 16,-26 46,-27'] },
  corners: {
    brush: 'fine',
    width: 1.3,
    strokes: ['-47,-33 -47.5,0', '-12,-28 -12,2', '46,-30 46.5,0'],
  },
  door: { drawing: DOOR, at: '8,1' },
  window: { drawing: WINDOW, at: '31,-15' },
  loftWindow: { drawing: WINDOW, at: '-31,-28', scale: 0.7 },
  footing: { brush: 'scrub', width: 2.4, strokes: ['-51,-1 -14,2', '14,1.5 50,0'] },
  roof: { drawing: GABLED_ROOF, at: '0,-30' },
  lantern: { drawing: LANTERN, at: '51,-30', scale: 0.7 },
};

export const LONG_HOUSE: Drawing = {
  walls: { wash: 'plaster', shape: '-46,0 / -46,-27 / 46,-27 / 46,0' },
  shade: { brush: 'gray', width: 6, strokes: ['46,-22 0,-22 -46,-23'] },
  corners: { brush: 'fine', width: 1.3, strokes: ['-46,-26 -46.5,0', '46,-26 46.5,0'] },
  door: { drawing: DOOR, at: '-20,1', scale: 0.9 },
  windows: { drawing: WINDOW, at: '9,-13 27,-13', scale: 0.9 },
  footing: { brush: 'scrub', width: 2.4, strokes: ['-50,0 -26,1', '-8,1 50,0'] },
  roof: { drawing: LONG_ROOF, at: '0,-26' },
  lantern: { drawing: LANTERN, at: '-36,-25', scale: 0.7 },
};

/** Two storeys, with a tall white gable towards the viewer. */
export const TALL_HOUSE: Drawing = {
  walls: { wash: 'plaster', shape: '-41,0 / -41,-59 / -28,-77 / 40,-57 / 40,0 / -9,2' },
  shadedFront: { wash: 'shadow', shape: '-9,2 / -9,-56 / 40,-57 / 40,0' },
  corners: {
    brush: 'fine',
    width: 1.3,
    strokes: ['-41,-59 -42,0', '-9,-55 -9,2', '40,-56 40.5,0'],
  },
  upperWindows: { drawing: WINDOW, at: '4,-45 15,-45 27,-45.5' },
  gableWindow: { drawing: WINDOW, at: '-26,-48', scale: 0.7 },
  door: { drawing: DOOR, at: '16,1' },
  porch: { drawing: LONG_ROOF, at: '18,-25', scale: 0.45, stretch: 1.2 },
  footing: { brush: 'scrub', width: 2.4, strokes: ['-46,0 -9,2 8,1.6'] },
  roof: { drawing: GABLED_ROOF, at: '0,-56', scale: 0.9 },
  lantern: { drawing: LANTERN, at: '44,-25', scale: 0.7 },
};

/** A gable that rises above its roof in steps, each capped with black tile. */
export const STEPPED_HOUSE: Drawing = {
  wing: { wash: 'plaster', shape: '0,0 / 0,-36 / 48,-36 / 48,0' },
  wingShade: { brush: 'gray', width: 7, strokes: ['10,-30 48,-31'] },
  wingRoof: { drawing: LONG_ROOF, at: '22,-35', stretch: 0.6 },
  gable: {
    wash: 'plaster',
    shape: '-48,0 / -48,-47 / -33,-47 / -33,-64 / -5,-64 / -5,-47 / 10,-47 / 10,1',
  },
  corners: {
    brush: 'fine',
    width: 1.2,
    strokes: ['-48,-46 -48.5,0', '10,-46 10,1', '-33,-63 -33,-48', '-5,-63 -5,-48', '48,-34 48,0'],
  },
  caps: {
    brush: 'wet',
    width: [1.4, 4.6, 4.4, 4],
    strokes: [
      '-54,-51 -48,-47.5 -33,-47',
      '16,-51 10,-47.5 -5,-47',
      '-39,-68 -33,-64.5 -18,-64',
      '1,-68 -5,-64.5 -20,-64',
    ],
  },
  stain: { brush: 'water', width: 8, strokes: ['-42,-44 -43,-22', '3,-2 4,-20'] },
  windows: { drawing: WINDOW, at: '-19,-44 30,-17', scale: 0.85 },
  door: { drawing: DOOR, at: '-28,1' },
  footing: { brush: 'scrub', width: 2.4, strokes: ['-20,1 14,1.6 52,0'] },
  lantern: { drawing: LANTERN, at: '52,-34', scale: 0.7 },
};

/** Its origin is the water in which its stilts stand. */
export const STILT_HOUSE: Drawing = {
  reflection: { brush: 'water', width: 5, strokes: ['-48,3 46,4', '-28,10 30,10'] },
  farStilts: { brush: 'fine', width: 1.5, from: '-31,-26 -32,-4', to: '36,-26 37,-4', count: 4 },
  stilts: { brush: 'post', width: 2, from: '-41,-26 -43,1', to: '46,-26 48,2', count: 5 },
  braces: { brush: 'fine', width: 1.2, strokes: ['-42,-8 -20,-24', '24,-23 47,-8'] },
  walls: { wash: 'daub', shape: '-39,-26 / -39,-56 / 27,-56 / 27,-26' },
  posts: {
    brush: 'post',
    width: 1.5,
    strokes: ['-39,-54 -39,-26', '-20,-52 -20,-26', '27,-54 27,-26'],
  },
  windows: { drawing: WINDOW, at: '-4,-43 11,-43', scale: 1.25 },
  veranda: { drawing: RAILING, at: '3,-26', scale: 0.92 },
  roof: { drawing: THATCHED_ROOF, at: '-6,-54', scale: 0.86 },
  lantern: { drawing: LANTERN, at: '38,-54', scale: 0.7 },
};

/** A thatched study, with a reader at its wide open window. */
export const STUDY: Drawing = {
  walls: { wash: 'daub', shape: '-42,-2 / -42,-40 / 43,-40 / 43,0 / -18,2' },
  shadedEnd: { wash: 'shadow', shape: '-42,-2 / -42,-38 / -18,-36 / -18,2' },
  room: { wash: 'room', shape: '-11,-8 / -11,-33 / 36,-33.5 / 36,-9' },
  reader: { drawing: READER, at: '6,-8.5', scale: 0.33 },
  frame: { brush: 'line', width: 1.2, strokes: ['-11,-33 -11,-8', '36,-34 36,-9'] },
  sill: { brush: 'post', width: 1.7, strokes: ['-14,-8 39,-9'] },
  posts: { brush: 'post', width: 1.7, strokes: ['-41,-38 -42,-1', '-18,-35 -18,2', '42,-38 43,0'] },
  door: {
    brush: 'fine',
    width: 1.1,
    strokes: ['-36,-1 -36,-26 / -25,-25 / -25,0', '-30.5,-25 -30.5,-1'],
  },
  footing: { brush: 'scrub', width: 2.6, strokes: ['-47,-2 -18,2.5 / 49,0'] },
  roof: { drawing: THATCHED_ROOF, at: '0,-38', scale: 0.9, stretch: 1.14 },
  lantern: { drawing: LANTERN, at: '50,-38', scale: 0.6 },
};
