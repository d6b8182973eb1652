/** Each is also the key of a saved best, so it must never change. */
export type GameId =
  | 'sealPairs'
  | 'slidingLandscape'
  | 'lanternsOut'
  | 'moonMerge'
  | 'fiveStones'
  | 'pagoda'
  | 'turnOfYear';

export type Ending = 'won' | 'lost' | 'drawn';

export interface GameState {
  /** All of a game's chance comes from this, so the same moves always give the same game. */
  seed: string;
  score: number;
}

export interface Rules<State extends GameState, Move> {
  id: GameId;
  better: 'lower' | 'higher';
  deal(seed: string): State;
  /** Gives back the very same state for a move that does nothing. */
  play(state: State, move: Move): State;
  /** Null while the game goes on. */
  endingOf(state: State): Ending | null;
}

/** A high score counts however the game ends, but a low one only if it is won. */
export function beatsBest<State extends GameState, Move>(
  rules: Rules<State, Move>,
  state: State,
  best: number | undefined,
): boolean {
  const ending = rules.endingOf(state);
  if (rules.better === 'higher') return ending !== null && state.score > (best ?? 0);
  return ending === 'won' && state.score < (best ?? Infinity);
}
