export function clamp(value: number, low = 0, high = 1): number {
  if (value < low) return low;
  return value > high ? high : value;
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Eases from 0 where `value` is `from` to 1 where it is `to`. Either may be the larger. */
export function smooth(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

/** Calls `make` `count` times, rounded, and lists the results. */
export function times<Item>(count: number, make: (turn: number) => Item): Item[] {
  return Array.from({ length: Math.max(0, Math.round(count)) }, (_, turn) => make(turn));
}

export function sumOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Left (-1) and right (1) by turns. */
export function sideInTurn(turn: number, sideOfOddTurns = 1): number {
  return turn % 2 ? sideOfOddTurns : -sideOfOddTurns;
}
