import type { Deposit } from './deposit';
import { clamp, mix } from './numbers';
import type { Path } from './path';
import { boxAround, WIDTH } from './plate';

/** Heights within a row of pixels at which a shape is sampled, to soften its level edges. */
const SAMPLES = [-1 / 3, 0, 1 / 3];

function crossingsAt(outline: Path, y: number): number[] {
  const crossings: number[] = [];
  let from = outline[outline.length - 1];
  for (const to of outline) {
    if (from.y <= y !== to.y <= y) {
      crossings.push(0.5 + mix(from.x, to.x, (y - from.y) / (to.y - from.y)));
    }
    from = to;
  }
  return crossings.sort((first, second) => first - second);
}

function coverRow(row: Float32Array, crossings: number[]): void {
  for (let pair = 0; pair + 1 < crossings.length; pair += 2) {
    const from = Math.max(0, crossings[pair]);
    const to = Math.min(WIDTH, crossings[pair + 1]);
    for (let x = Math.floor(from); x < to; x++) {
      row[x] += (Math.min(x + 1, to) - Math.max(x, from)) / SAMPLES.length;
    }
  }
}

/** Deposits `amount` evenly inside a closed outline. */
export function fillShape(deposit: Deposit, outline: Path, amount = 1): void {
  const box = boxAround(outline, 1);
  const row = new Float32Array(WIDTH);
  for (let y = box.top; y < box.bottom; y++) {
    for (const sample of SAMPLES) coverRow(row, crossingsAt(outline, y + sample));
    for (let x = box.left; x < box.right; x++) {
      if (row[x] > 0) deposit(y * WIDTH + x, amount * Math.min(1, row[x]));
      row[x] = 0;
    }
  }
}

/** How many pixels a point lies inside a closed outline; negative outside it. */
export function insideBy(outline: Path, x: number, y: number): number {
  let nearest = Infinity;
  let inside = false;
  let from = outline[outline.length - 1];
  for (const to of outline) {
    const offsetX = x - from.x;
    const offsetY = y - from.y;
    const runX = to.x - from.x;
    const runY = to.y - from.y;
    const share = clamp((offsetX * runX + offsetY * runY) / (runX * runX + runY * runY || 1));
    nearest = Math.min(nearest, (offsetX - share * runX) ** 2 + (offsetY - share * runY) ** 2);
    if (offsetY < 0 !== offsetY < runY && offsetX < (runX * offsetY) / runY) inside = !inside;
    from = to;
  }
  return Math.sqrt(nearest) * (inside ? 1 : -1);
}

/** The closed outline between two edges that run the same way. */
export function outlineBetween(edge: Path, otherEdge: Path): Path {
  return [...edge, ...otherEdge.toReversed()];
}
