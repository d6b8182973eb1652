import { PAINTING_SIZE, type Frame } from '@mistleaf/almanac/paintings/layer';

import type { Size } from '../layout/useMeasuredSize';

export interface Box extends Size {
  left: number;
  top: number;
}

/** Where the whole painting lies when it fills a view: centred, with its foot on the view's foot. */
export function canvasBox(view: Size): Box {
  const scale = Math.max(view.width / PAINTING_SIZE.width, view.height / PAINTING_SIZE.height);
  const width = PAINTING_SIZE.width * scale;
  const height = PAINTING_SIZE.height * scale;
  return { left: (view.width - width) / 2, top: view.height - height, width, height };
}

export function frameBox({ x, y, width, height }: Frame, canvas: Size): Box {
  return {
    left: x * canvas.width,
    top: y * canvas.height,
    width: width * canvas.width,
    height: height * canvas.height,
  };
}

/** Width over height. Any wider, and the crop would take the summits as well as the sky. */
const WIDEST_SHAPE = 0.74;

/** In points. Side margins thinner than this would look like a mistake, not a mount. */
const THINNEST_MOUNT = 8;

/** A painting fills the room it is given. In a short room it hangs like a scroll, between margins. */
export function hungSize({ width, height }: Size): Size {
  const widest = Math.round(height * WIDEST_SHAPE);
  return { width: widest > width - 2 * THINNEST_MOUNT ? width : widest, height };
}
