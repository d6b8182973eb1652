/** A painting's full size in pixels. A view shows its foot, and may crop its sky. */
export const PAINTING_SIZE = { width: 1296, height: 2160 };

/** A box on the painting, in fractions of the painting's width and height. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The image repeats without a seam in its direction, and travels its own length in `seconds`. */
export interface Motion {
  direction: 'down' | 'across';
  seconds: number;
}

export interface ImageLayer {
  kind: 'image';
  /** Whether the image belongs to this painting, or to all of them. */
  set: 'own' | 'shared';
  name: string;
  /** The image is stretched to fill it. */
  frame: Frame;
  opacity: number;
  /** Keeps the image's alpha and replaces its colour. */
  tint?: string;
  motion?: Motion;
}

/** One flat colour over the whole painting. */
export interface FillLayer {
  kind: 'fill';
  color: string;
  opacity: number;
}

/** Layers are stacked bottom first, each laid plainly over the last, with no blend modes. */
export type Layer = ImageLayer | FillLayer;

/** The title and seal. They are placed on the view, not on the painting, so no crop cuts them. */
export interface Inscription {
  side: 'left' | 'right';
  /** The inscription's box, in fractions of the painting's width. */
  width: number;
  height: number;
  /** Their frames are fractions of the inscription's box. */
  layers: ImageLayer[];
}

/** From the view's top and side to the inscription, as a fraction of the painting's width. */
export const INSCRIPTION_MARGIN = 0.06;
