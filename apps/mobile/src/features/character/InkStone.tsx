import type { ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { blend } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';

const { slate, water, soot, highlight } = MATERIALS;

// Outlines in a box of 100 by 100.
const SLAB =
  'M38 3C50 0 66 2 76 9C85 15 86 26 90 38C95 52 95 68 88 80C81 92 66 96 50 96C33 96 17 92 10 79C4 68 7 56 10 45C13 35 12 25 18 16C22 9 29 5 38 3Z';
const CARVED_HILLS =
  'M22 28C26 27 28 19 32 18S36 23 39 22C43 20 44 9 49 9S54 20 58 21S62 16 65 17S70 27 77 28M49 13C47 17 48 20 45 24M52 18L54 24M32 22L31 26M65 21L66 25M68 12A2 2 0 1 0 68 11.9';
const HOLLOW =
  'M50 31C66 31 80 36 84 50C88 64 84 78 73 84C62 90 42 91 30 86C18 81 13 70 17 55C21 39 33 31 50 31Z';
const POOL =
  'M50 34C65 34 77 38 81 51C84 62 79 69 74 75C68 83 57 81 47 84C37 86 28 82 23 75C18 68 18 62 20 55C24 41 34 34 50 34Z';
const GLINT = 'M25 57C27 46 35 39 47 38C37 41 29 47 25 57Z';

interface Props {
  size: number;
  /** From 0 for clear water to 1 for ink. */
  darkness: number;
}

/** A carved river stone from above, with a hollow in which the water turns to ink. */
export function InkStone({ size, darkness }: Props): ReactElement {
  const ink = blend(water, soot, darkness);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id="slab" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={blend(slate, highlight, 0.12)} />
          <Stop offset="1" stopColor={blend(slate, soot, 0.3)} />
        </LinearGradient>
        <LinearGradient id="hollow" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={blend(slate, soot, 0.45)} />
          <Stop offset="1" stopColor={blend(slate, highlight, 0.14)} />
        </LinearGradient>
      </Defs>
      <Path d={SLAB} fill={blend(slate, soot, 0.65)} transform="translate(0.6 2.6)" />
      <Path d={SLAB} fill="url(#slab)" />
      <G fill="none" strokeWidth={0.7} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={CARVED_HILLS}
          stroke={highlight}
          strokeOpacity={0.18}
          transform="translate(0.4 0.5)"
        />
        <Path d={CARVED_HILLS} stroke={soot} strokeOpacity={0.55} />
      </G>
      <Path d={HOLLOW} fill="url(#hollow)" stroke={soot} strokeOpacity={0.3} strokeWidth={0.4} />
      <Path d={POOL} fill={ink} opacity={0.55 + 0.45 * darkness} />
      <Path d={GLINT} fill={highlight} opacity={0.3} />
    </Svg>
  );
}
