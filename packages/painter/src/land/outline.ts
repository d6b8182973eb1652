import { clamp } from '../ink/numbers';
import type { Path } from '../ink/path';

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

export function topOf(path: Path): number {
  return Math.min(...path.map(({ y }) => y));
}

export function bottomOf(path: Path): number {
  return Math.max(...path.map(({ y }) => y));
}
