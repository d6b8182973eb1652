import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { en } from '../../../locales/en';
import { SPACE } from '../../../theme/tokens';
import { spotOf } from '../board/grid';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { DIRECTIONS, fullestNight, moonMerge, SIDE, type Direction } from './moonMerge';
import { SkyBoard } from './SkyBoard';

const words = en.games.moonMerge;

const ARROWS = { left: ArrowLeft, up: ArrowUp, down: ArrowDown, right: ArrowRight };

export function MoonMergeScreen(): ReactElement {
  const game = useGame(moonMerge);
  const sky = game.state;
  const newest = sky.moons.find(({ id }) => id === sky.risenCount);
  const verdict = game.ending === 'won' ? words.won : words.lost;
  return (
    <GameFrame
      game={game}
      status={game.ending ? verdict : words.fullest(fullestNight(sky))}
      spoken={newest && words.risen(spotOf(newest.cell, SIDE))}
      controls={<Arrows onSlide={game.play} />}
    >
      {(room) => (
        <SkyBoard sky={sky} size={Math.min(room.width, room.height)} onSwipe={game.play} />
      )}
    </GameFrame>
  );
}

/** The same moves as the swipes, for a screen reader or a hand that cannot swipe. */
function Arrows({ onSlide }: { onSlide: (direction: Direction) => void }): ReactElement {
  return (
    <View style={styles.arrows}>
      {DIRECTIONS.map((direction) => (
        <IconButton
          key={direction}
          icon={ARROWS[direction]}
          tone="accent"
          label={words.slide[direction]}
          onPress={() => onSlide(direction)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: 'row', gap: SPACE.m } });
