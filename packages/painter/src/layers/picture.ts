import sharp, { type Sharp } from 'sharp';

import { type Coat, type Rgb, rgbOf } from '../ink/color';
import { mix } from '../ink/numbers';
import { type Box, eachPixel, type Plate } from '../ink/plate';

export interface Size {
  width: number;
  height: number;
}

/** Red, green, blue and alpha for each pixel, not premultiplied. */
export interface Picture extends Size {
  pixels: Uint8ClampedArray;
}

/** Sets the four values of `pixel`, each 0 to 255, for one place on the page. */
type Shader = (pixel: Float32Array, index: number, x: number, y: number) => void;

/** The place of alpha among a pixel's four values. */
export const ALPHA = 3;

/** A box of this size in the page's top left corner, where smaller pictures are made. */
export function cornerOf({ width, height }: Size): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** Gives a pixel the colour that lies `share` of the way between two others. */
export function blendInto(pixel: Float32Array, from: Rgb, to: Rgb, share: number): void {
  for (let channel = 0; channel < 3; channel++) {
    pixel[channel] = mix(from[channel], to[channel], share);
  }
}

export function pictureOf(box: Box, shade: Shader): Picture {
  const width = box.right - box.left;
  const height = box.bottom - box.top;
  const pixels = new Uint8ClampedArray(width * height * 4);
  const pixel = new Float32Array(4);
  let written = 0;
  eachPixel(box, (index, x, y) => {
    shade(pixel, index, x, y);
    for (let channel = 0; channel < 4; channel++) pixels[written++] = pixel[channel];
  });
  return { pixels, width, height };
}

/** One flat colour, with a plate of 0 to 1 as its alpha. */
export function stencilOf(cover: Plate, box: Box, color: string): Picture {
  const rgb = rgbOf(color);
  return pictureOf(box, (pixel, index) => {
    for (let channel = 0; channel < 3; channel++) pixel[channel] = rgb[channel];
    pixel[ALPHA] = 255 * cover[index];
  });
}

export function pictureOfCoat({ cover, colors }: Coat, box: Box): Picture {
  return pictureOf(box, (pixel, index) => {
    for (let channel = 0; channel < 3; channel++) pixel[channel] = colors[index * 3 + channel];
    pixel[ALPHA] = 255 * cover[index];
  });
}

export function toSharp({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export async function fromSharp(image: Sharp): Promise<Picture> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  return { pixels, width: info.width, height: info.height };
}

/** Stretches a picture to a size. */
export async function resize(picture: Picture, { width, height }: Size): Promise<Picture> {
  if (width === picture.width && height === picture.height) return picture;
  // Resizing premultiplies. In eight bits, that would spoil the colour of faint pixels.
  const precise = toSharp(picture).pipelineColourspace('rgb16');
  return fromSharp(precise.resize(width, height, { fit: 'fill' }).toColourspace('srgb'));
}
