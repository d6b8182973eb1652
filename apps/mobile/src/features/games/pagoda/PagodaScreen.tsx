import type { ReactElement } from 'react';

import { en } from '../../../locales/en';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { pagoda, type Yard } from './pagoda';
import { YardBoard } from './YardBoard';

const words = en.games.pagoda;

function promptFor({ lifted, refused }: Yard): string {
  if (refused) return words.tooWide;
  return lifted === null ? words.lift : words.lower;
}

export function PagodaScreen(): ReactElement {
  const game = useGame(pagoda);
  return (
    <GameFrame game={game} status={game.ending ? words.won : promptFor(game.state)}>
      {(room) => (
        <YardBoard yard={game.state} size={Math.min(room.width, room.height)} onTap={game.play} />
      )}
    </GameFrame>
  );
}
