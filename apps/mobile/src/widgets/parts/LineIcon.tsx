import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { Color } from '../../theme/color';

/** In a box of 24. */
const PATHS = {
  tick: 'M5 12.5l4.5 4.5L19 7.5',
  swap: 'M4 8h16l-4-4M20 16H4l4 4',
};

interface Props {
  shape: keyof typeof PATHS;
  color: Color;
  size: number;
}

export function LineIcon({ shape, color, size }: Props): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
    <path d="${PATHS[shape]}" fill="none" stroke="${color}" stroke-width="2.5"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
