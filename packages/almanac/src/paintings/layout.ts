import type { Season } from '../solarTerms/season';
import type { Frame, Inscription } from './layer';

/** Images that cover little of a painting, and so ship cropped. */
export type SparseImage = `${Season}Leaves` | 'lamps' | 'moonlight';

/** Where things are in one painting. The painter records it beside the images. */
export interface Layout {
  titleSide: Inscription['side'];
  /** The moon's centre, in fractions of the painting's width and height. */
  moon: { x: number; y: number };
  /** An image with nothing in it is not shipped, and has no frame. */
  frames: Partial<Record<SparseImage, Frame>>;
}
