import type { Pigment } from '@mistleaf/almanac/records/pigment';

import { blend, type Color } from './color';
import type { Palette } from './palettes';

/** A class's cell in a timetable: its pigment, thinned until soft ink reads on it. */
export function classGround({ surface, pigments }: Palette, pigment: Pigment): Color {
  return blend(surface, pigments[pigment], 0.17);
}
