/** The heights of a cell's parts, at the usual text size. */
export const CELL = {
  numeral: 19,
  smallNumeral: 18,
  lunar: 11,
  line: 13,
  more: 10,
  stamp: 16,
  dot: 6,
  gap: 2,
} as const;

/** A cell always has room for its numeral and two lines, even if the page must then scroll. */
export const LEAST_CELL_HEIGHT = CELL.smallNumeral + 2 * CELL.line;

/** The smallest cell that has its lunar date under its numeral, and its stamp beside it. */
const ROOMY = { width: 51, height: 62 };

export interface CellLayout {
  /** A cramped cell has its lunar day beside its numeral, and its stamp at its foot. */
  roomy: boolean;
  /** The height under the date, at the usual text size. */
  bodyHeight: number;
  /** How many dots fit side by side. */
  dotCount: number;
}

export function cellLayoutFor(width: number, height: number, textScale: number): CellLayout {
  const unscaledHeight = Math.round(height / textScale);
  const roomy = width >= ROOMY.width && unscaledHeight >= ROOMY.height;
  const headHeight = roomy ? CELL.numeral + CELL.lunar + CELL.gap : CELL.smallNumeral;
  return {
    roomy,
    bodyHeight: unscaledHeight - headHeight,
    dotCount: Math.floor((width - CELL.dot) / (CELL.dot + CELL.gap)),
  };
}

export interface CellContent {
  planCount: number;
  showTitles: boolean;
  hasHoliday: boolean;
  hasStamp: boolean;
}

export interface CellFit {
  holidayLines: number;
  shownCount: number;
}

/** How much of a day's content its cell can show, leaving room for "+N" if any plan is left out. */
export function fitCell(layout: CellLayout, content: CellContent): CellFit {
  const { planCount, showTitles, hasHoliday, hasStamp } = content;
  const planLines = showTitles ? planCount : Math.min(planCount, 1);
  const tooManyDots = !showTitles && planCount > layout.dotCount;
  const stampHeight = hasStamp && !layout.roomy ? CELL.line : 0;
  const linesAbove = (foot: number): number =>
    Math.max(0, Math.floor((layout.bodyHeight - foot) / CELL.line));

  const spareLines = linesAbove(stampHeight) - planLines;
  if (spareLines >= (hasHoliday ? 1 : 0) && !tooManyDots) {
    return { holidayLines: hasHoliday ? spareLines : 0, shownCount: planCount };
  }
  const lines = linesAbove(Math.max(stampHeight, CELL.more));
  const holidayLines = hasHoliday ? Math.min(lines, 1) : 0;
  const freeLines = lines - holidayLines;
  const shownCount = showTitles ? freeLines : Math.min(freeLines, 1) * layout.dotCount;
  return { holidayLines, shownCount };
}
