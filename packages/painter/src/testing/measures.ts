import { createHash } from 'node:crypto';

import type { Point } from '../ink/geometry';
import { areaOf, type Box, eachPixel, HEIGHT, type Plate, WIDTH } from '../ink/plate';
import type { Picture } from '../layers/picture';

export function totalIn(plate: Plate, box: Box) {
  let sum = 0;
  eachPixel(box, (index) => (sum += plate[index]));
  return sum;
}

export function meanIn(plate: Plate, box: Box) {
  return totalIn(plate, box) / areaOf(box);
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

/** The square that reaches `reach` pixels from a point. */
export function around(x: number, y: number, reach = 10): Box {
  return { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach };
}
