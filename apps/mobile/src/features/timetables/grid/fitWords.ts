import { TIGHT_TEXT_SCALE } from '../../../theme/tokens';

interface Fit {
  fontSize: number;
  /** How far the phone's text size may enlarge it. */
  mostScale: number;
  mayWrap: boolean;
}

const USUAL_SIZE = 11;
const LEAST_SIZE = 8;
/** Of a broad word's letters in semibold, as a share of the font's size. */
const LETTER_WIDTH = 0.56;

/** A line may end at a space or a hyphen, and anywhere in Chinese, Japanese or Korean. */
const LINE_ENDS = /[\s\-\u2e80-\ud7af]/;

/** The type that keeps every word whole in this width. */
export function fitWords(text: string, width: number): Fit {
  const longest = Math.max(1, ...text.split(LINE_ENDS).map((word) => word.length));
  const largestSize = width / (longest * LETTER_WIDTH);
  const fontSize = Math.max(LEAST_SIZE, Math.min(USUAL_SIZE, largestSize));
  return {
    fontSize,
    mostScale: Math.max(1, Math.min(TIGHT_TEXT_SCALE, largestSize / fontSize)),
    mayWrap: largestSize >= LEAST_SIZE,
  };
}
