import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Color } from '../../theme/color';
import { usePalette } from '../../theme/usePalette';
import { STAMP_BOX, STAMP_PATHS } from './stampPaths';

interface Props {
  stampId: number;
  size: number;
  /** The theme's red, unless given. */
  color?: Color;
}

/** The print of a carved seal. Whatever lies behind it shows through the cuts. */
export function StampMark({ stampId, size, color }: Props): ReactElement {
  const { red } = usePalette();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${STAMP_BOX} ${STAMP_BOX}`}>
      <Path d={STAMP_PATHS[stampId - 1]} fill={color ?? red} fillRule="evenodd" />
    </Svg>
  );
}
