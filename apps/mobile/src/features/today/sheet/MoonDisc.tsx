import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { MATERIALS } from '../../../theme/palettes';
import { usePalette } from '../../../theme/usePalette';

const SIZE = 14;

/** Down the lit limb of a moon of radius 1, and back up along the edge of its shadow. */
function litPart(phase: number): string {
  const waxing = phase < 180;
  const bulge = Math.cos((phase * Math.PI) / 180);
  const crescent = bulge > 0;
  const limb = `A 1 1 0 0 ${waxing ? 1 : 0} 0 1`;
  const terminator = `A ${Math.abs(bulge).toFixed(3)} 1 0 0 ${waxing === crescent ? 0 : 1} 0 -1`;
  return `M 0 -1 ${limb} ${terminator}`;
}

export function MoonDisc({ phase }: { phase: number }): ReactElement {
  const { dark, softInk, line } = usePalette();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-1.1 -1.1 2.2 2.2">
      <Circle r={1} fill={dark ? line : softInk} />
      <Path d={litPart(phase)} fill={MATERIALS.moonlight} />
      <Circle r={1} fill="none" stroke={softInk} strokeWidth={0.14} />
    </Svg>
  );
}
