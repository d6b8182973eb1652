import { useState } from 'react';

import { useRecords, useServices, useTable } from '../../../state/useStores';
import { beatsBest, type Ending, type GameId, type GameState, type Rules } from './rules';

export interface Game<State extends GameState, Move> {
  id: GameId;
  state: State;
  ending: Ending | null;
  isNewBest: boolean;
  play: (move: Move) => void;
  restart: () => void;
}

export function useBest(id: GameId): number | undefined {
  return useTable('bests').find(({ game }) => game === id)?.score;
}

/** Deals a game and plays it by its rules, and saves a best as it ends. */
export function useGame<State extends GameState, Move>(
  rules: Rules<State, Move>,
): Game<State, Move> {
  const { newId, haptics } = useServices();
  const records = useRecords();
  const best = useBest(rules.id);
  const [state, setState] = useState(() => rules.deal(newId()));
  const [isNewBest, setIsNewBest] = useState(false);
  const ending = rules.endingOf(state);

  function play(move: Move): void {
    if (ending) return;
    const next = rules.play(state, move);
    if (next === state) return;
    setState(next);
    if (rules.endingOf(next)) haptics.thud();
    else haptics.tick();
    if (beatsBest(rules, next, best)) {
      records.put('bests', { game: rules.id, score: next.score });
      setIsNewBest(true);
    }
  }

  function restart(): void {
    setState(rules.deal(newId()));
    setIsNewBest(false);
  }

  return { id: rules.id, state, ending, isNewBest, play, restart };
}
