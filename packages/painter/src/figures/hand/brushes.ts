import type { Brush } from '../../ink/brush';
import { PRESSURE } from '../../ink/pressure';

export interface FigureBrush extends Omit<Brush, 'width'> {
  /** The share of its ink that snow leaves showing; all of it unless given. */
  underSnow?: number;
  /** A `#rrggbb` pigment in place of ink. */
  color?: string;
  /** A long line is lifted and begun again after about this many units. */
  breath?: number;
  /** How far its ink blooms into damp paper, as a share of its width. */
  bloom?: number;
  /** How unlike its strokes are in weight and, when hatched, in length: 0 to 1. */
  whim?: number;
}

const { even, leaf, nail, swell } = PRESSURE;

export const BRUSHES = {
  line: { ink: 1.5, pressure: swell, dry: 0.36, runOut: 0.15, pulse: 0.7, breath: 44, whim: 0.7 },
  fold: { ink: 1.6, pressure: nail, dry: 0.28, runOut: 0.15, pulse: 0.55, whim: 0.6 },
  post: { ink: 1.4, pressure: even, dry: 0.32, runOut: 0.12, pulse: 0.4, whim: 0.4 },
  fine: { ink: 0.75, pressure: even, dry: 0.38, runOut: 0.2, pulse: 0.5, whim: 0.6 },
  thread: { ink: 0.45, pressure: even, dry: 0.33, pulse: 0.4, whim: 0.5 },
  masonry: { ink: 0.5, pressure: swell, dry: 0.56, pulse: 0.6, breath: 14, whim: 1 },
  scrub: { ink: 0.85, pressure: swell, dry: 0.6, pulse: 0.9, breath: 30, whim: 0.8 },
  drag: { ink: 0.85, pressure: swell, dry: 0.5, runOut: 0.25, side: 0.5, pulse: 0.4 },
  straw: { ink: 0.6, pressure: nail, dry: 0.42, pulse: 0.6, underSnow: 0.05, whim: 1 },
  tiles: { ink: 0.5, pressure: even, dry: 0.36, wet: 1, side: 0.6, underSnow: 0.03, whim: 1 },
  damp: { ink: 0.2, pressure: nail, dry: 0.4, wet: 1, underSnow: 0, whim: 1 },
  ridge: { ink: 1.9, pressure: even, dry: 0.3, wet: 0.8, pulse: 0.6, underSnow: 0.2, bloom: 0.5 },
  wet: { ink: 1.8, pressure: swell, dry: 0.15, runOut: 0.25, wet: 0.9, bloom: 0.3 },
  dark: { ink: 0.95, dry: 0.15, runOut: 0.15, wet: 0.6, side: 0.4, pulse: 0.2 },
  blot: { ink: 1.2, wet: 1.5, side: 0.6, pulse: 0.2, bloom: 0.2 },
  sweep: { ink: 0.42, dry: 0.2, runOut: 0.3, wet: 2, side: 0.9, pulse: 0.3, bloom: 0.2 },
  brimming: { ink: 0.8, runOut: 0.15, wet: 3.4, side: 0.9, pulse: 0.4, bloom: 0.4 },
  feather: { ink: 0.6, pressure: leaf, dry: 0.25, wet: 0.8, side: 0.6, whim: 0.6 },
  pool: { ink: 0.36, wet: 2.5, side: 0.5, pulse: 0.6, bloom: 0.3 },
  jet: { ink: 3, pressure: even, wet: 0.25, pulse: 0.12 },
  quill: { ink: 2.2, pressure: leaf, dry: 0.1, runOut: 0.25, wet: 0.4, pulse: 0.15 },
  silver: { ink: 0.3, dry: 0.2, wet: 0.5, side: 0.5, pulse: 0.15 },
  gray: { ink: 0.19, pressure: swell, dry: 0.38, wet: 1.2, side: 0.7, pulse: 0.6, bloom: 0.2 },
  water: { ink: 0.14, pressure: swell, dry: 0.3, wet: 1.6, pulse: 0.8, bloom: 0.3 },
  ripple: { ink: 0.42, pressure: swell, dry: 0.38, pulse: 0.8, whim: 1 },
  ochre: { ink: 0.45, color: '#c08f5e', wet: 0.5 },
  flesh: { ink: 0.6, color: '#a9774e', dry: 0.15, wet: 1, side: 0.6 },
  vermilion: { ink: 0.8, color: '#a8412a', dry: 0.33, whim: 0.5 },
  crimson: { ink: 1.6, color: '#b93220', wet: 0.5, pulse: 0.1 },
} satisfies Record<string, FigureBrush>;

export type BrushName = keyof typeof BRUSHES;
