import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext(PALETTES[0]);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives a style sheet in the current palette. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
