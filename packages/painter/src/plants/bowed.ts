import { type Point, toward } from '../ink/geometry';

interface Bow {
  heading: number;
  /** Radians that it has turned by its tip. Most of the turn comes late. */
  bend: number;
  length: number;
}

const STEPS_IN_A_BOW = 10;

/** The line of anything supple that is held at one end: a blade, a reed, a culm or a leaf. */
export function bowed(from: Point, { heading, bend, length }: Bow): Point[] {
  const path = [from];
  for (let step = 0; step < STEPS_IN_A_BOW; step++) {
    path.push(
      toward(
        path[step],
        heading + bend * (step / (STEPS_IN_A_BOW - 1)) ** 1.6,
        length / STEPS_IN_A_BOW,
      ),
    );
  }
  return path;
}
