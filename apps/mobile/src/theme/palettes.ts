import type { Pigment } from '@mistleaf/almanac/records/pigment';

import { blend, type Color } from './color';

export interface Palette {
  dark: boolean;
  background: Color;
  /** Rows, dialogs and the day's sheet. */
  surface: Color;
  ink: Color;
  softInk: Color;
  /** Hairlines. Too faint for text. */
  line: Color;
  accent: Color;
  /** Text on the accent, on holiday red and on any pigment. */
  onAccent: Color;
  /** The ground of something selected. */
  accentWash: Color;
  /** Days off, errors and deletion. */
  red: Color;
  pigments: Record<Pigment, Color>;
}

const DEEP_PIGMENTS: Palette['pigments'] = {
  indigo: '#2B4C8C',
  vermilion: '#AC3620',
  ochre: '#835610',
  pine: '#3A6532',
  teal: '#17656B',
  plum: '#6E3B85',
  rose: '#A33360',
  slate: '#505A66',
};

const PALE_PIGMENTS: Palette['pigments'] = {
  indigo: '#9DB8F2',
  vermilion: '#FF9C82',
  ochre: '#E3B96B',
  pine: '#9CCB8C',
  teal: '#7CCBCF',
  plum: '#CFA6E6',
  rose: '#F5A0C0',
  slate: '#B2BCC8',
};

function lightPalette(background: Color, accent: Color): Palette {
  const ink = '#22201C';
  const surface = blend(background, '#FFFDF6', 0.55);
  return {
    dark: false,
    background,
    surface,
    ink,
    softInk: blend(ink, background, 0.28),
    line: blend(ink, background, 0.84),
    accent,
    onAccent: surface,
    accentWash: blend(surface, accent, 0.1),
    red: '#B3261E',
    pigments: DEEP_PIGMENTS,
  };
}

function darkPalette(background: Color, accent: Color): Palette {
  const ink = '#ECE6D8';
  const surface = blend(background, ink, 0.06);
  return {
    dark: true,
    background,
    surface,
    ink,
    softInk: blend(ink, background, 0.26),
    line: blend(ink, background, 0.8),
    accent,
    onAccent: background,
    accentWash: blend(surface, accent, 0.1),
    red: '#FF8A7A',
    pigments: PALE_PIGMENTS,
  };
}

/** In the order of the theme setting, which counts from 1. */
export const PALETTES: readonly Palette[] = [
  lightPalette('#F5EFE0', '#A1502F'), // Rice paper
  lightPalette('#E0EBE2', '#2C6652'), // Celadon
  lightPalette('#F8E7E8', '#7D3A63'), // Plum
  lightPalette('#EBEFD3', '#4A6420'), // Bamboo
  lightPalette('#EDF2F9', '#24508F'), // Porcelain
  lightPalette('#F9E4CB', '#8A4A0B'), // Persimmon
  darkPalette('#151C30', '#E3C77B'), // Indigo night
  darkPalette('#181716', '#B9C4BD'), // Inkstone
];

export function paletteOf(theme: number): Palette {
  return PALETTES[theme - 1];
}
