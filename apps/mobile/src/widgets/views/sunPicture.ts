import type { Size } from '../../components/layout/useMeasuredSize';
import { blend } from '../../theme/color';
import type { Palette } from '../../theme/palettes';

/** Two ranges of hills, in a box of 100 by 100 that is stretched over the picture. */
const FAR_HILLS = 'M8 100C20 92 27 58 36 56S46 76 52 74S60 62 66 66S82 94 94 100Z';
const NEAR_HILLS = 'M0 100C8 98 14 84 22 84S36 98 46 97S62 80 71 82S88 98 100 100Z';

/**
 * An SVG of the sun's path over hills. `progress` runs from 0 at sunrise to 1 at sunset, and is
 * null while the sun is down.
 */
export function sunPicture(
  { width, height }: Size,
  progress: number | null,
  palette: Palette,
): string {
  const { surface, ink, softInk, red } = palette;
  const sunRadius = Math.min(14, height / 7);
  const across = width / 2 - sunRadius;
  const up = height - sunRadius - 1;

  function sunAt(share: number): string {
    const x = width / 2 - across * Math.cos(share * Math.PI);
    const y = height - up * Math.sin(share * Math.PI);
    return `<circle cx="${x}" cy="${y}" r="${sunRadius}" fill="${red}"/>`;
  }

  function wash(id: string, strength: number): string {
    return `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${blend(surface, ink, strength)}"/>
      <stop offset="1" stop-color="${surface}"/>
    </linearGradient>`;
  }

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}">
    <defs>${wash('far', 0.3)}${wash('near', 0.62)}</defs>
    <path d="M${sunRadius} ${height}A${across} ${up} 0 0 1 ${width - sunRadius} ${height}"
      fill="none" stroke="${softInk}" stroke-dasharray="1 4" stroke-linecap="round"/>
    ${progress === null ? '' : sunAt(progress)}
    <g transform="scale(${width / 100} ${height / 100})">
      <path d="${FAR_HILLS}" fill="url(#far)"/>
      <path d="${NEAR_HILLS}" fill="url(#near)"/>
    </g>
  </svg>`;
}
