/** In the character's box, from its top left: 0 to 1 each way. */
export interface Point {
  x: number;
  y: number;
}

/** How far a trace may stray from its guide, as a share of the box. */
const TOLERANCE = 0.12;

/** How much of the way from the guide's start to its end a trace must go. A dot fits inside the tolerance, so nearness alone would accept a tap. */
const LEAST_HEADWAY = 0.4;

const SAMPLE_SPACING = 0.01;

function distance(one: Point, other: Point): number {
  return Math.hypot(one.x - other.x, one.y - other.y);
}

/** A fast finger leaves few points, so fill in the straight runs between them. */
export function filledIn(path: Point[]): Point[] {
  return path.flatMap((point, at) => {
    const next = path[at + 1] ?? point;
    const steps = Math.max(1, Math.ceil(distance(point, next) / SAMPLE_SPACING));
    return Array.from({ length: steps }, (_, step) => ({
      x: point.x + ((next.x - point.x) * step) / steps,
      y: point.y + ((next.y - point.y) * step) / steps,
    }));
  });
}

function staysNear(path: Point[], other: Point[]): boolean {
  return path.every((point) => other.some((near) => distance(point, near) <= TOLERANCE));
}

function startToEnd(path: Point[]): Point {
  const end = path[path.length - 1];
  return { x: end.x - path[0].x, y: end.y - path[0].y };
}

/** 1 for a trace that goes as far as the guide, 0 for a tap, and −1 for a backwards stroke. */
function headway(trace: Point[], guide: Point[]): number {
  const traced = startToEnd(trace);
  const wanted = startToEnd(guide);
  return (traced.x * wanted.x + traced.y * wanted.y) / (wanted.x ** 2 + wanted.y ** 2);
}

export function matchesStroke(trace: Point[], guide: Point[]): boolean {
  if (trace.length === 0 || headway(trace, guide) < LEAST_HEADWAY) return false;
  const [traced, wanted] = [filledIn(trace), filledIn(guide)];
  return staysNear(traced, wanted) && staysNear(wanted, traced);
}
