import { type Box, newPlate, type Plate, WIDTH } from './plate';

/** Holds what is blurred across but not yet down. One plate is reused, for speed. */
const halfway = newPlate();

function averageAcross(source: Plate, result: Plate, box: Box, reach: number): void {
  const share = 1 / (2 * reach + 1);
  for (let y = box.top; y < box.bottom; y++) {
    const first = y * WIDTH + box.left;
    const last = y * WIDTH + box.right - 1;
    let sum = source[first] * reach;
    for (let step = 0; step <= reach; step++) sum += source[Math.min(first + step, last)];
    for (let index = first; index <= last; index++) {
      result[index] = sum * share;
      sum += source[Math.min(index + reach + 1, last)] - source[Math.max(index - reach, first)];
    }
  }
}

/** Keeps a running sum for every column, so that memory is read in order. */
function averageDown(source: Plate, result: Plate, box: Box, reach: number): void {
  const { left, top, right, bottom } = box;
  const share = 1 / (2 * reach + 1);
  const sums = new Float64Array(WIDTH);
  for (let y = top - reach; y <= top + reach; y++) {
    const row = Math.min(Math.max(y, top), bottom - 1) * WIDTH;
    for (let x = left; x < right; x++) sums[x] += source[row + x];
  }
  for (let y = top; y < bottom; y++) {
    const row = y * WIDTH;
    const entering = Math.min(y + reach + 1, bottom - 1) * WIDTH;
    const leaving = Math.max(y - reach, top) * WIDTH;
    for (let x = left; x < right; x++) {
      result[row + x] = sums[x] * share;
      sums[x] += source[entering + x] - source[leaving + x];
    }
  }
}

/** A blurred copy of the box, in `result`. A mark spreads by twice `radius` pixels. */
export function blur(plate: Plate, box: Box, radius: number, result = newPlate()): Plate {
  const reach = Math.max(1, Math.round(radius));
  for (const source of [plate, result]) {
    averageAcross(source, halfway, box, reach);
    averageDown(halfway, result, box, reach);
  }
  return result;
}
