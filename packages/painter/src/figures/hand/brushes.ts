import type { Brush } from '../../ink/brush';
import { PRESSURE } from '../../ink/pressure';

export interface FigureBrush extends Omit<Brush, 'width'> {
  /** The share of its ink that snow leaves showing; all of it unless given. */
  underSnow?: number;
  /** A `#rrggbb` pigment in place of ink. */
  color?: string;
  /** A long line is lifted and begun again after about this many units. */
  breath?: number;
}

const { even, leaf, nail, swell } = PRESSURE;

export const BRUSHES = {
  line: { ink: 2, pressure: swell, dry: 0.3, runOut: 0.15, pulse: 0.8, wet: 0.2, breath: 48 },
  fold: { ink: 2, pressure: nail, dry: 0.22, runOut: 0.15, pulse: 0.6 },
  post: { ink: 1.7, pressure: even, dry: 0.3, runOut: 0.12, pulse: 0.65 },
  fine: { ink: 0.85, pressure: even, dry: 0.36, runOut: 0.2, pulse: 0.7 },
  thread: { ink: 0.45, pressure: even, dry: 0.25, pulse: 0.4 },
  masonry: { ink: 0.7, pressure: swell, dry: 0.45, pulse: 0.8, breath: 9 },
  scrub: { ink: 1.3, pressure: swell, dry: 0.52, pulse: 0.9, breath: 40 },
  straw: { ink: 0.9, pressure: nail, dry: 0.35, pulse: 0.6, underSnow: 0.05 },
  tiles: { ink: 0.55, pressure: even, dry: 0.3, wet: 0.8, side: 0.6, underSnow: 0.03 },
  damp: { ink: 0.2, pressure: nail, dry: 0.4, wet: 1, underSnow: 0 },
  ridge: { ink: 2.3, pressure: even, dry: 0.2, wet: 0.8, pulse: 0.6, underSnow: 0.2 },
  wet: { ink: 2, pressure: swell, dry: 0.15, runOut: 0.25, wet: 0.9, pulse: 0.35 },
  dark: { ink: 0.95, dry: 0.15, runOut: 0.15, wet: 0.6, side: 0.4, pulse: 0.2 },
  blot: { ink: 1.35, dry: 0.12, wet: 2, side: 0.55, pulse: 0.14 },
  sweep: { ink: 0.4, dry: 0.22, runOut: 0.25, wet: 2, side: 0.8, pulse: 0.2 },
  jet: { ink: 3, pressure: even, wet: 0.25, pulse: 0.12 },
  quill: { ink: 2.2, pressure: leaf, dry: 0.1, runOut: 0.25, wet: 0.4, pulse: 0.15 },
  silver: { ink: 0.3, dry: 0.2, wet: 0.5, side: 0.5, pulse: 0.15 },
  grey: { ink: 0.2, pressure: swell, dry: 0.3, wet: 1.2, side: 0.5 },
  water: { ink: 0.15, pressure: swell, dry: 0.3, wet: 1.6, pulse: 0.8 },
  ripple: { ink: 0.5, pressure: swell, dry: 0.35, pulse: 0.8 },
  ochre: { ink: 0.45, color: '#c08f5e', wet: 0.5 },
  vermilion: { ink: 0.8, color: '#b5482f', dry: 0.25 },
  crimson: { ink: 2, color: '#c8301f', wet: 0.4, pulse: 0.1 },
} satisfies Record<string, FigureBrush>;

export type BrushName = keyof typeof BRUSHES;
