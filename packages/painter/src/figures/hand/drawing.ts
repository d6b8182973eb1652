import type { BrushName } from './brushes';
import type { Robe, WashName } from './washes';

/** The units of a drawing that a figure's `size` stands for. */
export const DRAWING_SIZE = 100;

/**
 * A line that flows through x,y pairs, with a slash after each sharp corner: `0,0 5,-3 9,0 / 9,6`.
 * It is in the drawing's own units, and y runs down.
 */
export type Trace = string;

/** A shape filled with a wash. */
export interface Patch {
  wash: WashName;
  shape: Trace;
}

export interface Brushwork {
  brush: BrushName;
  /** The brush's full width, or its widths from touch to lift. */
  width: number | number[];
}

interface Strokes extends Brushwork {
  strokes: Trace[];
}

/** A row of like strokes, such as tiles, straw or feathers, from the first to the last. */
export interface Hatching extends Brushwork {
  from: Trace;
  to: Trace;
  count: number;
}

export interface Pose {
  scale?: number;
  /** Scales the width alone. Below 0, the drawing faces the other way. */
  stretch?: number;
  /** In degrees, clockwise. */
  tilt?: number;
}

/** Another drawing, with its origin at each x,y pair of `at`. */
export interface Inset extends Pose {
  drawing: Drawing;
  at?: string;
  robe?: Robe;
}

export type Part = Patch | Strokes | Hatching | Inset;

/**
 * Named parts, from back to front. A drawing faces right, and is about 100 units in size.
 * A part's name seeds its random stream, so renaming it changes its handwriting.
 * The scene decides whether parts named `lantern`, `crew` and `mooring` are painted.
 */
export interface Drawing {
  [name: string]: Part;
}
