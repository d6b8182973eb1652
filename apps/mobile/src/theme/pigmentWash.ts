import type { Pigment } from '@mistleaf/almanac/records/pigment';

import { blend, type Color } from './color';
import type { Palette } from './palettes';

/** The ground of a class or a plan: its pigment, thinned until soft ink reads on it. */
export function pigmentWash({ surface, pigments }: Palette, pigment: Pigment): Color {
  return blend(surface, pigments[pigment], 0.17);
}
