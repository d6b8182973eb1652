import { TERM_LONGITUDES } from '@mistleaf/almanac/solarTerms/solarTerms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../components/layout/useMeasuredSize';
import { VerticalText } from '../../../components/text/VerticalText';
import { en } from '../../../locales/en';
import { TERM_NAMES } from '../../../locales/words/termNames';
import { SPACE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { GameFrame } from '../frame/GameFrame';
import { useGame } from '../frame/useGame';
import { CARD_HEIGHT, TermCard, type Standing } from './TermCard';
import { handOf, turnOfYear, type Year } from './turnOfYear';
import { YearWheel } from './YearWheel';

const words = en.games.turnOfYear;

/** Three rows of cards, and the gap above them. */
const HAND_HEIGHT = 3 * CARD_HEIGHT + 2 * SPACE.s + SPACE.m;
const SMALLEST_WHEEL = 40;

function promptFor(year: Year): string {
  const slip = year.tooSoon.at(-1);
  if (slip !== undefined) return words.later(TERM_NAMES[slip].english);
  const latest = handOf(year).find((term) => term === year.placed.at(-1));
  return latest === undefined ? words.first : words.next(TERM_NAMES[latest].english);
}

function standingOf({ placed, tooSoon }: Year, term: number): Standing {
  if (placed.includes(term)) return 'placed';
  return tooSoon.includes(term) ? 'tooSoon' : 'waiting';
}

export function TurnOfYearScreen(): ReactElement {
  const { ink } = usePalette();
  const game = useGame(turnOfYear);
  const year = game.state;

  function drawBoard(room: Size): ReactElement {
    const wheelSize = Math.max(room.height - HAND_HEIGHT, SMALLEST_WHEEL);
    const progress = words.wheel(year.placed.length, TERM_LONGITUDES.length);
    return (
      <View style={[styles.table, room]}>
        <View accessible role="img" aria-label={progress} style={styles.wheel}>
          <YearWheel placed={year.placed} size={wheelSize} />
          <View style={styles.hub}>
            <VerticalText text={words.seal} glyphSize={wheelSize / 4} color={ink} />
          </View>
        </View>
        <View style={styles.hand}>
          {handOf(year).map((term, at) => (
            <TermCard key={at} term={term} standing={standingOf(year, term)} onTap={game.play} />
          ))}
        </View>
      </View>
    );
  }

  return (
    <GameFrame game={game} status={game.ending ? words.won : promptFor(year)}>
      {drawBoard}
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  table: { justifyContent: 'space-between' },
  wheel: { alignItems: 'center', justifyContent: 'center' },
  hub: { position: 'absolute' },
  hand: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
