import { cellAt, indices, spotOf, type Spot } from '../board/grid';

export const SIDE = 9;
const LINE_LENGTH = 5;

export type Stone = 'black' | 'white';

/** What lies on each point of the board. */
export type Stones = (Stone | null)[];

const HEADINGS = [
  { down: 0, across: 1 },
  { down: 1, across: 0 },
  { down: 1, across: 1 },
  { down: 1, across: -1 },
];

function isOnBoard({ row, column }: Spot): boolean {
  return row < SIDE && column >= 0 && column < SIDE;
}

function linesFrom(point: number): number[][] {
  const { row, column } = spotOf(point, SIDE);
  const lines = HEADINGS.map(({ down, across }) =>
    indices(LINE_LENGTH).map((step) => ({
      row: row + step * down,
      column: column + step * across,
    })),
  );
  return lines
    .filter((spots) => spots.every(isOnBoard))
    .map((spots) => spots.map((spot) => cellAt(spot, SIDE)));
}

/** Every five points in a row. */
const LINES = indices(SIDE * SIDE).flatMap(linesFrom);

interface OpenLine extends Record<Stone, number> {
  points: number[];
}

/** The lines that one side could still fill, each with its count of either stone. */
export function openLines(stones: Stones): OpenLine[] {
  return LINES.map((points) => ({
    points,
    black: points.filter((point) => stones[point] === 'black').length,
    white: points.filter((point) => stones[point] === 'white').length,
  })).filter(({ black, white }) => black === 0 || white === 0);
}

export function fiveOf(stones: Stones, stone: Stone): number[] | undefined {
  return LINES.find((points) => points.every((point) => stones[point] === stone));
}
