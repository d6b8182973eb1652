import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { GAME_COLORS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';

const LIT = {
  rim: GAME_COLORS.lanternRim,
  silk: GAME_COLORS.lanternSilk,
  heart: GAME_COLORS.lanternFlame,
  ribs: MATERIALS.sealRed,
  caps: MATERIALS.brass,
  tassel: GAME_COLORS.lanternSilk,
};

const DARK = {
  rim: GAME_COLORS.nightHollow,
  silk: GAME_COLORS.nightHollow,
  heart: GAME_COLORS.nightHollow,
  ribs: GAME_COLORS.nightLine,
  caps: GAME_COLORS.nightLine,
  tassel: GAME_COLORS.nightLine,
};

const CORD = 'M0 -50 V-28';
const CAPS = 'M-12 -30 h24 v7 h-24 Z M-12 23 h24 v6 h-24 Z';
const TASSEL = 'M0 29 V48 M0 34 Q-3 38 -4 47 M0 34 Q3 38 4 47';

interface Props {
  lit: boolean;
  size: number;
}

/** It hangs from the middle of its top edge. */
export const Lantern = memo(function Lantern({ lit, size }: Props): ReactElement {
  const glow = useId();
  const colors = lit ? LIT : DARK;
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset={0.4} stopColor={GAME_COLORS.lanternFlame} stopOpacity={0.5} />
          <Stop offset={1} stopColor={GAME_COLORS.lanternSilk} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {lit ? <Circle r={50} fill={`url(#${glow})`} /> : null}
      <Path d={CORD} stroke={GAME_COLORS.nightLine} strokeWidth={1.4} />
      <G stroke={colors.ribs} strokeWidth={1}>
        <Ellipse rx={33} ry={26} fill={colors.rim} />
        <Ellipse rx={23} ry={26} fill={colors.silk} />
        <Ellipse rx={9} ry={26} fill={colors.heart} />
      </G>
      <Path d={CAPS} fill={colors.caps} />
      <Path d={TASSEL} fill="none" stroke={colors.tassel} strokeWidth={1.6} />
    </Svg>
  );
});
