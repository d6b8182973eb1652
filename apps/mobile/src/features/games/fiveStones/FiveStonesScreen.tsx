import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../components/layout/useMeasuredSize';
import { en } from '../../../locales/en';
import { spotOf } from '../board/grid';
import { TapGrid } from '../board/TapGrid';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { fiveStones } from './fiveStones';
import { fiveOf, SIDE } from './lines';
import { RuledBoard } from './RuledBoard';
import { StonePiece } from './StonePiece';

const words = en.games.fiveStones;

export function FiveStonesScreen(): ReactElement {
  const game = useGame(fiveStones);
  const { stones, aimed, lastReply } = game.state;
  const marked = fiveOf(stones, 'black') ?? fiveOf(stones, 'white') ?? [lastReply];
  const prompt = aimed === null ? words.aim : words.confirm;

  function labelOf(point: number): string {
    const state = stones[point] ?? (point === aimed ? 'aimed' : 'empty');
    return words.point(words.states[state], spotOf(point, SIDE));
  }

  function drawPoint(point: number, size: number): ReactElement | null {
    const stone = stones[point];
    if (stone) return <StonePiece stone={stone} size={size} marked={marked.includes(point)} />;
    if (point !== aimed) return null;
    return (
      <View style={styles.aimed}>
        <StonePiece stone="black" size={size} />
      </View>
    );
  }

  function drawBoard(room: Size): ReactElement {
    const size = Math.min(room.width, room.height);
    return (
      <RuledBoard size={size}>
        <TapGrid side={SIDE} labelOf={labelOf} onTap={game.play}>
          {(point) => drawPoint(point, size / SIDE)}
        </TapGrid>
      </RuledBoard>
    );
  }

  return (
    <GameFrame
      game={game}
      status={game.ending ? words[game.ending] : prompt}
      spoken={lastReply === null ? undefined : words.reply(spotOf(lastReply, SIDE))}
    >
      {drawBoard}
    </GameFrame>
  );
}

const styles = StyleSheet.create({ aimed: { opacity: 0.45 } });
