import type { ReactElement } from 'react';
import { View } from 'react-native';

import { en } from '../../../locales/en';
import { stampName } from '../../../locales/words/dayNoteWords';
import { spotOf } from '../board/grid';
import { TapGrid } from '../board/TapGrid';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { SealCard, type Face } from './SealCard';
import { PAIR_COUNT, sealPairs, SIDE } from './sealPairs';

const words = en.games.sealPairs;

/** How much of its cell a seal takes. */
const MARK_SHARE = 0.64;

export function SealPairsScreen(): ReactElement {
  const game = useGame(sealPairs);
  const { stampIds, turned, found } = game.state;

  function faceOf(cell: number): Face {
    if (found.includes(stampIds[cell])) return 'paired';
    return turned.includes(cell) ? 'faceUp' : 'faceDown';
  }

  function sealName(cell: number): string {
    return stampName(stampIds[cell]);
  }

  function labelOf(cell: number): string {
    const face = faceOf(cell);
    const spot = spotOf(cell, SIDE);
    return face === 'faceDown' ? words.faceDown(spot) : words[face](sealName(cell), spot);
  }

  return (
    <GameFrame
      game={game}
      status={game.ending ? words.won : words.found(found.length, PAIR_COUNT)}
      spoken={turned.map(sealName).join(', ')}
    >
      {(room) => (
        <View style={room}>
          <TapGrid side={SIDE} labelOf={labelOf} onTap={game.play}>
            {(cell) => (
              <SealCard
                face={faceOf(cell)}
                stampId={stampIds[cell]}
                markSize={(Math.min(room.width, room.height) / SIDE) * MARK_SHARE}
              />
            )}
          </TapGrid>
        </View>
      )}
    </GameFrame>
  );
}
