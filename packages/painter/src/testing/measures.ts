import { createHash } from 'node:crypto';

import type { Point } from '../ink/geometry';
import { type Box, eachPixel, HEIGHT, type Plate, WIDTH } from '../ink/plate';
import type { Picture } from '../layers/picture';

export function meanIn(plate: Plate, box: Box) {
  let sum = 0;
  eachPixel(box, (index) => (sum += plate[index]));
  return sum / ((box.right - box.left) * (box.bottom - box.top));
}

export function digestOf(values: Plate | Uint8ClampedArray) {
  return createHash('sha1').update(values).digest('hex');
}

/** The pixel that shows at a point of the page, when the picture is stretched over all of it. */
export function pixelAt({ pixels, width, height }: Picture, { x, y }: Point) {
  const place = Math.floor((y / HEIGHT) * height) * width + Math.floor((x / WIDTH) * width);
  const [red, green, blue, alpha] = pixels.subarray(place * 4);
  return { red, green, blue, cover: alpha / 255 };
}
