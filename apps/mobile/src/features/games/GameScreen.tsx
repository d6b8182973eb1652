import type { ReactElement } from 'react';

import type { ScreenProps } from '../../routes/routes';
import { GamesScreen } from './GamesScreen';
import { GAME_TABLE } from './gameTable';

/** Shows the game that the route names, or the hub if there is no such game. */
export function GameScreen({ route }: ScreenProps<'Game'>): ReactElement {
  const entry = GAME_TABLE.find(({ id }) => id === route.params.game);
  return entry ? <entry.Screen /> : <GamesScreen />;
}
