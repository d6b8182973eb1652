import type { Drawing, Inset } from './hand/drawing';

/** A paper lantern, 20 units long, which hangs from its origin. */
export const LANTERN: Drawing = {
  cord: { brush: 'fine', width: 0.8, strokes: ['0,0 0,4'] },
  paper: {
    wash: 'lantern',
    shape: '-2.5,4 -5.5,7.5 -5.5,12 -2.5,15.5 / 2.5,15.5 / 5.5,12 5.5,7.5 2.5,4',
  },
  ribs: { brush: 'fine', width: 0.8, strokes: ['-2.5,4 -5.6,10 -2.5,15.5', '3,4.5 5.6,10 4,14'] },
  caps: { brush: 'post', width: 1.6, strokes: ['-2.4,4 2.4,4', '-2.2,15.7 2.2,15.7'] },
  tassel: { brush: 'fold', width: 1.2, strokes: ['0,16 -0.5,21'] },
};

const LANTERN_ON_STICK: Drawing = {
  stick: { brush: 'dark', width: [1.5, 0.9], strokes: ['-3,2 9,-5 20,-7'] },
  light: { drawing: LANTERN, at: '19,-7' },
};

const LANTERN_ON_POLE: Drawing = {
  cane: { brush: 'fold', width: 1.8, strokes: ['0,0 1,-24 6,-43 16,-54'] },
  light: { drawing: LANTERN, at: '13,-51', scale: 0.92 },
};

export function lanternHeldAt(hand: string, scale = 1): Inset {
  return { drawing: LANTERN_ON_STICK, at: hand, scale };
}

export function lanternPlantedAt(foot: string, scale = 1): Inset {
  return { drawing: LANTERN_ON_POLE, at: foot, scale };
}
