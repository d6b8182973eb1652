import { expect, it } from 'vitest';

import { channelsOf } from './color';
import { PALETTES } from './palettes';
import { pigmentWash } from './pigmentWash';

it.each(PALETTES)('keeps indigo blue on $background', (palette) => {
  const [red, , blue] = channelsOf(pigmentWash(palette, 'indigo'));
  expect(blue - red).toBeGreaterThan(20);
});
