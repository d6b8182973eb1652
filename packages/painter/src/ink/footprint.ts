import { distanceBetween } from './geometry';
import { clamp } from './numbers';
import type { Path } from './path';
import { HEIGHT, newPlate, WIDTH } from './plate';

/** The track of one stroke. */
export interface Track {
  /** Evenly spaced points, and the brush's radius at each. */
  spine: Path;
  radii: number[];
  /** How far outside the brush ink may creep, in pixels. */
  margin: number;
  /** If given, the head is cut straight, at this slant. */
  headSlant?: number;
}

/** Where each pixel of the latest stroke lies on the brush. One is reused, for speed. */
export const footprint = {
  count: 0,
  indexes: new Int32Array(WIDTH * HEIGHT),
  /** In pixels inside the track's margin; 0 for a pixel that the stroke misses. */
  depth: newPlate(),
  /** From 0 at the touch to 1 at the lift. */
  along: newPlate(),
  /** From -1 at one edge to 1 at the other. */
  across: newPlate(),
};

function traceStep({ spine, radii, margin, headSlant }: Track, step: number): void {
  const { depth, along, across, indexes } = footprint;
  const { x: fromX, y: fromY } = spine[step];
  const to = spine[step + 1];
  const span = distanceBetween(spine[step], to);
  if (span < 1e-4) return;
  const forwardX = (to.x - fromX) / span;
  const forwardY = (to.y - fromY) / span;
  const reach = Math.max(radii[step], radii[step + 1]) + margin;
  const left = Math.max(0, Math.ceil(Math.min(fromX, to.x) - reach)) | 0;
  const right = Math.min(WIDTH - 1, Math.floor(Math.max(fromX, to.x) + reach)) | 0;
  const top = Math.max(0, Math.ceil(Math.min(fromY, to.y) - reach)) | 0;
  const bottom = Math.min(HEIGHT - 1, Math.floor(Math.max(fromY, to.y) + reach)) | 0;

  for (let y = top; y <= bottom; y++) {
    for (let x = left, index = y * WIDTH + left; x <= right; x++, index++) {
      const ahead = (x - fromX) * forwardX + (y - fromY) * forwardY;
      const beside = (x - fromX) * forwardY - (y - fromY) * forwardX;
      const share = clamp(ahead / span);
      const radius = radii[step] + (radii[step + 1] - radii[step]) * share;
      const beyond = ahead - share * span;
      let inside = margin + radius - Math.sqrt(beyond * beyond + beside * beside);
      if (headSlant !== undefined) {
        inside = Math.min(inside, margin + ahead + step * span + beside * headSlant);
      }
      if (inside <= depth[index]) continue;
      if (depth[index] === 0) indexes[footprint.count++] = index;
      depth[index] = inside;
      along[index] = (step + share) / (spine.length - 1);
      across[index] = clamp(beside / (radius + 0.3), -1, 1);
    }
  }
}

/** Replaces `footprint` with that of a new stroke. */
export function traceFootprint(track: Track): void {
  const { count, depth, indexes } = footprint;
  for (let place = 0; place < count; place++) depth[indexes[place]] = 0;
  footprint.count = 0;
  for (let step = 0; step < track.spine.length - 1; step++) traceStep(track, step);
}
