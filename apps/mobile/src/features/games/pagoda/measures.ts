/** In the drawing's own units, with y counted down from the top of the square yard. */
export const YARD = {
  side: 300,
  /** Each post stands in the middle of a plot this wide. */
  plotWidth: 100,
  storeyHeight: 32,
  liftedTop: 20,
  postTop: 92,
  plinthTop: 262,
  groundTop: 274,
} as const;

/** The top of the storey that has `beneath` others under it. */
export function storeyTop(beneath: number): number {
  return YARD.plinthTop - (beneath + 1) * YARD.storeyHeight;
}
