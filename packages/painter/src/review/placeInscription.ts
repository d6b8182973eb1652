import {
  type ImageLayer,
  type Inscription,
  INSCRIPTION_MARGIN,
} from '@mistleaf/almanac/paintings/layer';

import { HEIGHT, WIDTH } from '../ink/plate';

/** An inscription's layers, framed as on a view that shows the whole painting. */
export function placeInscription({ side, width, height, layers }: Inscription): ImageLayer[] {
  const left = side === 'left' ? INSCRIPTION_MARGIN : 1 - INSCRIPTION_MARGIN - width;
  const aspect = WIDTH / HEIGHT;
  return layers.map(({ frame, ...layer }) => ({
    ...layer,
    frame: {
      x: left + frame.x * width,
      y: (INSCRIPTION_MARGIN + frame.y * height) * aspect,
      width: frame.width * width,
      height: frame.height * height * aspect,
    },
  }));
}
