import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Color } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';
import { usePalette } from '../../theme/usePalette';

/** Down the lit limb of a moon of radius 1, and back up along the edge of its shadow. */
function litPart(phase: number): string {
  const waxing = phase < 180;
  const bulge = Math.cos((phase * Math.PI) / 180);
  const crescent = bulge > 0;
  const limb = `A 1 1 0 0 ${waxing ? 1 : 0} 0 1`;
  const terminator = `A ${Math.abs(bulge).toFixed(3)} 1 0 0 ${waxing === crescent ? 0 : 1} 0 -1`;
  return `M 0 -1 ${limb} ${terminator}`;
}

interface Props {
  /** In degrees: 0 is new, 90 is lit on the right and 180 is full. */
  phase: number;
  size: number;
  /** The unlit part's colour, for a moon on a night sky. Such a moon needs no outline. */
  shade?: Color;
}

export function MoonDisc({ phase, size, shade }: Props): ReactElement {
  const { dark, softInk, line } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="-1.1 -1.1 2.2 2.2">
      <Circle r={1} fill={shade ?? (dark ? line : softInk)} />
      <Path d={litPart(phase)} fill={MATERIALS.moonlight} />
      {shade ? null : <Circle r={1} fill="none" stroke={softInk} strokeWidth={0.14} />}
    </Svg>
  );
}
