import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useMeasuredSize, type Size } from '../../../components/layout/useMeasuredSize';
import { Seal } from '../../../components/marks/Seal';
import { FixedPage } from '../../../components/page/Page';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import type { GameState } from './rules';
import { Scores } from './Scores';
import type { Game } from './useGame';

const WIDEST_BOARD = 560;
/** Height over width. */
const TALLEST_SHAPE = 1.3;
/** Holds the controls or the ending, so that the board stays still when a game ends. */
const FOOT_HEIGHT = 80;

interface Props<State extends GameState, Move> {
  game: Game<State, Move>;
  /** How the game stands, or how it ended. */
  status: string;
  /** What the last move showed on the board. A screen reader says it before the status. */
  spoken?: string;
  controls?: ReactNode;
  /** Draws the board, no larger than `room`. */
  children: (room: Size) => ReactNode;
}

function roomOn(stage: Size): Size {
  const width = Math.min(stage.width - 2 * SPACE.l, WIDEST_BOARD);
  return { width, height: Math.min(stage.height, width * TALLEST_SHAPE) };
}

export function GameFrame<State extends GameState, Move>({
  game,
  status,
  spoken,
  controls,
  children,
}: Props<State, Move>): ReactElement {
  const words = en.games[game.id];
  const [stage, measure] = useMeasuredSize();
  const news = spoken ? `${spoken}. ${status}` : status;

  // After every move, even one that leaves the news the same.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(news);
  }, [news, game.state]);

  return (
    <FixedPage
      title={words.name}
      right={<IconButton icon={RotateCcw} label={en.games.restart} onPress={game.restart} />}
    >
      <View style={styles.head}>
        <Note text={words.rules} />
        <Scores id={game.id} score={game.state.score} isNewBest={game.isNewBest} />
      </View>
      <View onLayout={measure} style={styles.stage}>
        <View key={game.state.seed}>{children(roomOn(stage))}</View>
      </View>
      {game.ending ? (
        <View style={[styles.foot, styles.ending]}>
          {game.ending === 'won' ? <Seal text={words.seal} glyphSize={24} /> : null}
          <Text variant="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.verdict}>
            {status}
          </Text>
          <Button label={en.games.again} onPress={game.restart} />
        </View>
      ) : (
        <View style={styles.foot}>
          <Note text={status} />
          {controls}
        </View>
      )}
    </FixedPage>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" tone="softInk" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  head: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    paddingHorizontal: SPACE.l,
    gap: SPACE.m,
  },
  stage: { flex: 1, marginVertical: SPACE.s, alignItems: 'center', justifyContent: 'center' },
  foot: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDEST_BOARD + 2 * SPACE.l,
    minHeight: FOOT_HEIGHT,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ending: { flexDirection: 'row', gap: SPACE.m },
  verdict: { flex: 1, fontSize: 16, lineHeight: 23 },
});
