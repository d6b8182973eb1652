import type { Point } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { type Path, through } from '../../ink/path';
import type { Trace } from './drawing';

const POINTS_PER_SPAN = 6;

/** Catmull-Rom: from the second value to the third, leaning on their neighbours. */
function ease([before, from, to, after]: number[], share: number): number {
  const bend = 2 * before - 5 * from + 4 * to - after;
  const twist = 3 * (from - to) + after - before;
  return from + 0.5 * share * (to - before + share * (bend + share * twist));
}

/** A curve through the points, without the first of them. */
function flowThrough(points: Path): Point[] {
  return points.slice(1).flatMap((to, span) => {
    const guides = [points[span - 1] ?? points[span], points[span], to, points[span + 2] ?? to];
    const across = guides.map(({ x }) => x);
    const down = guides.map(({ y }) => y);
    return times(POINTS_PER_SPAN, (step) => {
      const share = (step + 1) / POINTS_PER_SPAN;
      return { x: ease(across, share), y: ease(down, share) };
    });
  });
}

export function pathOf(trace: Trace): Point[] {
  const [first, ...others] = trace.split('/').map(through);
  const path = [first[0], ...flowThrough(first)];
  for (const run of others) path.push(...flowThrough([path[path.length - 1], ...run]));
  return path;
}
