import type { Pigment } from '@mistleaf/almanac/records/pigment';
import { seasonOf, type Season } from '@mistleaf/almanac/solarTerms/season';
import { TERM_LONGITUDES } from '@mistleaf/almanac/solarTerms/solarTerms';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../../theme/usePalette';

const SEASON_PIGMENTS: Record<Season, Pigment> = {
  spring: 'pine',
  summer: 'vermilion',
  autumn: 'ochre',
  winter: 'indigo',
};

/** The petal at the top of a wheel of radius 50. */
const PETAL = 'M0 -49 C6.5 -43 5 -36 2.6 -29 H-2.6 C-5 -36 -6.5 -43 0 -49 Z';

interface Props {
  placed: readonly number[];
  size: number;
}

/** A petal for each term, clockwise from the Start of Spring. A placed term's is inked in. */
export function YearWheel({ placed, size }: Props): ReactElement {
  const { pigments, softInk } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={26} fill="none" stroke={softInk} strokeWidth={0.4} />
      {TERM_LONGITUDES.map((term, at) => (
        <Path
          key={term}
          d={PETAL}
          transform={`rotate(${((at + 0.5) * 360) / TERM_LONGITUDES.length})`}
          fill={pigments[SEASON_PIGMENTS[seasonOf(term, null)]]}
          fillOpacity={placed.includes(term) ? 1 : 0.16}
        />
      ))}
    </Svg>
  );
}
