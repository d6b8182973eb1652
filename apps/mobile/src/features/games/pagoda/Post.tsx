import type { ReactElement } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';

import { GAME_COLORS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';
import { YARD } from './measures';

const { side, plotWidth, postTop, plinthTop, groundTop } = YARD;

const PLINTH = `M-38 ${plinthTop} h76 v6 h6 V${groundTop} h-88 v-6 h6 Z`;
/** A spike through four rings, drawn from the top of the post. */
const FINIAL = 'M0 10 V-24 M-6 3 H6 M-5 -3 H5 M-4 -9 H4 M-2.5 -15 H2.5';

interface Props {
  /** Marks the post where the pagoda belongs. */
  hasFinial: boolean;
  scale: number;
}

/** A post on its plinth, in a plot as tall as the yard. */
export function Post({ hasFinial, scale }: Props): ReactElement {
  return (
    <Svg
      width={plotWidth * scale}
      height={side * scale}
      viewBox={`${-plotWidth / 2} 0 ${plotWidth} ${side}`}
    >
      <G strokeWidth={2.5} strokeLinecap="round">
        <Line y1={postTop} y2={plinthTop} stroke={GAME_COLORS.woodLine} />
        {hasFinial ? (
          <Path d={FINIAL} transform={`translate(0 ${postTop})`} stroke={MATERIALS.brassShade} />
        ) : null}
      </G>
      <Path d={PLINTH} fill={GAME_COLORS.plinth} />
    </Svg>
  );
}
