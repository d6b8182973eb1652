import { paintingOf } from '@mistleaf/almanac/paintings/catalogue';
import type { ImageLayer } from '@mistleaf/almanac/paintings/layer';

import { ownImages, sharedImages } from '../../generated/paintingImages';

export function layerSource(paintingId: number, { set, name }: ImageLayer): number {
  const images = set === 'own' ? ownImages[paintingOf(paintingId).name]() : sharedImages;
  return images[name];
}
