import { describe, expect, it } from 'vitest';

import { channelsOf } from './color';
import { PALETTES } from './palettes';
import { pigmentWash } from './pigmentWash';

function luminance(color) {
  const [red, green, blue] = channelsOf(color)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it('gives each of eight themes its own background', () => {
  expect(new Set(PALETTES.map(({ background }) => background)).size).toBe(8);
});

describe.each(PALETTES)('the theme on $background', (palette) => {
  const fills = [palette.accent, palette.red, ...Object.values(palette.pigments)];
  const texts = [palette.ink, palette.softInk, ...fills];

  it.each(['background', 'surface', 'accentWash'])(
    'keeps all text at 4.5:1 on its %s',
    (ground) => {
      expect(texts.filter((text) => contrast(text, palette[ground]) < 4.5)).toEqual([]);
    },
  );

  it('keeps soft ink at 4.5:1 on the wash of every pigment', () => {
    const washes = Object.keys(palette.pigments).map((pigment) => pigmentWash(palette, pigment));
    expect(washes.filter((wash) => contrast(palette.softInk, wash) < 4.5)).toEqual([]);
  });

  it('keeps text at 4.5:1 on every filled colour', () => {
    expect(fills.filter((fill) => contrast(palette.onAccent, fill) < 4.5)).toEqual([]);
  });
});
