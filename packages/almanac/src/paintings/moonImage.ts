/** One image for each night of the month. */
export const MOON_IMAGE_COUNT = 30;

/** The side of a moon image, its glow included, in the painting's pixels. */
export const MOON_IMAGE_SIZE = 256;

/** Names the image nearest to a phase in degrees. */
export function moonImageOf(moonPhase: number): string {
  return `moon${Math.round((moonPhase / 360) * MOON_IMAGE_COUNT) % MOON_IMAGE_COUNT}`;
}
