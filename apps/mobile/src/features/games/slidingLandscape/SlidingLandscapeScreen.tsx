import { paintingIdOf } from '@mistleaf/almanac/dailyPage/dailyPage';
import type { Look } from '@mistleaf/almanac/paintings/look';
import type { ReactElement } from 'react';

import type { Size } from '../../../components/layout/useMeasuredSize';
import { hungSize } from '../../../components/painting/canvasBox';
import { Painting } from '../../../components/painting/Painting';
import { SmallPainting } from '../../../components/painting/SmallPainting';
import { en } from '../../../locales/en';
import { useToday } from '../../../state/useStores';
import { useLiveLook } from '../../../state/useWeather';
import { spotOf } from '../board/grid';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { countInPlace, GAP, SIDE, slidingLandscape, TILE_COUNT } from './slidingLandscape';
import { TileTray } from './TileTray';

const words = en.games.slidingLandscape;

export function SlidingLandscapeScreen(): ReactElement {
  const game = useGame(slidingLandscape);
  const { tiles } = game.state;
  const paintingId = paintingIdOf(useToday());
  // Night or fog would hide the lines that the tiles are matched by.
  const look: Look = { ...useLiveLook(), condition: 'clear', light: 'day' };

  function drawBoard(room: Size): ReactElement {
    const size = hungSize(room);
    if (game.ending) return <Painting paintingId={paintingId} look={look} size={size} />;
    const picture = <SmallPainting paintingId={paintingId} look={look} size={size} />;
    return <TileTray tiles={tiles} size={size} picture={picture} onTap={game.play} />;
  }

  return (
    <GameFrame
      game={game}
      status={game.ending ? words.won : words.inPlace(countInPlace(game.state), TILE_COUNT)}
      spoken={game.ending ? undefined : words.gap(spotOf(tiles.indexOf(GAP), SIDE))}
    >
      {drawBoard}
    </GameFrame>
  );
}
