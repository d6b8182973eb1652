import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../../locales/en';
import { GAME_COLORS } from '../../../theme/gameColors';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { spotOf } from '../board/grid';
import { TapGrid } from '../board/TapGrid';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { Lantern } from './Lantern';
import { lanternsOut, SIDE } from './lanternsOut';

const words = en.games.lanternsOut;

const SKY_MARGIN = SPACE.m;

export function LanternsOutScreen(): ReactElement {
  const game = useGame(lanternsOut);
  const { lit } = game.state;
  const status = game.ending ? words.won : words.stillLit(lit.filter(Boolean).length);
  return (
    <GameFrame game={game} status={status}>
      {(room) => (
        <View style={[styles.sky, room]}>
          <TapGrid
            side={SIDE}
            labelOf={(cell) => words.lantern(lit[cell], spotOf(cell, SIDE))}
            onTap={game.play}
          >
            {(cell) => (
              <View style={styles.wire}>
                <Lantern
                  lit={lit[cell]}
                  size={Math.min(room.width, room.height - 2 * SKY_MARGIN) / SIDE}
                />
              </View>
            )}
          </TapGrid>
        </View>
      )}
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  sky: {
    paddingVertical: SKY_MARGIN,
    borderRadius: RADIUS.large,
    backgroundColor: GAME_COLORS.night,
  },
  wire: {
    alignSelf: 'stretch',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: GAME_COLORS.nightShade,
  },
});
