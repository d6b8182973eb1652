import type { Drawing } from '../hand/drawing';

/** All that distance leaves of a bird: two wings and a touch between them, in four poses. */
export const FAR_BIRDS: Drawing[] = [
  ['0,0 -20,-20 -50,-26', '0,0 18,-24 46,-38'],
  ['0,0 -22,-13 -50,-2', '0,0 22,-17 50,-10'],
  ['0,0 -14,-22 -34,-42', '0,0 22,-14 50,-18'],
  ['0,-4 -24,-6 -46,12', '0,-4 24,-10 48,4'],
].map((strokes) => ({
  wings: { brush: 'wet', width: [9, 11, 2], strokes },
  body: { brush: 'jet', width: [5, 11, 4], strokes: ['-9,5 12,-2'] },
}));
