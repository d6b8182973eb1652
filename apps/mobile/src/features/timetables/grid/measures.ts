export const GRID = {
  timesWidth: 42,
  headHeight: 36,
  /** Any narrower and a subject's name is cut short, so a phone scrolls sideways instead. */
  leastDayWidth: 66,
  /** Holds four lines at the largest text that a grid allows. */
  rowHeight: 76,
} as const;
