import { daysBetween } from '@mistleaf/almanac/days/day';
import { termOn } from '@mistleaf/almanac/solarTerms/solarTerms';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Glyph } from '../../../components/marks/Glyph';
import { Icon } from '../../../components/marks/Icon';
import { Seal } from '../../../components/marks/Seal';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { TERM_NAMES } from '../../../locales/words/termNames';
import { useAppNavigation } from '../../../routes/routes';
import { MATERIALS } from '../../../theme/materials';
import { SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/usePalette';
import type { DayFacts } from '../useDayFacts';
import { useWeatherWords } from '../useWeatherWords';

const PICTURE_SIZE = 44;

/** The solar term, the weather and the character of the day, side by side. */
export function DayCells({ facts: { day, character, page } }: { facts: DayFacts }): ReactElement {
  const styles = useStyles();
  const { ink } = usePalette();
  const navigation = useAppNavigation();
  const { icon, ...weather } = useWeatherWords();
  const term = termOn(day);
  const termName = TERM_NAMES[term.longitude];
  const termNote = en.today.dayOfTerm(
    daysBetween(term.from, day) + 1,
    daysBetween(term.from, term.to) + 1,
  );
  return (
    <View style={styles.cells}>
      <Cell
        title={termName.english}
        note={termNote}
        onPress={() => navigation.navigate('TermTips')}
      >
        <Seal text={termName.chinese} glyphSize={16} />
      </Cell>
      <View style={styles.divider} />
      <Cell {...weather} onPress={() => navigation.navigate('Place')}>
        <Icon shape={icon} size={32} />
      </Cell>
      <View style={styles.divider} />
      <Cell
        title={character.pinyin}
        note={page.characterDone ? en.today.traced : character.meaning}
        onPress={() => navigation.navigate('Character', { day })}
      >
        <View style={[styles.square, page.characterDone && styles.sealed]}>
          <Glyph
            glyph={character.glyph}
            size={PICTURE_SIZE - 8}
            color={page.characterDone ? MATERIALS.sealPaper : ink}
          />
        </View>
      </Cell>
    </View>
  );
}

interface CellProps {
  title: string;
  note: string;
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

function Cell({ title, note, label, onPress, children }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.cell}>
      <View style={styles.picture}>{children}</View>
      <Text variant="label" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.title}>
        {title}
      </Text>
      <Text
        variant="small"
        tone="softInk"
        centered
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.note}
      >
        {note}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cells: {
    flexDirection: 'row',
    marginHorizontal: SPACE.m,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.softInk,
  },
  divider: { width: 1, backgroundColor: palette.line },
  cell: { flex: 1, alignItems: 'center' },
  picture: { height: PICTURE_SIZE, justifyContent: 'center', marginBottom: SPACE.xs },
  title: { fontSize: 13, lineHeight: 17, letterSpacing: -0.2 },
  note: { fontSize: 11, lineHeight: 15 },
  square: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 2,
    borderColor: MATERIALS.sealRed,
  },
  sealed: { backgroundColor: MATERIALS.sealRed },
}));
