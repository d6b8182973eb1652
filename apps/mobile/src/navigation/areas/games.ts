import { GameScreen } from '../../features/games/GameScreen';
import { GamesScreen } from '../../features/games/GamesScreen';
import type { ScreenTable } from '../screenTable';

export const games: ScreenTable = { Games: GamesScreen, Game: GameScreen };
