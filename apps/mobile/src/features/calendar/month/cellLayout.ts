/** The sizes of a cell's parts, at the usual text size. */
export const CELL = {
  numeral: 19,
  smallNumeral: 18,
  lunar: 11,
  line: 13,
  more: 10,
  stamp: 16,
  smallStamp: 14,
  dot: 6,
  gap: 2,
} as const;

/** A cell always has room for its numeral and two lines, even if the page must then scroll. */
export const LEAST_CELL_HEIGHT = CELL.smallNumeral + 2 * CELL.line;

/** The smallest cell that has its lunar date under its numeral, and its stamp beside it. */
const ROOMY = { width: 51, height: 62 };

const LETTER_WIDTH = 4.9;
const MOST_HOLIDAY_LINES = 3;

export interface CellLayout {
  /** A cramped cell has its lunar day beside its numeral, and its stamp at its foot. */
  roomy: boolean;
  /** The height under the date, at the usual text size. */
  bodyHeight: number;
  /** How many dots fit side by side. */
  dotCount: number;
  lettersPerLine: number;
}

export function cellLayoutFor(width: number, height: number, textScale: number): CellLayout {
  const unscaledHeight = Math.round(height / textScale);
  const roomy = width >= ROOMY.width && unscaledHeight >= ROOMY.height;
  const headHeight = roomy ? CELL.numeral + CELL.lunar + CELL.gap : CELL.smallNumeral;
  return {
    roomy,
    bodyHeight: unscaledHeight - headHeight,
    lettersPerLine: Math.floor(width / (LETTER_WIDTH * textScale)),
    dotCount: Math.floor((width - CELL.dot) / (CELL.dot + CELL.gap)),
  };
}

interface CellContent {
  planCount: number;
  showTitles: boolean;
  /** Empty on an ordinary day. */
  holiday: string;
  hasStamp: boolean;
}

interface CellFit {
  holidayLines: number;
  shownCount: number;
}

/** A name with a word too long for the cell keeps to one line, so that the word is not broken. */
function linesForName(name: string, { lettersPerLine }: CellLayout): number {
  if (name === '') return 0;
  return name.split(' ').some((word) => word.length > lettersPerLine) ? 1 : MOST_HOLIDAY_LINES;
}

/** How much of a day's content its cell can show, leaving room for "+N" if any plan is left out. */
export function fitCell(layout: CellLayout, content: CellContent): CellFit {
  const { planCount, showTitles, holiday, hasStamp } = content;
  const mostHolidayLines = linesForName(holiday, layout);
  const planLines = showTitles ? planCount : Math.min(planCount, 1);
  const tooManyDots = !showTitles && planCount > layout.dotCount;
  const stampHeight = hasStamp && !layout.roomy ? CELL.line : 0;
  const linesAbove = (foot: number): number =>
    Math.max(0, Math.floor((layout.bodyHeight - foot) / CELL.line));

  const spareLines = linesAbove(stampHeight) - planLines;
  if (spareLines >= Math.min(mostHolidayLines, 1) && !tooManyDots) {
    return { holidayLines: Math.min(mostHolidayLines, spareLines), shownCount: planCount };
  }
  const lines = linesAbove(Math.max(stampHeight, CELL.more));
  const holidayLines = Math.min(mostHolidayLines, lines, 1);
  const freeLines = lines - holidayLines;
  const shownCount = showTitles ? freeLines : Math.min(freeLines, 1) * layout.dotCount;
  return { holidayLines, shownCount };
}
