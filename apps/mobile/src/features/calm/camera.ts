import type { Size } from '../../components/layout/useMeasuredSize';

/** How much closer than the whole view the pan comes. Any closer, and the brushwork would blur. */
export const CLOSEST = 1.5;

/** As shares of the minute: when the camera has come close, and when it starts to draw back. */
const ARRIVED = 0.14;
const LEAVING = 0.86;

/** How far up it climbs, where 1 is the top of the paper. The last of the sky is empty. */
const SUMMIT = 0.8;

interface Camera {
  x: number;
  y: number;
  scale: number;
}

/** Rises gently from 0 at `from` to 1 at `to`. */
function ease(progress: number, from: number, to: number): number {
  'worklet';
  const share = Math.min(1, Math.max(0, (progress - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

/**
 * How to move a canvas that is centred on the view. From the whole painting, the camera comes close
 * to the foreground, winds up to the peaks, and draws back. No edge of the paper ever shows.
 */
export function cameraAt(progress: number, canvas: Size, view: Size): Camera {
  'worklet';
  const staying = 1 - ease(progress, LEAVING, 1);
  const closeness = ease(progress, 0, ARRIVED) * staying;
  const scale = (1 + (CLOSEST - 1) * closeness) / CLOSEST;
  const height = SUMMIT * ease(progress, ARRIVED, LEAVING) * staying;
  const sway = Math.sin(3 * Math.PI * progress) * closeness;
  return {
    x: (sway * (canvas.width * scale - view.width)) / 2,
    y: (height - 0.5) * (canvas.height * scale - view.height),
    scale,
  };
}
