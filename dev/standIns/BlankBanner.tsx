import { usePalette } from '@mistleaf/mobile/src/theme/usePalette';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The height of a standard phone banner. */
const HEIGHT = 50;

export function BlankBanner(): ReactElement {
  const { line } = usePalette();
  return (
    <View
      accessible
      aria-label="Advertisement"
      style={{ height: HEIGHT, backgroundColor: line, opacity: 0.4 }}
    />
  );
}
