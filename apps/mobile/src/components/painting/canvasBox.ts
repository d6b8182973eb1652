import { PAINTING_SIZE, type Frame } from '@mistleaf/almanac/paintings/layer';

import type { Size } from '../useMeasuredSize';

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
