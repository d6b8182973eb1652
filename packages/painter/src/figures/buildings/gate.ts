import type { Drawing } from '../hand/drawing';
import { LANTERN } from '../lantern';
import { THATCHED_ROOF } from './roofs';

const FENCE: Drawing = {
  stakes: { brush: 'fold', width: 1.3, from: '-49,1 -51,-19', to: '49,1 48,-17', count: 12 },
  leaningStakes: { brush: 'fine', width: 1, from: '-48,0 -41,-17', to: '42,0 51,-16', count: 11 },
  rails: { brush: 'line', width: 1, strokes: ['-52,-12 -16,-10.4 18,-12 52,-10'] },
};

/** A brushwood gate under a little thatch, with fence on both sides. */
export const GATE: Drawing = {
  fences: { drawing: FENCE, at: '-33,0 33,0', stretch: 0.42 },
  leaf: { wash: 'timber', shape: '-11,0 / -11,-23 / -1,-21 / -1,2' },
  slats: { brush: 'fine', width: 0.9, from: '-8,-22 -8,0', to: '-1,-21 -1,2', count: 4 },
  posts: { brush: 'post', width: 1.9, strokes: ['-11,-29 -11.6,1', '11,-29 11.6,1'] },
  roof: { drawing: THATCHED_ROOF, at: '0,-28', scale: 0.36 },
  lantern: { drawing: LANTERN, at: '17,-28', scale: 0.6 },
};
