// A square board's cells are numbered from 0, in reading order.

export interface Spot {
  row: number;
  column: number;
}

/** From 0 to one short of `count`. */
export function indices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function spotOf(cell: number, side: number): Spot {
  return { row: Math.floor(cell / side), column: cell % side };
}

export function cellAt({ row, column }: Spot, side: number): number {
  return row * side + column;
}

export function rowsOf(side: number): number[][] {
  return indices(side).map((row) => indices(side).map((column) => cellAt({ row, column }, side)));
}

export function columnsOf(side: number): number[][] {
  return indices(side).map((column) => rowsOf(side).map((row) => row[column]));
}

/** Counted along rows and columns, never diagonally. */
export function stepsBetween(cell: number, other: number, side: number): number {
  const from = spotOf(cell, side);
  const to = spotOf(other, side);
  return Math.abs(from.row - to.row) + Math.abs(from.column - to.column);
}
