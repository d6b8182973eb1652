import { SEAL_SIZE, TITLE_SIZE } from '@mistleaf/almanac/paintings/inscriptionFor';
import { INSCRIPTION_MARGIN } from '@mistleaf/almanac/paintings/layer';

import { areaOf, type Box, boxAround, boxOfMarks, eachPixel, HEIGHT, WIDTH } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { MOON_RADIUS } from '../layers/shared/moon';
import type { Scene } from '../scenes/scene';

/** The density above which ink spoils the moon or the title. */
const DARK_INK = 0.5;
/** The share of the moon or the title that may be crossed. */
const TOLERANCE = 0.03;
/** Most phones crop this share of the painting's height, which moves the title down. */
const USUAL_CROP = 0.12;

function shareOf(box: Box, holds: (index: number) => boolean): number {
  let count = 0;
  eachPixel(box, (index) => {
    if (holds(index)) count++;
  });
  return count / areaOf(box);
}

function titleColumn({ titleSide }: Scene): Box {
  const margin = INSCRIPTION_MARGIN * WIDTH;
  const left = titleSide === 'left' ? margin : WIDTH - margin - TITLE_SIZE.width;
  const foot = USUAL_CROP * HEIGHT + margin + TITLE_SIZE.height + SEAL_SIZE.height;
  return boxAround([
    { x: left, y: margin },
    { x: left + TITLE_SIZE.width, y: foot },
  ]);
}

/** What would spoil one of a painting's looks, in words for its author. */
export function faultsOf(scene: Scene, { ink, solid, lamps }: Sheet): string[] {
  const isDark = (index: number): boolean => ink[index] > DARK_INK;
  const isTaken = (index: number): boolean => isDark(index) || solid[index] > 0.3;
  const faults: string[] = [];
  if (shareOf(boxAround([scene.moon], MOON_RADIUS), isTaken) > TOLERANCE) {
    faults.push('the moon is not in open sky');
  }
  if (shareOf(titleColumn(scene), isDark) > TOLERANCE) faults.push('dark ink lies under the title');
  if (!boxOfMarks(lamps)) faults.push('no window or lantern is lit at night');
  if (new Set(scene.elements.map(({ name }) => name)).size < scene.elements.length) {
    faults.push('two elements share a name, and so their handwriting');
  }
  if (ink.includes(NaN)) faults.push('some ink is not a number');
  return faults;
}
