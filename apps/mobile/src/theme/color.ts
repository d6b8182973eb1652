/** As `#rrggbb`, or `#rrggbbaa` when it is translucent. */
export type Color = `#${string}`;

export function channelsOf(color: Color): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

function hexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** A `share` of 0 gives `base`, and 1 gives `other`. */
export function blend(base: Color, other: Color, share: number): Color {
  const target = channelsOf(other);
  const mixed = channelsOf(base).map((value, at) => value + (target[at] - value) * share);
  return `#${mixed.map(hexByte).join('')}`;
}

export function withOpacity(color: Color, opacity: number): Color {
  return `${color}${hexByte(opacity * 255)}`;
}
