import { mix, smooth } from './numbers';

/** The share of the brush's width on the paper, from its touch (0) to its lift (1). */
export type Pressure = (along: number) => number;

export const PRESSURE = {
  /** Thin, full, thin. */
  swell: (along) => 0.12 + 0.88 * Math.sin(Math.PI * along ** 0.75) ** 0.7,
  /** A bamboo leaf: an early belly and a sharp point. */
  leaf: (along) => 0.06 + 0.94 * Math.sin(Math.PI * along ** 0.62),
  /** "Nail head, rat tail". */
  nail: (along) => (0.55 + 0.45 * smooth(0, 0.1, along)) * (1 - 0.88 * along ** 1.7),
  even: (along) => 0.55 + 0.45 * smooth(0, 0.08, along) * smooth(1, 0.85, along),
  axe: (along) => 1 - 0.65 * along,
  dab: (along) => 0.35 + 0.65 * Math.sin(Math.PI * (0.86 * along) ** 1.1),
} satisfies Record<string, Pressure>;

/** From the full width to a share of it. */
export function taper(to: number): Pressure {
  return (along) => mix(1, to, along);
}
