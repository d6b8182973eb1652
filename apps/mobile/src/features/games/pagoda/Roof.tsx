import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { GAME_COLORS } from '../../../theme/gameColors';
import { MATERIALS } from '../../../theme/materials';
import { YARD } from './measures';

/** Where the ribs of tile lie, as shares of the way from the middle to an eave. */
const RIBS = [-0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75];

const DOOR = 'M-3 32 V26 A3 3 0 0 1 3 26 V32 Z';

/** Down from the ridge in a hollow curve, out to an upturned tip, and back under the eaves. */
function outline(ridge: number, eave: number): string {
  return [
    `M${-ridge} 0 H${ridge}`,
    `C${ridge + 3} 9 ${eave - 7} 15 ${eave} 8`,
    `Q${eave - 2} 19 ${eave - 13} 19 H${13 - eave}`,
    `Q${2 - eave} 19 ${-eave} 8`,
    `C${7 - eave} 15 ${-ridge - 3} 9 ${-ridge} 0`,
  ].join(' ');
}

interface Props {
  /** Its size, from 1. */
  roof: number;
  /** Points to one of the drawing's units. */
  scale: number;
}

/** A tiled roof on its storey of red wall, in the middle of a box as wide as a plot. */
export function Roof({ roof, scale }: Props): ReactElement {
  const { plotWidth, storeyHeight } = YARD;
  // Each is measured from the middle.
  const eave = 16 + roof * 6.2;
  const ridge = eave - 19;
  const wall = eave - 14;
  const ribs = RIBS.map((share) => `M${share * ridge} 3 L${share * (eave - 7)} 17`).join(' ');
  return (
    <Svg
      width={plotWidth * scale}
      height={storeyHeight * scale}
      viewBox={`${-plotWidth / 2} 0 ${plotWidth} ${storeyHeight}`}
    >
      <Rect x={-wall} y={18} width={2 * wall} height={14} fill={MATERIALS.sealRed} />
      <Path d={DOOR} fill={MATERIALS.brass} />
      <Path d={outline(ridge, eave)} fill={GAME_COLORS.roofTile} />
      <Path d={ribs} stroke={GAME_COLORS.roofRidge} strokeWidth={0.5} />
    </Svg>
  );
}
