import { TIGHT_TEXT_SCALE } from '../../../theme/tokens';

/** The heights of a cell's parts, at the usual text size. */
export const CELL = {
  numeral: 19,
  lunar: 11,
  line: 13,
  more: 10,
  stamp: 16,
  dot: 6,
  gap: 2,
} as const;

/** The smallest cell that has its lunar date under its numeral, and its stamp beside it. */
const ROOMY = { width: 51, height: 62 };

export interface CellLayout {
  /** A cramped cell has its lunar day beside its numeral, and its stamp at its foot. */
  roomy: boolean;
  /** The height under the date, at the usual text size. */
  bodyHeight: number;
  dotsPerLine: number;
}

export function cellLayoutFor(width: number, height: number, fontScale: number): CellLayout {
  const unscaledHeight = height / Math.min(fontScale, TIGHT_TEXT_SCALE);
  const roomy = width >= ROOMY.width && unscaledHeight >= ROOMY.height;
  const headHeight = roomy ? CELL.numeral + CELL.lunar + CELL.gap : CELL.numeral;
  return {
    roomy,
    bodyHeight: unscaledHeight - headHeight,
    dotsPerLine: Math.floor((width - CELL.gap) / (CELL.dot + CELL.gap)),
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
  const plansPerLine = showTitles ? 1 : layout.dotsPerLine;
  const planLines = Math.ceil(planCount / plansPerLine);
  const stampHeight = hasStamp && !layout.roomy ? CELL.line : 0;
  const linesAbove = (foot: number): number =>
    Math.max(0, Math.floor((layout.bodyHeight - foot) / CELL.line));

  const spareLines = linesAbove(stampHeight) - planLines;
  if (spareLines >= (hasHoliday ? 1 : 0)) {
    return { holidayLines: hasHoliday ? spareLines : 0, shownCount: planCount };
  }
  const lines = linesAbove(Math.max(stampHeight, CELL.more));
  const holidayLines = hasHoliday ? Math.min(lines, 1) : 0;
  return { holidayLines, shownCount: (lines - holidayLines) * plansPerLine };
}
