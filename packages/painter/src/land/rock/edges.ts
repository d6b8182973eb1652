import type { Point } from '../../ink/geometry';
import { type Path, through } from '../../ink/path';
import { eachPixel, growBox, indexAt, wholePointOf, WIDTH } from '../../ink/plate';
import { PART } from './block';
import type { Relief } from './relief';

/** Downward first, as a brush would go. */
const NEIGHBORS = through('0,1 1,0 -1,0 0,-1 1,1 -1,1 1,-1 -1,-1');

/** Both in pixels. */
const SHORTEST_EDGE = 9;
const LEAST_STEP = 2.5;

/** Follows marked pixels along one crag, and unmarks them. */
function follow(marks: Set<number>, crag: Uint16Array, start: number): Path {
  const path: Point[] = [];
  let next: number | undefined = start;
  while (next !== undefined) {
    const here = wholePointOf(next);
    marks.delete(next);
    path.push(here);
    next = NEIGHBORS.map(({ x, y }) => indexAt(here.x + x, here.y + y)).find(
      (index) => marks.has(index) && crag[index] === crag[start],
    );
  }
  return path;
}

function trace({ box, crag }: Relief, parts: (index: number, beside: number) => boolean): Path[] {
  const marks = new Set<number>();
  eachPixel(growBox(box, -1), (index) => {
    if (crag[index] === PART.air) return;
    const acrossEdge = parts(index, index - 1) || parts(index, index + 1);
    if (acrossEdge || parts(index, index - WIDTH) || parts(index, index + WIDTH)) marks.add(index);
  });
  const paths: Path[] = [];
  for (const start of marks) paths.push(follow(marks, crag, start));
  return paths.filter((path) => path.length >= SHORTEST_EDGE);
}

/** Where rock hides rock or sky. Each path has a point a pixel, and starts at its highest. */
export function traceContours(relief: Relief): Path[] {
  const { crag, depth } = relief;
  return trace(
    relief,
    (index, beside) => crag[index] !== crag[beside] && depth[index] - depth[beside] > LEAST_STEP,
  );
}

/** Where two faces of one crag meet. */
export function traceCreases(relief: Relief): Path[] {
  const { crag, facet } = relief;
  return trace(
    relief,
    (index, beside) => facet[index] > facet[beside] && crag[index] === crag[beside],
  );
}
