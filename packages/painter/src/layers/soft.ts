import { clamp } from '../ink/numbers';
import { eachPixel, HEIGHT, newPlate, type Plate, plateOf, WIDTH } from '../ink/plate';
import { cornerOf } from './picture';

/** Washes and air are worked out this many times smaller than the page, in its corner. */
export const SOFT_SCALE = 4;

export const SOFT = cornerOf({ width: WIDTH / SOFT_SCALE, height: HEIGHT / SOFT_SCALE });

/** The soft copy of a plate of the page's size. */
export function shrink(plate: Plate): Plate {
  const soft = newPlate();
  eachPixel(SOFT, (index, x, y) => {
    let sum = 0;
    for (let down = 0; down < SOFT_SCALE; down++) {
      const first = (y * SOFT_SCALE + down) * WIDTH + x * SOFT_SCALE;
      for (let across = 0; across < SOFT_SCALE; across++) sum += plate[first + across];
    }
    soft[index] = sum / SOFT_SCALE ** 2;
  });
  return soft;
}

/** A new soft plate. `x` and `y` are in the page's pixels. */
export function softOf(valueAt: (index: number, x: number, y: number) => number): Plate {
  return plateOf(SOFT, (index, x, y) => valueAt(index, x * SOFT_SCALE, y * SOFT_SCALE));
}

/** A soft plate's value at a point of the page. */
export function softAt(soft: Plate, x: number, y: number): number {
  const column = clamp(Math.floor(x / SOFT_SCALE), 0, SOFT.right - 1);
  return soft[clamp(Math.floor(y / SOFT_SCALE), 0, SOFT.bottom - 1) * WIDTH + column];
}
