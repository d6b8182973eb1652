import { mix } from '../ink/numbers';

/** The strength of the ink and the size of the brush, each about 1 in the foreground. */
export interface Touch {
  ink: number;
  scale: number;
}

export interface Inked {
  /** The strength of its ink, 1 in the foreground. Unless given, it pales with distance. */
  ink?: number;
}

/** Further off, the brush is finer and, unless the scene says otherwise, the ink is paler. */
export function touchAt({ distance, ink }: Inked & { distance: number }): Touch {
  return { ink: ink ?? mix(1.05, 0.15, distance), scale: mix(1.25, 0.45, distance) };
}
