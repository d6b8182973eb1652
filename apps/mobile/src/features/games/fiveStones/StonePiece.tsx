import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { GAME_COLORS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';
import type { Stone } from './lines';

const SHADES = {
  black: { lit: MATERIALS.slate, unlit: MATERIALS.soot },
  white: { lit: MATERIALS.highlight, unlit: GAME_COLORS.shell },
};

interface Props {
  stone: Stone;
  size: number;
  /** Gives it a red dot. */
  marked?: boolean;
}

export const StonePiece = memo(function StonePiece({ stone, size, marked }: Props): ReactElement {
  const sheen = useId();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient id={sheen} cx="35%" cy="30%" r="65%">
          <Stop offset={0} stopColor={SHADES[stone].lit} />
          <Stop offset={1} stopColor={SHADES[stone].unlit} />
        </RadialGradient>
      </Defs>
      <Circle r={45} fill={`url(#${sheen})`} stroke={GAME_COLORS.woodLine} strokeWidth={2} />
      {marked ? <Circle r={13} fill={GAME_COLORS.lanternRim} /> : null}
    </Svg>
  );
});
