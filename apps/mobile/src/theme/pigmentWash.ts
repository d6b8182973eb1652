import type { Pigment } from '@mistleaf/almanac/records/pigment';

import { blend, type Color } from './color';
import type { Palette } from './palettes';

/** Brighter than the pigments themselves, whose blues and greens would thin to grey on warm paper. */
const TINTS: Record<Pigment, Color> = {
  indigo: '#1764FF',
  vermilion: '#DE4E28',
  ochre: '#C98A12',
  pine: '#4E9E3C',
  teal: '#14909E',
  plum: '#8F4CC2',
  rose: '#CF427A',
  slate: '#78828E',
};

/** The ground of a class or a plan: its colour, thinned until soft ink reads on it. */
export function pigmentWash({ surface }: Palette, pigment: Pigment): Color {
  return blend(surface, TINTS[pigment], 0.18);
}
