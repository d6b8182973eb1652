import type { FillLayer, ImageLayer, Layer } from '@mistleaf/almanac/paintings/layer';

import { rgbOf } from '../ink/color';
import { HEIGHT, WIDTH } from '../ink/plate';
import { ALPHA, type Picture, resize } from './picture';

/** Gives the image that a layer names. */
export type ImageSource = (layer: ImageLayer) => Promise<Picture>;

function layFill({ pixels }: Picture, { color, opacity }: FillLayer): void {
  const rgb = rgbOf(color);
  for (let place = 0; place < pixels.length; place += 4) {
    for (let channel = 0; channel < 3; channel++) {
      pixels[place + channel] += (rgb[channel] - pixels[place + channel]) * opacity;
    }
  }
}

async function layImage(view: Picture, layer: ImageLayer, image: Picture): Promise<void> {
  const { frame, opacity } = layer;
  const left = Math.round(frame.x * view.width);
  const top = Math.round(frame.y * view.height);
  const width = Math.max(1, Math.round((frame.x + frame.width) * view.width) - left);
  const height = Math.max(1, Math.round((frame.y + frame.height) * view.height) - top);
  const { pixels } = await resize(image, { width, height });
  const tint = layer.tint ? rgbOf(layer.tint) : undefined;

  for (let y = Math.max(0, top); y < Math.min(view.height, top + height); y++) {
    for (let x = Math.max(0, left); x < Math.min(view.width, left + width); x++) {
      const from = ((y - top) * width + x - left) * 4;
      const to = (y * view.width + x) * 4;
      const cover = (opacity * pixels[from + ALPHA]) / 255;
      for (let channel = 0; cover > 0 && channel < 3; channel++) {
        const color = tint ? tint[channel] : pixels[from + channel];
        view.pixels[to + channel] += (color - view.pixels[to + channel]) * cover;
      }
    }
  }
}

/** Stacks layers as the phone does, with opacity and a flat tint only. */
export async function stack(layers: Layer[], source: ImageSource, width: number): Promise<Picture> {
  const height = Math.round((width * HEIGHT) / WIDTH);
  const view = { width, height, pixels: new Uint8ClampedArray(width * height * 4).fill(255) };
  for (const layer of layers) {
    if (layer.kind === 'fill') layFill(view, layer);
    else await layImage(view, layer, await source(layer));
  }
  return view;
}
